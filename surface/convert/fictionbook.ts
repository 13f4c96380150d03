/**
 * FictionBook 2: http://www.fictionbook.org/index.php/Eng:XML_Schema_Fictionbook_2.1
 * foliate-js's parser stops at a bare ampersand, and leaves out annotations, the titles of poems and the notes in verse.
 */
import { isCDATA, isTag, isText, type AnyNode, type Element } from 'domhandler';
import { prevElementSibling, textContent } from 'domutils';
import { decodeHTMLStrict } from 'entities';
import { attribute, childrenOf, decodeText, named, parseXml, textOf } from '../epub/unpack/xml';
import { localName } from '../epub/markup';
import { RefusedError } from '../refusal';
import {
  chapterName,
  escaped,
  page,
  type ContentsLink,
  type Description,
  type EpubWriter,
} from './epub-writer';
import { mediaTypeOf } from './media-type';

const STYLE = `h1, h2, h3, h4, h5, h6, .subtitle, .picture { text-align: center }
p { margin: 0 } p + p { text-indent: 1.3em } .subtitle, .picture { margin: 1em 0; text-indent: 0 }
.subtitle { font-weight: bold } .subtitle + p, .stanza p, aside p { text-indent: 0 } .stanza { margin: 1em 0 }
.epigraph { font-style: italic } .text-author, .date { text-align: end } .empty-line { height: 1em }`;

const MAX_HEADING_CHARS = 80;
const CHAPTER_NUMBER = /^(\p{L}+ )?([IVXLC]+|\d{1,3})\.?$/u;

/** The XHTML element for each of FictionBook's. Any other keeps only its content. */
const TAGS: Record<string, string> = {
  ...Object.fromEntries(
    ['p', 'section', 'strong', 'sub', 'sup', 'code', 'table', 'tr', 'td', 'th'].map((name) => [name, name]),
  ),
  ...Object.fromEntries(['v', 'subtitle', 'text-author', 'date'].map((name) => [name, 'p'])),
  ...Object.fromEntries(['epigraph', 'cite', 'poem', 'annotation'].map((name) => [name, 'blockquote'])),
  stanza: 'div',
  'empty-line': 'div',
  emphasis: 'em',
  strikethrough: 's',
};

const nameOf = (element: Element): string => localName(element.name);
const childrenNamed = (parent: Element | undefined, name: string): Element[] =>
  childrenOf(parent).filter((child) => nameOf(child) === name);
const wordsOf = (title: Element | undefined): string =>
  childrenNamed(title, 'p').map(textOf).join(' ').trim() || textOf(title);

/** Some converters write no titles, and leave a heading as a number or a short bold line at a section's start or after a gap. */
function markTitles(body: Element | undefined): void {
  if (named(body, 'title').length > 0) return;
  for (const paragraph of named(body, 'p')) {
    const [text, before] = [textOf(paragraph), prevElementSibling(paragraph)];
    const isBold = text !== '' && named(paragraph, 'strong').map(textOf).join(' ') === text;
    if (
      (isBold || CHAPTER_NUMBER.test(text)) &&
      text.length <= MAX_HEADING_CHARS &&
      (!before || nameOf(before) === 'empty-line')
    )
      paragraph.name = 'title';
  }
}

interface Chapter {
  elements: Element[];
  isNotes: boolean;
}

/** Each section of the main body is a chapter, as is whatever stands before them. Each further body is one. */
function chaptersOf([main, ...others]: Element[]): Chapter[] {
  const chapters: Chapter[] = [];
  let loose: Chapter | null = null;
  for (const element of childrenOf(main)) {
    if (nameOf(element) === 'section') loose = (chapters.push({ elements: [element], isNotes: false }), null);
    else if (loose) loose.elements.push(element);
    else chapters.push((loose = { elements: [element], isNotes: false }));
  }
  const isNotes = (body: Element) => /notes|comments/i.test(attribute(body, 'name'));
  return [...chapters, ...others.map((body) => ({ elements: childrenOf(body), isNotes: isNotes(body) }))];
}

class Renderer {
  /** The file and the id that each of the book's ids, and each title, has in the EPUB. */
  private readonly targets = new Map<string | Element, { file: string; id: string; isNote: boolean }>();

  constructor(
    chapters: Chapter[],
    private readonly pictures: Map<string, string>,
  ) {
    const visit = (element: Element, file: string, isNote: boolean) => {
      const [id, target] = [attribute(element, 'id'), { file, id: `id-${this.targets.size}`, isNote }];
      if (id) this.targets.set(`#${id}`, target);
      if (id || nameOf(element) === 'title') this.targets.set(element, target);
      childrenOf(element).forEach((child) => visit(child, file, isNote));
    };
    chapters.forEach(({ elements, isNotes }, index) =>
      elements.forEach((element) => visit(element, chapterName(index), isNotes)),
    );
  }

  hrefOf(key: string | Element): string | undefined {
    const target = this.targets.get(key);
    return target && `${target.file}#${target.id}`;
  }

