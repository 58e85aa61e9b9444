import { eq } from 'drizzle-orm';

import type { CleaningDetail, CleaningParticulars } from '@/contract/cleanings/shapes';
import type { Cleaning } from '@/contract/cleanings/state';

import type { PropertyRow } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';
import { loadProperty } from '../properties/load';
import { listMembers } from '../teams/members';
import { listHistory } from './history';
import { loadSummary } from './summaries';

/** What organiser and cleaner both see when they open a cleaning. */
export async function loadParticulars(
  ctx: Context,
  { id, nextGuests, note, extraTasks, cancelReason }: Cleaning,
  { street }: PropertyRow,
): Promise<CleaningParticulars> {
  return { ...(await loadSummary(ctx, id)), street, nextGuests, note, extraTasks, cancelReason };
}

export async function describeCleaning(
  ctx: Context,
  reader: Member,
  cleaning: Cleaning,
): Promise<CleaningDetail> {
  const { cleanerId, stayStartDay, checkoutDay, reservationCode, conditionScore } = cleaning;
  const [particulars, history, [cleaner]] = await Promise.all([
    loadProperty(ctx, cleaning.propertyId).then((property) => loadParticulars(ctx, cleaning, property)),
    listHistory(ctx, cleaning.id),
    cleanerId ? listMembers(ctx, reader, eq(memberships.id, cleanerId)) : [],
  ]);
  return {
    ...particulars,
    stayStartDay,
    checkoutDay,
    reservationCode,
    conditionScore,
    history,
    cleanerPhone: cleaner?.phone ?? null,
    cleanerCompletedCount: cleaner?.completedCount ?? 0,
    readerId: reader.id,
  };
}
