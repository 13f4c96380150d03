import { copyFileSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { generatedBookId } from '@testing/reading-history';
import { nodeConnection } from '@testing/sqlite';
import { openTestStore } from '@testing/store';
import { getHighlight } from './highlights/highlights';
import { getBook } from './library/books';
import { getUnsent } from './sync/outgoing';

const STAMP = 'f00000000000-0000-newer';

it('takes up the records and fields that format 1 had kept without knowing them, and passes on the rest', async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'take-up-')), 'library.db');
  copyFileSync('testing/formats/v1/library.db', path);
  const [old, bookId] = [nodeConnection(path), generatedBookId(3)];
  const keep = (entity, id, fields) => {
    const stamps = Object.fromEntries(Object.keys(fields).map((field) => [field, STAMP]));
    return old.execute('INSERT INTO foreignRecord VALUES (?, ?, NULL)', [
      `${entity}:${id}`,
      JSON.stringify({ entity, id, fields, stamps }),
    ]);
  };
  const keepField = (table, id, field, value) =>
    old.execute(`UPDATE ${table} SET extra = ?, stamps = json_set(stamps, '$.${field}', ?) WHERE id = ?`, [
      JSON.stringify({ [field]: value, glow: 1 }),
      STAMP,
      id,
    ]);
  await keep('reading', `${bookId}:9e15`, {
    bookId,
    rank: 9e15,
    startedAt: 1,
    outcome: 'setAside',
    deleted: false,
  });
  await keep('hologram', 'one', { size: 2, deleted: false });
  await keepField('book', bookId, 'paperPages', 412);
  await keepField('highlight', 'highlight-0', 'meaning', 'a kept word');
  await old.execute("UPDATE highlight SET unsent = '1' WHERE id = 'highlight-2'");
  await old.close();

  const store = await openTestStore({ path });
  expect(await getBook(store.db, bookId)).toMatchObject({
    status: 'setAside',
    paperPages: 412,
    totalPages: 320,
  });
  expect((await getHighlight(store.db, 'highlight-0')).meaning).toBe('a kept word');
  expect(await store.write((writer) => writer.stamped('highlight', 'highlight-0'))).toMatchObject({
    fields: { glow: 1 },
    stamps: { meaning: STAMP },
  });
  expect(await store.db.selectFrom('foreignRecord').select('id').execute()).toEqual([{ id: 'hologram:one' }]);
  expect((await getUnsent(store.db, 100)).map(({ rowId }) => rowId)).toContain('highlight-2');

  await store.write((writer) => writer.update('book', bookId, { paperPages: 1 }));
  expect((await store.write((writer) => writer.stamped('book', bookId))).stamps.paperPages > STAMP).toBe(
    true,
  );
});
