import type { PropertyDetails } from '@/contract/properties/shapes';

import { replanProperty } from '../calendars/follow-property';
import { cancelAtProperty, followProperty } from '../cleanings/upkeep';
import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import type { Member } from '../platform/viewer';
import { lockProperty } from '../properties/load';
import { updateProperty } from '../properties/store';
import { resumeSeries } from '../series/planning';
import { tellCleaners } from './tell-cleaners';

/** The details that cleanings are planned from. */
const PLANNED_FROM = ['timeZone', 'checkoutTime', 'checkInTime', 'durationMin', 'maxGuests'] as const;

export async function editProperty(
  tx: Transaction,
  editor: Member,
  propertyId: string,
  changes: Partial<PropertyDetails>,
): Promise<PropertyRow> {
  const before = await lockProperty(tx, propertyId);
  const property = await updateProperty(tx, before, changes);
  if (PLANNED_FROM.some((detail) => property[detail] !== before[detail])) {
    await followProperty(tx, before, editor.id);
    await replanProperty(tx, propertyId);
  }
  await tellCleaners(tx, before, property, editor.id);
  return property;
}

export async function archiveProperty(tx: Transaction, owner: Member, propertyId: string): Promise<void> {
  const before = await lockProperty(tx, propertyId);
  await updateProperty(tx, before, { archivedAt: before.archivedAt ?? tx.now });
  await cancelAtProperty(tx, propertyId, owner.id);
}

export async function restoreProperty(tx: Transaction, owner: Member, propertyId: string): Promise<void> {
  await updateProperty(tx, await lockProperty(tx, propertyId), { archivedAt: null });
  await replanProperty(tx, propertyId);
  await resumeSeries(tx, propertyId, owner.id);
}
