import * as calls from '@/contract/calls';

import { requireEditorOf, requireInviter, requireOrganiserAt, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { describeProperty } from '../properties/describe';
import { loadProperty } from '../properties/load';
import { addProperty, duplicateProperty } from './add';
import { inviteToProperties, setCleaners } from './cleaners';
import { archiveProperty, editProperty, restoreProperty } from './edit';

export const portfolioCapability: Capability = {
  routes: [
    route(calls.addProperty, async ({ ctx, viewer, params, body }) => {
      const owner = requireOwner(viewer, params.organisationId);
      const added = await transact(ctx, (tx) => addProperty(tx, owner.organisationId, body, owner.id));
      return describeProperty(ctx, owner, added);
    }),
    route(calls.editProperty, async ({ ctx, viewer, params, body }) => {
      const editor = requireEditorOf(viewer, await loadProperty(ctx, params.propertyId), body);
      const edited = await transact(ctx, (tx) => editProperty(tx, editor, params.propertyId, body));
      return describeProperty(ctx, editor, edited);
    }),
    route(calls.duplicateProperty, async ({ ctx, viewer, params, body }) => {
      const source = await loadProperty(ctx, params.propertyId);
      const owner = requireOwner(viewer, source.organisationId);
      const copy = await transact(ctx, (tx) => duplicateProperty(tx, owner, source, body.name));
      return describeProperty(ctx, owner, copy);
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
      const organiser = requireOrganiserAt(viewer, await loadProperty(ctx, params.propertyId));
      const staffed = await transact(ctx, (tx) => setCleaners(tx, organiser, params.propertyId, body));
      return describeProperty(ctx, organiser, staffed);
    }),
    route(calls.inviteMember, ({ ctx, viewer, params, body }) => {
      const inviter = requireInviter(viewer, params.organisationId, body.role);
      return transact(ctx, (tx) => inviteToProperties(tx, viewer, inviter, body));
    }),
  ],
};
