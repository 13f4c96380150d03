import { fireEvent, screen } from '@testing-library/react-native';
import { shop } from 'expo-iap';
import { Linking } from 'react-native';
import { launchApp } from '@testing/phone/app';

it('offers no purchase until the store has named its price', async () => {
  shop.reachable = false;
  await launchApp({ url: 'readingfocus://subscription' });
  await screen.findByText(/store can’t be reached/);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

  shop.reachable = true;
  await fireEvent.press(screen.getByRole('button', { name: 'Ask for the price again' }));
  await screen.findByText('€19.99 a year');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows a subscriber their subscription in place of the offer', async () => {
  shop.purchases = [{ productId: 'yearly', purchaseState: 'purchased' }];
  await launchApp({ url: 'readingfocus://subscription' });
  await screen.findByText(/^Subscribed until/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it.each(['subscription', 'settings'])('links to the terms and the privacy policy from /%s', async (path) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  await launchApp({ url: `readingfocus://${path}` });
  for (const name of ['Terms of use', 'Privacy policy'])
    await fireEvent.press(await screen.findByRole('link', { name }));
  expect(openURL.mock.calls.flat()).toEqual([
    'http://127.0.0.1:7878/terms.html',
    'http://127.0.0.1:7878/privacy.html',
  ]);
});
