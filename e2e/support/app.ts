import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { chromium } from 'playwright-core';
import { launchOptions, PHONE } from './chromium';
import { removeFolder, scratchFolder } from './server';

/**
 * The app in a browser with a profile of its own, as one device. Other options go to Playwright's context
 * (`viewport`, `colorScheme`, `locale`, `timezoneId`, `hasTouch`, `permissions`). `clock` installs a controlled
 * clock at that time, and `prepare(context)` runs before each page load.
 */
export async function openApp(
  url,
  { path = '/', clock = undefined, onboarding = false, prepare = undefined, ...options } = {},
) {
  const profile = scratchFolder();
  let browserPid;

  const app = {
    context: undefined,
    page: undefined,
    /** Uncaught errors in the page. */
    errors: [],

    async launch(at = '/', time = undefined) {
      app.context = await chromium.launchPersistentContext(profile, {
        ...launchOptions,
        viewport: PHONE,
        locale: 'en-US',
        serviceWorkers: 'block',
        ...options,
      });
      const session = await app.context.browser().newBrowserCDPSession();
      browserPid = (await session.send('SystemInfo.getProcessInfo')).processInfo.find(
        ({ type }) => type === 'browser',
      ).id;
      if (time !== undefined) await app.context.clock.install({ time });
      await prepare?.(app.context);
      app.page = app.context.pages()[0];
      app.page.setDefaultTimeout(Number(process.env.STEP_TIMEOUT_MS ?? 30_000));
      app.page.on('pageerror', (error) => app.errors.push(error));
      await app.page.goto(url + at);
      return app.page;
    },

    /** Ends every process of the browser at once, with no chance to save. `launch` starts it again. */
    async kill() {
      const closed = new Promise((resolve) => app.context.once('close', resolve));
      process.kill(-browserPid, 'SIGKILL');
      await closed;
    },

    async close() {
      await app.context.close();
      removeFolder(profile);
    },
  };

  await app.launch(path, clock);
  if (!onboarding && path === '/') await skipOnboarding(app.page);
  return app;
}

export async function skipOnboarding(page) {
  const skip = page.getByTestId('onboarding-skip');
  await skip
    .or(page.getByTestId('tab-stats').filter({ visible: true }))
    .first()
    .waitFor();
  if (await skip.isVisible()) await skip.click();
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Picks files in the Library. Each is a path, or `{ name, bytes }`. */
export async function importFiles(page, ...files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('import-file').filter({ visible: true }).first().click(),
  ]);
  // Playwright takes paths or bytes, but not both at once.
  if (files.every((file) => typeof file === 'string')) return chooser.setFiles(files);
  await chooser.setFiles(
    files
      .map((file) => (typeof file === 'string' ? { name: basename(file), bytes: readFileSync(file) } : file))
      .map(({ name, bytes }) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) })),
  );
}

/** Imports one book and waits until the reader shows it. */
export async function importAndOpen(page, file) {
  await importFiles(page, file);
  await page.getByTestId('reader-page').filter({ hasText: '/' }).waitFor();
}

/** The first and last page on screen, and the book's total. A page that is labelled "iv" gives NaN. */
export async function pagesShown(page) {
  const [, first, last = first, total] = /(\w+)(?:–(\w+))? \/ (\d+)/.exec(
    await page.getByTestId('reader-page').textContent(),
  );
  return { first: Number(first), last: Number(last), total: Number(total) };
}
