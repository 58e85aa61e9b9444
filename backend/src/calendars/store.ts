import { isDeepStrictEqual } from 'node:util';

import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import { shiftDay } from '@/contract/time';

import { prepared } from '../database/prepared';
import { givenRows, givenValues } from '../database/recordset';
import { bookings, calendarQuestions, calendarSources } from '../database/schema/calendars';
import { cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { type Calendars, DAYS_OF_HINDSIGHT, type Stored } from './plan/state';

const propertyId = sql.placeholder('propertyId');
const since = sql.placeholder('since');
const ids = sql.placeholder('ids');

const selectSources = prepared((db) =>
  db
    .select()
    .from(calendarSources)
    .where(eq(calendarSources.propertyId, propertyId))
    .orderBy(calendarSources.createdAt, calendarSources.name, calendarSources.id)
    .prepare('sources_of_property'),
);

const selectBookings = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(and(sql`${bookings.sourceId} = any(${ids})`, gte(bookings.checkOut, since)))
    .orderBy(bookings.checkOut, bookings.id)
    .prepare('bookings_of_sources'),
);

const selectCleanings = prepared((db) =>
  db
    .select({
      id: cleanings.id,
      status: cleanings.status,
      day: cleanings.day,
      cancelReason: cleanings.cancelReason,
      checkoutDay: sql<string>`${cleanings.checkoutDay}`,
    })
    .from(cleanings)
    .where(and(eq(cleanings.propertyId, propertyId), gte(cleanings.checkoutDay, since)))
    .orderBy(cleanings.checkoutDay, cleanings.createdAt)
    .prepare('checkout_cleanings'),
);

const selectQuestions = prepared((db) =>
  db
    .select()
    .from(calendarQuestions)
    .where(eq(calendarQuestions.propertyId, propertyId))
    .prepare('questions_of_property'),
);

const insertBookings = prepared((db) =>
  db
    .insert(bookings)
    .select(sql`select * from ${givenRows(bookings)}`)
    .prepare('insert_bookings'),
);

const updater = (table: typeof bookings | typeof calendarSources, name: string) =>
  prepared((db) =>
    db
      .update(table)
      .set(givenValues(table))
      .from(givenRows(table))
      .where(sql`${table.id} = given.id and ${table.id} = any(${ids})`)
      .prepare(name),
  );
const updateBookings = updater(bookings, 'update_bookings');
const updateSources = updater(calendarSources, 'update_sources');

/** A property's sources, oldest first, with the bookings that end on or after a day. */
export async function loadCalendars({ db }: Context, property: string, firstDay: string): Promise<Calendars> {
  const sources = await selectSources(db).execute({ propertyId: property });
  return {
    sources,
    bookings: await selectBookings(db).execute({ ids: sources.map(({ id }) => id), since: firstDay }),
  };
}

export async function loadStored(ctx: Context, property: string, today: string): Promise<Stored> {
  const values = { propertyId: property, since: shiftDay(today, -DAYS_OF_HINDSIGHT) };
  return {
    ...(await loadCalendars(ctx, property, values.since)),
    cleanings: await selectCleanings(ctx.db).execute(values),
    questions: await selectQuestions(ctx.db).execute(values),
  };
}

function compare<Row extends { id: string }>(
  before: Row[],
  after: Row[],
): { added: Row[]; changed: Row[]; removedIds: string[] } {
  const left = new Map(before.map((row) => [row.id, row]));
  const added = after.filter(({ id }) => !left.has(id));
  const changed = after.filter((row) => left.has(row.id) && !isDeepStrictEqual(row, left.get(row.id)));
  for (const { id } of after) left.delete(id);
  return { added, changed, removedIds: [...left.keys()] };
}

function asGiven(rows: { id: string }[]): Record<string, unknown> {
  return { rows: JSON.stringify(rows), ids: rows.map(({ id }) => id) };
}

/** Writes what differs, in a few statements however many rows that is. */
export async function storeCalendars(
  { db }: Transaction,
  before: Calendars,
  after: Calendars,
): Promise<void> {
  const { added, changed, removedIds } = compare(before.bookings, after.bookings);
  if (added.length > 0) await insertBookings(db).execute(asGiven(added));
  if (changed.length > 0) await updateBookings(db).execute(asGiven(changed));
  if (removedIds.length > 0) await db.delete(bookings).where(inArray(bookings.id, removedIds));

  const sources = compare(before.sources, after.sources).changed;
  if (sources.length > 0) await updateSources(db).execute(asGiven(sources));
}
