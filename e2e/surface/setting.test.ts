/** How a book's text and pictures are set: typography, colours, notes and tables. */
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { PNG } from 'pngjs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeEpub, prose, xhtml } from '@testing/make-epub';
import { makePicture } from '@testing/make-picture';
import { openSurface } from './harness';
import { presentation } from './host';

extend([a11y]);

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

const bookOf = (body, head = '', options = {}) =>
  makeEpub({ chapters: [{ title: 'One', markup: xhtml(body, head) }], ...options });
const stylesOf = (selector, ...names) =>
  surface
    .book()
    .locator(selector)
    .evaluateAll(
      (all, wanted) => all.map((each) => wanted.map((name) => getComputedStyle(each)[name]).join(' ')),
      names,
    );
const dialog = () => surface.page.frameLocator('iframe').getByRole('dialog');

/** The colour on screen at a point of an element, given in shares of its size. */
async function colourAt(selector, across, down) {
  const box = await surface.book().locator(selector).boundingBox();
  const clip = { x: box.x + across * box.width, y: box.y + down * box.height, width: 1, height: 1 };
  const [r, g, b] = PNG.sync.read(await surface.page.screenshot({ clip })).data;
  return colord({ r, g, b });
}

it.each([
  ['en', 'responsibilities'],
  ['de', 'Unterhaltungen'],
  ['fr', 'considérablement'],
  ['es', 'conversaciones'],
  ['it', 'conversazione'],
  ['ka', 'თავისუფლებები'],
])('hyphenates %s, unnoticed by search, copy and locators', async (language, word) => {
  await surface.open(bookOf(`<p>${`${word} `.repeat(30)}<i>${word} Last</i></p>`, '', { language }), {
    size: 26,
  });
  const brokenWords = () =>
    surface
      .book()
      .locator('p')
      .evaluate(
        ({ firstChild: text }) =>
          [...text.data.matchAll(/\S+/g)].filter(({ 0: found, index }) => {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + found.length);
            return new Set([...range.getClientRects()].map(({ y }) => y)).size > 1;
          }).length,
      );
  async function selectLastWord() {
    const copied = await surface
      .book()
      .locator('i')
      .evaluate(({ firstChild: text }) => {
        getSelection().selectAllChildren(text.parentNode);
        const event = new ClipboardEvent('copy', {
          clipboardData: new DataTransfer(),
          bubbles: true,
          cancelable: true,
        });
        text.dispatchEvent(event);
        const result = event.defaultPrevented
          ? event.clipboardData.getData('text/plain')
          : String(getSelection());
        top.events.length = 0;
        getSelection().setBaseAndExtent(text, text.length - 4, text, text.length);
        return result;
      });
    await expect.poll(async () => (await surface.events('selected')).at(-1), { interval: 20 }).toBeTruthy();
    return { copied, ...(await surface.events('selected')).at(-1).passage };
  }

  expect(await brokenWords()).toBeGreaterThan(0);
  const hyphenated = await selectLastWord();
  expect(hyphenated).toMatchObject({ copied: `${word} Last`, text: 'Last' });
  expect(hyphenated.locator).toContain(`/1:${word.length + 1},/1:${word.length + 5})`);
  expect((await surface.call('search', { query: word, limit: 1 })).total).toBe(31);
  await surface.call('present', presentation({ size: 26, hyphenate: false }));
  expect(await brokenWords()).toBe(0);
});

it('sets Gutenberg’s prose with indents and its verse with gaps, all in our typeface', async () => {
  const head = `<meta name="generator" content="Ebookmaker by Project Gutenberg"/>
    <style>p { margin: 0.5em 0; text-indent: 4% } h1 { font-size: 300% } div { all: initial }</style>`;
  await surface.open(
    bookOf(
      '<h1>Title</h1><p>First</p><p>Second</p><p class="poem">A verse</p><div>Reset</div><pre>Old</pre>',
      head,
    ),
  );
  expect(await stylesOf('p', 'textIndent', 'marginTop')).toEqual(['0px 0px', '23.4px 0px', '0px 9px']);
  expect(parseFloat((await stylesOf('h1', 'fontSize'))[0])).toBeLessThan(32);
  for (const family of await stylesOf('body > *', 'fontFamily')) expect(family).toContain('literata');
});

it('sets Arabic from right to left although the book does not say so', async () => {
  await surface.open(
    bookOf(`<p>A gift.</p><p>${'قرأت الكتاب في المساء. '.repeat(5)}</p>`, '', { language: 'ar' }),
  );
  expect(await stylesOf('p', 'direction')).toEqual(['ltr', 'rtl']);
});

