import { afterAll, describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { HOUR, MINUTE } from '@/contract/time';
import { startFeedServer, stay } from '@/dev/feed-server';
import { jobClient } from '@/dev/job-client';
import { addCleaning, aJob, anOffer, decide, propose } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { reportIssue } from '@/test/support/job-runs';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const feeds = await startFeedServer();
afterAll(() => feeds.close());

const groupsOf = async ({ owner, organisationId }) =>
  (await owner.call(calls.getAttention, { params: { organisationId } })).groups;
const kindsOf = async (host) => (await groupsOf(host)).map(({ first }) => first.kind);

async function aConnectedFlat(name, stays) {
  const host = await aHost(backend);
  const { id: propertyId } = await host.addProperty({ defaultCleanerId: host.owner.membershipId });
  await host.owner.call(calls.addCalendar, {
    params: { propertyId },
    body: { link: feeds.serve(name, stays) },
  });
  async function becomes(feed) {
    feeds.serve(name, feed);
    backend.clock.advance(30 * MINUTE);
    await backend.sweep();
  }
  return { ...host, becomes };
}

describe('what needs the organiser', () => {
  it('is a proposal until it is decided', async () => {
    const offer = await anOffer(backend);
    expect(await kindsOf(offer)).toEqual([]);
    await propose(offer.cleaner, offer.cleaning.id, '2027-03-11', '09:00');
    expect(await groupsOf(offer)).toMatchObject([
      {
        first: {
          kind: 'proposal',
          id: offer.cleaning.id,
          cleanerName: 'Inês Carvalho',
          proposedStart: '2027-03-11T09:00:00.000Z',
        },
      },
    ]);
    await decide(offer.owner, offer.cleaning.id, 'approve');
    expect(await kindsOf(offer)).toEqual([]);
  });

  it('comes most urgent first, with each kind counted', async () => {
    const offer = await anOffer(backend);
    const unstaffed = (day) => addCleaning(offer.owner, offer.property.id, { day, cleanerId: null });
    await propose(offer.cleaner, offer.cleaning.id, '2027-03-11', '09:00');
    await unstaffed('2027-06-01');
    const later = await unstaffed('2027-03-20');
    expect(await kindsOf(offer)).toEqual(['proposal', 'unassigned']);

    const today = await unstaffed('2027-03-01');
    expect(await groupsOf(offer)).toMatchObject([{ count: 2, first: { id: today.id } }, { count: 1 }]);
    const { concerns } = await offer.owner.call(calls.listConcerns, {
      params: { organisationId: offer.organisationId },
      query: { kind: 'unassigned' },
    });
    expect(concerns.map(({ id }) => id)).toEqual([today.id, later.id]);
  });

  it('is an offer once its answer-by time has passed', async () => {
    const offer = await anOffer(backend);
    backend.clock.set(Date.parse(offer.cleaning.answerBy ?? '') + MINUTE);
    expect(await kindsOf(offer)).toEqual(['unanswered']);
  });

  it('is a job with no check-in, and then one that never finishes', async () => {
    const job = await aJob(backend);
    backend.clock.set('2027-03-10T11:10Z');
    expect(await kindsOf(job)).toEqual([]);
    backend.clock.set('2027-03-10T11:20Z');
    expect(await kindsOf(job)).toEqual(['late']);
    await jobClient(backend, job.cleaner, job.cleaning.id).checkIn(null);
    expect(await kindsOf(job)).toEqual([]);
    backend.clock.set('2027-03-10T17:00Z');
    expect(await kindsOf(job)).toEqual(['unfinished']);
  });

  it('is a broken item until it is resolved', async () => {
    const job = await aJob(backend, { day: '2027-03-01' });
    const phone = jobClient(backend, job.cleaner, job.cleaning.id);
    await phone.checkIn(null);
    await reportIssue(phone, 'broken', 'The kettle');
    const [{ first }] = await groupsOf(job);
    expect(first).toMatchObject({ kind: 'broken', note: 'The kettle', cleaningId: job.cleaning.id });

    await job.owner.call(calls.resolveIssue, {
      params: { ...job.params, issueId: first.id },
      body: { resolved: true },
    });
    expect(await kindsOf(job)).toEqual([]);
  });

  it('is a calendar that has failed for three hours', async () => {
    const flat = await aConnectedFlat('failing', [stay('2027-03-05', '2027-03-10')]);
    await flat.becomes({ status: 503 });
    backend.clock.advance(3 * HOUR - MINUTE);
    expect(await kindsOf(flat)).toEqual([]);
    backend.clock.advance(MINUTE);
    expect(await groupsOf(flat)).toMatchObject([
      { first: { kind: 'calendarError', calendarName: 'Airbnb' } },
    ]);
  });

  it('is a question that a calendar cannot answer', async () => {
    const range = (checkOut) => [
      stay('2027-03-05', checkOut, { uid: 'range', title: 'CLOSED - Not available' }),
    ];
    const flat = await aConnectedFlat('grown-booking', range('2027-03-10'));
    await flat.becomes(range('2027-03-14'));
    expect(await groupsOf(flat)).toMatchObject([
      { first: { kind: 'calendarQuestion', calendarName: 'Booking.com' } },
    ]);
  });
});
