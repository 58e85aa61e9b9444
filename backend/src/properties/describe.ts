import type { Property } from '@/contract/properties/shapes';

import { rowsBy } from '../database/prepared';
import { backupCleaners, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import type { Member } from '../platform/viewer';

const backupsAt = rowsBy('backups_at', backupCleaners, backupCleaners.propertyId, [backupCleaners.rank]);

export async function backupCleanerIdsOf(ctx: Context, propertyId: string): Promise<string[]> {
  const backups = await backupsAt(ctx.db, [propertyId]);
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
