import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Reading Focus Timer',
  slug: 'reading-focus-timer',
  scheme: 'readingfocus',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single' },
};

export default config;
