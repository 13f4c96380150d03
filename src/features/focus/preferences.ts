import * as v from 'valibot';
import { FOCUS_MINUTES } from '@/domain/focus';
import { deviceSetting } from '@/platform/device-settings';

export const MODES = ['timed', 'open', 'off'] as const;

export const modeSetting = deviceSetting('focus.mode', v.picklist(MODES), 'timed');
export const minutesSetting = deviceSetting(
  'focus.minutes',
  v.pipe(v.number(), v.minValue(FOCUS_MINUTES.min), v.maxValue(FOCUS_MINUTES.max)),
  20,
);
export const deepSetting = deviceSetting('focus.deep', v.boolean(), false);
/** Keeps a book's title and words off the lock screen, the widget and notifications. */
export const hideTextSetting = deviceSetting('focus.hideText', v.boolean(), false);
