import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { UsualSupply } from '@/contract/supplies/usual';

import { insertionOrder, moment, primaryId } from '../columns';
import { cleaningReference } from './cleanings';
import { propertyReference } from './properties';

/** Decimal, so that ten restocks of 0.1 use up exactly 1. */
const amount = () => numeric({ mode: 'number' });

const labelColumns = () => ({
  usual: text().$type<UsualSupply>(),
  name: text().notNull().default(''),
  unit: text().notNull().default(''),
});

export const supplies = pgTable(
  'supplies',
  {
    id: primaryId(),
    /** A copy of the property's, so that alerts are read from one index. */
    organisationId: uuid().notNull(),
    propertyId: propertyReference(),
    sequence: insertionOrder(),
    ...labelColumns(),
    stock: amount(),
    perGuest: amount().notNull(),
    alertThreshold: amount().notNull(),
    /** Set for as long as the supply is low. */
    alertedAt: moment(),
    runsOutIn: integer(),
  },
  (table) => [
    index().on(table.propertyId),
    index()
      .on(table.organisationId)
      .where(sql`alerted_at is not null`),
    check('supplies_stock_not_negative', sql`stock >= 0`),
  ],
);
export type SupplyRow = typeof supplies.$inferSelect;

/** A restock keeps its own copy of the label, so that a report outlasts changes to the supply. */
export const restocks = pgTable(
  'restocks',
  {
    cleaningId: cleaningReference(),
    supplyId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    ...labelColumns(),
    quantity: amount().notNull(),
    /** What came off the stock: less than `quantity` where the count had run out. */
    deducted: amount().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cleaningId, table.supplyId] })],
);
