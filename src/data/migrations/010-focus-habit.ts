import type { Migration } from './migration';
import { addColumns, recordTable } from './record-table';

export const focusHabit: Migration = [
  ...addColumns('focusSession', ['attention TEXT']),
  'CREATE INDEX focusSessionStart ON focusSession (start)',
  ...recordTable('thought', 'text TEXT NOT NULL, createdAt INTEGER NOT NULL'),
  'CREATE INDEX thoughtParked ON thought (createdAt) WHERE deleted = 0',
];
