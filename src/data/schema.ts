import type { Kysely } from 'kysely';
import type { Stamp } from '@/domain/stamp';
import type { FieldsOf, InputOf } from './entity';
import { focusEntities } from './focus/entities';
import { highlightEntities } from './highlights/entities';
import { libraryEntities } from './library/entities';
import { readingEntities } from './reading/entities';
import { settingEntities } from './settings/entities';
import { statsEntities } from './stats/entities';
import { subscriptionEntities } from './subscription/entities';

/** Everything that syncs. Each entity has a table of its name. */
export const entities = {
  ...libraryEntities,
  ...readingEntities,
  ...highlightEntities,
  ...statsEntities,
  ...focusEntities,
  ...settingEntities,
  ...subscriptionEntities,
};

export type EntityName = keyof typeof entities;
export type Fields<Name extends EntityName> = FieldsOf<(typeof entities)[Name]>;
export type Input<Name extends EntityName> = InputOf<(typeof entities)[Name]>;
/** A record as the app uses it. */
export type Stored<Name extends EntityName> = Fields<Name> & { id: string };

/** SQLite holds a boolean as 0 or 1, and a list or an object as JSON. */
type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;

export interface RecordColumns {
  id: string;
  deleted: number;
  /** JSON: the stamp of each field, with `*` for all fields not named. */
  stamps: string;
  /** JSON: fields that a newer version of the app wrote, kept so that they sync on. */
  extra: string | null;
  /** The stamp of the last change made here, until sync has sent the record. */
  unsent: string | null;
}

export type Row<Name extends EntityName> = RecordColumns & {
  [Field in keyof Fields<Name>]: Column<Fields<Name>[Field]>;
};

/** Tables that don't sync. The module that owns one adds it here by declaration merging. */
export interface LocalTables {
  meta: { key: string; value: string };
}

/** Columns that SQLite works out from a record's stamps, so that rows can be ordered by them. */
interface StampColumns {
  book: { openedStamp: Stamp | null };
  position: { stamp: Stamp };
}

export type Tables = { [Name in EntityName]: Row<Name> } & StampColumns & LocalTables;
export type TableName = keyof Tables;
export type Db = Kysely<Tables>;
