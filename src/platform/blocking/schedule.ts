import { getCalendars } from 'expo-localization';
import type { DateComponents, DeviceActivitySchedule } from 'react-native-device-activity';
import { MINUTE_MS } from '@/domain/duration';

const WARNING_MINUTES = 10;
/** Screen Time refuses an interval of less than 15 minutes. */
const MIN_INTERVAL_MS = 16 * MINUTE_MS;

/**
 * The whole date, for midnight; and the offset, for travel and daylight saving. The library names no calendar, so a date
 * is read in the phone's. Where that counts otherwise, the time of day has to do, and no Focus lasts a day.
 */
function components(time: number): DateComponents {
  const date = new Date(time);
  const isGregorian = ['gregory', 'iso8601'].includes(getCalendars()[0].calendar ?? 'gregory');
  return {
    ...(isGregorian && { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() }),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
    timeZoneOffsetInSeconds: -date.getTimezoneOffset() * 60,
  };
}

/** An interval that has begun, and whose end warning falls on `endsAt`. Its end is a second chance. */
export function scheduleUntil(endsAt: number, now: number): DeviceActivitySchedule {
  const end = endsAt + WARNING_MINUTES * MINUTE_MS;
  return {
    intervalStart: components(Math.min(now - MINUTE_MS, end - MIN_INTERVAL_MS)),
    intervalEnd: components(end),
    warningTime: { minute: WARNING_MINUTES },
    repeats: false,
  };
}
