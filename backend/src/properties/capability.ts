import * as calls from '@/contract/calls';

import { describeProperty } from './describe';
import { listProperties, listPropertyNames } from './list';
import { loadProperty } from './load';
import { requireOrganiser } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';

export const propertiesCapability: Capability = {
  routes: [
    route(calls.getProperty, async ({ ctx, viewer, params }) =>
      describeProperty(ctx, viewer, await loadProperty(ctx, params.propertyId)),
    ),
    route(calls.listPropertyNames, ({ ctx, viewer, params }) =>
      listPropertyNames(ctx, requireOrganiser(viewer, params.organisationId)),
    ),
    route(calls.listProperties, ({ ctx, viewer, params, query }) =>
      listProperties(ctx, requireOrganiser(viewer, params.organisationId), query),
    ),
  ],
};
