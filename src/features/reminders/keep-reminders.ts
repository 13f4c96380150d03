import { AppState } from 'react-native';
import { getStreak } from '@/data/stats/streak';
import type { Change, Store } from '@/data/store';
import { dayOf, type Day } from '@/domain/calendar';
import { i18n } from '@/i18n';
import { accessChanges, hideTextSetting } from '../focus';
import { inTurn } from '../in-turn';
import { enabledSetting, timeSetting } from './preferences';
import { rebuildReminders } from './rebuild';

/** Rebuilds the reminders whenever what they say may have changed, but not at every turn. Returns the way to stop. */
export function keepReminders(store: Store): () => void {
  const running = new AbortController();
  const rebuild = inTurn(() => rebuildReminders(store.db), running.signal);

  let dayRead: Day | null = null;
  const rebuildAtFirstPage = inTurn(async () => {
    const today = dayOf(Date.now());
    if (dayRead === today || (await getStreak(store.db, today)).lastReadingDay !== today) return;
    dayRead = today;
    rebuild();
  }, running.signal);

  function hear({ tables, hasUnsent }: Change): void {
    const fromSync = !hasUnsent && (tables.has('session') || tables.has('position'));
    if (fromSync || tables.has('book')) rebuild();
    else if (tables.has('session')) rebuildAtFirstPage();
  }

  // On a return too: the time zone or the permission may have changed.
  const appState = AppState.addEventListener('change', (state) => state !== 'inactive' && rebuild());
  i18n.on('languageChanged', rebuild);
  const stops = [
    store.subscribe(hear),
    ...[enabledSetting, timeSetting, hideTextSetting, accessChanges].map((source) =>
      source.subscribe(rebuild),
    ),
  ];
  rebuild();

  return () => {
    running.abort();
    appState.remove();
    i18n.off('languageChanged', rebuild);
    stops.forEach((stop) => stop());
  };
}
