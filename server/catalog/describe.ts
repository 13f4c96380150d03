/** Turns a record into what a reader chooses by: length, genres, subjects and a summary. */
import type { CatalogEntry, Details } from '@/domain/catalog/entry';
import { GENRES, type Genre } from '@/domain/catalog/shelves';
import { PAGE_CHARS } from '@/domain/pages';
import type { RdfRecord } from './read-rdf';

/** Project Gutenberg's header and licence, which every plain text has. */
const LICENCE_BYTES = 19_000;
/** Bytes of plain text for a visible character, line ends included. */
const LATIN_BYTES = 1.04;
const OTHER_SCRIPTS: [languages: RegExp, bytes: number][] = [
  [/^(zh|ja|ko|te|sa)$/, 2.9],
  [/^(ru|bg|sr|el|grc|he|yi|ar|fa)$/, 1.75],
];
/** The cover, styles and licence of a usual EPUB without pictures, and how much text a further byte of it holds. */
const EMPTY_EPUB_BYTES = 68_000;
const EPUB_PACKING = 2.2;
const LEAST_ROUGH_PAGES = 10;
/** The text that comes with a recording is a note of a few pages. */
const AUDIO_NOTE_PAGES = 10;
const EASY_SCORE = 85;
const MAX_SUBJECTS = 8;

/** Each is tried on a record's bookshelves and subjects, one on a line. */
const SIGNS: Record<Exclude<Genre, 'easy'>, RegExp> = {
  mystery: /^Category: Crime|^(Detective|Mystery|Crime) fiction|^Detective and mystery stories/im,
  ghost:
    /^(Ghost stories|Horror( tales|$)|Gothic fiction|Paranormal fiction|(Ghosts|Vampires|Haunted \w+) -- Fiction)/im,
  adventure: /^(Category: )?Adventure($| stories)|^(Sea|Western) stories/m,
  philosophy: /^(Category: )?Philosophy($| &)/m,
  poetry: /^(Category: )?Poetry$/m,
  novel: /^Category: (Historical )?Novels/m,
  stories: /^(Category: )?Short stories/im,
  love: /^Category: Romance|^Love stories/m,
  scifi: /^(Category: )?Science.fiction|^Fantasy( fiction|$)/im,
  humour: /^Category: Humour|^Humor($|ous stories)/m,
  children: /^Category: Children|^Children's (Literature|Fiction|Picture)/m,
  myths: /^Category: Mythology|^Fairy tales/m,
  plays: /^Category: Plays/m,
  essays: /^Category: Essays/m,
  lives: /^Category: Biographies/m,
  travel: /^Category: Travel/m,
  history: /^Category: History/m,
};
/** For a record without subjects, in English and German. */
const TITLE_SIGNS: Partial<Record<Genre, RegExp>> = {
  mystery: /\b(A Detective Story|Kriminal-?(roman|gesch|novell|erzähl)|Detekti[vf])/i,
  ghost: /\b(Ghost Stories|Gespenster(gesch|buch)|Spuk|Geistergesch|Unheimliche Gesch)/i,
  adventure: /\b(A (Story|Tale) of Adventure|Abenteuer)/i,
  poetry: /\b(Poems|Gedichte|Balladen)\b/i,
  novel: /[:;,.] (A Novel|(Ein |Historischer )?Roman)\b/i,
  stories: /\b(and Other (Stories|Tales)|Novellen|Erzählungen)\b/i,
  myths: /\b(Fairy Tales|Folk-?lore|Sagen)\b|märchen\b/i,
  plays: /\bin (One|Two|Three|Four|Five) Acts?\b|\b(Lust|Trauer|Schau)spiel\b/i,
};
/** These are found by searching, and are put on no shelf. */
const UNSHELVED =
  /^Category: (Sexuality|Encyclopedias|Journals)|^(Erotic|Pornograph|Phallic|Sex )|Periodicals$/m;
