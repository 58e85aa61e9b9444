import { and, eq } from 'drizzle-orm';

import type { Room } from '@/contract/checklists/shapes';

import { notStarted } from '../database/cleaning-expressions';
import { skippedLibraryTasks } from '../database/schema/checklists';
import type { PropertyRow } from '../database/schema/properties';
import type { Transaction } from '../platform/transaction';
import { nextJobsAt } from '../properties/next-jobs';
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
  const { userIds } = await nextJobsAt(tx, property.id, notStarted);
  tx.live.refresh({ organisationIds: [property.organisationId], userIds }, ['checklists']);
}
