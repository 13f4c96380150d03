import type * as Real from 'react-native-notify-kit';
import type { StandIn } from '../phone/stand-in';
import { subscribe, system } from '../phone/system';

export const AndroidImportance: StandIn<typeof Real.AndroidImportance> = { DEFAULT: 3 };
export const AndroidStyle: StandIn<typeof Real.AndroidStyle> = { BIGTEXT: 1 };
export const AndroidVisibility: StandIn<typeof Real.AndroidVisibility> = { PUBLIC: 1 };
export const EventType: StandIn<typeof Real.EventType> = { PRESS: 1 };

const notifee: StandIn<typeof Real.default> = {
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    const { id = '', android: { timeoutAfter = Infinity, timestamp = 1 } = {} } = notification;
    if (!(timeoutAfter > 0 && timestamp > 0)) throw new Error('invalid millisecond timestamp');
    if (system.notificationAccess === 'granted')
      system.ongoing.set(id, { ...notification, goneAt: system.uptime + timeoutAfter });
    return id;
  },
  cancelNotification: async (id) => void system.ongoing.delete(id),
  onForegroundEvent: (listener) => subscribe(system.ongoingListeners, listener).remove,
  onBackgroundEvent() {},
};

export default notifee;
