import { and, type Column, eq, gte, inArray, type SQL, sql } from 'drizzle-orm';

import { groupBy } from '@/contract/lists';

import type { Database } from '../database/connection';
import { differences } from '../database/differences';
import { isAnyOf, prepared } from '../database/prepared';
import { givenRows, givenValues } from '../database/recordset';
import { bookings, calendarQuestions, calendarSources } from '../database/schema/calendars';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { type Calendars, startOfHindsight, type Stored } from './plan/state';

const since = sql.placeholder('since');

const amongIds = (column: Column): SQL => isAnyOf(column, sql.placeholder('ids'));

const selectSources = prepared((db) =>
  db
    .select()
    .from(calendarSources)
    .where(amongIds(calendarSources.propertyId))
    .orderBy(calendarSources.createdAt, calendarSources.name, calendarSources.id)
    .prepare('sources_of_property'),
);

const selectBookings = prepared((db) =>
  db
    .select()
    .from(bookings)
    .where(and(amongIds(bookings.sourceId), gte(bookings.checkOut, since)))
    .orderBy(bookings.checkOut, bookings.id)
    .prepare('bookings_of_sources'),
);

// Asked for many properties in one condition, PostgreSQL scans the whole table until it has statistics of it.
const selectCleanings = prepared((db) => {
  const { id, propertyId, status, day, cancelReason, checkoutDay, createdAt } = cleanings;
  const own = db
    .select({
      id,
      propertyId,
      status,
      day,
      cancelReason,
      checkoutDay: sql<string>`${checkoutDay}`.as('checkout_day'),
    })
    .from(cleanings)
    .where(and(eq(propertyId, properties.id), gte(checkoutDay, since)))
    .orderBy(checkoutDay, createdAt)
    .as('own');
  return db
    .select({
      id: own.id,
      propertyId: own.propertyId,
      status: own.status,
      day: own.day,
      cancelReason: own.cancelReason,
      checkoutDay: own.checkoutDay,
    })
    .from(properties)
    .crossJoinLateral(own)
    .where(amongIds(properties.id))
    .prepare('checkout_cleanings');
});

const selectQuestions = prepared((db) =>
  db
    .select()
    .from(calendarQuestions)
    .where(amongIds(calendarQuestions.propertyId))
    .prepare('questions_of_property'),
);

const insertBookings = prepared((db) =>
  db
    .insert(bookings)
    .select(sql`select * from ${givenRows(bookings)}`)
    .prepare('insert_bookings'),
);

type Statement = (db: Database) => { execute(values: Record<string, unknown>): Promise<unknown> };

const updater = (table: typeof bookings | typeof calendarSources, name: string): Statement =>
  prepared((db) =>
    db
      .update(table)
      .set(givenValues(table))
      .from(givenRows(table))
      .where(sql`${table.id} = given.id and ${amongIds(table.id)}`)
      .prepare(name),
  );
const updateBookings = updater(bookings, 'update_bookings');
const updateSources = updater(calendarSources, 'update_sources');

/** Some properties' sources, oldest first, with the bookings that end on or after a day. */
export async function loadCalendars(
  { db }: Context,
  propertyIds: string[],
  firstDay: string,
): Promise<Calendars> {
  const sources = await selectSources(db).execute({ ids: propertyIds });
  return {
    sources,
    bookings: await selectBookings(db).execute({ ids: sources.map(({ id }) => id), since: firstDay }),
  };
}

/** Reads what the planner needs of several properties at once, and gives a way to each one's part. */
export async function loadStored(tx: Transaction, ids: string[]): Promise<(propertyId: string) => Stored> {
  const values = { ids, since: startOfHindsight(tx.now) };
  const byProperty = <Row extends { propertyId: string }>(rows: Row[]): Map<string, Row[]> =>
    groupBy(rows, ({ propertyId }) => propertyId);
  const calendars = await loadCalendars(tx, ids, values.since);
  const sourcesOf = byProperty(calendars.sources);
  const bookingsOf = groupBy(calendars.bookings, ({ sourceId }) => sourceId);
  const cleaningsOf = byProperty(await selectCleanings(tx.db).execute(values));
  const questionsOf = byProperty(await selectQuestions(tx.db).execute(values));

  return (propertyId) => {
    const sources = sourcesOf.get(propertyId) ?? [];
    return {
      sources,
      bookings: sources.flatMap(({ id }) => bookingsOf.get(id) ?? []),
      cleanings: cleaningsOf.get(propertyId) ?? [],
      questions: questionsOf.get(propertyId) ?? [],
    };
  };
}

function asGiven(rows: { id: string }[]): Record<string, unknown> {
  return { rows: JSON.stringify(rows), ids: rows.map(({ id }) => id) };
}

/** Writes what differs, in a few statements however many rows that is. */
export async function storeCalendars(
  { db }: Transaction,
  before: Calendars[],
  after: Calendars[],
): Promise<void> {
  const { added, changed, removedIds } = differences(
    before.flatMap((each) => each.bookings),
    after.flatMap((each) => each.bookings),
  );
  if (added.length > 0) await insertBookings(db).execute(asGiven(added));
  if (changed.length > 0) await updateBookings(db).execute(asGiven(changed));
  if (removedIds.length > 0) await db.delete(bookings).where(inArray(bookings.id, removedIds));

  const sources = differences(
    before.flatMap((each) => each.sources),
    after.flatMap((each) => each.sources),
  ).changed;
  if (sources.length > 0) await updateSources(db).execute(asGiven(sources));
}
