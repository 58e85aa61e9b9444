import { eq } from 'drizzle-orm';
import type { Property } from '@/contract/properties/shapes';
import { backupCleaners, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';

export async function backupCleanerIdsOf(ctx: Context, propertyId: string): Promise<string[]> {
  const backups = await ctx.db
    .select()
    .from(backupCleaners)
    .where(eq(backupCleaners.propertyId, propertyId))
    .orderBy(backupCleaners.rank);
  return backups.map(({ membershipId }) => membershipId);
}

/** The property as one of its organisers reads it. */
export async function describeProperty(
  ctx: Context,
  reader: Member,
  property: PropertyRow,
): Promise<Property> {
  return {
    ...property,
    archived: property.archivedAt !== null,
    backupCleanerIds: await backupCleanerIdsOf(ctx, property.id),
    role: reader.role,
    membershipId: reader.id,
  };
}
