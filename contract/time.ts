import { tzOffset } from '@date-fns/tz';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Moment = Date | string | number;

/** What a clock in `timeZone` shows at that moment, as `2027-03-10T11:00`. */
export function localDateTime(moment: Moment, timeZone: string): string {
  const date = new Date(moment);
  return new Date(date.getTime() + tzOffset(timeZone, date) * MINUTE).toISOString().slice(0, 16);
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
  const offsetAt = (time: number): number => tzOffset(timeZone, new Date(time)) * MINUTE;
  const earlier = offsetAt(onClock - DAY);
  const later = offsetAt(onClock + DAY);
  const onlyLaterFits =
    earlier !== later && offsetAt(onClock - earlier) !== earlier && offsetAt(onClock - later) === later;
  return new Date(onClock - (onlyLaterFits ? later : earlier));
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

export function after(moment: Moment, milliseconds: number): Date {
  return new Date(new Date(moment).getTime() + milliseconds);
}
