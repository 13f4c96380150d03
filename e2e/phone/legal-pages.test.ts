import { expect, it } from 'vitest';
import { withDevices } from '../support/devices';

const devices = withDevices();

it('opens the terms and the privacy policy of its own server from the paywall', async () => {
  const { page, context } = await devices.open({ path: '/subscription' });
  for (const [name, heading] of [
    ['Terms of use', /Terms of use/],
    ['Privacy policy', /Privacy/],
  ]) {
    const [opened] = await Promise.all([
      context.waitForEvent('page'),
      page.getByRole('link', { name }).click(),
    ]);
    expect(await opened.getByRole('heading', { level: 1 }).textContent()).toMatch(heading);
  }
});
