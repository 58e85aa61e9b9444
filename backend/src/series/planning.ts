import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';

import { localDay, shiftDay } from '@/contract/time';

import { applyCommands } from '../cleanings/apply';
import { properties } from '../database/schema/properties';
import { series } from '../database/schema/series';
import type { Context } from '../platform/context';
import { transact, type Transaction } from '../platform/transaction';
import { lockProperty } from '../properties/load';
import { datesOfFormerRules, horizon, missingDates } from './dates';
import { holderOf } from './holder';

/** All series fall due at midnight UTC. With 90 days in hand, the rest can wait for the next sweeps. */
const SERIES_A_SWEEP = 200;

async function extend(tx: Transaction, seriesId: string, propertyId: string): Promise<void> {
  const { timeZone, archivedAt } = await lockProperty(tx, propertyId);
  const plannedThrough = horizon(tx.now);
  const [row] = await tx.db.select().from(series).where(eq(series.id, seriesId));
  if (!row || archivedAt || row.plannedThrough >= plannedThrough) return;

  await tx.db.update(series).set({ plannedThrough }).where(eq(series.id, seriesId));
  const holder = await holderOf(tx, seriesId);
  const plan = {
    from: shiftDay(row.plannedThrough, 1),
    timeZone,
    cleanerId: holder?.cleaner.id ?? null,
    standing: holder?.standing,
  };
  await applyCommands(tx, await missingDates(tx, { ...row, plannedThrough }, plan));
}

export async function keepSeriesAhead(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: series.id, propertyId: series.propertyId })
    .from(series)
    .innerJoin(properties, eq(properties.id, series.propertyId))
    .where(
      and(
        lt(series.plannedThrough, horizon(ctx.clock.now())),
        or(isNull(series.lastDay), gt(series.lastDay, series.plannedThrough)),
        isNull(properties.archivedAt),
      ),
    )
    .orderBy(series.plannedThrough)
    .limit(SERIES_A_SWEEP);
  for (const { id, propertyId } of due) {
    // One that fails would be first in line again at every sweep, so it must not hold up the rest.
    await transact(ctx, (tx) => extend(tx, id, propertyId)).catch((err: unknown) =>
      ctx.log.error({ err, seriesId: id }, 'series not extended'),
    );
  }
}

/** Offers the series of a property that has left the archive anew, since their cleaners were told that they were off. */
export async function resumeSeries(
  tx: Transaction,
  propertyId: string,
  actorId?: string | null,
): Promise<void> {
  const { timeZone } = await lockProperty(tx, propertyId);
  const ofProperty = eq(series.propertyId, propertyId);
  const plannedThrough = horizon(tx.now);
  await tx.db
    .update(series)
    .set({ plannedThrough })
    .where(and(ofProperty, lt(series.plannedThrough, plannedThrough)));

  for (const row of await tx.db.select().from(series).where(ofProperty)) {
    const cleanerId = (await holderOf(tx, row.id))?.cleaner.id ?? null;
    const plan = { from: localDay(tx.now, timeZone), timeZone, cleanerId };
    const dates = [...(await datesOfFormerRules(tx, row)), ...(await missingDates(tx, row, plan))];
    await applyCommands(tx, dates, actorId);
  }
}
