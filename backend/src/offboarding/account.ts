import { and, eq, ne } from 'drizzle-orm';

import type { CallRequest, CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { Organisation, TeamMember } from '@/contract/teams/shapes';

import { requireMember } from '../access/rights';
import { users } from '../database/schema/accounts';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Member, Viewer } from '../platform/viewer';
import { forgetPerson, listMembers, lockTeam } from '../teams/members';
import { listOrganisations, renameOrganisation } from '../teams/organisations';
import { changeRole } from '../teams/roles';
import { closeOrganisation } from './closing';
import { leave } from './departure';
import { eraseMedia } from './erase-media';

type Handovers = CallRequest<typeof calls.deleteAccount>['body']['handovers'];

function successorsOf(ctx: Context, owner: Member): Promise<TeamMember[]> {
  return listMembers(ctx, owner, and(eq(memberships.status, 'active'), ne(memberships.id, owner.id)));
}

/** An organisation with nothing and nobody in it is closed without a question. */
function isEmpty({ propertyCount, archivedCount }: Organisation, successors: TeamMember[]): boolean {
  return propertyCount + archivedCount + successors.length === 0;
}

export async function listHandovers(
  ctx: Context,
  viewer: Viewer,
): Promise<CallResponse<typeof calls.listHandovers>> {
  const organisations = [];
  for (const organisation of await listOrganisations(ctx, viewer.userId)) {
    if (!organisation.lastOwner) continue;
    const successors = await successorsOf(ctx, requireMember(viewer, organisation.id));
    if (!isEmpty(organisation, successors)) organisations.push({ ...organisation, successors });
  }
  return { organisations };
}

async function handOverOrClose(
  tx: Transaction,
  viewer: Viewer,
  organisation: Organisation,
  handovers: Handovers,
): Promise<void> {
  const owner = requireMember(viewer, organisation.id);
  const successors = await successorsOf(tx, owner);
  const successorId = handovers.find(({ organisationId }) => organisationId === organisation.id)?.successorId;
  if (successorId === null || isEmpty(organisation, successors)) return closeOrganisation(tx, viewer, owner);

  const successor = successors.find(({ id }) => id === successorId);
  if (!successor) throw new Refusal(409, 'offboarding.undecided', { name: organisation.name });
  await changeRole(tx, owner, successor.id, 'owner');
  // An organisation that was never given a name of its own still has its founder's.
  if (organisation.name === viewer.name) await renameOrganisation(tx, organisation.id, successor.name);
  await leave(tx, viewer, owner);
}

export async function deleteAccount(tx: Transaction, viewer: Viewer, handovers: Handovers): Promise<void> {
  const { userId } = viewer;
  for (const member of viewer.memberships) await lockTeam(tx, member);
  for (const organisation of await listOrganisations(tx, userId)) {
    if (organisation.lastOwner) await handOverOrClose(tx, viewer, organisation, handovers);
    else await leave(tx, viewer, requireMember(viewer, organisation.id));
  }
  await forgetPerson(tx, viewer);
  await tx.db.delete(users).where(eq(users.id, userId));
  await eraseMedia(tx, { of: 'users', id: userId });
  tx.live.disconnect({ userIds: [userId] });
}
