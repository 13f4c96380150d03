/** Reads a section, in the worker. The count at import, the search and the page on screen all come from here. */
import { escapeAttribute } from 'entities';
import { oneLine } from '../../reading/passages';
import type { Span } from '../../reading/text-map';
import { searchable, type Searchable } from '../../reading/text-search';
import type { Path } from '../cfi';
import { kindOf, XHTML } from '../markup';
import type { SpineItem } from '../outline';
import type { Section } from '../section';
import { readHead, statedSize } from './head';
import { parseSection, type Parsed } from './parse';
import { sanitise } from './sanitise';
import { chooseCuts, partLongRunsOfLines } from './split';
import { markupOf, Tag, textOf } from './tag';
import { readText, type SectionText } from './text';

/** A picture in the spine is a page that shows it. */
export function pictureMarkup({ path }: SpineItem): string {
  const href = `/${path.split('/').map(encodeURIComponent).join('/')}`;
  return `<html xmlns="${XHTML}"><head/><body><img alt="" style="display: block; width: 100vw" src="${escapeAttribute(href)}"/></body></html>`;
}

/** A drawing shrinks to the page only if it has a view box, and calibre's covers ask to be stretched. */
function keepProportions(svg: Tag): void {
  const { width, height } = statedSize(svg);
  const boxed = [...svg.attributes.keys()].some((name) => name.toLowerCase() === 'viewbox');
  if (!boxed && width > 0 && height > 0) svg.attributes.set('viewBox', `0 0 ${width} ${height}`);
  if (svg.all().some(({ localName }) => localName === 'image')) svg.attributes.delete('preserveAspectRatio');
}

const isInDrawing = ({ parentElement: parent }: Tag): boolean =>
  parent !== null && (parent.localName === 'svg' || isInDrawing(parent));

/** A drawing in the spine gets a body around it. */
function bodyAround(drawing: Tag): Tag {
  const style = `${drawing.getAttribute('style') ?? ''}; display: block; width: 100vw; height: 100vh`;
  drawing.attributes.set('style', style);
  const body = new Tag('body', XHTML);
  body.append(drawing);
  return body;
}

function bodyToShow(item: SpineItem, parsed: Parsed): Tag {
  const body = parsed.body ?? bodyAround(parsed.root);
  sanitise(body, item.path);
  if (item.fixed) return body;
  const tags = body.all();
  partLongRunsOfLines(tags);
  tags.filter((tag) => tag.localName === 'svg' && !isInDrawing(tag)).forEach(keepProportions);
  return body;
}

function pathOf(tag: Tag, body: Tag): Path {
  const parent = tag.parentElement;
  return tag === body || !parent ? [] : [...pathOf(parent, body), 2 * (parent.children.indexOf(tag) + 1)];
}

/** The spans of the body and of its elements whose `epub:type` or role matches. */
function spansOfKind(body: Tag, { text, elements }: SectionText, kind: RegExp): Span[] {
  return [{ element: body, start: 0, end: text.length }, ...elements]
    .filter(
      ({ element }) => element.attributes.size > 0 && element.localName !== 'a' && kind.test(kindOf(element)),
    )
    .map(({ start, end }) => ({ start, end }));
}

export interface ReadSection extends Pick<SectionText, 'text' | 'characters'> {
  section: Section;
  /** Where it marks its back matter as beginning. */
  backMatterAt: number | undefined;
  /** The sanitised body of each part. */
  markup(): string[];
}

export function readSection(item: SpineItem, source: string): ReadSection {
  const parsed = parseSection(source);
  const { title, ...head } = readHead(parsed, item.path);
  const body = bodyToShow(item, parsed);
  const found = readText(body);
  const { text, elements, characters, pageStarts } = found;
  const cuts = item.fixed ? [] : chooseCuts(elements, text.length);
  const cutElements = new Set(cuts.map(({ element }) => element));

  const anchors: Section['anchors'] = new Map();
  let part = 0;
  for (const { element, start } of elements) {
    if (cutElements.has(element)) part++;
    for (const name of [
      element.getAttribute('id'),
      element.localName === 'a' && element.getAttribute('name'),
    ])
      if (name && !anchors.has(name)) anchors.set(name, { part, offset: start });
  }
  const heading = body.all().find(({ localName }) => /^h[123]$/.test(localName));

  return {
    section: {
      ...head,
      heading: oneLine(heading ? textOf(heading) : title).trim(),
      parts: [
        { origin: [], start: 0 },
        ...cuts.map(({ element, start }) => ({ origin: pathOf(element, body), start })),
      ],
      length: text.length,
      pageStarts,
      notes: spansOfKind(body, found, /\b(end|rear|foot)notes\b/),
      anchors,
    },
    text,
    characters,
    backMatterAt: spansOfKind(body, found, /backmatter/)[0]?.start,
    markup: () => markupOf(body, cutElements),
  };
}

/** What the page asks of the worker. Each answer also says what is known of the section. */
export interface Sections {
  markup(item: SpineItem): Promise<{ section: Section; markup: string[] }>;
  text(item: SpineItem): Promise<{ section: Section; text: Searchable }>;
}

export function sectionsFrom(sourceOf: (item: SpineItem) => Promise<string>): Sections {
  return {
    async markup(item) {
      const { section, markup } = readSection(item, await sourceOf(item));
      return { section, markup: markup() };
    },
    async text(item) {
      const { section, text } = readSection(item, await sourceOf(item));
      return { section, text: searchable(text) };
    },
  };
}
