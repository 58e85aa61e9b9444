import { eq } from 'drizzle-orm';

import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';

import { requireOwner } from '../access/rights';
import { pollAccountsJob } from '../calendars/jobs';
import { connections } from '../database/schema/management';
import { gatherMessages } from '../notices/gathering';
import type { Capability } from '../platform/capability';
import { handle } from '../platform/jobs';
import { enforceRate, type Rate } from '../platform/rate-limit';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { addConnection, ownedConnection, replaceKey } from './connections';
import { disconnect, previewDisconnection } from './disconnect';
import { importListings } from './import';
import { pollAccounts, pollAccountSoon, queueDueAccounts } from './polling';
import { describeConnection, findConnections } from './views';

const ACCOUNT_SYNCS: Rate = { name: 'account-sync', limit: 10, period: MINUTE };

export const managementCapability: Capability = {
  routes: [
    route(calls.listConnections, async ({ ctx, viewer, params }) => {
      const { organisationId } = requireOwner(viewer, params.organisationId);
      return { connections: await findConnections(ctx, eq(connections.organisationId, organisationId)) };
    }),
    route(calls.addConnection, ({ ctx, viewer, params, body }) =>
      addConnection(ctx, requireOwner(viewer, params.organisationId).organisationId, body),
    ),
    route(calls.getConnection, async ({ ctx, viewer, params }) => {
      const { connection } = await ownedConnection(ctx, viewer, params.connectionId);
      return describeConnection(ctx, connection);
    }),
    route(calls.syncConnection, async ({ ctx, viewer, params }) => {
      const { connection } = await ownedConnection(ctx, viewer, params.connectionId);
      await enforceRate(ctx, ACCOUNT_SYNCS, connection.id, 'calendars.syncedTooOften');
      await pollAccountSoon(ctx, connection);
    }),
    route(calls.importListings, async ({ ctx, viewer, params, body }) => {
      const { connection, owner } = await ownedConnection(ctx, viewer, params.connectionId);
      return importListings(ctx, owner, connection, body);
    }),
    route(calls.replaceConnectionKey, async ({ ctx, viewer, params, body }) => {
      const { connection } = await ownedConnection(ctx, viewer, params.connectionId);
      await replaceKey(ctx, connection, body);
    }),
    route(calls.previewConnectionRemoval, async ({ ctx, viewer, params }) => {
      const { connection } = await ownedConnection(ctx, viewer, params.connectionId);
      return transact(ctx, (tx) => previewDisconnection(tx, connection));
    }),
    route(calls.removeConnection, async ({ ctx, viewer, params }) => {
      const { connection, owner } = await ownedConnection(ctx, viewer, params.connectionId);
      return gatherMessages(ctx, (gathering) =>
        transact(gathering, (tx) => disconnect(tx, owner, connection)),
      );
    }),
  ],
  jobs: [handle(pollAccountsJob, pollAccounts)],
  sweeps: [queueDueAccounts],
};
