import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { localClockTime } from '@/contract/time';
import { accept, decline } from '@/test/support/cleanings';
import { addSeries, weekly } from '@/test/support/schedules';
import { backendForFile } from '@/test/support/shared-backend';

import { anOffice } from './office';

const backend = await backendForFile();

describe('a new series', () => {
  it('is one offer in one message, and one answer accepts every date', async () => {
    const { cleaner, dates } = await anOffice(backend);
    await backend.runJobs();
    const { offers } = await cleaner.call(calls.getAgenda);
    expect(offers).toMatchObject([{ day: '2027-03-03', recurrence: weekly([3]) }]);
    expect(backend.textsTo(cleaner.phone).filter((text) => text.includes('Harbour Loft'))).toHaveLength(1);

    await accept(cleaner, offers[0].id);
    expect((await dates()).map(({ status }) => status)).toEqual(Array(13).fill('accepted'));
  });

  it.each(['Europe/Lisbon', 'America/New_York', 'Australia/Sydney'])(
    'keeps its time when the clocks change in %s',
    async (zone) => {
      const starts = (await (await anOffice(backend, {}, zone)).dates()).map((date) => date.scheduledStart);
      expect(new Set(starts.map((start) => localClockTime(start, zone)))).toEqual(new Set(['18:00']));
      expect(new Set(starts.map((start) => localClockTime(start, 'UTC'))).size).toBe(2);
    },
  );

  it('leaves out today once its time has passed', async () => {
    const { days } = await anOffice(backend, { day: '2027-03-01', time: '08:00', recurrence: weekly([1]) });
    expect((await days())[0]).toBe('2027-03-08');
  });

  it('has its first date even when that is more than 90 days away', async () => {
    const { days } = await anOffice(backend, {
      day: '2027-09-01',
      recurrence: { every: 'month', dayOfMonth: 31 },
    });
    expect(await days()).toEqual(['2027-09-30']);
  });

  it.each([
    [{ recurrence: weekly([]) }, 'series.noWeekday'],
    [{ lastDay: '2027-03-02' }, 'series.endsBeforeStart'],
    [{ recurrence: weekly([5]), lastDay: '2027-03-04' }, 'series.noDates'],
    [{ day: '2027-02-28' }, 'cleanings.inPast'],
    [{ cleanerId: crypto.randomUUID() }, 'teams.notInTeam'],
  ])('refuses %j', async (body, code) => {
    const { owner, property } = await anOffice(backend);
    await expect(addSeries(owner, property.id, body)).rejects.toMatchObject({ code });
  });
});

describe('the dates that keep a series 90 days ahead', () => {
  it('are made once, and accepted with the series', async () => {
    const { cleaner, on, days, aWeekPasses } = await anOffice(backend);
    await accept(cleaner, (await on('2027-03-03')).id);
    await aWeekPasses();

    expect((await days()).slice(-2)).toEqual(['2027-05-26', '2027-06-02']);
    expect(await on('2027-06-02')).toMatchObject({
      status: 'accepted',
      cleaner: { id: cleaner.membershipId },
    });
  });

  it('wait for an answer while the series does', async () => {
    const { cleaner, on, aWeekPasses } = await anOffice(backend);
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({ status: 'pending' });
    expect((await cleaner.call(calls.getAgenda)).offers).toMatchObject([{ day: '2027-03-10' }]);
  });

  it('go to the backup who took over the series', async () => {
    const { cleaner, property, addCleaner, setCleaners, on, aWeekPasses } = await anOffice(backend);
    const backup = await addCleaner({ name: 'Marek' });
    await setCleaners(property.id, cleaner.membershipId, [backup.membershipId]);
    const { id } = await on('2027-03-03');
    await decline(cleaner, id);
    await accept(backup, id);
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({ status: 'accepted', cleaner: { name: 'Marek' } });
  });

  it('do not go to somebody who stood in for the last date', async () => {
    const { cleaner, property, addCleaner, setCleaners, on, aWeekPasses } = await anOffice(backend);
    const backup = await addCleaner({ name: 'Marek' });
    await setCleaners(property.id, cleaner.membershipId, [backup.membershipId]);
    const { id } = await on('2027-05-26');
    await accept(cleaner, id);
    await decline(cleaner, id);
    await accept(backup, id);
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({
      status: 'accepted',
      cleaner: { id: cleaner.membershipId },
    });
  });

  it('skip the cleaner on a day off', async () => {
    const { cleaner, on, aWeekPasses } = await anOffice(backend);
    await accept(cleaner, (await on('2027-03-03')).id);
    await cleaner.call(calls.setDaysOff, { body: { days: ['2027-06-02'], off: true } });
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({ status: 'pending', cleaner: null });
  });

  it('need a cleaner once the cleaner has been removed', async () => {
    const { owner, cleaner, on, aWeekPasses } = await anOffice(backend);
    await accept(cleaner, (await on('2027-03-03')).id);
    await owner.call(calls.removeMember, { params: { membershipId: cleaner.membershipId } });
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({ status: 'pending', cleaner: null });
  });

  it('stop at the last day', async () => {
    const { days, aWeekPasses } = await anOffice(backend, { lastDay: '2027-06-01' });
    await aWeekPasses();
    expect((await days()).at(-1)).toBe('2027-05-26');
  });

  it('pause while the property is archived, and are then offered anew', async () => {
    const { owner, cleaner, property, on, days, aWeekPasses } = await anOffice(backend);
    const params = { propertyId: property.id };
    await accept(cleaner, (await on('2027-03-03')).id);
    await owner.call(calls.archiveProperty, { params });
    await aWeekPasses();
    expect(await days()).toEqual([]);

    await owner.call(calls.restoreProperty, { params });
    expect(await days()).toHaveLength(13);
    expect((await cleaner.call(calls.getAgenda)).offers).toMatchObject([{ day: '2027-03-10' }]);
  });
});
