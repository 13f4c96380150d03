/** A word of the catalogue. */
export interface Term {
  word: string;
  /** The positions of the books that have it, in rising order. */
  books: number[];
  /** A bit for each of its letters, by which most words are ruled out without comparing them. */
  letters: number;
}

function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

function hasAtMost(bits: number, count: number): boolean {
  const fewer = bits & (bits - 1);
  return (count === 1 ? fewer : fewer & (fewer - 1)) === 0;
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

/** Whether so many letters added, dropped, changed or swapped turn one word into the other. */
function isWithin(slips: number, a: string, b: string, i = 0, j = 0): boolean {
  while (i < a.length && a[i] === b[j]) [i, j] = [i + 1, j + 1];
  if (i >= a.length || j >= b.length) return Math.max(a.length - i, b.length - j) <= slips;
  if (slips === 0) return false;
  return (
    isWithin(slips - 1, a, b, i + 1, j + 1) ||
    isWithin(slips - 1, a, b, i + 1, j) ||
    isWithin(slips - 1, a, b, i, j + 1) ||
    (a[i] === b[j + 1] && a[i + 1] === b[j] && isWithin(slips - 1, a, b, i + 2, j + 2))
  );
}

/** Every word of the titles and names, found by its beginning or in spite of slips. */
export class Vocabulary {
  private readonly terms = new Map<string, Term>();
  /** By first letter, then by second. */
  private readonly groups = new Map<string, Map<string, Term[]>>();

  add(words: string[], book: number): void {
    for (let at = 0; at < words.length; at++) {
      const word = words[at];
      if (!word) continue;
      const term = this.terms.get(word);
      if (!term) this.create(word, book);
      else if (term.books[term.books.length - 1] !== book) term.books.push(book);
    }
  }

  private create(word: string, book: number): void {
    const term: Term = { word, books: [book], letters: lettersOf(word) };
    const [first, second] = [word.charAt(0), word.charAt(1)];
    const group = this.groups.get(first) ?? new Map<string, Term[]>();
    if (!group.get(second)?.push(term)) this.groups.set(first, group.set(second, [term]));
    this.terms.set(word, term);
  }

  startingWith(start: string): Term[] {
    const group = this.groups.get(start.charAt(0));
    if (start.length === 1) return ([] as Term[]).concat(...(group?.values() ?? []));
    return group?.get(start.charAt(1))?.filter(({ word }) => word.startsWith(start)) ?? [];
  }

  /**
   * The words that lie one or two slips away. With `unfinished`, it is their beginning that does. A slip in the first
   * letter is forgiven only when it is the only one. All mistakes in doubling letters count as one slip.
   */
  near(word: string, most: 1 | 2, unfinished: boolean): { term: Term; slips: number }[] {
    const letters = lettersOf(word);
    const found: { term: Term; slips: number }[] = [];
    for (const terms of this.groups.get(word.charAt(0))?.values() ?? []) {
      for (let at = 0; at < terms.length; at++) {
        const term = terms[at] as Term;
        if (term.letters === letters && undoubled(term.word) === undoubled(word)) {
          found.push({ term, slips: 1 });
          continue;
        }
        const longerBy = term.word.length - word.length;
        if (longerBy < -most || (longerBy > most && !unfinished)) continue;
        if (
          !hasAtMost(letters & ~term.letters, most) ||
          !(unfinished || hasAtMost(term.letters & ~letters, most))
        )
          continue;
        const begins = () => [0, 1].some((more) => isWithin(1, word, term.word.slice(0, word.length + more)));
        if (isWithin(1, word, term.word)) found.push({ term, slips: 1 });
        else if ((most === 2 && isWithin(2, word, term.word)) || (unfinished && begins()))
          found.push({ term, slips: 2 });
      }
    }
    const rest = word.slice(1);
    const firstLetterSlips = [...'abcdefghijklmnopqrstuvwxyz'].flatMap((letter) => [
      letter + rest,
      letter + word,
    ]);
    for (const other of [rest, word.charAt(1) + word.charAt(0) + word.slice(2), ...firstLetterSlips]) {
      const term = this.terms.get(other);
      if (term) found.push({ term, slips: 1 });
    }
    return found.filter(({ term }) => !term.word.startsWith(word));
  }

  /** Two words that were typed as one, as "moby dick" for "mobydick". Otherwise the word itself. */
  separate(word: string): string[] {
    let [best, most] = [[word], 0];
    for (let at = 1; at < word.length - 2; at++) {
      const parts = [word.slice(0, at), word.slice(at)];
      const books = Math.min(...parts.map((part) => this.terms.get(part)?.books.length ?? 0));
      if (books > most) [best, most] = [parts, books];
    }
    return best;
  }
}
