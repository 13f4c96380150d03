import * as v from 'valibot';
import { query, type Query } from '../query';
import type { Writer } from '../writer';

export interface SyncedSetting<Value> {
  get: Query<[], Value>;
  set(writer: Writer, value: Value): Promise<void>;
}

export function syncedSetting<Value>(
  id: string,
  schema: v.GenericSchema<unknown, Value>,
  initial: NoInfer<Value>,
): SyncedSetting<Value> {
  const stored = v.pipe(v.string(), v.parseJson(), schema);
  return {
    get: query(['setting'], async (db) => {
      const row = await db.selectFrom('setting').selectAll().where('id', '=', id).executeTakeFirst();
      const result = v.safeParse(stored, row?.deleted ? undefined : row?.value);
      return result.success ? result.output : initial;
    }),
    set: (writer, value) => writer.put('setting', id, { value: JSON.stringify(value) }),
  };
}
