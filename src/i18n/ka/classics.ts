import type { Strings } from '../en';

export const classics: Strings['classics'] = {};
