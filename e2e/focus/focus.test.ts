import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { button, importAndOpen, openApp } from '../support/app';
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
    };
  });

async function openBook() {
  app = await openApp(server.url, { clock: NOON, timezoneId: 'UTC', prepare: collectNotifications });
  await importAndOpen(app.page, makeEpub());
  return app.page;
}

async function openSheet(page) {
  await page.mouse.click(195, 422);
  await button(page, 'Focus').click();
}

it('counts down on the page and in the tab, notifies at the end, and leaves the page in place', async () => {
  const page = await openBook();
  await openSheet(page);
  await page.getByRole('slider', { name: 'Minutes' }).fill('10');
  await button(page, 'Start').click();
  await expect.poll(() => page.getByTestId('focus-countdown').textContent()).toMatch(/^(10:00|9:\d\d)$/);
  await expect.poll(() => page.title()).toMatch(/^9:\d\d · A Generated Book$/);

  await page.clock.fastForward('10:00');
  expect(await page.getByTestId('focus-summary').textContent()).toMatch(/Focus complete10 min/);
  await expect
    .poll(() => page.evaluate(() => window.notified))
    .toEqual(['Focus complete: 10 minutes with your book. Your place is saved.']);
  await expect.poll(() => page.title()).toBe('Reading Focus Timer');
  await button(page, 'Keep reading').click();
  await page.getByTestId('focus-summary').waitFor({ state: 'detached' });
  expect(await page.getByTestId('reader-page').isVisible()).toBe(true);

  await page.clock.fastForward('08:00:00');
  await expect.poll(() => page.evaluate(() => window.notified[1])).toMatch(/^A Generated Book: ./);
  expect(app.errors).toEqual([]);
});

it('survives a kill straight after Start, and ends on time however late the app returns', async () => {
  await openSheet(await openBook());
  await button(app.page, 'Start').click();
  await app.page.getByTestId('focus-countdown').waitFor();
  await app.kill();

  await app.launch('/', NOON + 10 * 60_000);
  expect(await app.page.getByTestId('focus-countdown').textContent()).toMatch(/^(9|1[01]):\d\d$/);
  await app.kill();

  await app.launch('/', NOON + 5 * 3_600_000);
  expect(await app.page.getByTestId('focus-summary').textContent()).toMatch(/Focus complete20 min/);
});
