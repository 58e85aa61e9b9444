import { spawn } from 'node:child_process';

import { EXPO_CLI, EXPO_OFFLINE } from '@/tools/expo';

/** Runs the app against the API on `apiPort` of this machine. This process and Expo end together. */
export function startExpo(port: number, apiPort: number): void {
  // Without a terminal nobody can open the debugger, so Expo need not fetch it.
  const headless = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  const expo = spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--port', String(port)], {
    env: { ...EXPO_OFFLINE, ...headless, ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    stdio: 'inherit',
  });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}
