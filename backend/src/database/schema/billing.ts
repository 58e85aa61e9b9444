import { bigint, date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { moment } from '../columns';
import { organisations } from './teams';

/** The months whose invoices have been issued, by their first day. */
export const billedMonths = pgTable('billed_months', { month: date().primaryKey() });

export const invoices = pgTable(
  'invoices',
  {
    number: integer().primaryKey(),
    /** An invoice outlives its organisation, so that the numbers have no gaps. */
    organisationId: uuid().references(() => organisations.id, { onDelete: 'set null' }),
    organisationName: text().notNull(),
    month: date().notNull(),
    properties: integer().notNull(),
    /** In the currency's smallest unit. */
    amount: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    paidAt: moment(),
  },
  (table) => [unique().on(table.organisationId, table.month)],
);
export type InvoiceRow = typeof invoices.$inferSelect;
