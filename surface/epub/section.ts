import { escapeAttribute } from 'entities';
import type { Size } from '../reading/area';
import { oneLine } from '../reading/passages';
import type { Span } from '../reading/text-map';
import { Paths, type Path } from './cfi';
import { mapText } from './map-text';
import type { SpineItem } from './outline';
import { kindOf, parseSection, XHTML } from './parse';
import { resolveLink } from './paths';
import { sanitise } from './sanitise';
import { chooseCuts, mayStartPart, partLongRunsOfLines, splitOff, type Cut } from './split';
import { adaptDeclarations } from './style/publisher-css';
import { holdsNotes, VisibleCount } from './visible-text';

/** What is known of a section once it has been read. Offsets are in its text map. */
export interface Section {
  heading: string;
  bodyStep: number;
  fromGutenberg: boolean;
  rootAttributes: [name: string, value: string][];
  styles: ({ path: string } | { css: string })[];
  /** Of a fixed page, which may ask for the device's. */
  viewport: Size | 'device' | null;
  parts: { origin: Path; start: number }[];
  length: number;
  /** Where each of its pages begins. */
  pageStarts: number[];
  /** What it marks as a collection of notes. */
  notes: Span[];
  anchors: Map<string, { part: number; offset: number }>;
}

export interface BuiltSection {
  section: Section;
  /** The sanitised body of each part. */
  markup: string[];
  text: string;
}

function findPageStarts(text: string): number[] {
  const starts = [0];
  new VisibleCount().add(text, (index) => starts.push(index));
  return starts;
}

