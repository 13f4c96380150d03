import { File } from 'expo-file-system';
import type * as Real from 'expo-media-library';
import { Platform } from 'react-native';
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
  async create(uri) {
    // Android's MimeTypeMap finds an extension only in a name of these characters.
    if (Platform.OS === 'android' && !/\/[\w.()%-]+\.(png|mp4)$/.test(uri))
      throw new Error(`${uri} has no media type`);
    return { id: String(photos.saved.push({ uri, bytes: await new File(uri).bytes() })) };
  },
};
