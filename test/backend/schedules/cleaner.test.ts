import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import { jobClient } from '@/dev/job-client';
import { setChecklist } from '@/test/support/checklist';
import { accept, addCleaning, aJob, anOffer } from '@/test/support/cleanings';
import { aHost, HARBOUR_LOFT } from '@/test/support/host';
import { doJob } from '@/test/support/job-runs';
import { addSeries, weekly } from '@/test/support/schedules';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

const days = ({ cleanings }) => cleanings.map(({ day }) => day);

describe('a cleaner’s schedule', () => {
  it('has the jobs of all their organisations by time, and nobody else’s', async () => {
    const { owner, property, cleaner } = await aJob(backend, { day: '2027-03-01', time: '15:00' });
    await addCleaning(owner, property.id, { day: '2027-03-01', cleanerId: owner.membershipId });
    const firm = await aHost(backend, {}, 'Bright Offices');
    const { membershipId } = await firm.join(cleaner);
    const office = await firm.addProperty({ defaultCleanerId: membershipId });
    await addCleaning(firm.owner, office.id, { day: '2027-03-01' });

    expect(await cleaner.call(calls.getAgenda)).toMatchObject({
      jobs: [
        { organisation: { name: 'Bright Offices' }, status: 'pending' },
        { organisation: { name: 'Tagus Stays' }, status: 'accepted' },
      ],
      offers: [{ organisation: { name: 'Bright Offices' } }],
    });
    await firm.owner.call(calls.removeMember, { params: { membershipId } });
    expect((await cleaner.call(calls.getAgenda)).jobs).toHaveLength(1);
  });

  it('drops an offer when its day ends at the property, and never a job in progress', async () => {
    const { owner, cleaner, cleaning, addProperty } = await aJob(backend, { day: '2027-03-01' });
    await jobClient(backend, cleaner, cleaning.id).checkIn(null);
    const far = await addProperty({ timeZone: 'Pacific/Honolulu', defaultCleanerId: cleaner.membershipId });
    await addCleaning(owner, far.id);

    backend.clock.set('2027-03-11T09:59Z');
    expect((await cleaner.call(calls.getAgenda)).offers).toHaveLength(1);
    backend.clock.advance(MINUTE);
    const { jobs, offers } = await cleaner.call(calls.getAgenda);
    expect(offers).toEqual([]);
    expect(jobs[0]).toMatchObject({ id: cleaning.id, status: 'in_progress' });
  });

  it('lists coming jobs forwards and past ones backwards, page after page', async () => {
    const { owner, addProperty } = await aHost(backend);
    const { id } = await addProperty({ defaultCleanerId: owner.membershipId });
    await addSeries(owner, id, { recurrence: weekly([1, 2, 3, 4, 5, 6, 7]), lastDay: '2027-04-05' });
    backend.clock.set('2027-04-04T20:00Z');

    expect(days(await owner.call(calls.listMyJobs, { query: { when: 'coming' } }))).toEqual([
      '2027-04-04',
      '2027-04-05',
    ]);
    const past = await owner.call(calls.listMyJobs, { query: { when: 'past' } });
    expect(days(past)[0]).toBe('2027-04-03');
    expect(days(await owner.call(calls.listMyJobs, { query: { when: 'past', ...past.next } }))).toEqual([
      '2027-03-04',
      '2027-03-03',
    ]);
  });

  it('sums the time worked by month and client, their own clients included', async () => {
    const { owner, property, cleaner, cleaning } = await aJob(backend);
    const own = await cleaner.call(calls.createOrganisation, { body: {} });
    const surgery = await cleaner.call(calls.addProperty, {
      params: { organisationId: own.id },
      body: { ...HARBOUR_LOFT, clientName: 'Dr Mota', defaultCleanerId: own.membershipId },
    });
    await setChecklist(owner, property.id, { Kitchen: ['Wipe'] });
    await setChecklist(cleaner, surgery.id, { Reception: ['Dust'] });
    const atSurgery = await addCleaning(cleaner, surgery.id, { day: '2027-03-11' });
    const second = await addCleaning(owner, property.id, { day: '2027-03-20' });
    // Still March in UTC.
    const inApril = await addCleaning(owner, property.id, { day: '2027-04-01', time: '00:10' });
    await accept(cleaner, second.id);
    await accept(cleaner, inApril.id);
    for (const [job, minutes] of [
      [cleaning, 100],
      [atSurgery, 45],
      [second, 50],
      [inApril, 30],
    ] as const) {
      await doJob(backend, cleaner, job.id, { minutes });
    }

    expect((await cleaner.call(calls.listMyHours)).hours).toMatchObject([
      { month: '2027-04', client: 'Tagus Stays', jobs: 1, minutes: 30 },
      { month: '2027-03', client: 'Tagus Stays', jobs: 2, minutes: 150, ownClient: false },
      { month: '2027-03', client: 'Dr Mota', jobs: 1, minutes: 45, ownClient: true },
    ]);
  });
});

describe('a day off', () => {
  it('warns of the job on it, shows to organisers, and is skipped by automatic offers until given up', async () => {
    const { owner, property, cleaner, cleaning } = await aJob(backend);
    await cleaner.call(calls.setDaysOff, { body: { days: ['2027-03-10', '2027-03-11'], off: true } });
    expect(await cleaner.call(calls.getDaysOff)).toMatchObject({
      daysOff: ['2027-03-10', '2027-03-11'],
      jobDays: ['2027-03-10'],
      conflicts: [{ id: cleaning.id, status: 'accepted' }],
    });

    const skipped = await addCleaning(owner, property.id, { day: '2027-03-11' });
    expect(skipped.cleaner).toBeNull();
    const candidates = await owner.call(calls.listCandidates, { body: { cleaningIds: [skipped.id] } });
    expect(candidates.find(({ id }) => id === cleaner.membershipId)?.daysOff).toContain('2027-03-11');

    await cleaner.call(calls.setDaysOff, { body: { days: ['2027-03-11'], off: false } });
    expect((await addCleaning(owner, property.id, { day: '2027-03-11' })).cleaner?.id).toBe(
      cleaner.membershipId,
    );
  });

  it.each(['2027-02-20', '2031-03-10'])('cannot be on %s', async (day) => {
    const { cleaner } = await anOffer(backend);
    await expect(cleaner.call(calls.setDaysOff, { body: { days: [day], off: true } })).rejects.toMatchObject({
      code: 'schedules.dayOffOutOfReach',
    });
  });
});
