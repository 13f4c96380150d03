import { appendFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PDFDocument } from 'pdf-lib';
import { expect, it, onTestFinished } from 'vitest';
import { MAX_BOOK_BYTES, MAX_NOTE_CHARS } from '@/domain/limits';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { button, importAndOpen, importFiles, pagesShown } from './support/app';
import { withDevices } from './support/devices';
import { annotate, leaveBook, sheetsClosed, turn, turnTo } from './support/reading';
import { removeFolder, scratchFolder } from './support/server';

const devices = withDevices();
/** Less than the file, so that a book which is read whole into memory fails. */
const MAX_GROWTH_BYTES = 0.8 * MAX_BOOK_BYTES;

/** Books that are filled up with this many bytes which no page needs. */
const PADDED = {
  epub: async (bytes) => makeEpub({ files: { 'book/film.bin': new Uint8Array(bytes) } }).bytes,
  async pdf(bytes) {
    const pdf = await PDFDocument.load((await makePdf()).bytes, { updateMetadata: false });
    pdf.context.register(pdf.context.stream(new Uint8Array(bytes)));
    return pdf.save({ useObjectStreams: false });
  },
};

/** Follows the private memory of the browser's pages and workers, as Linux tells it. Gives the most that it grew by. */
async function watchMemory({ context }) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const bytesOf = ({ id }) => 1024 * /RssAnon:\s*(\d+)/.exec(readFileSync(`/proc/${id}/status`, 'utf8'))[1];
  const now = () =>
    processInfo.filter(({ type }) => type === 'renderer').reduce((sum, each) => sum + bytesOf(each), 0);
  const samples = [now()];
  const timer = setInterval(() => samples.push(now()), 50);
  return () => (clearInterval(timer), Math.max(...samples) - samples[0]);
}

it.skipIf(process.platform !== 'linux').each(['epub', 'pdf'])(
  'reads an %s of exactly 500 MB in less memory than that, and refuses one byte more',
  async (format) => {
    const folder = scratchFolder();
    onTestFinished(() => removeFolder(folder));
    const path = join(folder, `large.${format}`);
    const bytes = await PADDED[format](MAX_BOOK_BYTES - (await PADDED[format](0)).length - 100);
    writeFileSync(path, bytes);
    appendFileSync(path, '\n'.repeat(MAX_BOOK_BYTES + 1 - bytes.length));

    const app = await devices.open();
    await importFiles(app.page, path);
    expect(await app.page.getByTestId('import-error').textContent()).toContain('The limit is 500 MB');

    truncateSync(path, MAX_BOOK_BYTES);
    const growth = await watchMemory(app);
    try {
      app.page.setDefaultTimeout(90_000);
      await importAndOpen(app.page, path);
      await turn(app.page);
    } finally {
      expect(growth()).toBeLessThan(MAX_GROWTH_BYTES);
    }
    await turnTo(app.page, 2);
    expect((await pagesShown(app.page)).first).toBe(2);
  },
);

it('keeps a note of 20,000 characters, and refuses one more without losing the text', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub());
  const note = `${'word '.repeat(MAX_NOTE_CHARS / 5 - 1)}zebra`;
  await annotate(page, 'Part 1 paragraph 1', `${note}s`);
  expect(await page.getByRole('dialog').getByRole('alert').textContent()).toMatch(/20,?000/);
  await page.keyboard.press('Escape');
  await leaveBook(page);
  await page.getByTestId('tab-highlights').click();
  await button(page, 'Edit the highlight').click();
  expect(await page.getByRole('textbox', { name: 'Note' }).inputValue()).toBe(`${note}s`);

  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Done').click();
  await sheetsClosed(page);
  await page.getByRole('searchbox').fill('zebra');
  await page.getByTestId('highlight').filter({ hasText: 'word word' }).waitFor();
  await button(page, 'Edit the highlight').click();
  expect(await page.getByRole('textbox', { name: 'Note' }).inputValue()).toBe(note);
});
