import * as calls from '@/contract/calls';

import { requireMember, requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { loadMember } from '../teams/members';
import { deleteAccount, listHandovers } from './account';
import { closeOrganisation } from './closing';
import { declineInvitation, leave, removeMember } from './departure';
import { erasingMedia } from './erase-media';

export const offboardingCapability: Capability = {
  routes: [
    route(calls.removeMember, async ({ ctx, viewer, params }) => {
      const { id, organisationId } = await loadMember(ctx, params.membershipId);
      const organiser = requireOrganiser(viewer, organisationId);
      await transact(ctx, (tx) => removeMember(tx, organiser, id));
    }),
    route(calls.declineInvitation, ({ ctx, viewer, params }) =>
      transact(ctx, (tx) => declineInvitation(tx, viewer, params.membershipId)),
    ),
    route(calls.leaveOrganisation, ({ ctx, viewer, params }) => {
      const member = requireMember(viewer, params.organisationId);
      return transact(ctx, (tx) => leave(tx, viewer, member));
    }),
    route(calls.closeOrganisation, ({ ctx, viewer, params }) => {
      const owner = requireOwner(viewer, params.organisationId);
      return transact(ctx, (tx) => closeOrganisation(tx, viewer, owner));
    }),
    route(calls.listHandovers, ({ ctx, viewer }) => listHandovers(ctx, viewer)),
    route(calls.deleteAccount, ({ ctx, viewer, body }) =>
      transact(ctx, (tx) => deleteAccount(tx, viewer, body.handovers)),
    ),
  ],
  jobs: [erasingMedia],
};
