import { eq, inArray } from 'drizzle-orm';

import type { Checklist, Room, Task } from '@/contract/checklists/shapes';
import { localDay } from '@/contract/time';

import { checklistRooms, checklistTasks, skippedLibraryTasks } from '../database/schema/checklists';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';

function toRoom({ id, kind, number, name }: typeof checklistRooms.$inferSelect): Room {
  return { id, kind, name: name ?? { key: kind ?? 'general', number }, tasks: [] };
}

function toTask(row: typeof checklistTasks.$inferSelect, timeZone: string): Task {
  const { id, libraryKey, frequency, photoRequired } = row;
  return {
    id,
    libraryKey,
    frequency,
    photoRequired,
    title: row.title ?? { key: libraryKey ?? '' },
    lastDoneOn: row.lastDoneAt && localDay(row.lastDoneAt, timeZone),
  };
}

/** Each property's rooms with their tasks, all in order. */
export async function roomsByProperty(ctx: Context, propertyIds: string[]): Promise<Map<string, Room[]>> {
  const rows = await ctx.db
    .select({ room: checklistRooms, task: checklistTasks, timeZone: properties.timeZone })
    .from(checklistRooms)
    .innerJoin(properties, eq(properties.id, checklistRooms.propertyId))
    .leftJoin(checklistTasks, eq(checklistTasks.roomId, checklistRooms.id))
    .where(inArray(checklistRooms.propertyId, propertyIds))
    .orderBy(checklistRooms.position, checklistRooms.id, checklistTasks.position);

  const byProperty = new Map<string, Room[]>();
  for (const { room, task, timeZone } of rows) {
    const rooms = byProperty.get(room.propertyId) ?? [];
    byProperty.set(room.propertyId, rooms);
    if (rooms.at(-1)?.id !== room.id) rooms.push(toRoom(room));
    if (task) rooms.at(-1)?.tasks.push(toTask(task, timeZone));
  }
  return byProperty;
}

export async function loadRooms(ctx: Context, propertyId: string): Promise<Room[]> {
  return (await roomsByProperty(ctx, [propertyId])).get(propertyId) ?? [];
}

export async function loadChecklist(ctx: Context, propertyId: string): Promise<Checklist> {
  const skipped = await ctx.db
    .select()
    .from(skippedLibraryTasks)
    .where(eq(skippedLibraryTasks.propertyId, propertyId));
  return {
    rooms: await loadRooms(ctx, propertyId),
    skippedKeys: skipped.map(({ libraryKey }) => libraryKey),
  };
}
