import type { Strings } from '../en';

export const reader: Strings['reader'] = {};
