import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { findViewer } from './accounts/sessions';
import { capabilities } from './capabilities';
import { databaseOn, openPool } from './database/connection';
import { migrate } from './database/migrate';
import type { Context } from './platform/context';
import { buildHttpServer } from './platform/http';
import { liveOn } from './platform/live';
import { createLog } from './platform/log';
import type { Services } from './platform/services';
import { type Settings, SetupError } from './platform/settings';
import { admitSockets, openSocketServer } from './platform/sockets';
import { checkDatabase, checkKey } from './platform/start-checks';
import { openVault } from './platform/vault';
import type { FindViewer } from './platform/viewer';
import { startWorkers } from './platform/workers';

export interface Backend {
  ctx: Context;
  /** Starts answering calls and sockets. Resolves to the port. */
  listen(): Promise<number>;
  /** Starts the queue's workers and the minute sweep. */
  work(): Promise<void>;
  /** Lets running requests and jobs finish, then closes everything. */
  close(): Promise<void>;
}

/** Migrates the database and puts the backend together from the given services. */
export async function buildBackend(
  settings: Settings,
  services: Services,
  log: Logger = createLog(settings.LOG_LEVEL),
): Promise<Backend> {
  const pool = openPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, (err) =>
    log.warn({ err }, 'database connection lost'),
  );
  const db = databaseOn(pool);
  const vault = openVault(settings.ENCRYPTION_KEY);
  await checkDatabase(pool);
  await migrate(pool);
  await checkKey(db, vault);

  const sockets = await openSocketServer(settings.DATABASE_URL, log);
  const ctx: Context = {
    ...services,
    db,
    pool,
    settings,
    vault,
    live: liveOn(sockets.io),
    log,
  };
  const viewerOf: FindViewer = (token) => findViewer(ctx, token);
  const http = await buildHttpServer(
    ctx,
    capabilities.flatMap(({ routes = [] }) => routes),
    viewerOf,
  );
  sockets.io.attach(http.server);
  admitSockets(sockets.io, ctx, capabilities, viewerOf);
  let stopWorkers: (() => Promise<void>) | undefined;

  return {
    ctx,
    async listen() {
      await http.ready();
      await http.listen({ host: settings.HOST, port: settings.PORT }).catch(({ message }: Error) => {
        throw new SetupError(`HOST and PORT cannot be listened on (${message}).`);
      });
      return (http.server.address() as AddressInfo).port;
    },
    async work() {
      stopWorkers = await startWorkers(ctx, capabilities);
    },
    async close() {
      // Open sockets would keep the HTTP server waiting. The relay closes last, as running work still emits.
      http.server.removeAllListeners('upgrade');
      sockets.io.engine.close();
      await Promise.all([http.close(), stopWorkers?.()]);
      await sockets.close();
      await pool.end();
    },
  };
}
