import { File } from 'expo-file-system';
import { fileAt } from '../files/location';
import type { Transfer } from './types';

export const transfer: Transfer = {
  async upload(url, headers, path, { signal, onProgress } = {}) {
    const { status } = await fileAt(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    });
    return status;
  },
  async download(url, headers, path, { signal, onProgress } = {}) {
    // A failed download does not say which status it met, so that is asked first.
    const { ok, status } = await fetch(url, { method: 'HEAD', headers, signal });
    if (ok)
      await File.downloadFileAsync(url, fileAt(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      });
    return status;
  },
};
