import { z } from 'zod';

import { defineCall } from '../call';
import { ofMembership, ofThread } from '../params';
import { id, listPlace, nothing } from '../shapes';
import { messageShape, threadShape } from './shapes';

export const listThreads = defineCall({
  method: 'GET',
  path: '/threads',
  summary: 'List the caller’s threads, last active first',
  query: z.object({ from: listPlace.default(0) }),
  response: z.object({ threads: z.array(threadShape), next: z.int().nullable() }),
  topics: ['chat', 'team'],
});

export const countUnreadMessages = defineCall({
  method: 'GET',
  path: '/unread-messages',
  summary: 'Count the unread messages in all of the caller’s threads',
  response: z.object({ count: z.int() }),
  topics: ['chat'],
});

export const openTeamThread = defineCall({
  method: 'POST',
  path: '/members/:membershipId/thread',
  summary: 'Find or start the thread between a team’s cleaner and its organisers, as either side',
  params: ofMembership,
  /** A cleaner who names a property reaches its manager as well as the owners. */
  body: z.object({ propertyId: id.optional() }),
  response: z.object({ threadId: id }),
  topics: ['chat'],
});

export const getThread = defineCall({
  method: 'GET',
  path: '/threads/:threadId',
  summary: 'Describe a thread',
  params: ofThread,
  response: threadShape,
  topics: ['chat', 'team'],
});

export const listMessages = defineCall({
  method: 'GET',
  path: '/threads/:threadId/messages',
  summary: 'List a thread’s messages, newest first',
  params: ofThread,
  query: z.object({ before: listPlace.optional() }),
  response: z.object({ messages: z.array(messageShape), next: z.int().nullable() }),
  topics: ['chat', 'team'],
});

export const markThreadRead = defineCall({
  method: 'POST',
  path: '/threads/:threadId/read',
  summary: 'Mark a thread as read, up to one of its messages',
  params: ofThread,
  body: z.object({ sequence: z.int32().min(0) }),
  response: nothing,
  topics: ['chat', 'notices'],
});

export const leaveThread = defineCall({
  method: 'POST',
  path: '/threads/:threadId/leave',
  summary: 'Leave a thread, as its cleaner. Nobody can write in it until they return',
  params: ofThread,
  response: nothing,
  topics: ['chat', 'recruiting'],
});
