import { inArray, sql } from 'drizzle-orm';

import { MAX_SECTIONS, MAX_TASKS, type Room } from '@/contract/checklists/shapes';

import { differences } from '../database/differences';
import { checklistRooms, checklistTasks } from '../database/schema/checklists';
import { Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';

type RoomRow = typeof checklistRooms.$inferSelect;
type TaskRow = Omit<typeof checklistTasks.$inferSelect, 'lastDoneAt'>;

function roomRows(propertyId: string, rooms: Room[]): RoomRow[] {
  return rooms.map(({ id, kind, name }, position) => ({
    id,
    propertyId,
    kind,
    position,
    ...(typeof name === 'string' ? { name, number: null } : { name: null, number: name.number }),
  }));
}

function taskRows(rooms: Room[]): TaskRow[] {
  return rooms.flatMap((room) =>
    room.tasks.map(({ id, title, libraryKey, frequency, photoRequired }, position) => ({
      id,
      roomId: room.id,
      title: typeof title === 'string' ? title : null,
      libraryKey,
      frequency,
      photoRequired,
      position,
    })),
  );
}

/** Writes what differs between a checklist as it was read, under its property's lock, and as it should be. */
export async function storeRooms(
  tx: Transaction,
  propertyId: string,
  before: Room[],
  after: Room[],
): Promise<void> {
  const tasksAfter = taskRows(after);
  if (after.length > MAX_SECTIONS) throw new Refusal(409, 'checklists.tooManyRooms', { limit: MAX_SECTIONS });
  if (tasksAfter.length > MAX_TASKS) throw new Refusal(409, 'checklists.tooManyTasks', { limit: MAX_TASKS });

  const rooms = differences(roomRows(propertyId, before), roomRows(propertyId, after));
  const tasks = differences(taskRows(before), tasksAfter);
  await upsertRooms(tx, [...rooms.added, ...rooms.changed]);
  await upsertTasks(tx, [...tasks.added, ...tasks.changed]);
  await deleteRows(tx, checklistTasks, tasks.removedIds);
  await deleteRows(tx, checklistRooms, rooms.removedIds);
}

async function deleteRows(
  tx: Transaction,
  table: typeof checklistRooms | typeof checklistTasks,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) await tx.db.delete(table).where(inArray(table.id, ids));
}

async function upsertRooms(tx: Transaction, rows: RoomRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.db
    .insert(checklistRooms)
    .values(rows)
    .onConflictDoUpdate({
      target: checklistRooms.id,
      set: { name: sql`excluded.name`, number: sql`excluded.number`, position: sql`excluded.position` },
    });
}

async function upsertTasks(tx: Transaction, rows: TaskRow[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.db
    .insert(checklistTasks)
    .values(rows)
    .onConflictDoUpdate({
      target: checklistTasks.id,
      set: {
        roomId: sql`excluded.room_id`,
        title: sql`excluded.title`,
        frequency: sql`excluded.frequency`,
        photoRequired: sql`excluded.photo_required`,
        position: sql`excluded.position`,
      },
    });
}
