/** What a backup holds that has been deleted since it was made. Merging leaves it deleted, and the reader may ask for it. */
import { sql } from 'kysely';
import type { StampedRecord } from '@/domain/record';
import { shelfNameKey } from '@/domain/shelf-name';
import type { SqlRow } from '@/platform/database/types';
import { setNote } from '../highlights/notes';
import { reviveBook, reviveRemoved } from '../library/deletion';
import { getShelves } from '../library/shelves';
import { asReadable, type ReadableRecord } from '../readable';
import type { Db, EntityName } from '../schema';
import type { Writer } from '../writer';
import { applyMergeRules } from './settle';

const ENTITIES: EntityName[] = ['book', 'shelf', 'highlight', 'bookmark', 'shelfBook', 'position'];

export interface DeletedItem {
  /** A `note` is one that was taken off a highlight which is still there. */
  kind: 'book' | 'shelf' | 'highlight' | 'bookmark' | 'note';
  /** A title, a name, or the marked words. */
  text: string;
  /** The book that a highlight, note or bookmark is in. */
  bookTitle: string;
  /** As the backup has it. */
  record: ReadableRecord;
  /** The backup's records that come back with a book or a shelf. */
  parts: ReadableRecord[];
}

/** Of some records of a backup that has just been merged, those that it has and the library no longer does. */
export async function findUndone(db: Db, records: StampedRecord[]): Promise<ReadableRecord[]> {
  const kept = records.flatMap((record) => (record.fields.deleted ? [] : (asReadable(record) ?? [])));
  const undone: ReadableRecord[] = [];
  for (const entity of ENTITIES) {
    const own = kept.filter((record) => record.entity === entity);
    if (own.length === 0) continue;
    const ids = JSON.stringify(own.map(({ id }) => id));
    const { rows } = await sql<SqlRow>`
      SELECT * FROM ${sql.table(entity)} WHERE id IN (SELECT value FROM json_each(${ids}))`.execute(db);
    const current = new Map(rows.map((row) => [row.id, row]));
    for (const record of own) {
      const [row, { fields }] = [current.get(record.id), record];
      // A book that was joined to another is still there.
      if (row?.joinedTo) continue;
      const importedAgain = Number(row?.firstRank) > Number(fields.firstRank);
      if (row?.deleted || importedAgain || (fields.note && row?.note === '')) undone.push(record);
    }
  }
  return undone;
}

/** Groups those records as the reader knows them. A book that was only taken off a shelf is not a deletion. */
export async function listDeleted(db: Db, undone: ReadableRecord[]): Promise<DeletedItem[]> {
  const shelfNames = new Set((await getShelves(db)).map(({ name }) => shelfNameKey(name)));
  const books = await db.selectFrom('book').select(['id', 'title']).execute();
  const titles = new Map(books.map(({ id, title }) => [id, title]));
  const wholes = new Map<unknown, DeletedItem>();
  const marks: DeletedItem[] = [];

  for (const record of undone) {
    const { entity, id, fields } = record;
    const text = String(fields.title ?? fields.name);
    // A shelf that was merged into another of its name is still there.
    if (entity === 'book' || (entity === 'shelf' && !shelfNames.has(shelfNameKey(text))))
      wholes.set(id, { kind: entity, text, bookTitle: '', record, parts: [] });
  }
  for (const record of undone) {
    const { entity, id, fields } = record;
    wholes.get(fields.shelfId)?.parts.push(record);
    wholes.get(fields.bookId)?.parts.push(record);
    if (wholes.has(fields.bookId) || (entity !== 'highlight' && entity !== 'bookmark')) continue;
    const { deleted } = await db
      .selectFrom(entity)
      .select('deleted')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    marks.push({
      kind: deleted ? entity : 'note',
      text: [fields.note, fields.text, fields.chapter]
        .filter(Boolean)
        .slice(0, fields.note ? 2 : 1)
        .join(' · '),
      bookTitle: titles.get(String(fields.bookId)) ?? '',
      record,
      parts: [],
    });
  }
  return [...wholes.values(), ...marks];
}

async function bringBackRecord(writer: Writer, { entity, id, fields }: ReadableRecord): Promise<void> {
  await writer.revive(entity, id);
  if (entity === 'highlight' && fields.note && (await writer.get(entity, id))?.note === '')
    await setNote(writer, id, String(fields.note), '');
}

async function bringBackBook(writer: Writer, { record, parts }: DeletedItem): Promise<void> {
  const { id, fields } = record;
  await reviveBook(writer, id);
  // Importing the book again had made it fresh and unread.
  if (Number((await writer.get('book', id))?.firstRank) > Number(fields.firstRank))
    await writer.update('book', id, {
      ...fields,
      deletedWith: undefined,
      removedWith: undefined,
      openedAt: undefined,
    });
  const positions = parts
    .filter(({ entity }) => entity === 'position')
    .sort((a, b) => ((a.stamps.locator ?? '') < (b.stamps.locator ?? '') ? -1 : 1));
  await reviveRemoved(
    writer,
    id,
    positions.map((position) => `position:${position.id}`),
  );
}

export async function bringBack(writer: Writer, items: DeletedItem[]): Promise<void> {
  for (const item of items) {
    await (item.kind === 'book' ? bringBackBook(writer, item) : bringBackRecord(writer, item.record));
    for (const part of item.parts) if (part.entity !== 'position') await bringBackRecord(writer, part);
  }
  await applyMergeRules(writer);
}
