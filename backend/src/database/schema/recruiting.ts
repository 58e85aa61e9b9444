import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { type Experience, requestStatus } from '@/contract/recruiting/shapes';
import type { Language } from '@/contract/shapes';

import { moment, primaryId } from '../columns';
import { userReference } from './accounts';
import { threadReference } from './chat';
import type { StoredUpload } from './media';
import { propertyReference } from './properties';

export const requestStatusEnum = pgEnum('recruit_request_status', requestStatus.enum);
export const replyStatusEnum = pgEnum('recruit_reply_status', ['interested', 'hired', 'declined']);

/** A position rounded to about a kilometre, and how far around it somebody looks. */
const area = () => ({
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  radiusKm: integer().notNull(),
});

export const cleanerProfiles = pgTable(
  'cleaner_profiles',
  {
    userId: userReference().primaryKey(),
    town: text().notNull(),
    ...area(),
    languages: text().array().$type<Language[]>().notNull(),
    experience: text().$type<Experience>(),
    photo: jsonb().$type<StoredUpload>(),
    listed: boolean().notNull(),
  },
  // It holds all that a search filters and sorts by, so only the page that is shown reads the table.
  (table) => [
    index('cleaner_profiles_listed')
      .on(table.lat, table.lng, table.radiusKm, table.userId)
      .where(sql`listed`),
  ],
);

export const recruitRequests = pgTable(
  'recruit_requests',
  {
    id: primaryId(),
    propertyId: propertyReference(),
    ...area(),
    message: text().notNull(),
    status: requestStatusEnum().notNull().default('open'),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.propertyId, table.createdAt),
    index('recruit_requests_open')
      .on(table.lat, table.lng)
      .where(sql`status = 'open'`),
    uniqueIndex('recruit_requests_one_open')
      .on(table.propertyId)
      .where(sql`status = 'open'`),
  ],
);
export type RequestRow = typeof recruitRequests.$inferSelect;

export const recruitReplies = pgTable(
  'recruit_replies',
  {
    requestId: uuid()
      .notNull()
      .references(() => recruitRequests.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => cleanerProfiles.userId, { onDelete: 'cascade' }),
    threadId: threadReference().unique(),
    status: replyStatusEnum().notNull().default('interested'),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.userId] }), index().on(table.userId)],
);
