import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Nearby, NearbyCleaner } from '@/contract/recruiting/shapes';

import { users } from '../database/schema/accounts';
import type { PropertyRow } from '../database/schema/properties';
import { cleanerProfiles } from '../database/schema/recruiting';
import { memberships } from '../database/schema/teams';
import { portraitPath } from '../media/portraits';
import type { Context } from '../platform/context';
import { boxAround, kmFrom, wholeKm } from './reach';

const PAGE_SIZE = 50;

function inTeamOf({ organisationId }: PropertyRow): SQL | undefined {
  return and(eq(memberships.organisationId, organisationId), eq(memberships.status, 'active'));
}

/** The listed cleaners within both the search's radius and their own. The team's organisers are left out. */
export function withinReach(property: PropertyRow, radiusKm: number): SQL {
  return sql`${cleanerProfiles.listed} and ${boxAround(property, radiusKm, cleanerProfiles)}
    and ${kmFrom(property, cleanerProfiles)} <= least(${cleanerProfiles.radiusKm}, ${radiusKm})
    and ${cleanerProfiles.userId} <> all(array(
      select ${memberships.userId} from ${memberships} where ${inTeamOf(property)} and ${memberships.role} <> 'cleaner'))`;
}

/** These cleaners as the property's organisers see them, nearest first. */
export async function describeCleaners(
  ctx: Context,
  property: PropertyRow,
  userIds: string[],
): Promise<NearbyCleaner[]> {
  const { userId, lat, lng, languages, experience, photo } = cleanerProfiles;
  const { name, completedCount } = users;
  const km = kmFrom(property, cleanerProfiles);
  const rows = await ctx.db
    .select({
      id: userId,
      name,
      completedCount,
      lat,
      lng,
      languages,
      experience,
      photo,
      km,
      membershipId: memberships.id,
    })
    .from(cleanerProfiles)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(memberships, and(eq(memberships.userId, userId), inTeamOf(property)))
    .where(inArray(userId, userIds))
    .orderBy(km, userId);
  return rows.map(({ km, photo, ...cleaner }) => ({
    ...cleaner,
    distanceKm: wholeKm(km),
    photoPath: portraitPath(ctx, photo),
  }));
}

export async function searchCleaners(
  ctx: Context,
  property: PropertyRow,
  { radiusKm, from }: { radiusKm: number; from: number },
): Promise<Nearby> {
  const page = await ctx.db
    .select({ userId: cleanerProfiles.userId, total: sql<number>`(count(*) over ())::int` })
    .from(cleanerProfiles)
    .where(withinReach(property, radiusKm))
    .orderBy(kmFrom(property, cleanerProfiles), cleanerProfiles.userId)
    .offset(from)
    .limit(PAGE_SIZE);
  const total = page[0]?.total ?? 0;
  const userIds = page.map(({ userId }) => userId);
  return {
    cleaners: await describeCleaners(ctx, property, userIds),
    total,
    next: from + PAGE_SIZE < total ? from + PAGE_SIZE : null,
  };
}
