import { afterAll, beforeAll, expect, it } from 'vitest';
import { chapter, makeEpub, xhtml } from '@testing/make-epub';
import { openSurface } from './harness';
import { presentation } from './host';

const CHAPTERS = 14;
const numbers = Array.from({ length: CHAPTERS }, (_, index) => index + 1);
const ENGLISH = makeEpub({ chapters: numbers.map((number) => chapter(number, 6)) });
const JAPANESE = makeEpub({
  language: 'ja',
  chapters: numbers.map((number) => ({
    title: `Chapter ${number}`,
    markup: xhtml(
      `<h1>第${number}章</h1>${`<p>${'雨の日は窓のそばで静かに本を読む。'.repeat(6)}</p>`.repeat(5)}`,
      '<style>html { -epub-writing-mode: vertical-rl }</style>',
    ),
  })),
});

let surface;
beforeAll(async () => void (surface = await openSurface({ hasTouch: true })));
afterAll(() => surface.close());

/** Where each laid-out chapter's heading is on the surface. */
const headings = () =>
  surface.evaluate(() =>
    [...window.stage.contentDocument.querySelectorAll('.current .placed iframe')].map((frame) => {
      const heading = frame.contentDocument.querySelector('h1');
      const [outer, inner] = [frame, heading].map((element) => element.getBoundingClientRect());
      return {
        number: Number(/\d+/.exec(heading.textContent)[0]),
        x: outer.x + inner.x,
        y: outer.y + inner.y,
      };
    }),
  );
/** How far the laid-out chapters reach past the screen, on the side where that is less. */
const room = () =>
  surface.evaluate(() => {
    const strip = window.stage.contentDocument.querySelector('.current .strip');
    const [view, ...pieces] = [strip, ...strip.querySelectorAll('.placed')].map((each) =>
      each.getBoundingClientRect(),
    );
    const [first, last] = [pieces[0], pieces.at(-1)];
    return strip.dir === 'rtl'
      ? Math.min(first.right - view.right, view.left - last.left)
      : Math.min(view.top - first.top, last.bottom - view.bottom);
  });
const place = async () => (await surface.events('moved')).at(-1)?.place;

it.each([
  ['English', ENGLISH, 'y', -1],
  ['vertical Japanese', JAPANESE, 'x', 1],
])('scrolls through %s and back by the wheel, evenly and with few frames', async (_, book, axis, way) => {
  await surface.open(book, { flow: 'scroll', at: { chapter: 4 } });
  await surface.page.mouse.move(200, 400);
  const STEP = 700;
  for (const [sign, goal] of [
    [1, 11],
    [-1, 4],
  ]) {
    // The chapter that is nearest to the screen moves by exactly the wheel's step, whatever is added or dropped.
    for (let nearest; nearest?.number !== goal;) {
      await expect.poll(room, { interval: 10 }).toBeGreaterThan(STEP);
      const before = await headings();
      [nearest] = before.toSorted((a, b) => Math.abs(a[axis]) - Math.abs(b[axis]));
      expect(before.map(({ number }) => number - before[0].number)).toEqual([...before.keys()]);
      expect(before.length).toBeLessThan(CHAPTERS - 2);

      await surface.page.mouse.wheel(0, sign * STEP);
      await expect
        .poll(
          async () =>
            (await headings()).find(({ number }) => number === nearest.number)[axis] - nearest[axis],
          { interval: 10 },
        )
        .toBeCloseTo(way * sign * STEP, -0.5);
    }
    await expect
      .poll(async () => (await surface.events('moved')).at(-1)?.cause)
      .toBe(sign > 0 ? 'forward' : 'backward');
  }
});

it.each([
  ['English', ENGLISH, { yDistance: 400 }],
  ['vertical Japanese', JAPANESE, { xDistance: -200 }],
])('crosses the start of a chapter of %s by touch and by keys', async (_, book, swipe) => {
  await surface.open(book, { flow: 'scroll', at: { chapter: 4 } });
  await surface.evaluate(() => (window.events.length = 0));
  await expect.poll(async () => (await headings())[0].number).toBeLessThan(5);
  const session = await surface.page.context().newCDPSession(surface.page);
  const touch = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{ x: 300 + share * (swipe.xDistance ?? 0), y: 200 + share * (swipe.yDistance ?? 0) }],
    });
  const chapterAfter = (move) => async () => {
    await move();
    await surface.page.waitForTimeout(200);
    return (await place())?.chapter.id;
  };
  async function drag() {
    await touch('touchStart', 0);
    for (const share of [0.2, 0.6, 1, 1]) await touch('touchMove', share);
    await surface.page.waitForTimeout(150);
    await touch('touchEnd');
  }
  await expect.poll(chapterAfter(drag)).toBeLessThan(4);
  const reached = (await place()).chapter.id;

  await surface.call('focus');
  const pressDown = () => Promise.all([1, 2, 3, 4].map(() => surface.page.keyboard.press('ArrowDown')));
  await expect.poll(chapterAfter(pressDown)).toBeGreaterThan(reached);
});

it.each([
  ['English', ENGLISH],
  ['vertical Japanese', JAPANESE],
])('keeps a place in %s through pages, another size and back', async (_, book) => {
  await surface.open(book, { flow: 'scroll', at: { chapter: 4 } });
  const { locator, quote } = await surface.turn();
  for (const appearance of [{ flow: 'pages' }, { flow: 'scroll', size: 24 }, { flow: 'scroll' }])
    await surface.call('present', presentation(appearance));
  expect(await place()).toMatchObject({ locator, quote });
});

it('scrolls from the first word to the last, a screen at a time', async () => {
  const short = makeEpub({ chapters: numbers.map((number) => chapter(number, number % 3)) });
  let { place: last } = await surface.open(short, { flow: 'scroll' });
  expect(await surface.turn('backward')).toBe(null);
  for (let next; (next = await surface.turn()); last = next)
    expect(next.pagesBefore).toBeLessThan(last.pagesThrough + 0.01);
  expect(last).toMatchObject({ atEnd: true, lastPage: CHAPTERS, chapter: { title: `Chapter ${CHAPTERS}` } });
  expect(await surface.events('reachedEnd')).toHaveLength(1);
});
