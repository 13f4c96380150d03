/** The stand-in phone's clock, and the services that go on while the app is dead. */
import { deviceState } from './device';

export const system = deviceState(() => ({
  /** Unlike the clock, this can't be set. */
  uptime: 0,
  /** What the reader answers to a question about a permission. */
  allows: true,

  notificationAccess: 'undetermined',
  exactAlarms: true,
  pending: new Map(),
  delivered: [],
  lastTap: null,
  tapListeners: new Set(),

  activitiesEnabled: true,
  activities: [],
  widgetTimeline: [],
  ongoing: new Map(),
  ongoingListeners: new Set(),

  screenTimeAccess: 0,
  screenTimeListeners: new Set(),
  selections: {},
  monitors: new Map(),
  /** Callbacks of stopped monitors, which iOS delivers some time later. */
  lateCallbacks: [],
  actions: new Map(),
  blocked: [],
  shield: null,
}));

export function runActions(actions = []) {
  for (const { type, payload } of actions) {
    if (type === 'resetBlocks') system.blocked = [];
    else if (type === 'sendNotification') system.delivered.push({ ...payload, data: payload.userInfo });
    else throw new Error(`The stand-in has no action ${type}`);
  }
}

function runDue() {
  const now = Date.now();
  for (const [id, request] of system.pending) {
    if (!request.isDue()) continue;
    system.pending.delete(id);
    if (system.notificationAccess === 'granted') system.delivered.push(request.content);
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
export function setClock(time) {
  jest.spyOn(Date, 'now').mockReturnValue(Number(time));
  runDue();
}

export function passTime(ms) {
  system.uptime += ms;
  setClock(Date.now() + ms);
}

export function tapNotification(content) {
  system.lastTap = { notification: { request: { content } } };
  [...system.tapListeners].forEach((listener) => listener(system.lastTap));
}

/** Adds a listener in the way of Expo's modules. */
export function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
