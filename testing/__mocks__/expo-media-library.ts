import { File } from 'expo-file-system';
import type * as Real from 'expo-media-library';
import { deviceState } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const photos = deviceState(() => ({
  allowed: true,
  askedAddOnly: undefined as boolean | undefined,
  saved: [] as { uri: string; bytes: Uint8Array }[],
}));

export const requestPermissionsAsync: StandIn<typeof Real.requestPermissionsAsync> = async (writeOnly) => {
  photos.askedAddOnly = writeOnly;
  return { granted: photos.allowed };
};

export const Asset: StandIn<typeof Real.Asset> = {
  create: async (uri) => ({ id: String(photos.saved.push({ uri, bytes: await new File(uri).bytes() })) }),
};
