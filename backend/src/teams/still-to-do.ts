import { and, gt, notInArray, type SQL } from 'drizzle-orm';

import { after, HOUR } from '@/contract/time';

import { cleanings } from '../database/schema/cleanings';

const STILL_EXPECTED_FOR = 12 * HOUR;

/** The cleanings ahead, with those that are under way or a few hours late. */
export function stillToDo(now: Date): SQL | undefined {
  return and(
    gt(cleanings.scheduledStart, after(now, -STILL_EXPECTED_FOR)),
    notInArray(cleanings.status, ['done', 'cancelled']),
  );
}
