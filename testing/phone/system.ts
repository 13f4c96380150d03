/** The stand-in phone's clock, and the services that go on while the app is dead. */
import type * as Notifications from 'expo-notifications';
import type * as Widgets from 'expo-widgets';
import type * as ScreenTime from 'react-native-device-activity';
import type * as Notifee from 'react-native-notify-kit';
import { deviceState } from './device';
import type { StandIn } from './stand-in';

declare const jest: { spyOn(date: DateConstructor, name: 'now'): { mockReturnValue(time: number): void } };

type Content = Notifications.NotificationContentInput;
type Tap = StandIn<Notifications.NotificationResponse>;

export interface Activity extends StandIn<Widgets.LiveActivity> {
  url?: string;
  staleDate?: Date;
  props: object;
  draw(): unknown;
}

export const system = deviceState(() => ({
  /** Unlike the clock, this can't be set. */
  uptime: 0,
  /** What the reader answers to a question about a permission. */
  allows: true,

  /** The calendar that the reader has chosen. */
  calendar: 'gregory' as 'gregory' | 'japanese',

  notificationAccess: 'undetermined',
  exactAlarms: true,
  pending: new Map<string, Notifications.NotificationRequestInput & { isDue(): boolean }>(),
  delivered: [] as Content[],
  /** Those that have not been dismissed, by id. */
  presented: new Map<string, Content>(),
  notificationHandler: null as Notifications.NotificationHandler | null,
  lastTap: null as Tap | null,
  tapListeners: new Set<(tap: never) => void>(),

  activitiesEnabled: true,
  activities: [] as Activity[],
  widgetTimeline: [] as { date: Date; draw(iosVersion?: number): unknown }[],
  drawWidgetPlaceholder: null as (() => unknown) | null,
  ongoing: new Map<string, Notifee.Notification & { goneAt: number }>(),
  ongoingListeners: new Set<(event: Notifee.Event) => void>(),

  screenTimeAccess: 0 as ScreenTime.AuthorizationStatusType,
  screenTimeListeners: new Set<Parameters<typeof ScreenTime.onAuthorizationStatusChange>[0]>(),
  selections: {} as Record<string, string[]>,
  monitors: new Map<string, Map<ScreenTime.CallbackName, number>>(),
  /** Callbacks of stopped monitors, which iOS delivers some time later. */
  lateCallbacks: [] as string[],
  actions: new Map<string, ScreenTime.Action[]>(),
  blocked: [] as string[],
  shield: null as (ScreenTime.ShieldConfiguration & { actions: ScreenTime.ShieldActions }) | null,
}));

function deliver(id: string, content: Content) {
  system.delivered.push(content);
  system.presented.set(id, content);
}

export function runActions(actions: ScreenTime.Action[] = []) {
  for (const action of actions) {
    if (action.type === 'resetBlocks') system.blocked = [];
    else if (action.type === 'sendNotification') {
      const { identifier = '', title, body, userInfo } = action.payload;
      deliver(identifier, { title, body, data: userInfo });
    } else throw new Error(`The stand-in has no action ${action.type}`);
  }
}

function runDue() {
  const now = Date.now();
  for (const [id, request] of system.pending) {
    if (!request.isDue()) continue;
    system.pending.delete(id);
    if (system.notificationAccess === 'granted') deliver(id, request.content);
  }
  for (const [id, { goneAt }] of system.ongoing) if (system.uptime >= goneAt) system.ongoing.delete(id);
  system.lateCallbacks.splice(0).forEach((key) => runActions(system.actions.get(key)));
  for (const [name, callbacks] of system.monitors) {
    for (const [callback, at] of callbacks) {
      if (now < at) continue;
      callbacks.delete(callback);
      runActions(system.actions.get(`${name} ${callback}`));
    }
  }
}

/** Sets the clock, which then stands still. Undo it with `jest.restoreAllMocks`. */
export function setClock(time: number | Date) {
  jest.spyOn(Date, 'now').mockReturnValue(Number(time));
  runDue();
}

export function passTime(ms: number) {
  system.uptime += ms;
  setClock(Date.now() + ms);
}

export function tapNotification(content: StandIn<Notifications.NotificationContent>) {
  system.lastTap = { notification: { request: { content } } };
  [...system.tapListeners].forEach((listener) => listener(system.lastTap as never));
}

/** Adds a listener in the way of Expo's modules. */
export function subscribe<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
