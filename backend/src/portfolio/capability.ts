import * as calls from '@/contract/calls';

import { requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { describeProperty } from '../properties/describe';
import { organisedProperty } from '../properties/load';
import { addProperty } from './add';
import { inviteToProperties, setCleaners } from './cleaners';

export const portfolioCapability: Capability = {
  routes: [
    route(calls.addProperty, async ({ ctx, viewer, params, body }) => {
      requireOwner(viewer, params.organisationId);
      const added = await transact(ctx, (tx) => addProperty(tx, params.organisationId, body));
      return describeProperty(ctx, viewer, added);
    }),
    route(calls.setPropertyCleaners, async ({ ctx, viewer, params, body }) => {
      const { id, organisationId } = await organisedProperty(ctx, viewer, params.propertyId);
      const organiser = requireOrganiser(viewer, organisationId);
      return describeProperty(ctx, viewer, await transact(ctx, (tx) => setCleaners(tx, organiser, id, body)));
    }),
    route(calls.inviteMember, ({ ctx, viewer, params, body }) => {
      const requireInviter = body.role === 'manager' ? requireOwner : requireOrganiser;
      const inviter = requireInviter(viewer, params.organisationId);
      return transact(ctx, (tx) => inviteToProperties(tx, viewer, inviter, body));
    }),
  ],
};
