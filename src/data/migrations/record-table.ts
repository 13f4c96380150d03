/** The table of a synced entity. It has no foreign keys, since sync may bring a child before its parent. */
export function recordTable(name: string, columns: string): string[] {
  return [
    `CREATE TABLE "${name}" (
      id TEXT PRIMARY KEY NOT NULL,
      ${columns},
      deleted INTEGER NOT NULL,
      stamps TEXT NOT NULL,
      extra TEXT,
      unsent TEXT
    )`,
    `CREATE INDEX "${name}Unsent" ON "${name}" (unsent) WHERE unsent IS NOT NULL`,
  ];
}

export const addColumns = (table: string, columns: string[]): string[] =>
  columns.map((column) => `ALTER TABLE "${table}" ADD COLUMN ${column}`);
