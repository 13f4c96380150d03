import { decode } from '../codec';
import { query } from '../query';
import type { Stored } from '../schema';

export type Position = Stored<'position'>;

export const getPosition = query(['position'], async (db, bookId: string): Promise<Position | null> => {
  const row = await db.selectFrom('position').selectAll().where('id', '=', bookId).executeTakeFirst();
  return row && !row.deleted ? decode('position', row) : null;
});
