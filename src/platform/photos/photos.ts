import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { INCOMING_FOLDER } from '@/domain/book-files';
import { safeFileName, type Export } from '../export-file/types';
import { files } from '../files';
import { fileAt } from '../files/location';

export { exportFile as shareMedia } from '../export-file';

/** Adds a picture or video to Photos, asking only for the right to add. False when that is refused. */
export async function saveMedia({ name, content }: Export): Promise<boolean> {
  if (!(await requestPermissionsAsync(true)).granted) return false;
  const path = `${INCOMING_FOLDER}/${safeFileName(name)}`;
  await files.write(path, content);
  await Asset.create(fileAt(path).uri).finally(() => files.remove(path));
  return true;
}
