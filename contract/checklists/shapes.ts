import { z } from 'zod';

import { day, id, text } from '../shapes';

export const MAX_TASKS = 500;
export const MAX_SECTIONS = 60;

export const frequency = z.enum(['every', 'weekly', 'monthly', 'pet', 'baby']);
export type Frequency = z.infer<typeof frequency>;

/** The standard rooms, in the order in which a place is cleaned. */
export const roomKind = z.enum([
  'general',
  'kitchen',
  'bathroom',
  'bedroom',
  'office',
  'living',
  'outdoors',
  'leaving',
]);
export type RoomKind = z.infer<typeof roomKind>;

/** What an organiser typed, or the key of a standard room, which each reader sees in their own language. */
export const roomNameShape = z.union([z.string(), z.object({ key: roomKind, number: z.int().nullable() })]);
export type RoomName = z.infer<typeof roomNameShape>;

/** What an organiser typed, or the key of a library task whose words are unchanged. */
export const taskTitleShape = z.union([z.string(), z.object({ key: z.string() })]);
export type TaskTitle = z.infer<typeof taskTitleShape>;

export const roomDetails = z.object({ name: text(60).min(1) });

export const taskDetails = z.object({
  roomId: id,
  title: text(160).min(1),
  frequency,
  photoRequired: z.boolean(),
});
export type TaskDetails = z.infer<typeof taskDetails>;

const taskShape = z.object({
  id,
  title: taskTitleShape,
  /** The library task that it came from, even if it was reworded since. */
  libraryKey: z.string().nullable(),
  frequency,
  photoRequired: z.boolean(),
  /** The day at the property. */
  lastDoneOn: day.nullable(),
});
export type Task = z.infer<typeof taskShape>;

const roomShape = z.object({
  id,
  name: roomNameShape,
  /** A renamed bedroom is still a bedroom. Null for a room that an organiser added. */
  kind: roomKind.nullable(),
  tasks: z.array(taskShape),
});
export type Room = z.infer<typeof roomShape>;

export const checklistShape = z.object({
  rooms: z.array(roomShape),
  /** The library tasks that were skipped for this property. */
  skippedKeys: z.array(z.string()),
});
export type Checklist = z.infer<typeof checklistShape>;

/** The tasks that an action put on a checklist, room by room. */
export const additionsShape = z.object({
  added: z.array(z.object({ room: roomNameShape, titles: z.array(taskTitleShape) })),
});
export type Additions = z.infer<typeof additionsShape>;

/** A line of one cleaning's checklist. */
export const dueTaskShape = taskShape
  .pick({ id: true, title: true, frequency: true, photoRequired: true })
  .extend({ roomId: id, room: roomNameShape });
export type DueTask = z.infer<typeof dueTaskShape>;
