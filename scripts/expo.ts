import { execFileSync } from 'node:child_process';

/** Runs Expo's CLI with no network and no telemetry. Throws if it fails. */
export function expo(args: string[], { cwd = '.', quiet = false } = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', quiet ? 'pipe' : 'inherit', quiet ? 'pipe' : 'inherit'],
  });
}
