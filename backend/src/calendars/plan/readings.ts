// What a reading does to its source: a failed fetch changes no booking, and nor does a suddenly empty calendar.

import type { SyncError } from '@/contract/calendars/shapes';

import type { Booking, SourceRow } from '../../database/schema/calendars';
import { nextPollAt } from '../poll-times';
import type { Reading } from '../reading';
import { followContents } from './contents';
import { type Calendars, hasGuests, isCleaned, type Setting } from './state';

export const HEALTHY = { lastError: null, failingSince: null, failureTold: false, emptiness: null } as const;

function failing(source: SourceRow, lastError: SyncError, { now }: Setting): SourceRow {
  return { ...source, lastError, failingSince: source.failingSince ?? now, digest: null };
}

/** A fused range is several stays, and a closure may have swallowed some. */
function staysIn(booking: Booking, today: string): number {
  const fused = booking.turnovers.filter((each) => isCleaned(each) && each.day > today);
  return Number(hasGuests(booking)) + fused.length;
}

/** Whether too much would go at once for an empty calendar to be believed. A lone stay not yet begun can go. */
function isTooMuchToLose(source: SourceRow, bookings: Booking[], today: string): boolean {
  const ahead = bookings.filter(({ state, checkOut }) => state === 'listed' && checkOut > today);
  const stays = ahead.reduce((sum, booking) => sum + staysIn(booking, today), 0);
  if (stays === 0) return false;
  // The echo of a stay that still stands has no reason to vanish.
  const echoes = ahead.filter((booking) => booking.echo && !booking.uncoveredAt && !hasGuests(booking));
  return (
    source.emptiness !== null ||
    stays + echoes.length >= 2 ||
    ahead.some((booking) => booking.checkIn < today && staysIn(booking, today) > 0)
  );
}

function follow(
  stored: SourceRow,
  bookings: Booking[],
  reading: Reading,
  setting: Setting,
): [SourceRow, Booking[]] {
  const retryAt = ('error' in reading && reading.retryAt) || null;
  const source = {
    ...stored,
    retryAt,
    lastFetchAt: reading.fetchedAt,
    nextPollAt: nextPollAt(stored.pollMinute, setting.now),
  };
  if ('error' in reading) return [failing(source, reading.error, setting), bookings];

  const { entries, unreadableUids = [], digest = null } = reading;
  if (entries.length + unreadableUids.length === 0 && isTooMuchToLose(source, bookings, setting.today)) {
    const emptiness = source.emptiness === 'seen' ? 'asked' : (source.emptiness ?? 'seen');
    return [failing({ ...source, emptiness }, 'suddenlyEmpty', setting), bookings];
  }
  return [
    { ...source, ...HEALTHY, lastSyncAt: reading.fetchedAt, digest, unreadable: unreadableUids.length },
    followContents(source.id, bookings, reading, setting),
  ];
}

/** Changes one source and its bookings, and leaves the property's others alone. */
export function reviseSource(
  calendars: Calendars,
  sourceId: string,
  revise: (source: SourceRow, bookings: Booking[]) => [SourceRow, Booking[]],
): Calendars {
  const stored = calendars.sources.find(({ id }) => id === sourceId);
  if (!stored) return calendars;
  const isOwn = (booking: Booking): boolean => booking.sourceId === sourceId;
  const [source, bookings] = revise(stored, calendars.bookings.filter(isOwn));
  return {
    sources: calendars.sources.map((each) => (each === stored ? source : each)),
    bookings: calendars.bookings.filter((booking) => !isOwn(booking)).concat(bookings),
  };
}

function isOvertaken(reading: Reading, { fingerprint, lastFetchAt }: SourceRow): boolean {
  return reading.fingerprint !== fingerprint || (lastFetchAt !== null && reading.fetchedAt < lastFetchAt);
}

export function takeReading(calendars: Calendars, reading: Reading, setting: Setting): Calendars {
  return reviseSource(calendars, reading.sourceId, (source, bookings) =>
    isOvertaken(reading, source) ? [source, bookings] : follow(source, bookings, reading, setting),
  );
}
