import { expect, it } from 'vitest';
import { chapter, makeEpub, xhtml } from '@testing/make-epub';
import { button, importAndOpen, pagesShown } from './support/app';
import { withDevices } from './support/devices';
import { goToPage, leaveBook, select, sheetsClosed, textOf, turn } from './support/reading';

const devices = withDevices();
const footerOf = async (page) => (await page.getByTestId('reader-footer').innerText()).split('\n');
const selected = (page) => textOf(page).evaluate(() => String(getSelection()).replaceAll('\u00ad', ''));

it('starts at the text, keeps the footer true, stops with a held key, and is dark around Night', async () => {
  const { page } = await devices.open();
  const front = { title: 'Title page', markup: xhtml('<h1>A Generated Book</h1>') };
  const nav =
    '<nav epub:type="landmarks"><ol><li><a epub:type="bodymatter" href="c2.xhtml">Start</a></li></ol></nav>';
  await importAndOpen(page, makeEpub({ nav, chapters: [front, chapter(1), chapter(2, 1500)] }));
  expect((await pagesShown(page)).first).toBe(1);
  await page.getByTestId('start-of-text').click();
  await expect.poll(() => page.getByTestId('reader-chapter').textContent()).toBe('Chapter 1');
  await page.getByTestId('start-of-text').waitFor({ state: 'detached' });

  for (let turns = 0; turns < 4; turns++) {
    await turn(page);
    expect((await footerOf(page))[1]).toMatch(/^\d+ \/ \d+$/);
  }
  const [inBook, , inChapter] = await footerOf(page);
  const hairline = () => page.getByTestId('chapter-progress').getAttribute('style');
  const before = await hairline();
  await page.keyboard.press('a');
  await button(page, 'Night').click();
  await page.getByRole('slider', { name: 'Text size' }).press('End');
  await expect.poll(hairline).not.toBe(before);
  expect(await footerOf(page)).toEqual([inBook, expect.any(String), inChapter]);
  await page.getByRole('slider', { name: 'Text size' }).press('Home');
  await button(page, 'Close').click();
  await sheetsClosed(page);

  // A held key sends far more events than can be drawn. The jump after it waits for any turns that are left.
  await goToPage(page, 20);
  await textOf(page).evaluate(() => {
    for (let sent = 0; sent < 200; sent++)
      document.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight', repeat: sent > 0 }));
  });
  await goToPage(page, 200);
  await page.keyboard.press('c');
  await page.getByRole('radio', { name: 'Recent' }).click();
  await page
    .getByRole('button', { name: /^Page 2[0-3] / })
    .first()
    .click();
  await expect.poll(async () => (await pagesShown(page)).first).toBeLessThan(24);

  await leaveBook(page);
  expect(await page.evaluate(() => document.documentElement.style.colorScheme)).toBe('dark');
});

it('selects whole words by mouse and by keyboard, and lists the highlight in the contents', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub());
  await select(page, 'graph 1 beg');
  expect(await selected(page)).toBe('paragraph 1 begins');
  await button(page, 'Yellow').waitFor();
  await page.keyboard.press('Escape');
  await expect.poll(() => selected(page)).toBe('');

  for (const key of ['s', 'ArrowRight', 'ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowRight'])
    await page.keyboard.press(key);
  expect(await selected(page)).toBe('Part 1 paragraph');
  await page.keyboard.press('Enter');
  await button(page, 'Yellow').and(page.locator(':focus')).waitFor();
  await page.keyboard.press('Enter');
  await button(page, 'Yellow').waitFor({ state: 'detached' });
  await goToPage(page, 9);
  await page.keyboard.press('c');
  await page.getByRole('radio', { name: 'Highlights' }).click();
  await page.getByRole('dialog').getByText('Part 1 paragraph', { exact: true }).click();
  await expect.poll(async () => (await pagesShown(page)).first).toBe(1);
});

it('reads aloud under a bar that covers no text, follows a jump, obeys media keys and sleeps with the chapter', async () => {
  const standInVoice = () => {
    const voice = (window.voice = { said: [], keys: {}, hurries: false, finish: null });
    speechSynthesis.speak = (utterance) => {
      voice.said.push(utterance.text);
      voice.finish = () => utterance.onend({} as never);
      if (voice.hurries) setTimeout(voice.finish);
    };
    navigator.mediaSession.setActionHandler = (action, handler) => void (voice.keys[action] = handler);
  };
  const { page } = await devices.open({ prepare: (context) => context.addInitScript(standInVoice) });
  const saying = () => page.evaluate(() => window.voice.said.at(-1));
  await importAndOpen(page, makeEpub({ chapters: [chapter(1), chapter(2, 6), chapter(3)] }));
  await page.keyboard.press('r');
  await expect.poll(saying).toBe('Chapter 1');
  const textBottom = () => textOf(page).evaluate(() => frameElement.getBoundingClientRect().bottom);
  await expect.poll(textBottom).toBeLessThanOrEqual((await page.getByTestId('speech-bar').boundingBox()).y);

  await page.keyboard.press('c');
  await page.getByRole('button', { name: /^Chapter 2/ }).click();
  await expect.poll(saying).toBe('Chapter 2');
  await page.evaluate(() => window.voice.finish());
  await expect.poll(saying).toBe('Part 2 paragraph 1 begins here.');
  await page.evaluate(() => window.voice.keys.previoustrack());
  await expect.poll(saying).toBe('Chapter 2');
  await page.evaluate(() => window.voice.keys.pause());
  await button(page, 'Sleep timer').click();
  await page.getByRole('radio', { name: 'End of the chapter' }).click();

  await page.evaluate(() => (window.voice.hurries = true));
  await button(page, 'Play').click();
  await expect.poll(() => page.evaluate(() => window.voice.said.join())).toContain('Part 2 paragraph 6');
  await button(page, 'Play').waitFor();
  await textOf(page).getByText('Part 2 paragraph 6').waitFor();
  expect(await page.evaluate(() => window.voice.said)).not.toContain('Chapter 3');
  await expect.poll(async () => (await pagesShown(page)).first).toBeGreaterThan(6);
});
