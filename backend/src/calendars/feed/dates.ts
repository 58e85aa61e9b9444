import { atLocalTime, DAY, HOUR, localDateTime, MINUTE } from '@/contract/time';

import type { Entry } from '../reading';
import { type Component, type Line, lineOf } from './components';
import type { FindZone } from './zones';

/** What it takes to read a calendar's dates as a property's. */
export interface Place {
  timeZone: string;
  today: string;
  findZone: FindZone;
}

/** A date or a time as written. */
export interface Stamp {
  /** What the clock shows, in milliseconds as if that were UTC. A date is its midnight. */
  onClock: number;
  /** None for a date or a floating time, which are the property's already. */
  zone: string | undefined;
}

export interface Span {
  start: Stamp;
  end: Stamp;
}

const STAMP =
  /^((?:19|2\d)\d\d)-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/i;
const DURATION =
  /^\+?P(?=.)(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$/i;
const DURATION_UNITS = [7 * DAY, DAY, HOUR, MINUTE, 1000];

export function readStamp({ parameters, value }: Line, { findZone }: Place): Stamp | undefined {
  const [, year, month, day, hour, minute, offset] = STAMP.exec(value) ?? [];
  const midnight = Date.parse(`${year}-${month}-${day}T00:00Z`);
  const onClock = hour ? Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) : midnight;
  // Date.parse rolls 30 February over into March.
  if (Number.isNaN(onClock) || new Date(midnight).getUTCDate() !== Number(day)) return undefined;

  if (!hour || /VALUE=DATE(;|$)/i.test(parameters)) return { onClock: midnight, zone: undefined };
  if (offset) return { onClock, zone: /z/i.test(offset) ? 'UTC' : offset };
  const [, quoted, bare] = /;TZID=(?:"([^"]+)"|([^;]+))/i.exec(parameters) ?? [];
  const tzid = quoted ?? bare;
  return { onClock, zone: tzid && findZone(tzid) };
}

export function later(stamp: Stamp, milliseconds: number): Stamp {
  return { ...stamp, onClock: stamp.onClock + milliseconds };
}

function readEnd(event: Component, start: Stamp, place: Place): Stamp | undefined {
  const end = lineOf(event, 'DTEND');
  if (end) return readStamp(end, place);
  // An event that says nothing of its end is one night.
  const amounts = DURATION.exec(lineOf(event, 'DURATION')?.value ?? 'P1D');
  if (!amounts) return undefined;
  return DURATION_UNITS.reduce(
    (sum, unit, index) => later(sum, unit * Number(amounts[index + 1] ?? 0)),
    start,
  );
}

export function readSpan(event: Component, place: Place): Span | undefined {
  const line = lineOf(event, 'DTSTART');
  const start = line && readStamp(line, place);
  const end = start && readEnd(event, start, place);
  return start && end && { start, end };
}

/** What a clock in `timeZone` shows at a stamp, as `2027-03-10T11:00`. */
export function shownIn(timeZone: string, { onClock, zone }: Stamp): string {
  const written = new Date(onClock).toISOString().slice(0, 16);
  if (!zone || zone === timeZone) return written;
  return localDateTime(atLocalTime(written.slice(0, 10), written.slice(11), zone), timeZone);
}

function isEdgeOfDay({ onClock }: Stamp): boolean {
  return onClock % DAY === 0 || (onClock + MINUTE) % DAY === 0;
}

/** No guest is told to come or go at midnight: it is how some sites write a plain date. */
function statedTime(dateTime: string): string | null {
  const time = dateTime.slice(11);
  return time === '00:00' || time === '23:59' ? null : time;
}

export type StayDates = Required<Pick<Entry, 'checkIn' | 'checkOut' | 'checkInTime' | 'checkOutTime'>>;

export function stayDates({ start, end }: Span, timeZone: string): StayDates {
  // From midnight to midnight is all-day in whatever zone it is written, and must not shift to the day before.
  const allDay = isEdgeOfDay(start) && isEdgeOfDay(end);
  const local = (stamp: Stamp): string => shownIn(timeZone, allDay ? { ...stamp, zone: undefined } : stamp);
  const [arrival, departure] = [local(start), local(end)];
  return {
    checkIn: arrival.slice(0, 10),
    checkOut: departure.slice(0, 10),
    checkInTime: statedTime(arrival),
    checkOutTime: statedTime(departure),
  };
}
