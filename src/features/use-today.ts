import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '@/domain/calendar';
import { MINUTE_MS } from '@/domain/duration';

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today, kept current over midnight and travel. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => dayOf(Date.now()));
