import { spawn } from 'node:child_process';

import { EXPO_CLI, EXPO_OFFLINE } from '@/tools/expo';

/** Runs the app against the API on `apiPort` of this machine. This process and Expo end together. */
export function startExpo(port: number, apiPort: number): void {
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--port', String(port)], {
    env: { ...EXPO_OFFLINE, ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}