function findStyles(source: Document, base: string): Section['styles'] {
  const instructions = [...source.childNodes].filter((node) => node.nodeName === 'xml-stylesheet');
  const linked = (href: string | null | undefined) => {
    const path = href && resolveLink(href, base)?.path;
    return path ? [{ path }] : [];
  };
  return [
    ...instructions.flatMap((node) => linked(/href=["']([^"']+)/.exec(node.nodeValue ?? '')?.[1])),
    ...[...source.querySelectorAll('link[rel~="stylesheet" i]:not([rel~="alternate" i]), style')]
      .filter((element) => !/^\s*(print|speech|amzn)/i.test(element.getAttribute('media') ?? ''))
      .flatMap((element): Section['styles'] =>
        element.localName === 'style' ? [{ css: element.textContent }] : linked(element.getAttribute('href')),
      ),
  ];
}

function findViewport(source: Document): Section['viewport'] {
  const stated = source.querySelector('meta[name="viewport" i]')?.getAttribute('content') ?? '';
  const dimension = (name: string) =>
    Number(new RegExp(`(?<![\\w-])${name}\\s*[=:]\\s*([\\d.]+)`).exec(stated)?.[1]);
  const svg = source.querySelector('svg');
  const [, , boxWidth = NaN, boxHeight = NaN] = (svg?.getAttribute('viewBox') ?? '')
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  const sizes = [
    { width: dimension('width'), height: dimension('height') },
    { width: boxWidth, height: boxHeight },
    {
      width: Number(svg?.getAttribute('width')?.replace('px', '')),
      height: Number(svg?.getAttribute('height')?.replace('px', '')),
    },
  ];
  const fluid = stated.includes('device-width') && stated.includes('device-height');
  return fluid ? 'device' : (sizes.find(({ width, height }) => width > 0 && height > 0) ?? null);
}

/** A picture in the spine is a page that shows it. */
export function pictureMarkup({ path }: SpineItem): string {
  const href = `/${path.split('/').map(encodeURIComponent).join('/')}`;
  return `<html xmlns="${XHTML}"><head/><body><img alt="" style="display: block; width: 100vw" src="${escapeAttribute(href)}"/></body></html>`;
}

/** A drawing shrinks to the page only if it has a view box, and calibre's covers ask to be stretched. */
function keepProportions(svg: Element): void {
  const size = ['width', 'height'].map((name) => Number(svg.getAttribute(name)?.replace('px', '')));
  const boxed = svg.getAttributeNames().some((name) => name.toLowerCase() === 'viewbox');
  if (!boxed && size.every((length) => length > 0)) svg.setAttribute('viewBox', `0 0 ${size.join(' ')}`);
  if (svg.querySelector('image')) svg.removeAttribute('preserveAspectRatio');
}

export function buildSection(item: SpineItem, source: string): BuiltSection {
  const parsed = parseSection(source);
  const styles = findStyles(parsed, item.path);
  const viewport = findViewport(parsed);
  const root = parsed.documentElement;
  const drawn = root.localName === 'svg';
  const body = drawn ? parsed.createElementNS(XHTML, 'body') : parsed.body;
  const bodyStep = 2 * ([...root.children].indexOf(body) + 1) || 2;
  if (drawn) {
    root.setAttribute(
      'style',
      `${root.getAttribute('style') ?? ''}; display: block; width: 100vw; height: 100vh`,
    );
    body.append(root);
  }
  const adapted = new Map<string, string>();
  sanitise(body, item.path, (css) => {
    if (!adapted.has(css)) adapted.set(css, item.fixed ? css : adaptDeclarations(css));
    return adapted.get(css) ?? '';
  });
  if (!item.fixed) {
    partLongRunsOfLines(body);
    body.querySelectorAll('svg:not(svg svg)').forEach(keepProportions);
  }

  const named: [name: string, element: Element, nodesBefore: number][] = [];
  const starters: [element: Element, nodesBefore: number][] = [];
  const notes = holdsNotes(kindOf(body)) ? [body] : [];
  const map = mapText(body, (element, nodesBefore) => {
    if (holdsNotes(kindOf(element))) notes.push(element as HTMLElement);
    if (mayStartPart(element)) starters.push([element, nodesBefore]);
    if (!element.hasAttributes()) return;
    for (const name of [element.id, element.localName === 'a' && element.getAttribute('name')])
      if (name) named.push([name, element, nodesBefore]);
  });
  const offsetOf = (nodesBefore: number) => map.starts[nodesBefore] ?? map.text.length;
  const cuts: Cut[] = item.fixed
    ? []
    : chooseCuts(
        starters.map(([element, before]) => ({ element, offset: offsetOf(before) })),
        map.text.length,
      );
  const paths = new Paths(body);
  const partOf = (element: Element, offset: number) =>
    cuts.findLastIndex(
      (cut) =>
        cut.offset < offset ||
        (cut.offset === offset &&
          !(cut.element.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_PRECEDING)),
    ) + 1;

  const language = root.getAttribute('lang') ?? root.getAttribute('xml:lang');
  const section: Section = {
    heading: oneLine(
      (body.querySelector('h1, h2, h3') ?? parsed.querySelector('title'))?.textContent ?? '',
    ).trim(),
    bodyStep,
    fromGutenberg:
      styles.some((style) => 'path' in style && style.path.endsWith('pgepub.css')) ||
      parsed.querySelector('meta[name="generator"][content*="Project Gutenberg"]') !== null,
    rootAttributes: Object.entries({
      lang: language,
      dir: root.getAttribute('dir'),
      class: drawn ? null : root.getAttribute('class'),
    }).filter((entry): entry is [string, string] => Boolean(entry[1])),
    styles: drawn ? styles : [...styles, { css: `html { ${root.getAttribute('style') ?? ''} }` }],
    viewport,
    parts: [
      { origin: [], start: 0 },
      ...cuts.map(({ element, offset }) => ({ origin: paths.of(element), start: offset })),
    ],
    length: map.text.length,
    pageStarts: findPageStarts(map.text),
    notes: notes.map((element) => ({
      start: map.offsetOf(element, 0),
      end: map.offsetOf(element, element.childNodes.length),
    })),
    anchors: new Map(
      named
        .reverse()
        .map(([name, element, before]) => [
          name,
          { part: partOf(element, offsetOf(before)), offset: offsetOf(before) },
        ]),
    ),
  };
  const serializer = new XMLSerializer();
  const later = [...cuts]
    .reverse()
    .map(({ element }) => serializer.serializeToString(splitOff(body, element)));
  const markup = [serializer.serializeToString(body), ...later.reverse()];
  return { section, markup, text: map.text };
}
