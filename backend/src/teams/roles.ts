import { and, eq } from 'drizzle-orm';

import type { MemberRole } from '@/contract/teams/shapes';

import { requireAllOrganised } from '../access/scopes';
import { managerScopes } from '../database/schema/properties';
import { type MembershipRow, memberships, organisations } from '../database/schema/teams';
import { storeNotices } from '../notices/store';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { announceRights, loadMember, lockTeam } from './members';

/** An owner changes only the others' roles, so an organisation always keeps an owner. */
export async function changeRole(
  tx: Transaction,
  owner: Member,
  membershipId: string,
  role: MemberRole,
  propertyIds: string[] = [],
): Promise<void> {
  await lockTeam(tx, owner);
  const member = await loadMember(tx, membershipId);
  if (member.id === owner.id) throw new Refusal(409, 'teams.ownRole');
  if (role === 'owner' && member.status !== 'active') throw new Refusal(409, 'teams.notJoined');
  await requireAllOrganised(tx, owner, propertyIds);

  await tx.db.update(memberships).set({ role }).where(eq(memberships.id, membershipId));
  await storeScope(tx, membershipId, role === 'manager' ? propertyIds : []);
  if (role !== 'cleaner' && role !== member.role) {
    const kind = role === 'owner' ? 'madeOwner' : 'madeManager';
    await storeNotices(tx, [
      { kind, to: { membershipId }, organisationId: owner.organisationId, actorId: owner.id },
    ]);
  }
  await announceRights(tx, member);
}

/** The row stays, for the history and the reports that name it. */
export async function endMembership(tx: Transaction, membershipId: string): Promise<MembershipRow> {
  const [row] = await tx.db
    .update(memberships)
    .set({ status: 'removed' })
    .where(eq(memberships.id, membershipId))
    .returning();
  const member = found(row);
  await storeScope(tx, membershipId, []);
  if (member.userId) {
    await tx.db
      .update(organisations)
      .set({ founderId: null })
      .where(and(eq(organisations.id, member.organisationId), eq(organisations.founderId, member.userId)));
  }
  await announceRights(tx, member);
  return member;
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
