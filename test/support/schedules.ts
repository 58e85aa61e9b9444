import type { CallInput } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import type { Cursor, ScheduleQuery } from '@/contract/schedules/shapes';
import type { Recurrence } from '@/contract/series/recurrence';
import type { Person } from '@/dev/api-client';

export type SeriesBody = CallInput<typeof calls.createSeries>['body'];

export const weekly = (weekdays: number[], interval = 1): Recurrence => ({
  every: 'week',
  interval,
  weekdays,
});

/** Wednesdays at 18:00, from 3 March. */
export const EVERY_WEDNESDAY: SeriesBody = { day: '2027-03-03', time: '18:00', recurrence: weekly([3]) };

export const addSeries = (organiser: Person, propertyId: string, body: Partial<SeriesBody> = {}) =>
  organiser.call(calls.createSeries, { params: { propertyId }, body: { ...EVERY_WEDNESDAY, ...body } });

/** Every page of an organiser's schedule: for the whole of 2027, unless given. */
export async function scheduleOf(
  organiser: Person,
  organisationId: string,
  query: Partial<ScheduleQuery> = {},
) {
  const all: CleaningSummary[] = [];
  let cursor: Cursor | null = {};
  while (cursor) {
    const page = await organiser.call(calls.listSchedule, {
      params: { organisationId },
      query: { from: '2027-01-01', to: '2027-12-31', ...query, ...cursor },
    });
    all.push(...page.cleanings);
    cursor = page.next;
  }
  return all;
}
