import { readFileSync } from 'node:fs';
import { request as forward } from 'node:http';
import { afterAll, afterEach, expect, it } from 'vitest';
import { listen } from '@testing/listen';
import { makeEpub } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { withDevices } from './support/devices';
import { button, importAndOpen, openApp } from './support/app';
import { leaveBook } from './support/reading';

const real = samplePath('books/classics/22367.epub');
const BOOK = real ? readFileSync(real) : Buffer.from(makeEpub({ title: 'Die Verwandlung' }).bytes);

let mirror;
const devices = withDevices(async () => {
  mirror = await listen((request, response) =>
    request.url.includes('/22367/') ? response.end(BOOK) : response.writeHead(503).end(),
  );
  return { CLASSICS_MIRROR: mirror.url };
});
afterAll(() => mirror.stop());

async function preview(page, words) {
  await button(page, 'Browse classics').click();
  await page.getByRole('searchbox').fill(words);
  await expect.poll(() => page.getByTestId('classic').count()).toBe(1);
  await page.getByTestId('classic').click();
}

it('searches, downloads a classic through the server and reads it, and explains a mirror that is down', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub({ title: 'Current' }));
  await leaveBook(page);
  await preview(page, 'bronte jane');
  await button(page, 'Download').click();
  await page.getByText('could not get this book from Project Gutenberg').waitFor();
  await button(page, 'Retry').waitFor();
  await page.goto(devices.server.url);

  await preview(page, 'kafka verwandlung');
  await button(page, 'Want to read').click();
  await button(page, 'Read').waitFor();
  await page.goto(devices.server.url);
  expect(await page.getByTestId('current-book').textContent()).toContain('Current');
  await page.getByRole('region', { name: 'Want to read' }).getByTestId('book').click();
  expect(await page.getByTestId('reader-page').textContent()).toMatch(/^1\b/);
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
