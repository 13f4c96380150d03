import {
  getDocument,
  PDFDataRangeTransport,
  PDFWorker,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { loadBlob, once, startWorker } from '../load';
import { RefusedError } from '../refusal';

/** A larger file is read piece by piece, as pages need it. */
const WHOLE_FILE_BYTES = 24 * 1024 * 1024;
const PIECE_BYTES = 512 * 1024;
const WRONG_PASSWORD = 2;
const ASSET_FOLDERS: Record<string, string> = {
  cMapUrl: 'cmaps',
  standardFontDataUrl: 'standard_fonts',
  wasmUrl: 'wasm',
};

const pdfWorker = once(async () => PDFWorker.create({ port: await startWorker('pdf-worker.js') }));
const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

class BundledAssets {
  async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
    return bytesOf(await loadBlob(`pdf/${ASSET_FOLDERS[kind]}/${encodeURIComponent(filename)}`));
  }
}

function piecesOf(file: Blob): PDFDataRangeTransport {
  const transport = new PDFDataRangeTransport(file.size, null);
  transport.requestDataRange = (begin, end) =>
    void bytesOf(file.slice(begin, end)).then((bytes) => transport.onDataRange(begin, bytes));
  return transport;
}

export async function openDocument(file: Blob, password: string | undefined): Promise<PDFDocumentProxy> {
  const task = getDocument({
    ...(file.size > WHOLE_FILE_BYTES
      ? { range: piecesOf(file), rangeChunkSize: PIECE_BYTES, disableAutoFetch: true }
      : { data: await bytesOf(file) }),
    password,
    worker: await pdfWorker(),
    BinaryDataFactory: BundledAssets,
    useWorkerFetch: false,
    verbosity: 0,
  });
  try {
    return await task.promise;
  } catch (cause) {
    void task.destroy();
    const { name, code, message } = cause as Error & { code?: number };
    if (name === 'PasswordException')
      throw new RefusedError(code === WRONG_PASSWORD ? 'wrongPassword' : 'needsPassword');
    throw new RefusedError(
      /encryption method|encryption algorithm/i.test(message) ? 'protected' : 'damaged',
      { cause },
    );
  }
}
