import { subscribe, system } from '../phone/system';

export const AndroidImportance = { DEFAULT: 3 };
export const AndroidStyle = { BIGTEXT: 1 };
export const AndroidVisibility = { PUBLIC: 1 };
export const EventType = { PRESS: 1 };

export default {
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    const { timeoutAfter = Infinity, timestamp } = notification.android;
    if (!(timeoutAfter > 0 && timestamp > 0)) throw new Error('invalid millisecond timestamp');
    if (system.notificationAccess !== 'granted') return;
    system.ongoing.set(notification.id, { ...notification, goneAt: system.uptime + timeoutAfter });
  },
  cancelNotification: async (id) => void system.ongoing.delete(id),
  onForegroundEvent: (listener) => subscribe(system.ongoingListeners, listener).remove,
  onBackgroundEvent() {},
};
