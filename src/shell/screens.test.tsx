import { fireEvent, screen } from '@testing-library/react-native';
import { currentRoute, launchApp } from '@testing/phone/app';
import { addBookToPhone, BOOK, BOOK_LINK, findPage, standInSurface } from '@testing/phone/book';
import { addBookWithoutFile } from '@/data/library/adding';
import { createShelf } from '@/data/library/shelves';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

/** Each screen's link, and words that it shows once it has its data, and the screen that it leads to if that is another. */
const SCREENS = {
  Library: ['', BOOK.title],
  Highlights: ['highlights', /A line to keep/],
  Stats: ['stats', 'Week'],
  Books: ['books/all', BOOK.title],
  Book: [`book/${BOOK.id}`, BOOK.title],
  Shelves: ['shelves', 'Summer'],
  Shelf: ['shelf/summer', 'Summer'],
  Labels: ['labels', 'Labels'],
  Classics: ['classics', 'Classics'],
  Classic: ['classic/84', 'Classics'],
  Card: ['card?highlightId=line', 'Save Image'],
  Paywall: ['subscription', 'Subscription'],
  Onboarding: ['welcome', 'Time for a book'],
  Settings: ['settings', 'Evening reminder'],
  ReadingSettings: ['settings/reading', 'How books look'],
  Reader: [`read/${BOOK.id}`, '1 / 100'],
  Focus: ['focus', '1 / 100', 'Reader'],
  Paper: ['paper/paper', 'Update the page'],
  Dictionaries: ['settings/dictionaries', 'Dictionaries'],
};

let surface;
beforeEach(async () => {
  surface = standInSurface();
  const store = await addBookToPhone();
  await store.write(async (writer) => {
    await addBookWithoutFile(writer, 'paper', { title: 'On Paper', author: '', paperPages: 30 }, 0);
    await createShelf(writer, 'summer', 'Summer');
    await writer.put('highlight', 'line', {
      bookId: BOOK.id,
      locator: '1',
      page: 1,
      chapter: 'Chapter 1',
      text: 'A line to keep',
      before: '',
      after: '',
      labelId: 'yellow',
      note: '',
      noteReplaces: [],
      createdAt: 0,
    });
  });
});

it.each([...TAB_SCREENS, ...STACK_SCREENS].map(([name]) => name))(
  'shows the %s screen from its link',
  async (name) => {
    const [path, words, leadsTo = name] = SCREENS[name];
    await launchApp({ url: `readingfocus://${path}` });
    expect(await screen.findAllByText(words)).not.toEqual([]);
    expect(currentRoute().name).toBe(leadsTo);
  },
);

it.each(['Contents', 'Appearance', 'Search in the book'])('opens the reader’s sheet "%s"', async (name) => {
  await launchApp({ url: BOOK_LINK });
  await findPage(1);
  await surface.tapCentre();
  await fireEvent.press(await screen.findByRole('button', { name }));
  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
