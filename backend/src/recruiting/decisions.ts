import { and, eq, type SQL } from 'drizzle-orm';

import type { Reply } from '@/contract/recruiting/shapes';

import { requireOrganiser } from '../access/rights';
import { loadUser } from '../accounts/profile';
import { changeThreads } from '../chat/threads';
import type { PropertyRow } from '../database/schema/properties';
import { recruitReplies, recruitRequests } from '../database/schema/recruiting';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { setCleaners } from '../portfolio/cleaners';
import { organisedProperty } from '../properties/load';
import { admitCleaner } from '../teams/invitations';
import { findReplies, lockRequest } from './requests';

/** A reply that the viewer has been found to have the right to decide on. */
interface Application {
  threadId: string;
  requestId: string;
  property: PropertyRow;
}

export async function organisedReply(ctx: Context, viewer: Viewer, threadId: string): Promise<Application> {
  const [reply] = await ctx.db
    .select({ requestId: recruitRequests.id, propertyId: recruitRequests.propertyId })
    .from(recruitReplies)
    .innerJoin(recruitRequests, eq(recruitRequests.id, recruitReplies.requestId))
    .where(eq(recruitReplies.threadId, threadId));
  const { requestId, propertyId } = found(reply);
  return { threadId, requestId, property: await organisedProperty(ctx, viewer, propertyId) };
}

export async function describeReply(ctx: Context, { property, threadId }: Application): Promise<Reply> {
  const [reply] = await findReplies(ctx, property, eq(recruitReplies.threadId, threadId));
  return found(reply);
}

async function holdUndecided(tx: Transaction, application: Application): Promise<Reply> {
  await lockRequest(tx, application.requestId);
  const reply = await describeReply(tx, application);
  if (reply.status !== 'interested') throw new Refusal(409, 'recruiting.notWaiting');
  return reply;
}

async function turnDown(tx: Transaction, { organisationId, town }: PropertyRow, which: SQL): Promise<void> {
  const declined = await tx.db
    .update(recruitReplies)
    .set({ status: 'declined' })
    .where(and(which, eq(recruitReplies.status, 'interested')))
    .returning();
  await changeThreads(
    tx,
    declined.map(({ threadId }) => threadId),
    { closed: true },
  );
  await storeNotices(
    tx,
    declined.map(({ userId }) => ({ kind: 'notHired', to: { userId }, organisationId, label: town })),
  );
}

async function endRequest(
  tx: Transaction,
  property: PropertyRow,
  requestId: string,
  status: 'filled' | 'closed',
): Promise<void> {
  await tx.db.update(recruitRequests).set({ status }).where(eq(recruitRequests.id, requestId));
  await turnDown(tx, property, eq(recruitReplies.requestId, requestId));
  tx.live.refresh({ organisationIds: [property.organisationId] }, ['recruiting']);
}

export async function closeRequest(tx: Transaction, viewer: Viewer, requestId: string): Promise<void> {
  const { propertyId, status } = await lockRequest(tx, requestId);
  const property = await organisedProperty(tx, viewer, propertyId);
  if (status === 'open') await endRequest(tx, property, requestId, 'closed');
}

export async function decline(tx: Transaction, application: Application): Promise<void> {
  await holdUndecided(tx, application);
  await turnDown(tx, application.property, eq(recruitReplies.threadId, application.threadId));
}

export async function hire(
  tx: Transaction,
  viewer: Viewer,
  application: Application,
  makeDefault: boolean,
): Promise<{ membershipId: string }> {
  const { threadId, requestId, property } = application;
  const { organisationId } = property;
  const organiser = requireOrganiser(viewer, organisationId);
  const { cleaner } = await holdUndecided(tx, application);
  const membershipId = await admitCleaner(tx, organiser, await loadUser(tx, cleaner.id));

  await tx.db.update(recruitReplies).set({ status: 'hired' }).where(eq(recruitReplies.threadId, threadId));
  await changeThreads(tx, [threadId], { membershipId });
  await endRequest(tx, property, requestId, 'filled');
  const facts = { organisationId, actorId: organiser.id };
  await storeNotices(tx, [{ ...facts, kind: 'hired', to: { membershipId }, threadId }]);
  if (!cleaner.membershipId)
    await storeNotices(tx, [{ ...facts, kind: 'memberJoined', to: 'owners', personId: membershipId }]);
  if (makeDefault) await setCleaners(tx, organiser, property.id, { defaultCleanerId: membershipId });
  return { membershipId };
}
