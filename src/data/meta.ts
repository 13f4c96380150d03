/** Small values that stay on this device and must survive a kill. */
import type { Db } from './schema';

export async function getMeta(db: Db, key: string): Promise<string | null> {
  const row = await db.selectFrom('meta').select('value').where('key', '=', key).executeTakeFirst();
  return row?.value ?? null;
}

/** Null removes the value. */
export async function setMeta(db: Db, key: string, value: string | null): Promise<void> {
  if (value === null) await db.deleteFrom('meta').where('key', '=', key).execute();
  else await db.replaceInto('meta').values({ key, value }).execute();
}
