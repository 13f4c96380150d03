import type { Typeface } from '@/domain/appearance';
import { loadBlob } from '../load';
import { fontFiles, GEORGIAN_FONT, SUBSET_RANGES, type FontFile } from './font-files';

const FILES = fontFiles();
const NEEDS = Object.fromEntries(
  Object.entries(SUBSET_RANGES).map(([subset, ranges]) => [
    subset,
    new RegExp(`[${ranges.replace(/\w+/g, '\\u{$&}').replaceAll(',', '')}]`, 'u'),
  ]),
);

const bytes = new Map<string, Promise<ArrayBuffer>>();
const added = new WeakMap<Document, Map<string, Promise<unknown>>>();

export function fontStack(typeface: Typeface): string {
  return `"${typeface}", "${GEORGIAN_FONT}", ${/sans|atkinson|dyslexic/.test(typeface) ? 'sans-serif' : 'serif'}`;
}

async function addFace(target: Document, { id, subset, weight, style, file }: FontFile): Promise<void> {
  const data = bytes.get(file) ?? loadBlob(`fonts/${file}`).then((blob) => blob.arrayBuffer());
  bytes.set(file, data);
  const { FontFace } = target.defaultView as typeof window;
  const unicodeRange = SUBSET_RANGES[subset].replace(/(^|,)/g, '$1U+');
  target.fonts.add(await new FontFace(id, await data, { weight, style, unicodeRange }).load());
}

/** Gives a document what it needs to set this text, before it is laid out. A missing file leaves the next font in the stack. */
export async function loadTypeface(target: Document, typeface: Typeface, text: string): Promise<void> {
  const faces = added.get(target) ?? new Map<string, Promise<unknown>>();
  added.set(target, faces);
  const subsets = Object.keys(NEEDS).filter((subset) => subset === 'latin' || NEEDS[subset]?.test(text));
  const wanted = FILES.filter(
    ({ id, subset }) => (id === typeface || id === GEORGIAN_FONT) && subsets.includes(subset),
  );
  for (const face of wanted) if (!faces.has(face.file)) faces.set(face.file, addFace(target, face));
  await Promise.allSettled(wanted.map((face) => faces.get(face.file)));
}
