import { File } from 'expo-file-system';
import { fileAt } from '../files/location';
import type { Transfer } from './types';

export const transfer: Transfer = {
  upload: async (url, headers, path) =>
    (await fileAt(path).upload(url, { httpMethod: 'PUT', headers })).status,
  async download(url, headers, path, onProgress) {
    // A failed download does not say which status it met, so that is asked first.
    const { ok, status } = await fetch(url, { method: 'HEAD', headers });
    if (ok)
      await File.downloadFileAsync(url, fileAt(path), {
        headers,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    return status;
  },
};
