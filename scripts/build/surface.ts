import { context, type BuildOptions } from 'esbuild';
import { existsSync, globSync } from 'node:fs';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { englishWords } from './english-words';
import { fingerprintOf, unlessUnchanged } from './fingerprint';
import { writeHyphenationPatterns } from './hyphenation';
import { fontFiles } from '../../surface/reading/font-files';

const FOLDER = 'public/surface';
const PDFJS = 'node_modules/pdfjs-dist';
const PDFJS_POLYFILLS = 'surface/worker/pdfjs-polyfills.ts';

const SCRIPTS: BuildOptions[] = [
  {
    entryPoints: { main: 'surface/main.ts', worker: 'surface/worker/main.ts' },
  },
  { entryPoints: { 'pdf-worker': `${PDFJS}/legacy/build/pdf.worker.mjs` }, inject: [PDFJS_POLYFILLS] },
  ...globSync('surface/*/lazy.ts').map((path) => {
    const name = basename(dirname(path));
    return {
      entryPoints: { [name]: path },
      globalName: `${name}Script`,
      inject: name === 'pdf' ? [PDFJS_POLYFILLS] : [],
    };
  }),
];

async function copyAssets(): Promise<void> {
  await writeHyphenationPatterns(`${FOLDER}/hyphenation`);
  for (const folder of ['cmaps', 'standard_fonts', 'wasm']) {
    // A PDF's own scripts never run, so their engine stays out.
    await cp(`${PDFJS}/${folder}`, `${FOLDER}/pdf/${folder}`, {
      recursive: true,
      filter: (path) => !/quickjs|nowasm/i.test(path),
    });
  }
  await writeFile(`${FOLDER}/pdf/english.txt`, englishWords());
  for (const { id, file } of fontFiles()) {
    const source = `node_modules/@fontsource/${id}/files/${file}`;
    if (!existsSync(source)) throw new Error(`There is no font file ${source}`);
    await cp(source, `${FOLDER}/fonts/${file}`);
  }
}

export async function buildSurface({ watch = false } = {}): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  await cp('surface/index.html', `${FOLDER}/index.html`);
  await unlessUnchanged(
    `${FOLDER}/.fingerprint`,
    [
      'package-lock.json',
      'scripts/build/english-words.ts',
      'surface/reading/font-files.ts',
      'surface/epub/style/languages.ts',
    ],
    copyAssets,
  );
  await Promise.all(
    SCRIPTS.map(async (script) => {
      const builder = await context({
        ...script,
        outdir: FOLDER,
        bundle: true,
        minify: true,
        format: 'iife',
        target: ['safari16.4', 'chrome100'],
        // A pattern that they lack would otherwise be left to throw on the phone.
        logOverride: { 'unsupported-regexp': 'error' },
        supported: { 'regexp-unicode-property-escapes': true },
        define: { 'import.meta.url': 'location.href' },
        loader: { '.css': 'text' },
        logLevel: 'error',
      });
      await builder.rebuild();
      await (watch ? builder.watch() : builder.dispose());
    }),
  );
  // An iPhone copies the surface again whenever this changes.
  await writeFile(
    `${FOLDER}/version.txt`,
    fingerprintOf([`${FOLDER}/*.{js,html}`, `${FOLDER}/.fingerprint`]),
  );
}
