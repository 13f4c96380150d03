import { getCalendars } from 'expo-localization';

/** The day on which the device's week starts, from 0 for Sunday. */
export const deviceWeekStart = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
