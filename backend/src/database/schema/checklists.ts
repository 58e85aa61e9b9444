import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { frequency, type RoomKind } from '@/contract/checklists/shapes';

import { moment, primaryId } from '../columns';
import { propertyReference } from './properties';

export const taskFrequencyEnum = pgEnum('task_frequency', frequency.enum);

export const checklistRooms = pgTable(
  'checklist_rooms',
  {
    id: primaryId(),
    propertyId: propertyReference(),
    kind: text().$type<RoomKind>(),
    /** Tells several rooms of one kind apart. */
    number: integer(),
    /** Null while the room has its kind's standard name. */
    name: text(),
    position: integer().notNull(),
  },
  (table) => [
    index().on(table.propertyId),
    check('checklist_rooms_named', sql`kind is not null or name is not null`),
  ],
);

export const checklistTasks = pgTable(
  'checklist_tasks',
  {
    id: primaryId(),
    roomId: uuid()
      .notNull()
      .references(() => checklistRooms.id, { onDelete: 'cascade' }),
    libraryKey: text(),
    /** Null while a library task has the library's words. */
    title: text(),
    frequency: taskFrequencyEnum().notNull(),
    photoRequired: boolean().notNull(),
    lastDoneAt: moment(),
    position: integer().notNull(),
  },
  (table) => [
    index().on(table.roomId),
    check('checklist_tasks_titled', sql`library_key is not null or title is not null`),
  ],
);

export const skippedLibraryTasks = pgTable(
  'skipped_library_tasks',
  { propertyId: propertyReference(), libraryKey: text().notNull() },
  (table) => [primaryKey({ columns: [table.propertyId, table.libraryKey] })],
);
