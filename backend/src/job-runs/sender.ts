import { and, desc, eq } from 'drizzle-orm';
import type { Cleaning } from '@/contract/cleanings/state';
import type { Topic } from '@/contract/topics';
import { cleanerOf } from '../access/rights';
import { cleaningHistory } from '../database/schema/cleanings';
import { memberships } from '../database/schema/teams';
import type { NoticeDraft } from '../notices/draft';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';

/** Somebody who sends work for a job. */
export interface Sender {
  cleaning: Cleaning;
  userId: string;
  membershipId: string;
  /** False once it has gone to another, or they have left the team. */
  hasJob: boolean;
}

/** Work is taken from a job's cleaner, and from anybody who once was, so that none is lost. */
export async function requireSender(ctx: Context, viewer: Viewer, cleaning: Cleaning): Promise<Sender> {
  const { userId } = viewer;
  const cleaner = cleanerOf(viewer, cleaning);
  if (cleaner) return { cleaning, userId, membershipId: cleaner.id, hasJob: true };

  const [former] = await ctx.db
    .select({ membershipId: memberships.id })
    .from(cleaningHistory)
    .innerJoin(memberships, eq(memberships.id, cleaningHistory.cleanerId))
    .where(and(eq(cleaningHistory.cleaningId, cleaning.id), eq(memberships.userId, userId)))
    .orderBy(desc(cleaningHistory.sequence))
    .limit(1);
  if (!former) throw new Refusal(403, 'server.forbidden');
  return { cleaning, userId, ...former, hasJob: false };
}

export function tellOrganisers(
  tx: Transaction,
  { cleaning, membershipId }: Sender,
  news: Pick<NoticeDraft, 'kind' | 'note'>,
): Promise<unknown> {
  const { id: cleaningId, propertyId, scheduledStart: start } = cleaning;
  return storeNotices(tx, [
    { ...news, to: 'organisers', actorId: membershipId, propertyId, cleaningId, start },
  ]);
}

/** Brings organisers' open screens up to date. Until there is a report, only the job's progress is read again. */
export function showOrganisers(tx: Transaction, { organisationId, status }: Cleaning): void {
  const topics: Topic[] = status === 'done' ? ['job-progress', 'reports'] : ['job-progress'];
  tx.live.refresh({ organisationIds: [organisationId] }, topics);
}
