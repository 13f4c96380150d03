import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

/** Runs Expo's command line, and throws if it fails. */
export async function expo(...args: string[]): Promise<void> {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const webOnly = args[0] === 'export' && args.includes('web');
  const child = spawn(process.execPath, [cli, ...args], {
    stdio: 'inherit',
    env: { EXPO_NO_TELEMETRY: '1', ...(webOnly && { APP_WEB_ONLY: '1' }), ...process.env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
