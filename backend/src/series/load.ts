import { and, eq, gt } from 'drizzle-orm';

import type { Series } from '@/contract/series/shapes';

import { requireOrganiserOf } from '../access/rights';
import { loadCleaning } from '../cleanings/load';
import { notStarted } from '../database/cleaning-expressions';
import { cleanings } from '../database/schema/cleanings';
import { series, type SeriesRow } from '../database/schema/series';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Member, Viewer } from '../platform/viewer';
import { holderOf } from './holder';

/** A cleaning that is one date of a series. */
export interface SeriesDate {
  id: string;
  propertyId: string;
  seriesId: string;
  seriesDay: string;
}

export async function loadSeries(ctx: Context, seriesId: string): Promise<SeriesRow> {
  const [row] = await ctx.db.select().from(series).where(eq(series.id, seriesId));
  return found(row);
}

/** The date, for one of its organisers. */
export async function organisedDate(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<{ date: SeriesDate; organiser: Member }> {
  const cleaning = await loadCleaning(ctx, id);
  const organiser = requireOrganiserOf(viewer, cleaning);
  const { propertyId, seriesId, seriesDay } = cleaning;
  return { organiser, date: { id, propertyId, seriesId: found(seriesId), seriesDay: found(seriesDay) } };
}

export async function describeSeries(ctx: Context, { id, seriesId, seriesDay }: SeriesDate): Promise<Series> {
  const [row, holder] = await Promise.all([loadSeries(ctx, seriesId), holderOf(ctx, seriesId)]);
  return { ...row, cleaner: holder?.cleaner ?? null, date: { cleaningId: id, day: seriesDay } };
}

export async function seriesAt(ctx: Context, propertyId: string): Promise<Series[]> {
  const nextDates = await ctx.db
    .selectDistinctOn([series.createdAt, series.id], {
      id: cleanings.id,
      seriesId: series.id,
      seriesDay: cleanings.seriesDay,
    })
    .from(series)
    .innerJoin(cleanings, eq(cleanings.seriesId, series.id))
    .where(and(eq(series.propertyId, propertyId), notStarted, gt(cleanings.scheduledStart, ctx.clock.now())))
    .orderBy(series.createdAt, series.id, cleanings.seriesDay);
  return Promise.all(
    nextDates.map((date) => describeSeries(ctx, { ...date, propertyId, seriesDay: found(date.seriesDay) })),
  );
}
