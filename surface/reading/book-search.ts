/** Searches a whole book from its start, in either format, and tells what it has found while it goes on. */
import type { Findings, Passage } from '@protocol';
import { pause } from '../load';
import type { BookText } from './book-view';
import { withShortContext } from './passages';
import { search, type Searchable } from './text-search';

/** How many pieces are being read at once. */
const PIECES_AHEAD = 8;
/** A search that ends sooner than this tells only its result. */
const FIRST_REPORT_MS = 30;
const REPORT_EVERY_MS = 150;

interface Searching {
  query: string;
  /** How many hits are wanted. The rest are only counted. */
  limit: number;
  /** `share` is how much of the book has been searched, from 0 to 1. */
  report(findings: Findings, share: number): void;
  /** A newer search ends this one, which then gives what it has. */
  isWanted(): boolean;
}

/** Its failure is reported where it is awaited, and is of no interest if the search ends before that. */
function awaitedLater<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => {});
  return promise;
}

export async function searchBook(
  text: BookText,
  { query, limit, report, isWanted }: Searching,
): Promise<Findings> {
  const hits: Promise<Passage>[] = [];
  let total = 0;
  const findings = async () => ({ hits: await Promise.all(hits), total });
  const reading: Promise<Searchable>[] = [];
  const startedAt = performance.now();
  let reported = { at: -Infinity, total: 0 };

  for (let index = 0; index < text.count && query.trim() !== '' && isWanted(); index++) {
    for (let next = index + reading.length; next < Math.min(text.count, index + PIECES_AHEAD); next++)
      reading.push(awaitedLater(text.piece(next)));
    const found = search([await (reading.shift() as Promise<Searchable>)], query, limit - hits.length);
    hits.push(
      ...found.hits.map(({ start, end }) =>
        awaitedLater(text.passage(index, { start, end }).then(withShortContext)),
      ),
    );
    total += found.total;

    const now = performance.now();
    const isDue = now - reported.at >= REPORT_EVERY_MS || (reported.total === 0 && total > 0);
    if (!isDue || now - startedAt < FIRST_REPORT_MS || index + 1 === text.count) continue;
    report(await findings(), (index + 1) / text.count);
    await pause();
    reported = { at: performance.now(), total };
  }
  return findings();
}
