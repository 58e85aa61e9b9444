// Booking.com lists only which nights are closed. It fuses stays that touch, and cuts off the nights gone by.
// So when a range grows or fuses, a change of guests may hide at an old boundary.

import { daysBetween } from '@/contract/time';

import type { Booking, Turnover } from '../../database/schema/calendars';
import type { Entry } from '../reading';
import { LONGEST_STAY } from './booking';
import { firstIndex, sortedByDay } from './sorted';
import { isCleaned } from './state';

/** Guests can book about 16 months ahead. A range that grows beyond that is the end of the bookable calendar. */
const BOOKABLE_DAYS = 490;

/** What a calendar knew of a range before this reading. */
interface Past {
  /** The booking that it continues. */
  known: Booking;
  /** The ranges that it now spans, in order. `known` is among them unless it has shrunk or moved. */
  parts: Booking[];
  /** Those of all the calendar's ranges, since a range may have split from another. */
  turnovers: Turnover[];
}

/** The ranges, given in order of checkout, whose remaining nights all lie within an entry. */
export function rangesWithin(entry: Entry, ranges: Booking[], today: string): Booking[] {
  const endingAfter = (day: string): number => firstIndex(ranges, ({ checkOut }) => checkOut > day);
  return ranges
    .slice(endingAfter(entry.checkIn), endingAfter(entry.checkOut))
    .filter(({ listedFrom }) => entry.checkIn <= listedFrom || entry.checkIn <= today);
}

function isClosure({ cleaningByHand, kind }: Booking): boolean {
  return !(cleaningByHand ?? kind === 'stay');
}

/** A range stays what it was when first seen, unless it fuses with a closure or comes apart from one. */
function natureOf(range: Booking, past: Past, today: string): Pick<Booking, 'kind' | 'cleaningByHand'> {
  const { known, parts } = past;
  const cameApart =
    isClosure(known) &&
    !parts.includes(known) &&
    range.kind === 'stay' &&
    known.turnovers.some((turnover) => turnover.day === range.checkOut && isCleaned(turnover));
  if (cameApart) return { kind: 'stay', cleaningByHand: null };

  const rolling = range.checkOut > known.checkOut && daysBetween(today, range.checkOut) > BOOKABLE_DAYS;
  const closed = rolling || [known, ...parts].some(({ kind }) => kind === 'block');
  return { kind: closed ? 'block' : 'stay', cleaningByHand: (parts.at(-1) ?? known).cleaningByHand };
}

/** Where the stays that a range now spans used to begin and end. */
function oldBoundaries(range: Booking, parts: Booking[]): string[] {
  const stays = parts.filter((part) => !isClosure(part));
  const checkouts = stays.map(({ checkOut }) => checkOut);
  // Beside a closure, the nights before a stay are closed ones, and nobody leaves as it begins.
  const onlyStays = stays.length === parts.length && !isClosure(range);
  return onlyStays ? [...checkouts, ...stays.map(({ checkIn }) => checkIn)] : checkouts;
}

/** Where guests would leave, if the nights that a closure has gained are theirs. Closures creep on a night a day. */
function checkoutsBesideClosure(range: Booking, parts: Booking[]): string[] {
  const [first, last] = [parts.at(0), parts.at(-1)];
  if (!isClosure(range) || !first || !last) return [];
  const before = daysBetween(range.checkIn, first.checkIn);
  const behind = daysBetween(last.checkOut, range.checkOut);
  return [
    ...(before > 0 && before <= LONGEST_STAY ? [first.checkIn] : []),
    ...(behind > 1 && behind <= LONGEST_STAY ? [range.checkOut] : []),
  ];
}

/** When a closure is opened but for a few nights, those may be a stay that was fused with it from the start. */
function checkoutsLeftOfClosure(listed: Booking, { known, parts }: Past): string[] {
  return known.kind === 'block' && listed.kind === 'stay' && !parts.includes(known) ? [listed.checkOut] : [];
}

/** A closure has no cleaning of its own, so a turnover can lie at its very end. */
export function turnoversWithin(range: Booking, turnovers: Turnover[]): Turnover[] {
  return turnovers.filter(
    ({ day }) =>
      day > range.checkIn && (day < range.checkOut || (day === range.checkOut && isClosure(range))),
  );
}

/** Of several for one day, the last counts. */
export function withTurnovers(range: Booking, turnovers: Turnover[]): Booking {
  const oneADay = new Map(turnovers.map((turnover) => [turnover.day, turnover]));
  return { ...range, turnovers: sortedByDay([...oneADay.values()], ({ day }) => day) };
}

/** A range as it is listed now, with what its past says about it. */
export function followRange(listed: Booking, past: Past, today: string): Booking {
  const { known, parts } = past;
  const arrivals = [listed, known, ...parts].map(({ checkIn }) => checkIn);
  const [checkIn = listed.checkIn] = listed.checkIn <= today ? arrivals.sort() : [];
  // Nights that an echo has gained were never another calendar's.
  const grown = listed.checkIn < known.checkIn || listed.checkOut > known.checkOut;
  const { echo, uncoveredAt } = grown ? listed : known;
  const range = { ...listed, checkIn, echo, uncoveredAt, ...natureOf(listed, past, today) };

  const hidden = [...checkoutsBesideClosure(range, parts), ...checkoutsLeftOfClosure(listed, past)];
  const found: Turnover[] = [
    ...hidden.map((day) => ({ day, verdict: 'possible' as const })),
    ...oldBoundaries(range, parts).map((day) => ({ day, verdict: 'likely' as const })),
  ];
  const bookable = found.filter(({ day }) => daysBetween(today, day) <= BOOKABLE_DAYS);
  const happened = known.turnovers.filter(({ day }) => day <= today && day < range.checkOut);
  return withTurnovers(range, [...turnoversWithin(range, [...bookable, ...past.turnovers]), ...happened]);
}
