import { expect, test } from 'vitest';

import { type Diary, suggestTimes } from '@/contract/cleanings/diary';

import { march } from './support';

function suggested(nextArrival: Date | null, diary: Partial<Diary> = {}, now = march(1, '09:00')) {
  const checkoutAt = march(10, '11:00').toISOString();
  const job = {
    day: '2027-03-10',
    scheduledStart: checkoutAt,
    checkoutAt,
    durationMin: 120,
    nextArrival: nextArrival?.toISOString() ?? null,
  };
  return suggestTimes(job, { otherJobs: [], daysOff: [], ...diary }, 'Europe/Lisbon', now).map((time) =>
    time.toISOString().slice(8, 16),
  );
}

test('a wide window gives mornings and afternoons over several days', () => {
  expect(suggested(march(12, '16:00'))).toEqual(['10T15:00', '11T09:00', '11T13:00', '12T09:00']);
});

test('a same-day window gives only times that end before the guests arrive', () => {
  expect(suggested(march(10, '16:00'))).toEqual(['10T12:00', '10T13:00', '10T14:00']);
});

test('other jobs are left clear, with time to travel', () => {
  const otherJobs = [
    { scheduledStart: march(10, '11:00').toISOString(), durationMin: 120, propertyName: 'Pine Cottage' },
  ];
  expect(suggested(march(10, '16:00'), { otherJobs })).toEqual(['10T14:00']);
});

test('days off and the coming hour are left out', () => {
  expect(suggested(null, { daysOff: ['2027-03-11'] }, march(10, '15:30'))).toEqual([
    '10T17:00',
    '12T09:00',
    '12T13:00',
    '13T09:00',
  ]);
});

test('nothing is suggested when nothing fits', () => {
  expect(suggested(march(10, '13:30'))).toEqual([]);
});
