import { and, eq } from 'drizzle-orm';

import { memberships } from '../database/schema/teams';
import { storeNotices } from '../notices/store';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { inTeam, lockTeam } from '../teams/members';
import { deleteOrganisation } from '../teams/organisations';
import { isLastOwner } from './departure';
import { eraseMedia } from './erase-media';

export async function closeOrganisation(tx: Transaction, viewer: Viewer, owner: Member): Promise<void> {
  const { organisationId } = owner;
  await lockTeam(tx, owner);
  if (!(await isLastOwner(tx, viewer, owner))) throw new Refusal(409, 'offboarding.otherOwners');

  const team = await tx.db
    .select()
    .from(memberships)
    .where(and(eq(memberships.organisationId, organisationId), inTeam));
  const userIds = team.flatMap(({ userId }) => userId ?? []);
  const { name } = await deleteOrganisation(tx, organisationId);
  await storeNotices(
    tx,
    userIds.map((userId) => ({
      kind: 'organisationClosed',
      to: { userId },
      label: name,
      actorId: viewer.userId,
    })),
  );
  await eraseMedia(tx, { of: 'organisations', id: organisationId });
  tx.live.disconnect({ userIds });
}
