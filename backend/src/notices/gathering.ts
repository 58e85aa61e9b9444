import { randomUUID } from 'node:crypto';

import { and, eq, isNotNull } from 'drizzle-orm';

import { notices } from '../database/schema/notices';
import type { Context } from '../platform/context';
import { transact, type Transaction } from '../platform/transaction';
import { mergeNotices } from './merge';
import { type Gathering, insertNotices } from './store';

/** Stores what was held back again, as if one transaction had caused it all. */
async function release(tx: Transaction, gatheringId: string): Promise<void> {
  const held = await tx.db
    .delete(notices)
    .where(and(isNotNull(notices.dueAt), eq(notices.gatheringId, gatheringId)))
    .returning();
  const rows = mergeNotices(held.sort((one, other) => one.serial - other.serial));
  await insertNotices(tx, rows);
  tx.live.refresh({ userIds: rows.map(({ userId }) => userId) }, ['notices']);
}

/**
 * For an action of several transactions, such as a sync of many properties. What `work` stores through the
 * context that it is given reaches the inbox at once, and becomes one message a person when it ends.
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
    await transact(ctx, (tx) => release(tx, gathering.gatheringId));
  }
}
