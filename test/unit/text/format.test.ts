import { describe, expect, test } from 'vitest';

import { formatterFor } from '@/locales/format';

const en = formatterFor('en');
const MOMENT = '2027-03-10T11:00:42.000Z';

describe('dates', () => {
  test('a moment is written on the clock of the zone given', () => {
    expect(en.shortDayTime(MOMENT, 'Europe/Lisbon')).toBe('Wed 10, 11:00');
    expect(en.shortDayTime(MOMENT, 'Pacific/Auckland')).toBe('Thu 11, 00:00');
    expect(en.timestamp(MOMENT, 'Asia/Kolkata')).toBe('10 March 2027, 16:30:42 UTC+05:30');
    expect(en.timestamp(MOMENT, 'America/St_Johns')).toBe('10 March 2027, 07:30:42 UTC-03:30');
  });

  test('a calendar day is the same in every zone', () => {
    expect(en.day('2027-03-10', 'Pacific/Honolulu')).toBe('Wed 10 March');
    expect(en.monthYear('2027-03', 'Pacific/Honolulu')).toBe('March 2027');
  });

  test.each([
    ['en', 'Wednesday 10 March'],
    ['fr', 'mercredi 10 mars'],
    ['es', 'miércoles, 10 de marzo'],
    ['de', 'Mittwoch, 10. März'],
    ['it', 'mercoledì 10 marzo'],
    ['pt', 'quarta-feira, 10 de março'],
  ] as const)('a day in %s is %s', (language, written) => {
    expect(formatterFor(language).longDay('2027-03-10')).toBe(written);
  });

  test('today and tomorrow are those of the zone', () => {
    const evening = '2027-03-09T23:30:00.000Z';
    expect(en.relativeDayTime(MOMENT, evening, 'Europe/Lisbon')).toBe('tomorrow, 11:00');
    expect(en.relativeDayTime(MOMENT, evening, 'Europe/Berlin')).toBe('today, 12:00');
    expect(en.relativeDay('2027-03-08', MOMENT, 'UTC')).toBe('Mon 8 March');
    expect(en.relativeDay('2026-03-08', MOMENT, 'UTC')).toBe('8 March 2026');
  });

  test('the age of a moment never reads as the future', () => {
    expect(en.ago(MOMENT, '2027-03-10T11:05:00.000Z')).toBe('4 minutes ago');
    expect(en.ago(MOMENT, '2027-03-10T10:55:00.000Z')).toBe('just now');
  });

  test('a zone is named only where its clocks differ from the reader’s', () => {
    expect(en.foreignZone('Europe/Lisbon', MOMENT, 'Europe/London')).toBeUndefined();
    expect(en.foreignZone('Europe/Berlin', MOMENT, 'Europe/London')).toContain('Central European');
  });

  test('weekdays are numbered from Monday', () => {
    expect([1, 7].map((weekday) => en.weekdayName(weekday, 'long'))).toEqual(['Monday', 'Sunday']);
  });
});

describe('values', () => {
  test('durations', () => {
    expect([0, 52, 119.7, 150].map(en.duration)).toEqual(['0 min', '52 min', '2 h', '2 h 30 min']);
  });

  test('distances', () => {
    expect([40.2, 999.6, 1240, 12_400].map(formatterFor('de').distance)).toEqual([
      '40 m',
      '1 km',
      '1,2 km',
      '12 km',
    ]);
  });

  test('money follows its currency’s smallest unit', () => {
    expect(en.money(1250, 'EUR')).toBe('€12.50');
    expect(en.money(1250, 'JPY')).toBe('JP¥1,250');
  });

  test('lists', () => {
    expect([[], ['Ana'], ['Ana', 'Rui', 'Inês']].map(en.list)).toEqual(['', 'Ana', 'Ana, Rui and Inês']);
  });
});
