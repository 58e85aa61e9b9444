import * as calls from '@/contract/calls';
import { joinEvent, messageEvent } from '@/contract/chat/events';

import { memberThread } from '../access/threads';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { answerEvent } from './events';
import { countUnread, describeThread, listThreads } from './lists';
import { listMessages, markRead, roomOf, sendMessage } from './messages';
import { leaveThread, openTeamThread } from './threads';

export const chatCapability: Capability = {
  routes: [
    route(calls.listThreads, ({ ctx, viewer, query }) => listThreads(ctx, viewer, query.from)),
    route(calls.countUnreadMessages, ({ ctx, viewer }) => countUnread(ctx, viewer)),
    route(calls.openTeamThread, ({ ctx, viewer, params, body }) =>
      transact(ctx, (tx) => openTeamThread(tx, viewer, params.membershipId, body.propertyId)),
    ),
    route(calls.getThread, async ({ ctx, viewer, params }) => {
      const { id } = await memberThread(ctx, viewer, params.threadId);
      return describeThread(ctx, viewer, id);
    }),
    route(calls.listMessages, async ({ ctx, viewer, params, query }) =>
      listMessages(ctx, await memberThread(ctx, viewer, params.threadId), query.before),
    ),
    route(calls.markThreadRead, ({ ctx, viewer, params, body }) =>
      transact(ctx, async (tx) => {
        const { id, lastSequence } = await memberThread(tx, viewer, params.threadId);
        await markRead(tx, viewer.userId, id, Math.min(body.sequence, lastSequence));
      }),
    ),
    route(calls.leaveThread, ({ ctx, viewer, params }) =>
      transact(ctx, async (tx) => leaveThread(tx, viewer, await memberThread(tx, viewer, params.threadId))),
    ),
  ],

  onSocket(ctx, socket, viewer) {
    answerEvent(ctx, socket, joinEvent, async ({ threadId }) => {
      const { id } = await memberThread(ctx, viewer, threadId);
      await socket.join(roomOf(id));
      return {};
    });
    answerEvent(ctx, socket, messageEvent, (message) =>
      transact(ctx, (tx) => sendMessage(tx, viewer, message)),
    );
  },
};
