import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { NoticeKind } from '@/contract/notices/kinds';
import type { Channel, ChosenChannels } from '@/contract/notices/settings';
import type { Subject } from '@/contract/notices/shapes';

import { insertionOrder, moment, primaryId } from '../columns';
import { userReference, users } from './accounts';
import { memberships, organisations } from './teams';

export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    /** Orders the inbox, also among notices of one moment. */
    serial: insertionOrder(),
    userId: userReference(),
    kind: text().$type<NoticeKind>().notNull(),
    organisationId: uuid().references(() => organisations.id, { onDelete: 'cascade' }),
    organisationName: text(),
    /** A membership or a user. They are named when the notice is read, so a deleted account leaves no name. */
    personId: uuid(),
    subjects: jsonb().$type<Subject[]>().notNull(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
    /** When to put it into an SMS or an e-mail. Null once that is settled. */
    dueAt: moment(),
    /** Set while the sync or bulk action that caused it is still going on. */
    gatheringId: uuid(),
  },
  (table) => [
    index().on(table.userId, table.serial),
    index('notices_unread')
      .on(table.userId, table.serial)
      .where(sql`not read`),
    index('notices_due')
      .on(table.userId, table.dueAt)
      .where(sql`due_at is not null`),
    index().on(table.organisationId),
    index().on(table.createdAt),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

export const noticeSettings = pgTable('notice_settings', {
  userId: userReference().primaryKey(),
  channels: jsonb().$type<ChosenChannels>().notNull(),
  quietForAll: boolean().notNull().default(false),
});

/** The SMS and e-mails still to be sent. Each is worded when it is sent, from what is true by then. */
export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    channel: text().$type<Channel>().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    noticeIds: uuid().array().notNull().default([]),
    /** An invitation goes to a number, which may have no account. */
    invitationId: uuid().references(() => memberships.id, { onDelete: 'cascade' }),
    attempts: integer().notNull().default(0),
    /** Whether the history of its cleanings already says that it could not be sent. */
    failed: boolean().notNull().default(false),
    /** While a process is sending the message, this is the end of its lease. */
    nextAttemptAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.nextAttemptAt),
    index().on(table.userId),
    index().on(table.invitationId),
    check('outbox_one_addressee', sql`num_nonnulls(user_id, invitation_id) = 1`),
  ],
);
export type OutboxRow = typeof outbox.$inferSelect;
