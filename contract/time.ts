import { tzOffset } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = Date | string | number;

const MAX_ZONES = 200;
const MAX_DAYS_A_ZONE = 4000;
const midnightOffsets = new Map<string, Map<number, number>>();

function offsetAtMidnight(timeZone: string, utcDay: number): number {
  const ofZone = midnightOffsets.get(timeZone) ?? new Map<number, number>();
  const known = ofZone.get(utcDay);
  if (known !== undefined) return known;
  const offset = tzOffset(timeZone, new Date(utcDay * DAY));
  if (ofZone.size >= MAX_DAYS_A_ZONE) ofZone.clear();
  if (midnightOffsets.size >= MAX_ZONES) midnightOffsets.clear();
  midnightOffsets.set(timeZone, ofZone.set(utcDay, offset));
  return offset;
}

/** In milliseconds. Intl is slow, so it is asked about the moment itself only on a day when the clocks change. */
function offsetAt(time: number, timeZone: string): number {
  const utcDay = Math.floor(time / DAY);
  const atStart = offsetAtMidnight(timeZone, utcDay);
  const steady = atStart === offsetAtMidnight(timeZone, utcDay + 1);
  return (steady ? atStart : tzOffset(timeZone, new Date(time))) * MINUTE;
}

/** What a clock in `timeZone` shows at that moment, as `2027-03-10T11:00`. */
export function localDateTime(moment: Moment, timeZone: string): string {
  const time = new Date(moment).getTime();
  return new Date(time + offsetAt(time, timeZone)).toISOString().slice(0, 16);
}

export function localDay(moment: Moment, timeZone: string): string {
  return localDateTime(moment, timeZone).slice(0, 10);
}

export function localClockTime(moment: Moment, timeZone: string): string {
  return localDateTime(moment, timeZone).slice(11);
}

/**
 * The moment when a clock in `timeZone` shows that day and time. As in RFC 5545, a time that a clock
 * change repeats is its first occurrence, and one that it skips is read with the earlier offset.
 */
export function atLocalTime(day: string, clockTime: string, timeZone: string): Date {
  const onClock = Date.parse(`${day}T${clockTime}Z`);
  const earlier = offsetAt(onClock - DAY, timeZone);
  const later = offsetAt(onClock + DAY, timeZone);
  const fits = (offset: number): boolean => offsetAt(onClock - offset, timeZone) === offset;
  return new Date(onClock - (earlier !== later && !fits(earlier) && fits(later) ? later : earlier));
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function earlierDay(one: string, other: string): string {
  return one < other ? one : other;
}

export function laterDay(one: string, other: string): string {
  return one > other ? one : other;
}

/** Months are written `2027-03`. */
export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function firstDayOf(month: string): string {
  return `${month}-01`;
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function after(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}
