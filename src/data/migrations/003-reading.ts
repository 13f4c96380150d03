import { recordTable } from './record-table';

export const reading: string[] = [
  ...recordTable(
    'position',
    `locator TEXT NOT NULL, page INTEGER NOT NULL, chapter TEXT NOT NULL, lastLines TEXT NOT NULL,
     updatedAt INTEGER NOT NULL`,
  ),
  ...recordTable(
    'bookmark',
    `bookId TEXT NOT NULL, locator TEXT NOT NULL, page INTEGER NOT NULL, chapter TEXT NOT NULL,
     text TEXT NOT NULL, createdAt INTEGER NOT NULL`,
  ),
  'CREATE INDEX bookmarkBook ON bookmark (bookId, page)',
];
