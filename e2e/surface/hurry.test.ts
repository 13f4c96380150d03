/** The surface works ahead while the reader rests. Whenever a move cuts into that work, the right page has to show. */
import { afterAll, beforeAll, expect, it } from 'vitest';
import { chapter, makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { randomFrom } from '@testing/reading-history';
import { throttle } from '../support/chromium';
import { openSurface } from './harness';

const MOVES = 16;
const LONGEST_PAUSE_MS = 120;

const BOOKS = {
  PDF: { make: () => makePdf({ pages: 60 }), words: ({ page }) => `Sheet ${page} line` },
  EPUB: {
    make: () => makeEpub({ chapters: Array.from({ length: 20 }, (_, index) => chapter(index + 1, 8)) }),
    words: ({ chapter: { id } }) => `Part ${id + 1} paragraph`,
  },
};

let surface;
beforeAll(async () => {
  surface = await openSurface();
  await throttle(surface.page);
});
afterAll(() => surface.close());

it.each([
  ['PDF', 'pages'],
  ['PDF', 'scroll'],
  ['EPUB', 'pages'],
  ['EPUB', 'scroll'],
])('shows the page of every hurried jump in a slow device’s %s, as %s', async (format, flow) => {
  const { make, words } = BOOKS[format];
  const random = randomFrom(77_777);
  const { facts } = await surface.open(await make(), { flow });
  for (let move = 0; move < MOVES; move++) {
    const [via, page] = [random(), random()].map((share) => 1 + Math.floor(share * (facts.totalPages - 2)));
    const place = await surface.evaluate(
      async ([first, second, pause]) => {
        await window.surface.call('goTo', { page: first });
        await new Promise((resolve) => setTimeout(resolve, pause));
        return window.surface.call('goTo', { page: second });
      },
      [via, page, random() * LONGEST_PAUSE_MS],
    );
    expect(page).toBeGreaterThanOrEqual(place.page);
    expect(page).toBeLessThanOrEqual(place.lastPage);
    await expect.poll(surface.textInView, { timeout: 10_000 }).toContain(words(place));
  }
});
