import { Platform } from 'react-native';
import type * as Real from 'expo-notifications';
import type { StandIn } from '../phone/stand-in';
import { subscribe, system } from '../phone/system';

const MAX_PENDING_ON_IOS = 64;
const INEXACT_DELAY_MS = 10 * 60_000;

export const AndroidImportance: StandIn<typeof Real.AndroidImportance> = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes: StandIn<typeof Real.SchedulableTriggerInputTypes> = {
  DATE: 'date',
};

export const getPermissionsAsync: StandIn<typeof Real.getPermissionsAsync> = async () => ({
  granted: system.notificationAccess === 'granted',
  canAskAgain: system.notificationAccess !== 'denied',
});

export const requestPermissionsAsync: StandIn<typeof Real.requestPermissionsAsync> = async () => {
  if (system.notificationAccess === 'undetermined')
    system.notificationAccess = system.allows ? 'granted' : 'denied';
  return getPermissionsAsync();
};

export const getExactAlarmPermissionsAsync: StandIn<
  typeof Real.getExactAlarmPermissionsAsync
> = async () => ({
  granted: Platform.OS === 'ios' || system.exactAlarms,
});
export const requestExactAlarmPermissionsAsync: StandIn<
  typeof Real.requestExactAlarmPermissionsAsync
> = async () => ({
  granted: (system.exactAlarms = system.allows),
});
export const setNotificationChannelAsync: StandIn<typeof Real.setNotificationChannelAsync> = async () => null;

/** iOS turns a date into an interval, and Android keeps it on the clock. */
export const scheduleNotificationAsync: StandIn<typeof Real.scheduleNotificationAsync> = async ({
  identifier = '',
  content,
  trigger,
}) => {
  const date = Number((trigger as Real.DateTriggerInput).date);
  let isDue: () => boolean;
  if (Platform.OS === 'ios') {
    const interval = Math.floor(date / 1000) * 1000 - Date.now();
    if (interval <= 0) throw new Error('time interval must be greater than 0');
    if (system.notificationAccess !== 'granted') return identifier;
    if (!system.pending.has(identifier) && system.pending.size >= MAX_PENDING_ON_IOS) {
      throw new Error('iOS keeps only 64 pending notifications');
    }
    const due = system.uptime + interval;
    isDue = () => system.uptime >= due;
  } else {
    isDue = () => Date.now() >= date + (system.exactAlarms ? 0 : INEXACT_DELAY_MS);
  }
  system.pending.set(identifier, { identifier, content, trigger, isDue });
  return identifier;
};

export const getAllScheduledNotificationsAsync: StandIn<
  typeof Real.getAllScheduledNotificationsAsync
> = async () =>
  [...system.pending.values()].map(({ identifier, content: { title, body, data } }) => ({
    identifier,
    content: { title, body, data },
  }));
export const cancelScheduledNotificationAsync: StandIn<typeof Real.cancelScheduledNotificationAsync> = async (
  id,
) => void system.pending.delete(id);
export const getLastNotificationResponse: StandIn<typeof Real.getLastNotificationResponse> = () =>
  system.lastTap;
export const clearLastNotificationResponse: StandIn<typeof Real.clearLastNotificationResponse> = () =>
  void (system.lastTap = null);
export const addNotificationResponseReceivedListener: StandIn<
  typeof Real.addNotificationResponseReceivedListener
> = (listener) => subscribe(system.tapListeners, listener);

export const setNotificationHandler: typeof Real.setNotificationHandler = (handler) =>
  void (system.notificationHandler = handler);
export const getPresentedNotificationsAsync: StandIn<typeof Real.getPresentedNotificationsAsync> = async () =>
  [...system.presented].map(([identifier, { title, body, data }]) => ({
    request: { identifier, content: { title, body, data } },
  }));
export const dismissNotificationAsync: typeof Real.dismissNotificationAsync = async (id) =>
  void system.presented.delete(id);
