import { and, eq, inArray, lt, lte } from 'drizzle-orm';

import type { EntryChanges } from '@/contract/calendars/shapes';
import type { Command } from '@/contract/cleanings/commands';
import { localDay, shiftDay } from '@/contract/time';

import { type Booking, bookings, calendarSources, type SourceRow } from '../database/schema/calendars';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { applyPlans, makePlan } from './apply';
import { withChanges } from './plan/decisions';
import { needsCleaning } from './plan/state';

const DAYS_KEPT = 400;

type EntryPlace = Pick<SourceRow, 'organisationId' | 'propertyId'> & { bookingId: string };

export async function locateEntry(ctx: Context, bookingId: string): Promise<EntryPlace> {
  const { organisationId, propertyId } = calendarSources;
  const [place] = await ctx.db
    .select({ organisationId, propertyId, bookingId: bookings.id })
    .from(bookings)
    .innerJoin(calendarSources, eq(calendarSources.id, bookings.sourceId))
    .where(eq(bookings.id, bookingId));
  return found(place);
}

/** Sync leaves alone what was decided on the cleaning itself, so this later decision has to be put to it directly. */
function overrule(
  booking: Booking | undefined,
  { needsCleaning: wanted, ...party }: EntryChanges,
): Command[] {
  if (!booking?.cleaningId || !needsCleaning(booking)) return [];
  const { cleaningId } = booking;
  const edit: Command = { type: 'edit', cleaningId, ...party };
  return wanted ? [{ type: 'restore', cleaningId }, edit] : [edit];
}

export async function changeEntry(
  tx: Transaction,
  organiser: Member,
  { propertyId, bookingId }: EntryPlace,
  changes: EntryChanges,
): Promise<void> {
  const planned = await makePlan(tx, propertyId, withChanges(bookingId, changes));
  const booking = planned.bookings.find(({ id }) => id === bookingId);
  const commands = [...planned.commands, ...overrule(booking, changes)];
  await applyPlans(tx, [{ ...planned, commands }], organiser.id);
}

/** Looks only at the sources whose poll is due, so that each sweep has few to go through. */
export async function forgetOldEntries({ db, clock }: Context): Promise<void> {
  const longAgo = shiftDay(localDay(clock.now(), 'UTC'), -DAYS_KEPT);
  const due = db
    .select({ id: calendarSources.id })
    .from(calendarSources)
    .where(lte(calendarSources.nextPollAt, clock.now()));
  await db.delete(bookings).where(and(inArray(bookings.sourceId, due), lt(bookings.checkOut, longAgo)));
}
