import * as calls from '@/contract/calls';
import { replyEvent } from '@/contract/chat/events';

import { answerEvent } from '../chat/events';
import { answeringUpload } from '../media/receive';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { organisedProperty } from '../properties/load';
import { closeRequest, decline, describeReply, hire, organisedReply } from './decisions';
import { findOpenings, showInterest } from './openings';
import { distancesFromHome, findProfile, receivePhoto, saveProfile, setPhoto } from './profiles';
import { latestRequest, sendRequest } from './requests';
import { searchCleaners } from './search';

export const recruitingCapability: Capability = {
  routes: [
    route(calls.getCleanerProfile, async ({ ctx, viewer }) => ({
      profile: await findProfile(ctx, viewer.userId),
    })),
    route(calls.saveCleanerProfile, ({ ctx, viewer, body }) => saveProfile(ctx, viewer.userId, body)),
    route(calls.uploadProfilePhoto, ({ ctx, viewer, request }) =>
      answeringUpload(request, () => receivePhoto(ctx, viewer.userId, request)),
    ),
    route(calls.removeProfilePhoto, ({ ctx, viewer }) => setPhoto(ctx, viewer.userId, null)),
    route(calls.getDistancesFromHome, ({ ctx, viewer }) => distancesFromHome(ctx, viewer)),
    route(calls.listOpenings, async ({ ctx, viewer }) => ({ openings: await findOpenings(ctx, viewer) })),

    route(calls.searchCleaners, async ({ ctx, viewer, params, query }) =>
      searchCleaners(ctx, await organisedProperty(ctx, viewer, params.propertyId), query),
    ),
    route(calls.getRecruitRequest, async ({ ctx, viewer, params }) => ({
      request: await latestRequest(ctx, await organisedProperty(ctx, viewer, params.propertyId)),
    })),
    route(calls.sendRecruitRequest, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) =>
        sendRequest(tx, viewer, await organisedProperty(tx, viewer, params.propertyId), body),
      ),
    ),
    route(calls.closeRecruitRequest, ({ ctx, viewer, params }) =>
      transact(ctx, (tx) => closeRequest(tx, viewer, params.requestId)),
    ),

    route(calls.getReply, async ({ ctx, viewer, params }) =>
      describeReply(ctx, await organisedReply(ctx, viewer, params.threadId)),
    ),
    route(calls.hireCleaner, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) =>
        hire(tx, viewer, await organisedReply(tx, viewer, params.threadId), body.makeDefault),
      ),
    ),
    route(calls.declineReply, ({ ctx, viewer, params }) =>
      transact(ctx, async (tx) => decline(tx, await organisedReply(tx, viewer, params.threadId))),
    ),
  ],

  onSocket(ctx, socket, viewer) {
    answerEvent(ctx, socket, replyEvent, async ({ requestId }) => ({
      requestId,
      threadId: await transact(ctx, (tx) => showInterest(tx, viewer, requestId)),
    }));
  },
};
