import { build } from 'esbuild';
import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

export async function buildDatabaseWorker(): Promise<void> {
  await build({
    entryPoints: ['src/platform/database/worker.web.ts'],
    outfile: 'public/sqlite/worker.js',
    bundle: true,
    minify: true,
    format: 'esm',
    logLevel: 'error',
  });
  await copyFile(
    fileURLToPath(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
    'public/sqlite/sqlite3.wasm',
  );
}
