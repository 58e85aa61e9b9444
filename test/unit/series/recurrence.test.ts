import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { daysOfSeries } from '@/backend/src/series/recurrence';
import type { Recurrence } from '@/contract/series/recurrence';
import { shiftDay } from '@/contract/time';

import { weekly } from '../../support/schedules';

const monthly = (dayOfMonth: number): Recurrence => ({ every: 'month', dayOfMonth });
const days = (recurrence: Recurrence, firstDay: string, to: string, lastDay: string | null = null) =>
  daysOfSeries({ recurrence, firstDay, lastDay }, firstDay, to);

describe('the days of a series', () => {
  it('are the chosen weekdays, up to and including the last day', () => {
    expect(days(weekly([7, 2]), '2027-03-02', '2027-04-01', '2027-03-14')).toEqual([
      '2027-03-02',
      '2027-03-07',
      '2027-03-09',
      '2027-03-14',
    ]);
  });

  it('count every other week from the first visit', () => {
    expect(days(weekly([1], 2), '2027-03-05', '2027-04-05')).toEqual([
      '2027-03-08',
      '2027-03-22',
      '2027-04-05',
    ]);
  });

  it('fall on the last day of a month that is too short', () => {
    expect(days(monthly(31), '2027-12-31', '2028-04-30')).toEqual([
      '2027-12-31',
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
    expect(days(monthly(30), '2027-01-30', '2027-03-31')).toEqual(['2027-01-30', '2027-02-28', '2027-03-30']);
    expect(days(monthly(5), '2027-01-06', '2027-03-31')).toEqual(['2027-02-05', '2027-03-05']);
  });

  it('are none when the series ends before its first weekday', () => {
    expect(days(weekly([5]), '2027-03-01', '2027-06-01', '2027-03-04')).toEqual([]);
  });

  it('are the same whether planned at once or in two goes', () => {
    const recurrence = fc.oneof(
      fc
        .tuple(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), fc.integer({ min: 1, max: 8 }))
        .map(([weekdays, interval]) => weekly(weekdays, interval)),
      fc.integer({ min: 1, max: 31 }).map(monthly),
    );
    const inTwoGoes = fc.property(recurrence, fc.nat(400), fc.nat(199), (rule, start, split) => {
      const firstDay = shiftDay('2027-01-01', start);
      const between = (from, to) =>
        daysOfSeries(
          { recurrence: rule, firstDay, lastDay: null },
          shiftDay(firstDay, from),
          shiftDay(firstDay, to),
        );
      expect([...between(0, split), ...between(split + 1, 200)]).toEqual(between(0, 200));
    });
    fc.assert(inTwoGoes, { seed: 3, numRuns: 200 });
  });
});
