import { recordTable } from './record-table';

export const settings: string[] = [
  'CREATE TABLE meta (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID',
  ...recordTable('setting', 'value TEXT NOT NULL'),
];
