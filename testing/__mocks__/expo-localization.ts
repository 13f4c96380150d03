import { device } from '../phone/device';

export const getLocales = () =>
  device.languages.map((languageCode) => ({ languageCode, languageTag: languageCode }));
export const useLocales = () => getLocales();
export const getCalendars = () => [{ firstWeekday: 1, uses24hourClock: true }];
