import type pg from 'pg';

import { type Database, databaseOn } from '../database/connection';
import type { Context } from './context';
import { heldBack } from './live';

/** A context whose `db` is one transaction, and whose `live` events go out only once that commits. */
export interface Transaction extends Context {
  /** One reading of the clock, so that all rows written together agree. */
  now: Date;
}

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';
const MAX_ATTEMPTS = 3;

const databases = new WeakMap<pg.PoolClient, Database>();

/** Drizzle wraps the driver's error as the `cause` of its own. */
function postgresError(error: unknown): Partial<pg.DatabaseError> {
  return error instanceof Error ? (error.cause ?? error) : {};
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = postgresError(error);
  return cause.code === UNIQUE_VIOLATION && cause.constraint === constraint;
}

async function attempt<Result>(ctx: Context, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  const client = await ctx.pool.connect();
  const db = databases.get(client) ?? databaseOn(client);
  databases.set(client, db);
  const { live, release } = heldBack(ctx.live);
  let result: Result;
  try {
    await client.query('begin');
    result = await work({ ...ctx, db, live, now: ctx.clock.now() });
    await client.query('commit');
    client.release();
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
  release();
  return result;
}

/** Runs `work` in one transaction, and again if it loses a deadlock. So `work` touches only the database. */
export async function transact<Result>(
  ctx: Context & { now?: never },
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempts = 1; ; attempts += 1) {
    try {
      return await attempt(ctx, work);
    } catch (error) {
      if (postgresError(error).code !== DEADLOCK || attempts === MAX_ATTEMPTS) throw error;
    }
  }
}
