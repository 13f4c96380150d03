import { readFileSync, writeFileSync } from 'node:fs';
import { request as forward } from 'node:http';
import { join } from 'node:path';
import { afterAll, afterEach, expect, it, onTestFinished } from 'vitest';
import { listen } from '@testing/listen';
import { makeCatalogArchive } from '@testing/make-catalog';
import { makeEpub } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { withDevices } from './support/devices';
import { button, importAndOpen, openApp } from './support/app';
import { leaveBook, textOf } from './support/reading';
import { removeFolder, scratchFolder, startServer } from './support/server';

const real = samplePath('books/classics/22367.epub');
const BOOK = real ? readFileSync(real) : Buffer.from(makeEpub({ title: 'Die Verwandlung' }).bytes);

let mirror, secondHalf;
const devices = withDevices(async () => {
  mirror = await listen(async (request, response) => {
    if (!request.url.includes('/22367/')) return response.writeHead(503).end();
    response.writeHead(200, { 'content-length': BOOK.length }).write(BOOK.subarray(0, BOOK.length * 0.505));
    await secondHalf;
    response.end(BOOK.subarray(BOOK.length * 0.505));
  });
  return { CLASSICS_MIRROR: mirror.url };
});
afterAll(() => mirror.stop());

async function preview(page, words) {
  await button(page, 'Browse classics').click();
  await page.getByRole('searchbox').fill(words);
  await expect.poll(() => page.getByTestId('classic').count()).toBe(1);
  await page.getByTestId('classic').click();
}

it('searches, downloads a classic from a slow mirror and reads it, and explains a mirror that is down', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub({ title: 'Current' }));
  await leaveBook(page);
  await preview(page, 'bronte jane');
  await button(page, 'Download').click();
  await page.getByText('could not get this book from Project Gutenberg').waitFor();
  await button(page, 'Retry').waitFor();
  await page.goto(devices.server.url);

  await preview(page, 'kafka verwandlung');
  const slow = Promise.withResolvers();
  secondHalf = slow.promise;
  await button(page, 'Want to read').click();
  await page.getByText('Downloading · 50%').waitFor().finally(slow.resolve);
  await button(page, 'Read').waitFor();
  await page.goto(devices.server.url);
  expect(await page.getByTestId('current-book').textContent()).toContain('Current');
  await page.getByRole('region', { name: 'Want to read' }).getByTestId('book').click();
  await textOf(page)
    .getByText(real ? 'Als Gregor Samsa' : 'Part 1 paragraph 1 ')
    .first()
    .waitFor();
  expect(await page.getByTestId('start-of-text').count()).toBe(0);
});

const closing = [];
afterEach(async () => {
  for (const close of closing.splice(0)) await close();
});

it('resumes a download that is cut or stalls from the byte it reached, and fetches a corrupt one again', async () => {
  const ranges = [];
  const third = Math.floor(BOOK.length / 3);
  const faults = [
    (bytes, response) =>
      response.write(bytes.subarray(0, third), () => setTimeout(() => response.destroy(), 300)),
    (bytes, response) => response.write(bytes.subarray(0, third)),
    (bytes, response) => response.end(Buffer.alloc(bytes.length)),
  ];
  const proxy = await listen((request, response) => {
    const isBook = request.url.endsWith('.epub');
    if (isBook) ranges.push(request.headers.range);
    forward(devices.server.url + request.url, { headers: request.headers }, async (answer) => {
      const bytes = Buffer.concat(await answer.toArray());
      response.writeHead(answer.statusCode, answer.headers);
      ((isBook && faults.shift()) || (() => response.end(bytes)))(bytes, response);
    }).end();
  });
  const app = await openApp(proxy.url);
  closing.push(app.close, proxy.stop);
  await preview(app.page, 'verwandlung');
  await button(app.page, 'Download').click();
  await button(app.page, 'Read').waitFor({ timeout: 60_000 });
  expect(ranges).toEqual([undefined, `bytes=${third}-`, `bytes=${2 * third}-`, undefined]);
});

it('acceptance 10: offline, Browse says to connect above its last results, books open, and a download waits', async () => {
  const { page, context } = await devices.open();
  await importAndOpen(page, makeEpub());
  await leaveBook(page);
  await button(page, 'Browse classics').click();
  await page.getByTestId('classic').first().waitFor();
  await button(page, 'Back').click();

  await context.setOffline(true);
  await page.getByTestId('current-book').click();
  await page.getByTestId('reader-page').waitFor();
  await leaveBook(page);
  await preview(page, 'verwandlung');
  await button(page, 'Download').click();
  await page.getByText('Waiting for a connection').waitFor();
  await button(page, 'Back').click();
  await page.getByText('Connect to browse').waitFor();
  await context.setOffline(false);
  await page.getByText('In your library', { exact: true }).waitFor();
});

const ghostStory = (id, more) => ({
  id,
  title: `Haunting ${id}`,
  downloads: 900 - id,
  subjects: ['Ghost stories'],
  ...more,
});
const SHELVED = [
  ghostStory(1, { title: 'The Orchard', pages: 20, summary: 'An &lt;b&gt;orchard&lt;/b&gt; is haunted.' }),
  ghostStory(2, { title: 'The Orchard: Illustrated', pages: 20 }),
  ...Array.from({ length: 40 }, (_, index) => ghostStory(index + 3, { pages: 300 })),
];

it('opens on shelves, filters by time, previews a work, and offline lists no old results for a search', async () => {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'rdf.zip'), makeCatalogArchive(SHELVED));
  const server = await startServer({ CATALOG_SOURCE: join(folder, 'rdf.zip') });
  const { page, close, errors } = await openApp(server.url);
  onTestFinished(async () => (await close(), server.stop(), removeFolder(folder)));
  const tiles = page.getByTestId('classic').filter({ visible: true });

  await importAndOpen(
    page,
    makeEpub({ title: 'Orchard', metadata: '<dc:identifier>http://www.gutenberg.org/2</dc:identifier>' }),
  );
  await leaveBook(page);
  await button(page, 'Browse classics').click();
  await button(page, 'Ghost stories: see all').click();
  await page.getByRole('heading', { name: 'Ghost stories', level: 1 }).waitFor();
  await expect
    .poll(async () => (await tiles.last().scrollIntoViewIfNeeded(), tiles.last().textContent()))
    .toMatch(/Haunting 42.*8 h$/);
  await button(page, 'Any length').click();
  await page.getByRole('radio', { name: 'Under an hour' }).click();
  await expect
    .poll(() => tiles.allTextContents())
    .toEqual([expect.stringMatching(/The Orchard.*In your library$/)]);

  await tiles.click();
  await button(page, 'Read').waitFor();
  await page.getByRole('button', { name: /No\. 1 · 30 min/ }).click();
  await page.getByText('An <b>orchard</b> is haunted.').waitFor();
  expect(await page.getByRole('main').innerText()).toMatch(
    /Mira Lane \(1801–1866\)\s+30 min at your speed.*automatic summary.*Ghost stories.*Other editions.*More by Mira Lane/s,
  );

  await page.route(/catalog/, (route) => route.abort());
  await page.goto(`${server.url}/classics`);
  await page.getByText('Connect to browse').waitFor();
  await page.getByRole('heading', { name: 'Last seen' }).waitFor();
  await page.getByRole('searchbox').fill('whale');
  await page.getByText('Searching needs a connection').waitFor();
  expect([await tiles.count(), errors]).toEqual([0, []]);
});
