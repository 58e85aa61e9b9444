import { Logger, runOnce } from 'graphile-worker';

import { type Backend, buildBackend } from '@/backend/src/backend';
import { capabilities } from '@/backend/src/capabilities';
import { rateCounters } from '@/backend/src/database/schema/platform';
import type { Mail, Services, Sms } from '@/backend/src/platform/services';
import { readSettings } from '@/backend/src/platform/settings';
import { runSweeps, tasksOf } from '@/backend/src/platform/workers';
import { mediaFolder } from '@/backend/src/services/media-folder';
import { publicOnlyClient } from '@/backend/src/services/outbound';

import { type Caller, callerAt, type Person, type Profile, signInAt } from './api-client';
import { localEnvironment } from './environment';
import { freePort, LOOPBACK } from './loopback';
import { type SetClock, setClock } from './set-clock';
import { startVendorServer, type VendorServer } from './vendors/server';

export interface StageOptions {
  /** Where the clock stands until it is moved. */
  now?: string;
  settings?: Record<string, string | undefined>;
  services?: Partial<Services>;
}

/** The real backend, with a clock that its user sets and with its messages kept instead of sent. */
export interface StagedBackend extends Omit<Backend, 'listen'> {
  url: string;
  clock: SetClock;
  /** All that it has sent, oldest first. */
  sms: Sms[];
  mail: Mail[];
  /** The management software that it talks to, on the same clock. */
  vendors: VendorServer;
  /** Calls without a session. */
  call: Caller;
  signIn(profile: Profile): Promise<Person>;
  /** Runs the queued jobs that are due, and those that they queue. Not needed after `work()`. */
  runJobs(): Promise<void>;
  /** What happens every minute: the sweeps, then their jobs. */
  sweep(): Promise<void>;
}

export async function startStagedBackend(
  storage: { databaseUrl: string; mediaDir: string },
  options: StageOptions = {},
): Promise<StagedBackend> {
  const settings = readSettings({
    ...localEnvironment({ ...storage, port: await freePort() }),
    // Several of these run side by side in tests, within PostgreSQL's usual 100 connections.
    DATABASE_POOL_SIZE: '8',
    ...options.settings,
  });
  const clock = setClock(options.now ?? new Date());
  const sms: Sms[] = [];
  const mail: Mail[] = [];
  const vendors = await startVendorServer(clock.now);
  const backend = await buildBackend(settings, {
    clock,
    sms: { send: async (message) => void sms.push(message) },
    mail: { send: async (message) => void mail.push(message) },
    outbound: publicOnlyClient([LOOPBACK]),
    vendorUrls: vendors.urls,
    mediaStore: mediaFolder(settings.MEDIA_DIR),
    ...options.services,
  });
  const { ctx } = backend;
  const url = `http://${LOOPBACK}:${await backend.listen()}`;

  const taskList = { ...tasksOf(ctx, capabilities, 'prompt'), ...tasksOf(ctx, capabilities, 'polling') };
  const queue = {
    pgPool: ctx.pool,
    taskList,
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
  };

  return {
    ctx,
    url,
    clock,
    sms,
    mail,
    vendors,
    work: backend.work,
    call: callerAt(url),
    async signIn(profile) {
      // Everybody here signs in from one address, more often than its hourly limit allows.
      await ctx.db.delete(rateCounters);
      return signInAt(url, profile, (phone) => sms.findLast(({ to }) => to === phone)?.text);
    },
    runJobs: () => runOnce(queue),
    async sweep() {
      await runSweeps(ctx, capabilities);
      await runOnce(queue);
    },
    close: () => backend.close().finally(vendors.close),
  };
}
