import { type Column, type SQL, sql } from 'drizzle-orm';

import type { Member } from '../platform/viewer';

/** `withinScope` for a prepared statement, which is then run with `scopeOf(organiser)`. */
export function withinPreparedScope(columns: { organisationId: Column; propertyId: Column }): SQL {
  return sql`${columns.organisationId} = ${sql.placeholder('organisationId')}
    and ((select ${sql.placeholder('isOwner')}::boolean) or ${columns.propertyId} = any(${sql.placeholder('propertyIds')}))`;
}

export function scopeOf({ organisationId, role, propertyIds }: Member): Record<string, unknown> {
  return { organisationId, propertyIds, isOwner: role === 'owner' };
}
