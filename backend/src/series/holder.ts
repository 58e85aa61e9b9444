import { and, desc, eq, isNull, or } from 'drizzle-orm';

import type { Colleague } from '@/contract/teams/shapes';

import { cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { colleague } from '../teams/colleagues';

export interface Holder {
  cleaner: Colleague;
  standing: 'offered' | 'accepted' | 'own';
}

/** More than can lie ahead in a daily series. */
const LATEST_DATES = 100;

/**
 * Who has a series, and whether they have agreed to it. It is read from the dates that are still part of the one
 * offer, so it follows every answer, backup and removal, and no date that was arranged by itself sways it.
 */
export async function holderOf(ctx: Context, seriesId: string): Promise<Holder | undefined> {
  const dates = await ctx.db
    .select({
      cleaner: colleague(cleanings.cleanerId),
      status: cleanings.status,
      selfAssigned: cleanings.selfAssigned,
      windowEnd: cleanings.windowEnd,
    })
    .from(cleanings)
    .where(
      and(
        eq(cleanings.seriesId, seriesId),
        eq(cleanings.seriesOffer, true),
        or(isNull(cleanings.cancelReason), eq(cleanings.cancelReason, 'archived')),
      ),
    )
    .orderBy(desc(cleanings.seriesDay), desc(isNull(cleanings.cancelReason)))
    .limit(LATEST_DATES);

  const [latest] = dates;
  if (!latest?.cleaner || latest.cleaner.status === 'removed') return undefined;
  const { cleaner, selfAssigned } = latest;
  const now = ctx.clock.now();
  const unanswered =
    ['pending', 'cancelled'].includes(latest.status) ||
    dates.some(
      (date) => date.status === 'pending' && date.cleaner?.id === cleaner.id && date.windowEnd > now,
    );
  if (unanswered) return { cleaner, standing: 'offered' };
  return { cleaner, standing: selfAssigned ? 'own' : 'accepted' };
}
