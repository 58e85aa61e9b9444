import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { type Vendor, VENDORS } from '@/contract/management/shapes';
import { MINUTE } from '@/contract/time';
import type { StandInBooking } from '@/dev/vendors/account';

import { dayNumber, march } from '../../support/calendars';
import { flat, reserved, upTo } from '../../support/management';
import { accountsForFile, CANCELLED, isBookingList, isLaterPage, isLookUp } from './support';

const { backend, importedFrom, watch } = await accountsForFile();

const each = (statuses: string) => statuses.split(',').map((status) => ({ status }));
const SHOWN_AS: Record<Vendor, Record<string, Partial<StandInBooking>[]>> = {
  hostaway: {
    stay: each('new,modified,ownerStay,someNewStatus'),
    tentative: each('pending,unconfirmed,awaitingPayment,awaitingGuestVerification'),
    nothing: [
      ...each('cancelled,declined,expired,unknown,inquiry'),
      ...each('inquiryPreapproved,inquiryDenied,inquiryTimedout,inquiryNotPossible'),
      { raw: { isDatesUnspecified: 1 } },
    ],
  },
  beds24: {
    stay: each('confirmed,new'),
    tentative: each('request'),
    block: each('black'),
    nothing: each('inquiry,cancelled'),
  },
  smoobu: {
    stay: each('reservation,modification of booking'),
    block: [{ status: 'modification of booking', raw: { 'is-blocked-booking': true } }],
    nothing: [{ status: 'cancellation' }, { status: 'cancellation', raw: { 'is-blocked-booking': true } }],
  },
};

/** Three pages of one-night stays, which end on days 2 to 251. */
const manyStays = () => upTo(250).map((id) => reserved(id, id, id + 1));

describe.each(VENDORS)('%s', (vendor) => {
  test('every status is shown as what it is, and only stays get a cleaning', async () => {
    const rows = Object.entries(SHOWN_AS[vendor])
      .flatMap(([kind, all]) => all.map((given) => ({ kind, given })))
      .map((row, index) => ({ ...row, day: index + 3 }));
    const host = await importedFrom(vendor, {
      bookings: rows.map(({ day, given }) => reserved(day, day - 1, day, given)),
    });
    const params = { propertyId: (await host.propertyOf('Flat 1')).id };
    const { entries } = await host.owner.call(calls.getCalendarMonth, {
      params,
      query: { month: '2027-03' },
    });
    expect(entries.map(({ kind, checkOut }) => [kind, dayNumber(checkOut)])).toEqual(
      rows.filter(({ kind }) => kind !== 'nothing').map(({ kind, day }) => [kind, day]),
    );
    expect(await host.days()).toEqual(rows.filter(({ kind }) => kind === 'stay').map(({ day }) => day));
  });

  test('the half-hourly poll follows a change, a cancellation and a deletion, and a repeat does nothing', async () => {
    const host = await importedFrom(vendor, {
      bookings: [reserved(1, -3, 4), reserved(2, 5, 10), reserved(3, 12, 14)],
    });
    const [underWay] = await host.live();
    host.account.bookings.pop();
    host.change(1, { checkOut: march(5) });
    host.change(2, { status: CANCELLED[vendor] });
    backend.clock.advance(30 * MINUTE);
    await backend.sweep();
    expect(await host.live()).toMatchObject([{ id: underWay.id, day: march(5) }]);

    const before = await host.all();
    await host.sync();
    expect(await host.all()).toEqual(before);
    expect(host.texts()).toHaveLength(2);
  });

  test('stays moved to another listing, or out of the dates that are read, take their cleanings along', async () => {
    const host = await importedFrom(vendor, {
      listings: [flat(1), flat(2)],
      bookings: [
        reserved(1, 5, 10),
        reserved(2, 12, 14),
        reserved(3, 15, 18, { listingId: 2 }),
        reserved(4, 20, 23, { listingId: 2 }),
      ],
    });
    host.change(1, { listingId: 2 });
    host.change(2, { listingId: 2 });
    host.change(3, { checkIn: march(1500), checkOut: march(1503) });
    host.change(4, { checkIn: march(-60), checkOut: march(-57) });
    await host.sync();
    expect([await host.days('Flat 1'), await host.days('Flat 2'), await host.errors()]).toEqual([
      [],
      [10, 14, 1503],
      [],
    ]);
  });

  test('a booking that slips between pages is looked up, and keeps its cleaning', async () => {
    const host = await importedFrom(vendor, { bookings: manyStays() });
    const before = await host.all();
    const unread = [20];
    const requests = watch((asked) => {
      if (isLaterPage(asked)) unread.splice(0).forEach((id) => host.change(id, {}));
    });
    await host.sync();
    expect(requests.filter(isLookUp)).not.toEqual([]);
    expect([await host.all(), await host.errors()]).toEqual([before, []]);
  });

  test('a read that fails part-way changes nothing', async () => {
    const host = await importedFrom(vendor, { bookings: manyStays() });
    const before = await host.all();
    host.account.bookings.splice(5, 1);
    host.change(2, { status: CANCELLED[vendor] });
    for (const [fails, answer, error] of [
      [isLaterPage, { status: 500 }, 'down'],
      [isLaterPage, { body: '{"status":"success","resu' }, 'damaged'],
      [isLookUp, { status: 404, body: '<h1>Not found</h1>' }, 'down'],
    ] as const) {
      watch((asked) => fails(asked) && answer);
      await host.sync();
      expect([await host.errors(), await host.all()]).toEqual([[error], before]);
    }
    watch();
    await host.sync();
    expect(await host.days()).toHaveLength(248);
  });

  test('a listing that vanishes, or loses all its bookings without a word, keeps its cleanings', async () => {
    const host = await importedFrom(vendor, {
      listings: [flat(1), flat(2)],
      bookings: [reserved(1, 5, 10), reserved(2, 12, 14), reserved(3, 15, 18, { listingId: 2 })],
    });
    Object.assign(host.account, { listings: [flat(1), flat(3)], bookings: [] });
    await host.sync();
    expect([await host.errors(), await host.days()]).toEqual([
      ['suddenlyEmpty', 'listingGone'],
      [10, 14, 18],
    ]);
    expect((await host.view()).listings.at(-1)).toMatchObject({ name: 'Flat 3', link: null });
  });

  test('a booking with unreadable dates stays as it was, and so does one deleted on checkout day', async () => {
    const host = await importedFrom(vendor, { bookings: [reserved(1, -2, 1), reserved(2, 5, 10)] });
    host.account.bookings = [reserved(2, 5, 10, { checkIn: '0000-00-00' }), reserved(3, 12, 14)];
    await host.sync();
    expect(await host.days()).toEqual([1, 10, 14]);
  });
});

