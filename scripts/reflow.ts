/**
 * Measures the text view: the share of paragraphs that come out of a PDF whole and exact. It takes the PDFs among the
 * samples, and with `--typeset` also sets some of the sample classics itself, for which it needs groff, Ghostscript,
 * Typst and Chromium.
 */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DomUtils, parseDocument } from 'htmlparser2';
import { strFromU8, unzipSync } from 'fflate';
import { missedParagraphs, readPdf } from '../surface/pdf/testing/read-pdf';
import { LAYOUTS, type Chapter } from './reflow/typesetters';

const BOOKS = join(process.env.SAMPLES_DIR ?? '../shared', 'books');
const CLASSICS = { 1342: 'en', 2701: 'en', 43: 'en', 76: 'en', 22367: 'de' };
/** Where the passages begin. Another number gives other text for each layout. */
const SKIPPED_PARAGRAPHS = 702;
const CHAPTERS = 3;
const CHAPTER_PARAGRAPHS = 30;

function chaptersOf(id: string): Chapter[] {
  const paragraphs = Object.entries(unzipSync(readFileSync(join(BOOKS, 'classics', `${id}.epub`))))
    .filter(([path]) => /\.x?html?$/.test(path))
    .flatMap(([, bytes]) => DomUtils.getElementsByTagName('p', parseDocument(strFromU8(bytes))))
    .map((element) => DomUtils.textContent(element).replace(/\s+/g, ' ').trim())
    .filter((text) => /^[\w\s.,;:!?()“”‘’»«—äöüÄÖÜß-]{12,}$/.test(text));
  const first = Math.min(SKIPPED_PARAGRAPHS, Math.max(0, paragraphs.length - CHAPTERS * CHAPTER_PARAGRAPHS));
  return Array.from({ length: CHAPTERS }, (_, index) => ({
    heading: `Chapter ${index + 1}`,
    paragraphs: paragraphs.slice(first + index * CHAPTER_PARAGRAPHS).slice(0, CHAPTER_PARAGRAPHS),
  }));
}

async function measure(files: { name: string; bytes: Uint8Array; paragraphs: string[] }[]): Promise<void> {
  let [whole, all] = [0, 0];
  for (const { name, bytes, paragraphs } of files) {
    const right = paragraphs.length - missedParagraphs(paragraphs, (await readPdf(bytes)).blocks).length;
    console.log(`${name.padEnd(28)} ${right} of ${paragraphs.length}`);
    [whole, all] = [whole + right, all + paragraphs.length];
  }
  console.log(`${'All'.padEnd(28)} ${whole} of ${all}, ${((100 * whole) / all).toFixed(1)}%\n`);
}

async function main(): Promise<void> {
  const folder = join(BOOKS, 'reflow');
  await measure(
    readdirSync(folder)
      .filter((name) => name.endsWith('.pdf'))
      .map((name) => ({
        name,
        bytes: readFileSync(join(folder, name)),
        paragraphs: (JSON.parse(readFileSync(join(folder, name.replace(/pdf$/, 'json')), 'utf8')) as Chapter)
          .paragraphs,
      })),
  );
  if (!process.argv.includes('--typeset')) return;
  const classics = Object.entries(CLASSICS);
  const files = [];
  for (const [index, [name, typeset]] of Object.entries(LAYOUTS).entries()) {
    const [id = '', language = ''] = classics[(index + SKIPPED_PARAGRAPHS) % classics.length] ?? [];
    const chapters = chaptersOf(id);
    files.push({
      name,
      bytes: await typeset(chapters, language),
      paragraphs: chapters.flatMap((each) => each.paragraphs),
    });
  }
  await measure(files);
}

void main();
