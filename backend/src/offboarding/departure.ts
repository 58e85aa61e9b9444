import { and, eq } from 'drizzle-orm';

import { mayRemove } from '../access/removal';
import { releaseJobs } from '../cleanings/upkeep';
import { type MembershipRow, memberships } from '../database/schema/teams';
import { propertiesWithCodeSeenBy } from '../entry-codes/log';
import { storeNotices } from '../notices/store';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { clearPlacesOf } from '../properties/store';
import { tellInviter, waitingFor } from '../teams/invitations';
import { loadMember, lockTeam } from '../teams/members';
import { listOrganisations } from '../teams/organisations';
import { endMembership } from '../teams/roles';

/** What every way out of a team has in common. */
async function depart(tx: Transaction, membershipId: string, actorId: string): Promise<MembershipRow> {
  const member = await endMembership(tx, membershipId);
  await clearPlacesOf(tx, membershipId);
  await releaseJobs(tx, member, actorId);
  // With no actor, so that an owner who removes them is told which codes to change as well.
  const exposed = await propertiesWithCodeSeenBy(tx, membershipId);
  await storeNotices(
    tx,
    exposed.map((propertyId) => ({ kind: 'codesSeen', to: 'owners', personId: membershipId, propertyId })),
  );
  return member;
}

export async function removeMember(tx: Transaction, organiser: Member, membershipId: string): Promise<void> {
  await lockTeam(tx, organiser);
  if (!(await mayRemove(tx, organiser, await loadMember(tx, membershipId))))
    throw new Refusal(403, 'offboarding.notYoursToRemove');
  const { userId, organisationId } = await depart(tx, membershipId, organiser.id);
  if (userId)
    await storeNotices(tx, [
      { kind: 'removedFromTeam', to: { userId }, organisationId, actorId: organiser.id },
    ]);
}

export async function leave(tx: Transaction, viewer: Viewer, member: Member): Promise<void> {
  await lockTeam(tx, member);
  if (await isLastOwner(tx, viewer, member)) throw new Refusal(409, 'offboarding.lastOwner');
  const { id, organisationId } = await depart(tx, member.id, member.id);
  await storeNotices(tx, [{ kind: 'memberLeft', to: 'owners', organisationId, actorId: id }]);
}

export async function declineInvitation(
  tx: Transaction,
  viewer: Viewer,
  membershipId: string,
): Promise<void> {
  const [invitation] = await tx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), waitingFor(viewer.phone)))
    .for('no key update');
  await tellInviter(tx, 'invitationDeclined', await depart(tx, found(invitation).id, membershipId));
}

export async function isLastOwner(tx: Transaction, viewer: Viewer, member: Member): Promise<boolean> {
  const [organisation] = await listOrganisations(tx, viewer.userId, eq(memberships.id, member.id));
  return found(organisation).lastOwner;
}
