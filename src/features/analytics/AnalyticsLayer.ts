import { useEffect } from 'react';
import type { TableName } from '@/data/schema';
import { startAnalytics, type AnalyticsEvent } from '@/platform/analytics';
import { useDeviceSetting } from '@/platform/device-settings';
import { useCelebrated } from '../finishing';
import { useStore } from '../live';
import { navigation } from '../routes';
import { analyticsEnabled } from './consent';

const BY_SCREEN: Record<string, AnalyticsEvent> = {
  Reader: 'reader_opened',
  Classics: 'classics_opened',
  Card: 'card_editor_opened',
  Paywall: 'paywall_opened',
};
const BY_TABLE: Partial<Record<TableName, AnalyticsEvent>> = {
  highlight: 'highlight_saved',
  focusSession: 'focus_ended',
};

/** It sees only the names of screens and tables, so nothing of a book can get into an event. */
export function AnalyticsLayer(): null {
  const store = useStore();
  const enabled = useDeviceSetting(analyticsEnabled);
  useEffect(() => {
    const analytics = enabled && startAnalytics();
    if (!analytics) return;
    const track = (event: AnalyticsEvent | undefined) => event && analytics.track(event);
    track('app_opened');
    const stops = [
      navigation.addListener('state', () => track(BY_SCREEN[navigation.getCurrentRoute()?.name ?? ''])),
      store.subscribe(({ tables, remote }) => remote || tables.forEach((table) => track(BY_TABLE[table]))),
      useCelebrated.subscribe(({ finish }) => finish && track('book_finished')),
      analytics.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }, [enabled, store]);
  return null;
}
