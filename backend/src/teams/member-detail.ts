import { and, count, desc, eq, type SQL } from 'drizzle-orm';

import type { MemberDetail } from '@/contract/teams/member-detail';

import { mayRemove } from '../access/removal';
import { isOwner } from '../access/rights';
import { withinScope } from '../access/scopes';
import { cleaningMonth, minutesWorked, stillToDo } from '../database/cleaning-expressions';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { MembershipRow } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { describeMember } from './members';

const JOBS_SHOWN = 30;
const MONTHS_SHOWN = 24;

async function comingWork(
  ctx: Context,
  theirs: SQL | undefined,
): Promise<Pick<MemberDetail, 'comingCount' | 'comingJobs'>> {
  const coming = and(theirs, stillToDo(ctx.clock.now()));
  const jobs = await ctx.db
    .select({
      id: cleanings.id,
      status: cleanings.status,
      scheduledStart: cleanings.scheduledStart,
      propertyName: properties.name,
      timeZone: properties.timeZone,
    })
    .from(cleanings)
    .innerJoin(properties, eq(properties.id, cleanings.propertyId))
    .where(coming)
    .orderBy(cleanings.scheduledStart)
    .limit(JOBS_SHOWN);
  return {
    comingCount: await ctx.db.$count(cleanings, coming),
    comingJobs: jobs.map((job) => ({ ...job, scheduledStart: job.scheduledStart.toISOString() })),
  };
}

function workByMonth(ctx: Context, theirs: SQL | undefined): Promise<MemberDetail['months']> {
  return ctx.db
    .select({ month: cleaningMonth, cleanings: count(), minutes: minutesWorked })
    .from(cleanings)
    .where(and(theirs, eq(cleanings.status, 'done')))
    .groupBy(cleaningMonth)
    .orderBy(desc(cleaningMonth))
    .limit(MONTHS_SHOWN);
}

export async function describeInDetail(
  ctx: Context,
  reader: Member,
  member: MembershipRow,
): Promise<MemberDetail> {
  const theirs = and(eq(cleanings.cleanerId, member.id), withinScope(reader, cleanings));
  const isReader = member.id === reader.id;
  return {
    ...(await describeMember(ctx, reader, member.id)),
    ...(await comingWork(ctx, theirs)),
    months: await workByMonth(ctx, theirs),
    organisationId: member.organisationId,
    isReader,
    changeable: isOwner(reader) && !isReader,
    removable: await mayRemove(ctx, reader, member),
  };
}
