import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shop } from 'expo-iap';
import { photos } from 'expo-media-library';
import { getSyncedEntitlements } from '@/data/subscription/entitlements';
import { launchApp, openPhoneStore } from '@testing/phone/app';
import { addBookToPhone, BOOK, standInSurface } from '@testing/phone/book';
import { device, toastWords } from '@testing/phone/device';
import { passTime } from '@testing/phone/system';
import { quoteDraft } from './draft';

const DAY = 86_400_000;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const subscribed = (fields = {}) => [{ productId: 'yearly', purchaseState: 'purchased', ...fields }];

async function openEditor() {
  standInSurface();
  Object.assign(device.surface, { exportCard: () => ({ bytes: 3 }), readExport: () => 'AQID' });
  await addBookToPhone();
  quoteDraft.set({ text: 'Some words', bookId: BOOK.id });
  await launchApp({ url: 'readingfocus://card' });
}

it('acceptance 8: Save Image opens the Paywall, and a subscriber’s image goes to Photos', async () => {
  await openEditor();
  await press('Save Image');
  await screen.findByText('€19.99 a year');

  shop.next = { purchaseState: 'pending' };
  await press('Subscribe');
  await screen.findByText(/waiting for approval/);
  shop.next = 'user-cancelled';
  await press('Subscribe');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect([photos.saved, shop.finished]).toEqual([[], []]);

  shop.next = {};
  await press('Subscribe');
  await press('Save Image');
  await waitFor(() => expect(photos.saved.map(({ bytes }) => [...bytes])).toEqual([[1, 2, 3]]));
  expect([photos.askedAddOnly, shop.finished.length]).toEqual([true, 1]);
  expect(await getSyncedEntitlements((await openPhoneStore()).db)).toMatchObject([{ active: true }]);

  photos.allowed = false;
  await press('Save Image');
  await waitFor(() => expect(toastWords()).toMatch(/Allow the app to add to Photos/));
});

it('keeps a subscription through its grace period while the store is out of reach, and no longer', async () => {
  shop.purchases = subscribed({
    expirationDateIOS: Date.now() - DAY,
    renewalInfoIOS: { gracePeriodExpirationDate: Date.now() + 3 * DAY },
  });
  for (const status of [
    /^Subscribed until|^Thank you for subscribing/,
    /^Subscribed until|^Thank you for subscribing/,
    'Not subscribed',
  ]) {
    const app = await launchApp({ url: 'readingfocus://settings' });
    await screen.findByText(status);
    await app.kill();
    shop.reachable = false;
    passTime(2 * DAY);
  }
});

it('shows the upsell at most once in seven days, and never to a subscriber', async () => {
  standInSurface();
  const store = await addBookToPhone();
  const seen = [];
  for (const [days, entitled] of [[0], [6], [1], [6], [1], [7, true]]) {
    passTime(days * DAY);
    if (entitled)
      await store.write((writer) =>
        writer.put('entitlement', 'another store', { active: true, expiresAt: null, productId: 'yearly' }),
      );
    const app = await launchApp();
    await screen.findByRole('button', { name: 'Shelves' });
    seen.push(await screen.findByTestId('upsell', {}, { timeout: 600 }).then(Boolean, () => false));
    await app.kill();
  }
  expect(seen).toEqual([false, false, true, false, true, false]);
});
