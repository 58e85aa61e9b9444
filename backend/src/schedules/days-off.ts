import { and, eq, gte, inArray, lt } from 'drizzle-orm';

import type { DaysOff } from '@/contract/schedules/shapes';
import { shiftDay } from '@/contract/time';

import { jobsOf } from '../access/scopes';
import { findSummaries } from '../cleanings/summaries';
import { notStarted } from '../database/cleaning-expressions';
import { cleanings, daysOff } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Viewer } from '../platform/viewer';
import { earliestToday } from './cleaner';

const FURTHEST_DAYS = 2 * 366;
const MAX_CONFLICTS = 100;

export async function readDaysOff(ctx: Context, viewer: Viewer): Promise<DaysOff> {
  const today = earliestToday(ctx);
  const comingJobs = and(jobsOf(viewer), notStarted, gte(cleanings.day, today));
  const taken = ctx.db
    .select({ day: daysOff.day })
    .from(daysOff)
    .where(and(eq(daysOff.userId, viewer.userId), gte(daysOff.day, today)))
    .orderBy(daysOff.day);
  const [off, worked, conflicts] = await Promise.all([
    taken,
    ctx.db.selectDistinct({ day: cleanings.day }).from(cleanings).where(comingJobs),
    findSummaries(ctx, { where: and(comingJobs, inArray(cleanings.day, taken)), limit: MAX_CONFLICTS }),
  ]);
  return { daysOff: off.map(({ day }) => day), jobDays: worked.map(({ day }) => day), conflicts };
}

export async function setDaysOff(ctx: Context, viewer: Viewer, days: string[], off: boolean): Promise<void> {
  const { userId, memberships } = viewer;
  const today = earliestToday(ctx);
  if (off && days.some((day) => day < today || day > shiftDay(today, FURTHEST_DAYS))) {
    throw new Refusal(409, 'schedules.dayOffOutOfReach');
  }
  if (off)
    await ctx.db
      .insert(daysOff)
      .values(days.map((day) => ({ userId, day })))
      .onConflictDoNothing();
  else await ctx.db.delete(daysOff).where(and(eq(daysOff.userId, userId), inArray(daysOff.day, days)));

  const organisationIds = memberships.map(({ organisationId }) => organisationId);
  ctx.live.refresh({ userIds: [userId], organisationIds }, ['cleanings']);
}

export async function forgetPastDaysOff(ctx: Context): Promise<void> {
  await ctx.db.delete(daysOff).where(lt(daysOff.day, earliestToday(ctx)));
}
