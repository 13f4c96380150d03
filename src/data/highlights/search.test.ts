import { expect, it } from 'vitest';
import { addDays, dateOn } from '@/domain/calendar';
import { openTestStore, putBook } from '@testing/store';
import { getDailyHighlight } from './daily';
import { addHighlight } from './highlights';
import { findHighlights, indexHighlights } from './search';

const labelNames = { yellow: 'Yellow', blue: 'Große Idee' };
const mark = (writer, text, bookId, pagesBefore, labelId = 'yellow', time = 0) =>
  addHighlight(
    writer,
    text,
    bookId,
    { locator: text, page: Math.floor(pagesBefore) + 1, pagesBefore, chapter: '', text },
    labelId,
    time,
  );

async function open() {
  const store = await openTestStore();
  await store.write(async (writer) => {
    await putBook(writer, 'a', { title: 'Winter Tales', author: 'Zoë Roe', openedAt: 1 });
    await putBook(writer, 'b', { title: 'Summer', author: 'Ben Doe' });
    await mark(writer, 'foot of the page', 'a', 4.9);
    await mark(writer, 'head of the page', 'a', 4.1, 'blue');
    await mark(writer, 'winter was far', 'b', 0, 'blue');
  });
  const find = async (filter) => {
    await store.write(indexHighlights);
    return (await findHighlights(store.db, { labelNames, ...filter }, 10)).map(
      ({ text }) => text.split(' ')[0],
    );
  };
  return { store, find };
}

it.each([
  ['', ['head', 'foot', 'winter']],
  ['page', ['head', 'foot']],
  ['zoe tales', ['head', 'foot']],
  ['winter', ['winter', 'head', 'foot']],
  ['grosse', ['winter', 'head']],
  ['id roe', ['head']],
  ['yellow page', ['foot']],
  ['low', []],
])('finds "%s" in text, label, title and author, in the order of reading', async (words, expected) => {
  expect(await (await open()).find({ words })).toEqual(expected);
});

it('follows a corrected title and a changed label', async () => {
  const { store, find } = await open();
  await find({});
  await store.write(async (writer) => {
    await writer.update('book', 'b', { title: 'Autumn' });
    await writer.update('highlight', 'head of the page', { labelId: 'yellow' });
  });
  expect([await find({ words: 'summer' }), await find({ words: 'autumn' })]).toEqual([[], ['winter']]);
  expect(await find({ words: 'idee' })).toEqual(['winter']);
});

it('brings back each older highlight in turn, one a day, once there are five', async () => {
  const { store } = await open();
  const today = '2027-01-10';
  await store.write(async (writer) => {
    await mark(writer, 'fourth', 'b', 1);
    await mark(writer, 'of a later year', 'b', 2, 'yellow', dateOn('2028-01-01').getTime());
  });
  expect(await getDailyHighlight(store.db, today, null)).toBeNull();

  await store.write((writer) => mark(writer, 'fifth', 'b', 3));
  const shown = [];
  for (let day = today; shown.length < 6; day = addDays(day, 1)) {
    shown.push({ day, id: (await getDailyHighlight(store.db, day, shown.at(-1) ?? null)).id });
    expect((await getDailyHighlight(store.db, day, shown.at(-1))).id).toBe(shown.at(-1).id);
  }
  expect(shown.map(({ id }) => id.split(' ')[0])).toEqual([
    'fifth',
    'foot',
    'fourth',
    'head',
    'winter',
    'fifth',
  ]);
});
