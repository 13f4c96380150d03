import { Platform } from 'react-native';
import { subscribe, system } from '../phone/system';

const MAX_PENDING_ON_IOS = 64;
const INEXACT_DELAY_MS = 10 * 60_000;

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({
  granted: system.notificationAccess === 'granted',
  canAskAgain: system.notificationAccess !== 'denied',
});

export async function requestPermissionsAsync() {
  if (system.notificationAccess === 'undetermined')
    system.notificationAccess = system.allows ? 'granted' : 'denied';
  return getPermissionsAsync();
}

export const getExactAlarmPermissionsAsync = async () => ({
  granted: Platform.OS === 'ios' || system.exactAlarms,
});
export const requestExactAlarmPermissionsAsync = async () => ({
  granted: (system.exactAlarms = system.allows),
});
export const setNotificationChannelAsync = async () => null;

/** iOS turns a date into an interval, and Android keeps it on the clock. */
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  let isDue;
  if (Platform.OS === 'ios') {
    const interval = Math.floor(trigger.date / 1000) * 1000 - Date.now();
    if (interval <= 0) throw new Error('time interval must be greater than 0');
    if (system.notificationAccess !== 'granted') return identifier;
    if (!system.pending.has(identifier) && system.pending.size >= MAX_PENDING_ON_IOS) {
      throw new Error('iOS keeps only 64 pending notifications');
    }
    const due = system.uptime + interval;
    isDue = () => system.uptime >= due;
  } else {
    isDue = () => Date.now() >= trigger.date + (system.exactAlarms ? 0 : INEXACT_DELAY_MS);
  }
  system.pending.set(identifier, { identifier, content, trigger, isDue });
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.pending.delete(id);
export const getLastNotificationResponse = () => system.lastTap;
export const clearLastNotificationResponse = () => void (system.lastTap = null);
export const addNotificationResponseReceivedListener = (listener) => subscribe(system.tapListeners, listener);
