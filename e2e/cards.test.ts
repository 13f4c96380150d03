import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { expect, it } from 'vitest';
import { listen } from '@testing/listen';
import { makeEpub, xhtml } from '@testing/make-epub';
import { programPath } from '@testing/requirements';
import { withDevices } from './support/devices';
import { button, importAndOpen, skipOnboarding } from './support/app';
import { leaveBook, select } from './support/reading';

const ffmpeg = programPath('ffmpeg');
const devices = withDevices();
const QUOTE = 'one two six ten red sky';
const BOOK = makeEpub({
  title: 'Secret Title',
  chapters: [{ title: 'One', markup: xhtml(`<p>${QUOTE}</p>`) }],
});

async function designCard(page) {
  await importAndOpen(page, BOOK);
  await select(page, QUOTE);
  await button(page, 'Quote card').click();
  await page.getByRole('radio', { name: 'Forest' }).click();
}

async function subscribe(page) {
  await button(page, 'Save Image').click();
  expect(await page.getByTestId('paywall').textContent()).toContain('No payment is taken');
  await button(page, 'Subscribe').click();
}

const saved = async (page, name, clickCount = 1) =>
  (await Promise.all([page.waitForEvent('download'), button(page, name).click({ clickCount })]))[0].path();

it('acceptance 8: Save Image opens the Paywall, and a subscriber gets the card that they designed', async () => {
  const { page } = await devices.open();
  await designCard(page);
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await subscribe(page);
  const { width, height, data } = PNG.sync.read(readFileSync(await saved(page, 'Save Image')));
  expect([width, height, data.subarray(0, 3).toString('hex')]).toEqual([1080, 1350, '1f4238']);

  await page.getByRole('textbox', { name: 'Quote' }).fill('x'.repeat(610));
  await page.getByText('Trim 10 from the quote').waitFor();
  expect(await button(page, 'Save Image').isDisabled()).toBe(true);
});

it.skipIf(!ffmpeg)(
  'exports an H.264 video in which the words come one by one, on a double tap too',
  async () => {
    const { page } = await devices.open();
    await designCard(page);
    await page.getByRole('radiogroup', { name: 'Highlighter' }).getByRole('radio', { name: 'None' }).click();
    await subscribe(page);
    const path = await saved(page, 'Save Video', 2);
    const { streams } = JSON.parse(
      execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', path]),
    );
    expect(streams).toMatchObject([{ codec_name: 'h264', width: 1080, height: 1080 }]);
    expect(Number(streams[0].duration)).toBeCloseTo(0.4 + 6 * 0.3 + 2, 1);

    const side = 270;
    const frames = execFileSync(
      ffmpeg,
      ['-v', 'error', '-i', path, '-vf', `scale=${side}:${side}`, '-f', 'rawvideo', '-pix_fmt', 'gray', '-'],
      { maxBuffer: 1e8 },
    );
    const inkAt = (seconds) => {
      const start = Math.round(seconds * 24) * side ** 2;
      return frames.subarray(start, start + side ** 2).filter((tone) => tone > 150).length;
    };
    const ink = [0.2, 0.6, 0.9, 1.2, 1.5, 1.8, 2.1].map(inkAt);
    expect(ink.slice(1).filter((amount, index) => amount > ink[index] + 30)).toHaveLength(6);
  },
);

it.each([false, true])(
  'with statistics %s, a tour of the app sends nothing but event names to anyone else',
  async (enabled) => {
    const received = [];
    const aptabase = await listen(async (request, response) => {
      if (request.method === 'POST') received.push(JSON.parse(Buffer.concat(await request.toArray())));
      response
        .writeHead(200, { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' })
        .end('{}');
    });
    const outside = [];
    async function prepare(context) {
      context.on(
        'request',
        (request) =>
          /^(blob|data):/.test(request.url()) ||
          request.url().startsWith(devices.server.url) ||
          outside.push(request.url()),
      );
      // This is the build as it would be with a key.
      await context.route('**/index-*.js', async (route) => {
        const script = await (await route.fetch()).text();
        await route.fulfill({
          contentType: 'text/javascript',
          body: script.replace(
            /aptabaseKey:(''|""),aptabaseHost:(''|"")/,
            `aptabaseKey:'A-SH-0000000000',aptabaseHost:'${aptabase.url}'`,
          ),
        });
      });
    }
    const { page } = await devices.open({ onboarding: true, prepare, clock: Date.now() });
    const consent = page.getByRole('switch', { name: 'anonymous statistics' });
    await consent.waitFor();
    await page.clock.fastForward(120_000);
    if (!enabled) await consent.click();
    expect(outside).toEqual([]);
    await skipOnboarding(page);

    await designCard(page);
    await subscribe(page);
    await saved(page, 'Save Image');
    await button(page, 'Back').click();
    await select(page, 'two six');
    await button(page, 'Blue').click();
    await leaveBook(page);
    for (const name of ['Browse classics', 'Back', 'Settings', 'Back']) await button(page, name).click();
    for (const tab of ['highlights', 'stats']) await page.getByTestId(`tab-${tab}`).click();
    await page.clock.fastForward(120_000);

    if (enabled)
      await expect
        .poll(() => received.map(({ eventName }) => eventName))
        .toEqual(expect.arrayContaining(['app_opened', 'highlight_saved', 'paywall_opened']));
    await page.evaluate(() => fetch('/catalog-status.json').then(() => null));
    expect(outside.filter((url) => !enabled || !url.startsWith(aptabase.url))).toEqual([]);
    expect(JSON.stringify(received)).not.toMatch(/Secret|six|generated/i);
    aptabase.stop();
  },
);
