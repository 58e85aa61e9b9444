import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { LOOPBACK } from '@/dev/loopback';

type Settings = Record<string, string | undefined>;

/** Runs a built entry point to its end, with no environment but `settings`. */
export const runBuilt = (entry: 'main' | 'operator', settings: Settings, ...args: string[]) =>
  promisify(execFile)(process.execPath, [`backend/dist/${entry}.js`, ...args], { env: settings });

/** What `npm start` runs, with no environment but `settings`. */
export async function startProduction(settings: Settings) {
  const child = spawn(process.execPath, ['backend/dist/main.js'], {
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  process.once('exit', () => child.kill('SIGKILL'));
  let log = '';
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', (lines) => {
      log += lines;
      const started = /"port":(\d+)/.exec(log);
      if (started) resolve(started[1]);
    });
    child.once('exit', () => reject(new Error('The production server did not start.')));
  });

  return {
    url: `http://${LOOPBACK}:${port}`,
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await ended;
      return { exitCode, log };
    },
  };
}
