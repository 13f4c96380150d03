import { buildDatabaseWorker } from './database-worker';
import { buildWebFonts } from './web-fonts';

/** What the app loads by URL, and Metro therefore does not bundle. */
export async function buildPublic({ watch = false } = {}): Promise<void> {
  await Promise.all([buildDatabaseWorker(), buildWebFonts()]);
}
