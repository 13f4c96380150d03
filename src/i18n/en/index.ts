import { analytics } from './analytics';
import { cards } from './cards';
import { classics } from './classics';
import { common } from './common';
import { dictionary } from './dictionary';
import { focus } from './focus';
import { highlights } from './highlights';
import { importing } from './importing';
import { library } from './library';
import { onboarding } from './onboarding';
import { reader } from './reader';
import { reminders } from './reminders';
import { settings } from './settings';
import { shell } from './shell';
import { stats } from './stats';
import { subscription } from './subscription';
import { sync } from './sync';

export const en = {
  common,
  shell,
  library,
  importing,
  reader,
  highlights,
  focus,
  reminders,
  onboarding,
  stats,
  classics,
  dictionary,
  cards,
  subscription,
  analytics,
  sync,
  settings,
};

/** The other languages have this type, so a missing string fails the type check. */
export type Strings = typeof en;
