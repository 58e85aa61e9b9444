import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import type { Thread } from '@/contract/chat/shapes';
import { distinct } from '@/contract/lists';

import { forbidden, requireOrganiser } from '../access/rights';
import { organisersIn } from '../access/threads';
import { type ThreadRow, threads } from '../database/schema/chat';
import { managerScopes } from '../database/schema/properties';
import { type MembershipRow, memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { loadMember } from '../teams/members';

export const threadState = sql<Thread['state']>`case
  when threads.closed or threads.cleaner_user_id is null or exists(
    select from memberships where memberships.id = threads.membership_id and status <> 'active') then 'closed'
  when threads.cleaner_left then 'left'
  else 'open' end`;

export async function organiserUserIds(ctx: Context, thread: ThreadRow): Promise<string[]> {
  const organisers = await ctx.db.select().from(memberships).where(organisersIn(thread));
  return distinct(organisers.map(({ userId }) => userId));
}

function announceChange(tx: Transaction, changed: ThreadRow[]): void {
  const audience = {
    organisationIds: distinct(changed.map(({ organisationId }) => organisationId)),
    userIds: distinct(changed.map(({ cleanerUserId }) => cleanerUserId)),
  };
  tx.live.refresh(audience, ['chat', 'recruiting']);
}

/** Starts a thread. A team's thread that exists already is left as it is, and not returned. */
export async function startThread(
  tx: Transaction,
  values: Omit<typeof threads.$inferInsert, 'activeAt'>,
): Promise<ThreadRow | undefined> {
  const [thread] = await tx.db
    .insert(threads)
    .values({ ...values, activeAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (thread) announceChange(tx, [thread]);
  return thread;
}

export async function changeThreads(
  tx: Transaction,
  threadIds: string[],
  changes: Partial<Pick<ThreadRow, 'cleanerLeft' | 'closed' | 'membershipId'>>,
): Promise<void> {
  announceChange(
    tx,
    await tx.db.update(threads).set(changes).where(inArray(threads.id, threadIds)).returning(),
  );
}

export async function leaveThread(tx: Transaction, viewer: Viewer, thread: ThreadRow): Promise<void> {
  if (thread.cleanerUserId !== viewer.userId) throw forbidden();
  await changeThreads(tx, [thread.id], { cleanerLeft: true });
}

/** The manager who takes part: the one who writes, or the one of the property that a cleaner writes about. */
async function managerFor(
  ctx: Context,
  viewer: Viewer,
  cleaner: MembershipRow,
  propertyId: string | undefined,
): Promise<string | undefined> {
  if (cleaner.userId !== viewer.userId) {
    const { id, role } = requireOrganiser(viewer, cleaner.organisationId);
    return role === 'manager' ? id : undefined;
  }
  if (!propertyId) return undefined;
  const [manager] = await ctx.db
    .select({ id: memberships.id })
    .from(managerScopes)
    .innerJoin(memberships, eq(memberships.id, managerScopes.membershipId))
    .where(
      and(
        eq(managerScopes.propertyId, propertyId),
        eq(memberships.organisationId, cleaner.organisationId),
        eq(memberships.status, 'active'),
        ne(memberships.id, cleaner.id),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id)
    .limit(1);
  return manager?.id;
}

export async function openTeamThread(
  tx: Transaction,
  viewer: Viewer,
  membershipId: string,
  propertyId: string | undefined,
): Promise<{ threadId: string }> {
  const cleaner = await loadMember(tx, membershipId);
  const managerId = await managerFor(tx, viewer, cleaner, propertyId);
  const { organisationId, userId: cleanerUserId } = cleaner;
  if (!cleanerUserId) throw new Refusal(409, 'chat.notJoined');

  await startThread(tx, { organisationId, cleanerUserId, membershipId, managerId });
  const [thread] = await tx.db
    .select()
    .from(threads)
    .where(
      and(
        eq(threads.membershipId, membershipId),
        managerId ? eq(threads.managerId, managerId) : isNull(threads.managerId),
        isNull(threads.propertyId),
      ),
    );
  const { id: threadId, cleanerLeft } = found(thread);
  if (cleanerLeft && cleanerUserId === viewer.userId)
    await changeThreads(tx, [threadId], { cleanerLeft: false });
  return { threadId };
}
