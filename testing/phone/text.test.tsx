/** Folding, sorting, plurals and dates lean on `Intl`, of which Hermes has only a part. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { addTypedQuote } from '@/data/highlights/highlights';
import { formatCatalog } from '@/domain/catalog/entry';
import { currentFormat, i18n } from '@/i18n';
import { launchApp } from './app';
import { addBookToPhone, BOOK } from './book';
import { writeFile } from './files';

const entry = (id, title, name, language) => ({
  id,
  title,
  authors: [{ name }],
  languages: [language],
  epubFile: `${id}.epub`,
  popularity: id,
});

it('finds a misspelt classic in the catalogue that the app carries', async () => {
  const books = [
    entry(1, 'Wuthering Heights', 'Brontë, Emily', 'en'),
    entry(2, 'Moby Dick', 'Melville, Herman', 'en'),
  ];
  writeFile(Paths.bundle, 'catalog.json', formatCatalog(books));
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ json: async () => ({ version: '1', building: false }) });
  await launchApp({ url: 'readingfocus://classics' });
  await screen.findAllByText('Moby Dick');
  await fireEvent.changeText(screen.getByLabelText('Search title or author'), 'bronte wutherng');
  await waitFor(() => expect(screen.queryAllByText('Moby Dick')).toEqual([]));
  expect(screen.getAllByText('Wuthering Heights')).not.toEqual([]);
  new File(Paths.bundle, 'catalog.json').delete();
});

it('finds highlights without their accents, and in Georgian', async () => {
  const store = await addBookToPhone();
  const quotes = ['Die Straße zum Café', 'ვეფხისტყაოსანი'];
  for (const text of quotes)
    await store.write((writer) =>
      addTypedQuote(writer, text, { bookId: BOOK.id, text, note: '', labelId: 'yellow', page: 1 }, 0),
    );
  await launchApp({ url: 'readingfocus://highlights' });
  for (const [index, query] of ['strasse cafe', 'ვეფხის'].entries()) {
    await fireEvent.changeText(await screen.findByLabelText(/^Search/), query);
    await waitFor(() => expect(quotes.filter((text) => screen.queryByText(text))).toEqual([quotes[index]]));
  }
});

it.each([
  ['en', '1 page a day', '1,200 pages a day', 'March'],
  ['de', '1 Seite am Tag', '1.200 Seiten am Tag', 'März'],
  ['ka', '1 გვერდი', '200 გვერდი', 'მარ'],
])('counts and names months in %s', async (language, one, many, month) => {
  await launchApp();
  await act(() => i18n.changeLanguage(language));
  const perDay = (count) => i18n.t('library.detail.perDay', { count });
  expect([perDay(1), perDay(1200), currentFormat().date('2027-03-05', 'month')]).toEqual(
    [one, many, month].map((text) => expect.stringContaining(text)),
  );
});
