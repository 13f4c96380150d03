import * as v from 'valibot';
import { deviceSetting } from '@/platform/device-settings';

const upTo = (max: number) => v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

export const enabledSetting = deviceSetting('reminder.enabled', v.boolean(), true);
export const timeSetting = deviceSetting('reminder.time', v.object({ hour: upTo(23), minute: upTo(59) }), {
  hour: 20,
  minute: 0,
});
