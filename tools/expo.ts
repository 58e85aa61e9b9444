import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo from asking its own servers anything, so that it also runs without internet. */
export const EXPO_OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };

export function expoExport(folder: string, options: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--output-dir', folder, ...options], {
    env: { ...process.env, ...EXPO_OFFLINE },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
