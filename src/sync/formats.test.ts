import { copyFileSync, globSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { getStreak } from '@/data/stats/streak';
import { openTestStore } from '@testing/store';
import { NotABackupError, restoreBackup } from './backup';
import { logTransport } from './log-transport';
import { memoryFiles, memoryFolder, openDevice, recordsOf, sha256 } from './testing/stand-ins';

const readable = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

describe.each(globSync('testing/formats/v*'))('what %s stored', (folder) => {
  async function expectWhole(store) {
    expect(await recordsOf(store)).toMatchObject(
      JSON.parse(readFileSync(join(folder, 'records.json'), 'utf8')),
    );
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
    expect(await restoreBackup(store, local, readable(bytes), () => {})).toBe(0);
    await expectWhole(store);
    expect([...local.stored.keys()]).toEqual([`books/${sha256('a book')}.epub`]);
  });
});
