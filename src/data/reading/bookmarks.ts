import { query } from '../query';

export const getBookmarks = query(['bookmark'], (db, bookId: string) =>
  db
    .selectFrom('bookmark')
    .select(['id', 'locator', 'page', 'chapter', 'text'])
    .where('bookId', '=', bookId)
    .where('deleted', '=', 0)
    .orderBy('page')
    .orderBy('createdAt')
    .execute(),
);
