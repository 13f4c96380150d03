import axe from 'axe-core';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { writeHistory } from '@testing/reading-history';
import { button, importAndOpen, openApp, pagesShown } from './support/app';
import { DESKTOP, PHONE } from './support/chromium';
import { withDevices } from './support/devices';
import { annotate, leaveBook, select, sheetsClosed, turn } from './support/reading';
import { seeded } from './support/seed';
import { removeFolder, scratchFolder, startServer } from './support/server';

const devices = withDevices();

it.each([
  ['light', PHONE, 'Sepia'],
  ['dark', DESKTOP, 'Night'],
])(
  'axe finds nothing serious on any screen in %s',
  { timeout: 240_000 },
  async (colorScheme, viewport, theme) => {
    const { url } = devices.server;
    const prepare = seeded(url, (writer) => writeHistory(writer, { books: 12, highlights: 6, days: 20 }));
    const look = { colorScheme, viewport, reducedMotion: 'reduce' };
    let { page } = await devices.open({ ...look, onboarding: true });

    const found = [];
    async function check(name, ready) {
      await ready.first().waitFor();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
      found.push(
        ...violations
          .filter(({ impact }) => /serious|critical/.test(impact))
          .map(({ id, nodes }) => `${name}: ${id} ${nodes[0].html.slice(0, 200)}`),
      );
    }

    await check('onboarding', button(page, 'Skip'));
    ({ page } = await devices.open({ ...look, prepare }));
    await check('library', button(page, 'Shelves'));
    await page.getByTestId('current-book').click({ button: 'right' });
    await check('book menu', button(page, 'Details'));
    await button(page, 'Details').click();
    await check('book', page.getByRole('slider'));
    const screens = {
      highlights: page.getByTestId('highlight'),
      stats: page.getByTestId('stats-pages'),
      'books/all': page.getByTestId('book'),
      'shelf/shelf-0': page.getByTestId('book'),
      classics: page.getByTestId('classic'),
    };
    for (const path of [
      ...Object.keys(screens),
      'classic/84',
      'shelves',
      'labels',
      'settings',
      'settings/reading',
      'subscription',
    ]) {
      await page.goto(`${url}/${path}`);
      await check(path, screens[path] ?? button(page, 'Back'));
    }

    await page.goto(url);
    await importAndOpen(page, makeEpub());
    await page.keyboard.press('a');
    await button(page, theme).click();
    await check('appearance', page.getByRole('button', { name: theme, pressed: true }));
    for (const key of ['c', '/', 'f', '?']) {
      await button(page, 'Close').click();
      await sheetsClosed(page);
      await page.keyboard.press(key);
      await check(`sheet ${key}`, page.getByRole('dialog'));
    }
    await button(page, 'Close').click();
    await sheetsClosed(page);
    await page.keyboard.press('m');
    await check('toolbar', button(page, 'Focus'));
    await select(page, 'Part 1 paragraph 2');
    await check('selection', button(page, 'Quote card'));
    await button(page, 'Quote card').click();
    await check('card', button(page, 'Save Image'));
    expect(found).toEqual([]);
  },
);

it('starts and reads a PDF with its server gone', async () => {
  const server = await startServer();
  const app = await openApp(server.url, { serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  server.stop();
  await app.page.goto(`${server.url}/stats`);
  await app.page.getByTestId('tab-library').click();
  await importAndOpen(app.page, await makePdf());
  await turn(app.page);
  expect((await pagesShown(app.page)).first).toBe(2);
  await app.close();
});

const KILLS = Number(process.env.KILLS ?? 6);

it(
  'loses nothing acknowledged to kills at random moments of importing, turning and highlighting',
  { timeout: KILLS * 40_000 },
  async () => {
    let seed = 11;
    const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
    const app = await devices.open();
    const acknowledged = { pages: new Map(), notes: [] };

    for (let round = 0; round < KILLS; round++) {
      const { page } = app;
      const title = `Paper ${round}.`;
      let killed = false;
      const using = (async () => {
        await importAndOpen(page, await makePdf({ title, pages: 200 }));
        for (let number = 1; ; number++) {
          acknowledged.pages.set(title, number);
          await annotate(page, `Sheet ${number} line 4`, `note-${round}-${number}.`, 'pdf');
          await button(page, 'Done').click();
          await sheetsClosed(page);
          acknowledged.notes.push(`note-${round}-${number}.`);
          await turn(page);
        }
      })().catch((error) => killed || Promise.reject(error));
      await Promise.race([using, new Promise((resolve) => setTimeout(resolve, 5000 * random()))]);
      killed = true;
      await app.kill();
      await using;

      await app.launch('/books/all');
      if (acknowledged.pages.has(title)) {
        await app.page.getByRole('searchbox').fill(title);
        await app.page.getByRole('button', { name: title, exact: true }).click();
        await app.page.getByTestId('reader-page').waitFor();
        expect((await pagesShown(app.page)).first - acknowledged.pages.get(title)).toBeOneOf([0, 1]);
        await leaveBook(app.page);
      }
      await button(app.page, 'Back').click();
    }

    await app.page.getByTestId('tab-highlights').click();
    for (const note of acknowledged.notes) {
      await app.page.getByRole('searchbox').fill(note);
      await app.page.getByTestId('highlight').filter({ hasText: note }).waitFor();
    }
    expect(acknowledged.pages.size).toBeGreaterThan(0);
  },
);

it('serves the app and its catalogue from a packed copy, and has help', async () => {
  const folder = scratchFolder();
  const [{ filename }] = JSON.parse(
    execFileSync('npm', ['pack', '--ignore-scripts', '--json', '--pack-destination', folder], {
      maxBuffer: 1e8,
    }),
  );
  execFileSync('tar', ['xzf', filename], { cwd: folder });
  const command = join(folder, 'package/dist/server.mjs');
  expect(execFileSync(process.execPath, [command, '--help']).toString()).toContain('CLASSICS_DIR');
  const server = await startServer({}, [process.execPath, command]);
  const statusOf = async (path) => (await fetch(server.url + path)).status;
  expect(
    await Promise.all(['/', '/stats', '/surface/index.html', '/catalog.json', '/missing.js'].map(statusOf)),
  ).toEqual([200, 200, 200, 200, 404]);
  const [redirect] = await once(get(`${server.url}/stats`, { headers: { host: 'localhost' } }), 'response');
  expect(redirect.headers.location).toBe(`${server.url}/stats`);
  server.stop();
  removeFolder(folder);
});
