/** Format 2: books apart from their files, readings, a position for each device, and anchors. */
import type { SqlConnection } from '@/platform/database/types';
import type { Migration } from './migration';
import { addColumns, recordTable } from './record-table';

/** Moves a table's records among those that wait to be taken up, which also turns them into the new format. */
const setAside = (entity: string) => async (sql: SqlConnection) => {
  for (const { id, deleted, stamps, extra, unsent: _, ...columns } of await sql.execute(
    `SELECT * FROM ${entity}`,
  )) {
    const fields: Record<string, unknown> = {
      ...JSON.parse(String(extra)),
      ...columns,
      deleted: deleted === 1,
    };
    for (const list of ['sectionLengths', 'deletedWith'])
      if (list in columns) fields[list] = JSON.parse(String(columns[list]));
    const packed: Record<string, string> = JSON.parse(String(stamps));
    const unpacked = Object.fromEntries(
      Object.keys(fields).map((field) => [field, packed[field] ?? packed['*']]),
    );
    await sql.execute("INSERT INTO foreignRecord VALUES (?, ?, '0')", [
      `format1:${entity}:${id}`,
      JSON.stringify({ entity, id, fields, stamps: unpacked }),
    ]);
  }
  await sql.execute(`DROP TABLE ${entity}`);
};

const ANCHOR = ['editionId TEXT', 'pageLabel TEXT', 'pagesBefore REAL'];
const CONTEXT = [`"before" TEXT NOT NULL DEFAULT ''`, `"after" TEXT NOT NULL DEFAULT ''`];

export const editions: Migration = [
  setAside('book'),
  setAside('finish'),
  ...recordTable(
    'book',
    `title TEXT NOT NULL, author TEXT NOT NULL, titleDirection TEXT, authorDirection TEXT, language TEXT,
     coverId TEXT, coverColor TEXT, editionId TEXT, paperPages INTEGER, gutenbergId INTEGER, wanted INTEGER NOT NULL,
     addedAt INTEGER NOT NULL, openedAt INTEGER, firstRank INTEGER NOT NULL, deletedWith TEXT NOT NULL,
     removedWith TEXT NOT NULL,
     openedStamp TEXT AS (iif(openedAt IS NULL, NULL, coalesce(stamps ->> 'openedAt', stamps ->> '$."*"'))) STORED`,
  ),
  'CREATE INDEX bookOpened ON book (openedStamp) WHERE deleted = 0',
  'CREATE INDEX bookWanted ON book (wanted, addedAt) WHERE deleted = 0',
  'CREATE INDEX bookAdded ON book (addedAt) WHERE deleted = 0',
  'CREATE INDEX bookGutenberg ON book (gutenbergId) WHERE gutenbergId IS NOT NULL',
  ...recordTable(
    'edition',
    `bookId TEXT NOT NULL, format TEXT NOT NULL, fileBytes INTEGER NOT NULL, totalPages INTEGER NOT NULL,
     mainEndPage INTEGER NOT NULL, identifiers TEXT NOT NULL, sectionLengths TEXT NOT NULL`,
  ),
  'CREATE INDEX editionBook ON edition (bookId)',
  ...recordTable(
    'reading',
    `bookId TEXT NOT NULL, rank INTEGER NOT NULL, startedAt INTEGER, outcome TEXT, endedAt INTEGER, endDay TEXT,
     rating INTEGER, closingLine TEXT NOT NULL`,
  ),
  'CREATE INDEX readingBook ON reading (bookId, rank, outcome) WHERE deleted = 0',
  'CREATE INDEX readingEnd ON reading (outcome, endedAt) WHERE deleted = 0',

  ...addColumns('position', [
    ...ANCHOR,
    ...CONTEXT,
    "bookId TEXT NOT NULL DEFAULT ''",
    "text TEXT NOT NULL DEFAULT ''",
    "seen TEXT NOT NULL DEFAULT '[]'",
    `stamp TEXT AS (coalesce(stamps ->> 'locator', stamps ->> '$."*"'))`,
  ]),
  'UPDATE position SET bookId = id, editionId = id, text = lastLines',
  'CREATE INDEX positionBook ON position (bookId, stamp) WHERE deleted = 0',
  ...addColumns('bookmark', [...ANCHOR, ...CONTEXT]),
  'UPDATE bookmark SET editionId = bookId',
  ...addColumns('highlight', [...ANCHOR, "meaning TEXT NOT NULL DEFAULT ''"]),
  'UPDATE highlight SET editionId = bookId',

  // "Back to page n" was a locator and a page. It becomes the way back in the memory of a sitting.
  `UPDATE meta SET key = 'sitting:' || substr(key, 8), value = json_object(
     'way', json_object(
       'origin', json_patch(json_object('editionId', substr(key, 8), 'chapter', '', 'text', '', 'lastLines', ''), value),
       'turns', 1, 'recent', json_array()),
     'offer', NULL, 'seen', json_array(), 'pageTimes', json_array())
   WHERE key LIKE 'return:%' AND json_valid(value)`,
  'DROP INDEX sessionSpeed',
  'ALTER TABLE session RENAME COLUMN format TO layout',
  ...addColumns('session', [
    "deviceId TEXT NOT NULL DEFAULT ''",
    'lastTurnAt INTEGER',
    "pagesByDay TEXT NOT NULL DEFAULT '{}'",
  ]),
  `UPDATE session SET layout = iif(layout = 'pdf', 'fixed', 'flowing'), deviceId = substr(stamps ->> '$."*"', 19)`,
  'CREATE INDEX sessionSpeed ON session (layout, start) WHERE pacedPages > 1',
  'CREATE INDEX sessionDevice ON session (deviceId, start)',
];
