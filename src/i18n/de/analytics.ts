import type { Strings } from '../en';

export const analytics: Strings['analytics'] = {};
