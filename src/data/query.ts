import type { Db, TableName } from './schema';

/** A read that names the tables it depends on, so that a screen can follow it as they change. */
export type Query<Args extends unknown[], Result> = ((db: Db, ...args: Args) => Promise<Result>) & {
  readonly id: number;
  readonly tables: readonly TableName[];
};

let lastId = 0;

/** Give null for nothing found, never undefined. */
export function query<Args extends unknown[], Result>(
  tables: readonly TableName[],
  run: (db: Db, ...args: Args) => Promise<Result>,
): Query<Args, Result> {
  return Object.assign(run, { id: ++lastId, tables });
}
