import { hash } from 'node:crypto';

import { FEED_LIMITS } from '@/contract/calendars/shapes';
import { groupBy } from '@/contract/lists';
import { daysBetween } from '@/contract/time';

import type { Contents, Entry } from '../reading';
import { type Component, lineOf, parseCalendars, textOf } from './components';
import { type Place, readSpan, readStamp, type StayDates, stayDates } from './dates';
import { readDescription } from './description';
import { FeedError } from './feed-error';
import { platformIn } from './platforms';
import { occurrences, repeats } from './recurrence';
import { meaningOf } from './titles';
import { zoneFinder } from './zones';

/** A rule that never comes true is followed to the year 9999, so many of them would hold up the process. */
const RECURRENCE_BUDGET_MS = 2000;

interface Reader extends Place {
  fromBooking: boolean;
  spentOnRecurrence: number;
}

function isCancelled(event: Component): boolean {
  return /^CANCELL?ED$/i.test(textOf(event, 'STATUS'));
}

function kindOf(event: Component, dates: StayDates, { fromBooking }: Reader): Entry['kind'] | 'marker' {
  if (isCancelled(event)) return 'cancelled';
  if (textOf(event, 'STATUS').toUpperCase() === 'TENTATIVE') return 'tentative';
  if (fromBooking) return 'range';
  const meaning = meaningOf(textOf(event, 'SUMMARY'));
  return meaning === 'marker' && daysBetween(dates.checkIn, dates.checkOut) > 1 ? 'stay' : meaning;
}

function hashed(uid: string): string {
  return hash('sha256', uid, 'base64url').slice(0, 22);
}

/** An event's dates, once for each time that it occurs. Undefined if they make no sense. */
function datesOf(event: Component, exceptions: Component[], reader: Reader): StayDates[] | undefined {
  const first = readSpan(event, reader);
  const dates = first && stayDates(first, reader.timeZone);
  if (!dates || dates.checkOut < dates.checkIn) return undefined;
  if (isException(event) || (!repeats(event) && exceptions.length === 0)) return [dates];

  if (reader.spentOnRecurrence > RECURRENCE_BUDGET_MS) throw new FeedError('tooManyEvents');
  const began = performance.now();
  const all = occurrences(event, first, exceptions, reader)?.map((span) => stayDates(span, reader.timeZone));
  reader.spentOnRecurrence += performance.now() - began;
  return all?.filter(({ checkIn, checkOut }) => checkIn <= checkOut);
}

function uidOf(event: Component, { checkIn, checkOut }: StayDates, reader: Reader): string {
  const uid = hashed(textOf(event, 'UID') || `${checkIn} ${checkOut} ${textOf(event, 'SUMMARY')}`);
  const replaced = lineOf(event, 'RECURRENCE-ID');
  const planned = replaced && readStamp(replaced, reader);
  if (planned) return `${uid}#${stayDates({ start: planned, end: planned }, reader.timeZone).checkIn}`;
  return repeats(event) ? `${uid}#${checkIn}` : uid;
}

function entryOf(event: Component, dates: StayDates, reader: Reader): Entry | [] {
  const kind = kindOf(event, dates, reader);
  if (kind === 'marker') return [];
  const uid = uidOf(event, dates, reader);
  return { uid, kind, ...dates, ...readDescription(textOf(event, 'DESCRIPTION')) };
}

/** Whether an event stands in for one occurrence of a repeating one. */
function isException(event: Component): boolean {
  return lineOf(event, 'RECURRENCE-ID') !== undefined;
}

/** Events under one UID are revisions if each has its own SEQUENCE. Otherwise their writer just reuses UIDs. */
function withoutOldRevisions(events: Component[]): Component[] {
  const revisions = groupBy(events, (event) => Number(textOf(event, 'SEQUENCE')) || 0);
  return (revisions.size === events.length && revisions.get(Math.max(...revisions.keys()))) || events;
}

function readEvents(events: Component[], reader: Reader): Required<Omit<Contents, 'digest'>> {
  const entries = new Map<string, Entry>();
  const unreadableUids: string[] = [];
  for (const [uid, namesakes] of groupBy(events, (event) => textOf(event, 'UID'))) {
    const exceptions = namesakes.filter(isException);
    const others = namesakes.filter((event) => !isException(event));
    for (const event of [...(uid ? withoutOldRevisions(others) : others), ...exceptions]) {
      const dates = datesOf(event, exceptions, reader);
      if (!dates && !isCancelled(event)) unreadableUids.push(hashed(uid));
      for (const entry of dates?.flatMap((each) => entryOf(event, each, reader)) ?? []) {
        const key = entry.uid + entry.checkIn;
        // Of two copies the later is the newer. Without a UID, a cancelled one may be other guests'.
        if (uid || entry.kind !== 'cancelled' || !entries.has(key)) entries.set(key, entry);
      }
      if (entries.size > FEED_LIMITS.events) throw new FeedError('tooManyEvents');
    }
  }
  if (entries.size === 0 && unreadableUids.length > 0) throw new FeedError('damaged');
  return { entries: [...entries.values()], unreadableUids };
}

/** Reads an iCal feed into entries on the property's days. Throws a `FeedError` unless it is a whole calendar. */
export function readCalendar(text: string, timeZone: string, today: string): Contents & { producer: string } {
  const calendars = parseCalendars(text);
  const parts = groupBy(
    calendars.flatMap(({ children }) => children),
    ({ name }) => name,
  );
  const events = parts.get('VEVENT') ?? [];
  if (events.length > FEED_LIMITS.events) throw new FeedError('tooManyEvents');

  const producer = calendars.map((calendar) => textOf(calendar, 'PRODID')).join();
  const findZone = zoneFinder(parts.get('VTIMEZONE') ?? [], today);
  const fromBooking = platformIn(producer) === 'Booking.com';
  return {
    producer,
    ...readEvents(events, { timeZone, today, findZone, fromBooking, spentOnRecurrence: 0 }),
  };
}
