import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { button, importAndOpen, openApp } from '../support/app';
import { leaveBook, textOf, turn, turnTo } from '../support/reading';
import { startServer } from '../support/server';

const NOON = new Date('2027-03-09T12:00:00Z').getTime();
let server;
let app;
beforeAll(async () => void (server = await startServer()));
afterEach(() => app.close());
afterAll(() => server.stop());

/** Headless Chromium shows no notifications, so the page's own are collected. */
const collectNotifications = (context) =>
  context.addInitScript(() => {
    window.notified = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.notified.push(`${title}: ${body}`);
      }
      close() {}
    };
  });

async function openBook(options = {}) {
  app = await openApp(server.url, {
    clock: NOON,
    timezoneId: 'UTC',
    prepare: collectNotifications,
    ...options,
  });
  await importAndOpen(app.page, makeEpub());
  return app.page;
}

async function openSheet(page) {
  await page.mouse.click(195, 422);
  await button(page, 'Focus').click();
}

const setHidden = (page, hidden) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
const notified = (page) => page.evaluate(() => window.notified);

it('starts with a double tap, notices leaving, waits for the screen, and reminds with the last lines', async () => {
  const page = await openBook({ locale: 'en-GB' });
  await turn(page);
  await turn(page);
  const pageBefore = await page.getByTestId('reader-page').textContent();
  await leaveBook(page);
  await page.getByTestId('start-focus').dblclick();
  await expect.poll(() => page.title()).toMatch(/^9:\d\d · A Generated Book$/);
  expect(await page.getByTestId('reader-page').textContent()).toBe(pageBefore);

  await button(page, 'Park a thought').click();
  await page.getByRole('textbox', { name: 'Thought' }).pressSequentially('check train times\n');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await setHidden(page, true);
  await page.clock.fastForward('06:00');
  await expect.poll(() => notified(page)).toHaveLength(1);
  const sentence = (await notified(page))[0].replace('A Generated Book: ', '');
  expect((await textOf(page).textContent()).replaceAll('\u00ad', '')).toContain(sentence);
  await setHidden(page, false);

  await page.clock.fastForward('04:00');
  await page.getByRole('img', { name: 'Time is up' }).waitFor();
  expect(await page.getByTestId('focus-summary').count()).toBe(0);
  await turn(page);
  await expect
    .poll(() => page.getByTestId('focus-summary').textContent())
    .toMatch(/Focus complete4 min with the book, left once.*check train times/);
  expect((await notified(page)).slice(1)).toEqual([
    'Focus complete: Your 10 minutes are up. Your place is saved.',
  ]);
  await expect.poll(() => page.title()).toBe('Reading Focus Timer');
  await button(page, 'Keep reading').click();
  await page.getByTestId('focus-summary').waitFor({ state: 'detached' });

  await turnTo(page, 7);
  await leaveBook(page);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Time\s*20:00/ }).click();
  await page.getByRole('slider', { name: 'Hour' }).fill('23');
  await page.keyboard.press('Escape');
  await page.clock.fastForward('32:00:00');
  await expect.poll(async () => (await notified(page))[2]).toMatch(/^A Generated Book: .*Part 2/);
  expect(app.errors).toEqual([]);
});

it('starts from the shortcut, and gives up its countdown with the library', async () => {
  const page = await openBook();
  await page.goto(`${server.url}/focus`);
  await page.getByTestId('focus-countdown').waitFor();
  await expect.poll(() => page.title()).toMatch(/^\d+:\d\d/);
  expect(page.url()).toContain('/read/');

  const second = await app.context.newPage();
  await second.goto(server.url);
  await button(second, 'Use here').click();
  await expect.poll(() => second.title()).toMatch(/^\d+:\d\d/);
  await expect.poll(() => page.title()).toBe('Reading Focus Timer');
});

it('survives a kill straight after Start, and ends on time however late the app returns', async () => {
  await openSheet(await openBook());
  await button(app.page, 'Start').click();
  await app.page.getByTestId('focus-countdown').waitFor();
  await app.kill();

  await app.launch('/', NOON + 5 * 60_000);
  expect(await app.page.getByTestId('focus-countdown').textContent()).toMatch(/^[3-6]:\d\d$/);
  await app.kill();

  await app.launch('/', NOON + 5 * 3_600_000);
  expect(await app.page.getByTestId('focus-summary').textContent()).toMatch(
    /Focus complete.* min with the book, left/,
  );
});
