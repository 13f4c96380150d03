import { recordTable } from './record-table';

export const library: string[] = [
  ...recordTable(
    'book',
    `format TEXT NOT NULL, title TEXT NOT NULL, author TEXT NOT NULL, titleDirection TEXT, authorDirection TEXT,
     language TEXT, coverColor TEXT, fileBytes INTEGER NOT NULL, totalPages INTEGER NOT NULL,
     mainEndPage INTEGER NOT NULL, gutenbergId INTEGER, status TEXT NOT NULL, addedAt INTEGER NOT NULL,
     openedAt INTEGER, startedAt INTEGER, finishedAt INTEGER, sectionLengths TEXT NOT NULL,
     deletedWith TEXT NOT NULL`,
  ),
  'CREATE INDEX bookOpened ON book (openedAt) WHERE deleted = 0',
  'CREATE INDEX bookWanted ON book (status, addedAt) WHERE deleted = 0',
  'CREATE INDEX bookFinished ON book (status, finishedAt) WHERE deleted = 0',
  'CREATE INDEX bookAdded ON book (addedAt) WHERE deleted = 0',
  'CREATE INDEX bookGutenberg ON book (gutenbergId) WHERE gutenbergId IS NOT NULL',
  ...recordTable(
    'finish',
    'bookId TEXT NOT NULL, startedAt INTEGER, finishedAt INTEGER NOT NULL, day TEXT NOT NULL',
  ),
  'CREATE INDEX finishBook ON finish (bookId)',
  'CREATE INDEX finishDay ON finish (day)',
  ...recordTable('shelf', 'name TEXT NOT NULL, sortKey TEXT NOT NULL'),
  ...recordTable('shelfBook', 'shelfId TEXT NOT NULL, bookId TEXT NOT NULL, sortKey TEXT NOT NULL'),
  'CREATE INDEX shelfBookOrder ON shelfBook (shelfId, sortKey) WHERE deleted = 0',
  'CREATE INDEX shelfBookBook ON shelfBook (bookId)',
];
