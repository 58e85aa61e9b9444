import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { bookings } from '@/backend/src/database/schema/calendars';

import { booked, closed, march } from '../../support/calendars';
import { rentalsForFile } from './support';

const { backend, rentalWith } = await rentalsForFile();

describe('stay or closure', () => {
  test('a range is a stay up to 60 nights, and stays what it was when first seen', async () => {
    const rental = await rentalWith({ booking: [closed(1, 62), closed(70, 130)] });
    expect(await rental.days()).toEqual([130]);
    rental.at(20);
    await rental.sync({ booking: [closed(20, 62), closed(70, 135)] });
    await rental.answer(false);
    expect(await rental.days()).toEqual([135]);
  });

  test('a stay that fuses with the rolling closure keeps its cleaning, and the closure gets none', async () => {
    const rental = await rentalWith({ booking: [closed(10, 14), closed(16, 548)] });
    await rental.sync({ booking: [closed(10, 548)] });
    rental.at(2);
    await rental.sync({ booking: [closed(10, 549)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[14], ['sameGuests 14']]);
    await rental.sync({ booking: [closed(10, 14), closed(16, 549)] });
    expect((await rental.month()).entries).toMatchObject([{ kind: 'stay' }, { kind: 'block' }]);
    expect(await rental.news()).toEqual([]);
  });

  test('the end of the bookable calendar is known by its growing, however short it begins', async () => {
    const rental = await rentalWith({ booking: [closed(547, 548)] });
    rental.at(2);
    await rental.sync({ booking: [closed(547, 549)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[], []]);
  });

  test('nights that a closure gains may be a stay, so the organiser is asked', async () => {
    const rental = await rentalWith({ booking: [closed(10, 14)] });
    await rental.change(14, { needsCleaning: false });
    await rental.sync({ booking: [closed(10, 18)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[], ['hiddenCheckout 18']]);
    await rental.answer(true);
    await rental.sync({ booking: [closed(10, 18)] });
    expect(await rental.days()).toEqual([18]);
  });

  test('what is left when most of a closure is opened may be a stay, so the organiser is asked', async () => {
    const rental = await rentalWith({ booking: [closed(10, 100)] });
    await rental.sync({ booking: [closed(10, 14)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[], ['hiddenCheckout 14']]);
    await rental.answer(true);
    await rental.sync({ booking: [closed(10, 14)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[14], []]);
  });

  test('a closure that rolls at both ends leaves nothing behind', async () => {
    const rental = await rentalWith({ booking: [closed(100, 548)] });
    rental.at(2);
    await rental.sync({ booking: [closed(101, 549)] });
    expect(await backend.ctx.db.$count(bookings, eq(bookings.sourceId, rental.calendarIds.booking))).toBe(1);
  });

  test('a stay that is cut at both ends in one poll takes its cleaning along', async () => {
    const rental = await rentalWith({ booking: [closed(5, 12)] });
    rental.at(7);
    await rental.sync({ booking: [closed(7, 10)] });
    expect([await rental.days(), await rental.news(), await rental.questions()]).toEqual([
      [10],
      ['moved'],
      [],
    ]);
  });

  test('a stay booked where a closure was lifted is a stay', async () => {
    const rental = await rentalWith({ booking: [closed(10, 100)] });
    await rental.sync({ booking: [] });
    await rental.sync({ booking: [closed(10, 14)] });
    expect(await rental.days()).toEqual([14]);
  });
});

describe('echoes', () => {
  test('a range that other calendars cover supports nothing, whichever is read first', async () => {
    const rental = await rentalWith({ booking: [closed(5, 11)] });
    await rental.sync({ airbnb: [booked('a', 4, 8)], vrbo: [booked('b', 8, 12)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[8, 12], []]);
  });

  test('a lingering echo does not hold a cleaning back from moving', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 4, 8)], booking: [closed(4, 8)] });
    const [{ id }] = await rental.live();
    await rental.sync({ airbnb: [booked('a', 4, 6)], booking: [closed(4, 8)] });
    expect(await rental.all()).toMatchObject([{ id, day: march(6) }]);
  });

  test('one that outlives its stay by six hours is a stay, though its feed never changed', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 4, 8)], booking: [closed(4, 8)] });
    await rental.sync({ airbnb: [] });
    rental.at(1, '14:29');
    await backend.sweep();
    expect(await rental.days()).toEqual([]);
    rental.at(1, '15:00');
    await backend.sweep();
    expect(await rental.all()).toMatchObject([{ day: march(8), status: 'pending' }]);
  });

  test('it has not outlived anything while its own feed fails', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 4, 8)], booking: [closed(4, 8)] });
    await rental.sync({ airbnb: [] });
    rental.at(2);
    await rental.sync({ airbnb: [], booking: 503 });
    expect(await rental.days()).toEqual([]);
  });

  test('own guests who fuse with an echo get their cleaning at once, and keep it on checkout morning', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 6, 9)], booking: [closed(6, 9)] });
    await rental.sync({ booking: [closed(3, 9)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[6, 9], []]);
    rental.at(6, '00:15');
    await rental.sync({ booking: [closed(6, 9)] });
    expect(await rental.days()).toEqual([6, 9]);
  });

  test('own guests who follow an echo arrive as its guests leave', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 6, 9)], booking: [closed(6, 9)] });
    await rental.sync({ booking: [closed(6, 12)] });
    expect(await rental.live()).toMatchObject([
      { windowEnd: new Date('2027-03-09T16:00Z') },
      { stayStartDay: march(9) },
    ]);
  });

  test('a range first seen running into another calendar’s stay is asked about', async () => {
    const rental = await rentalWith({ airbnb: [booked('a', 6, 9)], booking: [closed(3, 9)] });
    expect(await rental.questions()).toEqual(['hiddenCheckout 6']);
    await rental.answer(true);
    expect(await rental.days()).toEqual([6, 9]);
  });

  test('two Booking.com calendars are not each other’s echo', async () => {
    const rental = await rentalWith({ booking: [closed(4, 8)], 'second-booking': [closed(4, 8)] });
    expect(await rental.days()).toEqual([8]);
  });
});

