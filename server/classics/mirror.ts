import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { SECOND_MS } from '@/domain/duration';
import { MAX_BOOK_BYTES } from '@/domain/limits';

export const MAX_ILLUSTRATED_BYTES = 10 * 1024 * 1024;
const STALL_MS = 20 * SECOND_MS;
const ZIP_START = 'PK\x03\x04';
const ZIP_END = 'PK\x05\x06';
const TAIL_BYTES = 1024;

export const editionNames = (id: number): { illustrated: string; plain: string } => ({
  illustrated: `${id}/pg${id}-images-3.epub`,
  plain: `${id}/pg${id}.epub`,
});

/** False when the mirror has no such file, or it is larger than wanted. Throws when what came is not a whole zip. */
async function download(url: string, path: string, maxBytes: number): Promise<boolean> {
  const request = new AbortController();
  const stall = setTimeout(() => request.abort(new Error('The mirror stopped answering')), STALL_MS);
  try {
    const response = await fetch(url, { signal: request.signal });
    if (response.status === 404 || Number(response.headers.get('content-length')) > maxBytes) return false;
    if (!response.ok || !response.body) throw new Error(`The mirror answered ${response.status}`);
    let [size, head, tail] = [0, '', ''];
    await pipeline(
      response.body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          stall.refresh();
          if ((size += chunk.length) > maxBytes) return;
          head +=
            head.length < ZIP_START.length
              ? Buffer.from(chunk.subarray(0, ZIP_START.length)).toString('latin1')
              : '';
          tail = (tail + Buffer.from(chunk.subarray(-TAIL_BYTES)).toString('latin1')).slice(-TAIL_BYTES);
          yield chunk;
        }
      },
      createWriteStream(path),
    );
    if (size > maxBytes) return false;
    if (!head.startsWith(ZIP_START) || !tail.includes(ZIP_END))
      throw new Error('The mirror sent something that is not a whole EPUB');
    return true;
  } finally {
    clearTimeout(stall);
    request.abort();
  }
}

/** Writes a book to a path: the illustrated edition, unless that is large and there is a plain one. */
export async function fetchFromMirror(mirror: string, id: number, path: string): Promise<void> {
  const { illustrated, plain } = editionNames(id);
  for (const [name, maxBytes] of [
    [illustrated, MAX_ILLUSTRATED_BYTES],
    [plain, MAX_BOOK_BYTES],
    [illustrated, MAX_BOOK_BYTES],
  ] as const) {
    if (await download(`${mirror}/cache/epub/${name}`, path, maxBytes)) return;
  }
  throw new Error('The mirror does not have this book');
}
