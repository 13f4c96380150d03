/** Runs an Expo command that stays up, such as `start` or `run:ios`, while the surface rebuilds on change. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { buildPublic } from './build/public';
import { expo } from './expo';

const [command = 'start', ...options] = process.argv.slice(2);
const [, platform] = command.split(':');

await buildPublic({ watch: true });
if (platform && !existsSync(platform)) {
  // Prebuild adds `dependencies` to package.json, and the installed command must have none.
  const manifest = readFileSync('package.json');
  await expo('prebuild', '--no-install', '--platform', platform).finally(() =>
    writeFileSync('package.json', manifest),
  );
}
await expo(command, ...options);
process.exit();
