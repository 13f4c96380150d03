import { files } from '../files';
import type { Transfer } from './types';

export function counting(
  onProgress: (bytes: number) => void,
): TransformStream<Uint8Array<ArrayBuffer>, Uint8Array<ArrayBuffer>> {
  let bytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      onProgress((bytes += chunk.length));
      controller.enqueue(chunk);
    },
  });
}

export const transfer: Transfer = {
  async upload(url, headers, path) {
    const body = await new Response(await files.read(path)).blob();
    return (await fetch(url, { method: 'PUT', headers, body })).status;
  },
  async download(url, headers, path, onProgress) {
    const { ok, status, body } = await fetch(url, { headers, cache: 'no-store' });
    if (ok && body) await files.write(path, body.pipeThrough(counting(onProgress)));
    return status;
  },
};
