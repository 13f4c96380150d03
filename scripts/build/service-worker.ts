import { generateSW } from 'workbox-build';

/**
 * Keeps the whole app on the device, so that it starts and reads offline. A new version installs beside the
 * old one and waits, so that a running app never meets files of another version.
 */
export async function buildServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: 'dist/web',
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', 'notices.txt'],
    swDest: 'dist/web/sw.js',
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    importScripts: ['/notification-taps.js'],
    navigateFallback: '/index.html',
    // Files of the server's own, such as a classic, are no screens.
    navigateFallbackDenylist: [/^[^?]*\.\w+(\?|$)/],
  });
}
