import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';
import { SECOND_MS } from '@/domain/duration';
import type { NoticeAccess, Notifications } from './types';

/** iOS cuts a date to whole seconds, and throws if that is no longer ahead. */
const MIN_LEAD_MS = 2 * SECOND_MS;

async function access(): Promise<NoticeAccess> {
  const { granted, canAskAgain } = await Expo.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'unasked' : 'denied';
  return (await Expo.getExactAlarmPermissionsAsync()).granted ? 'granted' : 'late';
}

export const notifications: Notifications = {
  comeWhileClosed: true,
  access,

  async ask() {
    if ((await access()) !== 'unasked') return;
    await Expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async openSettings() {
    await ((await access()) === 'late' ? Expo.requestExactAlarmPermissionsAsync() : Linking.openSettings());
  },

  async replace(kind, channelName, notices) {
    const wanted = new Map(notices.map((notice) => [`${kind}:${notice.key}`, notice]));
    for (const { identifier } of await Expo.getAllScheduledNotificationsAsync()) {
      const stale = identifier.startsWith(`${kind}:`) && !wanted.has(identifier);
      if (stale) await Expo.cancelScheduledNotificationAsync(identifier);
    }
    if (notices.length === 0) return;

    const urgent = kind === 'focus';
    await Expo.setNotificationChannelAsync(kind, {
      name: channelName,
      importance: urgent ? Expo.AndroidImportance.HIGH : Expo.AndroidImportance.DEFAULT,
    });
    for (const [identifier, { at, title, body, bookId }] of wanted) {
      await Expo.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: bookId ? { bookId } : {} },
        trigger: {
          type: Expo.SchedulableTriggerInputTypes.DATE,
          date: Math.max(at, Date.now() + MIN_LEAD_MS),
          channelId: kind,
          delivery: urgent ? 'alarmClock' : 'bestEffort',
        },
      });
    }
  },

  onTap(open) {
    const take = (response: Expo.NotificationResponse | null) => {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      const bookId = response.notification.request.content.data?.bookId;
      if (typeof bookId === 'string') open(bookId);
    };
    take(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
