import { expect, it } from 'vitest';
import { importFiles, pagesShown } from '../support/app';
import { withDevices } from '../support/devices';
import { bookTitled, survivesKills } from './rounds';

const devices = withDevices();

survivesKills(devices, 'importing', 13);

it('comes back into a book when killed the moment that its page number shows', { retry: 0 }, async () => {
  const app = await devices.open();
  const frozen = app.page.waitForEvent('console', (message) => message.text() === 'frozen');
  await app.page.evaluate(() =>
    new MutationObserver(() => {
      if (!document.querySelector('[data-testid=reader-page]')) return;
      console.log('frozen');
      for (;;);
    }).observe(document.body, { subtree: true, childList: true }),
  );
  const importing = importFiles(app.page, await bookTitled('Frozen', 'pdf'));
  await frozen;
  await Promise.all([app.kill(), Promise.allSettled([importing])]);
  expect(await pagesShown(await app.launch())).toEqual({ first: 1, last: 1, total: 120 });
});
