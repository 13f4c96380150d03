import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { button, importAndOpen } from './support/app';
import { withDevices } from './support/devices';
import { annotate, leaveBook } from './support/reading';
import { spoilFile, storedFiles } from './support/storage';

const POOL = 'database/.opaque';
const devices = withDevices();

it('rebuilds a damaged database, keeps it aside, and removes no book’s file', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub({ title: 'First' }));
  await annotate(page, 'Part 1 paragraph 1', 'Kept');
  await button(page, 'Done').click();
  await leaveBook(page);

  /** `damageFor(size, rank)` is asked for the database's two files, the larger first. */
  async function relaunchDamaged(damageFor, removed = []) {
    await page.goto(`${devices.server.url}/terms.html`);
    await page.evaluate(async (names) => {
      for (const name of names)
        await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
    }, removed);
    const files = Object.entries(await storedFiles(page, POOL)).sort((a, b) => b[1] - a[1]);
    for (const [rank, [name, size]] of files.slice(0, 2).entries()) {
      const damage = damageFor(size, rank);
      // The last page's worker may hold the file a moment longer.
      if (damage)
        await expect.poll(() => spoilFile(page, `${POOL}/${name}`, damage).then(() => true)).toBe(true);
    }
    await page.goto(devices.server.url);
    const text = await page.getByTestId('recovery').textContent();
    expect(Object.values(await storedFiles(page, 'damaged'))).toContain(
      damageFor(files[0][1], 0)?.cutTo ?? files[0][1],
    );
    return text;
  }

  expect(await relaunchDamaged(() => ({ zeroAt: 0 }))).toContain('1 book, 1 highlight');
  // What is left is a valid database, only an older one. The copy has the rest.
  const halveLog = (size, rank) => rank === 0 && { cutTo: size >> 1 };
  expect(await relaunchDamaged(halveLog, ['damaged'])).toContain('1 book, 1 highlight');

  expect(await relaunchDamaged(() => ({ zeroAt: 4096 }), ['damaged', 'copy'])).toContain('0 books');
  await page.getByRole('button', { name: /^Add the book file that is still here/ }).click();
  await page.getByTestId('reader-page').filter({ hasText: '/' }).waitFor();
});

it('names full storage once, and deletes a book all the same', async () => {
  const { page, context } = await devices.open();
  await importAndOpen(page, makeEpub({ files: { noise: randomBytes(3_000_000) } }));
  await expect.poll(async () => Object.keys(await storedFiles(page, 'reserve'))).toEqual(['room']);
  const [session, origin] = [await context.newCDPSession(page), devices.server.url];
  const usage = async () => (await session.send('Storage.getUsageAndQuota', { origin })).usage;
  const quotaSize = await usage();
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });

  const notices = page.getByText('storage is full');
  for (let turns = 0; (await notices.count()) === 0; turns++)
    await page.keyboard.press(turns % 2 ? 'ArrowLeft' : 'ArrowRight', { delay: 50 });
  for (const key of ['ArrowRight', 'ArrowLeft', 'ArrowRight']) await page.keyboard.press(key, { delay: 50 });
  expect(await notices.count()).toBe(1);

  await leaveBook(page);
  await page
    .getByRole('button', { name: /^More for/ })
    .first()
    .click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect.poll(() => storedFiles(page, 'books')).toEqual({});
  await expect.poll(usage).toBeLessThan(quotaSize - 3_000_000);
  await page.getByTestId('current-book').waitFor({ state: 'detached' });
});
