import { outsideFile } from '../file-picker/outside-file.web';
import { RefusedDownloadError, STALL_MS, type CreateDownload } from './types';

const PARTIAL_CONTENT = 206;

export const createDownload: CreateDownload = (name, url) => {
  let got = { chunks: [] as Uint8Array<ArrayBuffer>[], bytes: 0, total: 0, etag: '' };

  return {
    async attempt(onProgress, signal) {
      const request = new AbortController();
      const abort = () => request.abort();
      signal.addEventListener('abort', abort);
      let stall = setTimeout(abort, STALL_MS);
      try {
        // If the file has changed meanwhile, the server sends all of it.
        const resumes = got.etag && got.bytes < got.total;
        const response = await fetch(url, {
          headers: resumes ? { Range: `bytes=${got.bytes}-`, 'If-Range': got.etag } : {},
          cache: 'no-store',
          signal: request.signal,
        });
        if (!response.ok || !response.body) throw new RefusedDownloadError(response.status);
        if (response.status !== PARTIAL_CONTENT)
          got = {
            chunks: [],
            bytes: 0,
            total: Number(response.headers.get('content-length')),
            etag: response.headers.get('etag') ?? '',
          };
        const reader = response.body.getReader();
        for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
          clearTimeout(stall);
          stall = setTimeout(abort, STALL_MS);
          got.chunks.push(chunk.value);
          got.bytes += chunk.value.length;
          onProgress({ bytes: got.bytes, total: got.total });
        }
        return outsideFile(new File(got.chunks, name));
      } finally {
        clearTimeout(stall);
        signal.removeEventListener('abort', abort);
      }
    },
    async discard() {
      got = { chunks: [], bytes: 0, total: 0, etag: '' };
    },
  };
};
