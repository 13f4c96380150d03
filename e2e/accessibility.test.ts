import axe from 'axe-core';
import { expect, it } from 'vitest';
import { makeEpub } from '@testing/make-epub';
import { writeHistory } from '@testing/reading-history';
import { button, importAndOpen, pagesShown } from './support/app';
import { DESKTOP, TABLET } from './support/chromium';
import { withDevices } from './support/devices';
import { select, sheetsClosed, turn } from './support/reading';
import { seeded } from './support/seed';

const devices = withDevices();
const withHistory = () =>
  seeded(devices.server.url, (writer) => writeHistory(writer, { books: 12, highlights: 6, days: 20 }));

const SMALL_PHONE = { width: 360, height: 640 };
const LOOKS = [
  { theme: 'Paper', colorScheme: 'light', viewport: TABLET },
  { theme: 'Night', colorScheme: 'dark', viewport: DESKTOP },
  { theme: 'Sepia', colorScheme: 'light', viewport: SMALL_PHONE },
];

async function setLook(page, { colorScheme, viewport }) {
  await Promise.all([page.emulateMedia({ colorScheme }), page.setViewportSize(viewport)]);
  await page.evaluate(() =>
    new Promise(requestAnimationFrame).then(() => new Promise(requestAnimationFrame)),
  );
}

/** What is wrong with the screen in view in each of some looks: by axe, and on a small phone at 200% text. */
async function faultsOf(page, name, ready, looks = LOOKS) {
  const found = [];
  for (const look of looks) {
    await setLook(page, look);
    await ready.first().waitFor();
    const faults = [
      ...(await seriousFaults(page)),
      ...(look.viewport === SMALL_PHONE ? await lostAtDoubleSize(page) : []),
    ];
    found.push(...faults.map((fault) => `${name}, ${look.theme}: ${fault}`));
  }
  return found;
}

it(
  'has no serious fault on any screen, light or dark, and keeps every control in reach at 200% text',
  { timeout: 360_000 },
  async () => {
    let { page } = await devices.open({ reducedMotion: 'reduce', onboarding: true });
    const found = [];
    const check = async (name, ready) => found.push(...(await faultsOf(page, name, ready)));

    await check('onboarding', button(page, 'Skip'));
    ({ page } = await devices.open({ reducedMotion: 'reduce', prepare: withHistory() }));
    await check('library', button(page, 'Shelves'));
    await page.getByTestId('current-book').click({ button: 'right' });
    await check('book menu', button(page, 'Details'));
    await button(page, 'Details').click();
    await check('book', page.getByRole('slider'));
    const screens = {
      highlights: page.getByTestId('highlight'),
      stats: page.getByTestId('stats-pages'),
      'books/all': page.getByTestId('book'),
      'shelf/shelf-0': page.getByTestId('book'),
      classics: page.getByTestId('classic'),
    };
    const others = ['classic/84', 'shelves', 'labels', 'settings', 'settings/reading', 'subscription'];
    for (const path of [...Object.keys(screens), ...others]) {
      await page.goto(`${devices.server.url}/${path}`);
      await check(path, screens[path] ?? button(page, 'Back'));
    }
    expect(found).toEqual([]);
  },
);

it('has none around the page in any theme either', { timeout: 240_000 }, async () => {
  const { page } = await devices.open({ reducedMotion: 'reduce' });
  const found = [];
  await importAndOpen(page, makeEpub());
  for (const look of LOOKS) {
    const check = async (name, ready) => found.push(...(await faultsOf(page, name, ready, [look])));
    await page.keyboard.press('a');
    await button(page, look.theme).click();
    await check('appearance', page.getByRole('button', { name: look.theme, pressed: true }));
    for (const key of ['c', '/', 'f', '?']) {
      await button(page, 'Close').click();
      await sheetsClosed(page);
      await page.keyboard.press(key);
      await check(`sheet ${key}`, page.getByRole('dialog'));
    }
    await button(page, 'Close').click();
    await sheetsClosed(page);
    await page.keyboard.press('m');
    await check('toolbar', button(page, 'Focus'));
    await page.keyboard.press('m');
    await select(page, 'Part 1');
    await check('selection', button(page, 'Quote card'));
    await button(page, 'Quote card').click();
    await check('card', button(page, 'Save Image'));
    await page.goBack();
    await page.getByTestId('reader-page').waitFor();
  }
  expect(found).toEqual([]);
});

async function seriousFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
  return violations
    .filter(({ impact }) => /serious|critical/.test(impact))
    .map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 200)}`);
}

/** Doubles the browser's font size, and names the controls that then stick out of the window with no way to scroll. */
const lostAtDoubleSize = (page) =>
  page.evaluate(async () => {
    const sizeOfText = () => parseFloat(getComputedStyle(document.querySelector('#root [dir]')).fontSize);
    const { style } = document.documentElement;
    const before = sizeOfText();
    style.fontSize = '200%';
    await new Promise((resolve) => setTimeout(resolve, 200));
    const scrolls = (element, axis) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
    const lost = [...document.querySelectorAll('button, input, textarea, [tabindex="0"]')]
      .filter((control) => control.checkVisibility({ visibilityProperty: true }))
      .filter((control) => {
        const { left, right, top, bottom } = control.getBoundingClientRect();
        return (
          ((left < -1 || right > innerWidth + 1) && !scrolls(control, 'overflowX')) ||
          ((top < -1 || bottom > innerHeight + 1) && !scrolls(control, 'overflowY'))
        );
      })
      .map((control) => control.ariaLabel ?? control.textContent);
    const grew = sizeOfText() > before;
    style.fontSize = '';
    return grew ? lost : ['the text did not grow'];
  });

it('shelves a book, reads it and starts a Focus by keyboard alone', async () => {
  const { page } = await devices.open({ viewport: DESKTOP });
  async function press(control) {
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((element) => element === document.activeElement)); tabs++) {
      expect(tabs, `Tab never reaches ${control}`).toBeLessThan(40);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  }
  await press(page.getByRole('button', { name: 'sample book' }));
  await page.getByTestId('reader-page').waitFor();
  await turn(page);
  const { first } = await pagesShown(page);
  await page.keyboard.press('Escape');

  await press(page.getByRole('button', { name: /^More for/ }).first());
  await press(button(page, 'New shelf'));
  await page.getByRole('textbox').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('Summer\n');
  await page.getByRole('checkbox', { name: 'Summer', checked: true }).waitFor();
  await page.keyboard.press('Escape');
  await sheetsClosed(page);

  await press(page.getByRole('region', { name: 'Summer' }).getByTestId('book'));
  expect((await pagesShown(page)).first).toBe(first);
  await page.keyboard.press('f');
  await press(button(page, 'Start'));
  await page.getByTestId('focus-countdown').waitFor();
});

it('shows the name of a turn button to the keyboard, and not to the mouse', async () => {
  const { page } = await devices.open();
  await importAndOpen(page, makeEpub());
  const opacityOf = (name) =>
    button(page, name).evaluate((element) => getComputedStyle(element.firstElementChild).opacity);
  await button(page, 'Next page').click();
  expect(await opacityOf('Next page')).toBe('0');
  await page.keyboard.press('Shift+Tab');
  expect(await opacityOf('Previous page')).toBe('1');
});
