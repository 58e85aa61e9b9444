import { and, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { Organisation } from '@/contract/teams/shapes';

import { managerScopes, properties } from '../database/schema/properties';
import { memberships, organisations } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Viewer } from '../platform/viewer';
import { announceRights } from './members';

function countOrganised(which: SQL): SQL<number> {
  return sql`(
    select count(*)::int from ${properties}
    where ${memberships.role} <> 'cleaner' and ${eq(properties.organisationId, organisations.id)} and ${which}
      and (${memberships.role} = 'owner' or ${properties.id} in (
        select ${managerScopes.propertyId} from ${managerScopes}
        where ${eq(managerScopes.membershipId, memberships.id)})))`;
}

export function listOrganisations(ctx: Context, userId: string, only?: SQL): Promise<Organisation[]> {
  return ctx.db
    .select({
      id: organisations.id,
      name: organisations.name,
      role: memberships.role,
      membershipId: memberships.id,
      own: sql<boolean>`${organisations.founderId} is not distinct from ${memberships.userId}`,
      propertyCount: countOrganised(isNull(properties.archivedAt)),
      archivedCount: countOrganised(isNotNull(properties.archivedAt)),
      lastOwner: sql<boolean>`${memberships.role} = 'owner' and not exists (
        select from memberships other
        where other.organisation_id = ${organisations.id} and other.id <> ${memberships.id}
          and other.role = 'owner' and other.status = 'active')`,
    })
    .from(memberships)
    .innerJoin(organisations, eq(organisations.id, memberships.organisationId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active'), only))
    .orderBy(memberships.createdAt, organisations.name);
}

/** The viewer's own organisation, which is made the first time that they need it. */
export async function ownOrganisation(tx: Transaction, viewer: Viewer, name?: string): Promise<Organisation> {
  const { userId } = viewer;
  const [created] = await tx.db
    .insert(organisations)
    .values({ name: name ?? viewer.name ?? viewer.phone, founderId: userId, createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (created) {
    const founder = { organisationId: created.id, userId, invitedPhone: null };
    await tx.db
      .insert(memberships)
      .values({ ...founder, role: 'owner', status: 'active', createdAt: tx.now });
    await announceRights(tx, founder);
  }
  const [own] = await listOrganisations(tx, userId, eq(organisations.founderId, userId));
  return found(own);
}

export async function renameOrganisation(ctx: Context, organisationId: string, name: string): Promise<void> {
  await ctx.db.update(organisations).set({ name }).where(eq(organisations.id, organisationId));
  ctx.live.refresh({ organisationIds: [organisationId] }, ['organisations']);
}

/** Its properties, cleanings and all that hangs on them go with it. */
export async function deleteOrganisation(tx: Transaction, organisationId: string): Promise<{ name: string }> {
  const [deleted] = await tx.db.delete(organisations).where(eq(organisations.id, organisationId)).returning();
  return found(deleted);
}
