import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { BookFile } from '../book-file';
import { loadBlob } from '../load';
import { RefusedError } from '../refusal';

/** A larger file is read in ranges, as pages need them. */
const WHOLE_FILE_BYTES = 24 * 1024 * 1024;
/** Small, since pdf.js keeps every range, and on opening reads one for each page. A picture still comes in one read. */
const RANGE_BYTES = 4 * 1024;
/** How pdf.js's worker begins its account of an error in the file. */
const FAULT_OF_THE_FILE = /^(FormatError|XRef\w+Exception|ParserEOFException|Error: Page index)/;
const TAIL_BYTES = 64 * 1024;
const WRONG_PASSWORD = 2;
const ASSET_FOLDERS: Record<string, string> = {
  cMapUrl: 'cmaps',
  standardFontDataUrl: 'standard_fonts',
  wasmUrl: 'wasm',
};

const bytesOf = async (file: BookFile) => new Uint8Array(await file.arrayBuffer());

class BundledAssets {
  async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
    return bytesOf(await loadBlob(`pdf/${ASSET_FOLDERS[kind]}/${encodeURIComponent(filename)}`));
  }
}

/** pdf.js names a fault of the file with one of its own exceptions. Any other error is ours, and stays as it is. */
export function explainFailure(cause: unknown): unknown {
  const { name, code, message, details = '' } = cause as Error & { code?: number; details?: string };
  if (name === 'PasswordException')
    return new RefusedError(code === WRONG_PASSWORD ? 'wrongPassword' : 'needsPassword');
  if (name !== 'InvalidPDFException' && !FAULT_OF_THE_FILE.test(details)) return cause;
  const encrypted = /encryption method|encryption algorithm/i.test(message);
  return new RefusedError(encrypted ? 'protected' : 'damaged', { cause });
}

/** Without the pointer to its index, as when a file is cut short, pdf.js searches all of it, and anew for each range. */
async function hasIndex(file: BookFile): Promise<boolean> {
  const tail = await file.slice(Math.max(0, file.size - TAIL_BYTES)).arrayBuffer();
  return new TextDecoder().decode(tail).includes('startxref');
}

/** `withoutImages` is for reading only the text, where decoding a scan's pictures would be wasted. */
export async function openDocument(
  port: Worker,
  file: BookFile,
  password: string | undefined,
  { withoutImages = false } = {},
): Promise<PDFDocumentProxy> {
  const isLarge = !(file instanceof Blob) || file.size > WHOLE_FILE_BYTES;
  const inRanges = isLarge && (await hasIndex(file));
  const range = new PDFDataRangeTransport(file.size, null);
  const data = inRanges ? null : await bytesOf(file);
  const task = getDocument({
    ...(data ? { data } : { range, rangeChunkSize: RANGE_BYTES, disableAutoFetch: true }),
    password,
    worker: PDFWorker.create({ port }),
    BinaryDataFactory: BundledAssets,
    useWorkerFetch: false,
    // The text view tells italics and code by their fonts' names.
    fontExtraProperties: true,
    maxImageSize: withoutImages ? 1 : -1,
    verbosity: 0,
  });
  // pdf.js can't be told of a failed read, and would wait for ever. Closing the document fails whatever waits.
  const readFailed = new Promise<never>((_, reject) => {
    range.requestDataRange = (begin, end) =>
      void bytesOf(file.slice(begin, end)).then((bytes) => range.onDataRange(begin, bytes), reject);
  });
  readFailed.catch(() => task.destroy());
  try {
    return await Promise.race([readFailed, task.promise]);
  } catch (cause) {
    void task.destroy();
    throw explainFailure(cause);
  }
}
