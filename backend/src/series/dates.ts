import { randomUUID } from 'node:crypto';

import { and, desc, eq, gte, isNull, lt, or } from 'drizzle-orm';

import type { CommandOf } from '@/contract/cleanings/commands';
import { atLocalTime, localDay, shiftDay } from '@/contract/time';

import { type CleaningRow, cleanings } from '../database/schema/cleanings';
import type { SeriesRow } from '../database/schema/series';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import type { Holder } from './holder';
import { daysOfSeries } from './recurrence';

const DAYS_AHEAD = 90;

interface Plan extends Partial<Pick<Holder, 'standing'>> {
  from: string;
  timeZone: string;
  cleanerId: string | null;
}

/** The day up to which every series has its dates. */
export function horizon(now: Date): string {
  return shiftDay(localDay(now, 'UTC'), DAYS_AHEAD);
}

/** The dates that a series has from that day on. A skipped one counts, so that it is never made again. */
export function datesFrom(tx: Transaction, seriesId: string, from: string): Promise<CleaningRow[]> {
  const kept = or(isNull(cleanings.cancelReason), eq(cleanings.cancelReason, 'organiser'));
  return tx.db
    .select()
    .from(cleanings)
    .where(and(eq(cleanings.seriesId, seriesId), gte(cleanings.seriesDay, from), kept))
    .orderBy(cleanings.seriesDay);
}

/** Commands for the dates that a series lacks. Without a `standing`, they are a new offer. */
export async function missingDates(
  tx: Transaction,
  row: SeriesRow,
  { from, timeZone, cleanerId, standing }: Plan,
): Promise<CommandOf<'create'>[]> {
  const { id, propertyId, durationMin, note } = row;
  const made = new Set((await datesFrom(tx, id, from)).map(({ seriesDay }) => seriesDay));
  return daysOfSeries(row, from, row.plannedThrough)
    .map((day) => ({ day, start: atLocalTime(day, row.time, timeZone) }))
    .filter(({ day, start }) => !made.has(day) && start > tx.now)
    .map(({ day, start }) => ({
      type: 'create',
      cleaningId: randomUUID(),
      propertyId,
      start,
      durationMin,
      note,
      cleanerId,
      series: { id, day, standing },
    }));
}

/** Commands that make again what archiving cancelled before a changed series' first day, which no rule gives now. */
export async function datesOfFormerRules(
  tx: Transaction,
  { id, propertyId, firstDay }: SeriesRow,
): Promise<CommandOf<'create'>[]> {
  const latest = await tx.db
    .selectDistinctOn([cleanings.seriesDay])
    .from(cleanings)
    .where(and(eq(cleanings.seriesId, id), lt(cleanings.seriesDay, firstDay)))
    .orderBy(cleanings.seriesDay, desc(cleanings.createdAt));
  return latest
    .filter(({ cancelReason, scheduledStart }) => cancelReason === 'archived' && scheduledStart > tx.now)
    .map(({ scheduledStart: start, durationMin, note, cleanerId, seriesDay }) => ({
      type: 'create',
      cleaningId: randomUUID(),
      propertyId,
      start,
      durationMin,
      note,
      cleanerId,
      series: { id, day: found(seriesDay) },
    }));
}
