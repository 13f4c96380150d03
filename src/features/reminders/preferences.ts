import * as v from 'valibot';
import { BreakSchema, MAX_BREAKS, TimeOfDaySchema } from '@/domain/reminders';
import { deviceSetting } from '@/platform/device-settings';

export const enabledSetting = deviceSetting('reminder.enabled', v.boolean(), true);
export const timeSetting = deviceSetting('reminder.time', TimeOfDaySchema, { hour: 20, minute: 0 });
export const breaksSetting = deviceSetting(
  'reminder.breaks',
  v.pipe(v.array(BreakSchema), v.maxLength(MAX_BREAKS)),
  [],
);
