import { HOUR_MS, MINUTE_MS } from '@/domain/duration';
import type { Notice, NoticeKind, Notifications, TapAction } from './types';

/** One that fell due while the computer slept is dropped after this long. */
const MAX_LATE_MS = HOUR_MS;
/** Timers stand still during sleep, so none is set for longer. */
const MAX_WAIT_MS = MINUTE_MS;

const pending = new Map<NoticeKind, Notice[]>();
const lastShown = new Map<NoticeKind, Notification>();
/** A notice can be planned once more in the moment that it falls due. */
const delivered = new Set<string>();
/** Null in a tab that does not hold the library, which shows none. */
let app: Parameters<Notifications['attach']>[0] | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const permission = (): NotificationPermission => globalThis.Notification?.permission ?? 'denied';

function show(kind: NoticeKind, { key, title, body, action, silent = false }: Notice): void {
  if (!app || permission() !== 'granted' || (kind !== 'focus' && app.isReading())) return;
  const options = {
    body,
    tag: `${kind}:${key}`,
    icon: '/icons/icon-192.png',
    silent,
    data: action,
  };
  try {
    const shown = new Notification(title, options);
    lastShown.set(kind, shown);
    shown.onclick = () => {
      window.focus();
      shown.close();
      if (action) app?.onTap(action);
    };
  } catch {
    // Phones' browsers let only a service worker show one.
    void navigator.serviceWorker?.ready.then((worker) => worker.showNotification(title, options));
  }
}

function deliverDue(): void {
  const now = Date.now();
  for (const [kind, notices] of pending) {
    for (const notice of notices.filter(({ at }) => at <= now && at > now - MAX_LATE_MS)) {
      const id = `${kind}:${notice.key}:${notice.at}`;
      if (!delivered.has(id)) show(kind, notice);
      delivered.add(id);
    }
    pending.set(
      kind,
      notices.filter(({ at }) => at > now),
    );
  }
  clearTimeout(timer);
  const waits = [...pending.values()].flat().map(({ at }) => at - now);
  if (waits.length > 0) timer = setTimeout(deliverDue, Math.min(MAX_WAIT_MS, ...waits));
}

export const notifications: Notifications = {
  comeWhileClosed: false,
  access: async () => (({ granted: 'granted', denied: 'denied', default: 'unasked' }) as const)[permission()],
  async ask() {
    if (permission() === 'default') await Notification.requestPermission();
  },
  openSettings: null,
  async replace(groups) {
    // The end of a Focus withdraws its alert at the very moment that it is due.
    deliverDue();
    for (const { kind, notices } of groups) pending.set(kind, notices);
    deliverDue();
  },
  async dismiss(kind) {
    const shown = lastShown.get(kind);
    lastShown.delete(kind);
    shown?.close();
    const worker = await navigator.serviceWorker?.getRegistration();
    for (const each of (await worker?.getNotifications?.()) ?? [])
      if (each.tag.startsWith(`${kind}:`)) each.close();
  },
  attach(running) {
    app = running;
    // From public/notification-taps.js.
    const hearTap = ({ data }: MessageEvent<{ tapped?: TapAction | null }>) =>
      data.tapped && running.onTap(data.tapped);
    navigator.serviceWorker?.addEventListener('message', hearTap);
    return () => {
      navigator.serviceWorker?.removeEventListener('message', hearTap);
      app = null;
      pending.clear();
    };
  },
};
