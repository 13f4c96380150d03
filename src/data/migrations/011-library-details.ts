/** Series, sort names, subjects and descriptions, and the indexes that find books and highlights by them. */
import type { Migration } from './migration';
import { addColumns } from './record-table';

const changed = (columns: string[]): string =>
  columns.map((column) => `old.${column} IS NOT new.${column}`).join(' OR ');

/** Until the app has renewed a row, the book is sorted and found by its names as they stand. */
const indexRow = (book: string): string =>
  `${book}.id, lower(${book}.title), lower(${book}.author), lower(${book}.series), lower(${book}.title || ' ' || ${book}.author), 1`;
const MARK_STALE = `INSERT INTO bookIndex VALUES (${indexRow('new')}) ON CONFLICT DO UPDATE SET stale = 1;`;
/** A highlight is also found by its book's title and author. */
const QUEUE_HIGHLIGHTS = `INSERT INTO highlightQueue SELECT rowid FROM highlight WHERE bookId = new.id AND deleted = 0
  ON CONFLICT DO NOTHING;`;

export const libraryDetails: Migration = [
  ...addColumns('book', [
    "series TEXT NOT NULL DEFAULT ''",
    'seriesNumber REAL',
    "titleSort TEXT NOT NULL DEFAULT ''",
    "authorSort TEXT NOT NULL DEFAULT ''",
    "subjects TEXT NOT NULL DEFAULT '[]'",
    "description TEXT NOT NULL DEFAULT ''",
    'detailsFrom TEXT',
  ]),
  'CREATE INDEX bookUndescribed ON book (addedAt) WHERE deleted = 0 AND detailsFrom IS NOT editionId',

  `CREATE TABLE bookIndex (
    bookId TEXT PRIMARY KEY NOT NULL, titleKey TEXT NOT NULL, authorKey TEXT NOT NULL, seriesKey TEXT NOT NULL,
    folded TEXT NOT NULL, stale INTEGER NOT NULL
  )`,
  'CREATE INDEX bookIndexTitle ON bookIndex (titleKey)',
  'CREATE INDEX bookIndexAuthor ON bookIndex (authorKey, seriesKey)',
  'CREATE INDEX bookIndexSeries ON bookIndex (seriesKey)',
  'CREATE INDEX bookIndexStale ON bookIndex (stale) WHERE stale = 1',
  `INSERT INTO bookIndex SELECT ${indexRow('book')} FROM book`,
  `CREATE TRIGGER bookAddedToIndex AFTER INSERT ON book BEGIN ${MARK_STALE} ${QUEUE_HIGHLIGHTS} END`,
  `CREATE TRIGGER bookDescribed AFTER UPDATE ON book
   WHEN ${changed(['title', 'author', 'language', 'series', 'titleSort', 'authorSort', 'subjects'])}
   BEGIN ${MARK_STALE} END`,
  `CREATE TRIGGER bookRenamed AFTER UPDATE ON book WHEN ${changed(['title', 'author'])} BEGIN ${QUEUE_HIGHLIGHTS} END`,

  'INSERT OR IGNORE INTO highlightQueue SELECT rowid FROM highlight WHERE deleted = 0',
  'CREATE INDEX highlightLabel ON highlight (labelId, bookId, page) WHERE deleted = 0',
  "CREATE INDEX highlightKeptWord ON highlight (bookId, page) WHERE deleted = 0 AND meaning != ''",
];
