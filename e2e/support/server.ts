import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'reading-focus-'));
export const removeFolder = (path) => rmSync(path, { recursive: true, force: true, maxRetries: 10 });

/** The built server (`npm run build`) on a free port, with no way out to the network unless `env` gives one. */
export async function startServer(env = {}, command = [process.execPath, 'dist/server.mjs']) {
  const home = scratchFolder();
  const defaults = {
    PORT: '0',
    CLASSICS_MIRROR: 'none',
    CATALOG_SOURCE: 'none',
    XDG_DATA_HOME: home,
    HOME: home,
  };
  const child = spawn(command[0], command.slice(1), {
    env: { ...process.env, ...defaults, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/[\d.]+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    child.on('exit', (code) => reject(new Error(`The server ended with ${code}. Has the app been built?`)));
  });
  return {
    url,
    home,
    pid: child.pid,
    stop() {
      child.kill();
      removeFolder(home);
    },
  };
}
