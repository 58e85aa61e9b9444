import { date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Recurrence } from '@/contract/series/shapes';

import { moment, primaryId } from '../columns';
import { propertyReference } from './properties';
import { memberships } from './teams';

/** A recurring cleaning. Its dates are ordinary cleanings that point at it. */
export const series = pgTable(
  'series',
  {
    id: primaryId(),
    propertyId: propertyReference(),
    recurrence: jsonb().$type<Recurrence>().notNull(),
    firstDay: date().notNull(),
    lastDay: date(),
    /** On the property's clock, so that a clock change moves nothing. */
    startTime: text().notNull(),
    durationMin: integer().notNull(),
    note: text().notNull().default(''),
    /** Who is given its new dates. */
    cleanerId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    /** Every date up to this day has been made. */
    plannedThrough: date().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.propertyId), index().on(table.plannedThrough)],
);
export type SeriesRow = typeof series.$inferSelect;
