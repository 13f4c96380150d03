import { BlobReader, ZipReader } from '@zip.js/zip.js';
import { openAsBlob } from 'node:fs';

/** Whether every file in a zip unpacks and matches its checksum. */
export async function isSoundZip(path: string): Promise<boolean> {
  const zip = new ZipReader(new BlobReader(await openAsBlob(path)), {
    useWebWorkers: false,
    checkSignature: true,
  });
  try {
    const entries = await zip.getEntries();
    for (const entry of entries) if (!entry.directory) await entry.getData(new WritableStream());
    return entries.length > 0;
  } catch {
    // Whatever stops a zip from unpacking, the answer is the same.
    return false;
  }
}
