import * as fc from 'fast-check';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { TYPEFACES } from '@/domain/appearance';
import { chapter, makeEpub, xhtml } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { samplePath } from '@testing/requirements';
import { PHONE, TABLET } from '../support/chromium';
import { openSurface } from './harness';
import { presentation } from './host';

const books = samplePath('books');
const LANDSCAPE = { width: 844, height: 390 };

let surface;
beforeAll(async () => void (surface = await openSurface({ hasTouch: true })));
afterAll(() => surface.close());

async function lookAs({ viewport, ...appearance }) {
  await surface.page.setViewportSize(viewport);
  await surface.call('present', presentation(appearance));
}

const look = fc.record({
  viewport: fc.constantFrom(PHONE, LANDSCAPE, TABLET),
  size: fc.integer({ min: 12, max: 32 }),
  family: fc.constantFrom(...TYPEFACES),
  justify: fc.boolean(),
});

describe.skipIf(!books)('real books', () => {
  it.each(['classics/2701.epub', 'classics/14155.epub', 'epub/se-pride-and-prejudice.epub'])(
    '%s keeps the position and a highlight on their words',
    async (name) => {
      const { facts } = await surface.open(join(books, name));
      await fc.assert(
        fc.asyncProperty(
          fc.integer({ min: 30, max: facts.mainEndPage - 5 }),
          fc.array(look, { minLength: 3, maxLength: 3 }),
          async (page, looks) => {
            await lookAs({ viewport: PHONE });
            const { locator } = await surface.call('goTo', { page });
            const firstLetter = await surface
              .book()
              .locator('body')
              .evaluate((body) => {
                const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
                const range = document.createRange();
                while (walker.nextNode()) {
                  for (const { index } of walker.currentNode.data.matchAll(/\S/g)) {
                    range.setStart(walker.currentNode, index);
                    range.setEnd(walker.currentNode, index + 1);
                    if (range.getBoundingClientRect().left < 0) continue;
                    range.setEnd(walker.currentNode, Math.min(walker.currentNode.length, index + 12));
                    getSelection().setBaseAndExtent(
                      range.startContainer,
                      index,
                      range.endContainer,
                      range.endOffset,
                    );
                    const before = document.createRange();
                    before.setStart(body, 0);
                    before.setEnd(walker.currentNode, index);
                    return before.toString().length;
                  }
                }
              });
            await expect.poll(async () => (await surface.events('selected')).at(-1)).toBeTruthy();
            const { passage } = (await surface.events('selected')).at(-1);
            await surface.call('clearSelection');
            await surface.call('mark', {
              highlights: [{ id: 'h', locator: passage.locator, color: '#f00', hasNote: false }],
              bookmarks: [],
            });

            for (const next of looks) {
              await lookAs(next);
              expect((await surface.events('moved')).at(-1).place.locator).toBe(locator);
              const found = await surface
                .book()
                .locator('body')
                .evaluate((body, offset) => {
                  const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
                  while (walker.nextNode() && offset >= walker.currentNode.length)
                    offset -= walker.currentNode.length;
                  const range = document.createRange();
                  range.setStart(walker.currentNode, offset);
                  range.setEnd(walker.currentNode, offset + 1);
                  const letter = [...range.getClientRects()].at(-1);
                  const marks = [
                    ...document.querySelector('book-marks').shadowRoot.querySelectorAll('[data-mark=h] rect'),
                  ].map((rect) => rect.getBoundingClientRect());
                  return {
                    inView: letter.left >= 0 && letter.right <= innerWidth,
                    marked: marks.some(
                      (mark) =>
                        mark.left <= letter.left &&
                        mark.right >= letter.right &&
                        Math.abs(mark.top - letter.top) < 2,
                    ),
                  };
                }, firstLetter);
              expect(found).toEqual({ inView: true, marked: true });
            }
            await surface.page.evaluate(() => (window.events.length = 0));
          },
        ),
        { seed: 3, numRuns: 4, endOnFailure: true },
      );
    },
  );
});

it('has the same pages at every text size, and scrolls on into the next chapter', async () => {
  await surface.page.setViewportSize(PHONE);
  for (const appearance of [{ size: 12 }, { size: 32 }, { flow: 'scroll' }]) {
    await surface.open(makeEpub(), appearance);
    expect((await surface.call('contents')).map(({ page }) => page)).toEqual([1, 6, 11, 16, 21]);
  }
  let place;
  do place = await surface.turn();
  while (place.chapter.title === 'Chapter 1');
  expect(place).toMatchObject({ page: 6, chapter: { title: 'Chapter 2' } });
});

