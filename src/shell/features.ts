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

export const FEATURES: Feature[] = [
  analytics,
  appearance,
  cards,
  classics,
  dictionary,
  finishing,
  focus,
  highlights,
  importing,
  library,
  onboarding,
  reader,
  reminders,
  settings,
  stats,
  subscription,
  sync,
];

/** The first of these that names a screen decides where a launch begins. */
export const LAUNCH_ORDER: Feature[] = [onboarding, reader, focus];

/** The layers that lie over the reader's, from the bottom up. */
export const LAYER_ORDER: Feature[] = [
  library,
  finishing,
  highlights,
  classics,
  importing,
  focus,
  reminders,
  sync,
  subscription,
  analytics,
];

/** From the top of the Settings screen down. */
export const SETTINGS_ORDER: Feature[] = [reader, focus, reminders, sync, subscription, settings, analytics];

export const FEATURE_SCREENS = FEATURES.flatMap((feature) => Object.entries(feature.screens ?? {})) as [
  keyof Routes,
  ScreenDefinition<never>,
][];
