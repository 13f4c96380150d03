/** The rules that span several records. They apply once all that there is to merge is in, so that old news sets off none. */
import { shelfNameKey } from '@/domain/shelf-name';
import { hasJoinedBooks, joinBooksOfOneFile } from '../library/joining';
import { deleteShelf, setShelved } from '../library/shelves';
import { getMeta, setMeta } from '../meta';
import type { TableName } from '../schema';
import type { Store } from '../store';
import type { Writer } from '../writer';
import { settleImportedAgain } from './imported-again';
import { settleRevivals } from './revival';

const KEY = 'unsettled';
const TABLES: TableName[] = ['book', 'highlight', 'shelf', 'shelfBook'];
/** These only matter to books that were joined, and most rounds bring one of them. */
const JOINED_TABLES: TableName[] = ['reading', 'position', 'bookmark'];

/** Stored, so that the rules still apply after a kill half-way. */
export async function markUnsettled(writer: Writer): Promise<void> {
  const touched = (tables: TableName[]) => tables.some((table) => writer.touched.has(table));
  if (touched(TABLES) || (touched(JOINED_TABLES) && (await hasJoinedBooks(writer.db))))
    await setMeta(writer.db, KEY, 'yes');
}

/**
 * Of shelves with one name, the one with the lowest id stays, so every device picks the same. It takes the books of the
 * others, also those that an offline device put on one after it was merged away.
 */
async function mergeShelves(writer: Writer): Promise<void> {
  const shelves = await writer.db
    .selectFrom('shelf')
    .select(['id', 'name', 'deleted'])
    .orderBy('deleted')
    .orderBy('id')
    .execute();
  const kept = new Map<string, string>();
  for (const { id, name, deleted } of shelves) {
    const keptId = kept.get(shelfNameKey(name));
    if (!keptId) {
      if (!deleted) kept.set(shelfNameKey(name), id);
      continue;
    }
    const placings = await writer.db
      .selectFrom('shelfBook')
      .select('bookId')
      .where('shelfId', '=', id)
      .where('deleted', '=', 0)
      .orderBy('sortKey')
      .execute();
    await setShelved(
      writer,
      keptId,
      placings.map(({ bookId }) => bookId),
      true,
    );
    await deleteShelf(writer, id);
  }
}

export async function applyMergeRules(writer: Writer): Promise<void> {
  await settleRevivals(writer);
  await joinBooksOfOneFile(writer);
  // A highlight may have followed a join into a deleted book.
  await settleRevivals(writer);
  await settleImportedAgain(writer);
  await mergeShelves(writer);
}

export async function settle(store: Store): Promise<void> {
  if ((await getMeta(store.db, KEY)) === null) return;
  await store.write(async (writer) => {
    await applyMergeRules(writer);
    await setMeta(writer.db, KEY, null);
  });
}
