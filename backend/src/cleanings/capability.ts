import { randomUUID } from 'node:crypto';

import * as calls from '@/contract/calls';

import { membershipIdsOf, requireOrganiserOf } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { acceptOffers, answerOffer } from './answers';
import { applyCommands } from './apply';
import { listCandidates } from './availability';
import { describeCleaning } from './detail';
import { loadCleaning, organisedCleanings, ownJob } from './load';
import { describeOffer } from './offer';
import { assignAll, createCleaning, organise, reschedule } from './organising';

const organiserRoutes = [
  route(calls.createCleaning, (input) => createCleaning(input.ctx, input.viewer, input)),
  route(calls.getCleaning, async ({ ctx, viewer, params }) => {
    const cleaning = await loadCleaning(ctx, params.cleaningId);
    return describeCleaning(ctx, requireOrganiserOf(viewer, cleaning), cleaning);
  }),
  route(calls.editCleaning, ({ ctx, viewer, params, body }) => {
    const addTask = body.addTask && { ...body.addTask, id: randomUUID() };
    return organise(ctx, viewer, { type: 'edit', ...params, ...body, addTask });
  }),
  route(calls.rescheduleCleaning, (input) => reschedule(input.ctx, input.viewer, input)),
  route(calls.changeCleaner, ({ ctx, viewer, params, body }) =>
    organise(ctx, viewer, { type: 'assign', ...params, ...body }),
  ),
  route(calls.decideProposal, ({ ctx, viewer, params, body }) =>
    organise(ctx, viewer, { type: body.decision, ...params, ...body }),
  ),
  route(calls.cancelCleaning, ({ ctx, viewer, params }) =>
    organise(ctx, viewer, { type: 'cancel', ...params, reason: 'organiser' }),
  ),
  route(calls.restoreCleaning, ({ ctx, viewer, params }) =>
    organise(ctx, viewer, { type: 'restore', ...params }),
  ),
  route(calls.listCandidates, async ({ ctx, viewer, body }) => {
    const { organised, organiser } = await organisedCleanings(ctx, viewer, body.cleaningIds);
    return listCandidates(ctx, organiser, organised);
  }),
  route(calls.assignCleanings, ({ ctx, viewer, body }) => assignAll(ctx, viewer, body)),
];

const cleanerRoutes = [
  route(calls.getJobOffer, async ({ ctx, viewer, params }) => {
    const { job } = await ownJob(ctx, viewer, params.cleaningId);
    return describeOffer(ctx, job);
  }),
  route(calls.markOfferSeen, async ({ ctx, viewer, params }) => {
    const { cleaner } = await ownJob(ctx, viewer, params.cleaningId);
    await transact(ctx, (tx) => applyCommands(tx, [{ type: 'see', ...params }], cleaner.id));
  }),
  route(calls.answerOffer, async ({ ctx, viewer, params, body }) => {
    const { job, cleaner } = await ownJob(ctx, viewer, params.cleaningId);
    await transact(ctx, (tx) =>
      answerOffer(tx, { cleanerId: cleaner.id, language: viewer.language }, job.id, body),
    );
  }),
  route(calls.acceptOffers, ({ ctx, viewer, body }) =>
    transact(ctx, (tx) => acceptOffers(tx, membershipIdsOf(viewer), body.offers)),
  ),
];

export const cleaningsCapability: Capability = { routes: [...organiserRoutes, ...cleanerRoutes] };
