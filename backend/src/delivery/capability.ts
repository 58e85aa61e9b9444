import * as calls from '@/contract/calls';

import { composeMessagesJob, sendMessageJob } from '../notices/jobs';
import type { Capability } from '../platform/capability';
import { handle } from '../platform/jobs';
import { route } from '../platform/route';
import { composeMessages, composeOverdue } from './compose';
import { acceptByLink, answerByLink, forgetExpiredLinks, readLink, readLinkedOffer } from './offer-links';
import { sendMessage, sendOverdue } from './send';

export const deliveryCapability: Capability = {
  routes: [
    route(calls.getOfferLink, ({ ctx, params }) => readLink(ctx, params.token)),
    route(calls.getLinkedOffer, ({ ctx, params }) => readLinkedOffer(ctx, params.token, params.cleaningId)),
    route(calls.answerLinkedOffer, ({ ctx, params, body }) =>
      answerByLink(ctx, params.token, params.cleaningId, body),
    ),
    route(calls.acceptLinkedOffers, ({ ctx, params, body }) => acceptByLink(ctx, params.token, body.offers)),
  ],
  jobs: [handle(composeMessagesJob, composeMessages), handle(sendMessageJob, sendMessage)],
  sweeps: [composeOverdue, sendOverdue, forgetExpiredLinks],
};
