import { expect, it } from 'vitest';
import { listen } from '@testing/listen';
import { chapter, makeEpub, xhtml } from '@testing/make-epub';
import { makeHostileEpub } from '@testing/make-hostile-epub';
import { makePdf } from '@testing/make-pdf';
import { lineOf, typeset } from '@testing/make-typeset-pdf';
import { AWKWARD_BOOK } from '../geometry/awkward-book';
import { checkBook } from '../geometry/check';

/** What has to hold in every browser engine. `engine()` gives the driver, with its `evaluate`. */
export function behavesAsAReader(engine) {
  it.each([
    ['an EPUB', async () => makeEpub()],
    ['a PDF', makePdf],
  ])('opens, turns and resumes %s', async (_, make) => {
    const [surface, file] = [engine(), await make()];
    await surface.open(file);
    const first = await surface.textInView();
    await surface.turn();
    const { locator } = await surface.turn();
    const third = await surface.textInView();
    expect(third).not.toBe(first);
    await surface.open(makeEpub({ title: 'Another' }));
    await surface.open(file, { at: { locator } });
    expect(await surface.textInView()).toBe(third);
  });

  it.each(['upright', 'upright-large', 'rotated-small'])(
    'fits awkward styles to the page, %s',
    async (look) => {
      const surface = engine();
      const { faults, words } = await checkBook(surface, AWKWARD_BOOK, look);
      await surface.resize(null);
      expect(faults.slice(0, 10)).toEqual([]);
      expect(words).toBeGreaterThan(700);
    },
  );

  it('scrolls back over the start of a chapter, and on to the end', async () => {
    const surface = engine();
    let { place } = await surface.open(
      makeEpub({ chapters: [1, 2, 3].map((number) => chapter(number, 6)) }),
      { flow: 'scroll', at: { chapter: 1 } },
    );
    expect(place.quote.text).toMatch(/^Chapter 2/);
    expect((await surface.turn('backward')).chapter.title).toBe('Chapter 1');
    for (let next; (next = await surface.turn());) place = next;
    expect(place).toMatchObject({ atEnd: true, chapter: { title: 'Chapter 3' } });
  });

  it('fits a wide formula to the page, with room for its fences', async () => {
    const surface = engine();
    const math = (content) => `<math xmlns="http://www.w3.org/1998/Math/MathML">${content}</math>`;
    const terms = 'term '.repeat(await surface.evaluate(() => Math.ceil(Math.min(innerWidth, 600) / 30)));
    const wide = math(`<mtext>${terms}end</mtext>`);
    const text = `<p>${wide}</p><table><tr><td>${wide}</td></tr></table>${math('<mi>x</mi>')}${math('<mfenced><mi>x</mi></mfenced>')}`;
    await surface.open(makeEpub({ chapters: [{ title: 'Wide', markup: xhtml(text) }] }), { spread: false });
    expect(await surface.textInView()).toBe(`${terms}end${terms}endxx`);
    const [bare, fenced] = await surface.evaluate(() => {
      const page = window.stage.contentDocument.querySelector('.current iframe').contentDocument;
      return [...page.querySelectorAll('body > math')].map((each) => each.getBoundingClientRect().width);
    });
    expect(fenced).toBeGreaterThan(bare + 8);
  });

  it('draws a PDF in the colours of Night', async () => {
    const surface = engine();
    await surface.open(await makePdf(), { theme: 'night' });
    const [corner, brightest] = await surface.evaluate(() => {
      const canvas = window.stage.contentDocument.querySelector('.current canvas');
      const { width, height } = canvas;
      const copy = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
      copy.drawImage(canvas, 0, 0);
      const { data } = copy.getImageData(0, 0, width, height);
      return [
        data[0],
        data.reduce((most, value, index) => (index % 4 === 0 && value > most ? value : most), 0),
      ];
    });
    expect(Math.abs(corner - 0x15)).toBeLessThan(3);
    expect(Math.abs(brightest - 0xe8)).toBeLessThan(12);
  });

  it('sets a PDF as flowing text, with a picture cut from its page', async () => {
    const surface = engine();
    const lines = [0, 1, 2].map((row) => lineOf(1, 'left', row));
    const file = await typeset([
      async (page) => {
        page.lines(lines, 50, 80);
        await page.image({ colour: [40, 90, 200] }, 50, 150, 200, 100);
      },
    ]);
    await surface.open(file, { textView: true });
    expect(await surface.textInView()).toContain(lines.join(' '));
    const blueness = () =>
      surface.evaluate(() => {
        const [picture] =
          window.stage.contentDocument.querySelector('.current iframe').contentDocument.images;
        const copy = document.createElement('canvas').getContext('2d');
        copy.drawImage(picture, 0, 0, 100, 100);
        const [red, , blue] = copy.getImageData(50, 50, 1, 1).data;
        return blue - red;
      });
    await expect.poll(blueness).toBeGreaterThan(100);
  });

  it('lets a hostile book run nothing and reach nothing', async () => {
    const surface = engine();
    const listener = await listen((_, response) => response.end());
    let connections = 0;
    listener.server.on('connection', () => connections++);
    await surface.open(makeHostileEpub(listener.url));
    let text = '';
    do {
      text += await surface.textInView();
      await surface.evaluate(() => {
        const page = window.stage.contentDocument.querySelector('.current iframe').contentDocument;
        for (const element of page.querySelectorAll('h1, a, #submit, summary'))
          element.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
      });
    } while (await surface.turn());
    expect(text).toMatch(/Hostile.*Safe paragraph 6.*Unclosed.*Drawn page/);

    // Even what gets past the sanitiser meets the frame's policy.
    await surface.evaluate((origin) => {
      const page = window.stage.contentDocument.querySelector('.current iframe').contentDocument;
      page.body.append(Object.assign(page.createElement('script'), { textContent: 'top.hacked = true' }));
      return new Promise((onerror) =>
        page.body.append(Object.assign(page.createElement('img'), { src: `${origin}/late.png`, onerror })),
      ).then(() => null);
    }, listener.url);
    expect([await surface.evaluate(() => window.hacked ?? false), connections]).toEqual([false, 0]);

    // The listener would have noticed.
    await surface.evaluate((origin) => fetch(origin, { mode: 'no-cors' }).then(() => null), listener.url);
    expect(connections).toBeGreaterThan(0);
    listener.stop();
  });
}
