type WeekLocale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Browsers count from 1 for Monday, which expo-localization passes on as if it were Sunday. */
export function deviceWeekStart(): number {
  const locale: WeekLocale = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
