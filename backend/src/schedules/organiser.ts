import { and, between, eq, inArray, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type {
  CleaningsPage,
  Cursor,
  DayCounts,
  ScheduleFilters,
  ScheduleQuery,
} from '@/contract/schedules/shapes';
import { after, DAY } from '@/contract/time';

import { scopeOf, withinPreparedScope, withinScope } from '../access/scopes';
import type { Database } from '../database/connection';
import { prepared, UNNAMED } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Member } from '../platform/viewer';
import { matchingProperties } from '../properties/search';
import { findPage, preparedFirstPage } from './pages';

/** What went with a whole series, calendar or property would only bury the cleanings that stand. */
const worthListing = or(
  isNull(cleanings.cancelReason),
  inArray(cleanings.cancelReason, ['organiser', 'stay_gone']),
);

function withStatus(status: NonNullable<ScheduleFilters['status']>, now: Date): SQL | undefined {
  const pending = eq(cleanings.status, 'pending');
  if (status === 'unassigned') return and(pending, isNull(cleanings.cleanerId));
  if (status === 'unanswered') return and(pending, lt(cleanings.answerBy, now));
  return status === 'pending' ? and(pending, isNotNull(cleanings.cleanerId)) : eq(cleanings.status, status);
}

function filtered(
  ctx: Context,
  organiser: Member,
  filters: ScheduleFilters,
  byDefault: SQL | undefined,
): SQL | undefined {
  const { search = '', client, propertyId, cleanerId, status } = filters;
  const described = and(matchingProperties(search), client ? eq(properties.clientName, client) : undefined);
  const places =
    described &&
    ctx.db
      .select({ id: properties.id })
      .from(properties)
      .where(and(eq(properties.organisationId, organiser.organisationId), described));
  return and(
    withinScope(organiser, cleanings),
    places && inArray(cleanings.propertyId, places),
    propertyId ? eq(cleanings.propertyId, propertyId) : undefined,
    cleanerId ? eq(cleanings.cleanerId, cleanerId) : undefined,
    status ? withStatus(status, ctx.clock.now()) : byDefault,
  );
}

const narrows = (filters: object): boolean => Object.values(filters).some(Boolean);

/** What every open schedule reads again after every change. */
const firstPageOfAll = preparedFirstPage(
  'schedule_first_page',
  and(
    withinPreparedScope(cleanings),
    worthListing,
    between(cleanings.day, sql.placeholder('from'), sql.placeholder('to')),
  ),
);

export function listSchedule(
  ctx: Context,
  organiser: Member,
  { from, to, ...narrowing }: ScheduleQuery & Cursor,
): Promise<CleaningsPage> {
  if (!narrows(narrowing)) return firstPageOfAll(ctx, { ...scopeOf(organiser), from, to });
  const where = and(
    filtered(ctx, organiser, narrowing, worthListing),
    between(cleanings.day, from, to),
    // It follows from the days in any zone, and saves reading each chosen property's whole history.
    between(cleanings.scheduledStart, after(from, -DAY), after(to, 2 * DAY)),
  );
  return findPage(ctx, where, narrowing);
}

const standing = sql`${cleanings.status} <> 'cancelled'`;

function dayCounter(
  db: Database,
  counted: SQL | undefined,
  name = UNNAMED,
): (values: Record<string, unknown>) => Promise<DayCounts> {
  const [from, to] = [sql.placeholder('from'), sql.placeholder('to')];
  const statement = db
    .select({
      days: sql<DayCounts['days']>`coalesce(json_agg(days order by day), '[]')`,
      nextDay: sql<string | null>`(select min(day) from ${cleanings} where ${counted} and day > ${to})`,
    })
    .from(
      sql`(select day, count(*) from ${cleanings} where ${counted} and day between ${from} and ${to} group by day) days`,
    )
    .prepare(name);
  return async (values) => found((await statement.execute(values))[0]);
}

const counterOfAll = prepared((db) =>
  dayCounter(db, and(withinPreparedScope(cleanings), standing), 'schedule_days'),
);

export function countDays(
  ctx: Context,
  organiser: Member,
  { from, to, ...filters }: ScheduleQuery,
): Promise<DayCounts> {
  return narrows(filters)
    ? dayCounter(ctx.db, filtered(ctx, organiser, filters, standing))({ from, to })
    : counterOfAll(ctx.db)({ ...scopeOf(organiser), from, to });
}
