import type { Room, RoomKind } from './shapes';

export interface TaskPlace {
  roomId: string;
  /** Counted from 0. Past the end is the end. */
  position: number;
}

export function withTaskMoved(rooms: Room[], taskId: string, { roomId, position }: TaskPlace): Room[] {
  const task = rooms.flatMap((room) => room.tasks).find(({ id }) => id === taskId);
  if (!task) return rooms;
  return rooms.map((room) => {
    const tasks = room.tasks.filter(({ id }) => id !== taskId);
    if (room.id === roomId) tasks.splice(position, 0, task);
    return { ...room, tasks };
  });
}

/** Where a library task goes: every room of its kind. In a studio, the bed stands in the living room. */
export function usualRooms(rooms: Room[], kind: RoomKind): Room[] {
  const ofKind = rooms.filter((room) => room.kind === kind);
  return ofKind.length === 0 && kind === 'bedroom' ? usualRooms(rooms, 'living') : ofKind;
}
