// What becomes of one booking when its calendar lists it, or no longer does.

import { atLocalTime, daysBetween } from '@/contract/time';

import type { Booking, Turnover } from '../../database/schema/calendars';
import type { Entry } from '../reading';
import { hasGuests, isCleaned, needsCleaning, type Setting } from './state';

/** In nights. A longer Booking.com range is a closure. */
export const LONGEST_STAY = 60;

export function kindAtFirstSight({ kind, checkIn, checkOut }: Entry): Booking['kind'] {
  if (kind === 'range') return daysBetween(checkIn, checkOut) > LONGEST_STAY ? 'block' : 'stay';
  return kind === 'cancelled' ? 'stay' : kind;
}

/** An entry as a booking. What people decided about it, and its cleaning, carry over from `known`. */
export function asListed(entry: Entry, known: Pick<Booking, 'id' | 'sourceId'> & Partial<Booking>): Booking {
  return {
    id: known.id,
    sourceId: known.sourceId,
    externalUid: entry.uid,
    kind: kindAtFirstSight(entry),
    range: entry.kind === 'range',
    state: 'listed',
    checkIn: entry.checkIn,
    listedFrom: entry.checkIn,
    checkOut: entry.checkOut,
    checkInTime: entry.checkInTime ?? null,
    checkOutTime: entry.checkOutTime ?? null,
    guests: entry.guests ?? null,
    pet: entry.pet ?? false,
    baby: entry.baby ?? false,
    reservationCode: entry.reservationCode ?? null,
    guestsByHand: known.guestsByHand ?? null,
    petByHand: known.petByHand ?? null,
    babyByHand: known.babyByHand ?? null,
    cleaningByHand: known.cleaningByHand ?? null,
    echo: false,
    uncoveredAt: null,
    turnovers: [],
    cutShortOn: known.cutShortOn ?? null,
    cleaningId: known.cleaningId ?? null,
  };
}

/** Turnovers that have come already happened, whatever becomes of the rest of the range. */
export function asCancelled(booking: Booking, today: string): Booking {
  const turnovers = booking.turnovers.map((each): Turnover =>
    isCleaned(each) && each.day > today ? { ...each, verdict: 'lapsed' } : each,
  );
  return { ...booking, state: 'cancelled', turnovers };
}

/** A range that comes back on the same nights is likely the same stays. */
export function revivedTurnovers({ turnovers }: Booking): Turnover[] {
  return turnovers.map((each) => (each.verdict === 'lapsed' ? { ...each, verdict: 'likely' } : each));
}

/** Platforms drop a stay once it is over, Booking.com just after midnight on checkout day. That cancels nothing. */
export function asUnlisted(booking: Booking, today: string): Booking {
  if (booking.state !== 'listed') return booking;
  return booking.checkOut > today ? asCancelled(booking, today) : { ...booking, state: 'departed' };
}

/** Some blocks shift under a new UID every day. Those that they leave behind would pile up for over a year. */
export function isWorthKeeping({ kind, state, cleaningByHand, cleaningId, turnovers }: Booking): boolean {
  if (kind !== 'block' || state !== 'cancelled') return true;
  return cleaningByHand !== null || cleaningId !== null || turnovers.length > 0;
}

/** Notes the day on which a stay went away with its guests already there, since they may have left a mess. */
export function noteCutShort(before: Booking, after: Booking, { property, now, today }: Setting): Booking {
  // A stay that turns into a block is gone too, but a range does that by fusing with a closure.
  const gone = after.range ? after.state === 'cancelled' : !hasGuests(after);
  if (!gone && after.checkIn <= today && after.checkOut >= today) return { ...after, cutShortOn: null };
  if (!needsCleaning(before) || before.checkIn > today || (before.checkOut < today && !gone)) return after;

  const arrival = atLocalTime(before.checkIn, before.checkInTime ?? property.checkInTime, property.timeZone);
  return arrival <= now ? { ...after, cutShortOn: today } : after;
}
