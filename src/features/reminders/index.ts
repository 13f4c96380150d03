import type { Feature } from '../feature';
import { ReminderSettings } from './ReminderRows';
import { RemindersLayer } from './RemindersLayer';

export { ReminderRows } from './ReminderRows';

export const reminders: Feature = { layer: () => RemindersLayer, settings: () => ReminderSettings };
