import { spawn } from 'node:child_process';
import { globSync } from 'node:fs';
import { afterAll, beforeAll, describe } from 'vitest';
import { answering, freePort } from '@testing/listen';
import { programPath } from '@testing/requirements';
import { behavesAsAReader } from './both-engines';
import { drive, serveHost } from './host';

const driverPath = programPath('WebKitWebDriver') && programPath('xvfb-run');

describe.skipIf(!driverPath)('WebKitGTK', () => {
  let host, child, command, surface;

  beforeAll(async () => {
    host = await serveHost();
    const port = await freePort();
    child = spawn('xvfb-run', ['-a', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`], {
      detached: true,
      stdio: 'ignore',
    });
    let base = `http://127.0.0.1:${port}`;
    await answering(`${base}/status`);
    command = async (path, body, method = 'POST') => {
      const { value } = await (await fetch(base + path, { method, body: JSON.stringify(body) })).json();
      if (value?.error) throw new Error(`${value.error}: ${value.message}`);
      return value;
    };
    const [binary] = globSync('/usr/lib{,exec}/{*/,}webkit2gtk-4.*/MiniBrowser');
    const { sessionId } = await command('/session', {
      capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } } },
    });
    base += `/session/${sessionId}`;
    await command('/url', { url: host.url });
    surface = drive(host, (run, argument) =>
      command('/execute/sync', { script: `return (${run})(arguments[0])`, args: [argument ?? null] }),
    );
  });

  afterAll(async () => {
    await command('', undefined, 'DELETE').finally(() => process.kill(-child.pid));
    host.stop();
  });

  behavesAsAReader(() => surface);
});
