import { eq, sql } from 'drizzle-orm';

import type { Checklist, Room, Task } from '@/contract/checklists/shapes';
import { localDay } from '@/contract/time';

import { among, prepared } from '../database/prepared';
import { checklistRooms, checklistTasks, skippedLibraryTasks } from '../database/schema/checklists';
import { properties } from '../database/schema/properties';
import type { Context } from '../platform/context';

type StoredTask = Omit<typeof checklistTasks.$inferSelect, 'roomId' | 'position' | 'lastDoneAt'> & {
  lastDoneAt: string | null;
};

// A week of jobs has a thousand tasks, which are far quicker to read as JSON than as rows.
const tasksOfRoom = sql<StoredTask[]>`(
  select coalesce(json_agg(task order by position), '[]') from (
    select id, library_key as "libraryKey", title, frequency, photo_required as "photoRequired",
      last_done_at as "lastDoneAt", position
    from ${checklistTasks} where room_id = checklist_rooms.id) task)`;

const selectRooms = prepared((db) =>
  db
    .select({ room: checklistRooms, tasks: tasksOfRoom, timeZone: properties.timeZone })
    .from(checklistRooms)
    .innerJoin(properties, eq(properties.id, checklistRooms.propertyId))
    .where(among(checklistRooms.propertyId, 'propertyIds'))
    .orderBy(checklistRooms.position, checklistRooms.id)
    .prepare('checklist_rooms'),
);

function toRoom({ id, kind, number, name }: typeof checklistRooms.$inferSelect, tasks: Task[]): Room {
  return { id, kind, name: name ?? { key: kind ?? 'general', number }, tasks };
}

function toTask(row: StoredTask, timeZone: string): Task {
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
  const byProperty = new Map<string, Room[]>();
  for (const { room, tasks, timeZone } of await selectRooms(ctx.db).execute({ propertyIds })) {
    const rooms = byProperty.get(room.propertyId) ?? [];
    byProperty.set(room.propertyId, rooms);
    const shown = tasks.map((task) => toTask(task, timeZone));
    rooms.push(toRoom(room, shown));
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
