// What must be true once the faults are over.
import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';

import { and, eq } from 'drizzle-orm';

import { users } from '@/backend/src/database/schema/accounts';
import { cleanings } from '@/backend/src/database/schema/cleanings';
import { notices } from '@/backend/src/database/schema/notices';
import * as calls from '@/contract/calls';

import type { TestBackend } from '../support/backend';
import { readCleaning } from '../support/cleanings';
import { sha256 } from '../support/job-runs';
import { type BusyTeam, FIRST_STOCK } from './work';

const MILESTONES = ['created', 'accepted', 'checked_in', 'finished'];

async function noticedCleanings({ ctx }: TestBackend, userId: string, kind) {
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), eq(notices.kind, kind)));
  const cleaningIds = rows.flatMap(({ subjects }) => subjects.map(({ cleaningId }) => cleaningId));
  assert.equal(new Set(cleaningIds).size, cleaningIds.length, 'A notice is in an inbox twice.');
  return new Set(cleaningIds);
}

/** Every acknowledged step of every job is there, once. */
export async function auditJobs(
  backend: TestBackend,
  { owner, cleaner, tasks, finished, soapInStock }: BusyTeam,
) {
  const announced = await noticedCleanings(backend, owner.id, 'finished');
  for (const { cleaningId, photoHash } of finished) {
    const { history } = await readCleaning(owner, cleaningId);
    const { doneTaskIds, media } = await cleaner.call(calls.getJob, { params: { cleaningId } });
    const served = await Promise.all(
      media.map(async ({ path }) => sha256(await buffer((await fetch(backend.url + path)).body))),
    );

    assert.deepEqual(
      history.map(({ kind }) => kind).filter((kind) => MILESTONES.includes(kind)),
      MILESTONES,
    );
    assert.deepEqual(doneTaskIds, [tasks[0].id]);
    assert.deepEqual(served, [photoHash]);
    assert.ok(announced.has(cleaningId), 'The owner was not told of a finished job.');
  }
  const [{ completedCount }] = await backend.ctx.db.select().from(users).where(eq(users.id, cleaner.id));
  assert.equal(completedCount, finished.length);
  assert.equal(await soapInStock(), FIRST_STOCK - finished.length);
}

/** Every booking has become one cleaning, whose offer is in the inbox and has gone out by SMS. */
export async function auditBackgroundWork(
  backend: TestBackend,
  { owner, cleaner, property, stays }: BusyTeam,
) {
  const turnovers = await backend.ctx.db
    .select()
    .from(cleanings)
    .where(and(eq(cleanings.propertyId, property.id), eq(cleanings.origin, 'checkout')))
    .orderBy(cleanings.day);
  assert.deepEqual(
    turnovers.map(({ day, status }) => `${day} ${status}`),
    stays.map(({ checkOut }) => `${checkOut} pending`),
  );

  const offered = await noticedCleanings(backend, cleaner.id, 'offered');
  for (const { id } of turnovers) {
    assert.ok(offered.has(id), 'An offer is not in the inbox.');
    assert.ok(
      (await readCleaning(owner, id)).history.some(({ kind }) => kind === 'sent'),
      'An offer was never sent.',
    );
  }
}
