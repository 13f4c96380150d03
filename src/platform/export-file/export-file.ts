import { shareAsync } from 'expo-sharing';
import { files } from '../files';
import { fileAt } from '../files/location';
import { safeFileName, type Export } from './types';

const FOLDER = 'outgoing';

/** Hands a file to the share sheet. Another app may read it later, so it stays until the next export. */
export async function exportFile({ name, type, content }: Export): Promise<void> {
  for (const old of await files.list(FOLDER)) await files.remove(`${FOLDER}/${old}`);
  const path = `${FOLDER}/${safeFileName(name)}`;
  await files.write(path, content);
  await shareAsync(fileAt(path).uri, { mimeType: type });
}
