import { settings } from './001-settings';
import { library } from './002-library';
import { reading } from './003-reading';
import { highlights } from './004-highlights';
import { focus } from './005-focus';
import { stats } from './006-stats';
import { subscription } from './007-subscription';
import { sync } from './008-sync';

/** Each is a list of statements. A released migration never changes: add the next one. */
export const migrations: string[][] = [
  settings,
  library,
  reading,
  highlights,
  focus,
  stats,
  subscription,
  sync,
];
