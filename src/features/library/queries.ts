import { getCurrentBook } from '@/data/library/books';
import { BUILT_IN_LISTS, getList, getShelfBooks } from '@/data/library/lists';
import { getShelves } from '@/data/library/shelves';
import { query } from '@/data/query';
import { getPosition } from '@/data/reading/positions';
import { getMsPerPage } from '@/data/stats/sessions';

/** All of the Library tab in one result, so that it is drawn once and does not jump as its parts arrive. */
export const getHome = query(
  ['book', 'position', 'shelf', 'shelfBook', 'session'],
  async (db, perRow: number) => {
    const [book, shelves, lists] = await Promise.all([
      getCurrentBook(db),
      getShelves(db),
      Promise.all(BUILT_IN_LISTS.map(async (list) => ({ list, books: await getList(db, list, perRow) }))),
    ]);
    const [position, pageMs, filled] = await Promise.all([
      book && getPosition(db, book.id),
      book ? getMsPerPage(db, book.format) : 0,
      Promise.all(
        shelves.map(async (shelf) => ({ ...shelf, books: await getShelfBooks(db, shelf.id, perRow) })),
      ),
    ]);
    return { current: book && { book, position, pageMs }, lists, shelves: filled };
  },
);
