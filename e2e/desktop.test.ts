import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { button, importAndOpen, openApp, pagesShown } from './support/app';
import { WHOLE_BROWSER } from './support/chromium';
import { withDevices } from './support/devices';
import { annotate, leaveBook, sheetsClosed, turn, turnTo } from './support/reading';
import { removeFolder, scratchFolder, startServer } from './support/server';

const devices = withDevices();

async function install(url) {
  const app = await openApp(url, { serviceWorkers: 'allow' });
  onTestFinished(app.close);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  return app;
}

it('keeps a book, its place and its note through a new version, and then reads a PDF with its server gone', async () => {
  const folder = scratchFolder();
  cpSync('dist', folder, { recursive: true });
  const server = await startServer({}, [process.execPath, join(folder, 'server.mjs')]);
  onTestFinished(() => (server.stop(), removeFolder(folder)));
  const { page } = await install(server.url);
  await importAndOpen(page, makeEpub());
  await annotate(page, 'Part 1 paragraph 1', 'Kept');
  await button(page, 'Done').click();
  await sheetsClosed(page);
  await turnTo(page, 3);
  await leaveBook(page);
  await page.getByTestId('tab-highlights').click();
  await page.waitForURL(`${server.url}/highlights`);

  const edit = (file, from, to) => {
    const path = join(folder, 'web', file);
    writeFileSync(path, readFileSync(path, 'utf8').replace(from, to));
  };
  edit('index.html', '<body>', '<body data-version="next">');
  edit('sw.js', /(?<=url:"index.html",revision:")/, 'next');
  await page.reload();
  await button(page, 'Restart now').waitFor();
  expect(await page.locator('body').getAttribute('data-version')).toBeNull();
  await button(page, 'Restart now').click();
  await page.locator('body[data-version=next]').waitFor();

  expect(await page.getByTestId('highlight').textContent()).toContain('Kept');
  await page.getByTestId('tab-library').click();
  await page.getByTestId('current-book').click();
  expect((await pagesShown(page)).first).toBe(3);

  server.stop();
  await expect.poll(() => fetch(server.url).catch(() => 'gone')).toBe('gone');
  await page.goto(`${server.url}/stats`);
  await page.getByTestId('tab-library').click();
  await importAndOpen(page, await makePdf());
  await turn(page);
  expect((await pagesShown(page)).first).toBe(2);
});

it('can be installed, and opens a file that the file manager hands to it', async () => {
  const handOver = (bytes) => {
    const handle = { getFile: async () => new File([new Uint8Array(bytes)], 'handed.epub') };
    const value = { setConsumer: (consume) => consume({ files: [handle] }) };
    Object.defineProperty(window, 'launchQueue', { value });
  };
  const { page, context } = await devices.open(WHOLE_BROWSER && { executablePath: WHOLE_BROWSER });
  const session = await context.newCDPSession(page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  const { data } = await session.send('Page.getAppManifest');
  expect(Object.values(JSON.parse(data).file_handlers[0].accept).flat()).toEqual(['.epub', '.pdf']);

  await page.addInitScript(handOver, [...makeEpub().bytes]);
  await page.reload();
  expect(await page.getByTestId('reader-chapter').textContent()).toBe('Chapter 1');
});

it('says why it can’t store books at an address that is not secure', async () => {
  const { page, context } = await devices.open();
  await context.route('http://reader.test/**', async (route) => {
    const url = devices.server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.goto('http://reader.test/');
  expect(await page.getByRole('main').textContent()).toContain('Open the app over https');
});

it('serves the app and its catalogue once it is installed from a packed copy, and has help', async () => {
  const folder = scratchFolder();
  const [{ filename }] = JSON.parse(
    execFileSync('npm', ['pack', '--ignore-scripts', '--json', '--pack-destination', folder], {
      maxBuffer: 1e8,
    }),
  );
  // Offline, with an empty cache, this works only because the package needs no other.
  execFileSync(
    'npm',
    [
      'install',
      '--global',
      '--offline',
      '--prefix',
      folder,
      '--cache',
      join(folder, 'cache'),
      `./${filename}`,
    ],
    { cwd: folder },
  );
  const command = join(folder, 'bin/reading-focus-timer');
  expect(execFileSync(command, ['--help']).toString()).toContain('CLASSICS_DIR');
  const server = await startServer({}, [command]);
  const statusOf = async (path) => (await fetch(server.url + path)).status;
  expect(
    await Promise.all(['/', '/stats', '/surface/index.html', '/catalog.json', '/missing.js'].map(statusOf)),
  ).toEqual([200, 200, 200, 200, 404]);
  const notices = await (await fetch(`${server.url}/notices.txt`)).text();
  for (const name of ['pdfjs-dist', '@fontsource/literata', 'express', 'scheduler'])
    expect(notices).toContain(` ${name} `);
  const [redirect] = await once(get(`${server.url}/stats`, { headers: { host: 'localhost' } }), 'response');
  expect(redirect.headers.location).toBe(`${server.url}/stats`);
  server.stop();
  removeFolder(folder);
});
