import { z } from 'zod';

import { cleaningDuration, detailsInput, localTimeInput } from '../cleanings/shapes';
import { clockTime, day, id } from '../shapes';
import { colleagueShape } from '../teams/shapes';
import { recurrenceShape } from './recurrence';

/** `day` is the day from which the series runs. It need not be one of its dates. */
const seriesFields = localTimeInput.extend({
  recurrence: recurrenceShape,
  lastDay: localTimeInput.shape.day.nullable().default(null),
  /** Left out: the property's usual duration. */
  durationMin: cleaningDuration.optional(),
  note: detailsInput.shape.note.default(''),
  /** Left out: whoever has the series, or for a new one the property's default cleaner. */
  cleanerId: id.nullable().optional(),
});

const endsAfterStart = z.refine<{ day: string; lastDay: string | null }>(
  ({ day: firstDay, lastDay }) => lastDay === null || lastDay >= firstDay,
  { message: 'series.endsBeforeStart', path: ['lastDay'] },
);

export const seriesInput = seriesFields.check(endsAfterStart);
export type SeriesInput = z.infer<typeof seriesInput>;

/** The form for a new cleaning, which is a one-off while it has no recurrence. */
export const plannedCleaning = seriesFields
  .extend({ recurrence: recurrenceShape.nullable() })
  .check(endsAfterStart);
export type PlannedCleaning = z.infer<typeof plannedCleaning>;

export const seriesShape = z.object({
  id,
  propertyId: id,
  recurrence: recurrenceShape,
  time: clockTime,
  lastDay: day.nullable(),
  durationMin: z.int(),
  note: z.string(),
  cleaner: colleagueShape.nullable(),
  /** The date through which it was asked for, or else its next one. */
  date: z.object({ cleaningId: id, day }),
});
export type Series = z.infer<typeof seriesShape>;
