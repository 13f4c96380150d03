import { gunzipSync, unzipSync } from 'fflate';
import { parseTar } from 'nanotar';
import { checkSize, DictionaryRefusal, parsing } from './refusal';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Null where the device can't unpack xz. */
export type Unxz = ((file: NamedBytes) => Promise<Uint8Array>) | null;

const DICTIONARY_FILE = /\.(ifo|(idx|syn|index|dict)(\.[dg]z)?)$/i;
/** What macOS adds to an archive. */
const RESOURCE_FORK = /(^|\/)\._/;

export const isGzip = (bytes: Uint8Array): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** A gzip ends with the size of its content, and no more than that is unpacked. */
export function gunzipped({ name, bytes }: NamedBytes): Uint8Array {
  if (!isGzip(bytes)) return bytes;
  return parsing(name, () => {
    checkSize(viewOf(bytes).getUint32(bytes.length - 4, true), name);
    return gunzipSync(bytes);
  });
}

function unzip({ name, bytes }: NamedBytes): NamedBytes[] {
  let total = 0;
  const files = unzipSync(bytes, {
    filter(file) {
      const wanted = DICTIONARY_FILE.test(file.name);
      if (wanted) checkSize((total += file.originalSize), name);
      return wanted;
    },
  });
  return Object.entries(files).map(([path, content]) => ({ name: path, bytes: content }));
}

async function contentsOf(file: NamedBytes, unxz: Unxz): Promise<NamedBytes[]> {
  const { name } = file;
  if (/\.zip$/i.test(name)) return parsing(name, () => unzip(file));
  if (/\.(bz2|tbz|zst|lz|7z|rar)$/i.test(name)) throw new DictionaryRefusal('packed', name);
  if (!/\.(tar|tar\.gz|tgz|t?xz)$/i.test(name)) return [file];
  const tar = /xz$/i.test(name) ? await unxz?.(file) : gunzipped(file);
  if (!tar) throw new DictionaryRefusal('packed', name);
  // The parser takes a buffer that holds the archive and nothing else.
  const entries = parsing(name, () => parseTar(new Uint8Array(tar).buffer));
  return entries.flatMap((entry) => (entry.data ? { name: entry.name, bytes: entry.data } : []));
}

/** The dictionary files in an archive, or the file itself if it is one. */
export async function unpack(file: NamedBytes, unxz: Unxz): Promise<NamedBytes[]> {
  return (await contentsOf(file, unxz)).filter(
    ({ name }) => DICTIONARY_FILE.test(name) && !RESOURCE_FORK.test(name),
  );
}
