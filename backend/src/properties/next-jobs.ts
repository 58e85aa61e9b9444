import { and, eq, type SQL } from 'drizzle-orm';

import { distinct } from '@/contract/lists';

import { cleanings } from '../database/schema/cleanings';
import { memberships } from '../database/schema/teams';
import type { NoticeDraft } from '../notices/draft';
import type { Context } from '../platform/context';

interface NextJobs {
  /** For each cleaner, the start of a notice about their next job. */
  drafts: Pick<NoticeDraft, 'to' | 'propertyId' | 'cleaningId' | 'start'>[];
  /** Of those who have joined. */
  userIds: string[];
}

/** Whom a change at a property concerns: the cleaners who have one of `which` cleanings there. */
export async function nextJobsAt(
  ctx: Context,
  propertyId: string,
  which: SQL | undefined,
): Promise<NextJobs> {
  const rows = await ctx.db
    .selectDistinctOn([memberships.id], {
      userId: memberships.userId,
      to: { membershipId: memberships.id },
      job: { cleaningId: cleanings.id, start: cleanings.scheduledStart },
    })
    .from(cleanings)
    .innerJoin(memberships, eq(memberships.id, cleanings.cleanerId))
    .where(and(eq(cleanings.propertyId, propertyId), which))
    .orderBy(memberships.id, cleanings.scheduledStart);
  return {
    drafts: rows.map(({ to, job }) => ({ to, propertyId, ...job })),
    userIds: distinct(rows.map(({ userId }) => userId)),
  };
}
