import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { Work } from '@/contract/job-runs/actions';
import type { IssueKind, JobTask } from '@/contract/job-runs/shapes';

import { insertionOrder, moment } from '../columns';
import { cleaningReference } from './cleanings';
import { propertyReference } from './properties';

/** A job from its check-in on. Its times and place are the cleaning's. */
export const jobRuns = pgTable(
  'job_runs',
  {
    cleaningId: cleaningReference().primaryKey(),
    /** A copy made at check-in, which later edits of the property's checklist leave alone. */
    tasks: jsonb().$type<JobTask[]>().notNull(),
    doneTaskIds: uuid().array().notNull().default([]),
    /** As given so far. Finishing makes it the cleaning's. */
    score: integer(),
    /** What was taken before the finish and had yet to arrive. Nothing else can join a finished report. */
    awaitedMediaIds: uuid().array().notNull().default([]),
  },
  () => [check('job_runs_score_of_five', sql`score between 1 and 5`)],
);
export type JobRunRow = typeof jobRuns.$inferSelect;

/** The ids of the actions that have been taken in, so that a retry never counts twice. */
export const jobActions = pgTable(
  'job_actions',
  { cleaningId: cleaningReference(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.cleaningId, table.id] })],
);

/** Actions that arrived when the job could no longer take them. One cleaner's make up an addendum. */
export const lateWork = pgTable(
  'late_work',
  {
    cleaningId: cleaningReference(),
    sequence: insertionOrder(),
    /** The membership that sent it. */
    cleanerId: uuid().notNull(),
    work: jsonb().$type<Work>().notNull(),
    doneAt: moment().notNull(),
    receivedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.cleaningId, table.sequence] })],
);
export type LateWorkRow = typeof lateWork.$inferSelect;

export const issues = pgTable(
  'issues',
  {
    cleaningId: cleaningReference(),
    /** The id of the action that reported it. */
    id: uuid().notNull(),
    /** Copies of the cleaning's, so that open issues are read from one index. */
    organisationId: uuid().notNull(),
    propertyId: propertyReference(),
    /** The membership that reported it. */
    cleanerId: uuid().notNull(),
    kind: text().$type<IssueKind>().notNull(),
    note: text().notNull(),
    /** No foreign key: the photo travels apart, and may come later or never. */
    mediaId: uuid(),
    /** Part of an addendum, and not of the report. It needs the organiser all the same. */
    late: boolean().notNull(),
    reportedAt: moment().notNull(),
    resolvedAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.cleaningId, table.id] }),
    index().on(table.propertyId),
    index()
      .on(table.organisationId, table.reportedAt)
      .where(sql`resolved_at is null`),
  ],
);
export type IssueRow = typeof issues.$inferSelect;
