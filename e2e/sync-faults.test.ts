import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { startProxy } from '@testing/faulty-proxy';
import { makeEpub } from '@testing/make-epub';
import { programPath } from '@testing/requirements';
import { startRclone } from '@testing/webdav-servers';
import { createHash } from 'node:crypto';
import { button, importFiles } from './support/app';
import { withDevices } from './support/devices';
import { spoilFile } from './support/storage';
import { connect, exportBackup, inSettings, restoreBackup, status } from './support/sync';

const rclone = programPath('rclone');
const devices = withDevices();

describe.skipIf(!rclone)('a server that refuses one book', () => {
  let dav, proxy;
  beforeEach(async () => {
    dav = await startRclone(rclone, devices.server.url);
    proxy = await startProxy(dav.url);
  });
  afterEach(() => [proxy, dav].forEach((server) => server.stop()));

  it('is named by sync and by the backup, and what is deleted or damaged afterwards comes back', async () => {
    const books = ['Emma', 'Heavy'].map((title) => makeEpub({ title }));
    const [emma, heavy] = books.map(
      ({ bytes }) => `books/${createHash('sha256').update(bytes).digest('hex')}.epub`,
    );
    proxy.fault = ({ method, url }) => method === 'PUT' && url.includes(heavy) && 413;
    const [{ page: first }, { page }] = [await devices.open(), await devices.open()];
    await importFiles(first, ...books);
    await first.getByText('2 books added').waitFor();
    for (const device of [first, page]) {
      await button(device, 'Settings').click();
      await connect(device, proxy.url);
      await status(device, 'Partly synced');
    }
    await first.getByText('HeavyThe server refuses a file this large').waitFor();

    const backup = await exportBackup(page);
    expect(Object.keys(unzipSync(readFileSync(backup))).filter((name) => name.startsWith('books/'))).toEqual([
      emma,
    ]);
    expect(await page.getByRole('dialog').textContent()).toMatch(/not in the backup.*Heavy/);
    await button(page, 'Done').click();
    await button(page, 'Back').click();

    await page.getByRole('button', { name: /^Emma/ }).first().click({ button: 'right' });
    await button(page, 'Delete').click();
    await page
      .getByRole('dialog', { name: /^Delete/ })
      .getByRole('button', { name: 'Delete' })
      .click();
    await inSettings(page, async () => {
      await restoreBackup(page, backup);
      await page.getByRole('checkbox', { name: /^Emma/ }).waitFor();
      await button(page, 'Bring back').click();
      await button(page, 'Done').click();
    });

    await spoilFile(page, emma, { cutTo: 500 });
    await page.getByRole('button', { name: /^Emma/ }).first().click();
    await page.getByTestId('reader-page').filter({ hasText: '/' }).waitFor();
  });
});
