/**
 * A highlight or note that was made unaware of its book's deletion brings the whole book back.
 *
 * A deletion is many tombstones, which may arrive apart. So every device that sees a book come back remembers what the
 * deletion had removed, and once all records are in, undoes whichever of those tombstones still stand.
 */
import { sql } from 'kysely';
import * as v from 'valibot';
import type { StampedRecord } from '@/domain/record';
import { deviceOf } from '@/domain/stamp';
import { stampOf } from '../codec';
import { reviveBook, reviveRemoved } from '../library/deletion';
import { getMeta, setMeta } from '../meta';
import { query } from '../query';
import type { Db, Input } from '../schema';
import type { Writer } from '../writer';

const KEY = 'revivals';

const RevivalsSchema = v.array(
  v.object({
    bookId: v.string(),
    /** What is left to undo, as `entity:id`, and the deletion's last stamp. */
    removed: v.array(v.string()),
    upTo: v.string(),
  }),
);
type Revival = v.InferOutput<typeof RevivalsSchema>[number];

const getRevivals = async (db: Db): Promise<Revival[]> =>
  v.parse(RevivalsSchema, JSON.parse((await getMeta(db, KEY)) ?? '[]'));

async function setRevivals(writer: Writer, revivals: Revival[]): Promise<void> {
  await setMeta(writer.db, KEY, JSON.stringify(revivals));
  writer.touch('meta');
}

async function remember(writer: Writer, { id, fields, stamps }: StampedRecord): Promise<void> {
  const others = (await getRevivals(writer.db)).filter(({ bookId }) => bookId !== id);
  const upTo = [stamps.deleted ?? '', stamps.removedWith ?? ''].sort().pop() ?? '';
  await setRevivals(writer, [...others, { bookId: id, removed: fields.removedWith as string[], upTo }]);
}

/** For a book that a merge has changed. One that was imported again is fresh, and has not come back. */
export async function noticeRevival(
  writer: Writer,
  before: StampedRecord,
  after: StampedRecord,
): Promise<void> {
  const cameBack =
    before.fields.deleted &&
    !after.fields.deleted &&
    after.stamps.removedWith === after.stamps.deleted &&
    after.fields.firstRank === before.fields.firstRank;
  if (cameBack) await remember(writer, before);
}

export async function reviveDeletedBook(writer: Writer, id: string): Promise<void> {
  const book = await writer.stamped('book', id);
  if (!book?.fields.deleted || book.fields.joinedTo) return;
  await remember(writer, book);
  await reviveBook(writer, id);
}

const stampOfDeleted = (table: string) => sql.raw(stampOf(table, 'deleted'));

/** The highlights of deleted books that the deletion did not know of, or that were brought back after it. */
async function findUnseenHighlights(
  db: Db,
  bookIds?: string[],
): Promise<{ bookId: string; stamp: string }[]> {
  const { rows } = await sql<{ bookId: string; stamp: string }>`
    SELECT bookId, ${stampOfDeleted('highlight')} AS stamp FROM book CROSS JOIN highlight ON bookId = book.id
    WHERE book.deleted = 1 AND highlight.deleted = 0 ${bookIds ? sql`AND book.id IN (${sql.join(bookIds)})` : sql``}
      AND (highlight.id NOT IN (SELECT value FROM json_each(deletedWith)) OR stamp > ${stampOfDeleted('book')})`.execute(
    db,
  );
  return rows;
}

/**
 * A highlight made on this device brings its book back at once, so that the reader never sees it go. The place that
 * they had read to meanwhile is among the `overwritten`, and is put back.
 */
export async function reviveForOwnHighlights(
  writer: Writer,
  merged: StampedRecord[],
  overwritten: StampedRecord[],
): Promise<void> {
  const deleted = merged.flatMap(({ entity, id, fields }) => (entity === 'book' && fields.deleted ? id : []));
  for (const { bookId, stamp } of deleted.length > 0 ? await findUnseenHighlights(writer.db, deleted) : [])
    if (deviceOf(stamp) === writer.deviceId) await reviveDeletedBook(writer, bookId);
  for (const { entity, id, fields } of overwritten)
    if (
      entity === 'position' &&
      (await getRevivals(writer.db)).some(({ removed }) => removed.includes(`position:${id}`))
    )
      await writer.put('position', id, fields as Input<'position'>);
}

/** For when all records are in. */
export async function settleRevivals(writer: Writer): Promise<void> {
  for (const { bookId } of await findUnseenHighlights(writer.db)) await reviveDeletedBook(writer, bookId);
  const revivals = await getRevivals(writer.db);
  if (revivals.every(({ removed }) => removed.length === 0)) return;
  for (const { bookId, removed, upTo } of revivals)
    if (await writer.get('book', bookId)) await reviveRemoved(writer, bookId, removed, upTo);
  await setRevivals(
    writer,
    revivals.map((revival) => ({ ...revival, removed: [] })),
  );
}

/** The books that have come back and that the reader has not been told of. Any other cause than a new highlight is a note or a backup. */
export const getRevivedBooks = query(['meta', 'book'], async (db) => {
  const ids = (await getRevivals(db)).map(({ bookId }) => bookId);
  if (ids.length === 0) return [];
  const { rows } = await sql<{ id: string; title: string; byHighlight: number }>`
    SELECT id, title, EXISTS (
      SELECT 1 FROM highlight WHERE bookId = book.id AND highlight.deleted = 0
        AND highlight.id NOT IN (SELECT value FROM json_each(deletedWith))
    ) AS byHighlight FROM book WHERE deleted = 0 AND id IN (${sql.join(ids)})`.execute(db);
  return rows;
});

export async function dismissRevival(writer: Writer, id: string): Promise<void> {
  await settleRevivals(writer);
  await setRevivals(
    writer,
    (await getRevivals(writer.db)).filter(({ bookId }) => bookId !== id),
  );
}
