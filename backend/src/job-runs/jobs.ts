import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import type { Job } from '@/contract/job-runs/shapes';
import { localDay, shiftDay } from '@/contract/time';

import { cleanerScopeOf, preparedJobs } from '../access/scopes';
import { summaryColumn } from '../cleanings/summaries';
import { underWay, underWayOrWithinDays } from '../database/cleaning-expressions';
import { prepared } from '../database/prepared';
import { type CleaningRow, cleanings } from '../database/schema/cleanings';
import { entryCodes } from '../database/schema/entry-codes';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Viewer } from '../platform/viewer';
import { suppliesOf } from '../supplies/items';
import { addendumExists } from './addenda';
import { sealChecklist, tasksAsThingsStand } from './checklist';
import { directionsTo } from './directions';
import { describeRecord, loadJobRows, revisionColumn } from './records';

const DAYS_AHEAD = 7;
/** More than one person can do in that time. */
const MAX_JOBS_AHEAD = 80;

/** The property's manager, or else an owner. An owner has nobody to call. */
const organiserToCall = sql<Job['organiser']>`(
  select json_build_object('name', users.name, 'phone', users.phone)
  from memberships organiser
  join users on users.id = organiser.user_id
  join memberships cleaner on cleaner.id = cleanings.cleaner_id
  where organiser.organisation_id = cleanings.organisation_id and organiser.status = 'active'
    and organiser.id <> cleaner.id and cleaner.role <> 'owner'
    and (organiser.role = 'owner' or exists(
      select from manager_scopes where membership_id = organiser.id and property_id = cleanings.property_id))
  order by organiser.role = 'owner', organiser.created_at
  limit 1)`;

interface FoundJob extends Pick<Job, 'revision' | 'organiser' | 'hasAddendum'> {
  cleaning: CleaningRow;
  property: PropertyRow;
  summary: CleaningSummary;
  entryCodeSetAt: Date | null;
}

/** Reads those of a viewer's own jobs that match, with any in progress first. */
function jobsReader(
  name: string,
  where: SQL | undefined,
): (ctx: Context, viewer: Viewer, values: Record<string, string>) => Promise<Job[]> {
  const statement = prepared((db) =>
    db
      .select({
        cleaning: cleanings,
        property: properties,
        summary: summaryColumn,
        // Read before the job's rows, so that those are at least as new as it says.
        revision: revisionColumn,
        organiser: organiserToCall,
        entryCodeSetAt: entryCodes.setAt,
        hasAddendum: addendumExists(cleanings.id, cleanings.cleanerId),
      })
      .from(cleanings)
      .innerJoin(properties, eq(properties.id, cleanings.propertyId))
      .leftJoin(entryCodes, eq(entryCodes.propertyId, properties.id))
      .where(and(preparedJobs, where))
      .orderBy(desc(underWay), cleanings.scheduledStart)
      .limit(MAX_JOBS_AHEAD)
      .prepare(name),
  );
  return async (ctx, viewer, values) =>
    describeJobs(ctx, await statement(ctx.db).execute({ ...cleanerScopeOf(viewer), ...values }));
}

async function describeJobs(ctx: Context, jobs: FoundJob[]): Promise<Job[]> {
  const all = jobs.map(({ cleaning }) => cleaning);
  const ids = all.map(({ id }) => id);
  const [rowsOf, dueTasks, supplies] = await Promise.all([
    loadJobRows(ctx, ids),
    tasksAsThingsStand(
      ctx,
      all.filter(({ checkInAt }) => !checkInAt),
    ),
    suppliesOf(
      ctx,
      all.map(({ propertyId }) => propertyId),
    ),
  ]);

  return jobs.map(({ cleaning, property, summary, entryCodeSetAt, ...job }) => {
    const rows = rowsOf(cleaning.id);
    return {
      ...cleaning,
      ...summary,
      ...job,
      ...describeRecord(ctx, cleaning, rows, found(cleaning.cleanerId)),
      street: property.street,
      cleanerNotes: property.cleanerNotes,
      entryCodeSetAt: entryCodeSetAt?.toISOString() ?? null,
      directions: directionsTo(property),
      checklist: sealChecklist(ctx, cleaning.id, rows.run?.tasks ?? dueTasks.get(cleaning.id) ?? []),
      supplies: supplies.filter(({ propertyId }) => propertyId === cleaning.propertyId),
      restocks: rows.restocks,
    };
  });
}

const oneJob = jobsReader('one_job', eq(cleanings.id, sql.placeholder('cleaningId')));
const jobsOfDays = jobsReader('jobs_of_days', underWayOrWithinDays);

export async function readJob(ctx: Context, viewer: Viewer, cleaningId: string): Promise<Job> {
  const [job] = await oneJob(ctx, viewer, { cleaningId });
  return found(job);
}

export function jobsAhead(ctx: Context, viewer: Viewer): Promise<Job[]> {
  // A property's day is at most one from UTC's.
  const today = localDay(ctx.clock.now(), 'UTC');
  return jobsOfDays(ctx, viewer, {
    from: shiftDay(today, -1),
    to: shiftDay(today, DAYS_AHEAD + 1),
  });
}
