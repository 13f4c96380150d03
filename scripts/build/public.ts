import { buildDatabaseWorker } from './database-worker';
import { buildDictionary } from './dictionary';
import { buildPrivacyPage } from './privacy';
import { buildSurface } from './surface';
import { buildWebFonts } from './web-fonts';

/** What the app loads by URL, and Metro therefore does not bundle. */
export async function buildPublic({ watch = false } = {}): Promise<void> {
  await Promise.all([
    buildSurface({ watch }),
    buildDatabaseWorker(),
    buildWebFonts(),
    buildDictionary(),
    buildPrivacyPage(),
  ]);
}
