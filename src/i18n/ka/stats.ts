import type { Strings } from '../en';

export const stats: Strings['stats'] = {};
