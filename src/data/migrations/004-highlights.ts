import { recordTable } from './record-table';

export const highlights: string[] = [
  ...recordTable(
    'highlight',
    `bookId TEXT NOT NULL, locator TEXT NOT NULL, page INTEGER NOT NULL, chapter TEXT NOT NULL,
     text TEXT NOT NULL, "before" TEXT NOT NULL, "after" TEXT NOT NULL, labelId TEXT NOT NULL,
     note TEXT NOT NULL, noteReplaces TEXT NOT NULL, createdAt INTEGER NOT NULL`,
  ),
  'CREATE INDEX highlightBook ON highlight (bookId, page) WHERE deleted = 0',
  // Its rowid is the highlight's. SQLite can't fold text as a search does, so changes wait in a queue for the app.
  "CREATE VIRTUAL TABLE highlightSearch USING fts5 (folded, tokenize = 'trigram case_sensitive 1')",
  'CREATE TABLE highlightQueue (highlight INTEGER PRIMARY KEY)',
  `CREATE TRIGGER highlightAdded AFTER INSERT ON highlight
   BEGIN INSERT INTO highlightQueue VALUES (new.rowid) ON CONFLICT DO NOTHING; END`,
  `CREATE TRIGGER highlightChanged AFTER UPDATE OF text, note, deleted ON highlight
   BEGIN INSERT INTO highlightQueue VALUES (new.rowid) ON CONFLICT DO NOTHING; END`,
  ...recordTable('label', 'name TEXT NOT NULL'),
];
