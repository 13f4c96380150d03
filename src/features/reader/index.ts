import { getBook } from '@/data/library/books';
import { getMeta } from '@/data/meta';
import type { Feature } from '../feature';
import { ReaderLayer } from './ReaderLayer';
import { ReaderScreen } from './ReaderScreen';
import { ReaderSettings } from './ReaderSettings';
import { OPEN_BOOK_KEY } from './request';

export { useBookIsUp } from './use-book-is-up';

export const reader: Feature = {
  screens: { Reader: { path: 'read/:bookId', component: () => ReaderScreen, immersive: true } },
  layer: () => ReaderLayer,
  settings: () => ReaderSettings,
  async launchRoute({ db }) {
    const bookId = await getMeta(db, OPEN_BOOK_KEY);
    return bookId && (await getBook(db, bookId)) ? { name: 'Reader', params: { bookId } } : null;
  },
};
