import { useCallback, useEffect, useState } from 'react';

import { shiftDay } from '@/contract/time';
import { showScheduleDay, useScheduleDay } from '@/store/schedule-day';
import { useToday } from '@/utils/use-today';
import { mondayOf } from '@/utils/weeks';

/** The days that the schedule shows. */
export interface Period {
  today: string;
  day: string;
  week: { from: string; to: string };
  span: 'day' | 'week';
  setSpan: (span: Period['span']) => void;
  /** Shows that day, or its week. */
  goTo: (day: string) => void;
  /** Shows that day alone. */
  openDay: (day: string) => void;
}

export function usePeriod(): Period {
  const today = useToday();
  const { day = today } = useScheduleDay();
  const [span, setSpan] = useState<Period['span']>('day');
  useEffect(() => () => showScheduleDay(undefined), []);

  const goTo = useCallback((date: string) => showScheduleDay(date === today ? undefined : date), [today]);
  const openDay = (date: string): void => {
    goTo(date);
    setSpan('day');
  };
  const from = mondayOf(day);
  return { today, day, week: { from, to: shiftDay(from, 6) }, span, setSpan, goTo, openDay };
}
