/** What the surface makes of a book's parts: its cover, where its text begins and ends, and its pages. */
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { chapter, epubFiles, makeEpub, prose, xhtml, zipFiles } from '@testing/make-epub';
import { makePicture } from '@testing/make-picture';
import { samplePath } from '@testing/requirements';
import { openSurface } from './harness';
import { presentation } from './host';

const books = samplePath('books');

let surface;
beforeAll(async () => void (surface = await openSurface()));
afterAll(() => surface.close());

it('takes the cover from the page that the guide names', async () => {
  const files = epubFiles({
    chapters: [chapter(1, 1), { title: 'Plate', markup: xhtml('<p>Title <img src="0001.png" alt=""/></p>') }],
    files: { 'book/0001.png': makePicture() },
  });
  const inspect = () => surface.inspect({ name: 'a.epub', bytes: zipFiles(files) });
  expect((await inspect()).cover).toBe(null);
  files['book/package.opf'] = files['book/package.opf'].replace(
    '</package>',
    '<guide><reference type="cover" href="c2.xhtml"/></guide></package>',
  );
  expect((await inspect()).coverColor).toMatch(/^#[12].4.b.$/);
});

it.skipIf(!books).each([
  ['classics/43.epub', 'Mr. Utterson the lawyer'],
  ['classics/2701.epub', 'Call me Ishmael'],
  ['classics/43007.epub', 'This eBook is donated'],
  ['epub/se-pride-and-prejudice.epub', 'It is a truth'],
])('finds where the text of %s begins', async (name, words) => {
  await surface.open(join(books, name), { at: { page: 1, textStart: true } });
  expect(await surface.textInView()).toContain(words);
});

it('ends the main text where notes begin inside a file, and knows a place in them', async () => {
  const text = `${prose('Text', 20)}<section epub:type="rearnotes">${prose('Note', 15)}</section>`;
  const { facts, place } = await surface.open(
    makeEpub({ chapters: [{ title: 'All', markup: xhtml(text) }] }),
  );
  const [last] = (await surface.call('search', { query: 'Text paragraph 20', limit: 1 })).hits;
  expect([facts.mainEndPage, facts.totalPages]).toEqual([last.page, 7]);
  expect([place.inNotes, (await surface.call('goTo', { page: 5 })).inNotes]).toEqual([false, true]);
});

it.each(['pages', 'scroll'])('begins the screen on the page that was asked for, in %s', async (flow) => {
  await surface.open(makeEpub(), { flow });
  for (const page of [2, 3, 6, 9, 14]) expect((await surface.call('goTo', { page })).page).toBe(page);
});

it('comes back to each screen of text that runs side by side', async () => {
  const markup = xhtml(
    `<table><tr><td style="vertical-align: top">${prose('Left', 6)}</td><td style="vertical-align: top">${prose('Right', 8)}</td></tr></table>`,
  );
  await surface.open(makeEpub({ chapters: [{ title: 'Both', markup }] }));
  const screens = [];
  for (let place; (place = await surface.turn());) screens.push([place.locator, await surface.textInView()]);
  expect(screens.length).toBeGreaterThan(3);
  for (const [locator, text] of screens.reverse()) {
    await surface.call('goTo', { locator });
    expect(await surface.textInView()).toBe(text);
  }
});

it('files a passage under its own story where one file holds several', async () => {
  const stories = [1, 2, 3].map(
    (number) => `<h2 id="s${number}">Story ${number}</h2>${prose(`Tale ${number}`, 2)}`,
  );
  const files = epubFiles({ chapters: [{ title: 'All', markup: xhtml(stories.join('')) }] });
  const entries = [1, 2, 3].map((number) => `<li><a href="c1.xhtml#s${number}">Story ${number}</a></li>`);
  files['book/nav.xhtml'] = xhtml(`<nav epub:type="toc"><ol>${entries.join('')}</ol></nav>`);
  await surface.open({ name: 'stories.epub', bytes: zipFiles(files) }, { size: 12 });
  await surface.book().getByText('Tale 2 paragraph 2').selectText();
  await expect.poll(async () => (await surface.events('selected')).at(-1)?.passage.chapter).toBe('Story 2');
});

it('refuses a chapter that is damaged, and shows it once the file is whole again', async () => {
  const files = epubFiles({ title: 'Repaired', chapters: [chapter(1, 1), chapter(2, 1)] });
  const whole = Buffer.from(zipFiles({ ...files, 'book/c2.xhtml': Buffer.from(files['book/c2.xhtml']) }));
  const damaged = Buffer.from(whole).fill(0, whole.indexOf('Part 2'), whole.indexOf('Part 2') + 50);
  const {
    id: editionId,
    format,
    title,
    sectionLengths,
  } = await surface.inspect({ name: 'a.epub', bytes: whole });
  const open = (bytes) =>
    surface.call('open', {
      ...{ editionId, format, title, sectionLengths, at: { page: 2 }, presentation: presentation() },
      url: surface.host.offer({ name: 'a.epub', bytes }).url,
      marks: { highlights: [], bookmarks: [] },
    });
  expect(await open(damaged)).toEqual({ refusal: 'damaged' });
  await open(whole);
  expect(await surface.textInView()).toContain('Part 2 paragraph 1');
});

it('keeps the CFIs of lines and rows in a chapter that is laid out in parts', async () => {
  const lines = Array.from(
    { length: 3000 },
    (_, index) => `Line ${index} of a chapter that has no paragraphs at all`,
  );
  const markup = xhtml(
    `<p>${lines.join('<br/>')}</p><table><tbody>${lines.map((line) => `<tr><td>Row ${line}</td></tr>`).join('')}</tbody></table>`,
  );
  await surface.open(makeEpub({ chapters: [{ title: 'Long', markup }] }));
  for (const [path, words] of [
    ['/2/5001:0', 'Line 2500 of'],
    ['/4/2/5002/2/1:0', 'Row Line 2500 of'],
  ]) {
    await surface.call('goTo', { locator: `epubcfi(/6/2!/4${path})` });
    expect(await surface.textInView()).toContain(words);
    expect(await surface.book().locator('br, tr').count()).toBeLessThan(2000);
  }
});
