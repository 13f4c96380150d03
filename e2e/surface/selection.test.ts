import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { makeEpub, xhtml } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { DESKTOP, PHONE } from '../support/chromium';
import { openSurface } from './harness';

let surface;
beforeAll(async () => void (surface = await openSurface()));
beforeEach(() => surface.page.evaluate(() => void (window.events.length = 0)));
afterAll(() => surface.close());

const selected = async () => (await surface.events('selected')).at(-1)?.passage.text;

it.each([
  ['an EPUB', async () => makeEpub(), /^paragraph \d+ begins[^]+Part 1 paragraph \d+/],
  ['a PDF', makePdf, /Sheet 1 line 20 keeps the reader company\. Sheet 2 line 1/],
])('carries a selection in %s across a page break', async (_, make, text) => {
  await surface.page.setViewportSize(PHONE);
  await surface.open(await make());
  const { mouse } = surface.page;
  const pdf = make === makePdf;
  await mouse.move(pdf ? 100 : 78, pdf ? 400 : 152);
  await mouse.down();
  await mouse.move(300, pdf ? 500 : 600, { steps: 4 });
  await mouse.move(pdf ? 283 : 388, pdf ? 610 : 795, { steps: 4 });
  await expect
    .poll(async () => (await surface.events('moved')).some(({ cause }) => cause === 'forward'))
    .toBe(true);
  await mouse.move(200, pdf ? 270 : 500, { steps: 4 });
  await mouse.up();
  await expect.poll(async () => (await selected())?.replace(/^.*?(?=paragraph)/, '')).toMatch(text);
});

const lines = Array.from(
  { length: 130 },
  (_, index) => `<div style="height: 40px">Line ${index + 1} ends here</div>`,
);
const LINES = makeEpub({ chapters: [{ title: 'Lines', markup: xhtml(lines.join('')) }] });

it.each([
  ['the left margin', ({ x, y }) => [x - 10, y - 40], 'Line 128 ends here\nLine 129'],
  ['the edge of the window', ({ y }) => [2, y - 40], 'Line 128 ends here\nLine 129'],
  ['the gutter', ({ y }) => [DESKTOP.width / 2 - 10, y], 'ends here'],
  ['the blank below the last line', ({ x, y }) => [x + 900, y + 200], 'ends here\nLine 130 ends here'],
])('selects nothing from other pages when the mouse strays into %s', async (_, goal, text) => {
  await surface.page.setViewportSize(DESKTOP);
  await surface.open(LINES, { turn: 'none' });
  while (await surface.turn());
  const line = surface.book().getByText('Line 129');
  const box = await line.boundingBox();
  const start = await line.evaluate(({ firstChild }) => {
    const range = new Range();
    range.setStart(firstChild, 0);
    range.setEnd(firstChild, 'Line 129'.length);
    return range.getBoundingClientRect().width;
  });
  const { mouse } = surface.page;
  await mouse.move(box.x + start, box.y + 14);
  await mouse.down();
  await mouse.move(...goal({ x: box.x, y: box.y + 14 }), { steps: 10 });
  await mouse.up();
  await expect.poll(selected).toBe(text);
});
