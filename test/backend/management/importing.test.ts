import { expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { type ListingImport, VENDORS } from '@/contract/management/shapes';

import { aHostAt, flat, reserved, upTo } from '../../support/management';
import { accountsForFile } from './support';

const { backend, importedFrom, watch } = await accountsForFile();

test.each([
  ['hostaway', { checkoutTime: '10:00', checkInTime: '15:00' }],
  ['beds24', { checkoutTime: '10:00', checkInTime: '15:00' }],
  ['smoobu', { checkoutTime: '11:00', checkInTime: '16:00' }],
] as const)(
  'a %s listing becomes a property with its position, zone, size and times',
  async (vendor, times) => {
    const host = await importedFrom(vendor, { bookings: [reserved(1, 5, 10)] });
    expect(await host.propertyOf('Flat 1')).toMatchObject({
      ...{ street: '1 Rua das Flores', town: 'Porto', ...flat(1).position, positionExact: true },
      ...{ timeZone: 'Europe/Lisbon', bedrooms: 2, bathrooms: 1, maxGuests: 5, ...times },
    });
    expect((await host.view()).listings).toMatchObject([{ link: { stays: 1, lastError: null } }]);
    expect(await host.live()).toMatchObject([
      { cleanerId: host.cleaner.membershipId, scheduledStart: new Date(`2027-03-10T${times.checkoutTime}Z`) },
    ]);
  },
);

test('what a listing lacks is estimated, and one that cannot be placed is left out by name', async () => {
  const host = await aHostAt(backend, 'hostaway', {
    listings: [
      {
        id: 1,
        name: 'Bare',
        street: '3 Quai Bleu',
        town: '44000 Nantes',
        raw: { countryCode: 'FR', lat: 0, lng: 0, checkOutTime: 0 },
      },
      {
        id: 2,
        name: 'Pinned',
        position: { lat: 38.801, lng: -9.378 },
        raw: { timeZoneName: 'Nowhere', bathroomsNumber: 1.5 },
      },
      { id: 3, name: 'Lost' },
      flat(4, {
        raw: {
          internalListingName: 'Castle',
          bedroomsNumber: 40,
          maxPetsAllowed: 2,
          timeZoneName: 'Europe/Madrid',
        },
      }),
      flat(5, { raw: { specialStatus: 'archived' } }),
    ],
  });
  await host.connect();
  expect(await host.importAll()).toEqual({ imported: 3, unplaced: ['Lost'] });
  expect(await host.propertyOf('Bare')).toMatchObject({
    ...{ town: 'Nantes', positionExact: false, timeZone: 'Europe/Paris' },
    ...{ bedrooms: 1, bathrooms: 1, maxGuests: 2, checkoutTime: '11:00' },
  });
  expect(await host.propertyOf('Pinned')).toMatchObject({
    town: 'Sintra',
    timeZone: 'Europe/Lisbon',
    bathrooms: 2,
  });
  expect(await host.propertyOf('Castle')).toMatchObject({
    bedrooms: 20,
    petsAllowed: true,
    timeZone: 'Europe/Madrid',
  });
});

test('each unit of each Beds24 room type is a listing', async () => {
  const units = [
    { id: 1, name: 'A' },
    { id: 2, name: 'B' },
  ];
  const roomTypes = [
    { id: 1, name: 'Studio', qty: 2, units },
    { id: 2, name: 'Loft', qty: 1 },
  ];
  const host = await importedFrom('beds24', {
    listings: [flat(1, { name: 'Linde', raw: { roomTypes, checkOutEnd: '24:00' } })],
    bookings: [
      reserved(1, 2, 4),
      reserved(2, 2, 6, { raw: { unitId: 2 } }),
      reserved(3, 2, 8, { listingId: 2, raw: { unitId: null } }),
      reserved(4, 10, 12, { raw: { roomQty: 2 } }),
    ],
  });
  expect(await host.days('Linde · Studio · A')).toEqual([4, 12]);
  expect(await host.days('Linde · Studio · B')).toEqual([6, 12]);
  expect(await host.days('Linde · Loft')).toEqual([8]);
  expect(await host.propertyOf('Linde · Loft')).toMatchObject({ checkoutTime: '11:00' });
});

test('a listing is linked to the property that it matches, and is free again once that calendar is removed', async () => {
  const host = await importedFrom('smoobu', {
    listings: [flat(1, { name: 'HARBOUR loft' })],
    bookings: [reserved(1, 5, 10)],
  });
  expect(await host.live()).toMatchObject([{ propertyId: host.property.id }]);

  const { calendars } = await host.owner.call(calls.listCalendars, {
    params: { propertyId: host.property.id },
  });
  expect(calendars).toMatchObject([{ kind: 'pms', name: 'Smoobu', stays: 1 }]);
  await host.owner.call(calls.removeCalendar, { params: { calendarId: calendars[0].id } });
  expect((await host.view()).listings).toMatchObject([{ link: null, match: { name: 'Harbour Loft' } }]);
});

test('an import takes nothing of another organisation’s, and a double tap makes one property', async () => {
  const other = await importedFrom('smoobu');
  const host = await aHostAt(backend, 'smoobu');
  await host.connect();
  const [[own], [foreign]] = [(await host.view()).listings, (await other.view()).listings];
  const send = (listingId: string, propertyId: string | null, more: Partial<ListingImport> = {}) =>
    host.owner.call(calls.importListings, {
      params: host.params,
      body: { listings: [{ listingId, propertyId }], ...more },
    });

  await expect(send(foreign.id, null)).rejects.toMatchObject({ status: 404 });
  await expect(send(own.id, other.property.id)).rejects.toMatchObject({ status: 404 });
  await expect(send(own.id, null, { defaultCleanerId: other.cleaner.membershipId })).rejects.toMatchObject({
    code: expect.stringMatching(/^teams\./),
  });
  await Promise.allSettled([send(own.id, null), send(own.id, null)]);
  const { properties } = await host.owner.call(calls.listPropertyNames, {
    params: { organisationId: host.organisationId },
  });
  expect(properties.map(({ name }) => name)).toEqual(['Flat 1', 'Harbour Loft']);
});

test.each(VENDORS)(
  'over a page of %s listings come in one go, within its limit, as one message',
  async (vendor) => {
    const requests = watch();
    const ids = upTo(120);
    const host = await importedFrom(vendor, {
      listings: ids.map((id) => flat(id)),
      bookings: ids.map((id) => reserved(id, 5, 10, { listingId: id })),
    });
    expect(await host.view()).toMatchObject({ linkedCount: ids.length, lastError: null });
    expect(await host.days()).toHaveLength(ids.length);
    expect(host.texts()).toEqual([expect.stringContaining(`${ids.length} new jobs`)]);
    expect(requests.filter(({ status }) => status !== 200)).toEqual([]);
  },
);
