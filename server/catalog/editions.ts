/** Finds the entries that are editions of one work: the same title by the same author, in the same language. */
import { authorKey, isUnnamed, type CatalogEntry } from '@/domain/catalog/entry';
import { plainWords, withoutArticle } from '@/domain/catalog/words';

const SUBTITLE_START =
  /\s*[:;,([—]|\s-+\s|\.\s+(?=Illustrated|Vol|Part|Band|Tome)|\s(?=(?:Vol(?:ume)?|Part|Band|Tome)\.? [\dIVX]+\b)/;
/** A subtitle that begins so describes the work, and does not name another. */
const DESCRIBING =
  /^($|(or|oder|ou|an?|eine?|being|with|from|by|in|complete|unabridged|illustrated|translated|rendered|edited|roman|novel)\b|\w+ edition$)/;
const PART =
  /\b(vol(ume)?s?|parts?|books?|chapters?|band|teil|tome|deel|tomo|osa) (\d+|[ivxl]+|one|two|three|first|second|third)\b|\b(\d+|(erst|zweit|dritt|viert)e[rs]) (band|teil|buch)\b/;
/** Sequels and series are told apart by a number. */
const NUMBERS = /\b(\d+|[ivxl]+|two|three|second|third|fourth|series|zweite[rs]?)\b/g;
const CONVENTIONAL = /^(tragedy|tragedie|history|strange case) of (?=\w+ \w|[a-z]{5,}$)| in prose$/g;

interface Titled {
  entry: CatalogEntry;
  /** Empty where the subtitle only describes the work. For a part, its numbers. */
  subtitle: string;
  isPart: boolean;
}

function readTitle(entry: CatalogEntry): Titled & { key: string } {
  const { title, authors, languages, minor } = entry;
  const cut = title.slice(1).search(SUBTITLE_START) + 1 || title.length;
  const rest = plainWords(title.slice(cut));
  const [author] = authors;
  let main = withoutArticle(withoutArticle(plainWords(title.slice(0, cut))).replace(CONVENTIONAL, ''));
  // "The Iliad of Homer"
  const signed = ` of ${plainWords(author?.name.split(',')[0] ?? '')}`;
  if (main.endsWith(signed)) main = main.slice(0, -signed.length);

  const isPart = PART.test(rest);
  // Without an author, and in periodicals, a title alone proves little.
  const isAnonymous = !author || isUnnamed(author);
  const key = [main, isAnonymous && rest, author && authorKey(author), languages, minor].join('|');
  const subtitle = isPart
    ? [PART.exec(rest)?.[0], ...(rest.match(NUMBERS) ?? [])].join()
    : DESCRIBING.test(rest)
      ? ''
      : rest;
  return { entry, key, isPart, subtitle };
}

/** Splits the books of one main title into works. */
function worksAmong(books: Titled[]): Titled[][] {
  const whole = books.filter(({ subtitle }) => subtitle === '');
  const named = new Set(
    books.filter(({ subtitle, isPart }) => subtitle && !isPart).map(({ subtitle }) => subtitle),
  );
  const works = new Map<string, Titled[]>();
  for (const book of books) {
    // Volumes belong to a whole edition, if there is one. So does the only edition with a subtitle of its own.
    const joinsWhole =
      whole.length > 0 && (book.isPart || (named.size === 1 && !book.subtitle.match(NUMBERS)));
    const key = joinsWhole ? '' : book.subtitle;
    works.set(key, [...(works.get(key) ?? []), book]);
  }
  return [...works.values()];
}

/** Takes entries in order of popularity. The most popular whole edition of a work stands for the others. */
export function markEditions(entries: CatalogEntry[]): void {
  const byTitle = new Map<string, Titled[]>();
  for (const { key, ...book } of entries.map(readTitle))
    byTitle.set(key, [...(byTitle.get(key) ?? []), book]);
  for (const editions of [...byTitle.values()].flatMap(worksAmong)) {
    const first = editions.find(({ isPart }) => !isPart) ?? editions[0];
    for (const book of editions) if (book !== first) book.entry.editionOf = first?.entry.id;
  }
}
