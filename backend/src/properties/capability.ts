import * as calls from '@/contract/calls';

import { requireOrganiser, requireOrganiserAt } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { describeProperty } from './describe';
import { listProperties, listPropertyNames } from './list';
import { loadProperty } from './load';

export const propertiesCapability: Capability = {
  routes: [
    route(calls.getProperty, async ({ ctx, viewer, params }) => {
      const property = await loadProperty(ctx, params.propertyId);
      return describeProperty(ctx, requireOrganiserAt(viewer, property), property);
    }),
    route(calls.listPropertyNames, ({ ctx, viewer, params }) =>
      listPropertyNames(ctx, requireOrganiser(viewer, params.organisationId)),
    ),
    route(calls.listProperties, ({ ctx, viewer, params, query }) =>
      listProperties(ctx, requireOrganiser(viewer, params.organisationId), query),
    ),
  ],
};
