import { afterAll, beforeAll, expect, it } from 'vitest';
import { lineOf, makePaper, typeset } from '@testing/make-typeset-pdf';
import { openSurface } from '../surface/harness';
import { presentation } from '../surface/host';

const LABELS = {
  close: 'Close',
  note: 'Note',
  goToNote: 'Go to note',
  enlarge: 'Enlarge',
  pageNotDrawn: 'Not drawn',
  pageEmpty: 'Nothing shows',
  figure: 'Figure',
  page: 'Page',
};

let surface;
let paper;
beforeAll(
  async () => ([surface, paper] = await Promise.all([openSurface({ hasTouch: true }), makePaper(6)])),
);
afterAll(() => surface.close());

const screen = () => surface.page.frameLocator('iframe').locator('.screen.current');
const latest = async (name) => (await surface.events(name)).at(-1);

async function present(appearance) {
  await surface.call('present', { ...presentation(appearance), labels: LABELS });
  return (await latest('moved')).place;
}

const boxOf = (...line) =>
  screen()
    .getByText(lineOf(...line))
    .boundingBox();

async function isInView(...line) {
  const { x, y, width, height } = await boxOf(...line);
  return x >= -1 && x + width <= 396 && y >= 47 && y + height <= 801;
}

async function drag(from, to) {
  const { mouse } = surface.page;
  await mouse.move(...from);
  await mouse.down();
  await mouse.move(...to, { steps: 3 });
  await mouse.up();
}

async function selected(words) {
  await expect.poll(async () => (await latest('selected'))?.passage.text).toBe(words);
  return (await latest('selected')).passage;
}

it('has the same place, numbers and highlights as pages and as text', async () => {
  // As it was stored from a text layer that lay a little off the words.
  const stored = { id: 'old', color: '#fc0', hasNote: false, locator: 'pdf:5@0.5225,0.237,0.117,0.0135' };
  const { place, pageLabels } = await surface.open(paper, { at: { page: 5 }, highlights: [stored] });
  expect(pageLabels.slice(0, 4)).toEqual(['i', 'ii', '1', '2']);
  expect(place).toMatchObject({ pageLabel: '3', smallText: true });
  expect(place.lastLines).not.toContain('footnote');
  expect(await screen().locator('[data-mark=old]').count()).toBe(1);

  expect(await present({ textView: true })).toMatchObject({
    page: 5,
    pageLabel: '3',
    locator: place.locator,
  });
  expect(await surface.textInView()).toContain('fjord road runs on and on, past stone 10');
  await surface.book().getByRole('link', { name: '5' }).click();
  await surface.page
    .frameLocator('iframe')
    .frameLocator('dialog iframe')
    .getByText('A footnote about the fjord road.')
    .waitFor();
  await surface.page.keyboard.press('Escape');

  const there = await surface.call('goTo', { locator: stored.locator });
  const mark = surface.book().locator('[data-mark=old] rect').first();
  const box = await mark.boundingBox();
  await drag([box.x + 2, box.y + 8], [box.x + 12, box.y + 8]);
  expect(await selected('the')).toMatchObject({
    page: 5,
    pageLabel: '3',
    after: expect.stringMatching(/^ right fjord road.*stone 20/),
  });

  await surface.call('clearSelection');
  expect(await present({ textView: false })).toMatchObject({ page: 5, locator: there.locator });
  expect((await present({ textView: true })).locator).toBe(there.locator);
});

it('loses and repeats no word from one section of the text view to the next', async () => {
  await surface.open(await makePaper(4), { textView: true, size: 12, hyphenate: false, at: { page: 3 } });
  await surface.call('goTo', { page: 1 });
  const screens = [await surface.textInView()];
  let place;
  for (let next; (next = await surface.turn()); place = next) screens.push(await surface.textInView());
  const stones = screens
    .join(' ')
    .match(/stone\s*\d\d/g)
    .map((words) => Number(words.slice(-2)) - 10);
  expect(stones).toEqual(Array.from({ length: 4 * 96 }, (_, index) => index % 48));
  expect(place).toMatchObject({ atEnd: true, pagesThrough: 4 });
});

it('zooms to a column, steps down it and on, and keeps the zoom in another theme', async () => {
  await surface.open(paper, { at: { page: 2 } });
  const { x, y } = await boxOf(2, 'left', 1);
  for (let tap = 0; tap < 2; tap++) await surface.page.touchscreen.tap(x + 70, y);
  await expect.poll(async () => (await boxOf(2, 'left', 1)).width).toBeGreaterThan(350);
  expect(await isInView(2, 'left', 1)).toBe(true);

  await surface.turn();
  expect(await isInView(2, 'left', 47)).toBe(true);
  await present({ theme: 'night' });
  expect([await isInView(2, 'left', 47), (await boxOf(2, 'left', 47)).width > 350]).toEqual([true, true]);
  while (!(await isInView(2, 'right', 0))) expect((await surface.turn()).page).toBe(2);
  while (!(await isInView(2, 'right', 47))) expect((await surface.turn()).page).toBe(2);
  // The footnote is read last.
  expect((await surface.turn()).page).toBe(2);
  expect((await surface.turn()).page).toBe(3);
  await expect.poll(() => isInView(3, 'left', 1)).toBe(true);
  expect((await surface.turn('backward')).page).toBe(2);
  expect((await surface.turn('backward')).page).toBe(2);
  await expect.poll(() => isInView(2, 'right', 47)).toBe(true);

  await surface.call('goTo', { locator: 'pdf:6@0.53,0.8,0.1,0.013', flash: true });
  expect(await isInView(6, 'right', 45)).toBe(true);
});

