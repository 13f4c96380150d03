import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { ka } from 'date-fns/locale/ka';
import { getCalendars, getLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { dateOn, type Day } from '@/domain/calendar';
import type { Strings } from './en';
import { i18n, useTranslation } from './instance';
import type { Language } from './languages';
import { deviceWeekStart } from './week-start';

export interface Format {
  number(value: number): string;
  /** From a share between 0 and 1. It says 100% only for the whole. */
  percent(share: number): string;
  /** "1 h 20 min". */
  duration(minutes: number): string;
  date(day: Day, style?: keyof Strings['common']['dates']): string;
  /** A time of day on the device's 12- or 24-hour clock. */
  time(hour: number, minute?: number): string;
  /** The day on which the device's week starts, from 0 for Sunday. */
  weekStart: number;
}

/** A browser does not tell, so there the clock is that of its locale. */
function deviceUses24Hours(): boolean {
  const setting = getCalendars()[0].uses24hourClock;
  return (
    setting ??
    !new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric' }).resolvedOptions().hour12
  );
}

function createFormat(language: Language, t: TFunction): Format {
  // Some browsers have no Georgian dates, so the names come from date-fns.
  const locale = () => (language === 'de' ? de : language === 'ka' ? ka : enUS);
  let numbers: Intl.NumberFormat | undefined;
  const percents = new Intl.NumberFormat(language, { style: 'percent' });
  const number = (value: number) =>
    (numbers ??= new Intl.NumberFormat(language, { maximumFractionDigits: 1 })).format(value);
  let weekStart: number | undefined;
  let uses24Hours: boolean | undefined;

  return {
    number,
    percent: (share) => percents.format(Math.floor(share * 100 + 1e-9) / 100),
    duration(total) {
      const hours = Math.floor(Math.round(total) / 60);
      const minutes = Math.round(total) % 60;
      if (hours === 0) return t('common.minutes', { minutes });
      return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours: number(hours), minutes });
    },
    date: (day, style = 'day') => format(dateOn(day), t(`common.dates.${style}`), { locale: locale() }),
    time(hour, minute) {
      const twelveHours = language === 'en' && !(uses24Hours ??= deviceUses24Hours());
      const pattern = twelveHours ? (minute === undefined ? 'h a' : 'h:mm a') : 'HH:mm';
      return format(new Date(2001, 0, 1, hour, minute ?? 0), pattern);
    },
    get weekStart() {
      return (weekStart ??= deviceWeekStart());
    },
  };
}

/** Intl's formatters are slow to make, so every component shares one set. */
const formats: Partial<Record<Language, Format>> = {};

const formatFor = (language: Language): Format =>
  (formats[language] ??= createFormat(language, i18n.getFixedT(language)));

/** For words that are made outside any screen. */
export const currentFormat = (): Format => formatFor(i18n.language as Language);

export const useFormat = (): Format => formatFor(useTranslation().i18n.language as Language);
