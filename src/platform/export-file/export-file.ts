import { shareAsync } from 'expo-sharing';
import { outgoingFile } from './outgoing';
import { safeFileName, type Export } from './types';

/** Hands a file to the share sheet. */
export async function exportFile({ name, type, content }: Export): Promise<void> {
  const file = await outgoingFile(safeFileName(name), content);
  await shareAsync(file.uri, { mimeType: type });
}
