import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import type { LockScreen } from './types';

const ID = 'focus-running';
/** Android 8's. Before it `timeoutAfter` does nothing, so the reader must be able to swipe the countdown away. */
const FIRST_API_WITH_TIMEOUT = 26;

/** Android's. */
export const lockScreen: LockScreen = {
  async show(focus) {
    if (!focus) return notifee.cancelNotification(ID);
    // Below the default importance, Android keeps a notification off the lock screen.
    const channelId = await notifee.createChannel({
      id: ID,
      name: focus.label,
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    const countsDown = focus.plannedMinutes !== null;
    // The library reads a notification's text as HTML.
    const [title, body] = [focus.title, focus.lines].map((text) =>
      text.replace(/&/g, '&amp;').replace(/</g, '&lt;'),
    );
    await notifee.displayNotification({
      id: ID,
      title,
      body,
      android: {
        channelId,
        smallIcon: 'notification_icon',
        color: focus.colors.accent,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: Number(Platform.Version) >= FIRST_API_WITH_TIMEOUT,
        autoCancel: false,
        onlyAlertOnce: true,
        showChronometer: true,
        chronometerDirection: countsDown ? 'down' : 'up',
        timestamp: countsDown ? focus.endsAt : focus.startedAt,
        timeoutAfter: Math.max(1, focus.endsAt - Date.now()),
        pressAction: { id: 'default' },
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      },
    });
  },

  onTap(listener) {
    const hear = async ({ type, detail }: Event) => {
      if (type === EventType.PRESS && detail.notification?.id === ID) listener();
    };
    notifee.onBackgroundEvent(hear);
    return notifee.onForegroundEvent(hear);
  },
};
