import { describe, expect, test } from 'vitest';

import { ringDueAlarms } from '@/backend/src/reminders/alarms';
import * as calls from '@/contract/calls';
import { after, MINUTE } from '@/contract/time';
import type { Person } from '@/dev/api-client';
import { jobClient } from '@/dev/job-client';

import { accept, addCleaning, aJob, anOffer, propose, readCleaning } from '../../support/cleanings';
import { aHost } from '../../support/host';
import { backendForFile } from '../../support/shared-backend';
import { march } from '../../unit/cleanings/support';
import { addCheckout, toldTo } from './support';

const backend = await backendForFile();

async function sweepAt(moment: Date) {
  backend.clock.set(moment);
  await backend.sweep();
}

/** What each of these people is told in exactly that minute. */
async function toldAt(moment: Date, ...people: Person[]) {
  await sweepAt(after(moment, -MINUTE));
  const before = await Promise.all(people.map(toldTo));
  await sweepAt(moment);
  return Promise.all(people.map(async (person, index) => (await toldTo(person)).slice(before[index].length)));
}

async function withBackups(day: string) {
  const offer = await anOffer(backend, { day });
  const [ana, marek] = [await offer.addCleaner({ name: 'Ana' }), await offer.addCleaner({ name: 'Marek' })];
  await offer.setCleaners(offer.property.id, offer.cleaner.membershipId, [
    ana.membershipId,
    marek.membershipId,
  ]);
  return { ...offer, ana, marek };
}

describe('an offer that nobody answers', () => {
  test('brings a reminder halfway, and then passes to the first backup who is not off', async () => {
    const { owner, cleaner, ana, marek, cleaning } = await withBackups('2027-03-02');
    await ana.call(calls.setDaysOff, { body: { days: ['2027-03-02'], off: true } });

    expect(await toldAt(march(1, '10:00'), owner, cleaner)).toEqual([[], ['offerReminder']]);
    expect(await toldAt(march(1, '11:00'), owner, cleaner, ana, marek)).toEqual([
      ['unanswered'],
      ['passedOn'],
      [],
      ['offered'],
    ]);
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({
      status: 'pending',
      answerBy: '2027-03-01T13:00:00.000Z',
    });
  });

  test('stays open to its cleaner while the job is more than seven days off', async () => {
    const { owner, cleaner, ana, cleaning } = await withBackups('2027-03-10');
    expect(await toldAt(march(2, '19:00'), owner, cleaner, ana)).toEqual([['unanswered'], [], []]);
    await accept(cleaner, cleaning.id);
    expect((await readCleaning(owner, cleaning.id)).status).toBe('accepted');
  });

  test('troubles nobody until the job is within 14 days', async () => {
    const { owner, cleaner } = await anOffer(backend, { day: '2027-03-26' });
    await sweepAt(march(12, '11:00'));
    expect([await toldTo(owner), await toldTo(cleaner)]).toEqual([[], ['offered']]);
    expect(await toldAt(march(13, '09:00'), cleaner)).toEqual([['offerReminder']]);
  });

  test('is passed on once after an outage, even by two processes, with no reminder that comes too late', async () => {
    const { owner, cleaner, ana, marek } = await withBackups('2027-03-05');
    backend.clock.set(march(3, '12:00'));
    await Promise.all([ringDueAlarms(backend.ctx), ringDueAlarms(backend.ctx)]);
    expect(await Promise.all([owner, cleaner, ana, marek].map(toldTo))).toEqual([
      ['unanswered'],
      ['offered', 'passedOn'],
      ['offered'],
      [],
    ]);
  });

  test('alerts the organisers the evening before', async () => {
    const { owner, cleaner } = await anOffer(backend);
    expect(await toldAt(march(9, '18:00'), owner, cleaner)).toEqual([
      ['notAcceptedTomorrow'],
      ['offerReminder'],
    ]);
  });
});

test('the evening before, one message reminds a cleaner of the jobs for all their clients', async () => {
  const { owner, cleaner } = await aJob(backend);
  const other = await aHost(backend);
  const cottage = await other.addProperty({
    name: 'Pine Cottage',
    defaultCleanerId: (await other.join(cleaner)).membershipId,
  });
  await accept(cleaner, (await addCleaning(other.owner, cottage.id, { time: '15:00' })).id);
  await backend.runJobs();
  const textsBefore = backend.textsTo(cleaner.phone).length;

  expect(await toldAt(march(9, '18:00'), owner, cleaner)).toEqual([[], ['jobTomorrow', 'jobTomorrow']]);
  expect(backend.textsTo(cleaner.phone).slice(textsBefore)).toHaveLength(1);
});

test('a proposal stops the clock, reminds the organisers, and lapses into the earlier status', async () => {
  const { owner, cleaner, ana, cleaning } = await withBackups('2027-03-05');
  await propose(cleaner, cleaning.id, '2027-03-04', '10:00');

  expect(await toldAt(march(1, '21:00'), owner, cleaner)).toEqual([['proposalWaiting'], []]);
  expect(await toldAt(march(4, '10:00'), cleaner)).toEqual([['proposalLapsed']]);
  expect(await readCleaning(owner, cleaning.id)).toMatchObject({
    status: 'pending',
    proposedStart: null,
    cleaner: { id: cleaner.membershipId },
  });
  expect(await toldTo(ana)).toEqual([]);
});

test('with no check-in, the organisers hear when the job could no longer end before the next guests', async () => {
  async function aTurnover() {
    const { owner, cleaner, property } = await aJob(backend, { day: '2027-04-20' });
    const id = await addCheckout(backend, property.id, '2027-03-01', { nextArrival: march(1, '16:00') });
    await accept(cleaner, id);
    return { owner, cleaner, id };
  }
  const [missed, started] = [await aTurnover(), await aTurnover()];
  await jobClient(backend, started.cleaner, started.id).checkIn(null);

  expect(await toldAt(march(1, '14:00'), missed.owner, started.owner)).toEqual([['noCheckIn'], []]);
});
