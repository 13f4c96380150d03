import type { Handlers, importCalls, Inspection } from '@protocol';
import type { BookFormat } from '@/domain/book';
import { MAX_BOOK_BYTES } from '@/domain/limits';
import { loadFormat } from '../formats';
import { loadBlob } from '../load';
import { refusalOf, RefusedError } from '../refusal';
import { worker } from '../worker';
import { prepareCover } from './cover';

/** A PDF's header may follow some stray bytes. */
const HEADER_BYTES = 1024;

async function formatOf(file: Blob): Promise<BookFormat> {
  const header = String.fromCharCode(...new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer()));
  const zipAt = header.indexOf('PK\x03\x04');
  const pdfAt = header.indexOf('%PDF-');
  if (pdfAt >= 0 && (zipAt < 0 || pdfAt < zipAt)) return 'pdf';
  if (zipAt >= 0) return 'epub';
  throw new RefusedError(file.size === 0 ? 'damaged' : 'unsupported');
}

async function inspect(file: Blob, fileName: string, password: string | undefined): Promise<Inspection> {
  if (file.size > MAX_BOOK_BYTES) throw new RefusedError('fileTooLarge');
  const format = await formatOf(file);
  const opened = await (await loadFormat(format)).inspect(file, password);
  try {
    const [cover, facts, id] = await Promise.all([
      opened.cover().then((picture) => picture && prepareCover(picture)),
      opened.facts(),
      worker().then((jobs) => jobs.hash(file)),
    ]);
    const title = facts.title || fileName.replace(/\.(epub|pdf|zip)$/i, '') || fileName;
    return { ...facts, id, format, title, fileBytes: file.size, cover: null, coverColor: null, ...cover };
  } finally {
    opened.close();
  }
}

export const importHandlers: Handlers<keyof typeof importCalls> = {
  async inspect({ url, fileName, password }) {
    const file = await loadBlob(url);
    // Whatever else goes wrong in reading a file that starts like a book, the file is at fault.
    return inspect(file, fileName, password).catch((error: unknown) => ({
      refusal: refusalOf(error) ?? 'damaged',
    }));
  },
  hash: async ({ url }) => (await worker()).hash(await loadBlob(url)),
};
