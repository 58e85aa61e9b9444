// Whoever changes a cleaning holds its property's row, so one property's changes happen one after another.

import { sql } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';

import { prepared } from '../database/prepared';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import { loadCleaning } from './load';

const lockQuery = prepared((db) =>
  db
    .select()
    .from(properties)
    .where(
      sql`${properties.id} = any(${sql.placeholder('propertyIds')}::uuid[] || array(
        select property_id from cleanings where cleanings.id = any(${sql.placeholder('cleaningIds')})))`,
    )
    .orderBy(properties.id)
    .for('no key update')
    .prepare('lock_properties'),
);

/** Locks these properties and those of these cleanings, always in the same order. */
export function lockProperties(
  tx: Transaction,
  propertyIds: string[],
  cleaningIds: string[] = [],
): Promise<PropertyRow[]> {
  return lockQuery(tx.db).execute({ propertyIds, cleaningIds });
}

/** The cleaning as it will stay until the transaction ends. */
export async function lockCleaning(tx: Transaction, cleaningId: string): Promise<Cleaning> {
  await lockProperties(tx, [], [cleaningId]);
  return loadCleaning(tx, cleaningId);
}
