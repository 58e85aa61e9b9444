import { expect, test } from 'vitest';

import { barsOf } from '@/components/calendars/month-layout';
import type { CalendarEntry } from '@/contract/calendars/shapes';
import { weekOf } from '@/utils/weeks';

import { march } from '../../support/calendars';

const entry = (kind: CalendarEntry['kind'], from: number, to: number) =>
  ({ kind, checkIn: march(from), checkOut: march(to), needsCleaning: false }) as CalendarEntry;

const bars = (day: number, ...entries: CalendarEntry[]) =>
  barsOf(weekOf(march(day)), '2027-03', entries).map((bar) => [bar.entry.kind, bar.from, bar.to, bar.lane]);

test('touching stays share a lane, an overlapping one gets its own, and blocks lie beneath', () => {
  expect(
    bars(8, entry('stay', 6, 10), entry('stay', 10, 15), entry('stay', 11, 12), entry('block', 10, 15)),
  ).toEqual([
    ['block', 2.5, 7, 0],
    ['stay', 0, 2.5, 0],
    ['stay', 2.5, 7, 0],
    ['stay', 3.5, 4.5, 1],
  ]);
});

test('a bar stops at the month’s end', () => {
  expect(bars(29, entry('stay', 30, 34))).toEqual([['stay', 1.5, 3, 0]]);
});
