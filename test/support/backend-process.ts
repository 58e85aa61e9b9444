import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { localEnvironment } from '@/dev/environment';
import { LOOPBACK } from '@/dev/loopback';

import type { TestBackend } from './backend';

interface ProcessOptions {
  /** Whether it also runs the queue's workers and the minute sweep. */
  work?: boolean;
  /** Where its SMS and mail go: see `startInbox`. */
  smtpUrl?: string;
  settings?: Record<string, string>;
}

/** Another backend process on the same database and media folder. Its clock runs on from where `beside`'s stands. */
export async function startBackendProcess(
  beside: TestBackend,
  { work = false, smtpUrl, settings }: ProcessOptions = {},
) {
  const { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, PUBLIC_URL } = beside.ctx.settings;
  const clockOffset = beside.clock.now().getTime() - Date.now();
  const given = { clockOffset, work, vendorUrls: beside.vendors.urls };
  const child = fork(join(import.meta.dirname, 'backend-child.ts'), [JSON.stringify(given)], {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...localEnvironment({ databaseUrl, mediaDir, port: 0, smtpUrl }),
      PUBLIC_URL,
      ...settings,
    },
  });
  const ended = once(child, 'exit');
  const port = await new Promise((resolve, reject) =>
    child
      .once('message', resolve)
      .once('exit', () => reject(new Error('The backend process did not start.'))),
  );

  return {
    url: `http://${LOOPBACK}:${port}`,
    async memory(): Promise<{ nowMb: number; peakMb: number }> {
      child.send('memory');
      return (await once(child, 'message'))[0];
    },
    hasCrashed: () => child.exitCode !== null || child.signalCode === 'SIGABRT',
    /** Ends it without warning. */
    async kill() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}
