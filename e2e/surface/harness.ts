import { launchChromium, PHONE } from '../support/chromium';
import { drive, serveHost } from './host';

/** The surface alone, in Chromium. */
export async function openSurface(options = {}) {
  const [host, browser] = await Promise.all([serveHost(), launchChromium()]);
  const page = await browser.newPage({ viewport: PHONE, ...options });
  await page.goto(host.url);
  return {
    ...drive(host, (run, argument) => page.evaluate(run, argument)),
    page,
    host,
    /** Closes the book first, so that no new layout follows later. */
    async resize(viewport) {
      await page.evaluate(() => window.surface.call('close', null));
      await page.setViewportSize(viewport);
      await page.waitForFunction(({ width, height }) => {
        const { innerWidth, innerHeight } = window.stage.contentWindow;
        return innerWidth === width && innerHeight === height;
      }, viewport);
    },
    /** The frame of the EPUB page in view. */
    book: () => page.frameLocator('iframe').frameLocator('.screen.current iframe >> nth=0'),
    async close() {
      await browser.close();
      host.stop();
    },
  };
}
