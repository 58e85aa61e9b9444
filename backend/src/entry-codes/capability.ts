import * as calls from '@/contract/calls';

import { requireOwner } from '../access/rights';
import { loadCleaning } from '../cleanings/load';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { loadProperty, lockProperty, ownedProperty } from '../properties/load';
import { codeSetAt, readCode, readCodeForJob, setCode } from './codes';
import { readCodeLog } from './log';

export const entryCodesCapability: Capability = {
  routes: [
    route(calls.getEntryCodeState, async ({ ctx, viewer, params }) => {
      const property = await ownedProperty(ctx, viewer, params.propertyId);
      return { setAt: await codeSetAt(ctx, property.id) };
    }),
    route(calls.setEntryCode, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) => {
        const property = await lockProperty(tx, params.propertyId);
        await setCode(tx, property, requireOwner(viewer, property.organisationId), body.code);
      }),
    ),
    route(calls.revealEntryCode, ({ ctx, viewer, params }) =>
      transact(ctx, async (tx) => {
        const property = await loadProperty(tx, params.propertyId);
        return {
          code: await readCode(tx, property.id, requireOwner(viewer, property.organisationId), 'view'),
        };
      }),
    ),
    route(calls.readJobEntryCode, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) =>
        readCodeForJob(tx, viewer, await loadCleaning(tx, params.cleaningId), body.purpose),
      ),
    ),
    route(calls.listCodeLog, async ({ ctx, viewer, params, query }) => {
      const property = await ownedProperty(ctx, viewer, params.propertyId);
      return readCodeLog(ctx, property.id, query.before);
    }),
  ],
};
