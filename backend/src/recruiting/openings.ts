import { and, eq, isNull, not, notInArray, type SQL, sql } from 'drizzle-orm';

import { replyEvent } from '@/contract/chat/events';
import type { Opening } from '@/contract/recruiting/shapes';

import { changeThreads, organiserUserIds, startThread } from '../chat/threads';
import { threads } from '../database/schema/chat';
import { properties } from '../database/schema/properties';
import { recruitReplies, recruitRequests } from '../database/schema/recruiting';
import { organisations } from '../database/schema/teams';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { organiserRolesOf, type Viewer } from '../platform/viewer';
import { loadProperty } from '../properties/load';
import { findProfile } from './profiles';
import { BLUR_KM, boxAround, kmFrom, wholeKm } from './reach';
import { lockRequest } from './requests';

const MOST_OPENINGS = 200;

/**
 * Measured to each request's blurred position, so that moving one's home about cannot find the door.
 * The radii are widened by the blur, so that everybody who was sent a request sees it.
 */
export async function findOpenings(ctx: Context, viewer: Viewer, where?: SQL): Promise<Opening[]> {
  const profile = await findProfile(ctx, viewer.userId);
  if (!profile) return [];
  const organised = organiserRolesOf(viewer).map(({ organisationId }) => organisationId);
  const { id, message, createdAt } = recruitRequests;
  const { town, kind, bedrooms, bathrooms } = properties;
  const km = kmFrom(profile.home, recruitRequests);

  const rows = await ctx.db
    .select({
      request: { id, message, createdAt },
      place: { town, kind, bedrooms, bathrooms },
      km,
      organisationName: organisations.name,
      threadId: threads.id,
    })
    .from(recruitRequests)
    .innerJoin(properties, eq(properties.id, recruitRequests.propertyId))
    .innerJoin(organisations, eq(organisations.id, properties.organisationId))
    .leftJoin(recruitReplies, and(eq(recruitReplies.requestId, id), eq(recruitReplies.userId, viewer.userId)))
    .leftJoin(threads, and(eq(threads.id, recruitReplies.threadId), not(threads.cleanerLeft)))
    .where(
      and(
        eq(recruitRequests.status, 'open'),
        isNull(properties.archivedAt),
        boxAround(profile.home, profile.radiusKm + BLUR_KM, recruitRequests),
        sql`${km} - ${BLUR_KM} <= least(${recruitRequests.radiusKm}, ${profile.radiusKm})`,
        sql`${recruitReplies.status} is distinct from 'declined'`,
        notInArray(organisations.id, organised),
        where,
      ),
    )
    .orderBy(km, id)
    .limit(MOST_OPENINGS);
  return rows.map(({ request, place, km, ...rest }) => ({
    ...request,
    ...place,
    ...rest,
    distanceKm: wholeKm(km),
    createdAt: request.createdAt.toISOString(),
  }));
}

/** Opens the cleaner's thread on a request, or returns them to the one that they have. */
export async function showInterest(tx: Transaction, viewer: Viewer, requestId: string): Promise<string> {
  const { userId } = viewer;
  const { propertyId, message } = await lockRequest(tx, requestId);
  const [opening] = await findOpenings(tx, viewer, eq(recruitRequests.id, requestId));
  if (!opening) throw new Refusal(403, 'recruiting.notOpen');

  const [earlier] = await tx.db
    .select()
    .from(recruitReplies)
    .where(and(eq(recruitReplies.requestId, requestId), eq(recruitReplies.userId, userId)));
  if (earlier) {
    await changeThreads(tx, [earlier.threadId], { cleanerLeft: false });
    return earlier.threadId;
  }

  const { organisationId } = await loadProperty(tx, propertyId);
  const thread = found(
    await startThread(tx, { organisationId, propertyId, cleanerUserId: userId, requestMessage: message }),
  );
  const threadId = thread.id;
  await tx.db.insert(recruitReplies).values({ requestId, userId, threadId });
  await storeNotices(tx, [
    { kind: 'recruitInterest', to: 'organisers', actorId: userId, propertyId, threadId },
  ]);
  const userIds = await organiserUserIds(tx, thread);
  tx.live.emit({ userIds }, replyEvent.name, { requestId, threadId });
  return threadId;
}
