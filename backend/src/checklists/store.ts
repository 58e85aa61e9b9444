import { isDeepStrictEqual } from 'node:util';

import { inArray, sql } from 'drizzle-orm';

import { MAX_SECTIONS, MAX_TASKS, type Room } from '@/contract/checklists/shapes';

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

function difference<Row extends { id: string }>(
  before: Row[],
  after: Row[],
): { changed: Row[]; goneIds: string[] } {
  const earlier = new Map(before.map((row) => [row.id, row]));
  const keptIds = new Set(after.map(({ id }) => id));
  return {
    changed: after.filter((row) => !isDeepStrictEqual(row, earlier.get(row.id))),
    goneIds: [...earlier.keys()].filter((id) => !keptIds.has(id)),
  };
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

  const rooms = difference(roomRows(propertyId, before), roomRows(propertyId, after));
  const tasks = difference(taskRows(before), tasksAfter);
  if (rooms.changed.length > 0) await upsertRooms(tx, rooms.changed);
  if (tasks.changed.length > 0) await upsertTasks(tx, tasks.changed);
  if (tasks.goneIds.length > 0)
    await tx.db.delete(checklistTasks).where(inArray(checklistTasks.id, tasks.goneIds));
  if (rooms.goneIds.length > 0)
    await tx.db.delete(checklistRooms).where(inArray(checklistRooms.id, rooms.goneIds));
}

async function upsertRooms(tx: Transaction, rows: RoomRow[]): Promise<void> {
  await tx.db
    .insert(checklistRooms)
    .values(rows)
    .onConflictDoUpdate({
      target: checklistRooms.id,
      set: { name: sql`excluded.name`, number: sql`excluded.number`, position: sql`excluded.position` },
    });
}

async function upsertTasks(tx: Transaction, rows: TaskRow[]): Promise<void> {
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