it.each(['none', 'slide', 'curl'])(
  'turns by a swipe with the style %s, unless the finger comes back',
  async (turn) => {
    await surface.page.setViewportSize(PHONE);
    await surface.open(await makePdf(), { turn });
    const session = await surface.page.context().newCDPSession(surface.page);
    async function swipe(...xs) {
      for (const [index, x] of xs.entries())
        await session.send('Input.dispatchTouchEvent', {
          type: index ? 'touchMove' : 'touchStart',
          touchPoints: [{ x, y: 400 }],
        });
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await swipe(340, 280, 150, 250, 335);
    await swipe(340, 280, 150, 100);
    await expect.poll(surface.textInView).toContain('Sheet 2 ');
    expect((await surface.turn()).page).toBe(3);
  },
);

it('follows a link, and asks before leaving the book', async () => {
  const text =
    '<p>Words <a id="on" href="c2.xhtml">on</a> <a id="out" href="https://example.org/">out</a></p>';
  await surface.open(
    makeEpub({
      chapters: [
        { title: 'Text', markup: xhtml(text) },
        { title: 'Notes', markup: xhtml('<aside id="n"><p>A &lt;note&gt;.</p></aside>') },
      ],
    }),
  );
  for (const id of ['out', 'on']) await surface.book().locator(`#${id}`).click();
  await expect.poll(surface.textInView).toBe('A <note>.');

  expect(await surface.events('outsideLinkTapped')).toEqual([{ url: 'https://example.org/' }]);
});

it('moves the place when a screen reader moves on', async () => {
  await surface.open(makeEpub());
  await surface
    .book()
    .getByText('paragraph 20 ')
    .evaluate((paragraph) => paragraph.scrollIntoView());
  await expect
    .poll(async () => (await surface.events('moved')).at(-1))
    .toMatchObject({ cause: 'forward', place: { page: 4 } });
  expect(await surface.textInView()).toContain('paragraph 20 ');
});

const FIXED = makeEpub({
  metadata: '<meta property="rendition:layout">pre-paginated</meta>',
  chapters: ['Fixed words', 'More words'].map((title) => ({
    title,
    markup: xhtml(`<p>${title}</p>`, '<meta name="viewport" content="width=300, height=400"/>'),
  })),
});

it('zooms a fixed page, moves it under the wheel, and shows the next one whole', async () => {
  await surface.open(FIXED);
  await surface.call('focus');
  const { page } = surface;
  const box = () => page.frameLocator('iframe').locator('.screen.current iframe').first().boundingBox();
  const whole = await box();
  for (let press = 0; press < 3; press++) await page.keyboard.press('+');
  const zoomed = await box();
  expect(zoomed.width).toBeCloseTo(whole.width * 1.25 ** 3, 0);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 100);
  await expect.poll(async () => zoomed.y - (await box()).y).toBeCloseTo(100, 0);
  await surface.turn();
  expect(await surface.textInView()).toBe('More words');
  expect(await box()).toEqual(whole);
  await surface.turn('backward');
  expect(await box()).toEqual(whole);
});

it('moves a zoomed PDF sideways, and does not turn it', async () => {
  await surface.open(await makePdf(), { at: { page: 2 } });
  await surface.call('focus');
  const { page } = surface;
  const pane = page.frameLocator('iframe').locator('.current .pdf-window');
  for (let press = 0; press < 3; press++) await page.keyboard.press('+');
  await pane.evaluate((element) => element.scrollTo(100, 0));
  await page.mouse.move(200, 400);
  await page.mouse.wheel(-60, 0);
  await expect.poll(() => pane.evaluate((element) => element.scrollLeft)).toBe(40);
  expect((await surface.turn()).page).toBe(2);
});

it('shows a fixed page in a frame that has just been paged to its end', async () => {
  await surface.open(makeEpub({ chapters: Array.from({ length: 6 }, (_, index) => chapter(index + 1, 8)) }));
  while (await surface.turn());
  await surface.open(FIXED);
  expect(await surface.textInView()).toBe('Fixed words');
});
