import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import type { Cleaning } from '@/contract/cleanings/state';
import type { Report } from '@/contract/reports/shapes';
import { addressLine } from '@/locales/common-words';

import { isOwner } from '../access/rights';
import { cutPage } from '../database/pages';
import { cleanings } from '../database/schema/cleanings';
import { issues, jobRuns } from '../database/schema/job-runs';
import { media } from '../database/schema/media';
import { properties, type PropertyRow } from '../database/schema/properties';
import { organisations } from '../database/schema/teams';
import { readProgress } from '../job-runs/progress';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import type { Member } from '../platform/viewer';
import { restocksOf } from '../supplies/restocks';
import { colleague } from '../teams/colleagues';

const PAGE_SIZE = 20;

/** Refuses a cleaning that is not finished, since it has no report. */
function timesOf(
  cleaning: Cleaning,
): Pick<Report, 'checkIn' | 'finishedAt' | 'checkInReceivedAt' | 'finishReceivedAt'> {
  return {
    checkIn: {
      at: found(cleaning.checkInAt).toISOString(),
      place: cleaning.checkInPlace ?? 'no_location',
      distanceM: cleaning.checkInDistanceM,
    },
    finishedAt: found(cleaning.finishedAt).toISOString(),
    checkInReceivedAt: cleaning.checkInReceivedAt?.toISOString() ?? null,
    finishReceivedAt: cleaning.finishReceivedAt?.toISOString() ?? null,
  };
}

export async function readReport(ctx: Context, reader: Member, cleaning: Cleaning): Promise<Report> {
  const times = timesOf(cleaning);
  const [progress, restocks, [row]] = await Promise.all([
    readProgress(ctx, cleaning, reader.id),
    restocksOf(ctx, [cleaning.id]),
    ctx.db
      .select({
        property: properties,
        organisationName: organisations.name,
        cleaner: colleague(cleanings.cleanerId),
        awaitedIds: jobRuns.awaitedMediaIds,
      })
      .from(cleanings)
      .innerJoin(properties, eq(properties.id, cleanings.propertyId))
      .innerJoin(organisations, eq(organisations.id, cleanings.organisationId))
      .leftJoin(jobRuns, eq(jobRuns.cleaningId, cleanings.id))
      .where(eq(cleanings.id, cleaning.id)),
  ]);
  const { property, awaitedIds, ...names } = found(row);
  const { stayStartDay, checkoutDay, reservationCode, checkInLat: lat, checkInLng: lng } = cleaning;
  const canAdopt = isOwner(reader) && times.checkIn.place === 'unconfirmed' && !property.positionExact;
  const arrived = new Set(progress.media.map(({ id }) => id));

  return {
    ...progress,
    ...times,
    ...names,
    stayStartDay,
    checkoutDay,
    reservationCode,
    propertyName: property.name,
    address: addressLine(property),
    restocks: restocks.filter(({ quantity }) => quantity > 0),
    awaitedMedia: awaitedIds?.filter((id) => !arrived.has(id)).length ?? 0,
    adoptablePosition: canAdopt && lat !== null && lng !== null ? { lat, lng } : null,
  };
}

export async function listReports(
  { db }: Context,
  { id: propertyId, timeZone }: PropertyRow,
  cursor: string | undefined,
): Promise<CallResponse<typeof calls.listReports>> {
  const pastCursor = sql`(${cleanings.scheduledStart}, ${cleanings.id}) < (
    select last.scheduled_start, last.id from cleanings last
    where last.id = ${cursor} and last.property_id = ${propertyId})`;
  const rows = await db
    .select({
      cleaning: cleanings,
      cleaner: colleague(cleanings.cleanerId),
      score: jobRuns.score,
      mediaCount: db.$count(media, and(eq(media.cleaningId, cleanings.id), not(media.late))),
      openIssues: db.$count(issues, and(eq(issues.cleaningId, cleanings.id), isNull(issues.resolvedAt))),
    })
    .from(cleanings)
    .leftJoin(jobRuns, eq(jobRuns.cleaningId, cleanings.id))
    .where(and(eq(cleanings.propertyId, propertyId), eq(cleanings.status, 'done'), pastCursor.if(cursor)))
    .orderBy(desc(cleanings.scheduledStart), desc(cleanings.id))
    .limit(PAGE_SIZE + 1);

  const { page, last } = cutPage(rows, PAGE_SIZE);
  const reports = page.map(({ cleaning, ...row }) => ({
    ...row,
    ...timesOf(cleaning),
    id: cleaning.id,
    incomplete: cleaning.incomplete,
    timeZone,
  }));
  return { reports, next: last?.cleaning.id ?? null };
}
