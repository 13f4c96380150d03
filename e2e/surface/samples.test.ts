import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { samplePath } from '@testing/requirements';
import { openSurface } from './harness';

const books = samplePath('books');
const expectations = (folder) =>
  books ? Object.entries(JSON.parse(readFileSync(join(books, folder, 'expected.json'), 'utf8'))) : [];

describe.skipIf(!books)('real books', () => {
  let surface;
  beforeAll(async () => void (surface = await openSurface()));
  afterAll(() => surface.close());

  it.each(expectations('.'))('%s gives its outcome and metadata', async (name, expected) => {
    const path = join(books, name);
    if (expected.outcome === 'protected')
      return expect(await surface.inspect(path)).toEqual({ refusal: 'protected' });
    if (expected.password) {
      expect(await surface.inspect(path)).toEqual({ refusal: 'needsPassword' });
      expect(await surface.inspect(path, 'wrong')).toEqual({ refusal: 'wrongPassword' });
    }
    const { facts, place } = await surface.open(path, { password: expected.password });
    expect(facts).toMatchObject({
      format: expected.format,
      title: expected.title || basename(name, `.${expected.format}`),
      authors: expected.authors,
      language: expected.language,
    });
    // Gutenberg's generated pattern gives way to the app's own cover, and a locked PDF shows nothing of itself.
    const withheld = /_\d+-cover\.png$/.test(expected.coverPath ?? '') || Boolean(expected.password);
    expect(facts.cover !== null).toBe((expected.hasCover ?? true) && !withheld);
    expect(expected.format === 'pdf' ? facts.totalPages : facts.sectionLengths.length).toBe(
      expected.pageCount ?? expected.spineCount,
    );
    expect(place.page).toBe(1);
    if (expected.format === 'pdf') {
      expect((await surface.call('contents')).filter(({ depth }) => depth === 0)).toHaveLength(
        expected.outlineTopLevel,
      );
    }
    expect((await surface.call('goTo', { page: facts.totalPages })).lastPage).toBe(facts.totalPages);
  });

  it.each(expectations('quirks'))('%s is read as a clean file would be', async (name, expected) => {
    const path = join(books, 'quirks', name);
    if (expected.outcome !== 'opens')
      return expect(await surface.inspect(path)).toEqual({ refusal: expected.outcome });
    expect((await surface.open(path)).facts.title).toBe(expected.title);
    let text = await surface.textInView();
    while (await surface.turn()) text += ` ${await surface.textInView()}`;
    for (const words of expected.shows) expect(text).toContain(words);
  });

  const quirk = (name) => join(books, 'quirks', name);
  const styleOf = (selector, property) =>
    surface
      .book()
      .locator(selector)
      .first()
      .evaluate((element, name) => getComputedStyle(element)[name], property);

  it('lists the chapters of a book without contents', async () => {
    await surface.open(quirk('no-contents.epub'));
    expect(await surface.call('contents')).toHaveLength(2);
  });

  it('finds a cover that the package does not declare', async () => {
    expect((await surface.inspect(quirk('undeclared-cover.epub'))).coverColor).toMatch(
      /^#[a-f].[0-4].[0-4].$/,
    );
  });

  it('shows forced black text in the colours of Night', async () => {
    await surface.open(quirk('black-text.epub'), { theme: 'night' });
    expect([
      await styleOf('p', 'color'),
      await styleOf('p', 'backgroundColor'),
      await styleOf('body', 'backgroundColor'),
    ]).toEqual(['rgb(232, 225, 211)', 'rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0)']);
  });

  it.each([14, 28])('sets text sized in pixels at size %i, with headings larger', async (size) => {
    await surface.open(quirk('pixel-sizes.epub'), { size });
    expect(parseFloat(await styleOf('p', 'fontSize'))).toBeCloseTo(size, 0);
    expect(parseFloat(await styleOf('h1, h2', 'fontSize'))).toBeGreaterThan(size);
  });

  it('finds a phrase across a line break of a PDF', async () => {
    await surface.open(quirk('line-break.pdf'));
    expect((await surface.call('search', { query: 'last first', limit: 5 })).hits).toMatchObject([
      { text: 'last first', page: 1 },
    ]);
  });

  it.each([
    ['classics/84.epub', /darkness and distance/],
    ['classics/1342.epub', /uniting them|CHISWICK/],
    ['epub/se-war-and-peace.epub', /not conscious/],
  ])('ends the main text of %s before its notes and licence', async (name, ending) => {
    const { facts } = await surface.open(join(books, name), { size: 12 });
    await surface.call('goTo', { page: facts.mainEndPage });
    let text = await surface.textInView();
    if ((await surface.turn()).page === facts.mainEndPage) text += await surface.textInView();
    expect(facts.mainEndPage).toBeLessThan(facts.totalPages);
    expect(text).toMatch(ending);
  });
});
