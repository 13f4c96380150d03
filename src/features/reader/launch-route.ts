import type { QueryClient } from '@tanstack/react-query';
import { getBook, getCurrentBook } from '@/data/library/books';
import { getMeta } from '@/data/meta';
import { getAppearanceChanges } from '@/data/settings/appearance';
import type { Store } from '@/data/store';
import type { LaunchRoute } from '../feature';
import { liveOptions } from '../live';
import { OPEN_BOOK_KEY } from './request';

/** Leads back into the book that was open when the app ended, with what the reader's first render needs already read. */
export async function routeToOpenBook(store: Store, queries: QueryClient): Promise<LaunchRoute | null> {
  const bookId = await getMeta(store.db, OPEN_BOOK_KEY);
  if (!bookId) return null;
  const [book] = await Promise.all([
    queries.fetchQuery(liveOptions(store, getBook, bookId)),
    queries.prefetchQuery(liveOptions(store, getCurrentBook)),
    ...[null, bookId].map((id) => queries.prefetchQuery(liveOptions(store, getAppearanceChanges, id))),
  ]);
  return book && { name: 'Reader', params: { bookId } };
}
