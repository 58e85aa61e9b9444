import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';

import { lockProperties } from '@/backend/src/cleanings/lock';
import { transact } from '@/backend/src/platform/transaction';
import * as calls from '@/contract/calls';
import type { RefusedCall } from '@/dev/api-client';

import { anOffer, propose, readCleaning } from '../../support/cleanings';
import { backendForFile } from '../../support/shared-backend';
import { historyOf, toldTo } from './support';

const backend = await backendForFile();

async function waitingForLocks() {
  const { rowCount } = await backend.ctx.db.execute(
    sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Holds every call in mid-flight at the property's lock, then lets them go in order. Gives each one's refusal. */
async function race(propertyId: string, ...runners: (() => Promise<unknown>)[]) {
  const results: Promise<string>[] = [];
  await transact(backend.ctx, async (tx) => {
    await lockProperties(tx, [propertyId]);
    for (const run of runners) {
      results.push(
        run().then(
          () => 'ok',
          (refusal: RefusedCall) => refusal.code,
        ),
      );
      await vi.waitUntil(async () => (await waitingForLocks()) === results.length, {
        timeout: 10_000,
        interval: 10,
      });
    }
  });
  return Promise.all(results);
}

async function rivals() {
  const offer = await anOffer(backend);
  const { owner, cleaner, cleaning, params } = offer;
  const marek = await offer.addCleaner({ name: 'Marek' });
  return {
    ...offer,
    accept: () =>
      cleaner.call(calls.answerOffer, { params, body: { answer: 'accept', version: cleaning.version } }),
    move: () => owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-11', time: '14:00' } }),
    cancellation: () => owner.call(calls.cancelCleaning, { params }),
    reassignment: () => owner.call(calls.changeCleaner, { params, body: { cleanerId: marek.membershipId } }),
  };
}

describe.each([
  ['move', 'cleanings.movedTo', 'moved', { status: 'pending', day: '2027-03-11' }],
  ['cancellation', 'cleanings.cancelled', 'cancelled', { status: 'cancelled' }],
  ['reassignment', 'cleanings.notYours', 'takenAway', { status: 'pending', cleaner: { name: 'Marek' } }],
] as const)('accepting against a %s', (change, refusal, notice, result) => {
  test('is refused with the reason when it comes second', async () => {
    const { owner, property, cleaning, accept, [change]: organise } = await rivals();
    expect(await race(property.id, organise, accept)).toEqual(['ok', refusal]);
    expect(await readCleaning(owner, cleaning.id)).toMatchObject(result);
    expect(await historyOf(owner, cleaning.id)).not.toContain('accepted');
  });

  test('gives way, and the cleaner is told, when it comes first', async () => {
    const { owner, cleaner, property, cleaning, accept, [change]: organise } = await rivals();
    expect(await race(property.id, accept, organise)).toEqual(['ok', 'ok']);
    expect(await readCleaning(owner, cleaning.id)).toMatchObject(result);
    expect(await toldTo(cleaner)).toEqual(['offered', notice]);
  });
});

test('of two managers deciding at once, the second learns that it is decided', async () => {
  const { owner, cleaner, property, cleaning, params, addManager } = await anOffer(backend);
  const [one, other] = [await addManager([property.id]), await addManager([property.id])];
  await propose(cleaner, cleaning.id, '2027-03-11', '09:00');
  const { version } = await readCleaning(owner, cleaning.id);

  const results = await race(
    property.id,
    () => one.call(calls.decideProposal, { params, body: { decision: 'approve', version } }),
    () => other.call(calls.decideProposal, { params, body: { decision: 'reject', version } }),
  );

  expect(results).toEqual(['ok', 'cleanings.alreadyDecided']);
  expect(await readCleaning(owner, cleaning.id)).toMatchObject({ status: 'accepted', day: '2027-03-11' });
  expect(await toldTo(cleaner)).toEqual(['offered', 'proposalApproved']);
});

test('a double tap on Accept accepts once', async () => {
  const { owner, property, cleaning, accept } = await rivals();
  expect(await race(property.id, accept, accept)).toEqual(['ok', 'ok']);
  expect(await historyOf(owner, cleaning.id)).toEqual(['created', 'offered', 'accepted']);
  expect(await toldTo(owner)).toEqual(['accepted']);
});

test('a double tap on Decline does not answer for the backup', async () => {
  const { owner, cleaner, property, cleaning, params, addCleaner, setCleaners } = await anOffer(backend);
  await setCleaners(property.id, cleaner.membershipId, [(await addCleaner({ name: 'Marek' })).membershipId]);
  const decline = () =>
    cleaner.call(calls.answerOffer, { params, body: { answer: 'decline', version: cleaning.version } });

  expect(await race(property.id, decline, decline)).toEqual(['ok', 'cleanings.notYours']);
  expect(await readCleaning(owner, cleaning.id)).toMatchObject({
    status: 'pending',
    cleaner: { name: 'Marek' },
  });
});
