import * as calls from '@/contract/calls';

import { requireOrganiser, requireOwner } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { listConcerns, listUnstaffed, readAttention } from './attention';
import { listJobs, readAgenda, sumHours } from './cleaner';
import { forgetPastDaysOff, readDaysOff, setDaysOff } from './days-off';
import { countDays, listSchedule } from './organiser';
import { readSetUp } from './set-up';

export const schedulesCapability: Capability = {
  routes: [
    route(calls.listSchedule, ({ ctx, viewer, params, query }) =>
      listSchedule(ctx, requireOrganiser(viewer, params.organisationId), query),
    ),
    route(calls.countScheduleDays, ({ ctx, viewer, params, query }) =>
      countDays(ctx, requireOrganiser(viewer, params.organisationId), query),
    ),
    route(calls.getAttention, async ({ ctx, viewer, params }) => ({
      groups: await readAttention(ctx, requireOrganiser(viewer, params.organisationId)),
    })),
    route(calls.listConcerns, async ({ ctx, viewer, params, query }) => ({
      concerns: await listConcerns(ctx, requireOrganiser(viewer, params.organisationId), query.kind),
    })),
    route(calls.listUnstaffed, ({ ctx, viewer, params, query }) =>
      listUnstaffed(ctx, requireOrganiser(viewer, params.organisationId), query),
    ),
    route(calls.getSetUp, ({ ctx, viewer, params }) =>
      readSetUp(ctx, requireOwner(viewer, params.organisationId).organisationId),
    ),
    route(calls.getAgenda, ({ ctx, viewer }) => readAgenda(ctx, viewer)),
    route(calls.listMyJobs, ({ ctx, viewer, query }) => listJobs(ctx, viewer, query)),
    route(calls.listMyHours, async ({ ctx, viewer }) => ({ hours: await sumHours(ctx, viewer) })),
    route(calls.getDaysOff, ({ ctx, viewer }) => readDaysOff(ctx, viewer)),
    route(calls.setDaysOff, ({ ctx, viewer, body }) => setDaysOff(ctx, viewer, body.days, body.off)),
  ],
  sweeps: [forgetPastDaysOff],
};
