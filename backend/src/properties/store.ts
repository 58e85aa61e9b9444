import tzLookup from '@photostructure/tz-lookup';
import { eq } from 'drizzle-orm';

import { inSameArea } from '@/contract/places/distance';
import { usualDuration } from '@/contract/properties/estimates';
import type { NewProperty } from '@/contract/properties/shapes';

import { backupCleaners, properties, type PropertyRow } from '../database/schema/properties';
import { found } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { searchKeysOf } from './search';

function announce(tx: Transaction, property: PropertyRow): PropertyRow {
  tx.live.refresh({ organisationIds: [property.organisationId] }, ['properties']);
  return property;
}

export async function insertProperty(
  tx: Transaction,
  organisationId: string,
  given: NewProperty & Pick<PropertyRow, 'defaultSelfChosen'>,
): Promise<PropertyRow> {
  const [property] = await tx.db
    .insert(properties)
    .values({
      ...given,
      ...searchKeysOf(given),
      organisationId,
      timeZone: given.timeZone ?? tzLookup(given.lat, given.lng),
      durationMin: given.durationMin ?? usualDuration(given),
      createdAt: tx.now,
    })
    .returning();
  return announce(tx, found(property));
}

/** `before` is the locked row. A move to another area takes that area's zone, unless one is given. */
export async function updateProperty(
  tx: Transaction,
  before: PropertyRow,
  changes: Partial<PropertyRow>,
): Promise<PropertyRow> {
  const changed = { ...before, ...changes };
  const timeZone =
    changes.timeZone ?? (inSameArea(before, changed) ? before.timeZone : tzLookup(changed.lat, changed.lng));
  const [property] = await tx.db
    .update(properties)
    .set({ ...changes, ...searchKeysOf(changed), timeZone })
    .where(eq(properties.id, before.id))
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

/** Takes a member out of every default and backup place. */
export async function clearPlacesOf(tx: Transaction, membershipId: string): Promise<void> {
  await tx.db
    .update(properties)
    .set({ defaultCleanerId: null, defaultSelfChosen: false })
    .where(eq(properties.defaultCleanerId, membershipId));
  await tx.db.delete(backupCleaners).where(eq(backupCleaners.membershipId, membershipId));
}
