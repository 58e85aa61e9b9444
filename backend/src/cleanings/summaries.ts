import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { localDay } from '@/contract/time';

import { asInstant } from '../database/as-instant';
import type { Database } from '../database/connection';
import { prepared, UNNAMED } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { colleague } from '../teams/colleagues';

interface SummaryQuery {
  /** Over `cleanings` and `properties`. */
  where: SQL | undefined;
  /** Earliest first, unless given. */
  orderBy?: (SQL | PgColumn)[];
  limit: number;
}

const iso = (column: string): string => asInstant(`cleanings.${column}`);

// PostgreSQL builds each card whole: a page of them costs the process one JSON.parse a row.
const FIELDS: Record<Exclude<keyof CleaningSummary, 'cleaner' | 'sameDay'>, string> = {
  id: 'cleanings.id',
  version: 'cleanings.version',
  status: 'cleanings.status',
  origin: 'cleanings.origin',
  organisation: `(select json_build_object('id', id, 'name', name) from organisations where id = cleanings.organisation_id)`,
  property: `json_build_object('id', properties.id, 'kind', properties.kind, 'name', properties.name,
    'clientName', properties.client_name, 'town', properties.town, 'timeZone', properties.time_zone)`,
  day: 'cleanings.day',
  scheduledStart: iso('scheduled_start'),
  durationMin: 'cleanings.duration_min',
  movedFrom: iso('moved_from'),
  checkoutAt: iso('checkout_at'),
  windowEnd: iso('window_end'),
  nextArrival: iso('next_arrival'),
  guests: 'cleanings.guests',
  guestsEstimated: 'cleanings.guests_estimated',
  pet: 'cleanings.pet',
  baby: 'cleanings.baby',
  ownClient: `exists(
    select from organisations join memberships on memberships.user_id = organisations.founder_id
    where organisations.id = cleanings.organisation_id and memberships.id = cleanings.cleaner_id)`,
  answerBy: `case when cleanings.status = 'pending' then ${iso('answer_by')} end`,
  proposedStart: iso('proposed_start'),
  proposalNote: 'cleanings.proposal_note',
  seriesId: 'cleanings.series_id',
  seriesDay: 'cleanings.series_day',
  seriesOffer: 'cleanings.series_offer',
  recurrence: '(select recurrence from series where id = cleanings.series_id)',
  checkInAt: iso('check_in_at'),
  finishedAt: iso('finished_at'),
  incomplete: 'cleanings.incomplete',
};

const pairs = Object.entries(FIELDS).map(([field, value]) => `'${field}', ${value}`);

function withSameDay(card: Omit<CleaningSummary, 'sameDay'>): CleaningSummary {
  const { nextArrival, day, property } = card;
  return Object.assign(card, {
    sameDay: nextArrival !== null && localDay(nextArrival, property.timeZone) === day,
  });
}

/** For a query over `cleanings` and `properties`. */
export const summaryColumn = sql`
  json_build_object(${sql.raw(pairs.join())}, 'cleaner', ${colleague(cleanings.cleanerId)})`.mapWith(
  withSameDay,
);

function statementFor(
  db: Database,
  { where, orderBy = [cleanings.scheduledStart, cleanings.id], limit }: SummaryQuery,
  name = UNNAMED,
): (values?: Record<string, unknown>) => Promise<CleaningSummary[]> {
  const statement = db
    .select({ summary: summaryColumn })
    .from(cleanings)
    .innerJoin(properties, eq(properties.id, cleanings.propertyId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .prepare(name);
  return async (values) => (await statement.execute(values)).map(({ summary }) => summary);
}

export function findSummaries(ctx: Context, query: SummaryQuery): Promise<CleaningSummary[]> {
  return statementFor(ctx.db, query)();
}

/** For a hot path. The query has placeholders, and each run gives their values. */
export function preparedSummaries(
  name: string,
  query: SummaryQuery,
): (ctx: Context, values: Record<string, unknown>) => Promise<CleaningSummary[]> {
  const statement = prepared((db) => statementFor(db, query, name));
  return (ctx, values) => statement(ctx.db)(values);
}

const summaryById = preparedSummaries('summary_by_id', {
  where: eq(cleanings.id, sql.placeholder('cleaningId')),
  limit: 1,
});

export async function loadSummary(ctx: Context, cleaningId: string): Promise<CleaningSummary> {
  const [summary] = await summaryById(ctx, { cleaningId });
  return found(summary);
}
