import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFiles } from './types';

/** It offers every kind of file, since the bytes decide the format and not the name. */
export const pickFiles: PickFiles = async ({ multiple }) => {
  const { assets } = await getDocumentAsync({ multiple });
  return (assets ?? []).map(({ uri, name, size }) => ({
    url: uri,
    name,
    size,
    release() {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  }));
};
