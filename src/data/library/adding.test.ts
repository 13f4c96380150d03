import { expect, it } from 'vitest';
import { bookFields, openTestStore, putBook } from '@testing/store';
import { findLookalike } from './adding';
import { indexBooks } from './book-index';

it.each([
  [
    'title and author, however they are written',
    { title: 'DIE STRASSE – ein Roman', authors: ['Roe, Ann'] },
    'named',
  ],
  ['an identifier with other marks', { identifiers: ['9783161484100'] }, 'numbered'],
  ['its number at Project Gutenberg', { identifiers: ['http://www.gutenberg.org/84'] }, 'classic'],
  ['nothing but a title', { title: 'Die Straße: Ein Roman', authors: ['Ben Doe'] }, undefined],
])('compares a file with the books by %s, before and after they are indexed', async (_, facts, expected) => {
  const store = await openTestStore();
  await store.write(async (writer) => {
    await putBook(writer, 'named', { title: 'Die Straße: Ein Roman', author: 'Ann Roe' });
    await putBook(writer, 'numbered', { identifiers: ['urn:ISBN:978-3-16-148410-0'] });
    await putBook(writer, 'classic', { gutenbergId: 84 });
  });
  const find = async () =>
    (await findLookalike(store.db, bookFields({ id: 'file', title: 'Other', authors: [], ...facts })))?.id;
  expect(await find()).toBe(expected);
  await store.write(indexBooks);
  expect(await find()).toBe(expected);
});
