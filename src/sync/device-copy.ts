/**
 * A copy of all records among the app's files, for when the database is damaged. Its pages are files of records, and
 * its index is written last, so that a renewal which is cut short leaves the copy before it.
 */
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Db } from '@/data/schema';
import type { Store } from '@/data/store';
import { mergeRecords } from '@/data/sync/incoming';
import { forAllRecords } from '@/data/sync/outgoing';
import { ENTITY_NAMES } from '@/data/sync/tables';
import { DAY_MS } from '@/domain/duration';
import type { StampedRecord } from '@/domain/record';
import { formatRecords, parseRecords } from '@/domain/record-file';
import type { Files } from '@/platform/files';

const FOLDER = 'copy';
const INDEX = 'index.json';
/** A library of up to this many records is copied so quickly that it need not wait for the next day. */
const SMALL_RECORDS = 2000;

const IndexSchema = v.pipe(v.string(), v.parseJson(), v.object({ madeAt: v.number(), records: v.number() }));
type Index = v.InferOutput<typeof IndexSchema>;

const textOf = async (files: Files, name: string) =>
  new TextDecoder().decode(await files.bytes(`${FOLDER}/${name}`));
const writeText = (files: Files, name: string, text: string) =>
  files.write(`${FOLDER}/${name}`, new TextEncoder().encode(text));

async function readIndex(files: Files): Promise<Index | null> {
  if (!(await files.size(`${FOLDER}/${INDEX}`))) return null;
  const index = v.safeParse(IndexSchema, await textOf(files, INDEX));
  return index.success ? index.output : null;
}

async function countRecords(db: Db): Promise<number> {
  const counts = ENTITY_NAMES.map((table) => sql`(SELECT count(*) FROM ${sql.table(table)})`);
  return (
    (await sql<{ total: number }>`SELECT ${sql.join(counts, sql` + `)} AS total`.execute(db)).rows[0]
      ?.total ?? 0
  );
}

/**
 * Checks one stored table at a time, since a check of the whole database would keep a search or a page turn waiting for
 * a second. That leaves out only whether the search index agrees with itself, and the list of free pages.
 */
async function isIntact(db: Db): Promise<boolean> {
  const tables = await sql<{ name: string }>`
    SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0`.execute(db);
  for (const { name } of tables.rows) {
    const { rows } = await sql<{ quick_check: string }>`PRAGMA quick_check(${sql.lit(name)})`.execute(db);
    if (rows[0]?.quick_check !== 'ok') return false;
  }
  return true;
}

/** Replaces the copy with the records as they are now. */
export async function writeCopy({ db }: Store, files: Files, now: number): Promise<void> {
  const records = await countRecords(db);
  const before = await files.list(FOLDER);
  const written: string[] = [];
  let isWhole = false;
  try {
    await forAllRecords(db, async (page) => {
      const name = `${now}-${written.length}.json`;
      written.push(name);
      await writeText(files, name, formatRecords(page));
    });
    await writeText(files, INDEX, JSON.stringify({ madeAt: now, records }));
    isWhole = true;
  } finally {
    const outdated = before.filter((name) => name !== INDEX && !written.includes(name));
    for (const name of isWhole ? outdated : written) await files.remove(`${FOLDER}/${name}`);
  }
}

/**
 * Renews the copy if it is a day old, or if the library is small and has `changed`. A damaged database is reported, and
 * never copied over a sound copy.
 */
export async function renewCopy(store: Store, files: Files, now: number, changed: boolean): Promise<void> {
  const [index, records] = await Promise.all([readIndex(files), countRecords(store.db)]);
  const isOld = !index || Math.abs(now - index.madeAt) >= DAY_MS;
  const isDue = isOld || (records <= SMALL_RECORDS && (changed || records !== index.records));
  // A deletion leaves a tombstone, so a sound database never has fewer records than it had.
  if (records < (index?.records ?? 0) || (isDue && !(await isIntact(store.db)))) store.reportDamage();
  else if (isDue && records > 0) await writeCopy(store, files, now);
}

/** Merges every page that can be read into the store. Gives the time of the copy, or null if there is none. */
export async function mergeCopy(store: Store, files: Files): Promise<number | null> {
  let madeAt: number | null = null;
  for (const name of await files.list(FOLDER)) {
    let records: StampedRecord[];
    try {
      records = name === INDEX ? [] : parseRecords(await textOf(files, name));
    } catch {
      // The page is damaged too. The reader is told that recent changes may be missing, and of the other ways back.
      continue;
    }
    await mergeRecords(store, records, { send: true, more: true });
    if (records.length > 0) madeAt = Math.min(madeAt ?? Infinity, parseInt(name, 10));
  }
  return madeAt;
}
