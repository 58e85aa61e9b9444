import * as calls from '@/contract/calls';

import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { organisedProperty } from '../properties/load';
import { reviewAllAlerts } from './alerts';
import { addSupply, editSupply, enterStock, organisedSupply, removeSupply, suppliesOf } from './items';

export const suppliesCapability: Capability = {
  routes: [
    route(calls.listSupplies, async ({ ctx, viewer, params }) => {
      const property = await organisedProperty(ctx, viewer, params.propertyId);
      return suppliesOf(ctx, [property.id]);
    }),
    route(calls.addSupply, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) =>
        addSupply(tx, await organisedProperty(tx, viewer, params.propertyId), body),
      ),
    ),
    route(calls.editSupply, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) => editSupply(tx, await organisedSupply(tx, viewer, params.supplyId), body)),
    ),
    route(calls.enterStock, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) => enterStock(tx, await organisedSupply(tx, viewer, params.supplyId), body)),
    ),
    route(calls.removeSupply, ({ ctx, viewer, params }) =>
      transact(ctx, async (tx) => removeSupply(tx, await organisedSupply(tx, viewer, params.supplyId))),
    ),
  ],
  sweeps: [reviewAllAlerts],
};
