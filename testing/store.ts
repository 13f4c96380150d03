import { createStore } from '@/data/store';
import { nodeConnection } from './sqlite';

/** The real store on Node's SQLite. */
export async function openTestStore({ deviceId = 'device', now = undefined, path = undefined } = {}) {
  const store = createStore(nodeConnection(path), deviceId, now);
  await store.ready;
  return store;
}

export const bookFields = (overrides = {}) => ({
  format: 'epub',
  title: 'A Test Book',
  author: '',
  titleDirection: null,
  authorDirection: null,
  language: 'en',
  coverColor: null,
  fileBytes: 1000,
  totalPages: 100,
  mainEndPage: 100,
  sectionLengths: [150_000],
  gutenbergId: null,
  status: 'none',
  addedAt: 0,
  openedAt: null,
  startedAt: null,
  finishedAt: null,
  deletedWith: [],
  ...overrides,
});
