import { expect, it } from 'vitest';
import { chapter, makeEpub } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { button, importAndOpen, importFiles, pagesShown } from './support/app';
import { withDevices } from './support/devices';
import { deleteCurrentBook } from './support/library';
import { goToPage, leaveBook, select, sheetsClosed, turn } from './support/reading';
import { exportBackup, inSettings, restoreBackup } from './support/sync';

const devices = withDevices();

async function openHit(page, words) {
  await page.keyboard.press('/');
  await page.getByRole('dialog').getByRole('searchbox').fill(words);
  await page.getByTestId('search-hit').first().click();
  await sheetsClosed(page);
}

it('leads back to the position from a search hit after a restart, however the text is nudged in Scroll', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub());
  await goToPage(page, 11);
  await page.getByRole('button', { name: 'Show controls' }).click();
  await button(page, 'Appearance').click();
  await button(page, 'Scroll').click();
  await page.keyboard.press('Escape');
  await sheetsClosed(page);
  await page.reload();
  await button(page, 'Back to page 1').waitFor();

  await openHit(page, 'Part 5 paragraph 5 ');
  await button(page, 'Back to page 11').waitFor();
  await page.mouse.move(200, 400);
  for (let nudge = 0; nudge < 6; nudge++) await page.mouse.wheel(0, 60).then(() => page.waitForTimeout(450));
  await page.reload();
  await expect.poll(() => pagesShown(page)).toMatchObject({ first: 11 });
});

it('leaves a finished book as it was when Finished is ticked and unticked on a selection', async () => {
  const { page } = await devices.open({ clock: new Date(2027, 0, 6, 12) });
  await importFiles(page, ...['Old', 'New'].map((title) => makeEpub({ title, chapters: [chapter(1, 1)] })));
  const finished = page.getByRole('dialog').getByRole('checkbox', { name: 'Finished' });
  await button(page, 'More for Old').first().click();
  await finished.click();
  await page.getByTestId('celebration').waitFor();
  await page.clock.setSystemTime(new Date(2027, 0, 20, 12));
  await page.goto(`${devices.server.url}/books/all`);

  await button(page, 'Select books').click();
  await button(page, 'Select all').click();
  await button(page, 'Actions').click();
  await finished.click();
  await expect.poll(() => finished.getAttribute('aria-checked')).toBe('true');
  await button(page, 'Close').click();
  await button(page, 'Actions').click();
  await finished.click();
  await expect.poll(() => finished.getAttribute('aria-checked')).toBe('false');
  await page.reload();
  await button(page, 'More for Old').click();
  await button(page, 'Details').click();
  await page
    .getByText(/Jan(uary)? 6, 2027/)
    .first()
    .waitFor();
  await page.goBack();
  await button(page, 'More for New').click();
  expect(await finished.getAttribute('aria-checked')).toBe('false');
});

const wasteLand = samplePath('books/epub/idpf-wasteland.epub');

it.skipIf(!wasteLand)('finishes The Waste Land at the end of the poem, and not in its notes', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, wasteLand);
  const { total } = await pagesShown(page);
  await page.keyboard.press('c');
  await page.getByRole('dialog').getByText('NOTES ON').click();
  await sheetsClosed(page);
  for (let turns = 0; turns < 30; turns++) await page.keyboard.press('ArrowRight', { delay: 120 });
  await expect.poll(async () => (await pagesShown(page)).first).toBeGreaterThanOrEqual(total - 1);
  await leaveBook(page);
  await page.getByTestId('current-book').click({ button: 'right' });
  expect(await page.getByRole('checkbox', { name: 'Finished' }).getAttribute('aria-checked')).toBe('false');
  await button(page, 'Close').click();

  await page.getByTestId('current-book').click();
  await page.getByTestId('reader-page').waitFor();
  await openHit(page, 'Why then Ile fit you');
  await expect.poll(async () => (await pagesShown(page)).first).toBeLessThan(total - 1);
  await goToPage(page, (await pagesShown(page)).first - 1);
  const celebration = page.getByTestId('celebration');
  for (let turns = 0; turns < 12 && !(await celebration.isVisible()); turns++)
    await Promise.race([turn(page), celebration.waitFor()]);
  await celebration.waitFor();
});

it('lets the second tap of a double tap reach nothing under a menu that the first has closed', async () => {
  const { page } = await devices.open({ hasTouch: true });
  await importAndOpen(page, makeEpub());
  await goToPage(page, 6);
  await select(page, 'Part 2');
  const { x, y, height } = await button(page, 'Yellow').boundingBox();
  // The page's clock stands still, so that the taps are a double tap however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.touchscreen.tap(x + 8, y + height / 2);
  await button(page, 'Yellow').waitFor({ state: 'detached' });
  expect(
    await page.evaluate((point) => document.elementFromPoint(...point).localName, [x + 8, y + height / 2]),
  ).toBe('div');
  await page.clock.resume();
  await expect
    .poll(() =>
      page.evaluate((point) => document.elementFromPoint(...point).localName, [x + 8, y + height / 2]),
    )
    .toMatch(/^(iframe|button)$/);
});

it('brings back only the ticked books of a backup, and keeps a sheet open that a double tap has opened', async () => {
  const { page } = await devices.open({ hasTouch: true });
  for (const title of ['Emma', 'Kim'])
    await importAndOpen(page, makeEpub({ title })).then(() => leaveBook(page));
  const backup = await inSettings(page, () => exportBackup(page));
  for (const title of ['Kim', 'Emma']) {
    await page.getByTestId('current-book').getByText(title).first().waitFor();
    await deleteCurrentBook(page);
  }
  await inSettings(page, async () => {
    await restoreBackup(page, backup);
    await page.getByRole('checkbox', { name: /^Kim/ }).click();
    await button(page, 'Bring back').click();
    await page.getByText('What you chose is back').waitFor();
  });
  const { x, y } = await button(page, 'More for Emma').boundingBox();
  expect(await button(page, 'More for Kim').count()).toBe(0);

  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await page.touchscreen.tap(x + 20, y + 20);
  await page.getByRole('dialog').waitFor();
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();
  await button(page, 'Details').click();
});
