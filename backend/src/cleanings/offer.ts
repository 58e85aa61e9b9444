import { and, desc, eq, inArray } from 'drizzle-orm';

import type { JobOffer } from '@/contract/cleanings/shapes';
import type { Cleaning } from '@/contract/cleanings/state';
import { overlap } from '@/contract/cleanings/timing';
import { laterDay, localDay, shiftDay } from '@/contract/time';

import { dueTasksFor } from '../checklists/due';
import { cleaningHistory } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { loadProperty } from '../properties/load';
import { restOfSeries } from './answers';
import { daysAround, findCommitments, findDaysOff } from './availability';
import { loadParticulars } from './detail';

/** How far either side of a job its cleaner's diary is read, to suggest and check other times. */
const DAYS_AROUND = 14;

async function standingRejection(ctx: Context, job: Cleaning): Promise<JobOffer['rejection']> {
  if (job.status !== 'pending') return null;
  const [latest] = await ctx.db
    .select()
    .from(cleaningHistory)
    .where(
      and(
        eq(cleaningHistory.cleaningId, job.id),
        inArray(cleaningHistory.kind, [
          'rejected',
          'proposed',
          'offered',
          'moved',
          'new_arrival',
          'accepted',
        ]),
      ),
    )
    .orderBy(desc(cleaningHistory.sequence))
    .limit(1);
  const { start, note = '' } = latest?.details ?? {};
  return latest?.kind === 'rejected' && start ? { start, note } : null;
}

async function findLaterClashes(ctx: Context, job: Cleaning): Promise<string[]> {
  if (!job.cleanerId || !job.seriesOffer) return [];
  const dates = await restOfSeries(ctx, job.cleanerId, [job]);

  const ownIds = [job, ...dates].map(({ id }) => id);
  const others = await findCommitments(ctx, [job.cleanerId], daysAround(dates), ownIds);
  return dates.filter((date) => others.some((other) => overlap(date, other))).map(({ day }) => day);
}

/** A job as its cleaner sees it, beside the rest of their diary. */
export async function describeOffer(ctx: Context, job: Cleaning): Promise<JobOffer> {
  const property = await loadProperty(ctx, job.propertyId);
  const { bedrooms, bathrooms, cleanerNotes, timeZone } = property;
  const cleanerIds = job.cleanerId ? [job.cleanerId] : [];
  const today = localDay(ctx.clock.now(), timeZone);
  const middle = laterDay(job.day, today);
  const days = Array.from({ length: 2 * DAYS_AROUND + 1 }, (_, index) =>
    shiftDay(middle, index - DAYS_AROUND),
  );
  const [particulars, tasks, rejection, otherJobs, daysOff, laterClashes] = await Promise.all([
    loadParticulars(ctx, job, property),
    dueTasksFor(ctx, [job]),
    standingRejection(ctx, job),
    findCommitments(ctx, cleanerIds, days, [job.id]),
    findDaysOff(ctx, cleanerIds, days),
    findLaterClashes(ctx, job),
  ]);
  return {
    ...particulars,
    bedrooms,
    bathrooms,
    cleanerNotes,
    rejection,
    otherJobs,
    laterClashes,
    tasks: tasks.get(job.id) ?? [],
    seen: job.seenAt !== null,
    daysOff: daysOff.map(({ day }) => day),
  };
}
