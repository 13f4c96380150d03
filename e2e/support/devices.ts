import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { openApp } from './app';
import { startServer } from './server';

/** A server for the file's tests, and devices that are closed after each, with no uncaught error in any. */
export function withDevices(env = () => ({})) {
  const devices = { server: undefined, apps: [] };
  beforeAll(async () => void (devices.server = await startServer(await env())));
  afterAll(() => devices.server.stop());
  afterEach(async () => {
    const apps = devices.apps.splice(0);
    await Promise.all(apps.map((app) => app.close()));
    expect(apps.flatMap((app) => app.errors)).toEqual([]);
  });
  devices.open = async (options) => {
    const app = await openApp(devices.server.url, options);
    devices.apps.push(app);
    return app;
  };
  return devices;
}
