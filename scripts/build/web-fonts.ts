import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { TYPEFACE_NAMES } from '@/domain/appearance';

const FOLDER = 'public/fonts';
const ALPHABETS = ['latin', 'latin-ext', 'cyrillic', 'greek'];
const REGULAR = '400-normal';
const TEXT_CUTS = [REGULAR, '600-normal'];

const FAMILIES = [
  // Every reading typeface shows its own name in the picker.
  ...Object.entries(TYPEFACE_NAMES)
    .filter(([id]) => !['literata', 'source-sans-3'].includes(id))
    .map(([id, name]) => ({ id, name, subsets: ['latin'], cuts: [REGULAR] })),
  { id: 'literata', name: 'Literata', subsets: ALPHABETS, cuts: [...TEXT_CUTS, '400-italic'] },
  { id: 'source-sans-3', name: 'Source Sans 3', subsets: ALPHABETS, cuts: TEXT_CUTS },
  { id: 'noto-serif-georgian', name: 'Noto Serif Georgian', subsets: ['georgian'], cuts: TEXT_CUTS },
  { id: 'noto-sans-georgian', name: 'Noto Sans Georgian', subsets: ['georgian'], cuts: TEXT_CUTS },
];

/** The fonts of the app's own screens. The surface brings those for books. */
export async function buildWebFonts(): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  const rules: string[] = [];
  for (const { id, name, subsets, cuts } of FAMILIES) {
    const source = `node_modules/@fontsource/${id}`;
    const ranges: Record<string, string> = JSON.parse(await readFile(`${source}/unicode.json`, 'utf8'));
    for (const subset of subsets) {
      for (const cut of cuts) {
        const file = `${id}-${subset}-${cut}.woff2`;
        const [weight, style] = cut.split('-');
        await copyFile(`${source}/files/${file}`, `${FOLDER}/${file}`);
        rules.push(
          `@font-face{font-family:"${name}";font-weight:${weight};font-style:${style};font-display:swap;` +
            `src:url(${file});unicode-range:${ranges[subset] ?? 'U+0-10FFFF'}}`,
        );
      }
    }
  }
  await writeFile(`${FOLDER}/fonts.css`, rules.join('\n'));
}
