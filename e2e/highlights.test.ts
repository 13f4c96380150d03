import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { makeClippings } from '@testing/make-clippings';
import { makeEpub } from '@testing/make-epub';
import { button, importAndOpen, importFiles } from './support/app';
import { withDevices } from './support/devices';
import { deleteCurrentBook, pickWith } from './support/library';
import { leaveBook, select } from './support/reading';

const devices = withDevices();
const listed = (page) => page.getByTestId('highlight').allTextContents();
const opening = (part, paragraph) => `Part ${part} paragraph ${paragraph} begins here`;

async function exported(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export as Markdown').click(),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

it('keeps one highlight for a double tap, a note while it is typed, and the order of reading', async () => {
  const app = await devices.open();
  await importAndOpen(app.page, makeEpub());
  await select(app.page, opening(1, 2));
  await button(app.page, 'Green').evaluate((colour) => [colour.click(), colour.click()]);
  await app.page.getByRole('toolbar', { name: 'Selection' }).waitFor({ state: 'detached' });
  await select(app.page, opening(1, 1));
  await button(app.page, 'Note').click();
  // No pause between the keys is as long as the wait for a save, and the sheet is never closed.
  await app.page
    .getByRole('textbox', { name: 'Note' })
    .pressSequentially('Steady'.padEnd(40, '.'), { delay: 80 });
  await app.kill();

  const page = await app.launch('/highlights');
  await expect
    .poll(() => listed(page))
    .toEqual([
      expect.stringMatching(/^Part 1 paragraph 1 begins hereSteady\.*Yellow · Page 1/),
      expect.stringMatching(/^Part 1 paragraph 2 begins hereGreen/),
    ]);
  expect((await exported(page)).match(/paragraph \d/g)).toEqual(['paragraph 1', 'paragraph 2']);
  await page.getByRole('searchbox').fill('green suite');
  await expect.poll(() => listed(page)).toHaveLength(1);
  expect((await exported(page)).match(/paragraph \d/g)).toEqual(['paragraph 2']);

  await button(page, 'Edit the highlight').click();
  await button(page, 'Delete').click();
  await page.getByText('No highlight matches').waitFor();
  await button(page, 'Undo').click();
  await expect.poll(() => listed(page)).toHaveLength(1);
});

it('places a Kindle’s highlights in a book that is here, and in another once its file is added', async () => {
  const { page } = await devices.open({ viewport: { width: 900, height: 900 } });
  await importAndOpen(page, makeEpub({ title: 'The Lamp', authors: ['Ann Roe'] }));
  await leaveBook(page);
  await page.getByTestId('tab-highlights').click();
  const file = {
    name: 'My Clippings.txt',
    bytes: makeClippings([
      ['Lamp, The: A Novel (Roe, Ann)', 'Your Highlight at location 90-91', `${opening(2, 1)}. The lamp`],
      [
        'Lamp, The: A Novel (Roe, Ann)',
        'Your Highlight at location 95-96',
        'A sentence that this edition has lost.',
      ],
      ['Lamp, The: A Novel (Roe, Ann)', 'Your Bookmark at location 99', ''],
      ...[3, 4, 5].map((part) => [
        'The Kettle (Illustrated) (Ben Doe)',
        `Your Highlight on page ${part} | Location ${part}00`,
        opening(part, 1),
      ]),
    ]),
  };
  const report = page.getByTestId('clippings-report');
  await pickWith(page, button(page, 'Import highlights'), file);
  expect(await report.textContent()).toMatch(
    /^5 highlights added3 .*no file: The Kettle.*\n1 was not found.*\n1 bookmark/,
  );
  await expect
    .poll(() => listed(page))
    .toEqual([
      expect.stringMatching(/^Part 2 .* · Chapter 2$/),
      expect.stringMatching(/^A sentence .*Unplaced/),
      ...[3, 4, 5].map((part) => `${opening(part, 1)}Yellow · Page ${part}`),
    ]);
  await page.getByTestId('daily-highlight').waitFor();
  const chip = await page.getByRole('checkbox', { name: 'Orange' }).boundingBox();
  expect(chip.x + chip.width).toBeLessThan(900);
  await pickWith(page, button(page, 'Import highlights'), file);
  await report.getByText('No new highlights').waitFor();

  await page.getByTestId('tab-library').click();
  await importFiles(page, makeEpub({ title: 'The Kettle; or, Tea', authors: ['Ben Doe'] }));
  await button(page, 'Add the file').click();
  await page.getByTestId('reader-page').waitFor();
  await leaveBook(page);
  await page.getByTestId('tab-highlights').click();
  await button(page, 'All books').click();
  await page.getByRole('radio', { name: 'The Kettle' }).click();
  await expect
    .poll(() => listed(page))
    .toEqual([3, 4, 5].map((part) => expect.stringContaining(`Chapter ${part}`)));

  await deleteCurrentBook(page);
  await page.getByTestId('tab-highlights').click();
  await expect.poll(() => listed(page)).toHaveLength(2);
});
