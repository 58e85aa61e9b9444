import { randomUUID } from 'node:crypto';

import { and, eq, isNotNull } from 'drizzle-orm';

import { MINUTE } from '@/contract/time';

import { notices } from '../database/schema/notices';
import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs';
import { composeMessagesJob } from './jobs';
import { distinct } from './people';

/** After this long the notices go out anyway, since the process that held them may have died. */
export const LONGEST_GATHERING = 3 * MINUTE;

export interface Gathering {
  gatheringId?: string;
}

/**
 * For an action of several transactions, such as a sync of many properties. What `work` stores through the
 * context that it is given reaches the inbox at once, and goes out as one message a person when it ends.
 */
export async function gatherMessages<Result>(
  ctx: Context & Gathering,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  if (ctx.gatheringId) return work(ctx);
  const gathering = { ...ctx, gatheringId: randomUUID() };
  try {
    return await work(gathering);
  } finally {
    const released = await ctx.db
      .update(notices)
      .set({ gatheringId: null, dueAt: ctx.clock.now() })
      .where(and(isNotNull(notices.dueAt), eq(notices.gatheringId, gathering.gatheringId)))
      .returning({ userId: notices.userId });
    const userIds = distinct(released.map(({ userId }) => userId));
    if (userIds.length > 0) await enqueue(ctx, composeMessagesJob, [{ payload: { userIds } }]);
  }
}
