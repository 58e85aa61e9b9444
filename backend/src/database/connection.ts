import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// pg takes its default user from $USER, which a service or a container may not set.
pg.defaults.user ??= userInfo().username;

export function openPool(url: string, size: number, onConnectionError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
  });
  // The pool listens to idle clients only. A cut connection that is in use would otherwise end the process.
  pool.on('connect', (client) => client.on('error', onConnectionError));
  pool.on('error', onConnectionError);
  return pool;
}

export function databaseOn(connection: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client: connection, casing: 'snake_case' });
}
