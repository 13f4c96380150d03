import { getGlance, type Glance } from '@/data/focus/glance';
import { getStreak, type Streak } from '@/data/stats/streak';
import type { Db } from '@/data/schema';
import { addDays, dateOn, dayOf } from '@/domain/calendar';
import { planReminders } from '@/domain/reminders';
import { i18n } from '@/i18n';
import { notifications, type Notice } from '@/platform/notifications';
import { showWidget } from '@/platform/widget';
import { PALETTES } from '@/ui';
import { publicWords } from '../focus';
import { enabledSetting, timeSetting } from './preferences';

/** Without a book in progress there are no last lines, so it invites the reader to choose one. */
function wordsFor(book: Glance | null): ReturnType<typeof publicWords> {
  return book ? publicWords(book) : { ...publicWords(null), lines: i18n.t('reminders.chooseBook') };
}

function reminders(now: number, book: Glance | null, streak: Streak): Notice[] {
  if (!enabledSetting.get()) return [];
  const { title, lines } = wordsFor(book);
  return planReminders(now, timeSetting.get(), streak).map(({ day, at, streak: count }) => ({
    key: day,
    at,
    title,
    body: count > 0 ? `${lines}\n${i18n.t('reminders.keepStreak', { count })}` : lines,
    bookId: book?.bookId ?? null,
  }));
}

function updateWidget(now: number, book: Glance | null, { days, lastReadingDay }: Streak): void {
  const content = { ...wordsFor(book), streak: '', light: PALETTES.light, dark: PALETTES.dark };
  if (days === 0 || !lastReadingDay) return showWidget([{ at: now, content }]);
  showWidget([
    { at: now, content: { ...content, streak: i18n.t('focus.streak', { count: days }) } },
    // The streak lapses on the widget even if the app is never opened again.
    { at: dateOn(addDays(lastReadingDay, 2), 0).getTime(), content },
  ]);
}

/** Renews the reminders and the widget, which both show the last lines and the streak. */
export async function rebuildReminders(db: Db): Promise<void> {
  const now = Date.now();
  const [current, streak] = await Promise.all([getGlance(db), getStreak(db, dayOf(now))]);
  const book = current?.finished ? null : current;
  await notifications.replace('reminder', i18n.t('reminders.title'), reminders(now, book, streak));
  updateWidget(now, book, streak);
}
