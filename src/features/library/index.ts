import type { Feature } from '../feature';
import { BookScreen } from './BookScreen';
import { BooksScreen } from './BooksScreen';
import { LibraryLayer } from './LibraryLayer';
import { LibraryScreen } from './LibraryScreen';
import { ShelfScreen } from './ShelfScreen';
import { ShelvesScreen } from './ShelvesScreen';

export { loadHome } from './home';

export const library: Feature = {
  screens: {
    Library: { path: '', component: () => LibraryScreen },
    Books: { path: 'books/:list', component: () => BooksScreen },
    Book: { path: 'book/:bookId', component: () => BookScreen },
    Shelves: { path: 'shelves', component: () => ShelvesScreen },
    Shelf: { path: 'shelf/:shelfId', component: () => ShelfScreen },
  },
  layer: () => LibraryLayer,
};
