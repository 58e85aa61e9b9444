import { and, desc, eq, gt, gte, ne, not, sql } from 'drizzle-orm';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import {
  type Agenda,
  AGENDA_DAYS,
  type CleaningsPage,
  type ClientHours,
  type Cursor,
} from '@/contract/schedules/shapes';
import { after, DAY, firstDayOf, localDay, monthOf, shiftDay } from '@/contract/time';

import { cleanerScopeOf, jobsOf, preparedJobs } from '../access/scopes';
import { preparedSummaries } from '../cleanings/summaries';
import {
  cleaningMonth,
  minutesWorked,
  notStarted,
  underWay,
  underWayOrWithinDays,
} from '../database/cleaning-expressions';
import { among, prepared } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import { organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/viewer';
import { findPage } from './pages';

// The agenda is saved on the phone, and has to leave room there for the checklists.
const MAX_AGENDA_JOBS = 150;
const MAX_OFFERS = 100;

/** The earliest day that is still today somewhere. */
export function earliestToday(ctx: Context): string {
  return localDay(after(ctx.clock.now(), -DAY / 2), 'UTC');
}

const agendaJobs = preparedSummaries('agenda_jobs', {
  where: and(preparedJobs, underWayOrWithinDays),
  limit: MAX_AGENDA_JOBS,
});

const offersById = preparedSummaries('offers_by_id', {
  where: among(cleanings.id, 'ids'),
  limit: MAX_OFFERS,
});

const pendingDates = prepared((db) => {
  const { id, day, status, seriesId, seriesOffer } = cleanings;
  return db
    .select({ id, day, seriesId, seriesOffer, timeZone: properties.timeZone })
    .from(cleanings)
    .innerJoin(properties, eq(properties.id, cleanings.propertyId))
    .where(and(preparedJobs, sql`${status} = 'pending'`, gte(day, sql.placeholder('from'))))
    .orderBy(desc(cleanings.scheduledStart))
    .prepare('pending_dates');
});

async function waitingOffers(ctx: Context, viewer: Viewer): Promise<CleaningSummary[]> {
  const pending = await pendingDates(ctx.db).execute({ ...cleanerScopeOf(viewer), from: earliestToday(ctx) });

  // Latest first, so that a series is left with its earliest date.
  const offers = new Map(
    pending
      .filter((job) => job.day >= localDay(ctx.clock.now(), job.timeZone))
      .map((job) => [job.seriesOffer ? job.seriesId : job.id, job.id]),
  );
  return offers.size > 0 ? offersById(ctx, { ids: [...offers.values()] }) : [];
}

export async function readAgenda(ctx: Context, viewer: Viewer): Promise<Agenda> {
  const from = earliestToday(ctx);
  const [jobs, offers] = await Promise.all([
    agendaJobs(ctx, { ...cleanerScopeOf(viewer), from, to: shiftDay(from, AGENDA_DAYS + 2) }),
    waitingOffers(ctx, viewer),
  ]);
  return { jobs, offers };
}

export function listJobs(
  ctx: Context,
  viewer: Viewer,
  { when, ...cursor }: Cursor & { when: 'coming' | 'past' },
): Promise<CleaningsPage> {
  // A job can be started until its day ends, so it stays among the coming ones for a day.
  const stillDue = and(
    notStarted,
    gt(cleanings.scheduledStart, after(ctx.clock.now(), -DAY)),
    // It follows from the line above, and spares a look at all of the cleaner's past jobs.
    gte(cleanings.day, shiftDay(earliestToday(ctx), -1)),
  );
  const coming = sql`(${stillDue} or ${underWay})`;
  return when === 'coming'
    ? findPage(ctx, and(jobsOf(viewer), coming), cursor)
    : findPage(ctx, and(jobsOf(viewer), not(coming), ne(cleanings.status, 'cancelled')), cursor, 'backwards');
}

export function sumHours(ctx: Context, viewer: Viewer): Promise<ClientHours[]> {
  const ownClient = sql<boolean>`${organisations.founderId} is not distinct from ${viewer.userId}`;
  const ownClientName = sql`coalesce(nullif(${properties.clientName}, ''), ${properties.name})`;
  const month = cleaningMonth.as('month');
  const client = sql<string>`case when ${ownClient} then ${ownClientName} else ${organisations.name} end`.as(
    'client',
  );

  const since = firstDayOf(monthOf(shiftDay(earliestToday(ctx), -2 * 365)));
  return ctx.db
    .select({
      month,
      client,
      ownClient,
      minutes: minutesWorked,
      organisationId: organisations.id,
      jobs: sql<number>`count(*)::int`,
    })
    .from(cleanings)
    .innerJoin(properties, eq(properties.id, cleanings.propertyId))
    .innerJoin(organisations, eq(organisations.id, cleanings.organisationId))
    .where(and(jobsOf(viewer), eq(cleanings.status, 'done'), gte(cleanings.day, since)))
    .groupBy(month, client, organisations.id)
    .orderBy(desc(month), desc(minutesWorked), client);
}
