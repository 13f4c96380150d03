/** Between locators and places in frames. A locator is a CFI, or for a search hit a span of a section's text. */
import type { Target } from '@protocol';
import { countUpTo, type Span } from '../reading/text-map';
import { comparePaths, formatCfi, parseCfi, type Path } from './cfi';
import type { Contents } from './contents';
import type { Frame } from './frame';
import type { Destination, Layout } from './layout';
import type { Publication } from './publication';
import type { Spot } from './ruler';

const TEXT_LOCATOR = /^text:(\d+):(\d+):(\d+)$/;

export const textLocator = (section: number, { start, end }: Span): string =>
  `text:${section}:${start}:${end}`;

export function parseTextLocator(locator: string): { section: number; span: Span } | null {
  const [, section, start = 0, end = 0] = TEXT_LOCATOR.exec(locator)?.map(Number) ?? [];
  return section === undefined ? null : { section, span: { start, end } };
}

const startOf = (section: number): Destination => ({ unit: { section, part: 0 } });

function parse(
  book: Publication,
  locator: string,
): ({ section: number } & ({ span: Span } | { start: Path; end: Path })) | null {
  const cfi = parseCfi(locator);
  const section = cfi ? book.outline.spine.findIndex((item) => item.step === cfi.step) : -1;
  return cfi && section >= 0 ? { ...cfi, section } : parseTextLocator(locator);
}

const partOf = (book: Publication, section: number, path: Path): number =>
  book.known.get(section)?.parts.findLastIndex(({ origin }) => comparePaths(origin, path) <= 0) ?? 0;

/** What a locator covers of a frame, and where it starts there. Null if that is nothing. */
export function findInFrame(
  book: Publication,
  frame: Frame,
  locator: string,
): { span: Span; spot: Spot } | null {
  const found = parse(book, locator);
  const { unit, map, paths } = frame;
  if (found?.section !== unit.section) return null;
  if ('span' in found) {
    const span = {
      start: Math.max(0, found.span.start - frame.start),
      end: Math.min(map.text.length, found.span.end - frame.start),
    };
    const isPointHere = found.span.start === found.span.end && span.start === span.end;
    return span.start < span.end || isPointHere ? { span, spot: span.start } : null;
  }
  const [first, last] = [partOf(book, unit.section, found.start), partOf(book, unit.section, found.end)];
  if (first > unit.part || last < unit.part) return null;
  const [from, to] = [paths.find(found.start), paths.find(found.end)];
  const start = first < unit.part ? 0 : map.offsetOf(from.node, from.offset);
  const end = last > unit.part ? map.text.length : map.offsetOf(to.node, to.offset);
  const isElement = first === unit.part && from.node.nodeType === Node.ELEMENT_NODE && from.offset === 0;
  return { span: { start, end }, spot: isElement ? (from.node as Element) : start };
}

export function isInView(book: Publication, layout: Layout, locator: string): boolean {
  return layout.shown().some(({ frame }) => {
    const found = findInFrame(book, frame, locator);
    return found !== null && layout.shows(frame, found.spot);
  });
}

export function locatorOf(book: Publication, frame: Frame, place: Spot | Span): string {
  const { unit, paths, map } = frame;
  const span = typeof place === 'number' ? { start: place, end: place } : place;
  if (book.generated) {
    const { start, end } =
      'nodeType' in span ? { start: map.offsetOf(span, 0), end: map.offsetOf(span, 0) } : span;
    return textLocator(unit.section, { start: frame.start + start, end: frame.start + end });
  }
  const range = 'nodeType' in span ? null : map.range(span);
  const start = range
    ? paths.of(range.startContainer, range.startOffset)
    : paths.of('nodeType' in span ? span : frame.document.body);
  const end = range ? paths.of(range.endContainer, range.endOffset) : start;
  const section = book.known.get(unit.section);
  const origin = section?.parts[unit.part]?.origin ?? [];
  // A wrapper that was cut open begins in an earlier part.
  const within = (path: Path) => (comparePaths(path, origin) < 0 ? origin : path);
  return formatCfi(
    { step: book.item(unit.section).step, start: within(start), end: within(end) },
    section?.bodyStep ?? 4,
  );
}

async function atOffset(book: Publication, section: number, offset: number): Promise<Destination> {
  const part = Math.max(
    0,
    countUpTo(
      (await book.section(section)).parts.map(({ start }) => start),
      offset,
    ) - 1,
  );
  return offset === 0 ? startOf(section) : { unit: { section, part }, spot: (frame) => offset - frame.start };
}

export const elementNamed = (root: ParentNode, name: string): Element | null =>
  root.querySelector(`[id="${CSS.escape(name)}"], a[name="${CSS.escape(name)}"]`);

export async function linkDestination(
  book: Publication,
  section: number,
  fragment: string,
): Promise<Destination> {
  const anchor = (await book.section(section)).anchors.get(fragment);
  if (!anchor) return startOf(section);
  return {
    unit: { section, part: anchor.part },
    spot: (frame) => elementNamed(frame.document, fragment),
  };
}

/** A target that leads nowhere leads to the book's start. */
export async function destinationOf(
  book: Publication,
  target: Target,
  contents: Contents,
): Promise<Destination> {
  if ('page' in target) {
    const start = target.textStart && (await contents.textStart());
    if (start) return atOffset(book, start.section, start.offset);
    const section =
      Math.min(book.outline.spine.length, Math.max(1, countUpTo(book.firstPages, target.page))) - 1;
    const { pageStarts, length } = await book.section(section);
    const index = Math.min(pageStarts.length - 1, Math.max(0, target.page - (book.firstPages[section] ?? 1)));
    return {
      ...(await atOffset(book, section, pageStarts[index] ?? 0)),
      pageEnd: pageStarts[index + 1] ?? length,
    };
  }
  if ('chapter' in target) {
    const link = contents.entries[target.chapter]?.link ?? null;
    return linkDestination(book, book.sectionOf(link) ?? 0, link?.fragment ?? '');
  }

  const found = parse(book, target.locator);
  if (!found) return startOf(0);
  if ('span' in found) return atOffset(book, found.section, found.span.start);
  await book.section(found.section);
  return {
    unit: { section: found.section, part: partOf(book, found.section, found.start) },
    spot: (frame) => findInFrame(book, frame, target.locator)?.spot,
  };
}
