import * as calls from '@/contract/calls';
import { metresBetween } from '@/contract/places/distance';

import { requireOrganiserOf } from '../access/rights';
import { applyCommand } from '../cleanings/apply';
import { loadCleaning, ownJob } from '../cleanings/load';
import { answeringUpload } from '../media/receive';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { loadProperty } from '../properties/load';
import { recordActions } from './actions';
import { resolveIssue } from './issues';
import { jobsAhead, readJob } from './jobs';
import { readProgress } from './progress';
import { showOrganisers } from './tell-organisers';
import { receiveJobMedia } from './uploads';

export const jobRunsCapability: Capability = {
  routes: [
    route(calls.listJobsAhead, ({ ctx, viewer }) => jobsAhead(ctx, viewer)),
    route(calls.getJob, async ({ ctx, viewer, params }) => {
      await ownJob(ctx, viewer, params.cleaningId);
      return readJob(ctx, viewer, params.cleaningId);
    }),
    route(calls.measureJobDistance, async ({ ctx, viewer, params, body }) => {
      const { job } = await ownJob(ctx, viewer, params.cleaningId);
      return { metres: metresBetween(body, await loadProperty(ctx, job.propertyId)) };
    }),
    route(calls.recordJobActions, ({ ctx, viewer, params, body }) =>
      transact(ctx, (tx) => recordActions(tx, viewer, params.cleaningId, body.actions)),
    ),
    route(calls.uploadJobMedia, ({ ctx, ...upload }) =>
      answeringUpload(upload.request, () => receiveJobMedia(ctx, upload)),
    ),

    route(calls.getJobProgress, async ({ ctx, viewer, params }) => {
      const cleaning = await loadCleaning(ctx, params.cleaningId);
      return readProgress(ctx, cleaning, requireOrganiserOf(viewer, cleaning).id);
    }),
    route(calls.closeJob, async ({ ctx, viewer, params }) => {
      const organiser = requireOrganiserOf(viewer, await loadCleaning(ctx, params.cleaningId));
      await transact(ctx, async (tx) =>
        showOrganisers(tx, await applyCommand(tx, { type: 'close', ...params }, organiser.id)),
      );
    }),
    route(calls.resolveIssue, async ({ ctx, viewer, params, body }) => {
      const cleaning = await loadCleaning(ctx, params.cleaningId);
      requireOrganiserOf(viewer, cleaning);
      await transact(ctx, (tx) => resolveIssue(tx, cleaning, params.issueId, body.resolved));
    }),
  ],
};
