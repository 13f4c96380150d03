/** The proof by geometry: every word is drawn once, in order, whole and clear of others, and no screen is blank. */
import { buildSync } from 'esbuild';
import { randomFrom } from '@testing/reading-history';
import { PHONE, TABLET } from '../support/chromium';

const ROTATED = { width: PHONE.height, height: PHONE.width };

export const LOOKS = {
  upright: { viewport: PHONE, size: 18 },
  'upright-large': { viewport: { width: 320, height: 568 }, size: 32, lineHeight: 1.2 },
  'rotated-small': { viewport: ROTATED, size: 12, justify: true },
  'rotated-large': { viewport: ROTATED, size: 28, hyphenate: false },
  spread: { viewport: TABLET, size: 16 },
};

/** A book of up to this many pages is checked whole. */
const SHORT_PAGES = 24;
const FIRST_SCREENS = 14;
const SAMPLES = 4;
const SAMPLE_SCREENS = 4;

let probe;

/** Gives the faults of a book in one of the looks, and how many screens and words were checked.  */
export async function checkBook(surface, file, look, { whole = false, seed = 1 } = {}) {
  const { viewport, ...appearance } = LOOKS[look];
  if (!(await surface.evaluate(() => 'checkScreens' in window))) {
    probe ??= buildSync({ entryPoints: ['e2e/geometry/probe.ts'], bundle: true, write: false }).outputFiles[0]
      .text;
    await surface.evaluate(
      (textContent) =>
        void document.head.append(Object.assign(document.createElement('script'), { textContent })),
      probe,
    );
  }

  await surface.resize(viewport);
  const { totalPages } = (await surface.open(file, appearance)).facts;
  const random = randomFrom(seed);
  const sample = () => ({ page: 1 + Math.floor(random() * totalPages), limit: SAMPLE_SCREENS });
  const stretches =
    whole || totalPages <= SHORT_PAGES
      ? [{ page: 1, limit: Number.MAX_SAFE_INTEGER }]
      : [{ page: 1, limit: FIRST_SCREENS }, ...Array.from({ length: SAMPLES }, sample)];
  const total = { faults: [], screens: 0, words: 0 };
  for (const stretch of stretches) {
    const { faults, screens, words } = await surface.evaluate((given) => window.checkScreens(given), stretch);
    total.faults = total.faults.concat(faults);
    total.screens += screens;
    total.words += words;
  }
  return total;
}
