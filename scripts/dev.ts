/** Runs an Expo command that stays up, such as `start` or `run:ios`, while the surface rebuilds on change. */
import { buildPublic } from './build/public';
import { expo } from './expo';

await buildPublic({ watch: true });
await expo(...process.argv.slice(2));
process.exit();
