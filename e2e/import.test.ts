import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { chapter, makeEpub } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { button, importAndOpen, importFiles, pagesShown } from './support/app';
import { withDevices } from './support/devices';
import { annotate, goToPage, leaveBook, select, sheetsClosed, textOf } from './support/reading';
import { removeFolder, scratchFolder } from './support/server';

const devices = withDevices();
const books = samplePath('books');
const titled = (title) => makeEpub({ title, name: `${title}.epub`, chapters: [chapter(1, 2)] });

it('carries place, highlights and notes over to another edition, and keeps a highlight whose words are gone', async () => {
  const edition = (...numbers) => makeEpub({ chapters: numbers.map((number) => chapter(number)) });
  const { page } = await devices.open();
  await importAndOpen(page, edition(1, 2, 3));
  await select(page, 'Chapter 1');
  await button(page, 'Yellow').dblclick();
  await goToPage(page, 6);
  await annotate(page, 'Part 2', 'Still here');
  await page.keyboard.press('Escape');
  await sheetsClosed(page);
  await goToPage(page, 13);
  const moved = (await pagesShown(page)).first + 5;
  await leaveBook(page);

  await importFiles(page, edition(7, 8, 2, 3));
  await button(page, 'Replace').click();
  await page.getByText('1 highlight did not find its words').waitFor();
  await expect.poll(() => pagesShown(page)).toMatchObject({ first: moved, total: 20 });
  await leaveBook(page);
  await page.getByTestId('tab-highlights').click();
  await expect.poll(() => page.getByTestId('highlight').count()).toBe(2);
  await page.getByTestId('highlight').filter({ hasText: 'Still here' }).click();
  await button(page, `Back to page ${moved}`).waitFor();
  expect((await pagesShown(page)).first).toBe(11);
  await leaveBook(page);

  await page.getByTestId('tab-library').click();
  await importFiles(page, edition(1, 2, 3));
  await button(page, 'Keep both').click();
  await expect.poll(() => pagesShown(page)).toMatchObject({ first: 1, total: 15 });
});

it('counts a batch truly, repairs a damaged file, and names what a reload dropped', async () => {
  const { page } = await devices.open();
  const junk = { name: 'junk.epub', bytes: Buffer.from('junk') };
  await importFiles(page, titled('One'), { ...titled('One'), name: 'copy.epub' }, titled('Two'), junk);
  await page.getByText('2 books added').waitFor();
  await page.getByText('1 was already here · 1 refused').waitFor();
  expect(await page.getByTestId('import-error').textContent()).not.toContain('copy.epub');

  await page.evaluate(async () => {
    for await (const handle of (
      await (await navigator.storage.getDirectory()).getDirectoryHandle('books')
    ).values()) {
      const file = await handle.createWritable({ keepExistingData: true });
      await file.write(new Uint8Array((await handle.getFile()).size));
      await file.close();
    }
  });
  // The question holds the batch open.
  await importFiles(page, titled('Three'), makeEpub({ title: 'Two', name: 'second edition.epub' }));
  await button(page, 'Replace').waitFor();
  await page.getByText('Three').first().waitFor();
  await page.reload();
  const dropped = await page.getByTestId('import-error').textContent();
  expect(dropped).toMatch(/One file was not added.*second edition\.epubThe import was interrupted/);

  await importAndOpen(page, titled('One'));
  await textOf(page).getByText('Part 1 paragraph 1').waitFor();
});

it.skipIf(!books)('searches a dropped folder, opens an unpacked EPUB, and converts what it can', async () => {
  const [app, folder] = [await devices.open(), scratchFolder()];
  mkdirSync(join(folder, 'shelf/deep'), { recursive: true });
  mkdirSync(join(folder, 'empty'));
  for (const path of [
    'layouts/folder.epub',
    'formats/alice.mobi',
    'formats/peter-rabbit.cbz',
    'formats/libmobi-drm-v1.mobi',
  ])
    cpSync(join(books, path), join(folder, 'shelf/deep', path.split('/')[1]), { recursive: true });
  writeFileSync(join(folder, 'shelf/one.epub'), titled('One').bytes);
  writeFileSync(join(folder, 'shelf/cover.jpg'), 'not a book');

  const { page } = app;
  await page.getByTestId('import-file').first().waitFor();
  const session = await app.context.newCDPSession(page);
  const data = {
    items: [],
    files: ['shelf', 'empty'].map((name) => join(folder, name)),
    dragOperationsMask: 1,
  };
  const drag = (type) => session.send('Input.dispatchDragEvent', { type, x: 100, y: 300, data });
  await drag('dragEnter');
  await expect.poll(() => drag('dragOver').then(() => page.getByText('Drop to add').isVisible())).toBe(true);
  await drag('drop');
  await page.getByText('2 books added').waitFor();
  const errors = await page.getByTestId('import-error').textContent();
  for (const words of ['4 files', 'but MOBI', 'but CBZ', 'is protected', 'emptyThis folder holds no books'])
    expect(errors).toContain(words);

  await button(page, 'Convert to EPUB').click();
  for (const title of ["Alice's Adventures in Wonderland", 'peter-rabbit'])
    await page.getByTestId('book').filter({ hasText: title }).first().waitFor();
  expect(await page.getByTestId('import-error').textContent()).toContain('2 files');
  removeFolder(folder);
});
