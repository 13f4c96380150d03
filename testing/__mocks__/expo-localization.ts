import type * as Real from 'expo-localization';
import { device } from '../phone/device';
import type { StandIn } from '../phone/stand-in';
import { system } from '../phone/system';

export const getLocales: StandIn<typeof Real.getLocales> = () =>
  device.languages.map((languageCode) => ({ languageCode, languageTag: languageCode }));
export const useLocales: StandIn<typeof Real.useLocales> = () => getLocales();
export const getCalendars: StandIn<typeof Real.getCalendars> = () => [
  { calendar: system.calendar, firstWeekday: 1, uses24hourClock: true },
];
