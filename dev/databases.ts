import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { openPool } from '@/backend/src/database/connection';
import { SetupError } from '@/backend/src/platform/settings';

/** The development database. Tests, replays and benchmarks make their own on the same server. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/stayswept_dev';

const NO_SUCH_DATABASE = '3D000';

interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

function siblingUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runOn(url: string, statement: string): Promise<void> {
  const pool = openPool(url, 1, () => undefined);
  await pool.query(statement).finally(() => pool.end());
}

function explainFailure({ message, code }: NodeJS.ErrnoException): never {
  const server = new URL(DEV_DATABASE_URL).host || 'its socket';
  throw new SetupError(
    `PostgreSQL could not be used at ${server} (${message || code}): start it, or set DATABASE_URL to a server where you may create databases.`,
  );
}

async function administer(statement: string): Promise<void> {
  await runOn(siblingUrl('postgres'), statement).catch(explainFailure);
}

/** Creates the development database if it is missing, or anew if `reset` is set. */
export async function prepareDevDatabase(reset: boolean): Promise<void> {
  const name = pg.escapeIdentifier(decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)));
  if (reset) await administer(`drop database if exists ${name} with (force)`);
  await runOn(DEV_DATABASE_URL, 'select 1').catch((error: NodeJS.ErrnoException) =>
    error.code === NO_SUCH_DATABASE ? administer(`create database ${name}`) : explainFailure(error),
  );
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `stayswept_scratch_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return { url: siblingUrl(name), drop: () => administer(`drop database ${name} with (force)`) };
}
