// Each edit changes a working copy of a checklist. `editChecklist` then stores the difference.

import { randomUUID } from 'node:crypto';

import { LIBRARY, type LibraryKey } from '@/contract/checklists/library';
import { type TaskPlace, usualRooms } from '@/contract/checklists/placing';
import type { Additions, Room, Task, TaskDetails } from '@/contract/checklists/shapes';

import { found, Refusal } from '../platform/refusal';
import { roomIdentity, titleFrom, titleIdentity } from './matching';

function roomOf(rooms: Room[], roomId: string): Room {
  return found(rooms.find(({ id }) => id === roomId));
}

export function roomNamed(rooms: Room[], name: Room['name']): Room | undefined {
  const identity = roomIdentity(name);
  return rooms.find((room) => roomIdentity(room.name) === identity);
}

/** A new room goes last, but ahead of what is done on the way out. */
export function openRoom(rooms: Room[], { name, kind }: Pick<Room, 'name' | 'kind'>): Room {
  const room = { id: randomUUID(), name, kind, tasks: [] };
  rooms.splice(rooms.at(-1)?.kind === 'leaving' ? -1 : rooms.length, 0, room);
  return room;
}

export function addRoom(rooms: Room[], name: string): Room {
  if (roomNamed(rooms, name)) throw new Refusal(409, 'checklists.roomExists');
  return openRoom(rooms, { name, kind: null });
}

export function renameRoom(rooms: Room[], roomId: string, name: string): void {
  const room = roomOf(rooms, roomId);
  const others = rooms.filter((other) => other !== room);
  if (roomNamed(others, name)) throw new Refusal(409, 'checklists.roomExists');
  room.name = name;
}

export function deleteRoom(rooms: Room[], roomId: string): void {
  rooms.splice(rooms.indexOf(roomOf(rooms, roomId)), 1);
}

export function moveRoom(rooms: Room[], roomId: string, position: number): void {
  const room = roomOf(rooms, roomId);
  deleteRoom(rooms, roomId);
  rooms.splice(position, 0, room);
}

function taskTitled(room: Room, title: Task['title']): Task | undefined {
  const identity = titleIdentity(title);
  return room.tasks.find((task) => titleIdentity(task.title) === identity);
}

function putTask(room: Room, task: Task, position = room.tasks.length): void {
  if (taskTitled(room, task.title)) throw new Refusal(409, 'checklists.taskExists');
  room.tasks.splice(position, 0, task);
}

function takeTask(rooms: Room[], taskId: string): TaskPlace & { task: Task } {
  const room = found(rooms.find(({ tasks }) => tasks.some(({ id }) => id === taskId)));
  const position = room.tasks.findIndex(({ id }) => id === taskId);
  return { roomId: room.id, position, task: found(room.tasks.splice(position, 1)[0]) };
}

export function addTask(rooms: Room[], { roomId, ...details }: TaskDetails): Task {
  const task = { ...details, id: randomUUID(), libraryKey: null, lastDoneOn: null };
  putTask(roomOf(rooms, roomId), task);
  return task;
}

function edited(task: Task, { title, frequency, photoRequired }: Partial<TaskDetails>): Task {
  return {
    ...task,
    title: title === undefined ? task.title : titleFrom(title, task.libraryKey),
    frequency: frequency ?? task.frequency,
    photoRequired: photoRequired ?? task.photoRequired,
  };
}

export function editTask(rooms: Room[], taskId: string, changes: Partial<TaskDetails>): void {
  const { task, roomId, position } = takeTask(rooms, taskId);
  const room = roomOf(rooms, changes.roomId ?? roomId);
  putTask(room, edited(task, changes), room.id === roomId ? position : undefined);
}

export function moveTask(rooms: Room[], taskId: string, { roomId, position }: TaskPlace): void {
  putTask(roomOf(rooms, roomId), takeTask(rooms, taskId).task, position);
}

export function deleteTask(rooms: Room[], taskId: string): void {
  takeTask(rooms, taskId);
}

export function fromLibrary(key: LibraryKey): Task {
  const { frequency, photoRequired = false } = LIBRARY[key];
  return { id: randomUUID(), title: { key }, libraryKey: key, frequency, photoRequired, lastDoneOn: null };
}

function roomsFor(rooms: Room[], key: LibraryKey): Room[] {
  const kind = LIBRARY[key].room;
  const usual = usualRooms(rooms, kind);
  const name = { key: kind, number: null };
  return usual.length > 0 ? usual : [roomNamed(rooms, name) ?? openRoom(rooms, { name, kind })];
}

/** A room that already has the task under this title keeps it, with the changes. */
export function addLibraryTask(rooms: Room[], key: LibraryKey, changes: Partial<TaskDetails>): Additions {
  const task = edited(fromLibrary(key), changes);
  const chosen = changes.roomId ? [roomOf(rooms, changes.roomId)] : roomsFor(rooms, key);
  for (const room of chosen) {
    const present = taskTitled(room, task.title);
    if (present) Object.assign(present, edited({ ...present, libraryKey: key, title: task.title }, changes));
    else room.tasks.push({ ...task, id: randomUUID() });
  }
  return { added: chosen.map(({ name }) => ({ room: name, titles: [task.title] })) };
}
