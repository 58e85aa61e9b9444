import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { moment, primaryId } from '../columns';
import { userReference, users } from './accounts';
import { properties } from './properties';
import { memberships, organisationReference } from './teams';

/** A conversation between one cleaner and an organisation. */
export const threads = pgTable(
  'threads',
  {
    id: primaryId(),
    organisationId: organisationReference(),
    cleanerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The cleaner's, once they are in the team. Their part in the thread ends with it. */
    membershipId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
    /** A manager has a thread of their own with a cleaner, since the owners' may speak of any property. */
    managerId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
    /** Set where the thread answers a request. */
    propertyId: uuid().references(() => properties.id, { onDelete: 'cascade' }),
    requestMessage: text().notNull().default(''),
    cleanerLeft: boolean().notNull().default(false),
    closed: boolean().notNull().default(false),
    lastSequence: integer().notNull().default(0),
    activeAt: moment().notNull(),
  },
  (table) => [
    index().on(table.organisationId, table.activeAt),
    index().on(table.cleanerUserId),
    index().on(table.membershipId),
    index().on(table.managerId),
    index().on(table.propertyId),
    uniqueIndex('threads_one_in_a_team')
      .on(table.membershipId, sql`coalesce(manager_id, organisation_id)`)
      .where(sql`property_id is null`),
  ],
);
export type ThreadRow = typeof threads.$inferSelect;

export const threadReference = () =>
  uuid()
    .notNull()
    .references(() => threads.id, { onDelete: 'cascade' });

export const chatMessages = pgTable(
  'chat_messages',
  {
    threadId: threadReference(),
    sequence: integer().notNull(),
    id: uuid().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    sentAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.sequence] }),
    uniqueIndex('chat_messages_once').on(table.threadId, table.id),
    index().on(table.senderId),
  ],
);

/** The last message that each member has read. */
export const threadReads = pgTable(
  'thread_reads',
  {
    threadId: threadReference(),
    userId: userReference(),
    sequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.userId] }), index().on(table.userId)],
);
