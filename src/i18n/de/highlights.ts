import type { Strings } from '../en';

export const highlights: Strings['highlights'] = {};
