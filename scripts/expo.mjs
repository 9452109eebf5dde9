import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's CLI with no network and no telemetry, and ends this process if it fails. */
export function expo(...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(process.execPath, [cli, ...args], { env, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
