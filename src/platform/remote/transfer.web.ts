import { requiredFile, files } from '../files/files.web';
import type { Transfer, Watch } from './types';

type Bytes = Uint8Array<ArrayBuffer>;

/** The same bytes, counted as they pass. */
export function watched(
  stream: ReadableStream<Bytes>,
  { signal, onProgress }: Partial<Watch> = {},
): ReadableStream<Bytes> {
  let bytes = 0;
  const counter = new TransformStream<Bytes, Bytes>({
    transform(chunk, controller) {
      bytes += chunk.length;
      onProgress?.(bytes);
      controller.enqueue(chunk);
    },
  });
  return stream.pipeThrough(counter, { signal });
}

/** A header of its own would need the server's leave (CORS). */
const fresh = { cache: 'no-store' } as const;

export const transfer: Transfer = {
  fresh,
  // Only XMLHttpRequest tells how far an upload is, which is what sets a slow one apart from a dead one.
  async upload(url, headers, path, { signal, onProgress } = {}) {
    const body = await requiredFile(path);
    signal?.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress?.(loaded);
      request.onload = () => resolve(request.status);
      request.onerror = request.onabort = () => reject(new TypeError('The upload was cut off'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },
  async download(url, headers, path, watch) {
    const { ok, status, body } = await fetch(url, { ...fresh, headers, signal: watch?.signal });
    if (ok && body) await files.write(path, watched(body, watch));
    return status;
  },
};
