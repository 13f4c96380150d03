import { createHash } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { makePdf } from '@testing/make-pdf';
import { hasWebView, openWebView } from './webview';

describe.skipIf(!hasWebView())('the surface in the oldest phone’s WebView', () => {
  let view;
  beforeAll(async () => void (view = await openWebView()));
  afterAll(() => view.close());
  afterEach(() => {
    vi.restoreAllMocks();
    expect(view.uncaught.splice(0)).toEqual([]);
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
});
