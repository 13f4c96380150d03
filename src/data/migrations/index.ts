import { settings } from './001-settings';
import { library } from './002-library';
import { reading } from './003-reading';
import { highlights } from './004-highlights';
import { focus } from './005-focus';
import { stats } from './006-stats';
import { subscription } from './007-subscription';
import { sync } from './008-sync';
import { editions } from './009-editions';
import { focusHabit } from './010-focus-habit';
import { libraryDetails } from './011-library-details';
import { joinedBooks } from './012-joined-books';
import type { Migration } from './migration';

/** A released migration never changes: add the next one. */
export const migrations: Migration[] = [
  settings,
  library,
  reading,
  highlights,
  focus,
  stats,
  subscription,
  sync,
  editions,
  focusHabit,
  libraryDetails,
  joinedBooks,
];
