import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { grant, shop } from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { launchApp } from '@testing/phone/app';
import { toastWords } from '@testing/phone/device';

const ios = Platform.OS === 'ios';
const EXPIRY = new Date(2099, 2, 9).getTime();
const BOUGHT = {
  id: '7',
  productId: 'yearly',
  purchaseState: 'purchased',
  ...(ios && { expirationDateIOS: EXPIRY }),
};
/** Play names no date, so none is shown. */
const findSubscribed = () =>
  screen.findByText(ios ? /^Subscribed until .*2099/ : 'Thank you for subscribing');
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openOffer() {
  await launchApp({ url: 'readingfocus://subscription' });
  await screen.findByText('€19.99 a year');
}

it.each(['reachable', 'listed'])('offers no purchase without a price, while not %s', async (lack) => {
  shop[lack] = false;
  await launchApp({ url: 'readingfocus://subscription' });
  await screen.findByText(/store can’t be reached/);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();

  shop[lack] = true;
  await fireEvent.press(screen.getByRole('button', { name: 'Ask for the price again' }));
  await screen.findByText('€19.99 a year');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows a subscriber their subscription in place of the offer', async () => {
  shop.purchases = [BOUGHT];
  await launchApp({ url: 'readingfocus://subscription' });
  await findSubscribed();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

it('tells a declined payment from a store out of reach, and takes an approval as it comes', async () => {
  await openOffer();
  for (const [next, words] of [
    ['billing-unavailable', /did not allow the purchase/],
    ['network-error', /can’t be reached/],
    ['billing-unavailable', /did not allow the purchase/],
    ['query-product', /can’t be reached/],
    [{ purchaseState: 'pending' }, /waiting for approval/],
  ]) {
    shop.next = next;
    await press('Subscribe');
    await screen.findByText(words);
  }
  await act(async () => grant(BOUGHT));
  await findSubscribed();
  expect(shop.finished).toEqual([BOUGHT]);
});

it('ends a purchase whose transaction the store has told of before', async () => {
  await openOffer();
  Object.assign(shop, { announced: [BOUGHT.id], next: BOUGHT });
  await press('Subscribe');
  await waitFor(() => expect(toastWords()).toBe('Thank you for subscribing'));
});

it('restores what the phone knows of, also when the sign-in is cancelled', async () => {
  await openOffer();
  Object.assign(shop, { cancelsSignIn: true, purchases: [BOUGHT] });
  await press('Restore purchases');
  await waitFor(() => expect(toastWords()).toBe('Thank you for subscribing'));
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
