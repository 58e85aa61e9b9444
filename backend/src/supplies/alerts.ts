import { sql } from 'drizzle-orm';

import type { UsualSupply } from '@/contract/supplies/usual';
import { after, DAY } from '@/contract/time';

import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { transact, type Transaction } from '../platform/transaction';

type ChangedAlert = {
  organisationId: string;
  propertyId: string;
  usual: UsualSupply | null;
  name: string;
  raised: boolean;
};

// An untracked supply has no stock, so both of these are null for it.
const IS_LOW = sql`coalesce(coming.in_use and supply.stock - supply.per_guest * coming.both_guests < supply.alert_threshold, false)`;
const RUNS_OUT_IN = sql`case
  when supply.stock = 0 then 0
  when supply.stock <= supply.per_guest * coming.first_guests then 1
  when supply.stock <= supply.per_guest * coming.both_guests then 2 end`;

/**
 * Raises and clears alerts, at one property or everywhere. A supply is low when its stock, less what the
 * next two cleanings will use, is under its threshold. The organisers hear once, until that clears.
 */
async function reviewAlerts(tx: Transaction, propertyId?: string): Promise<void> {
  const { rows } = await tx.db.execute<ChangedAlert>(sql`
    with coming as (
      select property.id, property.archived_at is null as in_use, next.*
      from properties property, lateral (
        select (array_agg(guests order by scheduled_start))[1] as first_guests, coalesce(sum(guests), 0) as both_guests
        from (
          select guests, scheduled_start from cleanings
          where property_id = property.id and status not in ('done', 'cancelled')
            and scheduled_start > ${after(tx.now, -DAY)}
            and not exists (select from restocks where cleaning_id = cleanings.id)
          order by scheduled_start limit 2) two
      ) next
      where ${propertyId ? sql`property.id = ${propertyId}` : sql`property.id in (select property_id from supplies where stock is not null)`}
    )
    update supplies supply
    set alerted_at = case when ${IS_LOW} then coalesce(supply.alerted_at, ${tx.now}) end, runs_out_in = ${RUNS_OUT_IN}
    from coming join supplies former on former.property_id = coming.id
    where supply.id = former.id
      and (supply.alerted_at is not null, supply.runs_out_in) is distinct from (${IS_LOW}, ${RUNS_OUT_IN})
    returning supply.organisation_id as "organisationId", supply.property_id as "propertyId", supply.usual, supply.name,
      former.alerted_at is null and supply.alerted_at is not null as raised`);

  await storeNotices(
    tx,
    rows
      .filter(({ raised }) => raised)
      .map(({ propertyId, usual, name }) => ({
        kind: 'supplyAlert',
        to: 'organisers',
        propertyId,
        supply: { usual, name },
      })),
  );
  tx.live.refresh({ organisationIds: rows.map(({ organisationId }) => organisationId) }, ['supplies']);
}

/** Cleanings come, go and change their guests without touching a supply. */
export function reviewAllAlerts(ctx: Context): Promise<void> {
  return transact(ctx, (tx) => reviewAlerts(tx));
}

export async function suppliesChanged(
  tx: Transaction,
  { organisationId, propertyId }: { organisationId: string; propertyId: string },
): Promise<void> {
  await reviewAlerts(tx, propertyId);
  tx.live.refresh({ organisationIds: [organisationId] }, ['supplies']);
}
