import { and, desc, eq, gt, isNotNull, or, type SQL, sql } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { Thread } from '@/contract/chat/shapes';

import { threadsOf } from '../access/threads';
import { cutPage } from '../database/pages';
import { users } from '../database/schema/accounts';
import { chatMessages, threadReads, threads } from '../database/schema/chat';
import { properties } from '../database/schema/properties';
import { cleanerProfiles } from '../database/schema/recruiting';
import { organisations } from '../database/schema/teams';
import { portraitPath } from '../media/portraits';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Viewer } from '../platform/viewer';
import { colleagueName } from '../teams/colleagues';
import { threadState } from './threads';

const PAGE_SIZE = 30;

const unread = sql<number>`${threads.lastSequence} - coalesce(${threadReads.sequence}, 0)`;

function readBy({ userId }: Viewer): SQL | undefined {
  return and(eq(threadReads.threadId, threads.id), eq(threadReads.userId, userId));
}

async function findThreads(
  ctx: Context,
  viewer: Viewer,
  where: SQL | undefined,
  from = 0,
): Promise<Thread[]> {
  const rows = await ctx.db
    .select({
      thread: threads,
      organisationName: organisations.name,
      cleanerName: users.name,
      photo: cleanerProfiles.photo,
      property: { name: properties.name, town: properties.town },
      managerName: colleagueName(threads.managerId),
      state: threadState,
      unread,
      lastText: chatMessages.text,
    })
    .from(threads)
    .innerJoin(organisations, eq(organisations.id, threads.organisationId))
    .leftJoin(users, eq(users.id, threads.cleanerUserId))
    .leftJoin(cleanerProfiles, eq(cleanerProfiles.userId, threads.cleanerUserId))
    .leftJoin(properties, eq(properties.id, threads.propertyId))
    .leftJoin(threadReads, readBy(viewer))
    .leftJoin(
      chatMessages,
      and(eq(chatMessages.threadId, threads.id), eq(chatMessages.sequence, threads.lastSequence)),
    )
    .where(and(threadsOf(viewer), where))
    .orderBy(desc(threads.activeAt), threads.id)
    .offset(from)
    .limit(PAGE_SIZE + 1);

  return rows.map(({ thread, organisationName, cleanerName, photo, property, ...facts }) => {
    const cleans = thread.cleanerUserId === viewer.userId;
    return {
      ...facts,
      id: thread.id,
      managerName: viewer.memberships.some(({ id }) => id === thread.managerId) ? null : facts.managerName,
      side: cleans ? 'cleaner' : 'organiser',
      name: cleans ? organisationName : cleanerName,
      photoPath: cleans ? null : portraitPath(ctx, photo),
      request: property && { place: cleans ? property.town : property.name, message: thread.requestMessage },
      activeAt: thread.activeAt.toISOString(),
    };
  });
}

export async function describeThread(ctx: Context, viewer: Viewer, threadId: string): Promise<Thread> {
  const [thread] = await findThreads(ctx, viewer, eq(threads.id, threadId));
  return found(thread);
}

/** A team's thread is listed from its first message, and a reply's at once. */
export async function listThreads(
  ctx: Context,
  viewer: Viewer,
  from: number,
): Promise<CallResponse<typeof calls.listThreads>> {
  const begun = or(gt(threads.lastSequence, 0), isNotNull(threads.propertyId));
  const { page, last } = cutPage(await findThreads(ctx, viewer, begun, from), PAGE_SIZE);
  return { threads: page, next: last ? from + PAGE_SIZE : null };
}

export async function countUnread(ctx: Context, viewer: Viewer): Promise<{ count: number }> {
  const [total] = await ctx.db
    .select({ count: sql<number>`coalesce(sum(${unread}), 0)::int` })
    .from(threads)
    .leftJoin(threadReads, readBy(viewer))
    .where(threadsOf(viewer));
  return found(total);
}
