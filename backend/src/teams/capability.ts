import * as calls from '@/contract/calls';

import { requireInviter, requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { acceptInvitation, listInvitations, resendInvitation } from './invitations';
import { describeInDetail } from './member-detail';
import { listMembers, loadMember } from './members';
import { listOrganisations, ownOrganisation, renameOrganisation } from './organisations';
import { changeRole } from './roles';

export const teamsCapability: Capability = {
  routes: [
    route(calls.listOrganisations, async ({ ctx, viewer }) => ({
      organisations: await listOrganisations(ctx, viewer.userId),
      invitations: await listInvitations(ctx, viewer.phone),
    })),
    route(calls.createOrganisation, ({ ctx, viewer, body }) =>
      transact(ctx, (tx) => ownOrganisation(tx, viewer, body.name)),
    ),
    route(calls.renameOrganisation, ({ ctx, viewer, params, body }) => {
      requireOwner(viewer, params.organisationId);
      return renameOrganisation(ctx, params.organisationId, body.name);
    }),
    route(calls.listMembers, async ({ ctx, viewer, params }) => ({
      members: await listMembers(ctx, requireOrganiser(viewer, params.organisationId)),
    })),
    route(calls.getMember, async ({ ctx, viewer, params }) => {
      const member = await loadMember(ctx, params.membershipId);
      return describeInDetail(ctx, requireOrganiser(viewer, member.organisationId), member);
    }),
    route(calls.changeMember, async ({ ctx, viewer, params, body }) => {
      const { id, organisationId } = await loadMember(ctx, params.membershipId);
      const owner = requireOwner(viewer, organisationId);
      await transact(ctx, (tx) => changeRole(tx, owner, id, body.role, body.propertyIds));
    }),
    route(calls.resendInvitation, async ({ ctx, viewer, params }) => {
      const invited = await loadMember(ctx, params.membershipId);
      requireInviter(viewer, invited.organisationId, invited.role);
      await transact(ctx, (tx) => resendInvitation(tx, viewer, invited));
    }),
    route(calls.acceptInvitation, ({ ctx, viewer, params }) =>
      transact(ctx, (tx) => acceptInvitation(tx, viewer, params.membershipId)),
    ),
  ],
};
