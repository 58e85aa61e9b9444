import type pg from 'pg';
import type { Logger } from 'pino';

import type { Database } from '../database/connection';
import type { Live } from './live';
import type { Services } from './services';
import type { Settings } from './settings';
import type { Vault } from './vault';

/** What every action is given. */
export interface Context extends Services {
  db: Database;
  pool: pg.Pool;
  settings: Settings;
  vault: Vault;
  live: Live;
  log: Logger;
}
