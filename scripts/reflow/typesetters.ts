/** Sets chapters of prose in several layouts, with programs that know nothing of the analysis. */
import { execFileSync } from 'node:child_process';
import { escapeText } from 'entities';
import { chromium } from 'playwright-core';

export interface Chapter {
  heading: string;
  paragraphs: string[];
}

type Typeset = (chapters: Chapter[], language: string) => Promise<Uint8Array> | Uint8Array;

const NOTE =
  'The first printing reads otherwise here, and the editor gives both readings in full at the end of the volume.';
const hasNote = (index: number): boolean => index % 6 === 3;
const hasFigure = (index: number): boolean => index % 14 === 9;

const run = (program: string, options: string[], input: string | Uint8Array): Buffer =>
  execFileSync(program, options, { input, maxBuffer: 2 ** 28, stdio: ['pipe', 'pipe', 'ignore'] });

const groff =
  (start: string, paragraph: string, { notes = false, ghostscript = false } = {}): Typeset =>
  (chapters, language) => {
    const body = chapters.flatMap(({ heading, paragraphs }) => [
      `.SH\n${heading}`,
      ...paragraphs.map(
        (text, index) =>
          `${paragraph}\n\\&${text}${notes && hasNote(index) ? `\\**\n.FS\n${NOTE}\n.FE` : ''}`,
      ),
    ]);
    const options = ['-Kutf8', '-ms', ...(language === 'de' ? ['-mde'] : []), ghostscript ? '-Tps' : '-Tpdf'];
    const set = run('groff', options, `${start}\n${body.join('\n')}\n`);
    return ghostscript ? run('ps2pdf', ['-', '-'], set) : set;
  };

const typst =
  (rules: string, { extras = false, tagged = false } = {}): Typeset =>
  (chapters, language) => {
    const figure = '\n\n#figure(circle(radius: 1.5cm), placement: auto, caption: [A plan of the house.])';
    const body = chapters.flatMap(({ heading, paragraphs }) => [
      `= ${heading}`,
      ...paragraphs.map(
        (text, index) =>
          `#${JSON.stringify(text)}${extras && hasNote(index) ? `#footnote[${NOTE}]` : ''}${extras && hasFigure(index) ? figure : ''}`,
      ),
    ]);
    const source = `#set text(lang: "${language}")\n${rules}\n${body.join('\n\n')}`;
    return run(
      'typst',
      ['compile', '--format', 'pdf', ...(tagged ? [] : ['--no-pdf-tags']), '-', '-'],
      source,
    );
  };

const browser =
  (css: string, { tagged = false } = {}): Typeset =>
  async (chapters, language) => {
    const body = chapters.flatMap(({ heading, paragraphs }) => [
      `<h2>${escapeText(heading)}</h2>`,
      ...paragraphs.map((text) => `<p>${escapeText(text)}</p>`),
    ]);
    const program = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
    const page = await program.newPage();
    await page.setContent(
      `<html lang="${language}"><title>Collected works</title><style>${css}</style><main>${body.join('')}</main>`,
    );
    return page
      .pdf({ tagged, preferCSSPageSize: true, displayHeaderFooter: true })
      .finally(() => program.close());
  };

const BOOK = '#set par(justify: true, first-line-indent: 1.2em, spacing: 0.65em)';
const HEAD = 'header: context [_Collected works_ #h(1fr) #counter(page).display()]';
const INDENTED = 'p { margin: 0; text-indent: 1.5em } h2 + p { text-indent: 0 }';

export const LAYOUTS: Record<string, Typeset> = {
  'groff-book': groff('.ds LH Collected works\n.nr PD 0', '.PP', { notes: true }),
  'groff-columns': groff('.2C', '.PP', { notes: true }),
  'groff-ragged': groff('.nr PS 12\n.nr VS 15\n.ds FAM H\n.ds CF Draft', '.LP\n.ad l'),
  'groff-ghostscript': groff('.ds FAM P\n.nr LL 4.2i\n.nr LT 4.2i', '.LP', { ghostscript: true }),
  'typst-tagged': typst(`#set page("a5", ${HEAD})\n${BOOK}`, { extras: true, tagged: true }),
  'typst-paper': typst(
    `#set page(columns: 2, numbering: "1")\n#set text(10pt, font: "New Computer Modern")\n${BOOK}`,
    { extras: true },
  ),
  'typst-three-columns': typst(`#set page(flipped: true, columns: 3, ${HEAD})\n#set text(hyphenate: true)`),
  'typst-spaced': typst('#set page("iso-b5", numbering: "– 1 –")\n#set par(justify: true)', { extras: true }),
  'chromium-ragged': browser(`@page { size: A5; margin: 2cm } ${INDENTED}`),
  'chromium-columns': browser(
    `@page { size: A4; margin: 2cm } main { columns: 2; font: 10pt sans-serif; text-align: justify } h2 { column-span: all } ${INDENTED}`,
  ),
  'chromium-typescript': browser(`@page { margin: 1in } body { font: 11pt/2 monospace } ${INDENTED}`),
  'chromium-tagged': browser('@page { size: A4; margin: 2cm } main { columns: 2 }', { tagged: true }),
};
