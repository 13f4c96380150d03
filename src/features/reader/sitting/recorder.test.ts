import { expect, it, vi } from 'vitest';
import { getBook } from '@/data/library/books';
import { getPosition } from '@/data/reading/positions';
import { getReadings, readAgain } from '@/data/reading/readings';
import { getBookTotals } from '@/data/stats/sessions';
import { openTestStore, putBook } from '@testing/store';
import { loadPast, Recorder } from '.';

vi.mock('@/platform/ids', () => ({ newId: () => crypto.randomUUID() }));
vi.mock('../../importing', () => ({ locateAnchors: async () => [] }));

const placeAt = (page) => ({
  locator: `page:${page}`,
  page,
  lastPage: page,
  pagesBefore: page - 1,
  pagesThrough: page,
  quote: { before: '', text: '', after: '' },
  lastLines: '',
  chapter: null,
  atEnd: page === 100,
});

async function library() {
  const store = await openTestStore();
  await store.write((writer) => putBook(writer, 'book'));
  return store;
}

async function sit(store, page = 1) {
  const [book, state, events] = [await getBook(store.db, 'book'), {}, []];
  const host = {
    store,
    show: (next) => (Object.assign(state, next), events.push(next.place?.page)),
    onFinished: () => events.push('celebration'),
    onFailedSave: () => events.push('failure'),
  };
  return {
    recorder: new Recorder(host, book, await loadPast(store, book), placeAt(page), false),
    state,
    events,
  };
}

it('shows each page of a run of turns only once it is saved', async () => {
  const store = await library();
  const { recorder, events } = await sit(store);
  await expect.poll(() => events).toEqual([1, 1]);
  store.subscribe(() => events.push('saved'));
  await Promise.all([2, 3].map((page) => recorder.moved(placeAt(page), 'forward')));
  expect(events).toEqual([1, 1, 'saved', 2, 'saved', 3]);
});

it('does not show a page that could not be written, and writes it with the next chance', async () => {
  const store = await library();
  const { recorder, state } = await sit(store);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_000 });
  vi.spyOn(store, 'write').mockRejectedValueOnce(new Error('disk I/O error'));
  await recorder.moved(placeAt(2), 'forward');
  await recorder.moved(placeAt(2), 'layout');
  expect(state).toMatchObject({ place: { page: 1 }, unsaved: true });

  await recorder.attend(false);
  vi.useRealTimers();
  expect(state).toMatchObject({ place: { page: 2 }, unsaved: false });
  expect([(await getPosition(store.db, 'book')).page, (await getBookTotals(store.db, 'book')).pages]).toEqual(
    [2, 1],
  );
});

it('finishes a book once for each reading of it', async () => {
  const store = await library();
  const celebrations = [];
  for (const again of [false, false, true]) {
    if (again) await store.write((writer) => readAgain(writer, 'book', Date.now()));
    const { recorder, events } = await sit(store, 99);
    await recorder.moved(placeAt(100), 'forward');
    await recorder.reachedEnd();
    await recorder.close();
    celebrations.push(events.filter((event) => event === 'celebration').length);
  }
  expect(celebrations).toEqual([1, 0, 1]);
  expect((await getReadings(store.db, 'book')).map(({ outcome }) => outcome)).toEqual([
    'finished',
    'finished',
  ]);
});

it('leaves the position as it is when a book is only opened, laid out anew and closed', async () => {
  const store = await library();
  await (await sit(store)).recorder.moved(placeAt(14), 'jump');
  const before = await getPosition(store.db, 'book');
  const { recorder, state } = await sit(store, 14);
  await recorder.moved(placeAt(13), 'layout');
  await recorder.close();
  expect(await getPosition(store.db, 'book')).toEqual(before);
  expect(state).toMatchObject({ place: { page: 13 }, movedTo: { page: 14 } });
});
