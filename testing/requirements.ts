/**
 * What some suites need from outside the checkout. Without it they are skipped and say so;
 * with REQUIRE_ALL_SUITES set, as in CI, its absence is a failure.
 */
import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

function required(what, found) {
  if (found) return found;
  if (process.env.REQUIRE_ALL_SUITES) throw new Error(`${what} is required and was not found.`);
  process.stderr.write(`Skipped: the suites that need ${what}.\n`);
  return null;
}

/** A path inside the folder of real books and catalogue (SAMPLES_DIR), or null. Use with `describe.skipIf`. */
export const samplePath = (...parts) => filePath(resolve(process.env.SAMPLES_DIR ?? '../shared', ...parts));

/** The path of an outside file or folder, or null. Use with `describe.skipIf`. */
export const filePath = (path) => required(path, existsSync(path) && path);

export function findProgram(...names) {
  const folders = [...process.env.PATH.split(delimiter), '/usr/sbin'];
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}

/** The path of an outside program, or null. Use with `describe.skipIf`. */
export function programPath(...names) {
  return required(`the program ${names[0]}`, findProgram(...names));
}
