import { and, eq, inArray } from 'drizzle-orm';

import { withinScope } from '../access/rights';
import { managerScopes, properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';

/** The rows of `properties` that an organiser runs. */
export function organisedBy(organiser: Member): ReturnType<typeof withinScope> {
  return withinScope(organiser, { organisationId: properties.organisationId, propertyId: properties.id });
}

export async function requireAllOrganised(
  ctx: Context,
  organiser: Member,
  propertyIds: string[],
): Promise<void> {
  const organised = await ctx.db.$count(
    properties,
    and(organisedBy(organiser), inArray(properties.id, propertyIds)),
  );
  if (organised < new Set(propertyIds).size) throw new Refusal(403, 'server.forbidden');
}

export async function storeScope(
  tx: Transaction,
  membershipId: string,
  propertyIds: string[],
): Promise<void> {
  await tx.db.delete(managerScopes).where(eq(managerScopes.membershipId, membershipId));
  if (propertyIds.length === 0) return;
  await tx.db
    .insert(managerScopes)
    .values(propertyIds.map((propertyId) => ({ membershipId, propertyId })))
    .onConflictDoNothing();
}
