import type { Strings } from '../en';

export const subscription: Strings['subscription'] = {};
