import { Workbox } from 'workbox-window';
import type { WatchForUpdate } from './updates';

/** Copying the app for offline use waits until the first screens have had the network to themselves. */
const INSTALL_DELAY_MS = 3000;

export const watchForUpdate: WatchForUpdate = (offer) => {
  if (__DEV__ || !('serviceWorker' in navigator)) return () => {};
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', () =>
    offer(() => {
      worker.addEventListener('controlling', () => location.reload());
      worker.messageSkipWaiting();
    }),
  );
  // Left to itself, a browser looks for a new version only when it finds the time.
  const install = () => worker.register().then(() => worker.update());
  // A browser that refuses service workers still runs the app, though only while the server does.
  const timer = setTimeout(() => install().catch(console.warn), INSTALL_DELAY_MS);
  return () => clearTimeout(timer);
};
