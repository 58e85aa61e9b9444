// A thread's members are its cleaner, the owners, and the managers whom it concerns.

import { and, eq, inArray, isNull, not, or, type SQL, sql } from 'drizzle-orm';

import { type ThreadRow, threads } from '../database/schema/chat';
import { managerScopes } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { organiserRolesOf, type Viewer } from '../platform/viewer';
import { forbidden, membershipIdsOf } from './rights';

/** The rows of `threads` that the viewer is a member of. */
export function threadsOf(viewer: Viewer): SQL | undefined {
  const asCleaner = and(
    eq(threads.cleanerUserId, viewer.userId),
    not(threads.cleanerLeft),
    or(isNull(threads.membershipId), inArray(threads.membershipId, membershipIdsOf(viewer))),
  );
  const asOrganiser = organiserRolesOf(viewer).map(({ id, organisationId, role, propertyIds }) =>
    and(
      eq(threads.organisationId, organisationId),
      role === 'owner' ? undefined : or(eq(threads.managerId, id), inArray(threads.propertyId, propertyIds)),
    ),
  );
  return or(asCleaner, ...asOrganiser);
}

/** The rows of `memberships` on a thread's organising side. */
export function organisersIn({ organisationId, managerId, propertyId }: ThreadRow): SQL | undefined {
  return and(
    eq(memberships.organisationId, organisationId),
    eq(memberships.status, 'active'),
    sql`(${memberships.role} = 'owner' or ${memberships.role} = 'manager' and (
      ${memberships.id} = ${managerId} or ${memberships.id} in (
        select ${managerScopes.membershipId} from ${managerScopes} where ${managerScopes.propertyId} = ${propertyId})))`,
  );
}

/** The thread, for its members only. */
export async function memberThread(ctx: Context, viewer: Viewer, threadId: string): Promise<ThreadRow> {
  const [row] = await ctx.db
    .select({ thread: threads, isMember: sql<boolean | null>`${threadsOf(viewer)}` })
    .from(threads)
    .where(eq(threads.id, threadId));
  const { thread, isMember } = found(row);
  if (!isMember) throw forbidden();
  return thread;
}
