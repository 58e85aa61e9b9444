import { z } from 'zod';

import { cleaningSummaryShape, localTimeInput } from '../cleanings/shapes';
import { cleaningStatus } from '../cleanings/state';
import { propertyKind } from '../properties/shapes';
import { day, id, instant, text } from '../shapes';

export const askedDay = localTimeInput.shape.day;

/** `pending` then means waiting for a cleaner's answer, and `unanswered` that the time for it is up. */
export const statusFilter = z.enum(['unassigned', 'unanswered', ...cleaningStatus.options]);

export const scheduleFilters = z
  .object({ search: text(200), propertyId: id, client: text(80), cleanerId: id, status: statusFilter })
  .partial();
export type ScheduleFilters = z.infer<typeof scheduleFilters>;

/** Both days are included, and each cleaning counts on its own property's day. */
export const scheduleQuery = scheduleFilters.extend({ from: askedDay, to: askedDay });
export type ScheduleQuery = z.infer<typeof scheduleQuery>;

const cursorShape = z.object({ afterDay: askedDay, afterStart: instant, afterId: id });
export const cursorQuery = cursorShape.partial();
export type Cursor = z.infer<typeof cursorQuery>;

export const cleaningsPageShape = z.object({
  cleanings: z.array(cleaningSummaryShape),
  /** What to add to the query for the next page. */
  next: cursorShape.nullable(),
});
export type CleaningsPage = z.infer<typeof cleaningsPageShape>;

export const dayCountsShape = z.object({
  /** Only days that have cleanings. Cancelled ones count only when asked for. */
  days: z.array(z.object({ day, count: z.int() })),
  /** The first such day after the range. */
  nextDay: day.nullable(),
});
export type DayCounts = z.infer<typeof dayCountsShape>;

/** How far an organisation has come with its first steps. */
export const setUpShape = z.object({
  property: z.object({ id, name: z.string(), kind: propertyKind, positionExact: z.boolean() }).nullable(),
  hasCleanings: z.boolean(),
  hasCleaner: z.boolean(),
});
export type SetUp = z.infer<typeof setUpShape>;

/** It reaches this far ahead, so that a saved copy is still right when opened without signal on a later day. */
export const AGENDA_DAYS = 14;

export const agendaShape = z.object({
  /** Those of the coming days, and any that is in progress. */
  jobs: z.array(cleaningSummaryShape),
  /** Those that wait for an answer, earliest first. A series is here once, by its next date. */
  offers: z.array(cleaningSummaryShape),
});
export type Agenda = z.infer<typeof agendaShape>;

export const clientHoursShape = z.object({
  /** `2027-03`. */
  month: z.string(),
  organisationId: id,
  client: z.string(),
  ownClient: z.boolean(),
  jobs: z.int(),
  minutes: z.int(),
});
export type ClientHours = z.infer<typeof clientHoursShape>;

export const daysOffShape = z.object({
  daysOff: z.array(day),
  jobDays: z.array(day),
  /** The jobs that fall on a day off. */
  conflicts: z.array(cleaningSummaryShape),
});
export type DaysOff = z.infer<typeof daysOffShape>;
