/** The one place that writes and stamps records. A writer lives for one transaction. */
import { CompiledQuery } from 'kysely';
import * as v from 'valibot';
import type { StampedRecord } from '@/domain/record';
import { ABSENT_STAMP, isEdit, seedAfter, type Stamp } from '@/domain/stamp';
import { decode, toRow, toStampedRecord } from './codec';
import type { Entity } from './entity';
import {
  entities,
  type Db,
  type EntityName,
  type Fields,
  type Input,
  type Row,
  type Stored,
  type TableName,
} from './schema';

export interface Clock {
  readonly deviceId: string;
  /** For a value that nobody chose. */
  seed(): Stamp;
  next(): Stamp;
  /** Makes every later stamp beat this one. */
  witness(stamp: Stamp): void;
}

const same = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

export class Writer {
  readonly touched = new Set<TableName>();
  /** Whether this transaction made a change that sync has to send. */
  hasUnsent = false;
  remote = false;
  /** Rows that `preload` has read, by `entity:id`, until they are written. Undefined where there is none. */
  private readonly preloaded = new Map<string, object | undefined>();

  constructor(
    /** For reading within the transaction, and for writing tables that don't sync (then call `touch`). */
    readonly db: Db,
    private readonly clock: Clock,
  ) {}

  get deviceId(): string {
    return this.clock.deviceId;
  }

  /** Tells live queries that a table changed. */
  touch(table: TableName): void {
    this.touched.add(table);
  }

