import type { Strings } from '../en';

export const sync: Strings['sync'] = {};
