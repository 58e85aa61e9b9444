import { and, desc, eq, lt, lte, not, sql } from 'drizzle-orm';

import type { CallRequest, CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import { after, DAY } from '@/contract/time';

import { cutPage } from '../database/pages';
import { prepared } from '../database/prepared';
import { notices } from '../database/schema/notices';
import type { Context } from '../platform/context';
import { presentNotices } from './present';

const PAGE_SIZE = 30;
const MOST_COUNTED = 100;
const KEPT_FOR = 90 * DAY;

export async function listNotices(
  ctx: Context,
  userId: string,
  before: number | undefined,
): Promise<CallResponse<typeof calls.listNotices>> {
  const rows = await ctx.db
    .select()
    .from(notices)
    .where(and(eq(notices.userId, userId), before ? lt(notices.serial, before) : undefined))
    .orderBy(desc(notices.serial))
    .limit(PAGE_SIZE + 1);
  const { page, last } = cutPage(rows, PAGE_SIZE);
  return { notices: await presentNotices(ctx, page), next: last?.serial ?? null };
}

const newestUnread = prepared((db) => {
  const unread = and(eq(notices.userId, sql.placeholder('userId')), not(notices.read));
  const counted = db.select({ id: notices.id }).from(notices).where(unread).limit(MOST_COUNTED).as('counted');
  return db
    .select({ notice: notices, count: db.$count(counted) })
    .from(notices)
    .where(unread)
    .orderBy(desc(notices.serial))
    .limit(1)
    .prepare('newest_unread');
});

export async function findUnread(
  ctx: Context,
  userId: string,
): Promise<CallResponse<typeof calls.getUnreadNotices>> {
  const rows = await newestUnread(ctx.db).execute({ userId });
  const [newest = null] = await presentNotices(
    ctx,
    rows.map(({ notice }) => notice),
  );
  return { count: rows[0]?.count ?? 0, newest };
}

export async function markRead(
  ctx: Context,
  userId: string,
  { noticeId, andEarlier }: CallRequest<typeof calls.markNoticesRead>['body'],
): Promise<void> {
  const named = eq(notices.id, noticeId);
  const upToIt = lte(notices.serial, ctx.db.select({ serial: notices.serial }).from(notices).where(named));
  await ctx.db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.userId, userId), not(notices.read), andEarlier ? upToIt : named));
  ctx.live.refresh({ userIds: [userId] }, ['notices']);
}

export async function forgetOldNotices(ctx: Context): Promise<void> {
  await ctx.db.delete(notices).where(lt(notices.createdAt, after(ctx.clock.now(), -KEPT_FOR)));
}

/** A thread that has been read needs no row in the inbox. */
export async function dropChatNotices(ctx: Context, userId: string, threadId: string): Promise<void> {
  const ofThread = sql`${notices.subjects} @> ${JSON.stringify([{ threadId }])}::jsonb`;
  await ctx.db
    .delete(notices)
    .where(and(eq(notices.userId, userId), eq(notices.kind, 'chatMessage'), ofThread));
}