  /** Reads many records at once that are about to be changed one by one, which would otherwise wait for SQLite each time. */
  async preload(entity: EntityName, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const query = CompiledQuery.raw(
      `SELECT * FROM "${entity}" WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
    const { rows } = await this.db.executeQuery<Row<EntityName>>(query);
    for (const id of ids) this.preloaded.set(`${entity}:${id}`, undefined);
    for (const row of rows) this.preloaded.set(`${entity}:${row.id}`, row);
  }

  /** A record that exists and is not deleted. */
  async get<Name extends EntityName>(entity: Name, id: string): Promise<Stored<Name> | null> {
    const row = await this.row(entity, id);
    return row && !row.deleted ? decode(entity, row) : null;
  }

  /** A record with its stamps, deleted or not. */
  async stamped(entity: EntityName, id: string): Promise<StampedRecord | null> {
    const row = await this.row(entity, id);
    return row ? toStampedRecord(entity, row) : null;
  }

  /** Creates, overwrites or revives a record. Only the fields that change get a new stamp. */
  async put<Name extends EntityName>(entity: Name, id: string, fields: Input<Name>): Promise<void> {
    await this.change(entity, id, await this.stamped(entity, id), {
      ...withDefaults(entity, fields),
      deleted: false,
    });
  }

  /** Changes some fields of a record, if there is one. It does not revive a deleted record. */
  async update<Name extends EntityName>(
    entity: Name,
    id: string,
    fields: Partial<Fields<Name>>,
  ): Promise<void> {
    const known = await this.stamped(entity, id);
    if (known) await this.change(entity, id, known, fields);
  }

  /** As `update`, for fields that only make sense together: all get one new stamp, changed or not. */
  async updateTogether<Name extends EntityName>(
    entity: Name,
    id: string,
    fields: Partial<Fields<Name>>,
  ): Promise<void> {
    const known = await this.stamped(entity, id);
    if (known) await this.restamp(entity, known, checked(entity, fields));
  }

  /**
   * Creates or revives a record from values that nobody chose, so that an edit on any device beats them.
   * Only its being there is stamped as a change.
   */
  async seed<Name extends EntityName>(entity: Name, id: string, defaults: Input<Name>): Promise<void> {
    const known = await this.stamped(entity, id);
    if (known) return this.change(entity, id, known, { deleted: false });
    const [fields, stamp] = [checked(entity, withDefaults(entity, defaults)), this.clock.seed()];
    this.clock.witness(stamp);
    const stamps = Object.fromEntries(Object.keys(fields).map((field) => [field, stamp]));
    await this.restamp(entity, { entity, id, fields, stamps }, { deleted: false });
  }

  /** Changes the fields that nobody has chosen, so that an edit on any device still beats them. Tells whether any changed. */
  async suggest<Name extends EntityName>(
    entity: Name,
    id: string,
    fields: Partial<Fields<Name>>,
  ): Promise<boolean> {
    const known = await this.stamped(entity, id);
    if (!known) return false;
    const stampOf = (field: string) => known.stamps[field] || ABSENT_STAMP;
    const changed = Object.entries(checked(entity, fields)).filter(
      ([field, value]) => !isEdit(stampOf(field)) && !same(known.fields[field], value),
    );
    for (const [field, value] of changed) {
      known.stamps[field] = seedAfter(stampOf(field), this.deviceId);
      known.fields[field] = value;
    }
    if (changed.length > 0) await this.save(entity, known, this.clock.next());
    return changed.length > 0;
  }

  /** Leaves a tombstone. */
  async remove(entity: EntityName, id: string): Promise<void> {
    const known = await this.stamped(entity, id);
    if (known) await this.change(entity, id, known, { deleted: true });
  }

  /** Stores a record that was merged with another device's, keeping its stamps. */
  async adopt(entity: EntityName, record: StampedRecord, { unsent }: { unsent: boolean }): Promise<void> {
    this.remote = true;
    Object.values(record.stamps).forEach((stamp) => this.clock.witness(stamp));
    await this.save(entity, record, unsent ? this.clock.next() : null);
  }

  /** Undoes a deletion. */
  async revive(entity: EntityName, id: string): Promise<void> {
    const known = await this.stamped(entity, id);
    if (known) await this.change(entity, id, known, { deleted: false });
  }

  private async change(
    entity: EntityName,
    id: string,
    known: StampedRecord | null,
    fields: object,
  ): Promise<void> {
    const record = known ?? { entity, id, fields: {}, stamps: {} };
    const changed = Object.entries(checked(entity, fields)).filter(
      ([field, value]) => !same(record.fields[field], value),
    );
    if (changed.length === 0) return;
    const { atomic }: Entity = entities[entity];
    await this.restamp(entity, record, { ...(atomic && record.fields), ...Object.fromEntries(changed) });
  }

  private async restamp(entity: EntityName, record: StampedRecord, fields: object): Promise<void> {
    const stamp = this.clock.next();
    const stamps = {
      ...record.stamps,
      ...Object.fromEntries(Object.keys(fields).map((field) => [field, stamp])),
    };
    await this.save(entity, { ...record, fields: { ...record.fields, ...fields }, stamps }, stamp);
  }

  // Every page turn passes through these two, so they skip the query builder.
  private async row<Name extends EntityName>(entity: Name, id: string): Promise<Row<Name> | undefined> {
    const key = `${entity}:${id}`;
    if (this.preloaded.has(key)) return this.preloaded.get(key) as Row<Name> | undefined;
    const query = CompiledQuery.raw(`SELECT * FROM "${entity}" WHERE id = ?`, [id]);
    return (await this.db.executeQuery<Row<Name>>(query)).rows[0];
  }

  private async save(entity: EntityName, record: StampedRecord, unsent: Stamp | null): Promise<void> {
    this.preloaded.delete(`${entity}:${record.id}`);
    const row = toRow(entity, record, unsent);
    const names = Object.keys(row).map((name) => `"${name}"`);
    const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
    const sql = `INSERT INTO "${entity}" (${names}) VALUES (${names.map(() => '?')})
      ON CONFLICT (id) DO UPDATE SET ${updates}`;
    await this.db.executeQuery(CompiledQuery.raw(sql, Object.values(row)));
    this.touch(entity);
    this.hasUnsent ||= unsent !== null;
  }
}

function withDefaults(entity: EntityName, given: object): object {
  const schemas: v.ObjectEntries = entities[entity].fields;
  const values: Record<string, unknown> = { ...given };
  for (const [field, schema] of Object.entries(schemas))
    if (values[field] === undefined) values[field] = v.getDefault(schema);
  return values;
}

/** The entity's own fields among those given, and `deleted`. Throws on a value that breaks a field's rule. */
function checked(entity: EntityName, given: object): Record<string, unknown> {
  const schemas: v.ObjectEntries = { ...entities[entity].fields, deleted: v.boolean() };
  return Object.fromEntries(
    Object.entries(given).flatMap(([field, value]) => {
      const schema = schemas[field];
      return schema && value !== undefined ? [[field, v.parse(schema, value)]] : [];
    }),
  );
}
