import { fold } from '@/domain/fold';
import { countUpTo, type Span } from './text-map';

/** Text in the form that a search compares, and the way back from its offsets. */
export interface Searchable {
  text: string;
  folded: string;
  /** From each of these offsets in `folded` on, `text` is ahead by the matching shift. */
  points: number[];
  shifts: number[];
}

/** Runs of white space, a word hyphenated at a line's end, and whatever is not plain ASCII or a lone line break. */
const IRREGULAR = /\s{2,}|-\n(?<=\p{Ll}-\n)(?=\p{Ll})|[^ -~\n]/gu;
const foldings = new Map<string, string>();

function foldPiece(piece: string): string {
  if (piece === '-\n') return '';
  if (piece.trim() === '' && piece !== '\ufeff') return ' ';
  const folded = foldings.get(piece) ?? fold(piece);
  foldings.set(piece, folded);
  return folded;
}

export function searchable(text: string): Searchable {
  const points: number[] = [];
  const shifts: number[] = [];
  let shift = 0;
  const folded = text.replace(IRREGULAR, (piece, offset: number) => {
    const replacement = foldPiece(piece);
    if (replacement.length !== piece.length) {
      points.push(offset - shift + replacement.length);
      shifts.push((shift += piece.length - replacement.length));
    }
    return replacement;
  });
  return { text, folded: folded.replaceAll('\n', ' ').toLowerCase(), points, shifts };
}

export const allPieces = (text: {
  count: number;
  piece(index: number): Promise<Searchable>;
}): Promise<Searchable[]> => Promise.all(Array.from({ length: text.count }, (_, index) => text.piece(index)));

/** The offset in a text of an offset in its folded form. */
export const unfolded = ({ points, shifts }: Searchable, offset: number): number =>
  offset + (shifts[countUpTo(points, offset) - 1] ?? 0);

/** Counts the hits in each text, and finds the first `limit` of them all. */
export function search(
  texts: Searchable[],
  query: string,
  limit: number,
): { hits: (Span & { index: number })[]; total: number } {
  const needle = searchable(query.normalize().trim()).folded;
  const hits: (Span & { index: number })[] = [];
  let total = 0;
  if (needle === '') return { hits, total };

  texts.forEach((text, index) => {
    const { folded } = text;
    for (let at = folded.indexOf(needle); at >= 0; at = folded.indexOf(needle, at + needle.length)) {
      if (total++ < limit)
        hits.push({ index, start: unfolded(text, at), end: unfolded(text, at + needle.length) });
    }
  });
  return { hits, total };
}
