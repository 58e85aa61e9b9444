// What people decide about calendars, as revisions for the planner.

import type { EntryChanges } from '@/contract/calendars/shapes';

import type { Booking } from '../../database/schema/calendars';
import { asUnlisted, noteCutShort } from './booking';
import type { Revision } from './plan';
import type { Question } from './questions';
import { withTurnovers } from './ranges';
import { HEALTHY, reviseSource } from './readings';

function reviseBookings(
  applies: (booking: Booking) => boolean,
  revise: (booking: Booking) => Booking,
): Revision {
  return ({ sources, bookings }) => ({
    sources,
    bookings: bookings.map((booking) => (applies(booking) ? revise(booking) : booking)),
  });
}

export function withChanges(bookingId: string, changes: EntryChanges): Revision {
  return reviseBookings(
    ({ id }) => id === bookingId,
    (booking) => ({
      ...booking,
      guestsByHand: changes.guests ?? booking.guestsByHand,
      petByHand: changes.pet ?? booking.petByHand,
      babyByHand: changes.baby ?? booking.babyByHand,
      cleaningByHand: changes.needsCleaning ?? booking.cleaningByHand,
    }),
  );
}

/** The source's stays are not cancelled, only no longer seen. So Booking.com's echoes of them take over at once. */
export function withoutSource(sourceId: string): Revision {
  return ({ sources, bookings }, { today }) => ({
    sources,
    bookings: bookings.map((booking) => {
      if (booking.sourceId === sourceId) return asUnlisted(booking, today);
      return booking.checkOut > today && !booking.uncoveredAt ? { ...booking, echo: false } : booking;
    }),
  });
}

function believingEmpty(sourceId: string): Revision {
  return (calendars, setting) =>
    reviseSource(calendars, sourceId, (source, bookings) => [
      { ...source, ...HEALTHY, lastSyncAt: source.lastFetchAt },
      bookings.map((booking) => noteCutShort(booking, asUnlisted(booking, setting.today), setting)),
    ]);
}

function doubtingEmpty(sourceId: string): Revision {
  return (calendars) =>
    reviseSource(calendars, sourceId, (source, bookings) => [{ ...source, emptiness: 'kept' }, bookings]);
}

export function withAnswer({ kind, sourceId, bookingId, day }: Question, needsCleaning: boolean): Revision {
  if (kind === 'emptyCalendar') return needsCleaning ? doubtingEmpty(sourceId) : believingEmpty(sourceId);
  if (kind === 'leftEarly') {
    return reviseBookings(
      ({ cutShortOn }) => cutShortOn === day,
      (booking) => ({ ...booking, cutShortOn: null }),
    );
  }
  return reviseBookings(
    ({ id }) => id === bookingId,
    (range) =>
      withTurnovers(range, [...range.turnovers, { day, verdict: needsCleaning ? 'confirmed' : 'dismissed' }]),
  );
}
