import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { ACCOUNT_ERRORS, VENDORS } from '@/contract/management/shapes';
import type { Position } from '@/contract/shapes';

import { moment, primaryId } from '../columns';
import { calendarSources } from './calendars';
import { organisationReference } from './teams';

/** An account in management software. */
export const connections = pgTable(
  'connections',
  {
    id: primaryId(),
    organisationId: organisationReference(),
    vendor: text({ enum: VENDORS }).notNull(),
    /** The owner's keys and the tokens got with them, encrypted. */
    keys: text().notNull(),
    /** Shared by the calendars of its listings, so that one poll serves them all. */
    pollMinute: integer().notNull(),
    createdAt: moment().notNull(),

    /** It is read by then even if none of its calendars is due. */
    nextReadAt: moment().notNull(),
    /** Its vendor's limit allows no read before this. */
    retryAt: moment(),
    /** Held by the one process that is reading it, so that no two renew its token at once. */
    leaseId: uuid(),
    leasedUntil: moment(),

    lastSyncAt: moment().notNull(),
    lastError: text({ enum: ACCOUNT_ERRORS }),
  },
  (table) => [index().on(table.organisationId), index().on(table.nextReadAt)],
);
export type ConnectionRow = typeof connections.$inferSelect;

/** What a vendor says of a listing. It may leave out anything. */
export interface ListingDetails {
  /** The title that guests see, where the host has another name for it. */
  publicName?: string;
  street?: string;
  town?: string;
  /** A code or a name. */
  country?: string;
  position?: Position;
  timeZone?: string;
  bedrooms?: number;
  bathrooms?: number;
  maxGuests?: number;
  petsAllowed?: boolean;
  checkInTime?: string;
  checkoutTime?: string;
}

export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    /** Copies of the connection's. An account is known by its listings, which an organisation has only once. */
    organisationId: uuid().notNull(),
    vendor: text({ enum: VENDORS }).notNull(),
    externalId: text().notNull(),
    name: text().notNull(),
    /** Null until read, where the vendor gives them one listing at a time. */
    details: jsonb().$type<ListingDetails>(),
    /** The account no longer has it. */
    gone: boolean().notNull().default(false),
    /** Its calendar at the property that it is linked to. */
    sourceId: uuid()
      .unique('listings_one_a_source')
      .references(() => calendarSources.id, { onDelete: 'set null' }),
  },
  (table) => [
    unique('listings_each_once').on(table.organisationId, table.vendor, table.externalId),
    index().on(table.connectionId),
  ],
);
export type ListingRow = typeof listings.$inferSelect;
