import { base64 } from '@scure/base';
import type { CallOutput, Handlers } from '@protocol';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import type { BookFile } from '../book-file';
import { lazyScript } from '../load';
import { openFile } from '../open-file';
import { worker } from '../worker';
import { asRefusal } from './as-refusal';

const convertScript = lazyScript<typeof import('../convert/lazy')>('convert');

let converted = new Blob();

/** The refusal of a file that is not an EPUB or PDF. It names the format of one that can be converted. */
export async function refuseOther(file: BookFile): Promise<CallOutput<'inspect'>> {
  const { otherFormatOf } = await convertScript();
  return otherFormatOf(file).then(
    (format) => ({ refusal: 'unsupported', otherFormat: format ?? undefined }),
    asRefusal,
  );
}

export const convertHandlers: Handlers<'convert' | 'readConverted'> = {
  async convert({ url }) {
    const file = await openFile(url);
    if (file.size > MAX_BOOK_BYTES) return { refusal: 'fileTooLarge' };
    const [{ convertToEpub }, jobs] = await Promise.all([convertScript(), worker()]);
    return convertToEpub(file, (source) => jobs.hash(source)).then(
      ({ epub, sourceId }) => ({ sourceId, bytes: (converted = epub).size }),
      asRefusal,
    );
  },
  async readConverted({ start, end }) {
    const piece = converted.slice(start, end);
    if (end >= converted.size) converted = new Blob();
    return base64.encode(new Uint8Array(await piece.arrayBuffer()));
  },
};
