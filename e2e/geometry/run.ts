/** npm run geometry -- [files or folders] [--look name]… [--whole] [--seed n] [--sheets folder] */
import { globSync, mkdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';
import { samplePath } from '@testing/requirements';
import { openSurface } from '../surface/harness';
import { convert } from '../support/conversion';
import { checkBook, LOOKS } from './check';
import { photograph, writeSheet } from './sheets';

const FAULTS_SHOWN = 4;
const SHOTS_A_SHEET = 24;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    look: { type: 'string', multiple: true, default: Object.keys(LOOKS) },
    whole: { type: 'boolean', default: false },
    seed: { type: 'string', default: '1' },
    sheets: { type: 'string' },
  },
});

const CONVERTIBLE = /\.(mobi|azw3|fb2(\.zip)?|cbz)$/i;

const booksIn = (path) =>
  statSync(path).isFile()
    ? [path]
    : globSync('**/*', { cwd: path })
        .map((name) => join(path, name))
        .filter(
          (file) => (/\.epub(\.zip)?$/i.test(file) || CONVERTIBLE.test(file)) && statSync(file).isFile(),
        )
        .sort();

/** The EPUB that a file is, or is converted to. Null if it is refused. */
async function epubOf(surface, path) {
  const file = CONVERTIBLE.test(path) ? await convert(surface, path) : path;
  const refusal = file.refusal ?? (await surface.inspect(file)).refusal;
  if (refusal) console.log(`${basename(path)}: refused as ${refusal}`);
  return refusal ? null : file;
}

async function check(surface, files) {
  const total = { screens: 0, words: 0, faults: 0 };
  for (const file of files) {
    const epub = await epubOf(surface, file);
    for (const look of epub ? values.look : []) {
      const result = await checkBook(surface, epub, look, { whole: values.whole, seed: Number(values.seed) });

      const { faults, screens, words } = result;
      if (faults.length > 0)
        console.log(
          [`${basename(file)}, ${look}: ${faults.length} faults`, ...faults.slice(0, FAULTS_SHOWN)].join(
            '\n  ',
          ),
        );
      total.screens += screens;
      total.words += words;
      total.faults += faults.length;
    }
  }
  console.log(
    `${files.length} books, ${total.screens} screens, ${total.words} words and pictures: ${total.faults} faults`,
  );
  if (total.faults > 0 || total.screens === 0) process.exitCode = 1;
}

async function makeSheets(surface, files, folder) {
  mkdirSync(folder, { recursive: true });
  for (const theme of ['paper', 'night']) {
    let [books, number] = [[], 0];
    for (const file of files) {
      const epub = await epubOf(surface, file);
      if (epub) books.push({ name: basename(file), shots: await photograph(surface, epub, theme) });
      if (books.flatMap(({ shots }) => shots).length < SHOTS_A_SHEET && file !== files.at(-1)) continue;
      await writeSheet(surface, books, join(folder, `${theme}-${String(++number).padStart(2, '0')}.png`));
      books = [];
    }
  }
}

async function main() {
  const unknown = values.look.find((look) => !(look in LOOKS));
  if (unknown)
    throw new Error(`There is no look "${unknown}". Choose from ${Object.keys(LOOKS).join(', ')}.`);
  const files = (positionals.length > 0 ? positionals : [samplePath('books')].filter(Boolean)).flatMap(
    booksIn,
  );
  const surface = await openSurface();
  try {
    await (values.sheets ? makeSheets(surface, files, values.sheets) : check(surface, files));
  } finally {
    await surface.close();
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
