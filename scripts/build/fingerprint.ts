import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

/** Runs a build step unless its inputs, and the build's settings, are as they were the last time. */
export async function unlessUnchanged(
  mark: string,
  inputs: string[],
  step: () => Promise<void> | void,
): Promise<void> {
  const hash = createHash('sha256');
  for (const path of globSync(inputs, { exclude: ['**/*.test.*', '**/testing/**'] }).sort()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  const fingerprint = hash.digest('hex');
  if (existsSync(mark) && readFileSync(mark, 'utf8') === fingerprint) return;
  await step();
  writeFileSync(mark, fingerprint);
}
