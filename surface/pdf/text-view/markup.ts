/** Writes a section as XHTML for the paginator, and notes where each of the pages' letters went. */
import { escapeAttribute, escapeText } from 'entities';
import type { Presentation, Rect } from '@protocol';
import { wordsOf, type Joined, type Part } from '../analysis/flow';
import { BULLET } from '../analysis/paragraphs';
import { UNKNOWN, type PageText, type Style } from '../analysis/types';
import { isPicture } from '../geometry';
import { picturePath } from './pictures';
import type { Run } from './runs';
import type { Footnote, Gathered } from './section';

export interface Section {
  markup: string;
  runs: Run[];
}

const CSS = `
  p { margin: 0; }
  p + p { text-indent: 1.3em; }
  h1, h2, h3, h4, h5, h6 { margin: 1.3em 0 0.55em; }
  h1 { font-size: 1.5em; } h2 { font-size: 1.25em; } h3 { font-size: 1.1em; } h4, h5, h6 { font-size: 1em; }
  body > :first-child { margin-top: 0; }
  ul, ol { margin: 0.5em 0; padding-inline-start: 1.3em; }
  ol { list-style: none; }
  ol p { text-indent: -1.3em; }
  li + li { margin-top: 0.3em; }
  pre { margin: 0.8em 0;  line-height: 1.4; }
  code { font-size: 0.85em; }
  .small-caps { font-variant: small-caps; }
  .continued { text-indent: 0; }
  .level-1 { margin-inline-start: 1em; }
  .level-2 { margin-inline-start: 2em; }
  p.level-1, p.centred { margin-block: 0.5em; text-indent: 0; }
  .centred { text-align: center; }
  .caption, .aside { margin-block: 0.6em 0.9em; font-size: 0.85em; text-indent: 0; }
  .aside { padding-inline-start: 0.8em; border-inline-start: 2px solid #8886; }
  figure { margin: 0.8em 0; text-align: center; break-inside: avoid; }
  figure img { display: block; margin: auto; }
  .place { display: block; height: 0; font-size: 0.5em; line-height: 1; opacity: 0; }
  .letter { vertical-align: -0.22em; }`;

const tagsOf = (style: Style): [open: string, close: string] =>
  style === 'smallCaps' ? ['<span class="small-caps">', '</span>'] : [`<${style}>`, `</${style}>`];

/** Code shrinks until its longest line fits a phone, within limits. A letter is 0.6 em wide, and the margins take 14%. */
function codeSize(code: string): string {
  const longest = Math.max(...code.split('\n').map((line) => line.length));
  return `clamp(0.56em, ${(86 / (0.61 * longest)).toFixed(2)}vw, 0.8em)`;
}

class Writer {
  markup = '';
  readonly runs: Run[] = [];
  readonly notes = new Set<Footnote>();
  /** These two follow how the paginator counts a section's text. */
  private length = 0;
  private betweenBlocks = true;

  constructor(
    private readonly footnotes: Footnote[],
    private readonly labels: Presentation['labels'],
  ) {}

  blocks(blocks: Gathered['blocks']): this {
    const listOf = (joined: Joined | undefined) =>
      joined?.block.kind !== 'item' ? '' : BULLET.test(wordsOf(joined.parts)) ? 'ul' : 'ol';
    blocks.forEach((joined, index) => {
      const list = listOf(joined);
      if (list && list !== listOf(blocks[index - 1])) this.markup += `<${list}>`;
      if (isPicture(joined.block)) this.picture(joined);
      else this.block(joined, list);
      if (list && list !== listOf(blocks[index + 1])) this.markup += `</${list}>`;
      this.betweenBlocks = true;
    });
    return this;
  }

  private block({ block, parts, continued }: Gathered['blocks'][number], list: string): void {
    const { kind, level, centred, note } = block;
    const name = kind === 'heading' ? `h${level}` : kind === 'code' ? 'pre' : 'p';
    const classes = [
      (kind === 'caption' || kind === 'aside') && kind,
      note !== null && this.footnotes.length > 0 && 'aside',
      kind === 'paragraph' && level > 0 && 'level-1',
      centred && kind !== 'code' && 'centred',
      continued && 'continued',
    ].filter(Boolean);
    if (list) this.markup += `<li class="level-${level}">`;
    const style = kind === 'code' ? ` style="font-size: ${codeSize(wordsOf(parts))}"` : '';
    this.markup += `<${name}${classes.length > 0 ? ` class="${classes.join(' ')}"` : ''}${style}>`;
    // The list draws its own bullet.
    const bullet = list === 'ul' ? (/^. ?/.exec(wordsOf(parts))?.[0].length ?? 0) : 0;
    parts.forEach((part, index) => this.part(index === 0 ? { ...part, start: part.start + bullet } : part));
    this.markup += `</${name}>${list && '</li>'}`;
  }

