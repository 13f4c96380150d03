import { recordTable } from './record-table';

export const highlights: string[] = [
  ...recordTable(
    'highlight',
    `bookId TEXT NOT NULL, locator TEXT NOT NULL, page INTEGER NOT NULL, chapter TEXT NOT NULL,
     text TEXT NOT NULL, "before" TEXT NOT NULL, "after" TEXT NOT NULL, labelId TEXT NOT NULL,
     note TEXT NOT NULL, noteReplaces TEXT NOT NULL, createdAt INTEGER NOT NULL`,
  ),
  'CREATE INDEX highlightBook ON highlight (bookId, page) WHERE deleted = 0',
  ...recordTable('label', 'name TEXT NOT NULL'),
];