it('reads CSS as a browser does, with imports, strings and a block that is left open', async () => {
  const files = {
    'book/a.css':
      '@import "deep/b (1).css" screen; .color:first-child::before { content: "color: #000; /*" } p { line-height: 9pt',
    'book/deep/b (1).css':
      '#plate { height: 150px; background: #eee url("../disc).png") no-repeat } .said { font: italic 1em Times }',
    'book/disc).png': makePicture({ width: 300, height: 300 }),
  };
  const body =
    '<p class="color">One</p><div class="said">Two</div><div id="plate" style="width: 150px"/><div id="inline" style="width: 150px; height: 150px; background-image: url(\'disc).png\')"/>';
  await surface.open(
    bookOf(body, '<link rel="stylesheet" href="a.css"/><style>.said { line-height: 5px }</style>', { files }),
    { lineHeight: 2 },
  );
  expect(
    await surface
      .book()
      .locator('p')
      .evaluate((p) => getComputedStyle(p, '::before').content),
  ).toBe('"color: #000; /*"');
  expect(await stylesOf('.said', 'fontStyle', 'lineHeight')).toEqual(['italic 36px']);
  for (const box of ['#plate', '#inline']) expect((await colourAt(box, 0.5, 0.5)).toHex()).toBe('#fad228');
});

it('keeps black pictures and drawings legible in Night, and photographs as they are', async () => {
  const clear = [0, 0, 0, 0];
  const files = {
    'book/black.png': makePicture({ height: 100, disc: [0, 0, 0, 255], ground: clear }),
    'book/navy.png': makePicture({ height: 100, disc: [0, 0, 110, 255], ground: clear }),
    'book/photo.png': makePicture({ height: 100 }),
  };
  const pictures = ['black', 'navy', 'photo']
    .map((name) => `<p><img id="${name}" src="${name}.png" alt=""/></p>`)
    .join('');
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100"><rect width="200" height="100" fill="#fff"/><circle cx="100" cy="50" r="30"/></svg>';
  await surface.open(bookOf(pictures + drawing, '', { files }), { theme: 'night' });
  for (const picture of ['#black', '#navy', 'body svg'])
    expect((await colourAt(picture, 0.5, 0.5)).contrast(await colourAt(picture, 0.1, 0.5))).toBeGreaterThan(
      4.5,
    );
  expect((await colourAt('#photo', 0.5, 0.5)).hue()).toBeCloseTo(49, -1);
});

it('shows a note with its italics, pictures and paragraphs, and no other note', async () => {
  const marks = ['plain', 'boxed'].map(
    (id, index) => `<a id="to-${id}" href="c2.xhtml#${id}"><sup>${index + 1}</sup></a>`,
  );
  const notes = `<p id="plain">1 First <span class="it">part</span>.</p><p>Second part.</p><p id="other">2 Another.</p>
    <aside id="boxed" epub:type="footnote" hidden=""><img src="disc.png" alt="disc"/></aside>`;
  const chapters = [
    { title: 'Text', markup: xhtml(`<p>Words${marks.join(' and more')}</p>`) },
    { title: 'Notes', markup: xhtml(notes, '<style>.it { font-style: italic }</style>') },
  ];
  await surface.open(makeEpub({ chapters, files: { 'book/disc.png': makePicture() } }));
  const note = dialog().frameLocator('iframe');
  await surface.book().locator('#to-boxed').click();
  expect(
    await note.getByAltText('disc').evaluate((image) => [image.naturalWidth, image.offsetHeight]),
  ).toEqual([200, 300]);
  await surface.page.keyboard.press('Escape');
  await surface.page.frameLocator('iframe').locator('dialog').waitFor({ state: 'detached' });

  await surface.book().locator('#to-plain').click();
  expect(await note.locator('.it').evaluate((part) => getComputedStyle(part).fontStyle)).toBe('italic');
  expect(await note.locator('p').allTextContents()).toEqual(['1 First part.', 'Second part.']);
  await dialog().getByRole('button', { name: 'Go to note' }).click();
  await expect.poll(() => surface.events('noteFollowed')).toHaveLength(1);
  await surface.call('goTo', (await surface.events('noteFollowed'))[0]);
  expect(await surface.textInView()).toContain('Another');
});

it('enlarges a table that had to be set small, also by keyboard', async () => {
  await surface.open(
    bookOf(`<table><tr>${'<td>Northwick</td>'.repeat(9)}<td>Last</td></tr></table>${prose('After', 1)}`),
  );
  await surface.book().locator('table').press('Enter');
  const last = dialog().frameLocator('iframe').getByText('Last');
  await last.scrollIntoViewIfNeeded();
  const { x, width, height } = await last.boundingBox();
  expect(x + width).toBeLessThanOrEqual(390);
  expect(height).toBeGreaterThan(18);
  await dialog().getByRole('button', { name: 'Close' }).click();
});
