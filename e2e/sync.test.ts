import { randomBytes } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { unzipSync } from 'fflate';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { programPath } from '@testing/requirements';
import { startRclone } from '@testing/webdav-servers';
import { withDevices } from './support/devices';
import { button, importAndOpen, importFiles } from './support/app';
import { annotate, leaveBook, select, sheetsClosed, turnTo } from './support/reading';
import { connect, exportBackup, inSettings, join, restoreBackup, status, syncNow } from './support/sync';

const rclone = programPath('rclone');
const devices = withDevices();
const PDF = await makePdf();
const pageText = (page) => page.getByTestId('reader-page').textContent();

async function highlightsOf(page) {
  await page.getByTestId('tab-highlights').click();
  return page.getByTestId('highlight').allTextContents();
}

async function editFirstHighlight(page) {
  await page.getByTestId('tab-highlights').click();
  await button(page, 'Edit the highlight').first().click();
}

describe.skipIf(!rclone)('two browsers and a WebDAV server', () => {
  let dav;
  beforeEach(async () => void (dav = await startRclone(rclone, devices.server.url)));
  afterEach(() => dav.stop());

  it('share one book, its place and its notes, through offline edits and a deletion', async () => {
    const [a, b] = [await devices.open(), await devices.open()];
    await importAndOpen(a.page, PDF);
    await select(a.page, 'Sheet 1 line 3', 'pdf');
    await button(a.page, 'Yellow').click();
    await turnTo(a.page, 5);
    await leaveBook(a.page);
    await join(a.page, dav.url);
    // The second device imports and opens the same file before it has heard of the first.
    await importAndOpen(b.page, PDF);
    await leaveBook(b.page);
    await join(b.page, dav.url);
    await syncNow(a.page);
    for (const { page } of [a, b]) {
      // A library's only book is on the card, and in no row.
      await expect.poll(() => page.getByTestId('book').count()).toBe(0);
      await page.getByTestId('current-book').click();
      expect(await pageText(page)).toBe('5 / 20');
      await leaveBook(page);
    }

    for (const [{ page, context }, note] of [
      [a, 'On the train'],
      [b, 'At the desk'],
    ]) {
      await context.setOffline(true);
      await editFirstHighlight(page);
      await page.getByRole('textbox', { name: 'Note' }).fill(note);
      await button(page, 'Done').click();
      await sheetsClosed(page);
      await inSettings(page, () => status(page, 'Sync paused'));
    }
    for (const { page, context } of [a, b]) {
      await context.setOffline(false);
      await inSettings(page, () => status(page, 'Up to date'));
    }
    await syncNow(a.page);
    for (const { page } of [a, b])
      await expect
        .poll(() => highlightsOf(page))
        .toEqual([expect.stringMatching(/At the desk\s+On the train/)]);

    await editFirstHighlight(b.page);
    await button(b.page, 'Delete').click();
    await sheetsClosed(b.page);
    for (const { page } of [b, a, b]) await syncNow(page);
    for (const { page } of [a, b]) await expect.poll(() => highlightsOf(page)).toEqual([]);
  });

  it('lose nothing to a kill in the middle of an upload, or to a reinstall', async () => {
    const a = await devices.open();
    await importFiles(a.page, makeEpub({ title: 'Heavy', files: { noise: randomBytes(3_000_000) } }), PDF);
    await a.page.getByRole('button', { name: /^Heavy/ }).click({ button: 'right' });
    await button(a.page, 'New shelf').click();
    await a.page.getByRole('textbox').fill('Summer');
    await button(a.page, 'Save').click();
    await a.page.getByRole('checkbox', { name: 'Summer' }).waitFor();
    await button(a.page, 'Close').click();

    await button(a.page, 'Settings').click();
    await connect(a.page, dav.url, 'wrong');
    await a.page.getByText('refused the user name or password').waitFor();
    await button(a.page, 'Close').click();
    const session = await a.context.newCDPSession(a.page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 300_000,
    });
    const uploading = a.page.waitForRequest(
      (request) => request.method() === 'PUT' && request.url().includes('/books/'),
    );
    await connect(a.page, dav.url);
    await uploading;
    await a.kill();
    await a.launch();
    await syncNow(a.page);
    expect(globSync(`${dav.root}/*/books/*.{epub,pdf}`)).toHaveLength(2);

    const fresh = await devices.open();
    await join(fresh.page, dav.url);
    await fresh.page.getByRole('region', { name: 'Summer' }).getByTestId('book').click();
    expect(await pageText(fresh.page)).toMatch(/^1\b/);
    await syncNow(a.page);
    await a.page.getByRole('region', { name: 'Summer' }).getByTestId('book').waitFor();
  });
});

it('writes the same files to a synced folder', async () => {
  const pickFolder = () =>
    (window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Cloud', { create: true }));
  const { page } = await devices.open({ prepare: (context) => context.addInitScript(pickFolder) });
  await importAndOpen(page, PDF);
  await leaveBook(page);
  await inSettings(page, () =>
    button(page, 'A synced folder')
      .click()
      .then(() => status(page, 'Up to date')),
  );
  const names = await page.evaluate(async () => {
    const root = await (await window.showDirectoryPicker()).getDirectoryHandle('Reading Focus Timer');
    return Promise.all(
      ['books', 'covers', 'log'].map(async (name) =>
        (await Array.fromAsync((await root.getDirectoryHandle(name)).keys())).join(),
      ),
    );
  });
  expect(names).toEqual(
    [/^[\da-f]{64}\.pdf$/, /\.jpg$/, /\.json$/].map((name) => expect.stringMatching(name)),
  );
});

it('restores a backup into a fresh profile with equal data', async () => {
  const backUp = (page) => inSettings(page, () => exportBackup(page));
  const a = await devices.open();
  await importAndOpen(a.page, makeEpub());
  await annotate(a.page, 'Part 1 paragraph 1', 'Kept');
  await button(a.page, 'Done').click();
  await sheetsClosed(a.page);
  await turnTo(a.page, 3);
  await leaveBook(a.page);
  const first = await backUp(a.page);

  const { page } = await devices.open();
  await inSettings(page, async () => {
    await restoreBackup(page, first);
    await page.getByText('The backup was restored').waitFor();
  });
  const contentOf = (path) =>
    Object.entries(unzipSync(readFileSync(path))).map(([name, bytes]) => [
      name,
      name.endsWith('.json') ? JSON.parse(Buffer.from(bytes)) : Buffer.from(bytes).toString('hex'),
    ]);
  expect(contentOf(await backUp(page))).toEqual(contentOf(first));
  await page.getByTestId('current-book').click();
  expect(await pageText(page)).toMatch(/^3\b/);
});
