import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { openSurface } from './harness';

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

it.each([
  ['an EPUB', async () => makeEpub()],
  ['a PDF', () => makePdf({ pages: 4 })],
])('tells where each sentence of %s stands, so that a locked phone can save the place', async (_, make) => {
  const file = await make();
  await surface.open(file);
  const sentences = [];
  const more = () => surface.call('sentences', { after: sentences.at(-1)?.locator ?? null });
  for (let next = await more(); next.length > 0; next = await more()) sentences.push(...next);
  const pages = sentences.map(({ pagesBefore }) => pagesBefore);
  expect(pages).toEqual([...pages].sort((a, b) => a - b));

  for (const share of [0.4, 0.9]) {
    const { locator, pagesBefore } = sentences[Math.floor(sentences.length * share)];
    const { place } = await surface.open(file, { at: { locator } });
    expect(place.page).toBeGreaterThan(1);
    expect(pagesBefore).toBeGreaterThanOrEqual(place.pagesBefore);
    expect(pagesBefore).toBeLessThan(place.pagesThrough);
  }
});
