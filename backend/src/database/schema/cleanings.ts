import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import type { HistoryDetails, HistoryKind } from '@/contract/cleanings/history';
import {
  type Alarm,
  type CancelReason,
  type CheckInPlace,
  type CleaningOrigin,
  cleaningStatus,
  type ExtraTask,
  type HandSet,
} from '@/contract/cleanings/state';

import { insertionOrder, moment } from '../columns';
import { userReference } from './accounts';
import { propertyReference } from './properties';
import { series } from './series';
import { memberships } from './teams';

export const cleaningStatusEnum = pgEnum('cleaning_status', cleaningStatus.enum);

export const ONE_CLEANING_A_CHECKOUT = 'cleanings_one_a_checkout_day';

/** The columns are explained on `Cleaning` in the contract. Only `applyCommands` writes here. */
export const cleanings = pgTable(
  'cleanings',
  {
    id: uuid().primaryKey(),
    /** A copy of the property's, so that a schedule is read from one index. */
    organisationId: uuid().notNull(),
    propertyId: propertyReference(),
    origin: text().$type<CleaningOrigin>().notNull(),
    status: cleaningStatusEnum().notNull(),
    version: integer().notNull(),
    createdAt: moment().notNull(),

    scheduledStart: moment().notNull(),
    day: date().notNull(),
    durationMin: integer().notNull(),
    movedFrom: moment(),

    checkoutDay: date(),
    checkoutAt: moment(),
    windowEnd: moment().notNull(),
    nextArrival: moment(),
    nextGuests: integer(),
    stayStartDay: date(),
    reservationCode: text(),

    seriesId: uuid().references(() => series.id, { onDelete: 'set null' }),
    seriesDay: date(),
    seriesOffer: boolean().notNull(),

    guests: integer().notNull(),
    guestsEstimated: boolean().notNull(),
    pet: boolean().notNull(),
    baby: boolean().notNull(),
    note: text().notNull(),
    extraTasks: jsonb().$type<ExtraTask[]>().notNull(),
    setByHand: text().array().$type<HandSet[]>().notNull(),

    cleanerId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    selfAssigned: boolean().notNull(),
    declinedBy: uuid().array().notNull(),
    seenAt: moment(),
    remindAt: moment(),
    answerBy: moment(),

    proposedStart: moment(),
    proposalNote: text().notNull(),
    proposedAt: moment(),
    proposedFrom: text().$type<'pending' | 'accepted'>(),

    alarmsRung: text().array().$type<Alarm[]>().notNull(),
    dueAt: moment(),
    cancelReason: text().$type<CancelReason>(),

    checkInAt: moment(),
    checkInLat: doublePrecision(),
    checkInLng: doublePrecision(),
    checkInDistanceM: doublePrecision(),
    checkInPlace: text().$type<CheckInPlace>(),
    checkInReceivedAt: moment(),
    finishedAt: moment(),
    finishReceivedAt: moment(),
    conditionScore: integer(),
    incomplete: boolean().notNull(),
  },
  (table) => [
    index().on(table.organisationId, table.day, table.scheduledStart, table.status),
    index().on(table.propertyId, table.scheduledStart),
    index()
      .on(table.cleanerId, table.day)
      .where(sql`cleaner_id is not null`),
    index()
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index('cleanings_under_way')
      .on(table.cleanerId)
      .where(sql`status = 'in_progress'`),
    index()
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index('cleanings_unfinished')
      .on(table.organisationId, table.status, table.answerBy, table.scheduledStart)
      .where(sql`status not in ('done', 'cancelled')`),
    uniqueIndex(ONE_CLEANING_A_CHECKOUT)
      .on(table.propertyId, table.checkoutDay)
      .where(sql`status <> 'cancelled' and checkout_day is not null`),
    // A skipped date keeps its place. One that an edit or archiving dropped can be made again.
    uniqueIndex('cleanings_one_a_series_day')
      .on(table.seriesId, table.seriesDay)
      .where(sql`series_id is not null and (cancel_reason is null or cancel_reason = 'organiser')`),
    check('cleanings_proposed_has_start', sql`(status = 'proposed') = (proposed_start is not null)`),
    check(
      'cleanings_started_has_check_in',
      sql`(status in ('in_progress', 'done')) = (check_in_at is not null)`,
    ),
    check('cleanings_done_has_finish', sql`(status = 'done') = (finished_at is not null)`),
    check('cleanings_cancelled_has_reason', sql`(status = 'cancelled') = (cancel_reason is not null)`),
    check('cleanings_score_of_five', sql`condition_score between 1 and 5`),
  ],
);
export type CleaningRow = typeof cleanings.$inferSelect;

/** A column for a row that belongs to a cleaning and goes with it. */
export const cleaningReference = () =>
  uuid()
    .notNull()
    .references(() => cleanings.id, { onDelete: 'cascade' });

/** The memberships here need no foreign key: one is deleted only with its organisation, and so with these rows. */
export const cleaningHistory = pgTable(
  'cleaning_history',
  {
    cleaningId: cleaningReference(),
    sequence: insertionOrder(),
    at: moment().notNull(),
    kind: text().$type<HistoryKind>().notNull(),
    /** Null for sync and the clock. */
    actorId: uuid(),
    cleanerId: uuid(),
    details: jsonb().$type<HistoryDetails>(),
  },
  (table) => [primaryKey({ columns: [table.cleaningId, table.sequence] })],
);

/** A day off holds for all of a person's organisations. */
export const daysOff = pgTable(
  'days_off',
  {
    userId: userReference(),
    day: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);
