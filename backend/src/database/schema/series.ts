import { date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import type { Recurrence } from '@/contract/series/recurrence';

import { moment, primaryId } from '../columns';
import { propertyReference } from './properties';

/** A recurring cleaning. Its dates are ordinary cleanings that point at it, and they say who has it. */
export const series = pgTable(
  'series',
  {
    id: primaryId(),
    propertyId: propertyReference(),
    recurrence: jsonb().$type<Recurrence>().notNull(),
    firstDay: date().notNull(),
    lastDay: date(),
    /** On the property's clock, so that a clock change moves nothing. */
    time: text().notNull(),
    durationMin: integer().notNull(),
    note: text().notNull().default(''),
    /** Every date up to this day has been made. */
    plannedThrough: date().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.propertyId), index().on(table.plannedThrough)],
);
export type SeriesRow = typeof series.$inferSelect;
