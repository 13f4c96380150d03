/** A Kindle's clippings as the highlights that its reader ended up with: the file keeps every earlier version too. */
import { givenNameFirst } from '../book-names';
import { fold } from '../fold';
import { readEntries, type Entry, type Span } from './entries';

export const MAX_CLIPPINGS_MEGABYTES = 20;

/** Two highlights at one place that share this many characters at their ends are one that was moved. */
const SHARED_CHARS = 12;
/** A location is 150 bytes of a book's markup. */
const LOCATIONS_PER_PAGE = 12;

export interface Clipping {
  /** Names it and each version that it replaced, the first one first. They are the same in every copy of the file. */
  keys: string[];
  /** Empty for a note that belongs to no highlight. */
  text: string;
  note: string;
  /** The page that the Kindle showed. */
  pageLabel: string | null;
  /** An estimate, which is right for the order of reading. */
  pagesBefore: number;
  time: number | null;
}

export interface ClippedBook {
  title: string;
  author: string;
  /** The first author as the Kindle has it, if that is surname first. */
  authorSort: string;
  clippings: Clipping[];
}

export interface Clippings {
  books: ClippedBook[];
  /** The counts of what is left out. `limited` are highlights whose text a publisher's limit withheld or cut. */
  bookmarks: number;
  limited: number;
  unreadable: number;
}

type Numbered = Entry & { index: number; span: Span; plain: string };
interface Chain {
  versions: Numbered[];
  longest: Numbered;
  notes: Numbered[];
}

/** A text without what changes when a file is saved again: case, spaces and marks. */
export const plainWords = (text: string): string =>
  fold(text).replace(/[\s!-/:-@[-`{-~\u00ab\u00bb\u2010-\u2027]+/g, '');

function namesIn(heading: string): Omit<ClippedBook, 'clippings'> {
  const [, title = heading, names = ''] = /^(.+?)\s*\(((?:[^()]|\([^()]*\))*)\)$/.exec(heading) ?? [];
  const authors = names
    .split(';')
    .map((name) => name.trim())
    .filter((name) => !/^(unknown|unbekannt|)$/i.test(name));
  const [first = ''] = authors;
  return {
    title,
    author: authors.map(givenNameFirst).join(', '),
    authorSort: givenNameFirst(first) === first ? '' : first,
  };
}

const overlap = (a: Span, b: Span): boolean => a.start <= b.end && b.start <= a.end;

/** Several short highlights can lie within one location, so their words decide. */
function shareWords(a: string, b: string): boolean {
  const runsInto = (first: string, second: string) => {
    const at = second.length < SHARED_CHARS ? -1 : first.indexOf(second.slice(0, SHARED_CHARS));
    return first.includes(second) || (at >= 0 && second.startsWith(first.slice(at)));
  };
  return a === b || (a !== '' && b !== '' && (runsInto(a, b) || runsInto(b, a)));
}

function chainsOf(highlights: Numbered[]): Chain[] {
  const chains: Chain[] = [];
  let open: Chain[] = [];
  for (const entry of [...highlights].sort((a, b) => a.span.start - b.span.start || a.index - b.index)) {
    open = open.filter(({ longest }) => overlap(longest.span, entry.span));
    let chain = open.find(({ longest }) => shareWords(longest.plain, entry.plain));
    if (!chain) {
      chain = { versions: [], longest: entry, notes: [] };
      chains.push(chain);
      open.push(chain);
    }
    chain.versions.push(entry);
    if (entry.text.length > chain.longest.text.length) chain.longest = entry;
  }
  return chains;
}

/** A note belongs to the highlight that ends at its location, or else to one around it. Of several, the one nearest in the file. */
function ownerOf(note: Numbered, chains: Chain[]): Chain | undefined {
  const distance = ({ span, index }: Numbered) =>
    Math.abs(index - note.index) + (span.end === note.span.end ? 0 : Number.MAX_SAFE_INTEGER / 2);
  const [nearest] = chains
    .filter(({ longest }) => overlap(longest.span, note.span))
    .map((chain) => ({ chain, distance: Math.min(...chain.versions.map(distance)) }))
    .sort((a, b) => a.distance - b.distance);
  return nearest?.chain;
}

/** A note that is edited is written again. One that begins otherwise may be a second note, and is kept too. */
function noteFrom(notes: Numbered[]): string {
  const revises = (later: Numbered, note: Numbered) =>
    later.span.end === note.span.end &&
    (shareWords(later.plain, note.plain) || later.plain.startsWith(note.plain.slice(0, SHARED_CHARS)));
  return notes
    .filter((note, index) => !notes.slice(index + 1).some((later) => revises(later, note)))
    .map(({ text }) => text)
    .join('\n\n');
}

function clippingsOf(entries: Entry[]): Clipping[] {
  const numbered = entries.map((entry, index): Numbered => {
    const place = (Number(entry.page) || 0) * LOCATIONS_PER_PAGE;
    return {
      ...entry,
      index,
      span: entry.location ?? { start: place, end: place },
      plain: plainWords(entry.text),
    };
  });
  const chains = chainsOf(numbered.filter(({ kind }) => kind === 'highlight'));
  for (const note of numbered.filter(({ kind }) => kind === 'note')) {
    const owner = ownerOf(note, chains);
    const alone = { ...note, text: '', plain: '' };
    if (owner) owner.notes.push(note);
    else chains.push({ versions: [alone], longest: alone, notes: [note] });
  }
  return chains
    .sort((a, b) => a.longest.span.start - b.longest.span.start)
    .map(({ versions, longest, notes }) => ({
      keys: [
        ...new Set(
          versions.sort((a, b) => a.index - b.index).map(({ span, plain }) => `${span.start} ${plain}`),
        ),
      ],
      text: longest.text,
      note: noteFrom(notes),
      pageLabel: longest.page,
      pagesBefore: longest.span.start / LOCATIONS_PER_PAGE,
      time: longest.time,
    }));
}

/** Null if nothing in it is a Kindle's clipping. */
export function parseClippings(file: string): Clippings | null {
  const all = readEntries(file);
  const entries = all.filter((entry) => entry !== null);
  if (entries.length === 0) return null;
  const marks = entries.filter(({ kind }) => kind !== 'bookmark');
  const byHeading = new Map<string, Entry[]>();
  for (const entry of marks.filter(({ text }) => text !== '')) {
    if (!byHeading.has(entry.heading)) byHeading.set(entry.heading, []);
    byHeading.get(entry.heading)?.push(entry);
  }
  return {
    books: [...byHeading].map(([heading, own]) => ({ ...namesIn(heading), clippings: clippingsOf(own) })),
    bookmarks: entries.length - marks.length,
    limited: marks.filter(({ limited }) => limited).length,
    unreadable: all.length - entries.length + marks.filter(({ text, limited }) => !text && !limited).length,
  };
}
