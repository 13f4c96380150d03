import { expect, it } from 'vitest';
import { parseClippings } from '@/domain/clippings';
import { makeClippings } from '@testing/make-clippings';
import { bookFields, openTestStore, putBook } from '@testing/store';
import { findLookalike } from '../library/adding';
import { deleteBook } from '../library/deletion';
import { getList } from '../library/lists';
import { saveClippings } from './clippings';
import { addHighlight } from './highlights';
import { setNote } from './notes';
import { findHighlights } from './search';

const SHORT = ['Your Highlight at location 21-21', 'the kettle was on'];
const LONG = ['Your Highlight at location 20-21', 'The lamp was lit, the kettle was on'];
const NOTE = ['Your Note at location 21', 'Cosy'];

async function importInto(store, entries, bookId = null) {
  const [book] = parseClippings(
    makeClippings(entries.map((entry) => ['The Lamp (Illustrated) (Roe, Ann)', ...entry])),
  ).books;
  return (await store.write((writer) => saveClippings(writer, book, bookId, Date.now()))).outcomes;
}
const all = (store) => findHighlights(store.db, {}, 10);
const words = async (store) => (await all(store)).map(({ text, note }) => [text, note]);

it('takes only what is new from a later copy of the file, and nothing from an earlier one', async () => {
  const store = await openTestStore();
  expect(await importInto(store, [SHORT])).toEqual(['added']);
  expect(await importInto(store, [SHORT, LONG, NOTE])).toEqual(['updated']);
  expect(await importInto(store, [SHORT, LONG, NOTE])).toEqual(['known']);
  expect(await importInto(store, [SHORT])).toEqual(['known']);
  expect(await words(store)).toEqual([[LONG[1], 'Cosy']]);
  expect(await getList(store.db, 'all', 10)).toMatchObject([{ author: 'Ann Roe', editionId: null }]);
});

it('makes the same records on two devices', async () => {
  const [a, b] = [await openTestStore({ deviceId: 'a' }), await openTestStore({ deviceId: 'b' })];
  for (const store of [a, b]) await importInto(store, [LONG, NOTE]);
  expect(await all(a)).toEqual(await all(b));
});

it('undoes neither an edit nor a deletion, but brings back what went with its book', async () => {
  const store = await openTestStore();
  await importInto(store, [LONG, NOTE]);
  const [{ id, bookId }] = await all(store);
  await store.write((writer) => setNote(writer, id, 'Mine', 'Cosy'));
  expect(await importInto(store, [LONG, NOTE])).toEqual(['known']);

  await store.write((writer) => deleteBook(writer, bookId));
  expect(await importInto(store, [LONG, NOTE])).toEqual(['added']);
  expect(await words(store)).toEqual([[LONG[1], 'Mine']]);

  await store.write((writer) => writer.remove('highlight', id));
  expect(await importInto(store, [LONG, NOTE])).toEqual(['known']);
  expect(await all(store)).toEqual([]);
});

it('adds its note to a highlight of the same words that was made here', async () => {
  const store = await openTestStore();
  await store.write(async (writer) => {
    await putBook(writer, 'b');
    await addHighlight(
      writer,
      'h',
      'b',
      { locator: 'x', page: 1, pagesBefore: 0, chapter: '', text: `${LONG[1]}.` },
      'blue',
      0,
    );
  });
  expect([await importInto(store, [LONG, NOTE], 'b'), await importInto(store, [LONG, NOTE], 'b')]).toEqual([
    ['updated'],
    ['known'],
  ]);
  expect(await all(store)).toMatchObject([{ id: 'h', note: 'Cosy' }]);
});

it('offers its book for a file whose title goes on differently, and not for another author’s', async () => {
  const store = await openTestStore();
  await importInto(store, [LONG]);
  const lookalike = (author) =>
    findLookalike(store.db, bookFields({ id: 'f', title: 'The Lamp; or, Evenings', authors: [author] }));
  expect(await lookalike('Ann B. Roe')).toMatchObject({ title: 'The Lamp (Illustrated)' });
  expect(await lookalike('Ben Doe')).toBeNull();
});
