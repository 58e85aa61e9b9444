import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { QUESTION_KINDS, SOURCE_KINDS, SYNC_ERRORS } from '@/contract/calendars/shapes';

import { moment, primaryId } from '../columns';
import { cleanings } from './cleanings';
import { propertyReference } from './properties';

export const EACH_SOURCE_ONCE = 'calendar_sources_each_once';

/** An iCal feed, or one listing of a management account. */
export const calendarSources = pgTable(
  'calendar_sources',
  {
    id: primaryId(),
    /** A copy of the property's. */
    organisationId: uuid().notNull(),
    propertyId: propertyReference(),
    kind: text({ enum: SOURCE_KINDS }).notNull(),
    name: text().notNull(),
    /** A feed's link, encrypted, and the host in it. */
    link: text(),
    host: text(),
    /** A keyed hash of the link or the listing, which an organisation has only once. */
    fingerprint: text().notNull(),
    createdAt: moment().notNull(),

    /** The minute of each half hour at which it is polled. */
    pollMinute: integer().notNull(),
    nextPollAt: moment().notNull(),
    /** Its host has asked not to be called before this. */
    retryAt: moment(),
    /** When the newest fetch that has landed began, and the newest that succeeded. */
    lastFetchAt: moment(),
    lastSyncAt: moment(),
    /** A poll that gives this digest again has nothing to do. */
    digest: text(),
    unreadable: integer().notNull().default(0),

    lastError: text({ enum: SYNC_ERRORS }),
    failingSince: moment(),
    failureTold: boolean().notNull().default(false),
    /** While it is suddenly empty: seen once, asked about, or its cleanings kept on the organiser's word. */
    emptiness: text({ enum: ['seen', 'asked', 'kept'] }),
  },
  (table) => [
    unique(EACH_SOURCE_ONCE).on(table.organisationId, table.fingerprint),
    index().on(table.propertyId),
    index().on(table.nextPollAt),
    index('calendar_sources_failing')
      .on(table.organisationId, table.failingSince)
      .where(sql`failing_since is not null`),
    check('calendar_sources_feed_has_link', sql`(kind = 'ical') = (link is not null and host is not null)`),
  ],
);
export type SourceRow = typeof calendarSources.$inferSelect;

const sourceReference = () =>
  uuid()
    .notNull()
    .references(() => calendarSources.id, { onDelete: 'cascade' });

/**
 * A day within a Booking.com range on which guests may change. The organiser is asked about a `possible`
 * or `likely` one. A `likely` or `confirmed` one has a cleaning. A `lapsed` one had, until its range went.
 */
export interface Turnover {
  day: string;
  verdict: 'possible' | 'likely' | 'confirmed' | 'dismissed' | 'lapsed';
}

/** An entry of a calendar: a stay, a block or a request. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    sourceId: sourceReference(),
    /** A feed's UID is kept as its hash, because some hold the guest's name. */
    externalUid: text().notNull(),
    kind: text({ enum: ['stay', 'block', 'tentative'] }).notNull(),
    /** From Booking.com, which shows stays, closures and other platforms' stays alike. */
    range: boolean().notNull(),
    /** `departed` left its calendar on or after checkout day, and still counts. */
    state: text({ enum: ['listed', 'departed', 'cancelled'] }).notNull(),

    checkIn: date().notNull(),
    /** Later than `checkIn` once Booking.com has cut off the nights gone by. */
    listedFrom: date().notNull(),
    checkOut: date().notNull(),
    /** Only where the source states them. */
    checkInTime: text(),
    checkOutTime: text(),
    guests: integer(),
    pet: boolean().notNull(),
    baby: boolean().notNull(),
    reservationCode: text(),

    guestsByHand: integer(),
    petByHand: boolean(),
    babyByHand: boolean(),
    cleaningByHand: boolean(),

    echo: boolean().notNull(),
    /** When the stays that an echo repeats went away. */
    uncoveredAt: moment(),
    turnovers: jsonb().$type<Turnover[]>().notNull(),
    /** The day on which it was called off with its guests already there, until the organiser has answered. */
    cutShortOn: date(),
    cleaningId: uuid().references(() => cleanings.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.sourceId, table.checkOut),
    index().on(table.cleaningId),
    check('bookings_end_after_start', sql`check_out >= check_in`),
  ],
);
export type Booking = typeof bookings.$inferSelect;

/** The questions that wait for an answer. A row goes when it is answered or no longer matters. */
export const calendarQuestions = pgTable(
  'calendar_questions',
  {
    id: primaryId(),
    /** A copy of the property's. */
    organisationId: uuid().notNull(),
    propertyId: propertyReference(),
    sourceId: sourceReference(),
    bookingId: uuid().references(() => bookings.id, { onDelete: 'cascade' }),
    kind: text({ enum: QUESTION_KINDS }).notNull(),
    day: date().notNull(),
  },
  (table) => [
    index().on(table.organisationId, table.day),
    index().on(table.propertyId),
    index().on(table.sourceId),
    index().on(table.bookingId),
  ],
);
export type QuestionRow = typeof calendarQuestions.$inferSelect;

/** The feed hosts that a process is polling. One at a time does, so the bound on requests holds across them. */
export const hostLeases = pgTable('host_leases', {
  host: text().primaryKey(),
  until: moment().notNull(),
});
