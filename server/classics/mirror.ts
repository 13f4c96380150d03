import { open, rm } from 'node:fs/promises';
import { SECOND_MS } from '@/domain/duration';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { isSoundZip } from './sound-zip';
import { Transfer } from './transfer';

export const MAX_ILLUSTRATED_BYTES = 10 * 1024 * 1024;
const STALL_MS = 20 * SECOND_MS;

type OnTransfer = (transfer: Transfer) => void;

export const editionNames = (id: number): { illustrated: string; plain: string } => ({
  illustrated: `${id}/pg${id}-images-3.epub`,
  plain: `${id}/pg${id}.epub`,
});

/** False when the mirror has no such file, or it is larger than wanted. Throws when what came is not a sound zip. */
async function download(
  url: string,
  path: string,
  maxBytes: number,
  onTransfer: OnTransfer,
): Promise<boolean> {
  const request = new AbortController();
  const stall = setTimeout(() => request.abort(new Error('The mirror stopped answering')), STALL_MS);
  let transfer: Transfer | undefined;
  // Readers may still hold the draft of another edition open, so it is replaced and not overwritten.
  await rm(path, { force: true });
  const file = await open(path, 'w');
  try {
    const { status, ok, body, headers } = await fetch(url, { signal: request.signal });
    const size = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
    if (status === 404 || size > maxBytes) return false;
    if (!ok || !body) throw new Error(`The mirror answered ${status}`);
    onTransfer((transfer = new Transfer(path, size || null)));
    for await (const chunk of body) {
      stall.refresh();
      if (transfer.bytes + chunk.length > maxBytes) return false;
      await file.appendFile(chunk);
      transfer.grow(chunk.length);
    }
    if (!(await isSoundZip(path))) throw new Error('The mirror sent something that is not a whole EPUB');
    transfer.end('sound');
    return true;
  } finally {
    clearTimeout(stall);
    request.abort();
    if (transfer?.running) transfer.end('dropped');
    await file.close();
  }
}

/** Writes a book to a path: the illustrated edition, unless that is large and there is a plain one. */
export async function fetchFromMirror(
  mirror: string,
  id: number,
  path: string,
  onTransfer: OnTransfer,
): Promise<void> {
  const { illustrated, plain } = editionNames(id);
  for (const [name, maxBytes] of [
    [illustrated, MAX_ILLUSTRATED_BYTES],
    [plain, MAX_BOOK_BYTES],
    [illustrated, MAX_BOOK_BYTES],
  ] as const) {
    if (await download(`${mirror}/cache/epub/${name}`, path, maxBytes, onTransfer)) return;
  }
  throw new Error('The mirror does not have this book');
}
