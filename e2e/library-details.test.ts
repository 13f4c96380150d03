import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';
import { expect, it } from 'vitest';
import { addBook } from '@/data/library/adding';
import { markOpened } from '@/data/library/books';
import { makeEpub } from '@testing/make-epub';
import { bookFields } from '@testing/store';
import { button, importFiles } from './support/app';
import { withDevices } from './support/devices';
import { pickWith } from './support/library';
import { seeded } from './support/seed';

const devices = withDevices();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const titles = (page) =>
  page
    .getByTestId('book')
    .filter({ visible: true })
    .evaluateAll((books) => books.map((book) => book.lastChild.firstChild.textContent));
const volume = (title, number) =>
  makeEpub({
    title,
    authors: ['Zoe Adams'],
    metadata: `<dc:subject>Voyages</dc:subject><meta name="calibre:series" content="Saga"/><meta name="calibre:series_index" content="${number}"/>`,
  });

it('reads the series of old and new books, arranges and corrects them, and offers the next', async () => {
  const { bytes } = volume('Zenith', 1);
  const id = createHash('sha256').update(bytes).digest('hex');
  const oldBook = async (writer) => {
    await addBook(writer, bookFields({ id, title: 'Zenith', authors: ['Zoe Adams'] }), 0);
    await writer.suggest('book', id, { detailsFrom: null });
    await markOpened(writer, id, 1);
  };
  const { page } = await devices.open({
    prepare: seeded(devices.server.url, oldBook, { [`books/${id}.epub`]: bytes }),
  });
  await page.getByTestId('current-book').waitFor();
  expect(await titles(page)).toEqual([]);
  expect(await page.getByRole('button', { name: 'See all' }).count()).toBe(1);

  await importFiles(
    page,
    volume('The Middle', 2),
    volume('An End', 10),
    makeEpub({ title: 'Boats', authors: ['Amy Young'] }),
  );
  await page.getByRole('searchbox').fill('saga voyage');
  await expect.poll(() => titles(page), { timeout: 30_000 }).toEqual(['Zenith', 'The Middle', 'An End']);
  await button(page, 'More for Zenith').click();
  await page.getByRole('checkbox', { name: 'Finished' }).click();
  await page.getByTestId('celebration').getByRole('button', { name: 'The Middle' }).waitFor();
  await button(page, 'Close').click();
  await button(page, 'Clear').click();
  await page.getByTestId('current-book').filter({ hasText: 'Up nextThe Middle' }).waitFor();

  await button(page, 'All books: See all').click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await expect.poll(() => titles(page)).toEqual(['Boats', 'An End', 'The Middle', 'Zenith']);
  await button(page, 'More for Boats').click();
  await button(page, 'Details').click();
  await page.getByRole('checkbox', { name: 'Set aside' }).click();
  await button(page, 'Correct title, author and details').click();
  await field(page, 'Series').fill('Saga');
  await field(page, 'Number in the series').fill('2,5');
  await button(page, 'Save').click();
  await page.getByText('Saga, book 2.5').waitFor();
  await pickWith(page, button(page, 'Change the cover'), {
    name: 'tall.png',
    bytes: PNG.sync.write(new PNG({ width: 100, height: 300 })),
  });
  const { width, height } = await page
    .locator('[style*="background-image"]')
    .filter({ visible: true })
    .boundingBox();
  expect(height / width).toBeCloseTo(3);

  await button(page, 'Back').click();
  await button(page, 'Show as a list').click();
  await button(page, 'Group').click();
  await page.getByRole('radio', { name: 'By series' }).click();
  await expect.poll(() => titles(page)).toEqual(['Zenith', 'The Middle', 'Boats', 'An End']);
  await page.getByRole('checkbox', { name: 'Set aside' }).click();
  await expect.poll(() => titles(page)).toEqual(['Boats']);
});

it('adds a paper book, which has a pace, typed quotes and a day in the streak', async () => {
  const { page } = await devices.open();
  await button(page, 'Add a paper book').click();
  await field(page, 'Title').fill('On Paper');
  await button(page, 'Save').click();
  await page.getByText('Give a whole number from 1').waitFor();
  await field(page, 'Number of pages').fill('1,200');
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);

  await button(page, 'Update the page').click();
  await field(page, 'Page').fill('1');
  await button(page, 'Save').click();
  await page.getByText('1 page a day').waitFor();
  await button(page, 'Type a quote').click();
  await field(page, 'Quote').fill('Copied by hand.');
  await field(page, 'Page').fill('7');
  await button(page, 'Save').click();
  expect(await page.getByTestId('highlight').textContent()).toBe('Copied by hand.Yellow · Page 7');

  await button(page, 'Back').click();
  await page.getByTestId('current-book').waitFor();
  expect(await titles(page)).toEqual([]);
  await page.getByTestId('tab-stats').click();
  expect(await page.getByTestId('stats-streak').textContent()).toBe('1');
});
