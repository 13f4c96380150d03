import { AppState } from 'react-native';
import { getToday } from '@/data/focus/today';
import { getStreak } from '@/data/stats/streak';
import type { Change, Store } from '@/data/store';
import { dayOf } from '@/domain/calendar';
import { i18n } from '@/i18n';
import {
  accessChanges,
  hideTextSetting,
  isWithBook,
  minutesSetting,
  modeSetting,
  watchPresence,
} from '../focus';
import { inTurn } from '../in-turn';
import { breaksSetting, enabledSetting, timeSetting } from './preferences';
import { rebuildReminders } from './rebuild';

const SETTINGS = [enabledSetting, timeSetting, breaksSetting, hideTextSetting, modeSetting, minutesSetting];
const IMPORT_PAUSE_MS = 1000;

/** Rebuilds the reminders whenever what they say may have changed, but not at every turn. Returns the way to stop. */
export function keepReminders(store: Store): () => void {
  const running = new AbortController();
  const rebuild = inTurn(() => rebuildReminders(store.db), running.signal);
  const rebuildDuringImport = inTurn(async () => rebuild(), running.signal, IMPORT_PAUSE_MS);

  let lastSkips = '';
  /** The day's first page skips its evening, and its goal skips its breaks. */
  const rebuildIfSkipsChange = inTurn(async () => {
    const today = dayOf(Date.now());
    const [{ lastReadingDay }, { goalMet }] = await Promise.all([
      getStreak(store.db, today),
      getToday(store.db, today),
    ]);
    const skips = `${lastReadingDay} ${goalMet}`;
    if (skips !== lastSkips) rebuild();
    lastSkips = skips;
  }, running.signal);

  function hear({ tables, remote }: Change): void {
    const read = tables.has('session') || tables.has('position');
    const changed = (['book', 'reading', 'setting', 'meta'] as const).some((table) => tables.has(table));
    if (tables.has('edition')) rebuildDuringImport();
    else if (changed || (read && (remote || !isWithBook()))) rebuild();
    else if (read) rebuildIfSkipsChange();
  }

  // On a return too: the time zone or the permission may have changed.
  const appState = AppState.addEventListener('change', (state) => state !== 'inactive' && rebuild());
  i18n.on('languageChanged', rebuild);
  const stops = [
    store.subscribe(hear),
    watchPresence((withBook) => withBook || rebuild()),
    ...[...SETTINGS, accessChanges].map((source) => source.subscribe(rebuild)),
  ];
  rebuild();

  return () => {
    running.abort();
    appState.remove();
    i18n.off('languageChanged', rebuild);
    stops.forEach((stop) => stop());
  };
}
