import type { Anchor } from '@/domain/anchor';
import { query } from '../query';
import type { Writer } from '../writer';

export const getBookmarks = query(['bookmark'], (db, bookId: string) =>
  db
    .selectFrom('bookmark')
    .select(['id', 'locator', 'page', 'pageLabel', 'chapter', 'text'])
    .where('bookId', '=', bookId)
    .where('deleted', '=', 0)
    .orderBy('page')
    .orderBy('pagesBefore')
    .orderBy('createdAt')
    .execute(),
);

/** A place has one bookmark, however often it is asked for. */
export async function addBookmark(
  writer: Writer,
  id: string,
  bookId: string,
  anchor: Anchor,
  now: number,
): Promise<void> {
  const known = await getBookmarks(writer.db, bookId);
  if (!known.some(({ locator }) => locator === anchor.locator))
    await writer.put('bookmark', id, { ...anchor, bookId, createdAt: now });
}
