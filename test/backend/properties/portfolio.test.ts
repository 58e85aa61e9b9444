import { afterAll, describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import type { PropertyDetails } from '@/contract/properties/shapes';
import type { Person } from '@/dev/api-client';
import { startFeedServer, stay } from '@/dev/feed-server';
import { accept, addCleaning, aJob, readCleaning } from '@/test/support/cleanings';
import { aHost } from '@/test/support/host';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const feeds = await startFeedServer();
afterAll(() => feeds.close());

const edit = (person: Person, propertyId: string, body: Partial<PropertyDetails>) =>
  person.call(calls.editProperty, { params: { propertyId }, body });

/** A flat whose one guest leaves on 10 March, with that cleaning accepted. */
async function aBookedFlat() {
  const host = await aHost(backend);
  const cleaner = await host.addCleaner();
  const { id: propertyId } = await host.addProperty({ defaultCleanerId: cleaner.membershipId });
  const link = feeds.serve(propertyId, [stay('2027-03-07', '2027-03-10')]);
  await host.owner.call(calls.addCalendar, { params: { propertyId }, body: { link } });
  const jobs = async () =>
    (await host.owner.call(calls.getMember, { params: { membershipId: cleaner.membershipId } })).comingJobs;
  await accept(cleaner, (await jobs())[0].id);
  return { ...host, cleaner, propertyId, jobs };
}

describe('adding a property', () => {
  it('works out its zone and duration, and gives it a section for each room', async () => {
    const host = await aHost(backend);
    const villa = await host.addProperty({
      lat: 28.46,
      lng: -16.25,
      bedrooms: 3,
      bathrooms: 2,
      durationMin: undefined,
    });
    const studio = await host.addProperty({ bedrooms: 1, bathrooms: 1 });
    const roomsOf = async (propertyId: string) =>
      (await host.owner.call(calls.getChecklist, { params: { propertyId } })).rooms;

    expect(villa).toMatchObject({ timeZone: 'Atlantic/Canary', durationMin: 210, checkoutTime: '11:00' });
    expect(await roomsOf(villa.id)).toHaveLength((await roomsOf(studio.id)).length + 3);
  });

  it('refuses an unknown zone, and a cleaner from another team', async () => {
    const host = await aHost(backend);
    const stranger = await (await aHost(backend)).addCleaner();

    await expect(host.addProperty({ timeZone: 'Europe/Atlantis' })).rejects.toMatchObject({
      code: 'properties.badTimeZone',
    });
    await expect(host.addProperty({ defaultCleanerId: stranger.membershipId })).rejects.toMatchObject({
      code: 'teams.notInTeam',
    });
  });

  it('copies details, checklist and cleaners, but no calendar or entry code', async () => {
    const { owner, cleaner, propertyId } = await aBookedFlat();
    await owner.call(calls.setEntryCode, { params: { propertyId }, body: { code: '4817' } });
    const titlesAt = async (id: string) =>
      (await owner.call(calls.getChecklist, { params: { propertyId: id } })).rooms.map(({ tasks }) =>
        tasks.map(({ title }) => title),
      );

    const copy = await owner.call(calls.duplicateProperty, {
      params: { propertyId },
      body: { name: 'Harbour Loft 2' },
    });

    expect(copy).toMatchObject({
      name: 'Harbour Loft 2',
      maxGuests: 4,
      defaultCleanerId: cleaner.membershipId,
    });
    expect(await titlesAt(copy.id)).toEqual(await titlesAt(propertyId));
    expect(await owner.call(calls.getEntryCodeState, { params: { propertyId: copy.id } })).toEqual({
      setAt: null,
    });
  });
});

describe('editing a property', () => {
  it('moves coming cleanings to a later checkout time, as a new offer', async () => {
    const { owner, cleaner, propertyId, jobs } = await aBookedFlat();
    await edit(owner, propertyId, { checkoutTime: '12:00' });

    expect(await jobs()).toMatchObject([{ scheduledStart: '2027-03-10T12:00:00.000Z', status: 'pending' }]);
    expect((await inboxOf(cleaner))[0].kind).toBe('moved');
  });

  it('keeps cleanings at their clock time in a new zone', async () => {
    const { owner, propertyId, jobs } = await aBookedFlat();
    await addCleaning(owner, propertyId, { day: '2027-03-12', time: '09:00' });
    await edit(owner, propertyId, { timeZone: 'Europe/Madrid' });

    expect((await jobs()).map(({ scheduledStart }) => scheduledStart)).toEqual([
      '2027-03-10T10:00:00.000Z',
      '2027-03-12T08:00:00.000Z',
    ]);
  });

  it('keeps a chosen zone when the position is made exact, and not when it moves far', async () => {
    const { owner, addProperty } = await aHost(backend);
    const { id } = await addProperty({ positionExact: false, timeZone: 'Europe/London' });

    expect(await edit(owner, id, { lat: 38.71, lng: -9.13, positionExact: true })).toMatchObject({
      positionExact: true,
      timeZone: 'Europe/London',
    });
    expect(await edit(owner, id, { lat: 40.42, lng: -3.7 })).toMatchObject({ timeZone: 'Europe/Madrid' });
  });

  it('tells a cleaner of new notes once, and leaves their jobs accepted', async () => {
    const { owner, cleaner, property, cleaning } = await aJob(backend);
    await addCleaning(owner, property.id, { day: '2027-03-17' });
    await edit(owner, property.id, { cleanerNotes: 'The lift is out of order.' });
    await edit(owner, property.id, { clientName: 'The Almeidas' });

    expect((await inboxOf(cleaner)).filter(({ kind }) => kind === 'edited')).toMatchObject([{ count: 1 }]);
    expect((await readCleaning(owner, cleaning.id)).status).toBe('accepted');
  });

  it('lets a manager change the notes and the duration, and not the position', async () => {
    const host = await aHost(backend);
    const { id } = await host.addProperty();
    const manager = await host.addManager([id]);

    expect(await edit(manager, id, { cleanerNotes: 'Bins on Tuesday', durationMin: 90 })).toMatchObject({
      durationMin: 90,
    });
    await expect(edit(manager, id, { lat: 38.8 })).rejects.toMatchObject({ status: 403 });
  });
});

describe('archiving', () => {
  it('cancels coming cleanings and tells the cleaner, and restoring offers them again', async () => {
    const { owner, cleaner, propertyId, jobs } = await aBookedFlat();
    const params = { propertyId };

    await owner.call(calls.archiveProperty, { params });
    expect(await jobs()).toEqual([]);
    expect((await inboxOf(cleaner))[0].kind).toBe('cancelled');

    await owner.call(calls.restoreProperty, { params });
    expect(await jobs()).toMatchObject([{ scheduledStart: '2027-03-10T11:00:00.000Z', status: 'pending' }]);
  });
});

describe('default and backup cleaners', () => {
  it('offers a new default the cleanings that have nobody, and takes none from others', async () => {
    const { owner, cleaner, property, cleaning, addCleaner, setCleaners } = await aJob(backend);
    const marek = await addCleaner({ name: 'Marek Kowal' });
    await setCleaners(property.id, null);
    const open = await addCleaning(owner, property.id, { day: '2027-03-17' });

    await setCleaners(property.id, marek.membershipId);

    expect(await readCleaning(owner, open.id)).toMatchObject({
      status: 'pending',
      cleaner: { id: marek.membershipId },
    });
    expect(await readCleaning(owner, cleaning.id)).toMatchObject({
      status: 'accepted',
      cleaner: { id: cleaner.membershipId },
    });
  });

  it('accepts at once only for a default who chose themselves', async () => {
    const host = await aHost(backend);
    const own = await host.addProperty({ defaultCleanerId: host.owner.membershipId });
    const manager = await host.addManager([own.id]);
    expect((await addCleaning(host.owner, own.id)).status).toBe('accepted');

    await host.setCleaners(own.id, manager.membershipId);
    expect((await addCleaning(host.owner, own.id, { day: '2027-03-17' })).status).toBe('pending');
  });

  it('keeps backups in order, each once, and without the default', async () => {
    const host = await aHost(backend);
    const { id: propertyId } = await host.addProperty();
    const [a, b, c] = [await host.addCleaner(), await host.addCleaner(), await host.addCleaner()].map(
      ({ membershipId }) => membershipId,
    );

    expect((await host.setCleaners(propertyId, a, [c, a, b, c])).backupCleanerIds).toEqual([c, b]);
    expect(
      await host.owner.call(calls.setPropertyCleaners, {
        params: { propertyId },
        body: { defaultCleanerId: c },
      }),
    ).toMatchObject({ defaultCleanerId: c, backupCleanerIds: [b] });
  });
});
