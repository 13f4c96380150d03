/** Kills the browser at random moments of one activity. Each activity has a file of its own, so that workers share them. */
import { setTimeout as wait } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { chapter, makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { randomFrom } from '@testing/reading-history';
import { programPath } from '@testing/requirements';
import { startRclone } from '@testing/webdav-servers';
import { button, importAndOpen, pagesShown } from '../support/app';
import { annotate, leaveBook, sheetsClosed, turn } from '../support/reading';
import { join, syncNow } from '../support/sync';

const rclone = programPath('rclone');
/** Except while importing, the reader goes on in the same book after a kill, this many times. */
const KILLS_A_BOOK = 3;

export const bookTitled = (title, format) =>
  format === 'pdf'
    ? makePdf({ title, pages: 120 })
    : makeEpub({ title, chapters: Array.from({ length: 12 }, (_, index) => chapter(index + 1, 40)) });

async function openTitled(page, title) {
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: title, exact: true }).click();
  return (await pagesShown(page)).first;
}

export const survivesKills = (devices, name, kills) =>
  it.skipIf(!rclone)(
    `loses nothing acknowledged to ${kills} kills at random moments of ${name}`,
    // A loss may show in only one run of many, so it gets no second try.
    { timeout: kills * 20_000, retry: 0 },
    async () => {
      const random = randomFrom(20_270_106);
      const dav = await startRclone(rclone, devices.server.url);
      onTestFinished(dav.stop);
      const app = await devices.open();
      await join(app.page, dav.url);
      /** What the app has shown as done: each book's page, and the notes. */
      const [pages, notes] = [new Map(), []];

      const step = async (page, title) => {
        await turn(page);
        pages.set(title, (await pagesShown(page)).first);
      };
      /** Each goes on until the kill, which comes within this many milliseconds of `arm`. */
      const activities = {
        async importing({ page, title, book, arm }) {
          page.once('filechooser', () => arm(600));
          await importAndOpen(page, book);
          pages.set(title, 1);
        },
        async turning({ page, title, arm }) {
          for (arm(600); ;) await step(page, title);
        },
        async highlighting({ page, title, round, arm }) {
          for (;;) {
            await step(page, title);
            // The first note is always finished, so that there is one to lose.
            if (notes.length > 0) arm(2000);
            const note = `note-${notes.length}-of-round-${round}.`;
            await annotate(page, `Sheet ${pages.get(title)} line 4`, note, 'pdf');
            await button(page, 'Done').click();
            await sheetsClosed(page);
            notes.push(note);
          }
        },
        async syncing({ page, title, arm }) {
          await Promise.all([
            step(page, title),
            page.waitForRequest((request) => request.method() === 'PUT'),
          ]);
          arm(100);
        },
      };

      const killsABook = name === 'importing' ? 1 : KILLS_A_BOOK;
      for (let round = 0; round < kills; round++) {
        const number = Math.floor(round / killsABook);
        const title = `Book ${number}.`;
        const format = name === 'highlighting' || number % 2 === 0 ? 'pdf' : 'epub';
        const book = round % killsABook === 0 && (await bookTitled(title, format));
        if (book && name !== 'importing') {
          await importAndOpen(app.page, book);
          pages.set(title, 1);
        }
        const { promise: due, resolve, reject } = Promise.withResolvers();
        let timer;
        const arm = (within) => resolve((timer ??= wait(within * random())));
        let killed = false;
        const failures = [];
        const using = activities[name]({ page: app.page, title, book, round, arm }).catch(
          (error) => killed || reject(error, failures.push(error)),
        );
        await due;
        killed = true;
        await app.kill();
        await using;
        expect(failures).toEqual([]);

        // Until the reader has shown the book, either screen is a right one to come back to.
        await app.launch(pages.has(title) ? '/' : '/books/all');
        if (pages.has(title)) {
          const page = (await pagesShown(app.page)).first;
          // A turn can be saved just before the footer shows it.
          expect(page - pages.get(title), `after a kill while ${name}`).toBeOneOf([0, 1]);
          pages.set(title, page);
          if ((round + 1) % killsABook === 0 || round + 1 === kills) await leaveBook(app.page);
        } else await button(app.page, 'Back').click();
      }

      await syncNow(app.page);
      const other = await devices.open();
      await join(other.page, dav.url);
      for (const { page } of [app, other]) {
        await page.getByTestId('tab-highlights').click();
        for (const note of notes) {
          await page.getByRole('searchbox').fill(note);
          await page.getByTestId('highlight').filter({ hasText: note }).first().waitFor();
        }
      }
      await other.page.goto(`${devices.server.url}/books/all`);
      for (const [title, page] of pages) {
        expect(await openTitled(other.page, title), title).toBe(page);
        await leaveBook(other.page);
      }
      expect(notes.length > 0).toBe(name === 'highlighting');
    },
  );
