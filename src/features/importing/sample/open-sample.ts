import type { Store } from '@/data/store';
import { INCOMING_FOLDER } from '@/domain/book-files';
import { i18n, type Language } from '@/i18n';
import { files } from '@/platform/files';
import { whileAdding } from '../file-lock';
import { importFiles } from '../queue';
import { buildSample } from './build-sample';
import { de } from './de';
import { en } from './en';
import { ka } from './ka';

const PATH = `${INCOMING_FOLDER}/sample.epub`;

/** Adds the book that teaches the app, in the reader's language, and opens it. */
export async function openSample(store: Store): Promise<void> {
  const language = i18n.language as Language;
  const url = await whileAdding(async () => {
    await files.write(PATH, buildSample({ en, de, ka }[language], language));
    return files.url(PATH);
  });
  if (url) await importFiles(store, [{ url, name: 'sample.epub', release: () => void files.remove(PATH) }]);
}
