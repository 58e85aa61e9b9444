import { z } from 'zod';

import { id } from '@/contract/shapes';

import type { JobType } from '../platform/jobs';

/** Polls the feeds at one host that are due. */
export const pollHostJob: JobType<{ host: string }> = {
  name: 'poll-host',
  payload: z.object({ host: z.string() }),
  lane: 'polling',
};

/** Polls an organisation's management accounts that have a listing due. The management capability handles it. */
export const pollAccountsJob: JobType<{ organisationId: string }> = {
  name: 'poll-accounts',
  payload: z.object({ organisationId: id }),
  lane: 'polling',
};
