import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { outgoingFile } from '../export-file/outgoing';
import type { Export } from '../export-file/types';

export { exportFile as shareMedia } from '../export-file';

/** Adds a picture or video to Photos, asking only for the right to add. False when that is refused. */
export async function saveMedia({ name, content }: Export): Promise<boolean> {
  if (!(await requestPermissionsAsync(true)).granted) return false;
  // Android tells the type by the extension, and finds none in a name with a title's punctuation.
  const file = await outgoingFile(`card-${Date.now()}${name.slice(name.lastIndexOf('.'))}`, content);
  await Asset.create(file.uri).finally(() => file.delete());
  return true;
}
