import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { RecruitRequest, Reply, RequestInput } from '@/contract/recruiting/shapes';
import { DAY } from '@/contract/time';

import { threads } from '../database/schema/chat';
import type { PropertyRow } from '../database/schema/properties';
import {
  cleanerProfiles,
  recruitReplies,
  recruitRequests,
  type RequestRow,
} from '../database/schema/recruiting';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { blurred } from './reach';
import { describeCleaners, withinReach } from './search';

const REQUESTS: Rate = { name: 'recruit-requests', limit: 20, period: DAY };
const MOST_REPLIES = 100;

const replyStatus = sql<Reply['status']>`case
  when ${recruitReplies.status} = 'interested' and ${threads.cleanerLeft} then 'withdrawn'
  else ${recruitReplies.status}::text end`;

/** Replying, hiring and closing take turns on the request's row. */
export async function lockRequest(tx: Transaction, requestId: string): Promise<RequestRow> {
  const [request] = await tx.db
    .select()
    .from(recruitRequests)
    .where(eq(recruitRequests.id, requestId))
    .for('no key update');
  return found(request);
}

export async function sendRequest(
  tx: Transaction,
  viewer: Viewer,
  property: PropertyRow,
  input: RequestInput,
): Promise<{ id: string; reached: number }> {
  const { id: propertyId, organisationId, town } = property;
  if (property.archivedAt) throw new Refusal(409, 'cleanings.archived');
  await enforceRate(tx, REQUESTS, viewer.userId, 'recruiting.tooMany');
  const [request] = await tx.db
    .insert(recruitRequests)
    .values({ ...input, ...blurred(property), propertyId, createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (!request) throw new Refusal(409, 'recruiting.alreadyOpen');

  const cleaners = await tx.db
    .select({ userId: cleanerProfiles.userId })
    .from(cleanerProfiles)
    .where(withinReach(property, input.radiusKm));
  await storeNotices(
    tx,
    cleaners.map((to) => ({ kind: 'recruitRequest', to, organisationId, label: town })),
  );
  tx.live.refresh({ organisationIds: [organisationId] }, ['recruiting']);
  return { id: request.id, reached: cleaners.length };
}

export async function findReplies(
  ctx: Context,
  property: PropertyRow,
  where: SQL | undefined,
): Promise<Reply[]> {
  const replies = await ctx.db
    .select({ userId: recruitReplies.userId, threadId: threads.id, status: replyStatus })
    .from(recruitReplies)
    .innerJoin(threads, eq(threads.id, recruitReplies.threadId))
    .where(where)
    .orderBy(desc(threads.activeAt))
    .limit(MOST_REPLIES);
  const byCleaner = new Map(replies.map(({ userId, ...reply }) => [userId, reply]));
  const cleaners = await describeCleaners(ctx, property, [...byCleaner.keys()]);
  return cleaners.map((cleaner) => ({
    ...found(byCleaner.get(cleaner.id)),
    propertyId: property.id,
    cleaner,
  }));
}

export async function latestRequest(ctx: Context, property: PropertyRow): Promise<RecruitRequest | null> {
  const [request] = await ctx.db
    .select()
    .from(recruitRequests)
    .where(eq(recruitRequests.propertyId, property.id))
    .orderBy(desc(recruitRequests.createdAt), recruitRequests.status)
    .limit(1);
  if (!request) return null;
  const standing = and(
    eq(recruitReplies.requestId, request.id),
    sql`${replyStatus} in ('interested', 'hired')`,
  );
  return {
    ...request,
    createdAt: request.createdAt.toISOString(),
    replies: await findReplies(ctx, property, standing),
  };
}
