import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import type pg from 'pg';

/** Relative to the project's root, where every npm command runs. */
const MIGRATIONS_DIR = 'backend/migrations';

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('stayswept migrations'))");
    await applyMigrations(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIR });
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection is what releases the lock.
    client.release(true);
  }
}
