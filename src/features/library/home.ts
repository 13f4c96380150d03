/** What the Library tab shows. */
import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { getCurrentBook } from '@/data/library/books';
import {
  BUILT_IN_LISTS,
  getList,
  getNewestBooks,
  getShelfBooks,
  ListedBookSchema,
  type BuiltInList,
  type ListedBook,
} from '@/data/library/lists';
import { getBookToRead } from '@/data/library/next';
import { getShelves } from '@/data/library/shelves';
import { query } from '@/data/query';
import { getPosition } from '@/data/reading/positions';
import type { Db } from '@/data/schema';
import { getMsPerPage } from '@/data/stats/sessions';
import type { Store } from '@/data/store';
import { layoutOf } from '@/domain/pages';
import { liveOptions } from '../live';

const BOOKS_PER_ROW = 8;

export interface Current {
  book: ListedBook;
  /** It follows a book that has ended. */
  isNext: boolean;
  lastLines: string;
  pageMs: number;
}

export type HomeRow = { books: ListedBook[] } & ({ list: BuiltInList } | { shelfId: string; name: string });

interface Home {
  current: Current | null;
  /** None while the library is empty. */
  rows: HomeRow[];
}

async function getCurrent(db: Db): Promise<Current | null> {
  const [book, lastOpened] = await Promise.all([getBookToRead(db), getCurrentBook(db)]);
  if (!book) return null;
  const [position, pageMs] = await Promise.all([
    getPosition(db, book.id),
    getMsPerPage(db, layoutOf(book.edition)),
  ]);
  return {
    book: v.parse(ListedBookSchema, { ...book, page: position?.page ?? null }),
    isNext: book.id !== lastOpened?.id && (position?.page ?? 1) === 1,
    lastLines: position?.lastLines ?? '',
    pageMs,
  };
}

/**
 * All of it is one result, so that it is drawn once and does not jump as its parts arrive. Only rows with books are
 * shown, and All books, which is also the way to its screen.
 */
export const getHome = query(
  [...getBookToRead.tables, 'shelf', 'shelfBook', 'session'],
  async (db): Promise<Home> => {
    const [current, lists, shelves] = await Promise.all([
      getCurrent(db),
      Promise.all(
        BUILT_IN_LISTS.map(async (list) => ({
          list,
          books: await (list === 'all'
            ? getNewestBooks(db, BOOKS_PER_ROW)
            : getList(db, list, BOOKS_PER_ROW + 1)),
        })),
      ),
      getShelves(db).then((all) =>
        Promise.all(
          all.map(async ({ id, name }) => ({
            shelfId: id,
            name,
            books: await getShelfBooks(db, id, BOOKS_PER_ROW),
          })),
        ),
      ),
    ]);
    if (lists.every(({ books }) => books.length === 0)) return { current, rows: [] };
    const rows = lists.map(({ list, books }) => {
      const repeatsCard = list === 'recent' || books.length === 1;
      return {
        list,
        books: books.filter(({ id }) => !repeatsCard || id !== current?.book.id).slice(0, BOOKS_PER_ROW),
      };
    });
    const filled = [...rows.filter(({ list }) => list !== 'all'), ...shelves].filter(
      ({ books }) => books.length > 0,
    );
    return { current, rows: [...filled, ...rows.filter(({ list }) => list === 'all')] };
  },
);

/** Has the tab's content ready for its first render. */
export const loadHome = (store: Store, queries: QueryClient): Promise<void> =>
  queries.prefetchQuery(liveOptions(store, getHome));
