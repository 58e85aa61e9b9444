import { and, gt, inArray, notInArray, type SQL, sql } from 'drizzle-orm';

import { OPEN_STATUSES } from '@/contract/cleanings/state';
import { after, HOUR } from '@/contract/time';

import { cleanings } from './schema/cleanings';

const STILL_EXPECTED_FOR = 12 * HOUR;

/** The rows of `cleanings` that are still to be started. */
export const notStarted = inArray(cleanings.status, OPEN_STATUSES);

export const unfinished = notInArray(cleanings.status, ['done', 'cancelled']);

/** The cleanings ahead, with those that are under way or a few hours late. */
export function stillToDo(now: Date): SQL | undefined {
  return and(gt(cleanings.scheduledStart, after(now, -STILL_EXPECTED_FOR)), unfinished);
}

export const cleaningMonth = sql<string>`to_char(${cleanings.day}, 'YYYY-MM')`;

/** Over a group of finished jobs. One that an organiser closed as abandoned has no true duration. */
export const minutesWorked = sql<number>`coalesce(
  sum(extract(epoch from ${cleanings.finishedAt} - ${cleanings.checkInAt}) / 60)
    filter (where not ${cleanings.incomplete}), 0)::int`;
