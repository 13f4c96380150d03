/** What the Library tab shows. A copy is kept outside the database, so that a launch can draw it while that opens. */
import type { QueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { getCurrentBook } from '@/data/library/books';
import { BUILT_IN_LISTS, getList, getShelfBooks, LIST_TABLES, ListedBookSchema } from '@/data/library/lists';
import { getShelves } from '@/data/library/shelves';
import { query } from '@/data/query';
import { getPosition } from '@/data/reading/positions';
import type { Db } from '@/data/schema';
import { getMsPerPage } from '@/data/stats/sessions';
import type { Store } from '@/data/store';
import { layoutOf } from '@/domain/pages';
import { deviceSetting } from '@/platform/device-settings';
import { liveOptions } from '../live';

const BOOKS_PER_ROW = 8;

const books = v.array(ListedBookSchema);
const CurrentSchema = v.object({ book: ListedBookSchema, lastLines: v.string(), pageMs: v.number() });
const HomeSchema = v.object({
  current: v.nullable(CurrentSchema),
  lists: v.array(v.object({ list: v.picklist(BUILT_IN_LISTS), books })),
  shelves: v.array(v.object({ id: v.string(), name: v.string(), books })),
});
export type Current = v.InferOutput<typeof CurrentSchema>;
type Home = v.InferOutput<typeof HomeSchema>;

/** Null from the first change to the library until the tab is next shown. */
const lastHome = deviceSetting('home', v.nullable(HomeSchema), null);

async function getCurrent(db: Db): Promise<Current | null> {
  const book = await getCurrentBook(db);
  if (!book) return null;
  const [position, pageMs] = await Promise.all([
    getPosition(db, book.id),
    getMsPerPage(db, layoutOf(book.edition)),
  ]);
  return {
    book: v.parse(ListedBookSchema, { ...book, page: position?.page ?? null }),
    lastLines: position?.lastLines ?? '',
    pageMs,
  };
}

export const isEmpty = (home: Home): boolean => home.lists.every((list) => list.books.length === 0);

/** All of it is one result, so that it is drawn once and does not jump as its parts arrive. */
export const getHome = query([...LIST_TABLES, 'shelf', 'shelfBook', 'session'], async (db): Promise<Home> => {
  const [current, lists, shelves] = await Promise.all([
    getCurrent(db),
    Promise.all(
      BUILT_IN_LISTS.map(async (list) => ({ list, books: await getList(db, list, BOOKS_PER_ROW) })),
    ),
    getShelves(db).then((all) =>
      Promise.all(
        all.map(async ({ id, name }) => ({ id, name, books: await getShelfBooks(db, id, BOOKS_PER_ROW) })),
      ),
    ),
  ]);
  const home = { current, lists, shelves };
  lastHome.set(isEmpty(home) ? null : home);
  return home;
});

export const hasHomeCopy = (): boolean => lastHome.get() !== null;

/** Gives the tab the copy to show, if there is one, and drops the copy whenever it goes out of date. */
export function recallHome(store: Store, queries: QueryClient): void {
  store.subscribe(({ tables }) => getHome.tables.some((table) => tables.has(table)) && lastHome.set(null));
  const home = lastHome.get();
  if (home) queries.setQueryData(liveOptions(store, getHome).queryKey, home);
}

/** The database has the last word over the copy. It is read now if the tab is `shown`, and otherwise once it is. */
export async function loadHome(store: Store, queries: QueryClient, shown: boolean): Promise<void> {
  const options = liveOptions(store, getHome);
  await queries.invalidateQueries({ queryKey: options.queryKey });
  if (shown) await queries.prefetchQuery(options);
}
