import { recordTable } from './record-table';

/** Keeps `hourTotal` equal to the sum of a table's slices, however a record got there. */
function totalTriggers(table: string, msColumn: string): string[] {
  const apply = (row: 'new' | 'old', sign: '+' | '-') => `
    INSERT INTO hourTotal (day, hour, pages, ${msColumn})
    SELECT value ->> 'day', value ->> 'hour', ${sign}(value ->> 'pages'), ${sign}(value ->> 'ms')
    FROM json_each(${row}.slices) WHERE ${row}.deleted = 0
    ON CONFLICT DO UPDATE SET pages = pages + excluded.pages, ${msColumn} = ${msColumn} + excluded.${msColumn};`;
  return [
    `CREATE TRIGGER ${table}Added AFTER INSERT ON ${table} BEGIN ${apply('new', '+')} END`,
    `CREATE TRIGGER ${table}Changed AFTER UPDATE OF slices, deleted ON ${table}
     BEGIN ${apply('new', '+')} ${apply('old', '-')} END`,
  ];
}

export const stats: string[] = [
  ...recordTable(
    'session',
    `bookId TEXT NOT NULL, format TEXT NOT NULL, start INTEGER NOT NULL, "end" INTEGER NOT NULL,
     pagesRead INTEGER NOT NULL, pacedPages INTEGER NOT NULL, pacedMs INTEGER NOT NULL, slices TEXT NOT NULL`,
  ),
  'CREATE INDEX sessionBook ON session (bookId, start)',
  'CREATE INDEX sessionEnd ON session ("end")',
  'CREATE INDEX sessionSpeed ON session (format, start) WHERE pacedPages > 0',
  `CREATE TABLE hourTotal (
    day TEXT NOT NULL, hour INTEGER NOT NULL, pages INTEGER NOT NULL,
    readingMs INTEGER NOT NULL DEFAULT 0, focusMs INTEGER NOT NULL DEFAULT 0, PRIMARY KEY (day, hour)
  ) WITHOUT ROWID`,
  ...totalTriggers('session', 'readingMs'),
  ...totalTriggers('focusSession', 'focusMs'),
];
