// Which rows somebody may list.
import { and, type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { among } from '../database/prepared';
import { cleanings } from '../database/schema/cleanings';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Member, Viewer } from '../platform/viewer';
import { type AtProperty, forbidden, isOwner, membershipIdsOf } from './rights';

/** The rows that an organiser may list, given a table's organisation and property columns. */
export function withinScope(organiser: Member, columns: Record<keyof AtProperty, Column>): SQL | undefined {
  return and(
    eq(columns.organisationId, organiser.organisationId),
    isOwner(organiser) ? undefined : inArray(columns.propertyId, organiser.propertyIds),
  );
}

/** `withinScope` for a prepared statement, which is then run with `scopeOf(organiser)`. */
export function withinPreparedScope(columns: { organisationId: Column; propertyId: Column }): SQL {
  return sql`${columns.organisationId} = ${sql.placeholder('organisationId')}
    and ((select ${sql.placeholder('isOwner')}::boolean) or ${columns.propertyId} = any(${sql.placeholder('propertyIds')}))`;
}

export function scopeOf({ organisationId, role, propertyIds }: Member): Record<string, unknown> {
  return { organisationId, propertyIds, isOwner: role === 'owner' };
}

/** The rows of `properties` that an organiser runs. */
export function organisedBy(organiser: Member): SQL | undefined {
  return withinScope(organiser, { organisationId: properties.organisationId, propertyId: properties.id });
}

export async function requireAllOrganised(
  ctx: Context,
  organiser: Member,
  propertyIds: string[],
): Promise<void> {
  const organised = await ctx.db.$count(
    properties,
    and(organisedBy(organiser), inArray(properties.id, propertyIds)),
  );
  if (organised < new Set(propertyIds).size) throw forbidden();
}

/** The rows of `cleanings` that are the viewer's own jobs, in any organisation. */
export function jobsOf(viewer: Viewer): SQL {
  return inArray(cleanings.cleanerId, membershipIdsOf(viewer));
}

/** `jobsOf` for a prepared statement, which is then run with `cleanerScopeOf(viewer)`. */
export const preparedJobs = among(cleanings.cleanerId, 'membershipIds');

export function cleanerScopeOf(viewer: Viewer): Record<string, unknown> {
  return { membershipIds: membershipIdsOf(viewer) };
}
