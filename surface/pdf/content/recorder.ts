/**
 * Follows a page's drawing operators (PDF 32000, 8.4 and 9.4), and notes where each glyph and drawing lands.
 * pdf.js's own text content won't do: it drops soft hyphens, and has neither fonts' names nor the places of letters.
 */
import { OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { common, heightOf, widthOf, type Box } from '../analysis/box';
import { SOFT_HYPHEN } from '../analysis/hyphens';
import { UNKNOWN, type Drawing, type Font, type Glyph, type Tag } from '../analysis/types';
import { characterOf, nameTexGlyphs, texSymbol, unnameGlyphNumbers } from './characters';
import { describeFont, isOfOneWidth, type PdfFont } from './fonts';
import { markSmallCaps } from './small-caps';

type Matrix = [number, number, number, number, number, number];
type Corners = [number, number, number, number];

interface PdfGlyph {
  originalCharCode: number;
  unicode: string;
  width: number;
  isSpace: boolean;
  vmetric?: number[];
}

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const MAX_SKEW_QUARTERS = 0.1;
const MAX_RULE_POINTS = 2.5;
/** A rectangle has a move, three or four lines and a close: this many numbers at most. */
const MAX_RECTANGLE_NUMBERS = 16;
const FILLS = new Set<number>([OPS.fill, OPS.eoFill]);
const WHITE = /^#(f[c-f]){3}$/;

const multiply = (outer: Matrix, inner: ArrayLike<number>): Matrix =>
  Util.transform(outer, Array.from(inner)) as Matrix;

function boxOf([a, b, c, d, e, f]: Matrix, [left, top, right, bottom]: Corners): Box {
  const span = (p: number, q: number, offset: number) => {
    const [along, across] = [
      [p * left, p * right],
      [q * top, q * bottom],
    ] as [number[], number[]];
    return [
      offset + Math.min(...along) + Math.min(...across),
      offset + Math.max(...along) + Math.max(...across),
    ] as const;
  };
  const [across, down] = [span(a, c, e), span(b, d, f)];
  return { left: across[0], right: across[1], top: down[0], bottom: down[1] };
}

/** Slanting text, such as a watermark, counts as turned, which keeps it out of the lines that it crosses. */
function turnOf(x: number, y: number): number {
  const quarters = Math.atan2(y, x) / (Math.PI / 2);
  const nearest = Math.abs(quarters) < MAX_SKEW_QUARTERS ? 0 : Math.round(quarters) || Math.sign(quarters);
  return (nearest + 4) % 4;
}

export class Recorder {
  readonly glyphs: Glyph[] = [];
  readonly drawings: Drawing[] = [];
  /** Annotations are drawn last, so from the first on this holds to the end. */
  inAnnotation = false;
  private state;
  private readonly saved: Recorder['state'][] = [];
  private readonly marked: { tag: Glyph['tag']; respells: boolean; glyphsBefore: number }[] = [];
  private readonly described = new Map<PdfFont, { font: Font; slanted: Font; widths: Map<string, number> }>();
  private readonly unnamedBitmaps: Glyph[] = [];
  private textMatrix = IDENTITY;
  private lineStart = { x: 0, y: 0 };
  private pen = { x: 0, y: 0 };
  private clips = false;

  constructor(
    private readonly toPage: Matrix,
    private readonly page: Box,
    private readonly fonts: Map<string, PdfFont>,
    private readonly tags: Map<number, Tag>,
  ) {
    this.state = {
      matrix: toPage,
      clip: page,
      white: false,
      font: {} as PdfFont,
      size: 0,
      charSpacing: 0,
      wordSpacing: 0,
      stretch: 1,
      leading: 0,
      rise: 0,
    };
  }

  /** What each operator does, by pdf.js's name for it. */
  private readonly operators: Partial<Record<keyof typeof OPS, (...values: never[]) => unknown>> = {
    save: () => this.saved.push({ ...this.state }),
    restore: () => this.restore(),
    transform: (...matrix: number[]) => (this.state.matrix = multiply(this.state.matrix, matrix)),
    paintFormXObjectBegin: (matrix: Matrix | null, bounds: Corners | null) => {
      this.saved.push({ ...this.state });
      this.state.matrix = multiply(this.state.matrix, matrix ?? IDENTITY);
      if (bounds) this.state.clip = common(this.state.clip, boxOf(this.state.matrix, bounds));
    },
    paintFormXObjectEnd: () => this.restore(),
    beginAnnotation: (_id: string, _bounds: Corners, placement: Matrix, matrix: Matrix) => {
      this.inAnnotation = true;
      Object.assign(this.state, {
        matrix: multiply(multiply(this.toPage, placement), matrix),
        clip: this.page,
      });
    },
    beginMarkedContent: (tag: { name: string }) => this.mark(tag.name, null),
    beginMarkedContentProps: (name: string, id: unknown) => this.mark(name, id),
    endMarkedContent: () => this.endMark(),

    beginText: () => this.startText(IDENTITY),
    setTextMatrix: (matrix: Matrix) => this.startText(matrix),
    moveText: (x: number, y: number) => this.move(x, y),
    setLeadingMoveText: (x: number, y: number) => ((this.state.leading = -y), this.move(x, y)),
    nextLine: () => this.move(0, -this.state.leading),
    setLeading: (leading: number) => (this.state.leading = leading),
    setCharSpacing: (spacing: number) => (this.state.charSpacing = spacing),
    setWordSpacing: (spacing: number) => (this.state.wordSpacing = spacing),
    setHScale: (percent: number) => (this.state.stretch = percent / 100),
    setTextRise: (rise: number) => (this.state.rise = rise),
    setFont: (name: string, size: number) => this.setFont(name, size),
    setGState: (entries: [string, [string, number]][]) =>
      entries.forEach(([key, value]) => key === 'Font' && this.setFont(...value)),
    showText: (glyphs: (PdfGlyph | number)[]) => this.show(glyphs),

    setFillRGBColor: (colour: string) => (this.state.white = WHITE.test(colour)),
    setFillColorN: () => (this.state.white = false),
    clip: () => (this.clips = true),
    eoClip: () => (this.clips = true),
    constructPath: (paint: number, [path]: [ArrayLike<number> | null], bounds: Corners | null) =>
      this.path(paint, path?.length ?? 0, bounds),
    shadingFill: () => this.draw('shape', this.state.clip),
    paintImageXObject: () => this.image('image'),
    paintInlineImageXObject: () => this.image('image'),
    paintImageMaskXObject: () => this.image('stencil'),
    paintSolidColorImageMask: () => this.image('stencil'),
  };

  run(codes: number[], values: unknown[]): this {
    const byCode = new Map(
      Object.entries(this.operators).map(([name, act]) => [OPS[name as keyof typeof OPS] as number, act]),
    );
    codes.forEach((code, index) => byCode.get(code)?.(...((values[index] ?? []) as never[])));
    for (const { font, slanted, widths } of this.described.values())
      font.mono = slanted.mono = font.mono || isOfOneWidth(widths);
    nameTexGlyphs(this.unnamedBitmaps, this.glyphs);
    unnameGlyphNumbers(this.glyphs);
    markSmallCaps(this.glyphs);
    return this;
  }

  private restore(): void {
    this.state = this.saved.pop() ?? this.state;
  }

  private mark(name: string, id: unknown): void {
    const own = name === 'Artifact' ? 'artifact' : typeof id === 'number' ? this.tags.get(id) : undefined;
    const respells = (name === 'Span' && typeof id !== 'number') || name === 'Artifact';
    this.marked.push({ tag: own ?? this.marked.at(-1)?.tag, respells, glyphsBefore: this.glyphs.length });
  }

  /**
   * A font has one glyph for a hyphen and a soft hyphen, and names one of them. For the other, the glyph is put in a
   * span of its own with an `ActualText`, which pdf.js does not pass on.
   */
  private endMark(): void {
    const mark = this.marked.pop();
    const [before, glyph] = [this.glyphs.at(-2), this.glyphs.at(-1)];
    if (
      !mark?.respells ||
      !glyph ||
      this.glyphs.length !== mark.glyphsBefore + 1 ||
      !/^[-‐\u00ad]$/.test(glyph.text)
    )
      return;
    glyph.text = glyph.text === SOFT_HYPHEN && glyph.tag !== 'artifact' ? '-' : SOFT_HYPHEN;
    glyph.tag = before?.tag;
  }

  private setFont(name: string, size: number): void {
    Object.assign(this.state, { font: this.fonts.get(name) ?? {}, size });
  }

  private startText(matrix: Matrix): void {
    this.textMatrix = matrix;
    this.lineStart = { x: 0, y: 0 };
    this.move(0, 0);
  }

  private move(x: number, y: number): void {
    this.lineStart = { x: this.lineStart.x + x, y: this.lineStart.y + y };
    this.pen = { ...this.lineStart };
  }

  private show(glyphs: (PdfGlyph | number)[]): void {
    const { font: source, size: fontSize, charSpacing, wordSpacing, stretch, rise, clip } = this.state;
    const {
      vertical,
      fontMatrix: [unit = 0.001, , , unitHeight = unit] = [],
      bbox: [, low = 0, , high = 0] = [],
    } = source;
    const [a, b, c, d, e, f] = multiply(this.state.matrix, this.textMatrix);
    const [alongX, alongY] = vertical
      ? [-c, -d]
      : [a * Math.sign(fontSize * stretch), b * Math.sign(fontSize * stretch)];
    const scale = Math.hypot(alongX, alongY);
    const turn = turnOf(alongX, alongY);
    // The bitmap fonts of old TeX are drawn at size 1, in units of their own.
    const ownHeight =
      source.isType3Font && Math.abs(fontSize) <= 1 && high !== low ? Math.abs((high - low) * unitHeight) : 1;
    const size = (Math.abs(fontSize * (a * d - b * c)) / scale) * ownHeight;
    const described = this.describe(source);
    const font =
      Math.abs(a * c + b * d) > 0.12 * scale * Math.hypot(c, d) ? described.slanted : described.font;
    const tag = this.marked.at(-1)?.tag;

    for (const glyph of glyphs) {
      const isGap = typeof glyph === 'number';
      const extent = isGap
        ? -glyph / 1000
        : (vertical ? -(glyph.vmetric?.[0] ?? -glyph.width) : glyph.width) * unit;
      const spacing = isGap ? 0 : charSpacing + (glyph.isSpace ? wordSpacing : 0);
      const [x, y] = [
        a * this.pen.x + c * (this.pen.y + rise) + e,
        b * this.pen.x + d * (this.pen.y + rise) + f,
      ];
      if (vertical) this.pen.y -= (isGap ? -extent : extent) * fontSize - spacing;
      else this.pen.x += (extent * fontSize + spacing) * stretch;
      const hidden =
        x < clip.left - size || x > clip.right + size || y < clip.top - size || y > clip.bottom + size;
      if (isGap || hidden || !(size > 0)) continue;

      const symbol = font.math ? texSymbol(font, glyph.originalCharCode, glyph.unicode) : null;
      const text = characterOf(symbol?.text ?? glyph.unicode);
      if (/^[a-z]$/i.test(text)) described.widths.set(text, glyph.width);
      else if (text >= '\u3000' && text < '\ua000') described.widths.set('', 0);
      const [along = 0, across = 0] =
        [
          [x, y],
          [y, -x],
          [-x, -y],
          [-y, x],
        ][turn] ?? [];
      const width = Math.abs(extent * fontSize * (vertical ? 1 : stretch)) * scale;
      // Vertical writing is placed by its middle.
      this.glyphs.push({
        text,
        code: glyph.originalCharCode,
        x: along,
        baseline: across + size * (vertical ? 0.3 : symbol?.hangs ? 0.8 : 0),
        width,
        size,
        turn,
        font,
        tag,
      });
      if (text === UNKNOWN && source.isType3Font) this.unnamedBitmaps.push(this.glyphs.at(-1) as Glyph);
    }
  }

  private describe(source: PdfFont): NonNullable<ReturnType<Recorder['described']['get']>> {
    const known = this.described.get(source);
    if (known) return known;
    const font = describeFont(source);
    const described = { font, slanted: { ...font, italic: true }, widths: new Map<string, number>() };
    this.described.set(source, described);
    return described;
  }

  private path(paint: number, numbers: number, bounds: Corners | null): void {
    const box = bounds && boxOf(this.state.matrix, bounds);
    const filled = FILLS.has(paint);
    // What a reader has drawn over a page is no figure of it.
    if (box && paint !== OPS.endPath && !(filled && this.state.white) && !this.inAnnotation)
      this.draw(filled && numbers <= MAX_RECTANGLE_NUMBERS ? 'panel' : 'shape', box);
    if (box && this.clips) this.state.clip = common(this.state.clip, box);
    this.clips = false;
  }

  private image(kind: 'image' | 'stencil'): void {
    this.draw(kind, boxOf(this.state.matrix, [0, 0, 1, 1]));
  }

  private draw(kind: Drawing['kind'], whole: Box): void {
    const box = common(whole, this.state.clip);
    const [thin, long] = [widthOf(box), heightOf(box)].sort((p, q) => p - q) as [number, number];
    if (thin >= 0)
      this.drawings.push({
        ...box,
        kind: thin < MAX_RULE_POINTS && long > 2 * thin ? 'rule' : kind,
        tag: this.marked.at(-1)?.tag,
      });
  }
}
