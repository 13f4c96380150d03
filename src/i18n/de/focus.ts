import type { Strings } from '../en';

export const focus: Strings['focus'] = {};
