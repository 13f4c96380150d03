import type { Migration } from './migration';

export const libraryDetails: Migration = [];
