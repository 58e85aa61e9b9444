import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { MediaKind, MediaStep } from '@/contract/media/shapes';

import { moment } from '../columns';
import { cleaningReference } from './cleanings';

export const media = pgTable(
  'media',
  {
    cleaningId: cleaningReference(),
    /** Made by the phone, so that a second upload of one photo is known for what it is. */
    id: uuid().notNull(),
    /** The membership that sent it. */
    cleanerId: uuid().notNull(),
    kind: text().$type<MediaKind>().notNull(),
    step: text().$type<MediaStep>().notNull(),
    taskId: uuid(),
    /** Part of an addendum, and not of the report. */
    late: boolean().notNull(),
    serverTimestamp: moment().notNull(),
    folder: text().notNull(),
    contentType: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    thumbnailBytes: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.cleaningId, table.id] }),
    check('media_of_a_task_names_it', sql`(step = 'task') = (task_id is not null)`),
  ],
);
export type MediaRow = typeof media.$inferSelect;

/** An upload in the media store. Removing its `folder` removes all of it. A video has no thumbnail. */
export type StoredUpload = Pick<
  MediaRow,
  'folder' | 'kind' | 'contentType' | 'bytes' | 'sha256' | 'thumbnailBytes'
>;
