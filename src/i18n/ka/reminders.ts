import type { Strings } from '../en';

export const reminders: Strings['reminders'] = {};
