import type { TaskPlace } from '@/contract/checklists/placing';
import type { Room, Task } from '@/contract/checklists/shapes';

/** A room's heading, or one of its tasks. They share one list, so that a task can be dragged between rooms. */
export interface Line {
  room: Room;
  task?: Task;
}

export function linesOf(rooms: Room[]): Line[] {
  return rooms.flatMap((room) => [{ room }, ...room.tasks.map((task) => ({ room, task }))]);
}

/** Where a task lands when its line is dropped. Above the first heading is the top of the first room. */
export function dropPlace(lines: Line[], from: number, to: number): TaskPlace | undefined {
  const above = lines.filter((_, index) => index !== from).slice(0, Math.max(1, to));
  const room = above.at(-1)?.room;
  return (
    room && { roomId: room.id, position: above.filter((line) => line.task && line.room === room).length }
  );
}
