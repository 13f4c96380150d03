import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { lineOf, makePaper, typeset } from '@testing/make-typeset-pdf';
import { samplePath } from '@testing/requirements';
import { missedParagraphs, readPdf } from '../testing/read-pdf';

const read = async (...pages) => readPdf((await typeset(pages)).bytes);
const outline = ({ blocks }) => blocks.map(({ kind, text }) => `${kind}: ${text}`);
const FULL = 'The ferry left the harbour at dawn, and the town was asleep as';

describe('the text of a page', () => {
  it('runs down each column and on to the next page, without heads, numbers and note marks', async () => {
    const { blocks, notes, pages } = await readPdf((await makePaper(3)).bytes);
    const lines = [1, 2, 3].flatMap((page) =>
      ['left', 'right'].flatMap((side) => Array.from({ length: 48 }, (_, row) => lineOf(page, side, row))),
    );
    expect(blocks.map(({ text }) => text)).toEqual([lines.join(' ')]);
    expect(notes[1]).toMatchObject({ note: '2', text: 'A footnote about the cedar road.' });
    expect(pages[1].marks).toEqual([{ label: '2', offset: lineOf(2, 'left', 0).length }]);
  });

  it('tells headings, paragraphs, items and code apart', async () => {
    const page = await read(({ text, lines }) => {
      text('The Crossing', 50, 80, { face: 'bold', size: 16 });
      lines(
        [
          FULL,
          'we sailed.',
          '\tNobody spoke.',
          '\tThe gulls followed us out past the light, and turned back at',
          'the buoy. We had:',
        ],
        50,
        110,
      );
      lines(['• bread', '• a map'], 64, 190);
      text('if (fog) {', 50, 235, { face: 'code', size: 10 });
      text('wait();', 62, 247, { face: 'code', size: 10 });
      text('}', 50, 259, { face: 'code', size: 10 });
    });
    expect(outline(page)).toEqual([
      'heading: The Crossing',
      `paragraph: ${FULL} we sailed.`,
      'paragraph: Nobody spoke.',
      'paragraph: The gulls followed us out past the light, and turned back at the buoy. We had:',
      'item: • bread',
      'item: • a map',
      'code: if (fog) {\n  wait();\n}',
    ]);
  });

  it('keeps italics', async () => {
    const {
      pages: [{ text, letters }],
    } = await read(({ text }) =>
      text(' sailed.', text('Aurora', text('The ', 50, 200), 200, { face: 'italic' }), 200),
    );
    expect([...text].filter((_, offset) => letters[offset].styles.includes('em')).join('')).toBe('Aurora');
  });

  it.each([
    ['remark-', 'able', 'remarkable'],
    ['well-', 'known', 'well-known'],
    ['North-', 'West', 'North-West'],
    ['some-', 'thing', 'something'],
    ['harbour-', 'pilot', 'harbour-pilot'],
    ['Peters-', 'burgh', 'Petersburgh'],
    ['pre-', 'and post-war', 'pre- and post-war'],
    ['sea—', 'then', 'sea—then'],
  ])('joins "%s" and "%s" as "%s"', async (end, start, joined) => {
    const { blocks } = await read(({ lines }) => lines([`${FULL} ${end}`, `${start} indeed.`], 30, 200));
    expect(blocks[0].text).toBe(`${FULL} ${joined} indeed.`);
  });

  it('puts a figure that cuts a sentence after its paragraph, with its labels in it', async () => {
    const book = await read(
      ({ lines }) => lines([FULL, FULL, FULL], 50, 450),
      ({ disc, text, lines }) => {
        disc(200, 120, 40);
        text('north', 190, 72, { size: 8 });
        text('Figure 1: The island.', 150, 185);
        lines(['we sailed.'], 50, 230);
      },
    );
    expect(outline(book)).toEqual([
      `paragraph: ${FULL} ${FULL} ${FULL} we sailed.`,
      'figure: north',
      'caption: Figure 1: The island.',
    ]);
  });

  it('makes pictures of a table and of a formula', async () => {
    const { blocks } = await read(({ text, lines, rule }) => {
      lines([FULL, 'we sailed:'], 50, 150);
      ['Port Miles Hours', 'Oban 40 3', 'Uig 112 9'].forEach((row, at) =>
        row.split(' ').forEach((cell, column) => text(cell, 90 + 80 * column, 195 + 14 * at)),
      );
      lines([FULL, 'we reckoned:'], 50, 260);
      text('α = β + ', 150, 305, { face: 'math' });
      text('1', 200, 298);
      rule(198, 301, 10);
      text('2', 200, 312);
    });
    expect(blocks.map(({ kind }) => kind)).toEqual(['paragraph', 'figure', 'paragraph', 'formula']);
    expect(blocks[3].box.y * 595).toBeLessThan(290);
    expect((blocks[3].box.y + blocks[3].box.height) * 595).toBeGreaterThan(312);
  });

  it('shows a scan as the picture that it is', async () => {
    const { blocks } = await read(({ image }) => image({ ink: true }, 0, 0, 420, 595));
    expect(blocks).toMatchObject([{ kind: 'figure' }]);
    expect(blocks[0].box.width * blocks[0].box.height).toBeGreaterThanOrEqual(1);
  });

  it('drops no heading for standing at the top of each page', async () => {
    const chapter = ({ number, text, lines }) => {
      text(`Chapter ${number}`, 50, 60, { face: 'bold' });
      lines([FULL, 'we sailed.'], 50, 200);
    };
    expect(
      outline(await read(chapter, chapter, chapter)).filter((block) => block.startsWith('heading')),
    ).toHaveLength(3);
  });
});

const books = samplePath('books');

describe.skipIf(!books)('real PDFs', () => {
  const sample = (name, range = {}) => readPdf(readFileSync(`${books}/${name}.pdf`), range);

  it('gives at least 95% of the paragraphs of typeset prose whole and exact', async () => {
    let [missed, all] = [0, 0];
    for (const name of readdirSync(`${books}/reflow`).filter((file) => file.endsWith('.json'))) {
      const { paragraphs } = JSON.parse(readFileSync(`${books}/reflow/${name}`, 'utf8'));
      missed += missedParagraphs(paragraphs, (await sample(`reflow/${name.slice(0, -5)}`)).blocks).length;
      all += paragraphs.length;
    }
    expect(1 - missed / all).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    ['layouts/compound-hyphen', 1, /well-known.*North-West.*remarkable/],
    ['layouts/japanese-break', 1, /図書館/],
    ['layouts/tex-accents', 1, /Zürich/],
    ['pdf/book-sicp', 74, /With a tail-recursive implementation/],
    ['pdf/book-sicp', 29, /^\ufffd\sBuilding Abstractions with Procedures\sThe acts/],
    ['pdf/japanese-jsclasses', 2, /クラスファイル内で/],
  ])('reads %s as it is meant', async (name, page, words) => {
    expect((await sample(name, { from: page, to: page })).pages[0].text).toMatch(words);
  });

  it('tells small capitals from the lower-case letters that they are named as', async () => {
    const [{ text, letters }] = (await sample('pdf/book-sicp', { from: 136, to: 136 })).pages;
    const small = [...text].filter((_, offset) => letters[offset].styles.includes('smallCaps'));
    expect(small.join('')).toBe('e concentrated in');
  });

  it('follows a footnote on to the next page', async () => {
    const { notes } = await sample('pdf/book-sicp', { from: 73, to: 74 });
    expect(notes.find(({ note }) => note === '30').text).toMatch(/^When we discuss.*known as a stack\.$/);
  });
});
