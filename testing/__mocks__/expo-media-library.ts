import { File } from 'expo-file-system';
import { deviceState } from '../phone/device';

export const photos = deviceState(() => ({ allowed: true, askedAddOnly: null, saved: [] }));

export async function requestPermissionsAsync(writeOnly) {
  photos.askedAddOnly = writeOnly;
  return { granted: photos.allowed };
}

export const Asset = {
  create: async (uri) => void photos.saved.push({ uri, bytes: await new File(uri).bytes() }),
};
