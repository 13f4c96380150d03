/** Fixed when the app is built. */
export const buildSettings = {
  classicsUrl: process.env.EXPO_PUBLIC_CLASSICS_URL ?? 'http://127.0.0.1:7878',
  aptabaseKey: process.env.EXPO_PUBLIC_APTABASE_KEY ?? '',
  aptabaseHost: process.env.EXPO_PUBLIC_APTABASE_HOST ?? '',
  productId: process.env.EXPO_PUBLIC_PRODUCT_ID ?? 'yearly',
  /** Whether the web app hands out the subscription without payment. A hosted site turns this off. */
  freeOnWeb: process.env.EXPO_PUBLIC_WEB_SUBSCRIPTION !== 'off',
};
