/** Noticing that the database has lost something, and filling a new one from what is left on the device. */
import * as v from 'valibot';
import { getMeta, setMeta } from '@/data/meta';
import { query } from '@/data/query';
import type { DamageWatch, Store } from '@/data/store';
import { mergeRecords } from '@/data/sync/incoming';
import { salvageRecords } from '@/data/sync/salvage';
import { settle } from '@/data/sync/settle';
import type { Writer } from '@/data/writer';
import { DAMAGED_FOLDER, openDamaged } from '@/platform/database';
import { deviceSetting } from '@/platform/device-settings';
import { files, isStorageFull } from '@/platform/files';
import { mergeCopy, writeCopy } from '@/sync/device-copy';
import { resumeLastProvider } from '../provider';

const KEY = 'recovery';
/** Sorts after every clock, so that a rebuild which is cut short is begun again. */
const REBUILDING = 'rebuilding';

/** Kept outside the database. It may lag behind that, but is never ahead of a sound one. */
const savedClock = deviceSetting('savedClock', v.nullable(v.string()), null);
let rebuilding = false;

function remember(clock: string): void {
  try {
    savedClock.set(clock);
  } catch {
    // On full storage it lags, which it may.
  }
}

/** With `rebuild`, it is for the new database that `rebuildLibrary` is about to fill. */
export function damageWatch(rebuild: boolean, onDamage: () => void): DamageWatch {
  rebuilding = rebuild;
  if (rebuild) remember(REBUILDING);
  return {
    savedClock: rebuild ? null : savedClock.get(),
    onSaved: (clock) => void (rebuilding || remember(clock)),
    onDamage,
  };
}

async function salvage(store: Store, time: string): Promise<void> {
  const connection = await openDamaged(time).catch((error: unknown) => {
    if (isStorageFull(error)) throw error;
    // It is too damaged to open, and the copy has to do.
    return null;
  });
  if (!connection) return;
  try {
    await salvageRecords(connection, (records) => mergeRecords(store, records, { send: true, more: true }));
  } finally {
    // It is a scratch copy, and may well be too damaged to close.
    await connection.close().catch(() => {});
  }
}

/** Fills a new database from the damaged ones and from the daily copy, and leaves word of it for the reader. */
export async function rebuildLibrary(store: Store): Promise<void> {
  const times = new Set((await files.list(DAMAGED_FOLDER)).map((name) => name.replace(/-.*/, '')));
  // The newest first, so that old conflicts arrive after what settled them.
  for (const time of [...times].sort().reverse()) await salvage(store, time);
  const copiedAt = await mergeCopy(store, files);
  await settle(store);
  await resumeLastProvider(store);
  // The old copy may count records that neither source could give, and would call this database damaged for that.
  await writeCopy(store, files, Date.now());
  rebuilding = false;
  await store.write((writer) => setRecovery(writer, { copiedAt }));
}

const RecoverySchema = v.nullable(v.object({ copiedAt: v.nullable(v.number()) }));
type Recovery = v.InferOutput<typeof RecoverySchema>;

/** Null once the reader has seen it. */
export async function setRecovery(writer: Writer, recovery: Recovery): Promise<void> {
  await setMeta(writer.db, KEY, recovery && JSON.stringify(recovery));
  writer.touch('meta');
}

export const getRecovery = query(['meta'], async (db) =>
  v.parse(RecoverySchema, JSON.parse((await getMeta(db, KEY)) ?? 'null')),
);

export const countLibrary = query(['book', 'highlight'], async (db) => {
  const count = async (table: 'book' | 'highlight') => {
    const rows = db.selectFrom(table).select((eb) => eb.fn.countAll<number>().as('count'));
    return (await rows.where('deleted', '=', 0).executeTakeFirstOrThrow()).count;
  };
  return { books: await count('book'), highlights: await count('highlight') };
});
