// What all of a property's calendars together say about each day on which guests leave.

import type { Checkout } from '@/contract/cleanings/commands';
import { groupBy } from '@/contract/lists';
import { atLocalTime } from '@/contract/time';

import type { Booking } from '../../database/schema/calendars';
import type { PropertyRow } from '../../database/schema/properties';
import { firstIndex, sortedByDay } from './sorted';
import { hasGuests, supportedDays } from './state';

export interface SupportedCheckout {
  checkout: Checkout;
  supporters: Booking[];
}

/**
 * The days on which a booking's guests come to stay the night. Where a Booking.com range goes on past a checkout,
 * its own or another calendar's, the next party comes that day.
 */
function arrivalDays(booking: Booking, checkoutDays: string[]): string[] {
  const { checkIn, checkOut, range } = booking;
  if (!hasGuests(booking) || checkIn === checkOut) return [];
  if (!range) return [checkIn];
  const within = checkoutDays.slice(
    firstIndex(checkoutDays, (day) => day > checkIn),
    firstIndex(checkoutDays, (day) => day >= checkOut),
  );
  return [checkIn, ...within];
}

/** In order of day. Each day's bookings are in a fixed order too, so that a repeated plan comes out the same. */
function byDay(bookings: Booking[], daysOf: (booking: Booking) => string[]): [string, Booking[]][] {
  const pairs = bookings.flatMap((booking) => daysOf(booking).map((day) => ({ day, booking })));
  const ordered = sortedByDay(pairs, ({ day, booking }) => day + booking.id);
  return [...groupBy(ordered, ({ day }) => day)].map(([day, same]) => [
    day,
    same.map(({ booking }) => booking),
  ]);
}

/** What was set by hand wins over what was read. Between calendars, the most does. */
function mostOf(byHand: (number | boolean | null)[], read: (number | boolean | null)[]): number {
  const values = byHand.some((value) => value !== null) ? byHand : read;
  return values.reduce<number>((most, value) => Math.max(most, Number(value)), 0);
}

export function partyOf(bookings: Booking[]): Pick<Checkout, 'guests' | 'pet' | 'baby'> {
  const most = (fact: 'guests' | 'pet' | 'baby'): number =>
    mostOf(
      bookings.map((booking) => booking[`${fact}ByHand`]),
      bookings.map((booking) => booking[fact]),
    );
  return { guests: most('guests') || null, pet: most('pet') > 0, baby: most('baby') > 0 };
}

function statedTimes(bookings: Booking[], day: string, end: 'checkIn' | 'checkOut'): string[] {
  return bookings.flatMap((booking) => (booking[end] === day && booking[`${end}Time`]) || []).sort();
}

export function checkoutsOf(bookings: Booking[], property: PropertyRow): Map<string, SupportedCheckout> {
  const departures = byDay(bookings, supportedDays);
  const checkoutDays = departures.map(([day]) => day);
  const arrivalsOf = (booking: Booking): string[] => arrivalDays(booking, checkoutDays);
  const arrivals = byDay(bookings, arrivalsOf);

  function nextGuestsFrom(checkoutDay: string): Pick<Checkout, 'nextArrival' | 'nextGuests'> {
    const next = arrivals[firstIndex(arrivals, ([day]) => day >= checkoutDay)];
    if (!next) return { nextArrival: null, nextGuests: null };
    const [day, arriving] = next;
    const time = statedTimes(arriving, day, 'checkIn').at(0) ?? property.checkInTime;
    return { nextArrival: atLocalTime(day, time, property.timeZone), nextGuests: partyOf(arriving).guests };
  }

  function checkoutOn(day: string, leaving: Booking[]): Checkout {
    const time = statedTimes(leaving, day, 'checkOut').at(-1) ?? property.checkoutTime;
    const arrived = leaving.flatMap(arrivalsOf).filter((arrival) => arrival < day);
    return {
      checkoutDay: day,
      checkoutAt: atLocalTime(day, time, property.timeZone),
      stayStartDay: arrived.sort().at(-1) ?? null,
      reservationCode: leaving.find(({ reservationCode }) => reservationCode)?.reservationCode ?? null,
      ...partyOf(leaving),
      ...nextGuestsFrom(day),
    };
  }

  return new Map(
    departures.map(([day, supporters]) => [day, { checkout: checkoutOn(day, supporters), supporters }]),
  );
}
