import * as calls from '@/contract/calls';
import type { Report } from '@/contract/reports/shapes';

import { requireOrganiserOf } from '../access/rights';
import { loadCleaning } from '../cleanings/load';
import type { Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import { route } from '../platform/route';
import type { Viewer } from '../platform/viewer';
import { organisedProperty } from '../properties/load';
import { exportReport } from './export';
import { listReports, readReport } from './read';

async function organisedReport(ctx: Context, viewer: Viewer, cleaningId: string): Promise<Report> {
  const cleaning = await loadCleaning(ctx, cleaningId);
  return readReport(ctx, requireOrganiserOf(viewer, cleaning), cleaning);
}

export const reportsCapability: Capability = {
  routes: [
    route(calls.listReports, async ({ ctx, viewer, params, query }) =>
      listReports(ctx, await organisedProperty(ctx, viewer, params.propertyId), query.cursor),
    ),
    route(calls.getReport, ({ ctx, viewer, params }) => organisedReport(ctx, viewer, params.cleaningId)),
    route(calls.exportReport, async ({ ctx, viewer, params, query }) =>
      exportReport(ctx, await organisedReport(ctx, viewer, params.cleaningId), query.language),
    ),
  ],
};
