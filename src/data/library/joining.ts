/**
 * Makes one book of two. The book that gives way is left as a tombstone that names the other, so that whatever a device
 * adds to it before hearing of this can follow. Following gives the same records on every device, however often it runs.
 */
import { sql } from 'kysely';
import { mergeFields } from '@/domain/merge';
import type { StampedRecord } from '@/domain/record';
import { ABSENT_STAMP, isEdit, type Stamp } from '@/domain/stamp';
import { toStampedRecord } from '../codec';
import { saveMemory } from '../reading/positions';
import type { Db, EntityName, Fields, Row } from '../schema';
import { appearancePrefix } from '../settings/appearance';
import type { Writer } from '../writer';
import { setShelved } from './shelves';

/** These describe the record itself. Any other field that the reader chose goes to the book that stays. */
const OWN_FIELDS = [
  'editionId',
  'detailsFrom',
  'addedAt',
  'firstRank',
  'deletedWith',
  'removedWith',
  'joinedTo',
  'joinedAtRank',
  'deleted',
] satisfies (keyof Fields<'book'> | 'deleted')[] as string[];

type Joined = Pick<Row<'book'>, 'id' | 'deleted' | 'editionId' | 'firstRank' | 'joinedAtRank'> & {
  joinedTo: string;
  /** Most books that only stood for a Kindle's highlights have nothing left to move. */
  holdsRecords: number;
};

async function recordsOfBook(writer: Writer, entity: EntityName, bookId: string): Promise<StampedRecord[]> {
  const { rows } = await sql<
    Row<EntityName>
  >`SELECT * FROM ${sql.table(entity)} WHERE bookId = ${bookId}`.execute(writer.db);
  return rows.map((row) => toStampedRecord(entity, row));
}

/** Merges as sync does, so that the stamps keep their order. */
async function mergeIn(writer: Writer, entity: EntityName, record: StampedRecord): Promise<void> {
  const known = await writer.stamped(entity, record.id);
  const merged = known ? mergeFields(known, record) : record;
  if (merged !== known) await writer.adopt(entity, merged, { unsent: true });
}

/** A copy counts as the position of a further device, so that it is offered if it is not the latest. */
async function copyPositions(writer: Writer, from: string, into: string): Promise<void> {
  const renamed = (stamp: Stamp) => `${stamp}-joined`;
  for (const { entity, id, fields, stamps } of await recordsOfBook(writer, 'position', from))
    await mergeIn(writer, 'position', {
      entity,
      id: `${into}:${id}`,
      fields: { ...fields, bookId: into, seen: (fields.seen as Stamp[]).map(renamed) },
      stamps: Object.fromEntries(Object.entries(stamps).map(([field, stamp]) => [field, renamed(stamp)])),
    });
}

/** The first readings of both books become one reading, and so on. Two finishes on different days both stay in Stats. */
async function moveReadings(writer: Writer, from: Joined, into: string, intoRank: number): Promise<void> {
  for (const { entity, id, fields, stamps } of await recordsOfBook(writer, 'reading', from.id)) {
    if (Number(fields.rank) < from.firstRank) continue;
    const rank = intoRank + Number(fields.rank) - from.firstRank;
    const target = `${into}:${rank}`;
    const other = await writer.get('reading', target);
    const bothFinished = other?.outcome === 'finished' && fields.outcome === 'finished';
    if (bothFinished && other.endDay !== fields.endDay) continue;
    await mergeIn(writer, 'reading', {
      entity,
      id: target,
      fields: { ...fields, bookId: into, rank, deleted: false },
      stamps: { ...stamps, deleted: ABSENT_STAMP },
    });
    await writer.revive('reading', target);
    await writer.remove('reading', id);
  }
}

async function copyChoices(writer: Writer, from: string, into: string): Promise<void> {
  const book = (await writer.stamped('book', from)) as StampedRecord;
  const chosen = Object.entries(book.stamps).filter(
    ([field, stamp]) => isEdit(stamp) && !OWN_FIELDS.includes(field),
  );
  await mergeIn(writer, 'book', { ...book, id: into, stamps: Object.fromEntries(chosen) });

  const prefix = appearancePrefix(from);
  const settings = await writer.db
    .selectFrom('setting')
    .selectAll()
    .where('id', '>', prefix)
    .where('id', '<', `${prefix}~`)
    .execute();
  for (const row of settings)
    await mergeIn(writer, 'setting', {
      ...toStampedRecord('setting', row),
      id: appearancePrefix(into) + row.id.slice(prefix.length),
    });
}

