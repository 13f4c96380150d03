/** Where a book's own text begins, behind its cover, title, contents and prefaces. */
import { fold } from '@/domain/fold';
import { BLOCK_BREAK } from '../reading/text-map';
import type { TextPoint } from './flow-source';
import type { NavEntry } from './outline';
import type { Link } from './paths';
import type { Publication } from './publication';

/** These are matched against titles as a search folds them. */
const FRONT_MATTER =
  /^(the )?(cover|title|half.?title|copyright|imprint|colophon|dedicat|epigraph|acknowledg|about |also by|praise|other (books|titles)|by the same|foreword|introduct|etymology|extracts|illustrations|list of|maps?$|notice|explanatory|dramatis|persons|characters|cast\b|inhalt|impressum|titel|widmung|vorwort|vorbemerkung|einleitung|personen|table\b|sommaire|couverture|page de titre|dedicace|avant-propos|avertissement|personnages|indice|portada|cubierta|copertina|prefa|სარჩევი|წინასიტყვაობა|შინაარსი|目次|表紙|содержание|оглавление|предисловие)|\b(contents|preface|transcriber|translator|(editor|publisher|author).s note)/;
const DIVISION =
  'chapter|book|part|volume|act|letter|canto|stave|kapitel|buch|th?eil|akt|aufzug|brief|chapitre|livre|partie|acte|capitulo|capitolo|libro|parte|liber|глава|часть|თავი';
const FIRST = '1|i|one|(the )?first|erste[rs]?|premiere?|prim[oa]|primer[oa]?|primeir[oa]|первая|პირველი';
const OPENING = new RegExp(
  `^((the )?(prolog|prelude|vorspiel)|((${DIVISION}) (${FIRST})|(${FIRST}) (${DIVISION}))(?![\\p{L}\\d])|(1|i|一)(\\.|:|$))`,
  'u',
);
/** An entry with less text than this is a title or a dedication, and with less than `HEADING_CHARS` a bare heading. */
const MIN_TEXT_CHARS = 500;
const HEADING_CHARS = 60;
const MAX_ENTRIES = 40;
const GUTENBERG_HEADER_END = 'pg-start-separator';

const plain = (text: string): string => fold(text).toLowerCase().replace(/\s+/g, ' ').trim();

/** The index of the first entry that is the book's own text, or -1. `textOf` gives what stands from an entry to the next. */
export async function firstEntryOfText(
  titles: string[],
  textOf: (index: number) => Promise<string>,
): Promise<number> {
  const names = titles.map((title) => plain(title).replace(/^[^\p{L}\d]+/u, ''));
  let underFrontHeading = false;
  for (const [index, name] of names.slice(0, MAX_ENTRIES).entries()) {
    if (OPENING.test(name)) return index;
    const text = plain((await textOf(index)).slice(0, 20 * MIN_TEXT_CHARS));
    const isFront: boolean = underFrontHeading || FRONT_MATTER.test(name);
    underFrontHeading = isFront && text.length < HEADING_CHARS && text.includes(name);
    const later = names.slice(index + 1, index + MAX_ENTRIES).filter((title) => title.length > 8);
    const listsContents = new Set(later.filter((title) => text.includes(title))).size >= 4;
    const precedesChapterOne = OPENING.test(names[index + 1] ?? '') && (names[index + 1] ?? '').length > 2;
    if (!isFront && !listsContents && !precedesChapterOne && text.length >= MIN_TEXT_CHARS) return index;
  }
  return -1;
}

async function pointOf(book: Publication, link: Link | null | undefined): Promise<TextPoint | null> {
  const section = book.sectionOf(link ?? null);
  if (!link || section === undefined) return null;
  return {
    section,
    offset: link.fragment ? ((await book.section(section)).anchors.get(link.fragment)?.offset ?? 0) : 0,
  };
}

async function byContents(book: Publication, all: NavEntry[]): Promise<TextPoint | null> {
  const entries = all.filter(
    ({ link, title }) => book.sectionOf(link) !== undefined && !/project gutenberg/i.test(title),
  );
  const index = await firstEntryOfText(
    entries.map(({ title }) => title),
    async (at) => {
      const [from, to] = [await pointOf(book, entries[at]?.link), await pointOf(book, entries[at + 1]?.link)];
      let text = '';
      const last = to?.section ?? book.outline.spine.length - 1;
      for (
        let section = from?.section ?? Infinity;
        section <= last && text.length < MIN_TEXT_CHARS;
        section++
      )
        text += (await book.text(section)).text.slice(
          section === from?.section ? from.offset : 0,
          section === to?.section ? to.offset : undefined,
        );
      return text;
    },
  );
  const point = await pointOf(book, entries[index]?.link);
  const pages = book.lastPageOf(book.outline.spine.length - 1);
  return point && book.pageAt(point.section, point.offset) <= Math.max(4, pages / 2) ? point : null;
}

async function behindGutenbergHeader(book: Publication): Promise<TextPoint | null> {
  for (const section of book.outline.spine.slice(0, 2).keys()) {
    const header = (await book.section(section)).anchors.get(GUTENBERG_HEADER_END);
    if (!header) continue;
    const end = (await book.text(section)).text.indexOf(BLOCK_BREAK, header.offset);
    return end < 0
      ? { section: Math.min(section + 1, book.outline.spine.length - 1), offset: 0 }
      : { section, offset: end + 1 };
  }
  return null;
}

/** By the landmarks or the guide, or else by the contents. Null where nothing says. */
export async function findTextStart(book: Publication, contents: NavEntry[]): Promise<TextPoint | null> {
  const marked = await pointOf(book, book.outline.textStart);
  // Some tools mark the first file, whatever it holds.
  if (marked && marked.section + marked.offset > 0) return marked;
  if (book.outline.spine.every(({ fixed }) => fixed)) return null;
  return (await byContents(book, contents)) ?? behindGutenbergHeader(book);
}
