import type { Feature } from '../feature';
import { OnboardingScreen } from './OnboardingScreen';
import { needsOnboarding } from './progress';

export const onboarding: Feature = {
  screens: { Onboarding: { path: 'welcome', component: () => OnboardingScreen, immersive: true } },
  launchRoute: async (store) => ((await needsOnboarding(store)) ? { name: 'Onboarding' } : null),
};
