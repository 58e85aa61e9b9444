import { and, eq, inArray } from 'drizzle-orm';
import type { Room } from '@/contract/checklists/shapes';
import { skippedLibraryTasks } from '../database/schema/checklists';
import { cleanings } from '../database/schema/cleanings';
import type { PropertyRow } from '../database/schema/properties';
import { memberships } from '../database/schema/teams';
import type { Transaction } from '../platform/transaction';
import { loadRooms } from './load';
import { storeRooms } from './store';

/** Lets `edit` change a copy of the checklist, and stores the result. The caller holds the property's lock. */
export async function editChecklist<Result>(
  tx: Transaction,
  propertyId: string,
  edit: (rooms: Room[]) => Result,
): Promise<Result> {
  const before = await loadRooms(tx, propertyId);
  const rooms = structuredClone(before);
  const result = edit(rooms);
  await storeRooms(tx, propertyId, before, rooms);
  return result;
}

export async function setSkipped(
  tx: Transaction,
  propertyId: string,
  libraryKey: string,
  skipped: boolean,
): Promise<void> {
  const table = skippedLibraryTasks;
  await (skipped
    ? tx.db.insert(table).values({ propertyId, libraryKey }).onConflictDoNothing()
    : tx.db.delete(table).where(and(eq(table.propertyId, propertyId), eq(table.libraryKey, libraryKey))));
}

/** Refreshes the organisers' screens, and the copies that cleaners keep for jobs not yet started. */
export async function announceChange(tx: Transaction, property: PropertyRow): Promise<void> {
  const cleaners = await tx.db
    .selectDistinct({ userId: memberships.userId })
    .from(cleanings)
    .innerJoin(memberships, eq(memberships.id, cleanings.cleanerId))
    .where(
      and(
        eq(cleanings.propertyId, property.id),
        inArray(cleanings.status, ['pending', 'accepted', 'proposed']),
      ),
    );
  const audience = {
    organisationIds: [property.organisationId],
    userIds: cleaners.flatMap(({ userId }) => userId ?? []),
  };
  tx.live.refresh(audience, ['checklists']);
}
