import { File, Paths } from 'expo-file-system';
import { buildSettings } from '../build-settings';

export const SERVER_URL: string = buildSettings.classicsUrl.replace(/\/+$/, '');

export const IS_CATALOG_BUNDLED: boolean = true;

/** Null in a development build that was made without the catalogue. */
export async function readCatalogText(): Promise<string | null> {
  const file = new File(Paths.bundle, 'catalog.json');
  return file.exists ? file.text() : null;
}
