/** Books that turned out to be one. */
import type { Migration } from './migration';
import { addColumns } from './record-table';

export const joinedBooks: Migration = [
  ...addColumns('book', ['joinedTo TEXT', 'joinedAtRank INTEGER NOT NULL DEFAULT 0']),
  'CREATE INDEX bookJoined ON book (joinedTo) WHERE joinedTo IS NOT NULL',
  'CREATE INDEX bookEdition ON book (editionId) WHERE deleted = 0',
];
