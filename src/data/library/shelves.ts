import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { shelfNameKey } from '@/domain/shelf-name';
import { query } from '../query';
import type { Db, Stored } from '../schema';
import type { Writer } from '../writer';

export type Shelf = Stored<'shelf'>;

export const getShelves = query(['shelf'], (db): Promise<Shelf[]> =>
  db
    .selectFrom('shelf')
    .select(['id', 'name', 'sortKey'])
    .where('deleted', '=', 0)
    .orderBy('sortKey')
    .orderBy('id')
    .execute(),
);

/** The shelves that hold every one of these books. */
export const getShelvesHolding = query(['shelfBook'], async (db, bookIds: string[]): Promise<string[]> => {
  const rows = await db
    .selectFrom('shelfBook')
    .select('shelfId')
    .where('bookId', 'in', bookIds)
    .where('deleted', '=', 0)
    .groupBy('shelfId')
    .having((eb) => eb.fn.countAll(), '=', bookIds.length)
    .execute();
  return rows.map(({ shelfId }) => shelfId);
});

const placings = (db: Db, shelfId: string) =>
  db
    .selectFrom('shelfBook')
    .select(['id', 'bookId', 'sortKey'])
    .where('shelfId', '=', shelfId)
    .where('deleted', '=', 0)
    .orderBy('sortKey')
    .orderBy('id')
    .execute();

/** Renames a shelf, or makes it. False, with nothing changed, if another has that name. */
export async function nameShelf(writer: Writer, id: string, name: string): Promise<boolean> {
  const shelves = await getShelves(writer.db);
  if (shelves.some((other) => other.id !== id && shelfNameKey(other.name) === shelfNameKey(name)))
    return false;
  if (shelves.some((shelf) => shelf.id === id)) await writer.update('shelf', id, { name });
  else await createShelf(writer, id, name);
  return true;
}

export async function createShelf(writer: Writer, id: string, name: string): Promise<void> {
  await writer.put('shelf', id, {
    name,
    sortKey: generateKeyBetween((await getShelves(writer.db)).at(-1)?.sortKey, null),
  });
}

/** Its books stay in the library. */
export async function deleteShelf(writer: Writer, id: string): Promise<void> {
  for (const placing of await placings(writer.db, id)) await writer.remove('shelfBook', placing.id);
  await writer.remove('shelf', id);
}

export async function setShelved(
  writer: Writer,
  shelfId: string,
  bookIds: string[],
  shelved: boolean,
): Promise<void> {
  const present = await placings(writer.db, shelfId);
  let sortKey = present.at(-1)?.sortKey;
  for (const bookId of bookIds) {
    const id = `${shelfId}:${bookId}`;
    if (!shelved) await writer.remove('shelfBook', id);
    else if (!present.some((placing) => placing.id === id))
      await writer.put('shelfBook', id, {
        shelfId,
        bookId,
        sortKey: (sortKey = generateKeyBetween(sortKey, null)),
      });
  }
}

/** Only the moved record gets a new key, unless two devices have given its new neighbours the same one. */
async function move(
  writer: Writer,
  entity: 'shelf' | 'shelfBook',
  order: { id: string; sortKey: string }[],
  id: string,
  by: number,
): Promise<void> {
  const from = order.findIndex((record) => record.id === id);
  const others = order.filter((record) => record.id !== id);
  const to = from + by;
  if (from < 0 || to < 0 || to > others.length) return;
  const before = others[to - 1]?.sortKey;
  const tied = others.slice(to).filter((record) => record.sortKey === before);
  const keys = generateNKeysBetween(before, others[to + tied.length]?.sortKey, tied.length + 1);
  for (const [index, moved] of [id, ...tied.map((record) => record.id)].entries())
    await writer.update(entity, moved, { sortKey: keys[index] });
}

export const moveShelf = async (writer: Writer, id: string, by: number): Promise<void> =>
  move(writer, 'shelf', await getShelves(writer.db), id, by);

export const moveOnShelf = async (
  writer: Writer,
  shelfId: string,
  bookId: string,
  by: number,
): Promise<void> => move(writer, 'shelfBook', await placings(writer.db, shelfId), `${shelfId}:${bookId}`, by);
