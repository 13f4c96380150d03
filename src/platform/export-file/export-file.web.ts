import { MINUTE_MS } from '@/domain/duration';
import { safeFileName, type Export } from './types';

/** Each piece becomes a blob, which the browser may keep on disk. `Response.blob()` would hide why a stream failed. */
async function partsOf(content: Export['content']): Promise<BlobPart[]> {
  if (!('pipeTo' in content)) return [content];
  const parts: Blob[] = [];
  await content.pipeTo(new WritableStream({ write: (piece) => void parts.push(new Blob([piece])) }));
  return parts;
}

/** Downloads a file. */
export async function exportFile({ name, type, content }: Export): Promise<void> {
  const href = URL.createObjectURL(new Blob(await partsOf(content), { type }));
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
