import type { PropertyCleaners } from '@/contract/properties/shapes';
import type { InvitationInput, TeamMember } from '@/contract/teams/shapes';

import { requireAllOrganised } from '../access/scopes';
import { offerUnassigned } from '../cleanings/upkeep';
import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { backupCleanerIdsOf } from '../properties/describe';
import { lockProperty } from '../properties/load';
import { storeBackups, updateProperty } from '../properties/store';
import { invite } from '../teams/invitations';
import { describeMember, holdTeamMembers } from '../teams/members';

/** Changes what is given and keeps the rest. The default cleaner is never a backup as well. */
export async function setCleaners(
  tx: Transaction,
  organiser: Member,
  propertyId: string,
  given: Partial<PropertyCleaners>,
): Promise<PropertyRow> {
  const named = [given.defaultCleanerId ?? [], given.backupCleanerIds ?? []].flat();
  await holdTeamMembers(tx, organiser.organisationId, named);
  const before = await lockProperty(tx, propertyId);
  const { defaultCleanerId = before.defaultCleanerId } = given;
  const backupIds = given.backupCleanerIds ?? (await backupCleanerIdsOf(tx, propertyId));

  await storeBackups(
    tx,
    propertyId,
    backupIds.filter((id) => id !== defaultCleanerId),
  );
  const defaultSelfChosen =
    defaultCleanerId === before.defaultCleanerId
      ? before.defaultSelfChosen
      : defaultCleanerId === organiser.id;
  const property = await updateProperty(tx, before, { defaultCleanerId, defaultSelfChosen });
  if (given.defaultCleanerId) await offerUnassigned(tx, propertyId, organiser.id);
  return property;
}

/** Invites somebody to their properties: a manager to run them, a cleaner to be their default. */
export async function inviteToProperties(
  tx: Transaction,
  viewer: Viewer,
  inviter: Member,
  invitation: InvitationInput,
): Promise<TeamMember> {
  await requireAllOrganised(tx, inviter, invitation.propertyIds);
  const { id } = await invite(tx, viewer, inviter, invitation);
  if (invitation.role === 'cleaner') {
    for (const propertyId of invitation.propertyIds)
      await setCleaners(tx, inviter, propertyId, { defaultCleanerId: id });
  }
  return describeMember(tx, inviter, id);
}
