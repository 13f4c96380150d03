import { dispose, init, trackEvent } from '@aptabase/react-native';
import Constants from 'expo-constants';
import { buildSettings } from '../build-settings';

/** All that is ever sent: these names, with no properties. */
export type AnalyticsEvent =
  | 'app_opened'
  | 'reader_opened'
  | 'classics_opened'
  | 'card_editor_opened'
  | 'paywall_opened'
  | 'highlight_saved'
  | 'book_finished'
  | 'focus_ended';

/** Aptabase has no opt-out, so it runs only between this call and `stop`. Null when the build has no key. */
export function startAnalytics(): { track(event: AnalyticsEvent): void; stop(): void } | null {
  const { aptabaseKey, aptabaseHost } = buildSettings;
  if (!aptabaseKey) return null;
  init(aptabaseKey, {
    host: aptabaseHost || undefined,
    appVersion: Constants.expoConfig?.version ?? '0',
    enableWeb: true,
  });
  return { track: (event) => trackEvent(event), stop: dispose };
}
