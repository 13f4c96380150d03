import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';
import * as v from 'valibot';
import { SECOND_MS } from '@/domain/duration';
import type { NoticeAccess, NoticeGroup, NoticeKind, Notifications } from './types';

/** iOS cuts a date to whole seconds, and throws if that is no longer ahead. */
const MIN_LEAD_MS = 2 * SECOND_MS;

const TapActionSchema = v.union([
  v.object({ startsFocus: v.literal(true), minutes: v.optional(v.number()) }),
  v.object({ bookId: v.string() }),
]);

const isOfKind = (identifier: string, kind: NoticeKind): boolean => identifier.startsWith(`${kind}:`);

async function schedule({ kind, channelName, notices }: NoticeGroup): Promise<void> {
  const urgent = kind === 'focus';
  await Expo.setNotificationChannelAsync(kind, {
    name: channelName,
    // Below the default importance, Android keeps a notification off the lock screen.
    importance: urgent ? Expo.AndroidImportance.HIGH : Expo.AndroidImportance.DEFAULT,
    ...(kind === 'away' && { sound: null, enableVibrate: false }),
  });
  for (const { key, at, title, body, action, silent } of notices) {
    await Expo.scheduleNotificationAsync({
      identifier: `${kind}:${key}`,
      // On Android too, `sound: false` silences it, whatever its channel would do.
      content: { title, body, sound: !silent, data: { ...action } },
      trigger: {
        type: Expo.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at, Date.now() + MIN_LEAD_MS),
        channelId: kind,
        delivery: urgent ? 'alarmClock' : 'bestEffort',
      },
    });
  }
}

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

  async replace(groups) {
    const wanted = new Set(groups.flatMap(({ kind, notices }) => notices.map(({ key }) => `${kind}:${key}`)));
    for (const { identifier } of await Expo.getAllScheduledNotificationsAsync()) {
      const stale = groups.some(({ kind }) => isOfKind(identifier, kind)) && !wanted.has(identifier);
      if (stale) await Expo.cancelScheduledNotificationAsync(identifier);
    }
    for (const group of groups) if (group.notices.length > 0) await schedule(group);
  },

  async dismiss(kind) {
    for (const { request } of await Expo.getPresentedNotificationsAsync())
      if (isOfKind(request.identifier, kind)) await Expo.dismissNotificationAsync(request.identifier);
  },

  attach({ isReading, onTap }) {
    // This is asked only while the app is in front, where a Focus's end has its summary.
    Expo.setNotificationHandler({
      async handleNotification({ request }) {
        const show = !isReading() && !isOfKind(request.identifier, 'focus');
        return {
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: false,
          shouldSetBadge: false,
        };
      },
    });
    const take = (response: Expo.NotificationResponse | null) => {
      if (!response) return;
      Expo.clearLastNotificationResponse();
      const action = v.safeParse(TapActionSchema, response.notification.request.content.data);
      if (action.success) onTap(action.output);
    };
    take(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(take);
    return () => subscription.remove();
  },
};
