import { recordTable } from './record-table';

export const focus: string[] = recordTable(
  'focusSession',
  'bookId TEXT, start INTEGER NOT NULL, "end" INTEGER NOT NULL, plannedMinutes INTEGER, slices TEXT NOT NULL',
);
