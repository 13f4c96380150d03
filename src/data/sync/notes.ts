import type { Db } from '../schema';

/** A transport's memory of its remote. */
export interface Notes {
  get(keys: string[]): Promise<Map<string, string>>;
  set(entries: [key: string, value: string][]): Promise<void>;
}

export const notesIn = (db: Db): Notes => ({
  async get(keys) {
    const rows = await db.selectFrom('syncNote').selectAll().where('key', 'in', keys).execute();
    return new Map(rows.map(({ key, value }) => [key, value]));
  },
  async set(entries) {
    if (entries.length > 0)
      await db
        .replaceInto('syncNote')
        .values(entries.map(([key, value]) => ({ key, value })))
        .execute();
  },
});
