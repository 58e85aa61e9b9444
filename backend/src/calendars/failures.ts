import { and, inArray, isNull, lte, not } from 'drizzle-orm';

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
