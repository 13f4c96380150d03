import { getGlance, type Glance } from '@/data/focus/glance';
import { getFocusState } from '@/data/focus/state';
import { getToday } from '@/data/focus/today';
import type { Book } from '@/data/library/books';
import { getBookToRead } from '@/data/library/next';
import type { Db } from '@/data/schema';
import { getMsPerPage } from '@/data/stats/sessions';
import { getStreak, type Streak } from '@/data/stats/streak';
import { addDays, dateOn, dayOf } from '@/domain/calendar';
import { forecast, outlookFrom, type Outlook } from '@/domain/focus-forecast';
import { layoutOf } from '@/domain/pages';
import { planReminders, type Plan } from '@/domain/reminders';
import { currentFormat, i18n } from '@/i18n';
import { LINK_PREFIX } from '@/platform/links';
import { notifications, type Notice } from '@/platform/notifications';
import { showWidget } from '@/platform/widget';
import { PALETTES } from '@/ui';
import { modeSetting, publicWords, usualLabel } from '../focus';
import { breaksSetting, enabledSetting, timeSetting } from './preferences';

/** Without a book to read there are no last lines, so it invites the reader to choose one. */
function wordsFor(book: Glance | null): ReturnType<typeof publicWords> {
  return book ? publicWords(book) : { ...publicWords(null), lines: i18n.t('reminders.chooseBook') };
}

/** A reader who has switched Focus off is led to the page without one. */
const tapStartsFocus = (): boolean => modeSetting.get() !== 'off';

const withStreak = (body: string, count: number): string =>
  count > 0 ? `${body}\n${i18n.t('reminders.keepStreak', { count })}` : body;

function eveningNotices({ evenings }: Plan, book: Glance | null): Notice[] {
  const { title, lines } = wordsFor(book);
  return evenings.map(({ at, streak }) => ({
    key: dayOf(at),
    at,
    title,
    body: withStreak(lines, streak),
    action: book && (tapStartsFocus() ? { startsFocus: true } : { bookId: book.bookId }),
  }));
}

function howFar(minutes: number, outlook: Outlook): string {
  const { reach, pages, toPage: page } = forecast(minutes, outlook, []);
  const time = currentFormat().duration(minutes);
  if (reach === 'bookEnd') return i18n.t('reminders.breaks.bookEnd', { time });
  return i18n.t('reminders.breaks.pages', { time, pages: i18n.t('common.pages', { count: pages }), page });
}

async function breakNotices(db: Db, { breaks }: Plan, book: Book, glance: Glance): Promise<Notice[]> {
  const outlook = outlookFrom(book, glance.page, null, await getMsPerPage(db, layoutOf(book.edition)));
  const { title, lines } = publicWords(glance);
  return breaks.map(({ at, minutes, streak }) => ({
    key: String(at),
    at,
    title,
    body: withStreak(`${lines}\n${howFar(minutes, outlook)}`, streak),
    action: { startsFocus: true, minutes },
  }));
}

function updateWidget(now: number, book: Glance | null, { days, lastReadingDay }: Streak): void {
  const content = {
    ...wordsFor(book),
    action: '',
    ...(book && tapStartsFocus() && { action: usualLabel(), url: `${LINK_PREFIX}focus` }),
    streak: '',
    light: PALETTES.light,
    dark: PALETTES.dark,
  };
  if (days === 0 || !lastReadingDay) return showWidget([{ at: now, content }]);
  showWidget([
    { at: now, content: { ...content, streak: i18n.t('focus.streak', { count: days }) } },
    // The streak lapses on the widget even if the app is never opened again.
    { at: dateOn(addDays(lastReadingDay, 2), 0).getTime(), content },
  ]);
}

/** Renews the evening reminders, the breaks and the widget, which all show the last lines. */
export async function rebuildReminders(db: Db): Promise<void> {
  const now = Date.now();
  const [book, streak, today, focus] = await Promise.all([
    getBookToRead(db),
    getStreak(db, dayOf(now)),
    getToday(db, dayOf(now)),
    getFocusState(db),
  ]);
  const glance = await getGlance(db, book);
  const plan = planReminders(now, {
    evening: enabledSetting.get() ? timeSetting.get() : null,
    breaks: glance ? breaksSetting.get() : [],
    streak,
    goalMetToday: today.goalMet,
    focusUntil: focus.status === 'running' ? focus.endsAt : null,
  });
  const breaks = book && glance ? await breakNotices(db, plan, book, glance) : [];
  updateWidget(now, glance, streak);
  await notifications.replace([
    { kind: 'reminder', channelName: i18n.t('reminders.title'), notices: eveningNotices(plan, glance) },
    { kind: 'break', channelName: i18n.t('reminders.breaks.title'), notices: breaks },
  ]);
}
