import { sql } from 'kysely';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { nodeConnection } from '@testing/sqlite';
import { bookFields, openTestStore, spotIn } from '@testing/store';
import { getBook } from './library/books';
import { entities } from './schema';
import { createStore } from './store';

const stamped = (store, entity, id) => store.write((writer) => writer.stamped(entity, id));
const position = { ...spotIn('b'), bookId: 'b', updatedAt: 1 };

it('has a column for every field of every entity', async () => {
  const { db } = await openTestStore();
  for (const [name, { fields }] of Object.entries(entities)) {
    const { rows } = await sql`SELECT name FROM pragma_table_info(${name})`.execute(db);
    const columns = rows.map((column) => column.name);
    expect(columns).toEqual(expect.arrayContaining(Object.keys(fields)));
  }
});

it('stamps only the fields that change', async () => {
  const store = await openTestStore();
  await store.write((writer) => writer.put('shelf', 's', { name: 'Summer', sortKey: 'a0' }));
  const before = await stamped(store, 'shelf', 's');
  await store.write((writer) => writer.put('shelf', 's', { name: 'Winter', sortKey: 'a0' }));
  const after = await stamped(store, 'shelf', 's');
  expect(after.stamps.name > before.stamps.name).toBe(true);
  expect(after.stamps).toEqual({ ...before.stamps, name: after.stamps.name });
});

it('stamps a position as a whole', async () => {
  const store = await openTestStore();
  await store.write((writer) => writer.put('position', 'b', position));
  await store.write((writer) => writer.put('position', 'b', { ...position, locator: 'b' }));
  expect(new Set(Object.values((await stamped(store, 'position', 'b')).stamps)).size).toBe(1);
});

it('keeps a tombstone, and revives the record with its edits when it is seeded again', async () => {
  const store = await openTestStore();
  await store.write(async (writer) => {
    await writer.seed('book', 'b', bookFields());
    await writer.update('book', 'b', { title: 'Corrected' });
    await writer.remove('book', 'b');
  });
  expect(await getBook(store.db, 'b')).toBeNull();
  expect((await stamped(store, 'book', 'b')).fields.deleted).toBe(true);
  await store.write((writer) => writer.seed('book', 'b', bookFields()));
  expect(await getBook(store.db, 'b')).toMatchObject({ id: 'b', title: 'Corrected' });
});

it('stamps a seeded value below an edit made long before it', async () => {
  const early = await openTestStore({ deviceId: 'a', now: () => Date.parse('1980-01-01') });
  const late = await openTestStore({ deviceId: 'b' });
  await early.write((writer) => writer.put('book', 'b', bookFields()));
  await late.write((writer) => writer.seed('book', 'b', bookFields()));
  const [edit, seed] = [await stamped(early, 'book', 'b'), await stamped(late, 'book', 'b')];
  expect(seed.stamps.title < edit.stamps.title).toBe(true);
  expect(seed.stamps.deleted > edit.stamps.deleted).toBe(true);
});

it('stamps later than before after a relaunch with the clock set back', async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'store-')), 'library.db');
  const stamps = [];
  for (const time of [9000, 1000]) {
    const store = await openTestStore({ path, now: () => time });
    await store.write((writer) => writer.put('label', 'yellow', { name: `at ${time}` }));
    stamps.push((await stamped(store, 'label', 'yellow')).stamps.name);
    await store.close();
  }
  expect(stamps[1] > stamps[0]).toBe(true);
});

it('keeps the fields of a newer version through an edit', async () => {
  const store = await openTestStore();
  const stamp = 'f00000000000-0000-other';
  const record = {
    entity: 'label',
    id: 'yellow',
    fields: { name: 'Idea', glow: { size: 2 }, deleted: false },
    stamps: { name: stamp, glow: stamp, deleted: stamp },
  };
  await store.write((writer) => writer.adopt('label', record, { unsent: false }));
  await store.write((writer) => writer.update('label', 'yellow', { name: 'Thought' }));
  const after = await stamped(store, 'label', 'yellow');
  expect(after.fields).toEqual({ ...record.fields, name: 'Thought' });
  expect(after.stamps.glow).toBe(stamp);
  expect(after.stamps.name > stamp).toBe(true);
});

it('writes nothing of a transaction that fails, and tells no one', async () => {
  const store = await openTestStore();
  const changes = [];
  store.subscribe((change) => changes.push(change));
  const writing = store.write(async (writer) => {
    await writer.put('position', 'b', position);
    await writer.put('shelf', 's', { name: '', sortKey: 'a0' });
  });
  await expect(writing).rejects.toThrow(/length/);
  expect(await stamped(store, 'position', 'b')).toBeNull();
  expect(changes).toEqual([]);
});

it('refuses a database from a newer version', async () => {
  const connection = nodeConnection();
  await connection.execute('PRAGMA user_version = 999');
  await expect(createStore(connection, 'a').ready).rejects.toMatchObject({ reason: 'newerVersion' });
});

it('never shows a read the half of a transaction, and keeps the order in which they were asked', async () => {
  const store = await openTestStore();
  const names = async () =>
    (await store.db.selectFrom('label').select('name').execute()).map(({ name }) => name);
  const rename = (name) =>
    store.write(async (writer) => {
      for (const id of ['yellow', 'blue'])
        await writer.put('label', id, { name }).then(() => new Promise((resolve) => setTimeout(resolve)));
    });
  await rename('first');
  const before = names();
  await Promise.resolve();
  const renaming = rename('second');
  await new Promise((resolve) => setTimeout(resolve));
  const [during] = await Promise.all([names(), renaming, store.close()]);
  expect([await before, during]).toEqual([
    ['first', 'first'],
    ['second', 'second'],
  ]);
});

it('refuses reads and writes once it is closed, where a browser would leave them unanswered', async () => {
  const real = nodeConnection();
  let closed = false;
  const connection = {
    execute: (...given) => (closed ? new Promise(() => {}) : real.execute(...given)),
    close: async () => void (closed = true),
  };
  const store = createStore(connection, 'a');
  await getBook(store.db, 'b');
  await store.close();
  await expect(getBook(store.db, 'b')).rejects.toThrow('closed');
  await expect(store.write((writer) => writer.put('label', 'blue', { name: '' }))).rejects.toThrow('closed');
});
