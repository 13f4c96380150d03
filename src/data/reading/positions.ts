import * as v from 'valibot';
import { MemorySchema, NO_MEMORY, type Memory, type Spot } from '@/domain/sitting';
import type { Stamp } from '@/domain/stamp';
import { decode } from '../codec';
import { getMeta, setMeta } from '../meta';
import { query } from '../query';
import type { Db, Row, Stored } from '../schema';
import type { Writer } from '../writer';

export type Position = Stored<'position'> & { stamp: Stamp };

/** SQL that joins each row of `book` to its latest position, if it has one. */
export const JOIN_POSITION = `LEFT JOIN position ON position.id = (
  SELECT id FROM position WHERE bookId = book.id AND deleted = 0 ORDER BY stamp DESC LIMIT 1)`;

/** The position of every device in a book, the latest first. */
export async function getPositions(db: Db, bookId: string): Promise<Position[]> {
  const rows = await db
    .selectFrom('position')
    .selectAll()
    .where('bookId', '=', bookId)
    .where('deleted', '=', (eb) => eb.lit(0))
    .orderBy('stamp', 'desc')
    .execute();
  return rows.map((row) => ({ ...decode('position', row as Row<'position'>), stamp: row.stamp }));
}

/** Where the reader is in a book, on whichever device they last moved. */
export const getPosition = query(
  ['position'],
  async (db, bookId: string): Promise<Position | null> => (await getPositions(db, bookId))[0] ?? null,
);

/** Moves this device's position. `seen` has the stamps of the other positions that it goes on from. */
export function savePosition(
  writer: Writer,
  bookId: string,
  spot: Spot,
  seen: Stamp[],
  now: number,
): Promise<void> {
  return writer.put('position', `${bookId}:${writer.deviceId}`, {
    ...spot,
    bookId,
    seen,
    updatedAt: now,
  });
}

const memoryKey = (bookId: string): string => `sitting:${bookId}`;
const StoredMemory = v.fallback(v.pipe(v.string(), v.parseJson(), MemorySchema), NO_MEMORY);

export const getMemory = async (db: Db, bookId: string): Promise<Memory> =>
  v.parse(StoredMemory, await getMeta(db, memoryKey(bookId)));

export const saveMemory = (db: Db, bookId: string, memory: Memory | null): Promise<void> =>
  setMeta(db, memoryKey(bookId), memory && JSON.stringify(memory));

/** Removes a book's positions and the ways back to them. Gives the positions' ids, the earliest first. */
export async function forgetPlaces(writer: Writer, bookId: string): Promise<string[]> {
  const ids = (await getPositions(writer.db, bookId)).map(({ id }) => id).reverse();
  for (const id of ids) await writer.remove('position', id);
  await saveMemory(writer.db, bookId, null);
  return ids;
}
