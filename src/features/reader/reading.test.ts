import { expect, it, vi } from 'vitest';
import { bookFields, openTestStore } from '@testing/store';
import { Reading } from './reading';

vi.mock('@/platform/ids', () => ({ newId: () => crypto.randomUUID() }));

const placeAt = (page) => ({ locator: `page:${page}`, page, lastPage: page, lastLines: '', chapter: null });

it('shows each page of a run of turns only once it is saved', async () => {
  const store = await openTestStore();
  await store.write((writer) => writer.put('book', 'book', bookFields()));
  const listeners = {};
  const surface = {
    call: async () => ({ place: placeAt(1), direction: 'ltr' }),
    on: (name, listener) => (listeners[name] = listener),
  };
  const reading = new Reading({ store, surface }, { id: 'book', ...bookFields() });
  const events = [];
  store.subscribe(() => events.push('saved'));
  reading.state.subscribe(({ place }) => place && events.push(place.page));

  await reading.open({ url: 'book.epub' });
  for (const page of [2, 3]) listeners.moved({ place: placeAt(page), cause: 'forward' });
  await expect.poll(() => events).toEqual(['saved', 1, 'saved', 2, 'saved', 3]);
});
