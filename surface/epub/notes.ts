import { BLOCK_BREAK } from '../reading/text-map';
import { oneLine } from '../reading/passages';
import { formatCfi, Paths } from './cfi';
import { elementNamed } from './locators';
import { mapText } from './map-text';
import { EPUB, parseXhtml } from './parse';
import type { Publication } from './publication';

const NOTE_MARK = /^[[({]?(\d{1,4}|[a-z]|[*†‡§]+)[\])}]?$/i;
const NOTE_BLOCK = 'aside, li, dd, .footnote, [role~="doc-footnote"], [role~="doc-endnote"]';
/** More than this is a chapter, and not a note. */
const MAX_NOTE_CHARS = 6000;

/** Whether a link says that it leads to a note, or looks like a note's mark within the text. */
export function leadsToNote(link: Element): boolean {
  const kind = `${link.getAttributeNS(EPUB, 'type')} ${link.getAttribute('role')}`;
  if (kind.includes('noteref')) return true;
  const mark = link.textContent.trim();
  const opensBlock = link.closest('p, li, div, td')?.textContent.trim().startsWith(mark);
  const raised = link.closest('sup') ?? link.querySelector('sup') ?? /^\W/.test(mark);
  return NOTE_MARK.test(mark) && Boolean(raised) && !opensBlock && !kind.includes('backlink');
}

export async function readNote(
  book: Publication,
  section: number,
  fragment: string,
): Promise<{ paragraphs: string[]; locator: string } | null> {
  const { anchors, parts, bodyStep } = await book.section(section);
  const part = anchors.get(fragment)?.part ?? 0;
  const body = parseXhtml(await book.markup(section, part)).documentElement;
  const target = elementNamed(body, fragment);
  const block = target?.closest(NOTE_BLOCK) ?? target?.closest('p, div, section');
  if (!block || block.textContent.length > MAX_NOTE_CHARS) return null;

  const path = new Paths(body, parts[part]?.origin).of(block);
  const paragraphs = mapText(block)
    .text.replace(/↩\ufe0e?/g, '')
    .split(BLOCK_BREAK)
    .map((text) => oneLine(text).trim())
    .filter(Boolean);
  return paragraphs.length > 0
    ? { paragraphs, locator: formatCfi({ step: book.item(section).step, start: path, end: path }, bodyStep) }
    : null;
}
