import * as calls from '@/contract/calls';

import { requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { acceptInvitation, listInvitations } from './invitations';
import { listMembers } from './members';
import { listOrganisations, ownOrganisation, renameOrganisation } from './organisations';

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
    route(calls.acceptInvitation, ({ ctx, viewer, params }) =>
      transact(ctx, (tx) => acceptInvitation(tx, viewer, params.membershipId)),
    ),
  ],
};
