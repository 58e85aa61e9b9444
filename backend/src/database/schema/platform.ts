import { bigserial, customType, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { moment } from '../columns';

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: moment().notNull(),
});

export const writeReceipts = pgTable('write_receipts', {
  key: text().primaryKey(),
  /** Encrypted. Null while the write runs. */
  reply: text(),
  expiresAt: moment().notNull(),
});

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where socket.io's PostgreSQL adapter parks an event that is too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: bytes(),
});
