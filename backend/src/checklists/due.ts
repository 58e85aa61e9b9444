import { inArray, sql } from 'drizzle-orm';

import { isDue, type Visit } from '@/contract/checklists/due';
import type { DueTask, Room } from '@/contract/checklists/shapes';
import { distinct } from '@/contract/lists';

import { checklistTasks } from '../database/schema/checklists';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/transaction';
import { roomsByProperty } from './load';

function dueIn(room: Room, visit: Visit): DueTask[] {
  return room.tasks
    .filter((task) => isDue(task, visit))
    .map(({ id, title, frequency, photoRequired }) => ({
      id,
      title,
      frequency,
      photoRequired,
      roomId: room.id,
      room: room.name,
    }));
}

/** The tasks that each cleaning has if it starts as things stand, in order, by the cleaning's id. */
export async function dueTasksFor(
  ctx: Context,
  cleanings: readonly (Visit & { id: string; propertyId: string })[],
): Promise<Map<string, DueTask[]>> {
  const rooms = await roomsByProperty(ctx, distinct(cleanings.map(({ propertyId }) => propertyId)));
  return new Map(
    cleanings.map((cleaning) => [
      cleaning.id,
      (rooms.get(cleaning.propertyId) ?? []).flatMap((room) => dueIn(room, cleaning)),
    ]),
  );
}

/** Work that arrives late never moves a task's last time backwards. Ids of deleted tasks are ignored. */
export async function markTasksDone(tx: Transaction, taskIds: string[], doneAt: Date): Promise<void> {
  await tx.db
    .update(checklistTasks)
    .set({ lastDoneAt: sql`greatest(${checklistTasks.lastDoneAt}, ${doneAt.toISOString()})` })
    .where(inArray(checklistTasks.id, taskIds));
}
