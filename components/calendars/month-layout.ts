import type { CalendarEntry, CalendarMonth } from '@/contract/calendars/shapes';
import { daysBetween, firstDayOf, shiftMonth } from '@/contract/time';

/** An entry's part of one week. It runs from the middle of its first day to the middle of its last. */
export interface Bar {
  entry: CalendarEntry;
  /** In days from the week's start. Where a bar goes on into another week or month, they are whole. */
  from: number;
  to: number;
  lane: number;
}

const MAX_LANES = 3;

export function showsAsStay({ kind, needsCleaning }: CalendarEntry): boolean {
  return kind === 'stay' || needsCleaning;
}

/** In drawing order. Blocks lie under the stays, which they often only repeat. Stays that overlap get lanes. */
export function barsOf(week: string[], month: string, entries: CalendarEntry[]): Bar[] {
  const column = (day: string): number => daysBetween(week[0] ?? day, day);
  const [left, right] = [column(firstDayOf(month)), column(firstDayOf(shiftMonth(month, 1)))];
  const bars = entries
    .map((entry) => {
      const sameDayRoom = entry.checkIn === entry.checkOut ? 0.2 : 0;
      const from = Math.max(column(entry.checkIn) + 0.5 - sameDayRoom, left, 0);
      const to = Math.min(column(entry.checkOut) + 0.5 + sameDayRoom, right, 7);
      return { entry, from, to, lane: 0 };
    })
    .filter(({ from, to }) => from < to);

  const stays: Bar[] = [];
  for (const bar of bars.filter(({ entry }) => showsAsStay(entry))) {
    const taken = new Set(
      stays.filter(({ from, to }) => from < bar.to && bar.from < to).map(({ lane }) => lane),
    );
    while (taken.has(bar.lane) && bar.lane < MAX_LANES - 1) bar.lane += 1;
    stays.push(bar);
  }
  return [...bars.filter(({ entry }) => !showsAsStay(entry)), ...stays];
}

export function onDay({ entries, cleanings }: CalendarMonth, day: string): CalendarMonth {
  return {
    entries: entries.filter(({ checkIn, checkOut }) => checkIn <= day && day <= checkOut),
    cleanings: cleanings.filter((cleaning) => cleaning.day === day),
  };
}
