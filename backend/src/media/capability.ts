import * as calls from '@/contract/calls';

import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { sendFile } from './serve';
import { redeemTicket } from './tickets';

export const mediaCapability: Capability = {
  routes: [
    route(calls.getFile, async ({ ctx, query, reply }) =>
      sendFile(ctx, await redeemTicket(ctx, query), reply),
    ),
  ],
};
