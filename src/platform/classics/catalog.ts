import { File, Paths } from 'expo-file-system';

export const SERVER_URL: string =
  process.env.EXPO_PUBLIC_CLASSICS_URL?.replace(/\/+$/, '') ?? 'http://127.0.0.1:7878';

/** Null in a development build that was made without the catalogue. */
export async function readCatalogText(): Promise<string | null> {
  const file = new File(Paths.bundle, 'catalog.json');
  return file.exists ? file.text() : null;
}
