import { Platform } from 'react-native';

/** Fixed when the app is built. */
export const buildSettings = {
  /** A phone's release is not built without this setting. */
  classicsUrl: (process.env.EXPO_PUBLIC_CLASSICS_URL ?? 'http://127.0.0.1:7878').replace(/\/+$/, ''),
  aptabaseKey: process.env.EXPO_PUBLIC_APTABASE_KEY ?? '',
  aptabaseHost: process.env.EXPO_PUBLIC_APTABASE_HOST ?? '',
  productId: process.env.EXPO_PUBLIC_PRODUCT_ID ?? 'yearly',
  /** Whether the web app hands out the subscription without payment. A hosted site turns this off. */
  freeOnWeb: process.env.EXPO_PUBLIC_WEB_SUBSCRIPTION !== 'off',
};

const server = Platform.OS === 'web' ? '' : buildSettings.classicsUrl;

/** The app's own server has both, unless the build names others. */
export const legalPages = {
  terms: process.env.EXPO_PUBLIC_TERMS_URL || `${server}/terms.html`,
  privacy: process.env.EXPO_PUBLIC_PRIVACY_URL || `${server}/privacy.html`,
};
