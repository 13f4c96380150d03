import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, it, vi } from 'vitest';

it('refuses to bundle a phone’s release without the address of a real server', () => {
  const { resolver } = createRequire(import.meta.url)('../../metro.config.js');
  const bundle = (address, platform, dev) => () => {
    vi.stubEnv('EXPO_PUBLIC_CLASSICS_URL', address);
    return resolver.resolveRequest({ dev, resolveRequest: () => 'resolved' }, './index', platform);
  };
  for (const address of [
    undefined,
    '',
    'books.example.org',
    'http://books.example.org',
    'https://127.0.0.1:7878',
  ])
    for (const platform of ['ios', 'android'])
      expect(bundle(address, platform, false)).toThrow('needs EXPO_PUBLIC_CLASSICS_URL');
  expect(bundle('https://books.example.org', 'ios', false)()).toBe('resolved');
  expect(bundle(undefined, 'ios', true)()).toBe('resolved');
  expect(bundle(undefined, 'web', false)()).toBe('resolved');
  vi.unstubAllEnvs();
});

it('says nothing of Apple teams or CocoaPods when it builds for the web', () => {
  const warnings = (settings) =>
    spawnSync(process.execPath, ['node_modules/expo/bin/cli', 'config'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
    }).stderr;
  expect(warnings({})).toContain('CocoaPods');
  expect(warnings({ APP_WEB_ONLY: '1' })).not.toMatch(/CocoaPods|apple/i);
});
