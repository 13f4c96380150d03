import { copyFileSync, globSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getMarks } from '@/data/highlights/highlights';
import { getCurrentBook } from '@/data/library/books';
import { getList } from '@/data/library/lists';
import { getMemory, getPosition } from '@/data/reading/positions';
import { getMsPerPage } from '@/data/stats/sessions';
import { getStreak } from '@/data/stats/streak';
import { fromFormat1 } from '@/domain/format-1';
import { DEFAULT_PAGE_MS } from '@/domain/pace';
import { keyOf } from '@/domain/record';
import { generatedBookId } from '@testing/reading-history';
import { nodeConnection } from '@testing/sqlite';
import { openTestStore } from '@testing/store';
import { NotABackupError, restoreBackup } from './restore';
import { logTransport } from './log-transport';
import { memoryFiles, memoryFolder, openDevice, readable, recordsOf, sha256 } from './testing/stand-ins';

describe.each(globSync('testing/formats/v*'))('what %s stored', (folder) => {
  async function expectWhole(store) {
    const stored = JSON.parse(readFileSync(join(folder, 'records.json'), 'utf8'));
    const found = new Map((await recordsOf(store)).map((record) => [keyOf(record), record]));
    for (const record of stored.flatMap(fromFormat1)) expect(found.get(keyOf(record))).toMatchObject(record);
    expect(await store.db.selectFrom('foreignRecord').selectAll().execute()).toEqual([]);

    const statuses = async (list) => (await getList(store.db, list, -1)).map(({ status }) => status).sort();
    expect(await statuses('all')).toEqual(['finished', 'reading', 'reading', 'unread', 'unread']);
    expect([await statuses('finished'), await statuses('want')]).toEqual([['finished'], ['unread']]);
    const current = await getCurrentBook(store.db);
    expect(current).toMatchObject({ id: generatedBookId(3), edition: { format: 'epub', totalPages: 320 } });
    expect(await getPosition(store.db, current.id)).toMatchObject({
      editionId: current.id,
      chapter: 'Chapter 3',
    });
    expect((await getMarks(store.db, current.id)).highlights).toHaveLength(1);
    expect(await getMsPerPage(store.db, 'flowing')).not.toBe(DEFAULT_PAGE_MS);
    expect((await getStreak(store.db, '2027-01-06')).days).toBe(3);
  }

  it('opens whole as a database', async () => {
    const path = join(mkdtempSync(join(tmpdir(), 'format-')), 'library.db');
    copyFileSync(join(folder, 'library.db'), path);
    await expectWhole(await openTestStore({ path }));
  });

  it('opens whole as a sync folder', async () => {
    const cwd = join(folder, 'sync');
    const remote = new Map(globSync('*/*', { cwd }).map((path) => [path, readFileSync(join(cwd, path))]));
    const device = await openDevice('new', (local) =>
      logTransport('folder', memoryFolder(remote, local), () => 'next'),
    );
    await device.sync();
    await expectWhole(device.store);
  });

  it('opens whole as a backup, and not at all when that is cut short', async () => {
    const [store, local, bytes] = [
      await openTestStore(),
      memoryFiles(),
      readFileSync(join(folder, 'backup.zip')),
    ];
    await expect(restoreBackup(store, local, readable(bytes.subarray(0, 900)), () => {})).rejects.toThrow(
      NotABackupError,
    );
    const { missing, ...rest } = await restoreBackup(store, local, readable(bytes), () => {});
    expect(rest).toMatchObject({ deleted: [], damagedRecords: [] });
    // It was written with the file of one book only.
    expect(new Set(missing.map(({ cause }) => cause))).toEqual(new Set(['absent']));
    await expectWhole(store);
    expect([...local.stored.keys()]).toEqual([`books/${sha256('a book')}.epub`]);
  });
});

it('keeps the "Back to page n" that format 1 stored', async () => {
  const path = join(mkdtempSync(join(tmpdir(), 'format-')), 'library.db');
  copyFileSync('testing/formats/v1/library.db', path);
  const [bookId, back] = [generatedBookId(3), { locator: 'epubcfi(/6/4!/4/2)', page: 12 }];
  const released = nodeConnection(path);
  await released.execute("INSERT INTO meta VALUES (?, ?), ('return:other', 'cut sh')", [
    `return:${bookId}`,
    JSON.stringify(back),
  ]);
  await released.close();

  const { db } = await openTestStore({ path });
  expect((await getMemory(db, bookId)).way.origin).toMatchObject({ ...back, editionId: bookId });
  expect((await getMemory(db, 'other')).way.origin).toBeNull();
});
