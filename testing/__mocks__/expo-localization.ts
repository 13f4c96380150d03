import type * as Real from 'expo-localization';
import { device } from '../phone/device';
import type { StandIn } from '../phone/stand-in';

export const getLocales: StandIn<typeof Real.getLocales> = () =>
  device.languages.map((languageCode) => ({ languageCode, languageTag: languageCode }));
export const useLocales: StandIn<typeof Real.useLocales> = () => getLocales();
export const getCalendars: StandIn<typeof Real.getCalendars> = () => [
  { firstWeekday: 1, uses24hourClock: true },
];
