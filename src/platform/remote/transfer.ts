import { File } from 'expo-file-system';
import { fileAt } from '../files/location';
import type { Transfer } from './types';

/** Expo's fetch ignores `cache`, and sends cookies unless it is told not to. */
const fresh = { credentials: 'omit', headers: { 'Cache-Control': 'no-cache' } } as const;

export const transfer: Transfer = {
  fresh,
  async upload(url, headers, path, { signal, onProgress } = {}) {
    const { status } = await fileAt(path).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
    });
    return status;
  },
  async download(url, given, path, { signal, onProgress } = {}) {
    const headers = { ...given, ...fresh.headers };
    // A failed download does not say which status it met, so that is asked first.
    const { ok, status } = await fetch(url, { ...fresh, method: 'HEAD', headers, signal });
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
