import * as v from 'valibot';
import { CLOCK_STYLES, FOCUS_MINUTES, FocusMinutesSchema } from '@/domain/focus';
import { currentFormat, i18n } from '@/i18n';
import { deviceSetting } from '@/platform/device-settings';

export const MODES = ['timed', 'open', 'off'] as const;
export type Mode = (typeof MODES)[number];

/** These two hold what the reader last chose and started. */
export const modeSetting = deviceSetting('focus.mode', v.picklist(MODES), 'timed');
export const minutesSetting = deviceSetting('focus.minutes', FocusMinutesSchema, FOCUS_MINUTES.min);
export const deepSetting = deviceSetting('focus.deep', v.boolean(), false);
export const clockSetting = deviceSetting('focus.clock', v.picklist(CLOCK_STYLES), 'seconds');
export const callBackSetting = deviceSetting('focus.callBack', v.boolean(), true);
/** Keeps a book's title and words off the lock screen, the widget and notifications. */
export const hideTextSetting = deviceSetting('focus.hideText', v.boolean(), false);

/** The length of a Focus that starts with one tap. Null is open-ended. */
export const usualMinutes = (): number | null => (modeSetting.get() === 'open' ? null : minutesSetting.get());

/** "Read 10 min". */
export function usualLabel(minutes = usualMinutes()): string {
  return minutes === null
    ? i18n.t('focus.readOpen')
    : i18n.t('focus.readFor', { time: currentFormat().duration(minutes) });
}
