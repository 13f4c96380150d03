/** Groups the lines of a column into paragraphs, headings, items and code. */
import { around, gapAcross, widthOf, type Box } from './box';
import { isContentsEntry, isNumberedCode, type Picture } from './displays';
import { CAPTION } from './figures';
import { codeShare, isBold, monoShare, wordCount, type Line } from './lines';
import {
  BULLET,
  continues,
  differInSize,
  edgeOf,
  endsSentence,
  indentBreaks,
  MARKER,
  runsOn,
  stopsShort,
  type Measure,
} from './paragraphs';
import { median, shareOf } from './tally';
import type { BlockKind, Edge, Setting, Tag } from './types';

/** A block whose text is still in lines. */
export interface Draft {
  kind: BlockKind;
  lines: Line[];
  box: Box;
  level: number;
  centred: boolean;
  tag: Tag | undefined;
  /** Pictures have none. */
  edges: { first: Edge; last: Edge } | null;
}

const MIN_HEADING_SIZE_SHARE = 1.12;
const MAX_HEADING_LINES = 4;
const CODE_SIGNS = /[(){}[\];=<>\\_#$]/;
const KINDS_OF_ROLES: Record<string, BlockKind> = { LI: 'item', Caption: 'caption', Code: 'code' };

const tagOf = ({ tag }: { tag?: Tag | 'artifact' }): Tag | undefined =>
  tag === 'artifact' ? undefined : tag;

/** Where all the text is in a typewriter's face, only its signs tell code from prose. */
function findCode(lines: Line[], measure: Measure, { font, leading, size }: Setting): Set<Line> {
  const code = new Set<Line>();
  if (
    font?.mono &&
    shareOf(
      lines.flatMap(({ glyphs }) => glyphs),
      ({ text }) => CODE_SIGNS.test(text),
    ) < 0.03
  )
    return code;
  lines.forEach((line, index) => {
    const above = lines[index - 1];
    const close = above !== undefined && line.baseline - above.baseline < 1.15 * leading;
    const share = codeShare(line);
    const startsAsCode = line.glyphs[0]?.font.mono;
    const isFull = (some: Line) => measure.right - some.right < (measure.justified ? size / 2 : 4 * size);
    const endsProse =
      close &&
      !code.has(above) &&
      isFull(above) &&
      wordCount(above) > 3 &&
      line.left < above.left + size &&
      !above.text.endsWith(':');
    const goesOn =
      close &&
      code.has(above) &&
      !isFull(line) &&
      (startsAsCode || (line.left > above.left - size && share > 0) || line.left > measure.left + 2 * size);
    const opens =
      share > 0.9 ||
      (share > 0.45 &&
        startsAsCode &&
        !close &&
        !isFull(line) &&
        CODE_SIGNS.test(line.text) &&
        !endsSentence(line));
    if ((opens && !endsProse && line.size < MIN_HEADING_SIZE_SHARE * size) || goesOn || isNumberedCode(line))
      code.add(line);
  });
  return code;
}

function kindOf(line: Line, isCode: boolean, { size }: Setting): BlockKind {
  const role = tagOf(line)?.role ?? '';
  if (/^(H\d?|Title)$/.test(role)) return 'heading';
  if (isCode) return 'code';
  if (CAPTION.test(line.text)) return 'caption';
  if (line.size > MIN_HEADING_SIZE_SHARE * size) return 'heading';
  return KINDS_OF_ROLES[role] ?? (MARKER.test(line.text) ? 'item' : 'paragraph');
}

const isCentred = ({ indent, room, size }: Edge): boolean =>
  indent > 1.5 * size && Math.abs(indent - room) < size;

/** The usual step from line to line for a size of type, which for notes and quotations is not the main text's. */
function leadingOf(lines: Line[], size: number, setting: Setting): number {
  const scaled = (setting.leading * size) / setting.size;
  if (!differInSize({ size }, setting)) return scaled;
  const steps = lines.slice(1).flatMap((line, index) => {
    const above = lines[index] as Line;
    return differInSize(line, { size }) || differInSize(above, { size })
      ? []
      : line.baseline - above.baseline;
  });
  return steps.length > 2 ? Math.min(median(steps), 1.3 * scaled) : 1.1 * scaled;
}

function beginsBlock(draft: Draft, line: Line, below: Edge, lines: Line[], setting: Setting): boolean {
  const previous = draft.lines.at(-1) as Line;
  const last = draft.edges?.last as Edge;
  const step =
    (line.baseline - previous.baseline) / leadingOf(lines, Math.max(line.size, previous.size), setting);
  if (draft.kind === 'code' || below.kind === 'code') return draft.kind !== below.kind || step > 3.2;
  const [tag, lastTag] = [tagOf(line), tagOf(previous)];
  const sameSize = !differInSize(line, previous) || monoShare(line) > 0.8 || monoShare(previous) > 0.8;
  // Some programs tag each line as a paragraph, or a whole page as one.
  if (tag && lastTag && tag !== lastTag)
    return !(tag.role === lastTag.role && tag.role === 'P' && step < 1.1 && runsOn(last, below));
  if (tag && tag === lastTag && step < 1.3 && tag.role !== 'Div') return false;

  if (!sameSize || isContentsEntry(previous) || BULLET.test(line.text)) return true;
  if (draft.kind === 'heading') return step > 1.25 || isBold(line) !== isBold(previous);
  // A tall formula within a line pushes the next line down.
  if (step < 1.6 && runsOn(last, below) && (step < 1.15 || last.room < last.size)) return false;
  if (step > 1.14) return true;
  if (draft.lines.length === 1 && isBold(previous) && !isBold(line) && last.room > 2 * last.size) return true;
  if (below.kind === 'item' && (draft.kind === 'item' || previous.text.endsWith(':'))) return true;
  if (
    isCentred(below) &&
    (isCentred(last) || draft.kind === 'caption') &&
    Math.abs(below.indent - last.indent) > 1 &&
    !endsSentence(last) &&
    last.width > below.width
  )
    return false;

  // A quotation that is set in has a right margin of its own.
  const margin =
    [draft.lines.at(-2), line].some((other) => other && Math.abs(other.right - previous.right) < 0.3) &&
    last.room < last.width / 4;
  return stopsShort(margin ? { ...last, room: 0 } : last, below) || indentBreaks(last, below, setting);
}

/** Settles what can be told only from a whole block. */
function finish(draft: Draft, setting: Setting): Draft {
  const { lines, edges, tag } = draft;
  const [first] = lines;
  if (!first || !edges) return draft;
  const box = around(lines);
  const ratio = first.size / setting.size;
  const bold =
    lines.length <= 2 &&
    lines.every(isBold) &&
    !isContentsEntry(first) &&
    !setting.font?.bold &&
    !/[.,;]$/.test(edges.last.text) &&
    /\p{L}/u.test(first.text);
  const taggedLevel = Number(/^H(\d)$/.exec(tag?.role ?? '')?.[1]);
  const tooLong = lines.length > MAX_HEADING_LINES && !taggedLevel;
  const isHeading =
    draft.kind === 'heading'
      ? !tooLong
      : bold && (draft.kind === 'paragraph' || (draft.kind === 'item' && !BULLET.test(first.text)));
  const kind = isHeading ? 'heading' : draft.kind === 'heading' ? 'paragraph' : draft.kind;
  const centred =
    isCentred(edges.first) &&
    isCentred(edges.last) &&
    (lines.length === 1
      ? edges.first.indent > setting.indent + 2 * first.size
      : Math.abs(edges.first.width - edges.last.width) > 2 * first.size &&
        edges.first.indent !== edges.last.indent);
  const inset = Number(
    kind === 'paragraph' && lines.length > 1 && Math.min(edges.first.indent, edges.last.indent) > first.size,
  );
  const level = isHeading
    ? taggedLevel || (ratio > 1.65 ? 1 : ratio > 1.25 ? 2 : ratio > 1.05 ? 3 : 4)
    : centred
      ? 0
      : Math.min(2, Math.max(0, inset));
  return {
    ...draft,
    kind,
    box,
    level,
    centred,
    edges: { first: { ...edges.first, kind }, last: { ...edges.last, kind } },
  };
}

/** An item that is set further in than the one before it belongs to a list within the list. */
function nestItems(drafts: Draft[]): Draft[] {
  let indents: number[] = [];
  return drafts.map((draft) => {
    const first = draft.kind === 'item' ? draft.edges?.first : undefined;
    indents = first
      ? [...indents.filter((indent) => indent < first.indent - 0.7 * first.size), first.indent]
      : [];
    return first ? { ...draft, level: Math.min(2, indents.length - 1) } : draft;
  });
}

export const draftOfPicture = (picture: Picture): Draft => ({
  kind: picture.kind,
  lines: picture.lines,
  box: around([picture]),
  level: 0,
  centred: true,
  tag: tagOf(picture),
  edges: null,
});

/** The blocks of one column, from the top down. A picture beside a paragraph comes after it. */
export function findBlocks(lines: Line[], pictures: Picture[], measure: Measure, setting: Setting): Draft[] {
  const code = findCode(lines, measure, setting);
  const drafts: Draft[] = [];
  const waiting = [...pictures].sort((a, b) => a.top - b.top);
  let open: Draft | undefined;
  for (const line of lines) {
    const passed = waiting.filter((picture) => picture.top < line.top);
    const interrupted = passed.some(
      (picture) =>
        picture.bottom < line.baseline &&
        gapAcross(picture, line) < widthOf(measure) &&
        picture.top > (open?.lines.at(-1)?.top ?? 0),
    );
    const edge = edgeOf(line, measure, kindOf(line, code.has(line), setting), true);
    if (open?.edges && !interrupted && !beginsBlock(open, line, edge, lines, setting)) {
      open.lines.push(line);
      open.edges.last = { ...edge, kind: open.kind, opens: false };
      continue;
    }
    drafts.push(...waiting.splice(0, passed.length).map(draftOfPicture));
    open = {
      kind: edge.kind,
      lines: [line],
      box: line,
      level: 0,
      centred: false,
      tag: tagOf(line),
      edges: { first: edge, last: edge },
    };
    drafts.push(open);
  }
  return [...nestItems(drafts.map((draft) => finish(draft, setting))), ...waiting.map(draftOfPicture)];
}

/** What a typesetter moves to where there is room, even into the middle of a sentence. */
export const floats = ({ kind }: { kind: BlockKind }): boolean =>
  kind === 'figure' || kind === 'caption' || kind === 'aside';

/** Joins the paragraphs that a column's end or a figure has cut. What stood between their halves comes after them. */
export function joinColumns(columns: Draft[][], setting: Setting): Draft[] {
  const joined: Draft[] = [];
  for (const column of columns) {
    column.forEach((draft, index) => {
      const before = joined.findLast((each) => !floats(each));
      const atTop = column.slice(0, index).every(floats);
      const [above, below] = [before?.edges?.last, draft.edges?.first];
      const cut =
        above &&
        below &&
        !floats(draft) &&
        (atTop || (joined.at(-1) !== before && !endsSentence(above) && above.kind !== 'code'));
      // What lies beneath, such as the text under a row of authors, is mostly a new part of the page.
      const isBeneath = index === 0 && draft.box.top > (before?.lines.at(-1)?.top ?? 0);
      const goesOn =
        cut &&
        (before?.tag && draft.tag
          ? (before.tag === draft.tag && draft.tag.role !== 'Div') || runsOn(above, below)
          : isBeneath
            ? runsOn(above, below)
            : continues(above, below, setting));
      if (!goesOn || !before?.edges || !draft.edges) return void joined.push(draft);
      before.lines.push(...draft.lines);
      before.edges.last = { ...draft.edges.last, kind: before.kind, opens: false };
    });
  }
  return joined;
}
