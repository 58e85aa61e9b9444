import { and, inArray, isNull, lte, not, sql } from 'drizzle-orm';

import { after, HOUR } from '@/contract/time';

import { calendarSources } from '../database/schema/calendars';
import { properties } from '../database/schema/properties';
import { storeNotices } from '../notices/store';
import type { Context } from '../platform/context';
import { transact } from '../platform/transaction';
import { ownProperty } from './due';

const BATCH = 1000;

/** A source that has failed for this long has no passing trouble. */
export const LONG_FAILURE = 3 * HOUR;

/**
 * A fault of ours shows as the calendar's error too, or its owner would never learn that it has stopped.
 * It is tried again at the next sweep, and then ever less often.
 */
export async function recordFault(ctx: Context, sourceIds: string[], err: unknown): Promise<void> {
  ctx.log.error({ err }, 'poll failed');
  const now = sql`${ctx.clock.now()}::timestamptz`;
  const failingSince = sql`coalesce(${calendarSources.failingSince}, ${now})`;
  const nextPollAt = sql`${now} + least(${now} - ${failingSince} + interval '1 second', interval '30 minutes')`;
  await ctx.db
    .update(calendarSources)
    .set({ lastError: 'damaged', digest: null, failingSince, nextPollAt })
    .where(inArray(calendarSources.id, sourceIds));
}

/** Tells the owners once for each spell of failure. */
export function tellOfFailures(ctx: Context): Promise<void> {
  return transact(ctx, async (tx) => {
    const { propertyId, name, failingSince, failureTold } = calendarSources;
    const untold = and(lte(failingSince, after(tx.now, -LONG_FAILURE)), not(failureTold));
    const troubled = await tx.db
      .select({ id: properties.id })
      .from(calendarSources)
      .innerJoin(properties, ownProperty)
      .where(and(untold, isNull(properties.archivedAt)))
      .limit(BATCH)
      .for('no key update', { of: properties, skipLocked: true });
    if (troubled.length === 0) return;

    const failing = await tx.db
      .update(calendarSources)
      .set({ failureTold: true })
      .where(
        and(
          untold,
          inArray(
            propertyId,
            troubled.map(({ id }) => id),
          ),
        ),
      )
      .returning({ propertyId, label: name });
    await storeNotices(
      tx,
      failing.map((source) => ({ ...source, kind: 'calendarFailing', to: 'owners' })),
    );
  });
}
