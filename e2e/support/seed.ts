import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openTestStore } from '@testing/store';
import { removeFolder, scratchFolder } from './server';

/** Playwright can't hand a page a large database in one response. */
const PIECE_BYTES = 16 * 2 ** 20;

const IMPORTER = `
  import initSqlite from '@sqlite.org/sqlite-wasm';
  const pool = await (await initSqlite()).installOpfsSAHPoolVfs({ directory: 'database', initialCapacity: 4 });
  await pool.importDb('/library.db', async () => {
    const piece = await (await fetch('/seed.db')).arrayBuffer();
    return piece.byteLength > 0 ? piece : undefined;
  });
  pool.pauseVfs();
  postMessage('done');`;

/**
 * A `prepare` step for `openApp` that gives the profile a database, written by the real store in `fill(writer)`.
 * `files` maps the app's paths to bytes. It applies once, so a relaunch finds what the app left.
 */
export function seeded(url, fill, files = {}) {
  let done = false;
  return async (context) => {
    if (done) return;
    done = true;
    const folder = scratchFolder();
    const path = join(folder, 'library.db');
    const store = await openTestStore({ deviceId: '0123456789ab', path });
    await store.write(fill);
    await store.close();

    const bundle = buildSync({
      stdin: { contents: IMPORTER, resolveDir: '.' },
      bundle: true,
      format: 'esm',
      write: false,
      logLevel: 'error',
    });
    const page = await context.newPage();
    await context.route('**/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    const database = readFileSync(path);
    let sent = 0;
    await context.route('**/seed.db', (route) =>
      route.fulfill({ body: database.subarray(sent, (sent += PIECE_BYTES)) }),
    );
    await context.route('**/sqlite/seed.js', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: bundle.outputFiles[0].text }),
    );
    await page.goto(`${url}/seed`);
    await page.evaluate(() =>
      new Promise((onmessage, onerror) =>
        Object.assign(new Worker('/sqlite/seed.js', { type: 'module' }), { onmessage, onerror }),
      ).then(() => {}),
    );
    await page.evaluate(
      async (entries) => {
        for (const [folder, name, base64] of entries) {
          const directory = await (
            await navigator.storage.getDirectory()
          ).getDirectoryHandle(folder, { create: true });
          const file = await (await directory.getFileHandle(name, { create: true })).createWritable();
          await file.write(Uint8Array.fromBase64(base64));
          await file.close();
        }
      },
      Object.entries(files).map(([file, bytes]) => [
        ...file.split('/'),
        Buffer.from(bytes).toString('base64'),
      ]),
    );
    await context.unrouteAll();
    await page.close();
    removeFolder(folder);
  };
}
