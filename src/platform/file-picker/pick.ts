import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { openedFile } from './opened-file';
import type { OutsideFile, PickFiles } from './types';

/** On Android the library copies on the main thread, where a large file or a slow cloud makes the system end the app. */
const LIBRARY_COPIES = Platform.OS === 'ios';

async function pickedFile({ uri, name, size }: DocumentPickerAsset): Promise<OutsideFile> {
  if (!LIBRARY_COPIES) return { ...(await openedFile(uri)), name };
  const copy = new File(uri);
  return { url: uri, name, size, release: () => void (copy.exists && copy.delete()) };
}

/** It offers every kind of file, since the bytes decide the format and not the name. */
export const pickFiles: PickFiles = async ({ multiple }) => {
  try {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: LIBRARY_COPIES });
    return await Promise.all((assets ?? []).map(pickedFile));
  } catch (error) {
    // A second tap, while the first one's picker opens.
    if ((error as { code?: string }).code === 'ERR_PICKING_IN_PROGRESS') return [];
    console.error(error);
    return [{ url: '', name: '', failure: 'unreadable' }];
  }
};
