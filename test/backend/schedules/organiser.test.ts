import { describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { addCleaning, anOffer } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { addSeries, scheduleOf, weekly } from '@/test/support/schedules';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

const names = (cleanings) => cleanings.map(({ property }) => property.name);

describe('an organiser’s schedule', () => {
  it('puts each cleaning on its own property’s day', async () => {
    const { owner, organisationId, addProperty } = await aHost(backend);
    const auckland = await addProperty({ name: 'Auckland', timeZone: 'Pacific/Auckland' });
    const honolulu = await addProperty({ name: 'Honolulu', timeZone: 'Pacific/Honolulu' });
    await addCleaning(owner, honolulu.id, { time: '20:00' });
    await addCleaning(owner, auckland.id, { time: '08:00' });

    const tenth = await scheduleOf(owner, organisationId, { from: '2027-03-10', to: '2027-03-10' });
    expect(tenth.map(({ scheduledStart }) => scheduledStart.slice(0, 10))).toEqual([
      '2027-03-09',
      '2027-03-11',
    ]);
  });

  it('pages by time and then property, with none lost or repeated', async () => {
    const { owner, organisationId, addProperty } = await aHost(backend);
    for (const name of ['Flat 10', 'Écurie', 'Flat 2', 'attic']) {
      const { id } = await addProperty({ name });
      await addSeries(owner, id, { recurrence: weekly([1, 2, 3, 4, 5, 6, 7]), lastDay: '2027-03-22' });
    }
    expect(names(await scheduleOf(owner, organisationId))).toEqual(
      Array(20).fill(['attic', 'Écurie', 'Flat 2', 'Flat 10']).flat(),
    );
  });

  it('searches, and filters by property, client, cleaner and status', async () => {
    const { owner, organisationId, cleaner, addProperty } = await anOffer(backend);
    const villa = await addProperty({ name: 'Villa', clientName: 'Família Araújo' });
    await addCleaning(owner, villa.id);
    const found = async (query) => names(await scheduleOf(owner, organisationId, query));

    expect(await found({ search: ' ARAUJO ' })).toEqual(['Villa']);
    expect(await found({ search: '%' })).toEqual([]);
    expect(await found({ propertyId: villa.id })).toEqual(['Villa']);
    expect(await found({ client: 'Família Araújo' })).toEqual(['Villa']);
    expect(await found({ status: 'unassigned' })).toEqual(['Villa']);
    expect(await found({ status: 'pending' })).toEqual(['Harbour Loft']);
    expect(await found({ cleanerId: cleaner.membershipId })).toEqual(['Harbour Loft']);
    expect(await found({ status: 'unanswered' })).toEqual([]);
    backend.clock.set('2027-03-05T09:00Z');
    expect(await found({ status: 'unanswered' })).toEqual(['Harbour Loft']);
  });

  it('counts the days without what is cancelled, and points to the next cleaning', async () => {
    const { owner, organisationId, property, params } = await anOffer(backend);
    for (const day of ['2027-03-12', '2027-03-12', '2027-04-02'])
      await addCleaning(owner, property.id, { day });
    await owner.call(calls.cancelCleaning, { params });

    const query = { from: '2027-03-08', to: '2027-03-14' };
    expect(await owner.call(calls.countScheduleDays, { params: { organisationId }, query })).toEqual({
      days: [{ day: '2027-03-12', count: 2 }],
      nextDay: '2027-04-02',
    });
    expect((await scheduleOf(owner, organisationId, query))[0].status).toBe('cancelled');
  });

  it('shows a manager only their properties, in the list, the counts and the banner', async () => {
    const { owner, organisationId, addProperty, addManager } = await aHost(backend);
    const [theirs, other] = [await addProperty({ name: 'Theirs' }), await addProperty({ name: 'Other' })];
    await addCleaning(owner, other.id, { day: '2027-03-09' });
    await addCleaning(owner, theirs.id);
    const manager = await addManager([theirs.id]);
    const params = { organisationId };

    expect(names(await scheduleOf(manager, organisationId))).toEqual(['Theirs']);
    expect(await scheduleOf(manager, organisationId, { propertyId: other.id })).toEqual([]);
    expect(
      await manager.call(calls.countScheduleDays, {
        params,
        query: { from: '2027-03-01', to: '2027-03-07' },
      }),
    ).toEqual({ days: [], nextDay: '2027-03-10' });
    expect(await manager.call(calls.getAttention, { params })).toMatchObject({
      groups: [{ count: 1, first: { propertyName: 'Theirs' } }],
    });
    expect(
      names((await manager.call(calls.listUnstaffed, { params, query: { kind: 'unassigned' } })).cleanings),
    ).toEqual(['Theirs']);
  });
});

it('follows a new owner through property, cleanings and cleaner', async () => {
  const { owner, organisationId, addProperty, setCleaners } = await aHost(backend);
  const setUp = () => owner.call(calls.getSetUp, { params: { organisationId } });
  expect(await setUp()).toEqual({ property: null, hasCleanings: false, hasCleaner: false });

  const { id } = await addProperty({ positionExact: false });
  expect(await setUp()).toMatchObject({ property: { id, positionExact: false }, hasCleanings: false });
  await addSeries(owner, id);
  expect(await setUp()).toMatchObject({ hasCleanings: true, hasCleaner: false });
  await setCleaners(id, owner.membershipId);
  expect(await setUp()).toMatchObject({ hasCleaner: true });
});
