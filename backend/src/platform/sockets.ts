import { clearTimeout, setTimeout } from 'node:timers';

import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

import { openPool } from '../database/connection';
import type { Capability } from './capability';
import type { Context } from './context';
import { roomsFor } from './live';
import type { FindViewer } from './viewer';

// The adapter takes up to three seconds to listen again after the database returns.
const RELISTEN_MS = 4000;

// One listens and the others publish side by side, so two events of the same instant may swap.
const RELAY_CONNECTIONS = 8;

interface SocketServer {
  io: Server;
  close(): Promise<void>;
}

/** The adapter never hands back a listening client that has died, which would use up the pool. */
function releaseDeadClients(pool: pg.Pool): void {
  const inUse = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => inUse.add(client));
  pool.on('release', (_, client) => inUse.delete(client));
  pool.on('connect', (client) => client.once('end', () => inUse.has(client) && client.release(true)));
}

/** The adapter's first query is its LISTEN. Closed before that is answered, it would keep its client for ever. */
function adapterListening(pool: pg.Pool): Promise<void> {
  return new Promise((resolve) => pool.on('connect', (client) => client.once('drain', resolve)));
}

/** A socket.io server whose events reach the sockets of every process. */
export async function openSocketServer(databaseUrl: string, log: Logger): Promise<SocketServer> {
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 64 * 1024 });
  let catchUp: NodeJS.Timeout | undefined;

  /** Events from other processes are lost while the database is away. Apps catch up when they reconnect. */
  function catchUpAfterGap(): void {
    if (pool.ending) return;
    const wait = (next: () => void): void => {
      clearTimeout(catchUp);
      catchUp = setTimeout(next, RELISTEN_MS).unref();
    };
    wait(() =>
      pool.query('select 1').then(() => wait(() => io.local.disconnectSockets(true)), catchUpAfterGap),
    );
  }

  const pool = openPool(databaseUrl, RELAY_CONNECTIONS, catchUpAfterGap);
  releaseDeadClients(pool);
  io.adapter(createAdapter(pool, { errorHandler: (err) => log.warn({ err }, 'socket relay failed') }));
  await adapterListening(pool);

  return {
    io,
    async close() {
      clearTimeout(catchUp);
      await io.close();
      await pool.end();
    },
  };
}

export function admitSockets(
  io: Server,
  ctx: Context,
  capabilities: Capability[],
  findViewer: FindViewer,
): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    findViewer(typeof token === 'string' ? token : '').then(
      (viewer) => {
        socket.data = viewer;
        next(viewer ? undefined : new Error('server.signedOut'));
      },
      () => next(new Error('server.failed')),
    );
  });
  io.on('connection', (socket) => {
    void socket.join(roomsFor(socket.data));
    for (const capability of capabilities) capability.onSocket?.(ctx, socket, socket.data);
  });
}
