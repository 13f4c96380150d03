import { AppState } from 'react-native';
import { notePresence, noteStillThere, SEEN_EVERY_MS } from '@/data/focus/state';
import { getBook } from '@/data/library/books';
import type { Store } from '@/data/store';
import { MINUTE_MS } from '@/domain/duration';
import { i18n } from '@/i18n';
import { lockScreen } from '@/platform/lock-screen';
import { notifications, type TapAction } from '@/platform/notifications';
import { inTurn } from '../in-turn';
import { reportFailedAutosave, reportFailedSave } from '../live';
import { openListed } from '../open-listed';
import { planCallBack, type Leaving } from './call-back';
import { accessChanges } from './notice-access';
import { callBackSetting, clockSetting, hideTextSetting } from './preferences';
import { isWithBook, usePage, wantsQuiet, watchPresence } from './presence';
import { reconcileFocus, type Running } from './reconcile';
import { returnToBook } from './return-to-book';
import { catchUpOnLaunch, readWithFocus } from './start';

/** Timers stand still while a device sleeps and know nothing of the clock, so none is set for longer. */
const MAX_WAIT_MS = MINUTE_MS;

async function followTap(store: Store, action: TapAction): Promise<void> {
  if ('startsFocus' in action) return readWithFocus(store, action.minutes);
  const book = await getBook(store.db, action.bookId);
  if (book) openListed(book);
}

/** Records the reader's comings and goings, and reconciles whenever what a Focus shows may have changed. */
export function keepFocus(store: Store): () => void {
  const kept = new AbortController();
  let running: Running | null = null;
  let leaving: Leaving | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasInBackground = false;

  const callBack = inTurn(() => planCallBack(leaving), kept.signal);
  function setLeaving(next: Leaving | null): void {
    leaving = next;
    callBack();
  }

  function recordPresence(withBook: boolean): void {
    const now = Date.now();
    store.write((writer) => notePresence(writer, withBook, now)).catch(reportFailedAutosave);
    // Straight from memory, since a phone soon suspends an app that was left.
    if (running) setLeaving(withBook ? null : { ...running, at: now });
  }

  const reconcile = inTurn(async () => {
    const before = running?.focus.id;
    running = await reconcileFocus(store, kept.signal);
    clearTimeout(timer);
    if (kept.signal.aborted) return;
    if (!running) return leaving ? setLeaving(null) : undefined;
    if (running.focus.id !== before) recordPresence(isWithBook());
    timer = setTimeout(reconcile, Math.min(MAX_WAIT_MS, running.focus.endsAt - Date.now()));
  }, kept.signal);

  const stillThere = setInterval(() => {
    if (!running || running.focus.paper || !isWithBook()) return;
    // One that fails only makes a kill count as having come a little earlier.
    store.write((writer) => noteStillThere(writer, Date.now())).catch(console.warn);
  }, SEEN_EVERY_MS);

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state !== 'active') return;
    reconcile();
    // A shield can't say where to go, so any return during Deep Focus leads to the book.
    if (wasInBackground && running?.focus.deep) void returnToBook(store);
    wasInBackground = false;
  });

  catchUpOnLaunch(store);
  i18n.on('languageChanged', reconcile);
  const stops = [
    store.subscribe(({ tables }) => {
      if (tables.has('meta') || (running && (tables.has('position') || tables.has('book')))) reconcile();
    }),
    watchPresence((withBook) => running && recordPresence(withBook)),
    usePage.subscribe((page, before) => running && wantsQuiet(page) !== wantsQuiet(before) && reconcile()),
    ...[hideTextSetting, clockSetting, accessChanges].map((source) => source.subscribe(reconcile)),
    ...[hideTextSetting, callBackSetting].map((source) => source.subscribe(callBack)),
    notifications.attach({
      isReading: isWithBook,
      onTap: (action) => void followTap(store, action).catch(reportFailedSave),
    }),
    lockScreen.onTap?.(() => void returnToBook(store)),
    lockScreen.release,
  ];
  reconcile();
  callBack();

  return () => {
    kept.abort();
    clearTimeout(timer);
    clearInterval(stillThere);
    appState.remove();
    i18n.off('languageChanged', reconcile);
    stops.forEach((stop) => stop?.());
  };
}
