// A thread's members are its cleaner, the owners, and the managers whom it concerns.

import { and, eq, inArray, isNull, not, or, type SQL, sql } from 'drizzle-orm';

import { type ThreadRow, threads } from '../database/schema/chat';
import { managerScopes } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Viewer } from '../platform/viewer';

/** The rows of `threads` that the viewer is a member of. */
export function threadsOf(viewer: Viewer): SQL | undefined {
  const ownIds = viewer.memberships.map(({ id }) => id);
  const asCleaner = and(
    eq(threads.cleanerUserId, viewer.userId),
    not(threads.cleanerLeft),
    or(isNull(threads.membershipId), inArray(threads.membershipId, ownIds)),
  );
  const asOrganiser = viewer.memberships
    .filter(({ role }) => role !== 'cleaner')
    .map(({ id, organisationId, role, propertyIds }) =>
      and(
        eq(threads.organisationId, organisationId),
        role === 'owner'
          ? undefined
          : or(eq(threads.managerId, id), inArray(threads.propertyId, propertyIds)),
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
