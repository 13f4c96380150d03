import { createHash, randomBytes } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { samplePath } from '@testing/requirements';
import { hasWebView, openWebView } from './webview';

const PADDING_BYTES = 12_000_000;
const samples = samplePath('books/pdf');

/** Books that are too large to be read whole. */
const LARGE = {
  epub: async () => makeEpub({ files: { 'book/film.bin': randomBytes(PADDING_BYTES) } }),
  async pdf() {
    const pdf = await PDFDocument.load((await makePdf()).bytes);
    pdf.context.register(pdf.context.stream(randomBytes(PADDING_BYTES)));
    return { name: 'ქართული #1 100%.pdf', bytes: await pdf.save() };
  },
};

describe.skipIf(!hasWebView())('the surface in the oldest phone’s WebView', () => {
  let view;
  beforeAll(async () => void (view = await openWebView()));
  afterAll(() => view.close());
  afterEach(() => {
    vi.restoreAllMocks();
    expect(view.uncaught.splice(0)).toEqual([]);
  });

  it('lacks what iOS 16.4 lacks', async () => {
    expect(await view.evaluate(() => [typeof Promise.withResolvers, typeof [].toSorted])).toEqual([
      'undefined',
      'undefined',
    ]);
  });

  it.each([
    ['an EPUB', async () => makeEpub(), 'paragraph'],
    ['a PDF', makePdf, 'company'],
  ])('imports, turns, searches, speaks and resumes %s', async (_, make, word) => {
    const file = await make();
    const { facts } = await view.open(file);
    expect(facts.id).toBe(createHash('sha256').update(file.bytes).digest('hex'));
    await expect.poll(view.textInView).toContain(word);
    const first = await view.textInView();
    const { locator } = await view.turn();
    await expect.poll(view.textInView).not.toBe(first);
    expect((await view.call('search', { query: word, limit: 5 })).total).toBeGreaterThan(5);
    expect(await view.call('sentences', { after: null })).not.toEqual([]);
    expect((await view.open(file, { at: { locator } })).place.locator).toBe(locator);
  });

  it.each([
    ['an EPUB', async () => makeEpub()],
    ['a PDF', () => makePdf({ pages: 4 })],
  ])('follows the voice through %s while no frame is drawn, as on a locked phone', async (_, make) => {
    const { facts } = await view.open(await make());
    const [lastPage, inOrder] = await view.evaluate(async () => {
      const real = window.requestAnimationFrame;
      window.requestAnimationFrame = () => 0;
      Object.defineProperty(document, 'hidden', { value: true, configurable: true });
      window.events.length = 0;
      for (let after = null, next; (next = await window.surface.call('sentences', { after })).length > 0;)
        await window.surface.call('follow', (after = next.at(-1).locator));
      window.requestAnimationFrame = real;
      delete document.hidden;
      const pages = window.events.map(({ data }) => data.place.lastPage);
      return [pages.at(-1), pages.every((page, index) => page >= (pages[index - 1] ?? 0))];
    });
    expect([lastPage, inOrder]).toEqual([facts.totalPages, true]);
  });

  it.skipIf(!samples).each(['japanese-jsclasses', 'cmyk-image', 'scan-book-page'])(
    'draws the real PDF %s',
    async (name) => {
      const { facts, place } = await view.open(`${samples}/${name}.pdf`);
      expect([facts.cover?.length > 1000, place.page]).toEqual([true, 1]);
    },
  );

  it.each(['epub', 'pdf'])('reads only the parts that it needs of a large %s', async (format) => {
    const file = await LARGE[format]();
    const reads = vi.spyOn(view.reader, 'base64');
    const { facts } = await view.open(file);
    expect(facts.id).toBe(createHash('sha256').update(file.bytes).digest('hex'));
    await expect.poll(view.textInView).toMatch(/paragraph 1|Sheet 1/);
    const bytes = reads.mock.calls.reduce((sum, [, , length]) => sum + length, 0);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThan(PADDING_BYTES / 10);
  });

  it.each(['epub', 'pdf'])(
    'calls a large %s damaged when it is, and not when reading it fails',
    async (format) => {
      const file = await LARGE[format]();
      const cut = { ...file, bytes: Buffer.concat([file.bytes.subarray(0, 12), Buffer.alloc(9_000_000)]) };
      expect(await view.inspect(cut)).toEqual({ refusal: 'damaged' });

      let reads = 0;
      const read = view.reader.base64;
      vi.spyOn(view.reader, 'base64').mockImplementation((url, start, length) =>
        ++reads > 2 ? Promise.reject(new Error('The disk failed')) : read(url, start, length),
      );
      await expect(view.inspect(file)).rejects.toThrow('The disk failed');
    },
  );
});
