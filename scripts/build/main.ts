/** Builds the web app into dist/web and its server into dist/server.mjs. */
import { cp } from 'node:fs/promises';
import { expo } from '../expo';
import { unlessUnchanged } from './fingerprint';
import { buildNotices } from './notices';
import { buildPublic } from './public';
import { buildServer } from './server';
import { buildServiceWorker } from './service-worker';

const APP_INPUTS = [
  'index.ts',
  '*.config.*',
  'package-lock.json',
  '.env*',
  'src/**',
  'assets/**',
  'modules/**',
  'surface/protocol/**',
  'public/index.html',
];

process.env.EXPO_OFFLINE = '1';
await Promise.all([buildPublic(), buildServer()]);
await unlessUnchanged('dist/web/.fingerprint', APP_INPUTS, async () => {
  console.log('Building the app. The first time takes about two minutes, and later ones a few seconds…');
  await expo('export', '--platform', 'web', '--output-dir', 'dist/web');
});
await cp('public', 'dist/web', { recursive: true, filter: (path) => !/^public.index\.html$/.test(path) });
await unlessUnchanged(
  'dist/web/.offline-fingerprint',
  ['dist/web/*/**', 'dist/web/*.{html,webmanifest}'],
  buildServiceWorker,
);
await unlessUnchanged('dist/web/.notices-fingerprint', ['package-lock.json'], buildNotices);
