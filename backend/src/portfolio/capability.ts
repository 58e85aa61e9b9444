import * as calls from '@/contract/calls';
import { managersDetails } from '@/contract/properties/shapes';

import { addProperty, duplicateProperty } from './add';
import { inviteToProperties, setCleaners } from './cleaners';
import { archiveProperty, editProperty, restoreProperty } from './edit';
import { requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { describeProperty } from '../properties/describe';
import { loadProperty, organisedProperty } from '../properties/load';
import { requireInviter } from '../teams/invitations';

export const portfolioCapability: Capability = {
  routes: [
    route(calls.addProperty, async ({ ctx, viewer, params, body }) => {
      const owner = requireOwner(viewer, params.organisationId);
      const added = await transact(ctx, (tx) => addProperty(tx, owner.organisationId, body, owner.id));
      return describeProperty(ctx, viewer, added);
    }),
    route(calls.editProperty, async ({ ctx, viewer, params, body }) => {
      const { id, organisationId } = await organisedProperty(ctx, viewer, params.propertyId);
      const forManagers = Object.keys(body).every((detail) => detail in managersDetails.shape);
      const editor = (forManagers ? requireOrganiser : requireOwner)(viewer, organisationId);
      return describeProperty(ctx, viewer, await transact(ctx, (tx) => editProperty(tx, editor, id, body)));
    }),
    route(calls.duplicateProperty, async ({ ctx, viewer, params, body }) => {
      const source = await loadProperty(ctx, params.propertyId);
      const owner = requireOwner(viewer, source.organisationId);
      const copy = await transact(ctx, (tx) => duplicateProperty(tx, owner, source, body.name));
      return describeProperty(ctx, viewer, copy);
    }),
    route(calls.archiveProperty, async ({ ctx, viewer, params }) => {
      const { id, organisationId } = await loadProperty(ctx, params.propertyId);
      const owner = requireOwner(viewer, organisationId);
      await transact(ctx, (tx) => archiveProperty(tx, owner, id));
    }),
    route(calls.restoreProperty, async ({ ctx, viewer, params }) => {
      const { id, organisationId } = await loadProperty(ctx, params.propertyId);
      const owner = requireOwner(viewer, organisationId);
      await transact(ctx, (tx) => restoreProperty(tx, owner, id));
    }),
    route(calls.setPropertyCleaners, async ({ ctx, viewer, params, body }) => {
      const { id, organisationId } = await organisedProperty(ctx, viewer, params.propertyId);
      const organiser = requireOrganiser(viewer, organisationId);
      return describeProperty(ctx, viewer, await transact(ctx, (tx) => setCleaners(tx, organiser, id, body)));
    }),
    route(calls.inviteMember, ({ ctx, viewer, params, body }) => {
      const inviter = requireInviter(viewer, params.organisationId, body.role);
      return transact(ctx, (tx) => inviteToProperties(tx, viewer, inviter, body));
    }),
  ],
};
