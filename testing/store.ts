import { savePosition } from '@/data/reading/positions';
import { endReading, startReading } from '@/data/reading/readings';
import { createStore } from '@/data/store';
import { nodeConnection } from './sqlite';

/** The real store on Node's SQLite. */
export async function openTestStore({ deviceId = 'device', now = undefined, path = undefined } = {}) {
  const store = createStore(nodeConnection(path), deviceId, now);
  await store.ready;
  return store;
}

/** The fields of a book's record and of its edition's, in one object. */
export const bookFields = (overrides = {}) => ({
  title: 'A Test Book',
  author: '',
  titleDirection: null,
  authorDirection: null,
  language: 'en',
  coverId: null,
  coverColor: null,
  editionId: null,
  gutenbergId: null,
  wanted: false,
  addedAt: 0,
  openedAt: null,
  deletedWith: [],
  format: 'epub',
  identifiers: [],
  fileBytes: 1000,
  totalPages: 100,
  mainEndPage: 100,
  sectionLengths: [150_000],
  ...overrides,
});

/** Writes a book whose edition and cover have its id. One with `openedAt` is being read, or was until `finishedAt`. */
export async function putBook(writer, id, { finishedAt = null, ...overrides } = {}) {
  const fields = bookFields({ editionId: id, coverId: overrides.coverColor ? id : null, ...overrides });
  await writer.put('edition', id, { ...fields, bookId: id });
  await writer.put('book', id, fields);
  if (fields.openedAt !== null) await startReading(writer, id, fields.openedAt);
  if (finishedAt !== null) await endReading(writer, id, 'finished', finishedAt);
}

/** A place in the edition that has the book's id. */
export const spotIn = (bookId, overrides = {}) => ({
  editionId: bookId,
  locator: 'epubcfi(/6/2!/4/2)',
  page: 1,
  chapter: '',
  text: '',
  lastLines: '',
  ...overrides,
});

export const putPosition = (writer, bookId, { updatedAt = 0, ...overrides } = {}) =>
  savePosition(writer, bookId, spotIn(bookId, overrides), [], updatedAt);