it('makes room for a notice with the picture that it has, and in a scroll with the same lines', async () => {
  const withNotice = (height, appearance = {}) => {
    const { insets, ...rest } = presentation(appearance);
    return surface.call('present', { ...rest, insets: { ...insets, bottom: insets.bottom + height } });
  };
  await surface.open(paper, { at: { page: 2 } });
  const picture = await screen().locator('canvas').elementHandle();
  const before = await picture.boundingBox();
  await withNotice(100);
  expect(await picture.boundingBox()).toEqual({ ...before, y: before.y - 50 });
  await withNotice(400);
  await surface.turn();
  expect(await screen().locator('canvas').boundingBox()).toMatchObject({ y: 48, height: 844 - 48 - 444 });

  await surface.call('goTo', { page: 3 });
  await withNotice(0, { flow: 'scroll' });
  await surface.turn();
  const line = await boxOf(4, 'left', 30);
  await withNotice(100, { flow: 'scroll' });
  expect(await boxOf(4, 'left', 30)).toEqual(line);
});

it('steps through the columns of a scan, and shows it page by page in the text view', async () => {
  const scan = ({ image }) => image({ ink: true }, 0, 0, 420, 595);
  await surface.open(await typeset([scan, scan]));
  for (let tap = 0; tap < 2; tap++) await surface.page.touchscreen.tap(110, 170);
  const left = () =>
    screen()
      .locator('.pdf-window')
      .evaluate(({ scrollLeft }) => scrollLeft);
  await expect.poll(left).toBeGreaterThan(0);
  const lefts = new Set([await left()]);
  while ((await surface.turn()).page === 1) lefts.add(await left());
  expect([...lefts].map((offset) => offset > 300)).toEqual([false, true]);

  await surface.open(await typeset([scan, scan, scan]), { textView: true, at: { page: 2 } });
  expect(await surface.turn()).toMatchObject({ page: 3, atEnd: true });
  expect(await surface.turn('backward')).toMatchObject({ page: 2, lastPage: 2 });
});

it('keeps the lines of a scroll through a new theme and a new opening', async () => {
  await surface.open(paper, { flow: 'scroll', at: { page: 3 } });
  await surface.page.mouse.move(200, 400);
  await surface.page.mouse.wheel(0, 400);
  await expect.poll(async () => (await latest('moved'))?.place.pagesBefore).toBeGreaterThan(2.6);
  const { y } = await boxOf(3, 'left', 45);
  const { locator } = await present({ flow: 'scroll', theme: 'sepia' });
  expect(Math.abs((await boxOf(3, 'left', 45)).y - y)).toBeLessThan(2);
  await surface.open(paper, { flow: 'scroll', at: { locator } });
  expect(Math.abs((await boxOf(3, 'left', 45)).y - y)).toBeLessThan(2);
});

it('selects from and to the nearest text, and over the foot of a page', async () => {
  await surface.open(paper, { flow: 'scroll', at: { page: 3 } });
  const line = await boxOf(3, 'left', 5);
  await drag([line.x - 3, line.y + 3], [line.x + line.width + 4, line.y + 3]);
  await selected(lineOf(3, 'left', 5));

  await surface.call('clearSelection');
  const [last, next] = [await boxOf(3, 'right', 47), await boxOf(4, 'left', 1)];
  await drag([last.x - 2, last.y + 3], [next.x + next.width + 3, next.y + 3]);
  const { locator } = await selected(
    [lineOf(3, 'right', 47), lineOf(4, 'left', 0), lineOf(4, 'left', 1)].join(' '),
  );
  expect(locator).toMatch(/^pdf:3@[^;|]+\|4@[^;]+;[^;]+$/);
});

it('selects by keyboard on a page that has only just been turned to', async () => {
  await surface.open(paper, { at: { page: 2 } });
  await surface.call('focus');
  await surface.turn();
  await surface.page.keyboard.press('s');
  expect(await selected('the')).toMatchObject({ page: 3, after: expect.stringMatching(/^ left delta/) });
});

it('gives each page its own shape, leaves a photograph alone in Night, and says what it cannot show', async () => {
  const mixed = await typeset([
    async ({ page, image }) => {
      page.setSize(600, 300);
      await image({ colour: [40, 90, 200] }, 0, 0, 300, 300);
    },
    ({ damage }) => damage(),
  ]);
  await surface.open(mixed);
  await present({ flow: 'scroll', theme: 'night' });
  const pages = await screen().locator('.pdf-page').all();
  const boxes = await Promise.all(pages.map((page) => page.boundingBox()));
  expect(boxes.map(({ width, height }) => [width, height])).toEqual([
    [390, 195],
    [390, 553],
  ]);
  expect(await pages[1].textContent()).toBe('Nothing shows');

  const colours = await pages[0].locator('canvas').evaluate((canvas) => {
    const copy = document.createElement('canvas').getContext('2d');
    copy.drawImage(canvas, 0, 0, 100, 100);
    return [25, 75].map((x) => [...copy.getImageData(x, 50, 1, 1).data.slice(0, 3)]);
  });
  expect(colours[0]).toEqual([40, 90, 200]);
  expect(Math.max(...colours[1])).toBeLessThan(30);
});
