import { expect, it, onTestFinished } from 'vitest';
import { makeDictd } from '@testing/make-dictionary';
import { makeEpub, xhtml } from '@testing/make-epub';
import { button, importAndOpen, openApp } from './support/app';
import { withDevices } from './support/devices';
import { leaveBook, select, sheetsClosed } from './support/reading';
import { startServer } from './support/server';

const devices = withDevices();

const bookOf = (language, text) =>
  makeEpub({ title: language, language, chapters: [{ title: 'One', markup: xhtml(`<p>${text}</p>`) }] });

/** Records what would be spoken or opened outside the app. */
const watchOutside = (context) =>
  context.addInitScript(() => {
    window.outside = [];
    window.open = (url) => void window.outside.push(url);
    speechSynthesis.speak = ({ text, lang }) => window.outside.push(`${text} in ${lang}`);
  });

async function lookUp(page, word) {
  await select(page, word);
  await button(page, 'Look up').click();
  return page.getByTestId('definition');
}

it('explains an English word with the server gone, says it, keeps it, and has no way out during a Focus', async () => {
  const server = await startServer();
  const { page, close, errors } = await openApp(server.url, {
    serviceWorkers: 'allow',
    prepare: watchOutside,
  });
  onTestFinished(close);
  const sentence =
    'Far above the marsh and the long grey line of the sea wall, which nobody had mended, the geese flew south.';
  await importAndOpen(page, bookOf('en', `It was cold. ${sentence} We were happiest then.`));
  await page
    .waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 })
    .finally(server.stop);

  await select(page, 'geese');
  expect(await page.getByTestId('first-sense').textContent()).toMatch(/^goose\s+web-footed/);
  await button(page, 'Look up').click();
  const sheet = page.getByTestId('definition');
  await sheet.getByText('WordNet').waitFor();
  await button(page, 'Say the word').click();
  await expect.poll(() => page.evaluate(() => window.outside)).toEqual(['geese in en']);
  await button(page, 'Keep').click();
  await sheetsClosed(page);

  await button(page, 'Show controls').click();
  await button(page, 'Focus').click();
  await button(page, 'Start').click();
  await sheetsClosed(page);
  await lookUp(page, 'happiest');
  await sheet.getByText('a happy smile').waitFor();
  expect(await sheet.getByRole('link').count()).toBe(0);

  await page.goto(`${server.url}/highlights`);
  const kept = await page.getByTestId('highlight').innerText();
  expect(kept.split('\n')).toEqual(
    expect.arrayContaining(['geese', expect.stringMatching(/^web-footed/), sentence]),
  );
  expect(errors).toEqual([]);
});

it('takes a dictionary in Settings, and uses it for books in its language', async () => {
  const { page } = await devices.open({ prepare: watchOutside });
  await importAndOpen(page, bookOf('de-DE', 'Das Gift stand in alten Häusern.'));
  const sheet = await lookUp(page, 'Gift');
  await sheet.getByText('no dictionary for this book’s language (Deutsch)').waitFor();
  await sheet.getByRole('link', { name: 'Wiktionary' }).click();
  expect(await page.evaluate(() => window.outside)).toEqual([
    'https://de.wiktionary.org/w/index.php?search=Gift',
  ]);
  await button(page, 'Close').click();
  await leaveBook(page);

  await button(page, 'Settings').click();
  await button(page, 'Dictionaries').click();
  const files = makeDictd('freedict-deu-eng', 'Small German', [
    ['Haus', 'Haus <n>\nhouse <img src=x onerror=alert(1)>'],
  ]);
  for (const chosen of [files.slice(0, 1), files]) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Add a dictionary').click(),
    ]);
    await chooser.setFiles(
      chosen.map(({ name, bytes }) => ({ name, mimeType: 'text/plain', buffer: bytes })),
    );
    await page.getByText(chosen === files ? 'For books in' : 'freedict-deu-eng.dict.dz is missing').waitFor();
  }

  await page.goto(devices.server.url);
  await page.getByTestId('current-book').click();
  await lookUp(page, 'Häusern');
  await sheet.getByText('house <img src=x onerror=alert(1)>').waitFor();
});
