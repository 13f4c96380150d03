import { analytics } from '@/features/analytics';
import { appearance } from '@/features/appearance';
import { cards } from '@/features/cards';
import { classics } from '@/features/classics';
import { dictionary } from '@/features/dictionary';
import type { Feature, ScreenDefinition } from '@/features/feature';
import { finishing } from '@/features/finishing';
import { focus } from '@/features/focus';
import { highlights } from '@/features/highlights';
import { importing } from '@/features/importing';
import { library } from '@/features/library';
import { onboarding } from '@/features/onboarding';
import { reader } from '@/features/reader';
import { reminders } from '@/features/reminders';
import type { Routes } from '@/features/routes';
import { settings } from '@/features/settings';
import { stats } from '@/features/stats';
import { subscription } from '@/features/subscription';
import { sync } from '@/features/sync';

/** In the order of their launch routes, of their layers from the bottom up, and of their parts of Settings. */
export const FEATURES: Feature[] = [
  onboarding,
  appearance,
  dictionary,
  reader,
  library,
  finishing,
  highlights,
  classics,
  importing,
  focus,
  reminders,
  stats,
  sync,
  cards,
  subscription,
  settings,
  analytics,
];

export const FEATURE_SCREENS = FEATURES.flatMap((feature) => Object.entries(feature.screens ?? {})) as [
  keyof Routes,
  ScreenDefinition<never>,
][];
