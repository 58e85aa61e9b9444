import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { UserRole } from '@/contract/accounts/shapes';
import type { Language } from '@/contract/shapes';

import { moment, primaryId } from '../columns';

export const users = pgTable('users', {
  id: primaryId(),
  phone: text().notNull().unique(),
  name: text(),
  role: text().$type<UserRole>(),
  language: text().$type<Language>().notNull(),
  /** Stored only once verified. */
  email: text(),
  completedCount: integer().notNull().default(0),
  createdAt: moment().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A column for a row that belongs to a user and goes with them. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userReference(),
    tokenHash: text().notNull().unique(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  /** What the code is for. There is one code a subject, so a new one ends the old. */
  subject: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});
