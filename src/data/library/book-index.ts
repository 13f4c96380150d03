import { sortKeysOf } from '@/domain/book-names';
import { fold } from '@/domain/fold';
import type { Writer } from '../writer';

const INDEX_BATCH = 200;

/** Renews the sort keys and search text of some books that have changed. False once it has taken the last of them. */
export async function indexBooks(writer: Writer): Promise<boolean> {
  const books = await writer.db
    .selectFrom('bookIndex')
    .innerJoin('book', 'book.id', 'bookIndex.bookId')
    .select(['bookId', 'title', 'author', 'language', 'series', 'titleSort', 'authorSort', 'subjects'])
    .where('stale', '=', (eb) => eb.lit(1))
    .limit(INDEX_BATCH)
    .execute();
  if (books.length === 0) return false;
  const rows = books.map((book) => ({
    bookId: book.bookId,
    ...sortKeysOf(book),
    folded: fold(
      [book.title, book.author, book.authorSort, book.series, ...JSON.parse(book.subjects)].join('\n'),
    ),
    stale: 0,
  }));
  await writer.db.replaceInto('bookIndex').values(rows).execute();
  writer.touch('bookIndex');
  return books.length === INDEX_BATCH;
}
