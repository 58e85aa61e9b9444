import { eq, sql } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';
import type { Issue, JobRecord } from '@/contract/job-runs/shapes';
import type { Media } from '@/contract/media/shapes';
import type { Restock } from '@/contract/supplies/shapes';

import { prepared, rowsBy } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import { type IssueRow, issues, type JobRunRow, jobRuns } from '../database/schema/job-runs';
import { media, type MediaRow } from '../database/schema/media';
import { signedPaths } from '../media/tickets';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { restocksOf } from '../supplies/restocks';

/** For a query over `cleanings`. Neither kind of row is ever deleted before its cleaning. */
export const revisionColumn = sql<number>`(
  (select count(*) from job_actions where cleaning_id = cleanings.id) +
  (select count(*) from media where cleaning_id = cleanings.id))::int`;

const selectRevision = prepared((db) =>
  db
    .select({ revision: revisionColumn })
    .from(cleanings)
    .where(eq(cleanings.id, sql.placeholder('cleaningId')))
    .prepare('job_revision'),
);

export async function revisionOf({ db }: Context, cleaningId: string): Promise<number> {
  const [row] = await selectRevision(db).execute({ cleaningId });
  return found(row).revision;
}

/** The rows of one job, oldest first. Issues and media include those that arrived late. */
export interface JobRows {
  run: JobRunRow | undefined;
  issues: IssueRow[];
  media: MediaRow[];
  restocks: Restock[];
}

export const runsByJob = rowsBy('runs_by_job', jobRuns, jobRuns.cleaningId);
const issuesByJob = rowsBy('issues_by_job', issues, issues.cleaningId, [issues.reportedAt, issues.id]);
const mediaByJob = rowsBy('media_by_job', media, media.cleaningId, [media.serverTimestamp, media.id]);

/** Reads the rows of any number of jobs in four queries, and returns the way to each job's. */
export async function loadJobRows(ctx: Context, ids: string[]): Promise<(cleaningId: string) => JobRows> {
  const { db } = ctx;
  const runs = await runsByJob(db, ids);
  const reported = await issuesByJob(db, ids);
  const received = await mediaByJob(db, ids);
  const restocks = await restocksOf(ctx, ids);

  return (cleaningId) => {
    const its = (row: { cleaningId: string }): boolean => row.cleaningId === cleaningId;
    return {
      run: runs.find(its),
      issues: reported.filter(its),
      media: received.filter(its),
      restocks: restocks.filter(its),
    };
  };
}

export async function rowsOfJob(ctx: Context, cleaningId: string): Promise<JobRows> {
  return (await loadJobRows(ctx, [cleaningId]))(cleaningId);
}

export function describeIssue(row: IssueRow): Issue {
  return { ...row, reportedAt: row.reportedAt.toISOString(), resolved: row.resolvedAt !== null };
}

/** `readerId` is the membership that gives the right to see it. */
export function describeMedia(ctx: Context, row: MediaRow, readerId: string): Media {
  return { ...row, ...signedPaths(ctx, row, readerId), serverTimestamp: row.serverTimestamp.toISOString() };
}

/** What a job's report holds so far, which leaves out late work. */
export function describeRecord(ctx: Context, cleaning: Cleaning, rows: JobRows, readerId: string): JobRecord {
  const { id, status, incomplete, finishedAt, checkInAt, checkInPlace, checkInDistanceM } = cleaning;
  return {
    id,
    status,
    incomplete,
    finishedAt: finishedAt?.toISOString() ?? null,
    checkIn: checkInAt && { at: checkInAt.toISOString(), place: checkInPlace, distanceM: checkInDistanceM },
    doneTaskIds: rows.run?.doneTaskIds ?? [],
    score: rows.run?.score ?? null,
    issues: rows.issues.filter(({ late }) => !late).map(describeIssue),
    media: rows.media.filter(({ late }) => !late).map((row) => describeMedia(ctx, row, readerId)),
  };
}
