import type pg from 'pg';

import type { Database } from '../database/connection';
import { keyCheck } from '../database/schema/platform';
import { SetupError } from './settings';
import type { Vault } from './vault';

export async function checkDatabase(pool: pg.Pool): Promise<void> {
  await pool.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL does not lead to a PostgreSQL database (${message || code}).`);
  });
}

/** With another key, calendars would stop syncing and no entry code could be read. */
export async function checkKey(db: Database, vault: Vault): Promise<void> {
  const signature = vault.sign('key check');
  const [known] = await db.select().from(keyCheck);
  if (!known) await db.insert(keyCheck).values({ signature }).onConflictDoNothing();
  else if (known.signature !== signature) {
    throw new SetupError('ENCRYPTION_KEY is not the key that this database was first used with.');
  }
}
