import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { HYPHENATED_LANGUAGES } from '../../surface/epub/style/languages';

/** One JSON file a language, which the surface loads when a book needs it. */
export async function writeHyphenationPatterns(folder: string): Promise<void> {
  const load = createRequire(resolve('package.json'));
  await mkdir(folder, { recursive: true });
  for (const [language, { patterns }] of Object.entries(HYPHENATED_LANGUAGES))
    await writeFile(`${folder}/${language}.json`, JSON.stringify(load(`hyphen/patterns/${patterns}`)));
}