/** Sessions keep their book's id, since another device may still be adding to one. */
async function moveContents(writer: Writer, from: Joined, into: string, intoRank: number): Promise<void> {
  const living = (entity: 'edition' | 'highlight' | 'bookmark' | 'shelfBook') =>
    writer.db
      .selectFrom(entity)
      .selectAll()
      .where('bookId', '=', from.id)
      .where('deleted', '=', (eb) => eb.lit(0))
      .execute();
  for (const entity of ['edition', 'highlight', 'bookmark'] as const)
    for (const { id } of await living(entity)) await writer.update(entity, id, { bookId: into });
  for (const { id, shelfId } of (await living('shelfBook')) as Row<'shelfBook'>[]) {
    await setShelved(writer, shelfId, [into], true);
    await writer.remove('shelfBook', id);
  }
  await copyPositions(writer, from.id, into);
  await moveReadings(writer, from, into, intoRank);
  await copyChoices(writer, from.id, into);
}

/** The links from a book to the one that it is now a part of. Null if they lead in a circle, as when two devices each kept the other book. */
function linksFrom(book: Joined, joined: Map<string, Joined>): Joined[] | null {
  const links = [book];
  for (let next = joined.get(book.joinedTo); next; next = joined.get(next.joinedTo)) {
    if (links.includes(next)) return next === book ? null : links;
    links.push(next);
  }
  return links;
}

async function followJoins(writer: Writer): Promise<void> {
  const { rows } = await sql<Joined>`
    SELECT id, deleted, editionId, firstRank, joinedTo, joinedAtRank, (editionId IS NOT NULL
      OR EXISTS (SELECT 1 FROM highlight WHERE bookId = book.id AND deleted = 0)
      OR EXISTS (SELECT 1 FROM shelfBook WHERE bookId = book.id AND deleted = 0)
      OR EXISTS (SELECT 1 FROM reading WHERE bookId = book.id AND deleted = 0)) AS holdsRecords
    FROM book WHERE joinedTo IS NOT NULL`.execute(writer.db);
  const joined = new Map(rows.sort((a, b) => (a.id < b.id ? -1 : 1)).map((row) => [row.id, row]));
  for (const book of rows) {
    const last = linksFrom(book, joined)?.at(-1);
    if (last && book.deleted) continue;
    const into = last && (await writer.get('book', last.joinedTo));
    // A device that had not heard of the joining has added the book anew. By now it may be another book.
    if (into && (book.editionId ?? into.editionId) === into.editionId) await writer.remove('book', book.id);
    else {
      await writer.update('book', book.id, { joinedTo: null });
      await writer.revive('book', book.id);
      joined.delete(book.id);
    }
  }
  for (const book of joined.values()) {
    const last = linksFrom(book, joined)?.at(-1);
    // The book that stays may not have arrived yet.
    if (last && book.holdsRecords && (await writer.stamped('book', last.joinedTo)))
      await moveContents(writer, book, last.joinedTo, last.joinedAtRank);
  }
}

export async function hasJoinedBooks(db: Db): Promise<boolean> {
  return (await sql`SELECT 1 FROM book WHERE joinedTo IS NOT NULL LIMIT 1`.execute(db)).rows.length > 0;
}

/** Leaves the tombstone that leads from one book to another. */
export async function markJoined(writer: Writer, from: string, into: string): Promise<void> {
  const joinedAtRank = (await writer.get('book', into))?.firstRank ?? 0;
  await writer.updateTogether('book', from, { joinedTo: into, joinedAtRank });
  await writer.remove('book', from);
}

/** Joins the books that have one file, and gives each joined book's records to the book that stays. */
export async function joinBooksOfOneFile(writer: Writer, preferredId = ''): Promise<void> {
  await followJoins(writer);
  // A book that is named after the file is the newer one: the other had the file added, or put in an edition's place.
  const { rows } = await sql<{ id: string; editionId: string }>`
    SELECT id, editionId FROM book WHERE deleted = 0 AND editionId IN (
      SELECT editionId FROM book WHERE deleted = 0 GROUP BY editionId HAVING count(*) > 1
    ) ORDER BY id != ${preferredId}, id = editionId, id`.execute(writer.db);
  for (const { id, editionId } of rows) {
    const kept = rows.find((row) => row.editionId === editionId)?.id ?? id;
    if (kept !== id) await markJoined(writer, id, kept);
    // It would count this device's place as seen, and that has to be offered if the other book's is later.
    else await saveMemory(writer.db, id, null);
  }
  if (rows.length > 0) await followJoins(writer);
}
