// Which stored booking an entry is: by its UID, or else by checkout day and then check-in day within its kind.

import { groupBy } from '@/contract/lists';

import type { Booking } from '../../database/schema/calendars';
import type { Entry } from '../reading';
import { kindAtFirstSight } from './booking';

/** What entries and bookings are compared by. */
interface Marks extends Pick<Booking, 'kind' | 'range' | 'checkIn' | 'checkOut'> {
  uid: string;
  cancelled: boolean;
  /** Some writers give many events one UID, which alone then tells nothing. */
  uidShared: boolean;
}

/** Booking.com makes its UID from the first night, so a later guest can get that of a cancelled range. */
function ownsUid({ range, cancelled }: Marks): boolean {
  return !(range && cancelled);
}

/** Its check-in day is as good as today's, since Booking.com cuts off the nights gone by. */
function isRangeUnderWay({ range, cancelled, checkIn, checkOut }: Marks, today: string): boolean {
  return range && !cancelled && checkIn <= today && checkOut > today;
}

/** Tried in order on whatever is still unmatched. Those with the same key are the same, and false is no key. */
const KEYS: ((marks: Marks, today: string) => string | false)[] = [
  (marks) => marks.uid + marks.checkOut,
  (marks) => ownsUid(marks) && marks.uid + marks.checkIn,
  (marks) => ownsUid(marks) && !marks.uidShared && marks.uid,
  // A closure that has been cut down to the length of a stay is still that closure.
  (marks) => !marks.cancelled && marks.range && marks.checkOut,
  (marks) => !marks.cancelled && marks.kind + marks.checkOut,
  (marks) => !marks.cancelled && marks.kind + marks.checkIn,
  (marks, today) => isRangeUnderWay(marks, today) && marks.kind,
];

function sharedUids(uids: string[]): string[] {
  return [...groupBy(uids, (uid) => uid)].flatMap(([uid, uses]) => (uses.length > 1 ? uid : []));
}

/**
 * A stay that has run its course does not turn into a block or a later stay, whatever takes over its UID.
 * Only its own reservation code shows that it has been put off.
 */
function isOverFor(entry: Entry, booking: Booking, today: string): boolean {
  if (booking.kind !== 'stay' || booking.checkOut > today) return false;
  if (entry.kind === 'block') return true;
  if (entry.reservationCode && entry.reservationCode === booking.reservationCode) return false;
  return entry.checkIn >= booking.checkOut && entry.checkOut > booking.checkOut;
}

export function matchEntries(entries: Entry[], bookings: Booking[], today: string): Map<Entry, Booking> {
  const listed = bookings.filter(({ state }) => state === 'listed');
  const shared = new Set([
    ...sharedUids(entries.map(({ uid }) => uid)),
    ...sharedUids(listed.map(({ externalUid }) => externalUid)),
  ]);
  const marksOfEntry = (entry: Entry): Marks => ({
    ...entry,
    kind: kindAtFirstSight(entry),
    range: entry.kind === 'range',
    cancelled: entry.kind === 'cancelled',
    uidShared: shared.has(entry.uid),
  });
  const marksOfBooking = (booking: Booking): Marks => ({
    ...booking,
    uid: booking.externalUid,
    checkIn: booking.listedFrom,
    cancelled: booking.state === 'cancelled',
    uidShared: shared.has(booking.externalUid),
  });

  const matches = new Map<Entry, Booking>();
  const free = new Set([...listed, ...bookings]);
  for (const keyOf of KEYS) {
    if (free.size === 0) break;
    const candidates = groupBy(free, (booking) => keyOf(marksOfBooking(booking), today));
    for (const entry of entries.filter((each) => !matches.has(each))) {
      const key = keyOf(marksOfEntry(entry), today);
      const match =
        key && candidates.get(key)?.find((each) => free.has(each) && !isOverFor(entry, each, today));
      if (!match) continue;
      matches.set(entry, match);
      free.delete(match);
    }
  }
  return matches;
}
