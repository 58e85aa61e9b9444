import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { localEnvironment } from '@/dev/environment';
import { LOOPBACK } from '@/dev/loopback';
import { BACKEND_BUNDLE } from '@/tools/backend-bundle';

import type { TestBackend } from './backend';

interface ProcessOptions {
  /** Whether it also runs the queue's workers and the minute sweep. */
  work?: boolean;
  /** Where its SMS and mail go: see `startInbox`. */
  smtpUrl?: string;
  /** Whether it logs each request as in production, to an output that is thrown away. */
  logging?: boolean;
  settings?: Record<string, string>;
}

/** From here Node finds the backend's own libraries. */
const BUNDLE = 'backend/node_modules/.cache/backend-child.mjs';

async function bundle() {
  // Another test worker may be starting from the file just now.
  const outfile = `${BUNDLE}.${process.pid}`;
  await build({ ...BACKEND_BUNDLE, entryPoints: [join(import.meta.dirname, 'backend-child.ts')], outfile });
  await rename(outfile, BUNDLE);
}

let bundling: Promise<void> | undefined;

/** Another backend process on the same database and media folder. Its clock runs on from where `beside`'s stands. */
export async function startBackendProcess(
  beside: TestBackend,
  { work = false, logging = false, smtpUrl, settings }: ProcessOptions = {},
) {
  const { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, PUBLIC_URL } = beside.ctx.settings;
  const clockOffset = beside.clock.now().getTime() - Date.now();
  const given = { clockOffset, work, vendorUrls: beside.vendors.urls };
  await (bundling ??= bundle());
  const child = fork(BUNDLE, [JSON.stringify(given)], {
    execArgv: [],
    stdio: ['ignore', logging ? 'ignore' : 'inherit', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...localEnvironment({ databaseUrl, mediaDir, port: 0, smtpUrl }),
      PUBLIC_URL,
      ...(logging && { LOG_LEVEL: 'info' }),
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
