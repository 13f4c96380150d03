import { spawn } from 'node:child_process';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { answering, freePort } from './listen';

export const ACCOUNT = { user: 'reader', password: 'pässword' };

async function start(program, argumentsFor) {
  const home = mkdtempSync(join(tmpdir(), 'webdav-'));
  const root = join(home, 'files');
  mkdirSync(root);
  // Apache gives up being root.
  for (const path of [home, root]) chmodSync(path, 0o777);
  const port = await freePort();
  const child = spawn(program, argumentsFor({ home, root, port }), { stdio: 'ignore', detached: true });
  const url = `http://127.0.0.1:${port}`;
  await answering(url);
  return {
    url,
    root,
    stop: () => (
      process.kill(-child.pid, 'SIGKILL'),
      rmSync(home, { recursive: true, force: true, maxRetries: 5 })
    ),
  };
}

export const startRclone = (program, origin = 'http://127.0.0.1') =>
  start(program, ({ root, port }) => [
    'serve',
    'webdav',
    root,
    '--addr',
    `127.0.0.1:${port}`,
    '--user',
    ACCOUNT.user,
    '--pass',
    ACCOUNT.password,
    // Tests change its files behind its back. With no cache time at all, rclone keeps a core busy.
    '--dir-cache-time',
    '1ms',
    '--allow-origin',
    origin,
  ]);

export const startApache = (program) =>
  start(program, ({ home, root, port }) => {
    const modules = ['mpm_event', 'authz_core', 'dav', 'dav_fs'].map(
      (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`,
    );
    const settings = [
      'ServerName localhost',
      `Listen 127.0.0.1:${port}`,
      `PidFile ${home}/pid`,
      `ErrorLog ${home}/errors`,
      `DavLockDB ${home}/locks`,
      'User nobody',
      'Group nogroup',
    ];
    writeFileSync(
      join(home, 'conf'),
      [...modules, ...settings, `DocumentRoot ${root}`, `<Directory ${root}>`, 'Dav On', '</Directory>'].join(
        '\n',
      ),
    );
    return ['-f', join(home, 'conf'), '-DFOREGROUND'];
  });
