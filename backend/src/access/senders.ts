import { and, desc, eq } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';

import { cleaningHistory } from '../database/schema/cleanings';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Viewer } from '../platform/viewer';
import { cleanerOf, forbidden } from './rights';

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
  if (!former) throw forbidden();
  return { cleaning, userId, ...former, hasJob: false };
}
