import tzLookup from '@photostructure/tz-lookup';
import { eq } from 'drizzle-orm';

import { usualDuration } from '@/contract/properties/duration';
import type { NewProperty } from '@/contract/properties/shapes';

import { backupCleaners, properties, type PropertyRow } from '../database/schema/properties';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

function announce(tx: Transaction, property: PropertyRow): PropertyRow {
  tx.afterCommit(() => tx.live.refresh({ organisationIds: [property.organisationId] }, ['properties']));
  return property;
}

export async function insertProperty(
  tx: Transaction,
  organisationId: string,
  given: NewProperty,
): Promise<PropertyRow> {
  const [property] = await tx.db
    .insert(properties)
    .values({
      ...given,
      organisationId,
      timeZone: given.timeZone ?? tzLookup(given.lat, given.lng),
      durationMin: given.durationMin ?? usualDuration(given),
      createdAt: tx.now,
    })
    .returning();
  return announce(tx, found(property));
}

export async function updateProperty(
  tx: Transaction,
  propertyId: string,
  changes: Partial<PropertyRow>,
): Promise<PropertyRow> {
  const [property] = await tx.db
    .update(properties)
    .set(changes)
    .where(eq(properties.id, propertyId))
    .returning();
  return announce(tx, found(property));
}

export async function storeBackups(
  tx: Transaction,
  propertyId: string,
  membershipIds: string[],
): Promise<void> {
  await tx.db.delete(backupCleaners).where(eq(backupCleaners.propertyId, propertyId));
  if (membershipIds.length === 0) return;
  await tx.db
    .insert(backupCleaners)
    .values(membershipIds.map((membershipId, rank) => ({ propertyId, membershipId, rank })))
    .onConflictDoNothing();
}
