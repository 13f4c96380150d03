import type { BookFormat } from '@/domain/book';
import type { BookFile } from './book-file';
import { epub, openFlow } from './epub';
import { lazyScript, once, startWorker } from './load';
import type { Format } from './reading/book-view';
import { RefusedError } from './refusal';

const pdfScript = lazyScript<typeof import('./pdf/lazy')>('pdf');
const pdfWorker = once(() => startWorker('pdf-worker.js'));

/** The one whose code is always there, and which can be readied before any book is opened. */
export const BUILT_IN_FORMAT: Format = epub;

export async function loadFormat(format: BookFormat): Promise<Format> {
  if (format === 'epub') return epub;
  // Each takes a while to start, so they start together.
  const [worker, { pdfFormat }] = await Promise.all([pdfWorker(), pdfScript()]);
  return pdfFormat(openFlow, worker);
}

/** A PDF's header may follow some stray bytes. */
const HEADER_BYTES = 1024;

/** The bytes decide, not the name. */
export async function formatOf(file: BookFile): Promise<BookFormat> {
  const header = String.fromCharCode(...new Uint8Array(await file.slice(0, HEADER_BYTES).arrayBuffer()));
  const zipAt = header.indexOf('PK\x03\x04');
  const pdfAt = header.indexOf('%PDF-');
  if (pdfAt >= 0 && (zipAt < 0 || pdfAt < zipAt)) return 'pdf';
  if (zipAt >= 0) return 'epub';
  throw new RefusedError(file.size === 0 ? 'damaged' : 'unsupported');
}
