import fc from 'fast-check';
import { expect, it } from 'vitest';

import { atLocalTime, localDateTime } from '@/contract/time';

const ZONES = [
  'Europe/Paris',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];

it.each(ZONES)('reads the clock of %s as Intl does, all through a year', (timeZone) => {
  const intl = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const moments = Array.from({ length: 365 * 4 }, (_, step) => Date.UTC(2027, 0, 1, step * 6, 30));
  expect(
    moments.filter((moment) => localDateTime(moment, timeZone) !== intl.format(moment).replace(' ', 'T')),
  ).toEqual([]);
});

it('finds a moment that shows any time that a clock has shown', () => {
  const moments = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(moments, fc.constantFrom(...ZONES), (moment, zone) => {
      const [day, time] = localDateTime(moment, zone).split('T');
      expect(localDateTime(atLocalTime(day, time, zone), zone)).toBe(`${day}T${time}`);
    }),
    { seed: 7 },
  );
});

it('takes the first of a repeated time, and moves a skipped one forward', () => {
  expect(atLocalTime('2027-10-31', '02:30', 'Europe/Paris').toISOString()).toBe('2027-10-31T00:30:00.000Z');
  expect(atLocalTime('2027-03-28', '02:30', 'Europe/Paris').toISOString()).toBe('2027-03-28T01:30:00.000Z');
});