  /** `depth` counts the sections around the node. */
  render(node: AnyNode, depth = 0): string {
    if (isText(node)) return escaped(decodeHTMLStrict(node.data));
    if (isCDATA(node)) return escaped(textContent(node));
    if (!isTag(node)) return '';
    const [name, target] = [nameOf(node), this.targets.get(node)];
    const id = target ? ` id="${target.id}"` : '';
    const inner = (parent: Element) =>
      parent.children.map((child) => this.render(child, depth + Number(name === 'section'))).join('');

    if (name === 'image') return this.picture(node, id);
    if (name === 'a') return this.link(node, inner(node));
    if (name === 'title') {
      const heading = `h${Math.min(6, depth + 1)}`;
      return `<${heading}${id}>${childrenNamed(node, 'p').map(inner).join(' <br/>') || inner(node)}</${heading}>`;
    }
    if (name === 'section' && target?.isNote && attribute(node, 'id'))
      return `<aside${id} epub:type="endnote">${inner(node)}</aside>`;
    const tag = TAGS[name];
    const spans = ['colspan', 'rowspan'].map(
      (span) => attribute(node, span) && ` ${span}="${escaped(attribute(node, span))}"`,
    );
    return tag
      ? `<${tag}${id}${tag === name ? '' : ` class="${name}"`}${spans.join('')}>${inner(node)}</${tag}>`
      : inner(node);
  }

  private picture(image: Element, id: string): string {
    const file = this.pictures.get(attribute(image, 'href'));
    const picture = file ? `<img${id} src="${file}" alt="${escaped(attribute(image, 'alt'))}"/>` : '';
    const standsAlone =
      image.parent && isTag(image.parent) && ['section', 'body'].includes(nameOf(image.parent));
    return standsAlone ? `<div class="picture">${picture}</div>` : picture;
  }

  private link(link: Element, content: string): string {
    const href = attribute(link, 'href');
    const isNote = attribute(link, 'type') === 'note' || this.targets.get(href)?.isNote;
    const anchor = `<a href="${escaped(this.hrefOf(href) ?? href)}"${isNote ? ' epub:type="noteref"' : ''}>${content}</a>`;
    return isNote && !content.includes('<sup') ? `<sup>${anchor}</sup>` : anchor;
  }
}

/** A section without a title passes its place in the contents on to the sections in it. */
function contentsOf(sections: Element[], renderer: Renderer): ContentsLink[] {
  return sections.flatMap((section) => {
    const links = childrenNamed(section, 'title').map((title) => ({
      title: wordsOf(title),
      href: renderer.hrefOf(title) ?? '',
      children: [],
    }));
    const [last, children] = [links.pop(), contentsOf(childrenNamed(section, 'section'), renderer)];
    return last?.title ? [...links, { ...last, children }] : children;
  });
}

function addPictures(binaries: Element[], writer: EpubWriter): Map<string, string> {
  const pictures = new Map<string, string>();
  for (const binary of binaries) {
    const digits = textContent(binary).replace(/[^A-Za-z\d+/]/g, '');
    // One digit alone makes no byte.
    const raw = atob(digits.length % 4 === 1 ? digits.slice(0, -1) : digits);
    const bytes = Uint8Array.from(raw, (byte) => byte.charCodeAt(0));
    pictures.set(`#${attribute(binary, 'id')}`, writer.addFile(bytes, mediaTypeOf(bytes)));
  }
  return pictures;
}

function nameOfPerson(person: Element): string {
  const part = (name: string) => textOf(named(person, name)[0]);
  return ['first-name', 'middle-name', 'last-name'].map(part).filter(Boolean).join(' ') || part('nickname');
}

export function convertFictionBook(bytes: Uint8Array, writer: EpubWriter): Description {
  const text = decodeText(bytes);
  // The parser forgives a file that was cut short, which would lose the rest of the book without a word.
  if (!/<\/([\w-]+:)?FictionBook\s*>/i.test(text)) throw new RefusedError('damaged');
  const [root] = named(parseXml(text), 'fictionbook');
  const [info] = named(root, 'title-info');
  const bodies = childrenNamed(root, 'body');
  markTitles(bodies[0]);
  const chapters = chaptersOf(bodies);
  const pictures = addPictures(childrenNamed(root, 'binary'), writer);
  const renderer = new Renderer(chapters, pictures);
  const head = `<link rel="stylesheet" href="${writer.addFile(STYLE, 'text/css')}"/>`;
  for (const { elements, isNotes } of chapters) {
    const body = elements.map((element) => renderer.render(element)).join('\n');
    writer.addChapter(page(isNotes ? `<section epub:type="endnotes">${body}</section>` : body, head));
  }

  const firstOther = chapters.length - bodies.length + 1;
  const otherBodies = bodies.slice(1).flatMap((body, index) => {
    const title = wordsOf(childrenNamed(body, 'title')[0]) || attribute(body, 'name');
    return title ? { title, href: chapterName(firstOther + index), children: [] } : [];
  });
  const notes = chapters.findIndex(({ isNotes }) => isNotes);
  const [sequence] = named(info, 'sequence');
  return {
    title: textOf(named(info, 'book-title')[0]),
    authors: childrenNamed(info, 'author').map(nameOfPerson).filter(Boolean),
    language: textOf(childrenNamed(info, 'lang')[0]),
    summary: childrenOf(named(info, 'annotation')[0]).map(textOf).join('\n'),
    subjects: textOf(named(info, 'keywords')[0]).split(/\s*,\s*/),
    series: { name: attribute(sequence, 'name'), number: attribute(sequence, 'number') },
    cover: pictures.get(attribute(named(named(info, 'coverpage')[0], 'image')[0], 'href')),
    contents: [...contentsOf(childrenNamed(bodies[0], 'section'), renderer), ...otherBodies],
    landmarks: { backmatter: notes < 0 ? undefined : chapterName(notes) },
  };
}
