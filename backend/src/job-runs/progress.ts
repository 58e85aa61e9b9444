import { inArray } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';
import type { Work } from '@/contract/job-runs/actions';
import type { Addendum, JobProgress, JobTask } from '@/contract/job-runs/shapes';
import type { Restockable } from '@/contract/supplies/shapes';

import { rowsBy } from '../database/prepared';
import { lateWork, type LateWorkRow } from '../database/schema/job-runs';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { loadProperty } from '../properties/load';
import { suppliesOf } from '../supplies/items';
import { colleague } from '../teams/colleagues';
import { describeIssue, describeMedia, describeRecord, type JobRows, rowsOfJob } from './records';

type Summary = Pick<Addendum, 'checkInAt' | 'finishedAt' | 'score' | 'doneTasks' | 'restocks'>;

function summarise(rows: LateWorkRow[], fixedTasks: JobTask[], supplies: Restockable[]): Summary {
  const works = rows.map(({ work }) => work);
  const timeOf = (type: Work['type']): string | null =>
    rows.find(({ work }) => work.type === type)?.doneAt.toISOString() ?? null;
  const tasks = works.find((work) => work.type === 'checkIn')?.checklist.tasks ?? fixedTasks;
  const amounts = works.find((work) => work.type === 'restock')?.restocks ?? [];
  return {
    checkInAt: timeOf('checkIn'),
    finishedAt: timeOf('finish'),
    score: works.findLast((work) => 'score' in work)?.score ?? null,
    doneTasks: tasks.filter(({ id }) =>
      works.some((work) => work.type === 'tick' && work.taskId === id && work.done),
    ),
    restocks: supplies.flatMap((supply) =>
      amounts
        .filter(({ supplyId, quantity }) => supplyId === supply.id && quantity > 0)
        .map((amount) => ({ ...supply, ...amount })),
    ),
  };
}

const lateWorkByJob = rowsBy('late_work_by_job', lateWork, lateWork.cleaningId, [lateWork.sequence]);

async function addendaOf(
  ctx: Context,
  cleaning: Cleaning,
  rows: JobRows,
  readerId: string,
): Promise<Addendum[]> {
  const works = await lateWorkByJob(ctx.db, [cleaning.id]);
  const lateMedia = rows.media.filter(({ late }) => late);
  const cleanerIds = new Set([...works, ...lateMedia].map(({ cleanerId }) => cleanerId));
  if (cleanerIds.size === 0) return [];

  const supplies = await suppliesOf(ctx, [cleaning.propertyId]);
  const senders = await ctx.db
    .select({ id: memberships.id, cleaner: colleague(memberships.id) })
    .from(memberships)
    .where(inArray(memberships.id, [...cleanerIds]))
    .orderBy(memberships.createdAt, memberships.id);

  return senders.map(({ id, cleaner }) => {
    const theirs = ({ cleanerId }: { cleanerId: string }): boolean => cleanerId === id;
    const [work, media] = [works.filter(theirs), lateMedia.filter(theirs)];
    const arrivals = [...work.map((row) => row.receivedAt), ...media.map((row) => row.serverTimestamp)];
    return {
      ...summarise(work, rows.run?.tasks ?? [], supplies),
      cleaner: found(cleaner),
      receivedAt: new Date(Math.max(...arrivals.map(Number))).toISOString(),
      issues: rows.issues.filter((issue) => issue.late && theirs(issue)).map(describeIssue),
      media: media.map((row) => describeMedia(ctx, row, readerId)),
    };
  });
}

/** All that has been recorded for a job, for the organiser with the membership `readerId`. */
export async function readProgress(ctx: Context, cleaning: Cleaning, readerId: string): Promise<JobProgress> {
  const { propertyId } = cleaning;
  const [rows, { timeZone }] = await Promise.all([
    rowsOfJob(ctx, cleaning.id),
    loadProperty(ctx, propertyId),
  ]);
  return {
    ...describeRecord(ctx, cleaning, rows, readerId),
    propertyId,
    timeZone,
    tasks: rows.run?.tasks ?? [],
    addenda: await addendaOf(ctx, cleaning, rows, readerId),
  };
}