test('trouble with one listing’s look-up, or with another’s details, holds back no other listing', async () => {
  const host = await importedFrom('smoobu', { listings: [flat(1), flat(2)], bookings: [reserved(1, 5, 10)] });
  host.account.listings.push(flat(3));
  host.account.bookings = [reserved(2, 12, 14, { listingId: 2 })];
  watch((asked) => (isLookUp(asked) || asked.path.endsWith('/3')) && { status: 500 });
  await host.sync();
  expect([await host.errors(), await host.days()]).toEqual([['down'], [10, 14]]);
  await expect(host.importAll()).rejects.toMatchObject({ code: 'management.noAnswer' });
});

test('more missing bookings than a poll has time to look up are all kept', async () => {
  const host = await importedFrom('hostaway', {
    listings: [flat(1), flat(2)],
    bookings: upTo(320).map((id) => reserved(id, 5, 10, { listingId: 1 + (id % 2) })),
  });
  const requests = watch((asked) => isBookingList(asked) && { body: { status: 'success', result: [] } });
  await host.sync();
  expect([requests.filter(isLookUp).length, await host.days(), await host.errors()]).toEqual([
    160,
    [10, 10],
    [],
  ]);
});

test.each([
  [
    'hostaway',
    { checkOutTime: 12, pets: 1, infants: 1 },
    { checkInTime: 18 },
    { start: '12:00', end: '18:00', pet: true, baby: true },
  ],
  ['smoobu', { 'check-out': '09:30' }, { 'check-in': '14:00' }, { start: '09:30', end: '14:00', pet: false }],
  ['beds24', {}, { arrivalTime: '17:30' }, { start: '10:00', end: '17:30', baby: false }],
  ['beds24', {}, { arrivalTime: '3:00' }, { start: '10:00', end: '15:00' }],
] as const)(
  '%s gives guests and stated times: %o, then %o',
  async (vendor, leaving, arriving, { start, end, ...flags }) => {
    const host = await importedFrom(vendor, {
      bookings: [
        reserved(1, 5, 10, { adults: 2, children: 1, raw: leaving }),
        reserved(2, 10, 12, { raw: arriving }),
      ],
    });
    expect(await host.live()).toMatchObject([
      {
        guests: 3,
        scheduledStart: new Date(`${march(10)}T${start}Z`),
        windowEnd: new Date(`${march(10)}T${end}Z`),
        ...flags,
      },
      { guests: 5, guestsEstimated: true },
    ]);
  },
);
