export const SERVER_URL = '';

export const IS_CATALOG_BUNDLED = false;

export async function readCatalogText(): Promise<string | null> {
  const response = await fetch('/catalog.json');
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.text();
}
