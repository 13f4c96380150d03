import type { BookWithFile } from '@/data/library/books';
import { getMemory, getPositions, type Position } from '@/data/reading/positions';
import { getCountedPages } from '@/data/stats/sessions';
import type { Store } from '@/data/store';
import { NO_MEMORY, type Opening } from '@/domain/sitting';
import { covers } from '@/domain/stamp';
import { locateAnchors } from '../../importing';

/** What earlier sittings with a book have left, on this device and on others. */
export type Past = Pick<Opening, 'memory' | 'countedBefore'> & { positions: Position[] };

/** The positions that still matter, the latest first, each in the edition that the book has now. */
export async function loadPositions(store: Store, book: BookWithFile): Promise<Position[]> {
  const all = await getPositions(store.db, book.id);
  const seen = all.flatMap((position) => position.seen);
  const isHere = ({ editionId }: Position) => editionId === book.edition.id;
  const elsewhere = all.filter((position) => !isHere(position) && !covers(seen, position.stamp));
  const located = await locateAnchors(store, book, elsewhere);
  return all.flatMap((position) => {
    const anchor = isHere(position) ? position : located?.[elsewhere.indexOf(position)]?.anchor;
    return anchor ? { ...position, ...anchor } : [];
  });
}

export async function loadPast(store: Store, book: BookWithFile): Promise<Past> {
  const [positions, memory, countedBefore] = await Promise.all([
    loadPositions(store, book),
    getMemory(store.db, book.id),
    getCountedPages(store.db, book.id, Date.now()),
  ]);
  const { origin, recent } = memory.way;
  const ofThisEdition = [origin, memory.offer, ...recent].every(
    (spot) => !spot || spot.editionId === book.edition.id,
  );
  return { positions, countedBefore, memory: ofThisEdition ? memory : { ...NO_MEMORY, seen: memory.seen } };
}
