import { sql } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';

import { isAnyOf, prepared } from '../database/prepared';
import { givenRows, givenValues } from '../database/recordset';
import { cleanings } from '../database/schema/cleanings';
import type { Transaction } from '../platform/transaction';

const insertRows = prepared((db) =>
  db
    .insert(cleanings)
    .select(sql`select * from ${givenRows(cleanings)}`)
    .prepare('insert_cleanings'),
);

const updateRows = prepared((db) =>
  db
    .update(cleanings)
    .set(givenValues(cleanings))
    .from(givenRows(cleanings))
    .where(sql`${cleanings.id} = given.id and ${cleanings.id} = any(${sql.placeholder('ids')})`)
    .prepare('update_cleanings'),
);

const vacateDays = prepared((db) =>
  db
    .update(cleanings)
    .set({ checkoutDay: null })
    .where(isAnyOf(cleanings.id, sql.placeholder('ids')))
    .prepare('vacate_checkout_days'),
);

function heldDay(cleaning: Cleaning | undefined): string | null {
  return cleaning && cleaning.status !== 'cancelled' ? cleaning.checkoutDay : null;
}

/** Writes cleanings over their `stored` rows, or as new ones. */
export async function storeCleanings(
  tx: Transaction,
  changed: Cleaning[],
  stored: Map<string, Cleaning>,
): Promise<void> {
  const updated = changed.filter(({ id }) => stored.has(id));
  const created = changed.filter(({ id }) => !stored.has(id));
  const ids = updated.map(({ id }) => id);
  const takesDay = (cleaning: Cleaning): boolean =>
    heldDay(cleaning) !== null && heldDay(cleaning) !== heldDay(stored.get(cleaning.id));

  // A unique index is checked row by row, so cleanings that swap days must first let go of them.
  if (updated.length > 1 && updated.some(takesDay)) await vacateDays(tx.db).execute({ ids });
  if (updated.length > 0) await updateRows(tx.db).execute({ ids, rows: JSON.stringify(updated) });
  if (created.length > 0) await insertRows(tx.db).execute({ rows: JSON.stringify(created) });
}
