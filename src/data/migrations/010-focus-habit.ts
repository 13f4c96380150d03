import type { Migration } from './migration';

export const focusHabit: Migration = [];
