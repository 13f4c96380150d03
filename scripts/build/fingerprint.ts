import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

/** Changes with the files' contents, and with the build's settings. */
export function fingerprintOf(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const path of globSync(patterns, { exclude: ['**/*.test.*', '**/testing/**'] }).sort()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings)).digest('hex');
}

/** Runs a build step unless its inputs are as they were the last time. */
export async function unlessUnchanged(
  mark: string,
  inputs: string[],
  step: () => Promise<void>,
): Promise<void> {
  const fingerprint = fingerprintOf(inputs);
  if (existsSync(mark) && readFileSync(mark, 'utf8') === fingerprint) return;
  await step();
  writeFileSync(mark, fingerprint);
}
