import { and, between, gt, inArray, ne, notInArray, or, type SQL, sql } from 'drizzle-orm';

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

/** Written out, so that a prepared statement can use the index of these rows. */
export const underWay = sql`${cleanings.status} = 'in_progress'`;

/** Under way, or on a day between the placeholders `from` and `to` and not cancelled. */
export const underWayOrWithinDays = or(
  underWay,
  and(
    between(cleanings.day, sql.placeholder('from'), sql.placeholder('to')),
    ne(cleanings.status, 'cancelled'),
  ),
);
