import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { CleaningSummary } from '@/contract/cleanings/shapes';
import { overlap } from '@/contract/cleanings/timing';
import { clashingIds } from '@/contract/schedules/clashes';
import { dayPlan } from '@/contract/schedules/day-plan';
import { after, atLocalTime, HOUR } from '@/contract/time';

const job = (id: string, day: string, status = 'accepted', timeZone = 'Europe/Lisbon') =>
  ({
    id,
    day,
    status,
    durationMin: 120,
    property: { timeZone },
    scheduledStart: atLocalTime(day, '11:00', timeZone).toISOString(),
  }) as CleaningSummary;

const ids = (jobs: CleaningSummary[]) => jobs.map(({ id }) => id);

describe('a cleaner’s day', () => {
  it('is right on a later day than the agenda was saved', () => {
    const offers = [
      job('lapsed', '2027-03-02', 'pending'),
      job('due', '2027-03-03', 'pending'),
      job('later', '2027-03-09', 'pending'),
    ];
    const agenda = { jobs: [job('monday', '2027-03-01'), job('wednesday', '2027-03-03'), ...offers], offers };
    const plan = dayPlan(agenda, new Date('2027-03-03T07:00Z'));

    expect(ids(plan.today)).toEqual(['wednesday', 'due']);
    expect(ids(plan.offers)).toEqual(['later']);
    expect(plan.clashing).toEqual(new Set(['wednesday', 'due']));
  });

  it('goes by each property’s own day, and starts with what is in progress', () => {
    const jobs = [
      job('auckland', '2027-03-04', 'accepted', 'Pacific/Auckland'),
      job('lisbon', '2027-03-04'),
      job('running', '2027-03-02', 'in_progress'),
    ];
    expect(ids(dayPlan({ jobs, offers: [] }, new Date('2027-03-03T20:00Z')).today)).toEqual([
      'running',
      'auckland',
    ]);
  });

  it('names the next job once today’s are done', () => {
    const now = new Date('2027-03-01T15:00Z');
    const planWith = (status: string) =>
      dayPlan({ jobs: [job('today', '2027-03-01', status), job('next', '2027-03-04')], offers: [] }, now);
    expect(planWith('accepted').next).toBeUndefined();
    expect(planWith('done').next?.id).toBe('next');
  });
});

it('marks exactly the jobs that overlap another', () => {
  const slots = fc.array(fc.tuple(fc.nat(24), fc.integer({ min: 1, max: 6 })), { maxLength: 8 });
  const asByPairs = fc.property(slots, (given) => {
    const jobs = given.map(([hour, hours], index) => ({
      id: String(index),
      status: 'accepted' as const,
      scheduledStart: after('2027-03-01', hour * HOUR).toISOString(),
      durationMin: hours * 60,
    }));
    const expected = jobs.filter((one) => jobs.some((other) => other !== one && overlap(one, other)));
    expect(clashingIds(jobs)).toEqual(new Set(expected.map(({ id }) => id)));
  });
  fc.assert(asByPairs, { seed: 6, numRuns: 300 });
});
