import { chromium } from 'playwright-core';
import { findProgram } from '@testing/requirements';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const DESKTOP = { width: 1440, height: 900 };

/** For what a headless shell lacks, such as installing an app. */
export const WHOLE_BROWSER = findProgram('chromium', 'chromium-browser', 'google-chrome');

/** CHROMIUM_PATH, else a Chromium on the PATH, else the one that Playwright installed. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? WHOLE_BROWSER,
  args: [
    '--disable-gpu',
    '--disable-quic',
    // No name but loopback's resolves, so a test can't reach the network by accident.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};

export const launchChromium = () => chromium.launch(launchOptions);

const CPU_THROTTLE = Number(process.env.CPU_THROTTLE ?? 4);

/** Slows a page to about a phone's speed. */
export async function throttle(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLE });
  return session;
}
