import * as calls from '@/contract/calls';

import { requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { invoicesOf, issueMonthlyInvoices } from './invoices';
import { currentPlan } from './plan';

export const billingCapability: Capability = {
  routes: [
    route(calls.getBilling, async ({ ctx, viewer, params: { organisationId } }) => {
      requireOwner(viewer, organisationId);
      return {
        plan: await currentPlan(ctx, organisationId),
        invoices: await invoicesOf(ctx, organisationId),
      };
    }),
  ],
  sweeps: [issueMonthlyInvoices],
};