describe('hidden turnovers', () => {
  test.each([
    ['grows at its end', [closed(5, 8)], [8]],
    ['grows at its start', [closed(8, 12)], [8]],
    ['grows at both ends', [closed(7, 9)], [7, 9]],
    ['fuses with the next', [closed(5, 8), closed(8, 12)], [8]],
    ['fuses across a gap', [closed(5, 7), closed(9, 12)], [7, 9]],
  ])('a stay that %s has a cleaning and a question at each old boundary', async (_, before, boundaries) => {
    const rental = await rentalWith({ booking: before });
    await rental.sync({ booking: [closed(5, 12)] });
    expect(await rental.days()).toEqual([...boundaries, 12]);
    expect(await rental.questions()).toEqual(boundaries.map((day) => `sameGuests ${day}`));
    expect(await rental.all()).toEqual(await rental.live());
    expect(await rental.news(rental.owner)).toEqual(['sameGuests']);
  });

  async function grown() {
    const rental = await rentalWith({ booking: [closed(5, 8)] });
    await rental.sync({ booking: [closed(5, 12)] });
    return rental;
  }

  test('“same guests” cancels that cleaning for good', async () => {
    const rental = await grown();
    await rental.answer(false);
    rental.at(6);
    await rental.sync({ booking: [closed(6, 12)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[12], []]);
  });

  test('“new guests” keeps it, with its window ending as they arrive, through every night’s new UID', async () => {
    const rental = await grown();
    await rental.answer(true);
    for (const today of [6, 7, 8, 9]) {
      rental.at(today, '00:15');
      await rental.sync({ booking: [closed(today, 12)] });
    }
    expect(await rental.live()).toMatchObject([
      { windowEnd: new Date('2027-03-08T16:00Z') },
      { stayStartDay: march(8) },
    ]);
  });

  test('a stay that is cut at the start and grows at the end in one poll is still known', async () => {
    const rental = await rentalWith({ booking: [closed(5, 8)] });
    rental.at(7);
    await rental.sync({ booking: [closed(7, 12)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[8, 12], ['sameGuests 8']]);
  });

  test.each([
    ['later', closed(5, 8), 8],
    ['earlier', closed(8, 12), 12],
  ])('when the %s guests cancel, only the others’ cleaning is left', async (_, range, day) => {
    const rental = await grown();
    await rental.sync({ booking: [range] });
    expect([await rental.days(), await rental.questions()]).toEqual([[day], []]);
  });

  test('a fused range that goes and returns has all its cleanings back', async () => {
    const rental = await grown();
    await rental.sync({ booking: [closed(100, 548)] });
    expect(await rental.days()).toEqual([]);
    await rental.sync({ booking: [closed(5, 12)] });
    expect([await rental.days(), await rental.questions()]).toEqual([[8, 12], ['sameGuests 8']]);
  });

  test('stays within a closure count when the calendar is suddenly empty', async () => {
    const rental = await rentalWith({ booking: [closed(5, 8), closed(8, 12), closed(14, 548)] });
    await rental.sync({ booking: [closed(5, 548)] });
    await rental.sync({ booking: [] });
    expect([await rental.days(), await rental.errors()]).toEqual([[8, 12], ['suddenlyEmpty']]);
  });

  test('a range that splits hands its turnovers on, and today’s stays whoever cancels', async () => {
    const rental = await rentalWith({ booking: [closed(2, 5), closed(5, 8), closed(8, 11), closed(11, 14)] });
    await rental.sync({ booking: [closed(2, 14)] });
    await rental.news(rental.owner);
    await rental.sync({ booking: [closed(2, 5), closed(8, 14)] });
    expect([await rental.days(), await rental.news(rental.owner)]).toEqual([[5, 11, 14], []]);

    await rental.sync({ booking: [closed(2, 14)] });
    rental.at(5);
    await rental.sync({ booking: [closed(8, 14)] });
    expect(await rental.days()).toEqual([5, 11, 14]);
  });
});
