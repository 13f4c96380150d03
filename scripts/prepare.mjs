// Packing, and installing from git, need the build. The install that the build itself starts does not.
import { execSync } from 'node:child_process';

if (!process.env.INSTALLING_PACKAGES)
  execSync('npm run --silent build', { stdio: ['ignore', process.stderr, process.stderr] });
