import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { accept, addCleaning, readOffer } from '@/test/support/cleanings';
import { weekly } from '@/test/support/schedules';
import { backendForFile } from '@/test/support/shared-backend';

import { anOffice } from './office';

const backend = await backendForFile();

async function anAgreedSeries() {
  const office = await anOffice(backend);
  await accept(office.cleaner, (await office.on('2027-03-03')).id);
  return office;
}

describe('changing this and all following dates', () => {
  it('makes a new time one new offer, and leaves the earlier dates agreed', async () => {
    const { cleaner, on, changeFrom, aWeekPasses } = await anAgreedSeries();
    const { id } = await on('2027-03-24');
    await changeFrom('2027-03-17', { time: '07:00' });

    expect(await on('2027-03-10')).toMatchObject({
      status: 'accepted',
      scheduledStart: '2027-03-10T18:00:00.000Z',
    });
    expect(await on('2027-03-24')).toMatchObject({
      id,
      status: 'pending',
      scheduledStart: '2027-03-24T07:00:00.000Z',
    });
    expect((await cleaner.call(calls.getAgenda)).offers).toMatchObject([{ day: '2027-03-17' }]);
    await aWeekPasses();
    expect(await on('2027-06-02')).toMatchObject({
      status: 'pending',
      scheduledStart: '2027-06-02T06:00:00.000Z',
    });
  });

  it('needs no new answer for a note, and keeps a date that was moved by itself', async () => {
    const { owner, cleaner, on, dates, changeFrom } = await anAgreedSeries();
    const { id: cleaningId } = await on('2027-03-17');
    await owner.call(calls.rescheduleCleaning, {
      params: { cleaningId },
      body: { day: '2027-03-18', time: '08:00' },
    });
    await accept(cleaner, cleaningId);
    await changeFrom('2027-03-10', { note: 'Water the plants' });

    expect(new Set((await dates()).map(({ status }) => status))).toEqual(new Set(['accepted']));
    expect(await readOffer(cleaner, cleaningId)).toMatchObject({
      note: 'Water the plants',
      scheduledStart: '2027-03-18T08:00:00.000Z',
    });
  });

  it('moves to other weekdays and back, without reviving a skipped date', async () => {
    const { owner, on, days, changeFrom } = await anAgreedSeries();
    await owner.call(calls.cancelCleaning, { params: { cleaningId: (await on('2027-03-24')).id } });
    await changeFrom('2027-03-10', { recurrence: weekly([4]) });
    expect((await days()).slice(0, 3)).toEqual(['2027-03-03', '2027-03-11', '2027-03-18']);

    await changeFrom('2027-03-11', { recurrence: weekly([3]), lastDay: '2027-04-07' });
    expect(await days()).toEqual(['2027-03-03', '2027-03-17', '2027-03-31', '2027-04-07']);
  });

  it('hands the series to another cleaner as one offer', async () => {
    const { owner, cleaner, property, addCleaner, on, changeFrom } = await anAgreedSeries();
    const marek = await addCleaner({ name: 'Marek' });
    await changeFrom('2027-03-10', { cleanerId: marek.membershipId });

    expect((await marek.call(calls.getAgenda)).offers).toMatchObject([{ day: '2027-03-10' }]);
    expect(await on('2027-03-03')).toMatchObject({ cleaner: { id: cleaner.membershipId } });
    expect(await owner.call(calls.listSeries, { params: { propertyId: property.id } })).toMatchObject({
      series: [{ time: '18:00', cleaner: { name: 'Marek' }, date: { day: '2027-03-03' } }],
    });
  });

  it('keeps the rhythm of every other week when changed on the evening of a visit', async () => {
    const { days, changeFrom, aWeekPasses } = await anOffice(backend, { recurrence: weekly([3], 2) });
    const before = await days();
    backend.clock.set('2027-03-03T20:00Z');
    await changeFrom('2027-03-03', { note: 'Lock up' });
    await aWeekPasses();
    expect(await days()).toEqual(before);
  });
});

describe('cancelling this and all following dates', () => {
  it('ends the series for good, later changes included, in one message', async () => {
    const { owner, cleaner, on, days, changeFrom, aWeekPasses } = await anAgreedSeries();
    await changeFrom('2027-04-07', { recurrence: weekly([5]) });
    await backend.runJobs();
    const sent = backend.textsTo(cleaner.phone).length;
    await owner.call(calls.endSeries, { params: { cleaningId: (await on('2027-03-17')).id } });
    await backend.runJobs();
    expect(backend.textsTo(cleaner.phone).slice(sent)).toHaveLength(1);

    await aWeekPasses();
    expect(await days()).toEqual(['2027-03-03', '2027-03-10']);
  });
});

describe('the offer of a series', () => {
  it('names the later dates that clash with the cleaner’s other jobs', async () => {
    const { owner, cleaner, addProperty, on } = await anOffice(backend);
    const flat = await addProperty({ defaultCleanerId: cleaner.membershipId });
    await addCleaning(owner, flat.id, { day: '2027-04-07', time: '11:00' });
    await addCleaning(owner, flat.id, { day: '2027-04-14', time: '17:00' });

    expect((await readOffer(cleaner, (await on('2027-03-03')).id)).laterClashes).toEqual(['2027-04-14']);
  });

  it('still has the dates from before a change of weekday once its property is restored', async () => {
    const { owner, property, days, changeFrom } = await anAgreedSeries();
    const params = { propertyId: property.id };
    await changeFrom('2027-03-17', { recurrence: weekly([5]) });
    const before = await days();
    for (const time of ['10:00', '11:00']) {
      backend.clock.set(`2027-03-01T${time}Z`);
      await owner.call(calls.archiveProperty, { params });
      await owner.call(calls.restoreProperty, { params });
    }
    expect(await days()).toEqual(before);
  });

  it('is made again, once, when its archived property is restored', async () => {
    const { owner, cleaner, property, on, days } = await anAgreedSeries();
    const params = { propertyId: property.id };
    await owner.call(calls.cancelCleaning, { params: { cleaningId: (await on('2027-03-24')).id } });
    await owner.call(calls.archiveProperty, { params });
    backend.clock.set('2027-03-15T09:00Z');
    await backend.sweep();
    expect(await days()).toEqual([]);

    await owner.call(calls.restoreProperty, { params });
    const restored = await days();
    expect([...restored.slice(0, 2), restored.at(-1)]).toEqual(['2027-03-17', '2027-03-31', '2027-06-09']);
    expect((await cleaner.call(calls.getAgenda)).offers).toMatchObject([{ day: '2027-03-17' }]);
  });
});
