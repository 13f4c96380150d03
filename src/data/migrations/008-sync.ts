export const sync: string[] = [
  'CREATE TABLE foreignRecord (id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL, unsent TEXT)',
  'CREATE TABLE syncNote (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID',
];
