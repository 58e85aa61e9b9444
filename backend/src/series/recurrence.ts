import rrule, { type Options } from 'rrule';

import type { Recurrence } from '@/contract/series/recurrence';

import type { SeriesRow } from '../database/schema/series';

const { RRule } = rrule;
const SHORTEST_MONTH = 28;

function ruleOf(recurrence: Recurrence): Partial<Options> {
  if (recurrence.every === 'week') {
    const byweekday = recurrence.weekdays.map((weekday) => weekday - 1);
    return { freq: RRule.WEEKLY, interval: recurrence.interval, byweekday, wkst: RRule.MO };
  }
  // RFC 5545 skips a month that lacks the day. The last of "the 28th to that day" skips none.
  const { dayOfMonth } = recurrence;
  const fallbacks = [SHORTEST_MONTH, 29, 30].filter((day) => day < dayOfMonth);
  return { freq: RRule.MONTHLY, bymonthday: [...fallbacks, dayOfMonth], bysetpos: -1 };
}

/** The days of a series from `from` to `to`, both included. They are calendar dates, so no clock change touches them. */
export function daysOfSeries(
  { recurrence, firstDay, lastDay }: Pick<SeriesRow, 'recurrence' | 'firstDay' | 'lastDay'>,
  from: string,
  to: string,
): string[] {
  const rule = { ...ruleOf(recurrence), until: lastDay ? new Date(lastDay) : null };
  // "Every other Monday" set up on a Friday starts three days later, and not ten.
  const dtstart = new RRule({ ...rule, interval: 1, dtstart: new Date(firstDay) }).after(
    new Date(firstDay),
    true,
  );
  if (!dtstart) return [];
  return new RRule({ ...rule, dtstart })
    .between(new Date(from), new Date(to), true)
    .map((date) => date.toISOString().slice(0, 10));
}
