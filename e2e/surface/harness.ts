import { launchChromium, PHONE } from '../support/chromium';
import { drive, serveHost } from './host';

/** The surface alone, in Chromium. */
export async function openSurface(options = {}) {
  const [host, browser] = await Promise.all([serveHost(), launchChromium()]);
  const page = await browser.newPage({ viewport: PHONE, ...options });
  await page.goto(host.url);
  const driver = drive(host, (run, argument) => page.evaluate(run, argument));
  return {
    ...driver,
    page,
    host,
    async resize(viewport) {
      await driver.resize(viewport);
      await page.setViewportSize(viewport ?? PHONE);
      await driver.resize(null);
    },
    /** The frame of the EPUB page in view. */
    book: () => page.frameLocator('iframe').frameLocator('.screen.current iframe >> nth=0'),
    async close() {
      await browser.close();
      host.stop();
    },
  };
}
