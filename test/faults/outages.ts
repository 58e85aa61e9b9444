import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rename, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@/contract/time';
import { callerAt } from '@/dev/api-client';
import { startFeedServer } from '@/dev/feed-server';
import { startInbox } from '@/dev/inbox';

import type { TestBackend } from '../support/backend';
import { startBackendProcess } from '../support/backend-process';
import { addCleaning } from '../support/cleanings';
import { connectSocket } from '../support/socket';
import { auditBackgroundWork, auditJobs } from './audit';
import { aBusyTeam, insist } from './work';

const TEAMS = 4;
const KILLS_EACH = 10;
const TIME_TO_RECOVER = 5 * MINUTE;

/** Two working backends with a mail server and a media folder, and the ways to break them. */
async function startCluster(backend: TestBackend) {
  let inbox = await startInbox();
  const { MEDIA_DIR } = backend.ctx.settings;
  // Permissions do not stop root, so the folder is a link that can be turned to something that is no folder.
  const mediaLink = join(MEDIA_DIR, 'link');
  const pointMediaAt = (target: string) =>
    symlink(target, `${mediaLink}.new`).then(() => rename(`${mediaLink}.new`, mediaLink));
  await pointMediaAt(MEDIA_DIR);

  const settings = {
    MEDIA_DIR: mediaLink,
    SMS_DAILY_LIMIT: '100000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
  };
  const start = () => startBackendProcess(backend, { work: true, smtpUrl: inbox.smtpUrl, settings });
  const servers = await Promise.all([start(), start()]);
  const assertAlive = () => assert.ok(!servers.some((server) => server.hasCrashed()), 'A backend crashed.');

  return {
    servers,
    assertAlive,
    async kill(index: number) {
      assertAlive();
      await servers[index].kill();
      servers[index] = await start();
    },
    cutDatabase: () =>
      insist(() =>
        backend.ctx.pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`),
      ),
    stopMail: () => inbox.close(),
    startMail: async () => void (inbox = await startInbox(inbox.port)),
    breakMedia: () => pointMediaAt(import.meta.filename),
    mendMedia: () => pointMediaAt(MEDIA_DIR),
    close: () => Promise.all([inbox.close(), ...servers.map((server) => server.kill())]),
  };
}

async function causeFaults(cluster, bookAll: () => Promise<unknown>) {
  for (let round = 0; round < 2 * KILLS_EACH; round += 1) {
    if (round === 4) await cluster.stopMail();
    if (round === 12) await cluster.startMail();
    if (round % 5 === 1) await cluster.cutDatabase();
    if (round % 5 === 3) await cluster.breakMedia();
    await sleep(2000);
    await cluster.mendMedia();
    await bookAll();
    // Each kill falls a little later into the polls and their messages.
    await sleep(round * 15);
    await cluster.kill(round % 2);
  }
  // No restart follows this cut: the processes must mend themselves.
  await cluster.cutDatabase();
  await sleep(2000);
}

async function secondsUntil(holds: () => Promise<unknown>) {
  for (const since = Date.now(); ; await sleep(2000)) {
    try {
      await holds();
      return Math.round((Date.now() - since) / 1000);
    } catch (error) {
      if (Date.now() - since > TIME_TO_RECOVER) throw error;
    }
  }
}

async function relayNotice({ owner, cleaner, property }, from, to) {
  const { socket } = await connectSocket(to.url, cleaner.token);
  await Promise.all([
    once(socket, 'notice', { signal: AbortSignal.timeout(2000) }),
    addCleaning({ ...owner, call: callerAt(from.url, owner.token) }, property.id),
  ]).finally(() => socket.close());
}

export async function outages(backend: TestBackend) {
  const offset = backend.clock.now().getTime() - Date.now();
  const ticking = setInterval(() => backend.clock.set(Date.now() + offset), 50);
  const [feeds, cluster] = await Promise.all([startFeedServer(), startCluster(backend)]);
  try {
    let turn = 0;
    const anyServer = () => cluster.servers[Math.floor(++turn / 3) % 2];
    const teams = [];
    while (teams.length < TEAMS) teams.push(await aBusyTeam(backend, feeds, anyServer));
    const eachTeam = (act) => Promise.all(teams.map(act));

    let faulty = true;
    await Promise.all([
      causeFaults(cluster, () => eachTeam((team) => team.getBooked())).finally(() => (faulty = false)),
      eachTeam(async (team) => {
        while (faulty) await team.doOneJob();
      }),
    ]);

    const [first, second] = cluster.servers;
    const seconds = await secondsUntil(async () => {
      await eachTeam((team) => auditBackgroundWork(backend, team));
      await Promise.all([relayNotice(teams[0], first, second), relayNotice(teams[1], second, first)]);
    });
    cluster.assertAlive();
    await eachTeam((team) => auditJobs(backend, team));

    const [jobs, stays] = [teams.flatMap((team) => team.finished), teams.flatMap((team) => team.stays)];
    return `${jobs.length} jobs and ${stays.length} bookings are there once each. All had recovered ${seconds} s after the last fault.`;
  } finally {
    clearInterval(ticking);
    await Promise.all([feeds.close(), cluster.close()]);
  }
}
