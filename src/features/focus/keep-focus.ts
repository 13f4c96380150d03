import { AppState } from 'react-native';
import type { Store } from '@/data/store';
import { MINUTE_MS } from '@/domain/duration';
import type { Focus } from '@/domain/focus';
import { i18n } from '@/i18n';
import { lockScreen } from '@/platform/lock-screen';
import { notifications } from '@/platform/notifications';
import { inTurn } from '../in-turn';
import { openBook } from '../routes';
import { accessChanges } from './notice-access';
import { hideTextSetting } from './preferences';
import { reconcileFocus } from './reconcile';
import { returnToBook } from './return-to-book';

/** Timers stand still while a device sleeps and know nothing of the clock, so none is set for longer. */
const MAX_WAIT_MS = MINUTE_MS;

/** Reconciles whenever something that a Focus shows may have changed. Returns the way to stop. */
export function keepFocus(store: Store): () => void {
  const running = new AbortController();
  let focus: Focus | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasAway = false;

  const reconcile = inTurn(async () => {
    focus = await reconcileFocus(store);
    clearTimeout(timer);
    if (!focus || running.signal.aborted) return;
    timer = setTimeout(reconcile, Math.min(MAX_WAIT_MS, focus.endsAt - Date.now()));
  }, running.signal);

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true;
    if (state !== 'active') return;
    reconcile();
    // A shield can't say where to go, so any return during Deep Focus leads to the book.
    if (wasAway && focus?.deep) void returnToBook(store);
    wasAway = false;
  });
  i18n.on('languageChanged', reconcile);
  const stops = [
    store.subscribe(({ tables }) => {
      if (tables.has('meta') || (focus && (tables.has('position') || tables.has('book')))) reconcile();
    }),
    hideTextSetting.subscribe(reconcile),
    accessChanges.subscribe(reconcile),
    notifications.onTap(openBook),
    lockScreen.onTap?.(() => void returnToBook(store)),
  ];
  reconcile();

  return () => {
    running.abort();
    clearTimeout(timer);
    appState.remove();
    i18n.off('languageChanged', reconcile);
    stops.forEach((stop) => stop?.());
  };
}
