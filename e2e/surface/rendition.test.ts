import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeEpub, xhtml } from '@testing/make-epub';
import { TABLET } from '../support/chromium';
import { openSurface } from './harness';

let surface;
beforeAll(async () => {
  surface = await openSurface();
  await surface.page.setViewportSize(TABLET);
});
afterAll(() => surface.close());

const MIDDLE = TABLET.width / 2;

/** Opens a book of the pages A, B, …, each with its own properties in the spine. */
const openPages = (layout, properties, viewport = 'width=300, height=400') =>
  surface.open(
    makeEpub({
      metadata: `<meta property="rendition:layout">${layout}</meta>`,
      chapters: properties.map((own, index) => ({
        title: 'ABCD'[index],
        properties: own,
        markup: xhtml(`<p>${'ABCD'[index]}</p>`, `<meta name="viewport" content="${viewport}"/>`),
      })),
    }),
  );

const textBox = () => surface.book().locator('p').boundingBox();
const pageWidth = () =>
  surface
    .book()
    .locator('body')
    .evaluate(() => innerWidth);

it.each(['pre-paginated', 'reflowable'])('puts a lone %s page on the side that it names', async (layout) => {
  await openPages(layout, ['page-spread-right', 'page-spread-left']);
  expect((await textBox()).x).toBeGreaterThanOrEqual(MIDDLE - 1);
  expect(await surface.textInView()).toBe('A');
  await surface.turn();
  const { x, width } = await textBox();
  expect(x + width).toBeLessThanOrEqual(MIDDLE + 1);
  expect(await surface.textInView()).toBe('B');
});

it('pairs fixed pages, except one that asks for no spread', async () => {
  await openPages('pre-paginated', ['', 'rendition:spread-none', '', '']);
  const screens = [await surface.textInView()];
  while (await surface.turn()) screens.push(await surface.textInView());
  expect(screens).toEqual(['A', 'B', 'CD']);
});

it('follows the first of two overrides of the layout', async () => {
  const overrides = ['rendition:layout-pre-paginated', 'rendition:layout-reflowable'];
  await openPages('reflowable', [overrides.join(' '), overrides.toReversed().join(' ')]);
  expect(await pageWidth()).toBe(300);
  await surface.turn();
  expect(await pageWidth()).toBe(TABLET.width);
});

it('gives a fixed page the size of the device when it asks for that', async () => {
  await openPages('pre-paginated', [''], 'width=device-width, height=device-height');
  expect(await pageWidth()).toBe(TABLET.width);
});

it('takes quotation marks from the language of the text, and not from that of the package', async () => {
  const quotes = ['', 'xml:lang="en"', 'xml:lang="fr"'].map((lang) => `<p ${lang}><q>Oui</q></p>`);
  await surface.open(
    makeEpub({ language: 'fr', chapters: [{ title: 'A', markup: xhtml(quotes.join('')) }] }),
  );
  const [unmarked, english, french] = await surface
    .book()
    .locator('q')
    .evaluateAll((all) => all.map((quote) => quote.getBoundingClientRect().width));
  expect(unmarked).toBe(english);
  expect(french).not.toBe(english);
});
