import {
  and,
  between,
  count,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type {
  CleaningsPage,
  Cursor,
  DayCounts,
  ScheduleFilters,
  ScheduleQuery,
} from '@/contract/schedules/shapes';
import { scopeOf, withinPreparedScope, withinScope } from '../access/scopes';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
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
  if (!Object.values(narrowing).some(Boolean))
    return firstPageOfAll(ctx, { ...scopeOf(organiser), from, to });
  const where = and(filtered(ctx, organiser, narrowing, worthListing), between(cleanings.day, from, to));
  return findPage(ctx, where, narrowing);
}

export async function countDays(ctx: Context, organiser: Member, query: ScheduleQuery): Promise<DayCounts> {
  const { day } = cleanings;
  const counted = filtered(ctx, organiser, query, ne(cleanings.status, 'cancelled'));
  const [days, [next]] = await Promise.all([
    ctx.db
      .select({ day, count: count() })
      .from(cleanings)
      .where(and(counted, between(day, query.from, query.to)))
      .groupBy(day)
      .orderBy(day),
    ctx.db
      .select({ day })
      .from(cleanings)
      .where(and(counted, gt(day, query.to)))
      .orderBy(day)
      .limit(1),
  ]);
  return { days, nextDay: next?.day ?? null };
}