const FICTION: Genre[] = ['novel', 'stories'];
const NOT_FICTION: Genre[] = ['philosophy', 'essays', 'lives', 'travel', 'history'];
const INDEX =
  /\b(Project Gutenberg|PG)\b.*\b(index|works|compilation|quotations)\b|\bindex\b.*\b(Project Gutenberg|PG)\b|\blinked index\b|\bcontents and index\b|^index (of|to)\b|, index\b|^Widger's quotations|^quotes and images\b/i;
const RECORDING = /\baudio ?(book|reading|recording|edition|performance)|\blibrivox\b|\bmp3\b/i;

function lengthOf({
  files,
  languages: [language = ''],
}: RdfRecord): Pick<CatalogEntry, 'pages' | 'roughPages'> {
  const bytesPerChar = OTHER_SCRIPTS.find(([pattern]) => pattern.test(language))?.[1] ?? LATIN_BYTES;
  const pagesIn = (bytes: number) => Math.max(1, Math.round(bytes / bytesPerChar / PAGE_CHARS));
  const texts = files.filter(
    ({ type, bytes }) => bytes && /^text\/plain/.test(type) && !type.includes('zip'),
  );
  const text = texts.find(({ url }) => url.endsWith('.txt.utf-8')) ?? texts[0];
  if (text) return { pages: pagesIn(text.bytes - LICENCE_BYTES) };
  const epub = files.find(({ url, bytes }) => bytes && url.endsWith('.epub.noimages'));
  if (!epub) return {};
  return { roughPages: Math.max(LEAST_ROUGH_PAGES, pagesIn((epub.bytes - EMPTY_EPUB_BYTES) * EPUB_PACKING)) };
}

function genresOf({ title, bookshelves, subjects, readingEase }: RdfRecord): Genre[] | undefined {
  const signs = [...bookshelves, ...subjects].join('\n');
  if (!signs) {
    const named = GENRES.filter((genre) => TITLE_SIGNS[genre]?.test(title));
    return named.length > 0 ? named : undefined;
  }
  if (UNSHELVED.test(signs)) return [];
  const has = (genre: Genre) => genre !== 'easy' && SIGNS[genre].test(signs);
  const isFiction = FICTION.some(has);
  // The score counts short lines as short sentences, so it says nothing of verse and plays.
  const isEasy =
    readingEase >= EASY_SCORE && (isFiction || has('children')) && !has('poetry') && !has('plays');
  const misfits = [
    ...(isFiction ? NOT_FICTION : []),
    ...(has('ghost') && !/^Detective/m.test(signs) ? ['mystery'] : []),
  ];
  return GENRES.filter((genre) => (genre === 'easy' ? isEasy : has(genre) && !misfits.includes(genre)));
}

/** "Whales -- Fiction" and "Whaling -- Fiction" as "Whales" and "Whaling". */
const topicsOf = ({ subjects }: RdfRecord): string[] =>
  [...new Set(subjects.map((subject) => subject.replace(/ -- .*| \(Fictitious character.*/, '')))].slice(
    0,
    MAX_SUBJECTS,
  );

export function describe(record: RdfRecord): { entry: CatalogEntry; details: Details } {
  const { id, title, authors, languages, downloads, files, subjects } = record;
  const length = lengthOf(record);
  const isAudioNote =
    files.some(({ type }) => /^audio\/(?!midi)/.test(type)) && (length.pages ?? 0) <= AUDIO_NOTE_PAGES;
  const minor = isAudioNote || RECORDING.test(title) || INDEX.test(title) || subjects.includes('Indexes');
  return {
    entry: {
      id,
      title,
      authors,
      languages,
      epubFile: `${id}.epub`,
      popularity: downloads,
      ...length,
      genres: minor ? undefined : genresOf(record),
      minor: minor || undefined,
    },
    details: {
      // The app says that a summary is automatic, in the reader's language.
      summary: record.summary
        .replace(/\s*\(This is an automatically generated summary\.\)/, '')
        .replace(/\s{2,}/g, '\n'),
      subjects: topicsOf(record),
    },
  };
}