  private part({ page, start, end, glue }: Part): void {
    this.text(glue);
    const marks = page.marks.filter(({ offset }) => offset > start && offset <= end);
    const styleAt = (offset: number) =>
      page.text[offset] === UNKNOWN ? `${offset}` : page.letters[offset]?.styles.join();
    for (let from = start, to = start + 1; from < end; to++) {
      const here = marks.filter(({ offset }) => offset === to);
      if (to < end && here.length === 0 && styleAt(to) === styleAt(from)) continue;
      const { styles = [], box = null } = page.letters[from] ?? {};
      if (page.text[from] === UNKNOWN && box) this.markup += this.image(page, box, 'letter', '');
      else {
        this.markup += styles.map((style) => tagsOf(style)[0]).join('');
        this.run({ page, start: from, end: to }, 'text', page.text.slice(from, to));
        this.markup += styles
          .map((style) => tagsOf(style)[1])
          .reverse()
          .join('');
      }
      here.forEach(({ label }) => this.mark(page, label));
      from = to;
    }
  }

  private mark(page: PageText, label: string): void {
    const note = this.footnotes.find((each) => each.page.number === page.number && each.label === label);
    if (!note) return;
    this.notes.add(note);
    const id = noteId(page.number, label);
    this.markup += `<sup><a id="to-${id}" epub:type="noteref" href="#${id}">`;
    const at = this.text(label);
    for (const part of note.blocks.flatMap(({ parts }) => parts))
      this.runs.push({ ...part, at, length: label.length, kind: 'note' });
    this.markup += '</a></sup>';
  }

  /** The paginator finds places by their text, so a picture has one character that can't be seen. */
  private picture({ block, parts: [part] }: Joined): void {
    this.markup += '<figure><span class="place" aria-hidden="true">';
    this.run(part, 'picture', '.');
    const isPage = block.box.width * block.box.height >= 1;
    const name = isPage ? `${this.labels?.page ?? ''} ${part.page.number}` : this.labels?.figure;
    const description = [name, wordsOf([part]).replaceAll(UNKNOWN, '').trim()].filter(Boolean).join(': ');
    this.markup += `</span>${this.image(part.page, block.box, '', description)}</figure>`;
  }

  /** It is as large beside the reader's type as it was beside the page's. */
  private image(
    { number, width, height, setting, edges }: PageText,
    box: Rect,
    className: string,
    description: string,
  ): string {
    const [across, down] = [box.width * width, box.height * height];
    const size = edges.main || setting.font ? `${(across / setting.size).toFixed(2)}em` : '100%';
    return `<img class="${className}" src="${picturePath(number, box)}" alt="${escapeAttribute(description).replaceAll('<', '&lt;')}" width="${Math.ceil(10 * across)}" height="${Math.ceil(10 * down)}" style="width: ${size}; height: auto"/>`;
  }

  private run({ page, start, end }: Omit<Part, 'glue'>, kind: Run['kind'], text: string): void {
    const at = this.text(text);
    this.runs.push({ page, start, end, kind, at, length: this.length - at });
  }

  /** Gives the offset of the text in the section. */
  private text(text: string): number {
    this.markup += escapeText(text).replaceAll('&nbsp;', '\u00a0');
    if (this.betweenBlocks && !/\S/.test(text)) return this.length;
    if (this.betweenBlocks && this.length > 0) this.length++;
    this.betweenBlocks = false;
    return (this.length += text.length) - text.length;
  }
}

/** Its mark's id is the same after `to-`. */
export const noteId = (page: number, label: string): string =>
  `note-${page}-${Array.from(label, (sign) => sign.codePointAt(0)).join('-')}`;

export function writeSection(
  { blocks, notes }: Gathered,
  labels: Presentation['labels'],
  direction: string,
): Section {
  const main = new Writer(notes, labels).blocks(blocks);
  const asides = [...main.notes].map(
    (note) =>
      `<aside id="${noteId(note.page.number, note.label)}" epub:type="footnote" hidden="">${new Writer([], labels).blocks(note.blocks).markup}</aside>`,
  );
  return {
    markup: `<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" dir="${direction}"><head><style>${escapeText(CSS)}</style></head><body>${main.markup}${asides.join('')}</body></html>`,
    runs: main.runs,
  };
}
