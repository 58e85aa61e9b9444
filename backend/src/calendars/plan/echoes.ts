// Booking.com closes the nights that other platforms have sold, and lists them like its own stays.

import { HOUR } from '@/contract/time';

import type { Booking, SourceRow, Turnover } from '../../database/schema/calendars';
import { withTurnovers } from './ranges';
import { firstIndex, sortedByDay } from './sorted';
import { type Calendars, hasGuests, needsCleaning, type Setting } from './state';

/** How long Booking.com is given to reopen the nights of a stay that has gone. */
const ECHO_LIFE = 6 * HOUR;

/** Nights in a row on which other calendars have guests. */
interface Run {
  checkIn: string;
  checkOut: string;
}

function runsOf(stays: Booking[]): Run[] {
  const runs: Run[] = [];
  for (const { checkIn, checkOut } of sortedByDay(stays, (stay) => stay.checkIn)) {
    const last = runs.at(-1);
    if (!last || checkIn > last.checkOut) runs.push({ checkIn, checkOut });
    else if (checkOut > last.checkOut) last.checkOut = checkOut;
  }
  return runs;
}

function runsDuring(range: Booking, runs: Run[]): Run[] {
  return runs.slice(
    firstIndex(runs, ({ checkOut }) => checkOut > range.listedFrom),
    firstIndex(runs, ({ checkIn }) => checkIn >= range.checkOut),
  );
}

/**
 * Other calendars know best who comes and goes on the nights that they cover. Where they take over from nights
 * that only the range has, its own guests may be leaving.
 */
function turnoversAmong(range: Booking, runs: Run[]): Turnover[] {
  const handovers = runs
    .filter(({ checkIn }) => needsCleaning(range) && checkIn > range.listedFrom)
    .map(({ checkIn }): Turnover => ({ day: checkIn, verdict: 'possible' }));
  const isCovered = (day: string): boolean => runs.some((run) => run.checkIn < day && day <= run.checkOut);
  const standing = range.turnovers.filter(
    ({ day, verdict }) => verdict === 'confirmed' || day <= range.listedFrom || !isCovered(day),
  );
  return [...handovers, ...standing];
}

function echoOf(range: Booking, runs: Run[], source: SourceRow, now: Date): Booking {
  if (runs.some(({ checkIn, checkOut }) => checkIn <= range.listedFrom && checkOut >= range.checkOut))
    return { ...range, echo: true, uncoveredAt: null };
  if (!range.echo) return range;

  // Only a reading of its own calendar shows that it is still there.
  const uncoveredAt = range.uncoveredAt ?? now;
  const outlived = (source.lastSyncAt?.getTime() ?? 0) - uncoveredAt.getTime() >= ECHO_LIFE;
  return outlived ? { ...range, echo: false, uncoveredAt: null } : { ...range, uncoveredAt };
}

function judgeRanges(source: SourceRow, bookings: Booking[], { now, today }: Setting): Booking[] {
  // A range covers no other, or two Booking.com calendars would each be the echo of the other.
  const others = runsOf(
    bookings.filter((each) => each.sourceId !== source.id && !each.range && hasGuests(each)),
  );
  return bookings
    .filter(({ sourceId }) => sourceId === source.id)
    .map((booking) => {
      if (!isOpenRange(booking, today)) return booking;
      const runs = runsDuring(booking, others);
      const range = echoOf(booking, runs, source, now);
      return withTurnovers(range, turnoversAmong(range, runs));
    });
}

function isOpenRange({ range, kind, state, checkOut }: Booking, today: string): boolean {
  return range && kind === 'stay' && state === 'listed' && checkOut >= today;
}

/** Marks as echoes the ranges whose nights other calendars' stays all cover. One that outlives them is a stay. */
export function markEchoes(calendars: Calendars, setting: Setting): Calendars {
  const bookings = calendars.sources.flatMap((source) => judgeRanges(source, calendars.bookings, setting));
  const lingering = bookings.filter((booking) => booking.uncoveredAt && isOpenRange(booking, setting.today));
  // Time alone changes what such a calendar means, so its polls may not be skipped as unchanged.
  const watched = new Set(lingering.map(({ sourceId }) => sourceId));
  const sources = calendars.sources.map((each) => (watched.has(each.id) ? { ...each, digest: null } : each));
  return { sources, bookings };
}
