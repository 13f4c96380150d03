import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { chapter, epubFiles, makeEpub, zipFiles } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { samplePath } from '@testing/requirements';
import { withDevices } from './support/devices';
import { button, importAndOpen, importFiles } from './support/app';
import { deleteCurrentBook } from './support/library';
import { goToPage, leaveBook, sheetsClosed, turn, turnTo } from './support/reading';

const devices = withDevices();
const row = (page, name) => page.getByRole('region', { name, exact: true }).getByTestId('book');
const titlesIn = (page, name) =>
  row(page, name).evaluateAll((books) => books.map((book) => book.lastChild.textContent));
const storedBooks = (page) =>
  page.evaluate(async () =>
    Array.fromAsync(
      (await (await navigator.storage.getDirectory()).getDirectoryHandle('books', { create: true })).keys(),
    ),
  );

it('acceptance 6: a book stands on two shelves, and stays when one is deleted', async () => {
  const { page } = await devices.open();
  await importFiles(page, makeEpub({ title: 'One' }), makeEpub({ title: 'Two' }));
  await page.getByText('2 books added').waitFor();
  expect(await page.getByTestId('current-book').count()).toBe(0);
  await button(page, 'One').click({ button: 'right' });
  for (const name of ['Summer', 'Book club']) {
    await button(page, 'New shelf').click();
    await page.getByRole('textbox', { name: 'Name of the shelf' }).fill(name);
    await button(page, 'Save').click();
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
  await button(page, 'Close').click();
  await expect.poll(() => titlesIn(page, 'Summer')).toEqual(['One']);
  await expect.poll(() => titlesIn(page, 'Book club')).toEqual(['One']);

  await button(page, 'Summer: See all').click();
  await button(page, 'Delete shelf').click();
  await button(page, 'Delete').click();
  await expect.poll(() => titlesIn(page, 'Book club')).toEqual(['One']);
  await expect.poll(() => titlesIn(page, 'Summer')).toEqual([]);
});

it('acceptance 11: reading to the end celebrates and moves the book to Finished, and a jump does not', async () => {
  const { page } = await devices.open({ clock: new Date('2027-01-06T12:00') });
  await importAndOpen(page, await makePdf({ pages: 4 }));
  await goToPage(page, 4);
  await leaveBook(page);
  await page.getByTestId('current-book').waitFor();
  expect(await row(page, 'Finished').count()).toBe(0);

  await page.clock.setSystemTime(new Date('2027-01-08T12:00'));
  await page.getByTestId('current-book').click();
  await page.getByTestId('reader-page').waitFor();
  await turn(page, 'ArrowLeft');
  await page.clock.fastForward(60_000);
  await turn(page);
  await page.clock.fastForward(60_000);
  await page.keyboard.press('ArrowRight');
  expect(await page.getByTestId('celebration').textContent()).toContain('Read in 3 days');
  await button(page, 'Pick next').click();
  await page.getByRole('heading', { name: 'Classics' }).waitFor();
  await button(page, 'Back').click();
  await expect.poll(() => titlesIn(page, 'Finished')).toEqual(['A Generated Paper']);
});

it('acceptance 12: three days of reading give a streak of 3 and their pages, and deleting the book keeps them', async () => {
  const { page } = await devices.open({ clock: new Date('2027-01-04T20:00') });
  await importAndOpen(page, await makePdf());
  for (const [day, upTo] of [
    ['04', 4],
    ['05', 6],
    ['06', 10],
  ]) {
    await page.clock.setSystemTime(new Date(`2027-01-${day}T20:05`));
    if (upTo > 4) await page.getByTestId('current-book').click();
    await turnTo(page, upTo, () => page.clock.fastForward(30_000));
    if (upTo === 10) {
      // Flipping on counts nothing.
      await page.clock.setFixedTime(new Date('2027-01-06T20:00'));
      await turnTo(page, 15);
    }
    await leaveBook(page);
  }
  const stats = async () => {
    await page.getByTestId('tab-stats').click();
    return [
      await page.getByTestId('stats-streak').textContent(),
      await page.getByTestId('stats-pages').textContent(),
    ];
  };
  await expect.poll(stats).toEqual(['3', '9']);
  await page.getByText('You read most in the evening').waitFor();

  await deleteCurrentBook(page);
  await sheetsClosed(page);
  await expect.poll(() => storedBooks(page)).toEqual([]);
  await expect.poll(stats).toEqual(['3', '9']);
});

it('names the cause of each refusal, leaves nothing of it, and imports the rest', async () => {
  const { page } = await devices.open();
  const cipher = `<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.w3.org/2001/04/xmlenc#aes256-cbc"/>
    <CipherData><CipherReference URI="book/c1.xhtml"/></CipherData></EncryptedData></encryption>`;
  await importFiles(
    page,
    { name: 'locked.epub', bytes: zipFiles({ ...epubFiles(), 'META-INF/encryption.xml': cipher }) },
    { name: 'cut.epub', bytes: makeEpub().bytes.subarray(0, 500) },
    { name: 'notes.pdf', bytes: Buffer.from('plain text') },
    makeEpub({ title: 'Sound' }),
  );
  await page.getByText('1 book added').waitFor();
  const errors = await page.getByTestId('import-error').textContent();
  expect(errors).toContain("locked.epubThis book is protected and can't be opened");
  expect(errors).toContain('cut.epubThis file is damaged');
  expect(errors).toContain('notes.pdfThis file is not an EPUB or PDF');
  expect(await storedBooks(page)).toHaveLength(1);
});

it('says so when the storage is full, and adds nothing', async () => {
  const app = await devices.open();
  const session = await app.context.newCDPSession(app.page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin: devices.server.url });
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: devices.server.url,
    quotaSize: usage + 1_000_000,
  });
  await importFiles(app.page, makeEpub({ files: { 'book/noise.bin': randomBytes(8_000_000) } }));
  expect(await app.page.getByTestId('import-error').textContent()).toContain('The storage is full');
  expect(await storedBooks(app.page)).toEqual([]);
});

it('imports a dropped file, and offers to finish where the main text ends', async () => {
  const { page } = await devices.open();
  const nav =
    '<nav epub:type="landmarks"><ol><li><a epub:type="backmatter" href="c3.xhtml">Notes</a></li></ol></nav>';
  const { bytes } = makeEpub({ chapters: [1, 2, 3].map((number) => chapter(number, 1)), nav });
  await expect
    .poll(() =>
      page.evaluate(
        (content) => {
          const dataTransfer = new DataTransfer();
          dataTransfer.items.add(new File([new Uint8Array(content)], 'dropped.epub'));
          return !document.body.dispatchEvent(
            new DragEvent('drop', { dataTransfer, bubbles: true, cancelable: true }),
          );
        },
        [...bytes],
      ),
    )
    .toBe(true);
  await page.getByTestId('reader-page').waitFor();
  await turn(page);
  await button(page, 'Finish the book').click();
  await page.getByTestId('celebration').waitFor();
});

const locked = samplePath('books/pdf/password-openpassword.pdf');

it.skipIf(!locked)('asks for a locked PDF’s password until it is right', async () => {
  const { page } = await devices.open();
  await importFiles(page, locked);
  await page.getByRole('textbox', { name: 'Password' }).fill('guess');
  await button(page, 'Unlock').click();
  await page.getByText('That is not the password.').waitFor();
  await page.getByRole('textbox', { name: 'Password' }).fill('openpassword');
  await button(page, 'Unlock').click();
  expect(await page.getByTestId('reader-page').textContent()).toBe('1 / 1');
});
