import { and, eq } from 'drizzle-orm';

import { allows } from '@/contract/cleanings/commands';
import { distinct } from '@/contract/lists';
import { noticeKinds, type Premise } from '@/contract/notices/kinds';
import type { Subject } from '@/contract/notices/shapes';
import { localDay } from '@/contract/time';

import { isAnyOf } from '../database/prepared';
import { type CleaningRow, cleanings } from '../database/schema/cleanings';
import type { NoticeRow } from '../database/schema/notices';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';

const { id, status, version, day, scheduledStart, proposedStart, cleanerId } = cleanings;
const jobColumns = { id, status, version, day, scheduledStart, proposedStart, cleanerId };
type Job = Pick<CleaningRow, keyof typeof jobColumns>;

/** A notice with only the subjects that are still worth a message. */
export interface CurrentNotice extends NoticeRow {
  /** The reader's, in the notice's organisation. */
  membershipId: string | undefined;
  jobs: Job[];
}

type Test = (job: Job, told: Subject, membershipId: string | undefined) => boolean;

const isTheirs: Test = (job, told, membershipId) =>
  job.cleanerId === membershipId &&
  job.scheduledStart.toISOString() === told.start &&
  job.status !== 'cancelled' &&
  job.status !== 'done';

const HOLDS: Record<Premise, Test> = {
  theirs: isTheirs,
  offered: (job, ...rest) => job.status === 'pending' && isTheirs(job, ...rest),
  lost: (job, _, membershipId) => job.status === 'cancelled' || job.cleanerId !== membershipId,
  proposed: (job, told) =>
    job.status === 'proposed' && job.proposedStart?.toISOString() === told.proposedStart,
  unassigned: (job) => job.status === 'pending' && job.cleanerId === null,
  unaccepted: (job) => job.status === 'pending' || job.status === 'proposed',
  unstarted: (job) => allows(job, 'assign'),
};

async function findJobs(ctx: Context, rows: NoticeRow[]): Promise<Map<string | undefined, Job>> {
  const ids = distinct(rows.flatMap(({ subjects }) => subjects.map(({ cleaningId }) => cleaningId)));
  const jobs = await ctx.db.select(jobColumns).from(cleanings).where(isAnyOf(cleanings.id, ids));
  return new Map(jobs.map((job) => [job.id, job]));
}

/** Drops from one person's notices what has been answered, undone or overtaken since it was stored. */
export async function keepWhatIsStillTrue(
  ctx: Context,
  userId: string,
  rows: NoticeRow[],
): Promise<CurrentNotice[]> {
  const now = ctx.clock.now();
  const jobs = await findJobs(ctx, rows);
  const theirs = await ctx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));

  return rows.flatMap((row) => {
    const { premise } = noticeKinds[row.kind];
    const membershipId = theirs.find(({ organisationId }) => organisationId === row.organisationId)?.id;
    const subjects = row.subjects.filter((subject) => {
      if (!subject.timeZone) return true;
      // Somebody who has left the team hears of its properties only that a job is no longer theirs.
      if (!membershipId && premise !== 'lost') return false;
      const job = jobs.get(subject.cleaningId);
      return (
        !premise ||
        (job && job.day >= localDay(now, subject.timeZone) && HOLDS[premise](job, subject, membershipId))
      );
    });
    if (subjects.length === 0) return [];
    return {
      ...row,
      subjects,
      membershipId,
      jobs: subjects.flatMap(({ cleaningId }) => jobs.get(cleaningId) ?? []),
    };
  });
}
