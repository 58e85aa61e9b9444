import { z } from 'zod';

import { id } from '@/contract/shapes';

import type { JobType } from '../platform/jobs';

/** Puts these people's due notices into messages. */
export const composeMessagesJob: JobType<{ userIds: string[] }> = {
  name: 'compose-messages',
  payload: z.object({ userIds: z.array(id) }),
  lane: 'prompt',
};

export const sendMessageJob: JobType<{ messageId: string }> = {
  name: 'send-message',
  payload: z.object({ messageId: id }),
  lane: 'prompt',
};
