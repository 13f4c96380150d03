/** A book on the stand-in phone, and a surface that shows it one page a screen. */
import { act, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { bookPath } from '@/domain/book-files';
import { bookFields, putBook } from '../store';
import { openPhoneStore } from './app';
import { device } from './device';
import { writeFile } from './files';
import { linesOn, pageOf, placeOn } from './surface';
import { passTime } from './system';

export const BOOK = { ...bookFields({ title: 'Salt & <Light>' }), id: 'b'.repeat(64) };
export const BOOK_LINK = `readingfocus://read/${BOOK.id}`;
export { linesOn };

export function standInSurface() {
  let page;
  let send;
  device.surface = {
    inspect: () => ({ ...BOOK, authors: [], cover: null }),
    open({ at }, emit) {
      [page, send] = [pageOf(at), emit];
      return { place: placeOn(page), direction: 'ltr' };
    },
    goTo: (at) => placeOn((page = pageOf(at))),
  };
  return {
    tapCentre: () => act(async () => send('centreTapped', null)),
    /** A minute passes, and the page is turned. */
    async readPage() {
      passTime(60_000);
      await act(async () => send('moved', { place: placeOn(++page), cause: 'forward' }));
      await findPage(page);
    },
  };
}

export const findPage = (page) => screen.findByText(`${page} / ${BOOK.totalPages}`);

export async function addBookToPhone(fields = {}) {
  const store = await openPhoneStore();
  writeFile(Paths.document, `reader/${bookPath(BOOK)}`, 'a book');
  await store.write((writer) => putBook(writer, BOOK.id, { title: BOOK.title, openedAt: 1, ...fields }));
  return store;
}
