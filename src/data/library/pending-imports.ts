/** The names of the files that an import has yet to get to, so that a reload or a kill can't drop them without a word. */
import type { Db } from '../schema';

const PREFIX = 'importing:';
/** The character after the colon, so that the two bound all keys with the prefix. */
const PAST_PREFIX = 'importing;';

export async function notePending(db: Db, files: { id: string; name: string }[]): Promise<void> {
  for (const { id, name } of files)
    await db
      .replaceInto('meta')
      .values({ key: PREFIX + id, value: name })
      .execute();
}

export async function getPending(db: Db): Promise<{ id: string; name: string }[]> {
  const rows = await db
    .selectFrom('meta')
    .selectAll()
    .where('key', '>=', PREFIX)
    .where('key', '<', PAST_PREFIX)
    .orderBy('value')
    .execute();
  return rows.map(({ key, value }) => ({ id: key.slice(PREFIX.length), name: value }));
}

export async function clearPending(db: Db, ids: string[]): Promise<void> {
  for (const id of ids)
    await db
      .deleteFrom('meta')
      .where('key', '=', PREFIX + id)
      .execute();
}
