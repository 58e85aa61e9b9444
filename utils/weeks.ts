import { firstDayOf, shiftDay } from '@/contract/time';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Monday is 1 and Sunday 7. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: string): string {
  return shiftDay(day, 1 - weekdayOf(day));
}

export function weekOf(day: string): string[] {
  return WEEKDAYS.map((weekday) => shiftDay(mondayOf(day), weekday - 1));
}

/** The whole weeks that cover a month such as `2027-03`. */
export function weeksOfMonth(month: string): string[][] {
  return [0, 1, 2, 3, 4, 5]
    .map((week) => weekOf(shiftDay(firstDayOf(month), 7 * week)))
    .filter((week) => week.some((day) => day.startsWith(month)));
}
