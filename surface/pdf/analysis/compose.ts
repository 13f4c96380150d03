/** Writes a page's blocks out as one text, and keeps the place on the page of each of its letters. */
import type { Rect } from '@protocol';
import { BLOCK_BREAK } from '../../reading/text-map';
import type { Draft } from './blocks';
import { turned, type Box } from './box';
import { joinOf, SOFT_HYPHEN } from './hyphens';
import { isLowered, isRaised, textOf, type Line } from './lines';
import type { Placed } from './phrases';
import { median } from './tally';
import type { Block, Letter, PageContent, PageText, Setting, Style } from './types';

const NO_STYLES: Style[] = [];

const MAX_CODE_SPACES = 60;

export class Composer {
  text = '';
  readonly letters: Letter[] = [];
  readonly blocks: Block[] = [];
  readonly marks: PageText['marks'] = [];
  private line = 0;

  /** `noteMarks` are the glyphs that lead to footnotes, with their labels. */
  constructor(
    private readonly page: PageContent,
    private readonly turn: number,
    private readonly setting: Setting,
    private readonly noteMarks: Map<Placed, string>,
  ) {}

  /** From a box in a direction of reading to shares of the page. */
  sharesOf(box: Box, turn = this.turn): Rect {
    const { left, top, right, bottom } = turn === 0 ? box : turned(box, -turn);
    const { width, height } = this.page;
    return {
      x: left / width,
      y: top / height,
      width: (right - left) / width,
      height: (bottom - top) / height,
    };
  }

  add({ kind, lines, box, level, centred }: Draft, note: string | null): void {
    if (this.blocks.length > 0) this.write(BLOCK_BREAK, null);
    const start = this.text.length;
    const isPicture = kind === 'figure' || kind === 'formula';
    if (kind === 'code') this.writeCode(lines);
    else this.writeProse(lines, kind, isPicture);
    // A picture without words still takes up a place in the text.
    if (this.text.length === start) this.write(' ', null);
    this.blocks.push({ kind, start, end: this.text.length, box: this.sharesOf(box), level, centred, note });
  }

  private write(text: string, box: Rect | null, styles = NO_STYLES, turn = this.turn): void {
    this.text += text;
    for (let index = 0; index < text.length; index++)
      this.letters.push({ box, line: this.line, turn, styles });
  }

  private stylesOf(glyph: Placed, line: Line, kind: Draft['kind']): Style[] {
    const { italic, bold, mono, smallCaps } = glyph.font;
    const usual = this.setting.font;
    const styles: Style[] = [];
    if (italic) styles.push('em');
    if (bold && kind !== 'heading' && !usual?.bold) styles.push('strong');
    if (mono && kind !== 'code' && !usual?.mono) styles.push('code');
    if (smallCaps) styles.push('smallCaps');
    if (isRaised(glyph, line)) styles.push('sup');
    else if (isLowered(glyph, line)) styles.push('sub');
    return styles.length > 0 ? styles : NO_STYLES;
  }

  private writeGlyphs(
    glyphs: Placed[],
    line: Line,
    kind: Draft['kind'],
    spaceBefore: (glyph: Placed, last: Placed) => string,
  ): void {
    glyphs.forEach((glyph, index) => {
      const last = glyphs[index - 1];
      const label = this.noteMarks.get(glyph);
      if (label !== undefined) {
        if (this.marks.at(-1)?.label !== label) this.marks.push({ offset: this.text.length, label });
        return;
      }
      const styles = this.stylesOf(glyph, line, kind);
      const space = last ? spaceBefore(glyph, last) : '';
      const before = this.letters.at(-1)?.styles ?? NO_STYLES;
      this.write(
        space,
        null,
        styles.filter((style) => before.includes(style)),
      );
      // A hyphen that has not been taken out is a real one, whichever character the font has for it.
      const text = glyph.text === SOFT_HYPHEN || glyph.text === '‐' ? '-' : glyph.text;
      this.write(text, this.sharesOf(glyph, glyph.turn), styles, glyph.turn);
    });
  }

  private writeProse(lines: Line[], kind: Draft['kind'], apart: boolean): void {
    const wordsOf = ({ glyphs }: Line) => textOf(glyphs.filter((glyph) => !this.noteMarks.has(glyph)));
    lines.forEach((line, index) => {
      const next = lines[index + 1];
      const { cut, glue } =
        next && !apart
          ? joinOf(wordsOf(line), next.text, this.setting)
          : { cut: false, glue: next ? ' ' : '' };
      const [letter, hyphen] = line.glyphs.slice(-2);
      const glyphs =
        cut && letter && hyphen
          ? [
              ...line.glyphs.slice(0, -2),
              {
                ...letter,
                left: Math.min(letter.left, hyphen.left),
                right: Math.max(letter.right, hyphen.right),
              },
            ]
          : line.glyphs;
      this.line++;
      this.writeGlyphs(glyphs, line, kind, ({ spaced }) => (spaced ? ' ' : ''));
      this.write(
        glue,
        null,
        this.letters.at(-1)?.styles.filter((style) => style === 'em' || style === 'strong'),
      );
    });
  }

  private writeCode(lines: Line[]): void {
    const cell =
      median(lines.flatMap(({ glyphs }) => glyphs.flatMap(({ font, width }) => (font.mono ? width : [])))) ||
      this.setting.size / 2;
    const spaces = (room: number) =>
      ' '.repeat(Math.min(MAX_CODE_SPACES, Math.max(0, Math.round(room / cell))));
    const steps = lines.slice(1).map((line, index) => line.baseline - (lines[index] as Line).baseline);
    const step = Math.min(...steps.filter((each) => each > 0));
    // Code that goes on in another column has another margin.
    let margin = 0;
    lines.forEach((line, index) => {
      const down = steps[index - 1] ?? 0;
      if (down <= 0) {
        const end = steps.findIndex((each, at) => at >= index && each <= 0);
        margin = Math.min(...lines.slice(index, end < 0 ? undefined : end + 1).map(({ left }) => left));
      }
      if (index > 0) this.write(down > 1.6 * step ? '\n\n' : '\n', null);
      this.line++;
      this.write(spaces(line.left - margin), null);
      this.writeGlyphs(line.glyphs, line, 'code', (glyph, last) =>
        glyph.spaced ? spaces(glyph.left - last.right) || ' ' : '',
      );
    });
  }
}
