// What people do while the faults happen, and what the server told them had been saved.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { pollSoon } from '@/backend/src/calendars/due';
import { calendarSources } from '@/backend/src/database/schema/calendars';
import * as calls from '@/contract/calls';
import { MINUTE, shiftDay } from '@/contract/time';
import { callerAt } from '@/dev/api-client';
import { type FeedServer, stay } from '@/dev/feed-server';
import { jobClient } from '@/dev/job-client';

import type { TestBackend } from '../support/backend';
import { addCleaning } from '../support/cleanings';
import { aJobToday, aPhoto, AT_THE_DOOR, finish, sha256 } from '../support/job-runs';

export const FIRST_STOCK = 10_000;

/** Tries again, as a phone does, after anything but a refusal. */
export async function insist<Result>(attempt: () => Promise<Result>) {
  for (const giveUpAt = Date.now() + 2 * MINUTE; ; await sleep(200)) {
    try {
      return await attempt();
    } catch (error) {
      if (error.status < 500 || Date.now() > giveUpAt) throw error;
    }
  }
}

export async function aBusyTeam(backend: TestBackend, feeds: FeedServer, anyServer: () => { url: string }) {
  const team = await aJobToday(backend, { Kitchen: [{ title: 'Wipe the worktops', photoRequired: true }] });
  const { owner, cleaner, property, tasks } = team;
  const supplyId = await team.stockSoap(FIRST_STOCK);
  const stays = [stay('2027-03-31', '2027-04-01')];
  await owner.call(calls.addCalendar, {
    params: { propertyId: property.id },
    body: { link: feeds.serve(property.id, stays) },
  });

  const roaming = (person) => ({ ...person, call: callerAt(anyServer().url, person.token) });
  const finished: { cleaningId: string; photoHash: string }[] = [];

  async function doOneJob() {
    // Nobody repeats a creation blindly, so one without a reply may or may not have happened.
    const created = await addCleaning(roaming(owner), property.id, {
      day: '2027-03-01',
      time: '18:00',
    }).catch(() => sleep(200));
    if (!created) return;
    const { id: cleaningId, version } = created;
    const [{ id: taskId }] = tasks;
    const photo = await aPhoto();
    const steps = [
      () =>
        roaming(cleaner).call(calls.answerOffer, {
          params: { cleaningId },
          body: { answer: 'accept', version },
        }),
      (job, id) => job.checkIn(AT_THE_DOOR, { id }),
      (job, id) => job.send({ type: 'tick', taskId, done: true }, { id }),
      (job, mediaId) => job.upload(photo, { mediaId, taskId }),
      (job, id) => job.send({ type: 'restock', restocks: [{ supplyId, quantity: 1 }] }, { id }),
      (job, id) => finish(job, {}, { id }),
    ];
    for (const step of steps) {
      const id = randomUUID();
      await insist(() => step(jobClient(anyServer(), roaming(cleaner), cleaningId), id));
    }
    finished.push({ cleaningId, photoHash: sha256(photo) });
  }

  /** The poll goes through the queue, where a fault can interrupt it. */
  async function getBooked() {
    const { checkOut } = stays.at(-1);
    stays.push(stay(checkOut, shiftDay(checkOut, 1)));
    await insist(() => pollSoon(backend.ctx, eq(calendarSources.propertyId, property.id)));
  }

  return { ...team, stays, finished, doOneJob, getBooked };
}

export type BusyTeam = Awaited<ReturnType<typeof aBusyTeam>>;
