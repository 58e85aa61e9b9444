import type { Room, RoomKind } from './shapes';

export interface TaskPlace {
  roomId: string;
  /** Counted from 0. Past the end is the end. */
  position: number;
}

export function insertAt<Item>(items: readonly Item[], position: number, item: Item): Item[] {
  return [...items.slice(0, position), item, ...items.slice(position)];
}

export function withTaskMoved(rooms: Room[], taskId: string, { roomId, position }: TaskPlace): Room[] {
  const task = rooms.flatMap((room) => room.tasks).find(({ id }) => id === taskId);
  if (!task) return rooms;
  return rooms.map((room) => {
    const others = room.tasks.filter(({ id }) => id !== taskId);
    return { ...room, tasks: room.id === roomId ? insertAt(others, position, task) : others };
  });
}

/** Where a library task goes: every room of its kind. In a studio, the bed stands in the living room. */
export function usualRooms(rooms: Room[], kind: RoomKind): Room[] {
  const ofKind = rooms.filter((room) => room.kind === kind);
  return ofKind.length === 0 && kind === 'bedroom' ? usualRooms(rooms, 'living') : ofKind;
}
