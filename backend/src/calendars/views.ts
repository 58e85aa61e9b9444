// What the Calendars tab shows.

import { and, between, eq, gte, lte, ne } from 'drizzle-orm';

import type { Calendar, CalendarEntry, CalendarMonth } from '@/contract/calendars/shapes';
import { atLocalTime, firstDayOf, localClockTime, localDay, shiftDay, shiftMonth } from '@/contract/time';

import { type Booking, bookings, calendarSources } from '../database/schema/calendars';
import { type CleaningRow, cleanings } from '../database/schema/cleanings';
import type { PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { partyOf } from './plan/checkouts';
import { hasGuests, needsCleaning } from './plan/state';
import { loadCalendars } from './store';

const MOST_IN_A_MONTH = 300;

function hintOf(link: string): string {
  const { hostname, pathname } = new URL(link);
  return `${hostname}/…${pathname.slice(-8)}`;
}

export async function listCalendars(
  ctx: Context,
  property: PropertyRow,
  { withLinkHints }: { withLinkHints: boolean },
): Promise<Calendar[]> {
  const calendars = await loadCalendars(ctx, [property.id], localDay(ctx.clock.now(), property.timeZone));
  return calendars.sources.map(({ id, kind, name, link, lastSyncAt, lastError, unreadable }) => {
    const own = calendars.bookings.filter(({ sourceId, state }) => sourceId === id && state !== 'cancelled');
    const closed = own.filter(
      (each) => each.state === 'listed' && each.kind !== 'tentative' && !hasGuests(each),
    );
    return {
      id,
      kind,
      name,
      lastError,
      unreadable,
      linkHint: withLinkHints && link ? hintOf(ctx.vault.decrypt(link)) : null,
      lastSyncAt: lastSyncAt?.toISOString() ?? null,
      stays: own.filter(hasGuests).length,
      blocks: closed.length,
    };
  });
}

function entryOf(booking: Booking, pointedAt: CleaningRow | null, property: PropertyRow): CalendarEntry {
  const wanted = needsCleaning(booking) && pointedAt?.cancelReason !== 'organiser';
  const cleaning = wanted && pointedAt?.status !== 'cancelled' ? pointedAt : null;
  const { guests, pet, baby } = cleaning ?? partyOf([booking]);
  return {
    id: booking.id,
    calendarId: booking.sourceId,
    kind: booking.echo ? 'echo' : booking.kind,
    checkIn: booking.checkIn,
    checkOut: booking.checkOut,
    checkInTime: booking.checkInTime ?? property.checkInTime,
    checkOutTime: booking.checkOutTime ?? property.checkoutTime,
    reservationCode: booking.reservationCode,
    guests: guests ?? property.maxGuests,
    guestsEstimated: cleaning?.guestsEstimated ?? guests === null,
    pet,
    baby,
    needsCleaning: wanted,
    cleaningId: cleaning?.id ?? null,
  };
}

async function entriesBetween(
  ctx: Context,
  property: PropertyRow,
  from: string,
  to: string,
): Promise<CalendarEntry[]> {
  const rows = await ctx.db
    .select({ booking: bookings, cleaning: cleanings })
    .from(bookings)
    .innerJoin(calendarSources, eq(calendarSources.id, bookings.sourceId))
    .leftJoin(cleanings, eq(cleanings.id, bookings.cleaningId))
    .where(
      and(
        eq(calendarSources.propertyId, property.id),
        ne(bookings.state, 'cancelled'),
        gte(bookings.checkOut, from),
        lte(bookings.checkIn, to),
      ),
    )
    .orderBy(bookings.checkIn, bookings.id)
    .limit(MOST_IN_A_MONTH);
  // Platforms shift some blocks every day, and those that have gone by are of no interest.
  return rows
    .filter(({ booking }) => booking.state === 'listed' || hasGuests(booking))
    .map(({ booking, cleaning }) => entryOf(booking, cleaning, property));
}

async function cleaningsBetween(
  ctx: Context,
  { id, timeZone }: PropertyRow,
  from: string,
  to: string,
): Promise<CalendarMonth['cleanings']> {
  const { scheduledStart } = cleanings;
  const rows = await ctx.db
    .select({ id: cleanings.id, day: cleanings.day, start: scheduledStart })
    .from(cleanings)
    .where(
      and(
        eq(cleanings.propertyId, id),
        ne(cleanings.status, 'cancelled'),
        between(scheduledStart, atLocalTime(from, '00:00', timeZone), atLocalTime(to, '23:59', timeZone)),
      ),
    )
    .orderBy(scheduledStart)
    .limit(MOST_IN_A_MONTH);
  return rows.map(({ start, ...cleaning }) => ({ ...cleaning, time: localClockTime(start, timeZone) }));
}

export async function loadMonth(ctx: Context, property: PropertyRow, month: string): Promise<CalendarMonth> {
  const [from, to] = [firstDayOf(month), shiftDay(firstDayOf(shiftMonth(month, 1)), -1)];
  return {
    entries: await entriesBetween(ctx, property, from, to),
    cleanings: await cleaningsBetween(ctx, property, from, to),
  };
}
