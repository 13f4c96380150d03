/** The quick part of the proof by geometry. `npm run geometry` runs all of it. */
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { makeEpub, prose, xhtml } from '@testing/make-epub';
import { samplePath } from '@testing/requirements';
import { convert } from '../support/conversion';
import { openSurface } from '../surface/harness';

import { checkBook } from './check';

const books = samplePath('books');

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

async function expectNoFaults(file, look, options) {
  const { faults, words } = await checkBook(surface, file, look, options);
  expect(faults.slice(0, 10)).toEqual([]);
  expect(words).toBeGreaterThan(5);
  return words;
}

it('notices words that are overprinted, broken, cut off or left out', async () => {
  await checkBook(
    surface,
    makeEpub({ chapters: [{ title: 'One', markup: xhtml(prose('Spoilt', 4)) }] }),
    'upright',
  );
  await surface
    .book()
    .locator('body')
    .evaluate(({ children: [first, , third, fourth] }) => {
      first.style.cssText = 'position: absolute; top: 0; width: 300px';
      third.style.cssText = 'word-break: break-all';
      fourth.style.cssText = 'position: absolute; top: 0; left: -200px; width: 300px';
    });
  const { faults } = await surface.evaluate(() => window.checkScreens({ page: 1, limit: 9 }));
  for (const kind of ['printed over', 'broken', 'cut off', 'never shown'])
    expect(faults.join()).toContain(kind);
});

it('splits long prose, lines and tables without losing or repeating a word', async () => {
  const lines = Array.from({ length: 300 }, (_, index) => `Line ${index}`);
  const body = `<div><section>${prose('First', 60)}<h2>Two</h2>${prose('Second', 50)}</section>loose text<p>${lines.join('<br/>')}</p>
    <table>${lines.map((line) => `<tr><td>${line}</td></tr>`).join('')}</table></div>`;
  const book = makeEpub({ chapters: [{ title: 'Long', markup: xhtml(body) }] });
  expect(await expectNoFaults(book, 'spread', { whole: true })).toBe(
    body.replace(/<[^>]*>/g, ' ').match(/\w+|[.,]/g).length,
  );
});

it.skipIf(!books).each([
  ['classics/24571.epub', 'upright'],
  ['classics/43007.epub', 'spread'],
  ['classics/43.epub', 'upright-large'],
  ['epub/epub2-pandoc-georgian-udhr.epub', 'upright-large'],
  ['epub/idpf-georgia-cfi.epub', 'rotated-large'],
  ['epub/idpf-kusamakura-japanese-vertical-writing.epub', 'upright'],
  ['epub/idpf-wasteland-woff-obf.epub', 'spread'],
  ['layouts/folder.epub.zip', 'upright'],
  ['layouts/kobo.kepub.epub', 'rotated-small'],
  ['layouts/overflow.epub', 'upright'],
  ['formats/alice.mobi', 'upright'],
])('shows every word of %s, %s', async (name, look) => {
  const path = join(books, name);
  await expectNoFaults(name.endsWith('.mobi') ? await convert(surface, path) : path, look);
});
