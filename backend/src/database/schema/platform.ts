import { bigserial, customType, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { moment } from '../columns';

/** One row, by which a server knows whether it has the key that the data was encrypted with. */
export const keyCheck = pgTable('key_check', { signature: text().primaryKey() });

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
