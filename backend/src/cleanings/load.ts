import { and, eq, inArray } from 'drizzle-orm';

import type { Cleaning } from '@/contract/cleanings/state';

import { cleanerOf, membershipIdsOf, requireCleanerOf, requireOrganiserOf } from '../access/rights';
import { rowsBy } from '../database/prepared';
import { cleaningHistory, cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Member, Viewer } from '../platform/viewer';

const cleaningsById = rowsBy('cleanings_by_id', cleanings, cleanings.id);

export function findCleanings(ctx: Context, ids: string[]): Promise<Cleaning[]> {
  return cleaningsById(ctx.db, ids);
}

export async function loadCleaning(ctx: Context, cleaningId: string): Promise<Cleaning> {
  const [cleaning] = await findCleanings(ctx, [cleaningId]);
  return found(cleaning);
}

/** Whether the job is, or once was, with one of these memberships. */
async function everHadJob(ctx: Context, cleaningId: string, membershipIds: string[]): Promise<boolean> {
  const theirs = and(
    eq(cleaningHistory.cleaningId, cleaningId),
    inArray(cleaningHistory.cleanerId, membershipIds),
  );
  return (await ctx.db.$count(cleaningHistory, theirs)) > 0;
}

/** Cleanings of one organisation, for somebody who organises them all. */
export async function organisedCleanings(
  ctx: Context,
  viewer: Viewer,
  ids: string[],
): Promise<{ organised: Cleaning[]; organiser: Member }> {
  const organised = await findCleanings(ctx, ids);
  const [organiser, ...others] = new Set(organised.map((cleaning) => requireOrganiserOf(viewer, cleaning)));
  if (others.length > 0) throw new Refusal(400, 'server.invalid');
  return { organised, organiser: found(organised.length === new Set(ids).size ? organiser : undefined) };
}

/** The job, for its cleaner. Somebody who has lost it is told so, and learns nothing more. */
export async function ownJob(
  ctx: Context,
  viewer: Viewer,
  cleaningId: string,
): Promise<{ job: Cleaning; cleaner: Member }> {
  const job = await loadCleaning(ctx, cleaningId);

  if (!cleanerOf(viewer, job) && (await everHadJob(ctx, cleaningId, membershipIdsOf(viewer)))) {
    throw new Refusal(403, 'cleanings.notYours');
  }
  return { job, cleaner: requireCleanerOf(viewer, job) };
}
