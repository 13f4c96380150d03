export const subscription = {
  title: 'Subscription',
  headline: 'Share the lines that stay with you',
  perks: {
    cards: 'Save and share quote cards and videos',
    quiet: 'No reminders to subscribe',
    devices: 'On all your devices',
  },
  subscribe: 'Subscribe',
  price: '{{price}} a year',
  terms:
    'It renews each year unless you cancel in your store account at least a day before. Reading stays free.',
  free: 'No payment is taken. The browser has no store, so this unlocks a year on this device.',
  elsewhere: 'Subscribe in the phone app, and turn on sync. The subscription then reaches this browser.',
  restore: 'Restore purchases',
  outcomes: {
    pending: 'The purchase is waiting for approval. It will apply by itself.',
    nothing: 'No running subscription was found.',
    refused:
      'The store did not allow the purchase. Check your payment method and this device’s restrictions.',
    unreachable: 'The store can’t be reached. Try again later.',
  },
  retryPrice: 'Ask for the price again',
  legal: {
    title: 'Terms and privacy',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
    notOpened: 'The page could not be opened',
  },
  thanks: 'Thank you for subscribing',
  active: 'Subscribed until {{date}}',
  inactive: 'Not subscribed',
  manage: 'Manage in the store',
  learn: 'Learn more',
};
