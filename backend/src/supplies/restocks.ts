import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Restock } from '@/contract/supplies/shapes';

import { rowsBy } from '../database/prepared';
import type { CleaningRow } from '../database/schema/cleanings';
import { restocks, supplies } from '../database/schema/supplies';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { suppliesChanged } from './alerts';

const restocksByJob = rowsBy('restocks_by_job', restocks, restocks.cleaningId, [restocks.sequence]);

/** It includes counters that the cleaner set to zero. */
export function restocksOf(ctx: Context, cleaningIds: string[]): Promise<(typeof restocks.$inferSelect)[]> {
  return restocksByJob(ctx.db, cleaningIds);
}

/**
 * Sets how much of each supply a cleaning put out. A repeat or a correction first gives back what the
 * earlier figure took, so stock is reduced once. A supply that has been removed since is passed over.
 */
export async function recordRestocks(
  tx: Transaction,
  cleaning: Pick<CleaningRow, 'id' | 'organisationId' | 'propertyId'>,
  amounts: Pick<Restock, 'supplyId' | 'quantity'>[],
): Promise<void> {
  const quantities = new Map(amounts.map(({ supplyId, quantity }) => [supplyId, quantity]));
  const stocked = await tx.db
    .select()
    .from(supplies)
    .where(and(eq(supplies.propertyId, cleaning.propertyId), inArray(supplies.id, [...quantities.keys()])))
    .for('update');
  const earlier = await restocksOf(tx, [cleaning.id]);

  for (const { id, sequence, usual, name, unit, stock } of stocked) {
    const quantity = quantities.get(id) ?? 0;
    const available = sql`(${stock}::numeric + ${earlier.find(({ supplyId }) => supplyId === id)?.deducted ?? 0})`;
    const taken = { quantity, deducted: sql`least(coalesce(${available}, 0), ${quantity})` };
    await tx.db
      .insert(restocks)
      .values({ cleaningId: cleaning.id, supplyId: id, sequence, usual, name, unit, ...taken })
      .onConflictDoUpdate({ target: [restocks.cleaningId, restocks.supplyId], set: taken });
    await tx.db
      .update(supplies)
      .set({ stock: sql`${available} - ${taken.deducted}` })
      .where(eq(supplies.id, id));
  }
  await suppliesChanged(tx, cleaning);
}
