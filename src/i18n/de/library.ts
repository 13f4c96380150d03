import type { Strings } from '../en';

export const library: Strings['library'] = {};
