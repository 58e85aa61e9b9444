import { z } from 'zod';

export const MAX_WEEKS_APART = 8;

/** Weekdays run from 1 for Monday to 7 for Sunday. A monthly series keeps to `dayOfMonth`, or a short month's last day. */
export const recurrenceShape = z.discriminatedUnion('every', [
  z.object({
    every: z.literal('week'),
    interval: z.int().min(1).max(MAX_WEEKS_APART),
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'series.noWeekday').max(7),
  }),
  z.object({ every: z.literal('month'), dayOfMonth: z.int().min(1).max(31) }),
]);
export type Recurrence = z.infer<typeof recurrenceShape>;
