import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { propertyKind } from '@/contract/properties/shapes';

import { moment, primaryId } from '../columns';
import { memberships, organisationReference } from './teams';

export const propertyKindEnum = pgEnum('property_kind', propertyKind.enum);

export const properties = pgTable(
  'properties',
  {
    id: primaryId(),
    organisationId: organisationReference(),
    kind: propertyKindEnum().notNull(),
    name: text().notNull(),
    clientName: text().notNull().default(''),
    cleanerNotes: text().notNull().default(''),
    street: text().notNull(),
    town: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** False while the position is only the town's. */
    positionExact: boolean().notNull(),
    timeZone: text().notNull(),
    bedrooms: integer().notNull(),
    bathrooms: integer().notNull(),
    maxGuests: integer().notNull(),
    petsAllowed: boolean().notNull(),
    checkoutTime: text().notNull(),
    checkInTime: text().notNull(),
    durationMin: integer().notNull(),
    defaultCleanerId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    /** The default cleaner chose themselves, so their new cleanings need no answer. */
    defaultSelfChosen: boolean().notNull().default(false),
    /** Its words without case or accents, and its name in a form that puts Flat 2 before Flat 10. */
    searchKey: text().notNull().default(''),
    sortKey: text().notNull().default(''),
    archivedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.organisationId, table.sortKey, table.id), index().on(table.defaultCleanerId)],
);
export type PropertyRow = typeof properties.$inferSelect;

/** A column for a row that belongs to a property and goes with it. */
export const propertyReference = () =>
  uuid()
    .notNull()
    .references(() => properties.id, { onDelete: 'cascade' });

const membershipReference = () =>
  uuid()
    .notNull()
    .references(() => memberships.id, { onDelete: 'cascade' });

export const managerScopes = pgTable(
  'manager_scopes',
  { membershipId: membershipReference(), propertyId: propertyReference() },
  (table) => [primaryKey({ columns: [table.membershipId, table.propertyId] }), index().on(table.propertyId)],
);

export const backupCleaners = pgTable(
  'backup_cleaners',
  { propertyId: propertyReference(), membershipId: membershipReference(), rank: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.propertyId, table.membershipId] }),
    index().on(table.membershipId),
  ],
);
