/** A dictionary's articles are in a plain file, or in dictzip: a gzip whose header lists chunks that unpack alone. */
import { inflateSync } from 'fflate';
import { isGzip, viewOf } from './unpack';

export interface Readable {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

const [HEADER_CRC, EXTRA, NAME, COMMENT] = [2, 4, 8, 16];
const FIXED_HEADER_BYTES = 12;
const TRAILER_BYTES = 8;
const MAX_NAMES_BYTES = 4096;
/** A chunk ends on a byte but is not marked as the last, so an empty last block is put after it. */
const LAST_BLOCK = [3, 0];

/** Whether its first extra field is "RA", for random access. */
export const isDictzip = (head: Uint8Array): boolean =>
  isGzip(head) && Boolean((head[3] ?? 0) & EXTRA) && head[12] === 0x52 && head[13] === 0x41;

export const readableBytes = (bytes: Uint8Array): Readable => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** The unpacked content of a dictzip, or any other file as it is. */
export async function openArticles(file: Readable): Promise<Readable> {
  const start = await file.read(0, FIXED_HEADER_BYTES + 2);
  if (!isDictzip(start)) return file;
  let offset = FIXED_HEADER_BYTES + viewOf(start).getUint16(10, true);
  const head = await file.read(0, offset + MAX_NAMES_BYTES);
  const view = viewOf(head);
  const flags = view.getUint8(3);
  for (const flag of [NAME, COMMENT]) if (flags & flag) offset = head.indexOf(0, offset) + 1;
  if (flags & HEADER_CRC) offset += 2;
  const chunkBytes = view.getUint16(18, true);
  const starts = [offset];
  for (let chunk = 0; chunk < view.getUint16(20, true); chunk++)
    starts.push((offset += view.getUint16(22 + 2 * chunk, true)));
  if (offset + TRAILER_BYTES > file.size || chunkBytes === 0) throw new Error('The dictzip is cut short');

  let last: { chunk: number; bytes: Uint8Array } | undefined;
  async function unpacked(chunk: number): Promise<Uint8Array> {
    if (last?.chunk === chunk) return last.bytes;
    const [from = 0, to = from] = starts.slice(chunk, chunk + 2);
    const packed = new Uint8Array(to - from + LAST_BLOCK.length);
    packed.set(await file.read(from, to - from));
    packed.set(LAST_BLOCK, to - from);
    last = { chunk, bytes: inflateSync(packed) };
    return last.bytes;
  }

  return {
    size: (starts.length - 1) * chunkBytes,
    async read(from, length) {
      const bytes = new Uint8Array(length);
      for (let at = from; at < from + length; at += chunkBytes - (at % chunkBytes)) {
        const chunk = await unpacked(Math.floor(at / chunkBytes));
        bytes.set(chunk.subarray(at % chunkBytes).subarray(0, from + length - at), at - from);
      }
      return bytes;
    },
  };
}
