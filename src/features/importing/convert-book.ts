import { base64 } from '@scure/base';
import pLimit from 'p-limit';
import type { Refusal } from '@protocol';
import { INCOMING_FOLDER } from '@/domain/book-files';
import { files } from '@/platform/files';
import { newId } from '@/platform/ids';
import { bookSurface } from '@/platform/surface';

const PIECE_BYTES = 512 * 1024;

/** The surface holds one converted book at a time. */
const converting = pLimit(1);

function convertedBytes(size: number): ReadableStream<Uint8Array<ArrayBuffer>> {
  let start = 0;
  return new ReadableStream({
    async pull(controller) {
      const piece = await bookSurface.call('readConverted', { start, end: (start += PIECE_BYTES) });
      controller.enqueue(base64.decode(piece) as Uint8Array<ArrayBuffer>);
      if (start >= size) controller.close();
    },
  });
}

/** Converts a file of another format, and lends the EPUB's URL and the hash of its source to some work. */
export async function withConverted<Result>(
  sourceUrl: string,
  work: (url: string, sourceId: string) => Promise<Result>,
): Promise<Result | { failure: Refusal }> {
  const path = `${INCOMING_FOLDER}/${newId()}.epub`;
  try {
    const made = await converting(async () => {
      const result = await bookSurface.call('convert', { url: sourceUrl });
      if ('bytes' in result) await files.write(path, convertedBytes(result.bytes));
      return result;
    });
    if ('refusal' in made) return { failure: made.refusal };
    const url = await files.url(path);
    if (!url) throw new Error('The converted book is gone');
    return await work(url, made.sourceId);
  } finally {
    await files.remove(path);
  }
}
