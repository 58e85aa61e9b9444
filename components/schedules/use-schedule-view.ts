import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDayCounts, useSchedule } from '@/api/schedules';
import type { CleaningSummary } from '@/contract/cleanings/shapes';
import type { DayCounts, ScheduleFilters } from '@/contract/schedules/shapes';
import { shiftDay } from '@/contract/time';
import { useSettled } from '@/utils/use-settled';

import type { Period } from './use-period';

export interface Listing {
  query: UseInfiniteQueryResult<CleaningSummary[]>;
  /** Those of the query's cleanings that are shown. */
  cleanings: CleaningSummary[];
}

interface ScheduleView extends Listing {
  counts: DayCounts | undefined;
  isFiltered: boolean;
}

export function useScheduleView(
  organisationId: string,
  period: Period,
  typed: ScheduleFilters,
): ScheduleView {
  const { day, today, span, week } = period;
  const params = { organisationId };
  const filters = { ...typed, search: useSettled(typed.search ?? '').trim() || undefined };
  const isFiltered = Object.values(filters).some(Boolean);
  const offline = !isFiltered;
  const counts = useDayCounts({ params, query: { ...filters, ...week } }, { offline });
  const ofWeek = useSchedule({ params, query: { ...filters, ...week } }, { offline });

  // A week that fits in one page serves its days too, at once and without signal.
  const needsOwnRead = span === 'day' && ofWeek.hasNextPage;
  const ofDay = useSchedule(
    { params, query: { ...filters, from: day, to: day } },
    { offline, enabled: needsOwnRead },
  );

  // Next week is saved as well, or a Monday without signal would open on nothing.
  const nextWeek = { from: shiftDay(week.from, 7), to: shiftDay(week.to, 7) };
  useSchedule(
    { params, query: nextWeek },
    { offline: true, enabled: week.from <= today && today <= week.to },
  );

  const query = needsOwnRead ? ofDay : ofWeek;
  const cleanings = useMemo(
    () => query.data?.filter((cleaning) => span === 'week' || cleaning.day === day) ?? [],
    [query.data, span, day],
  );
  return { query, cleanings, counts: counts.data, isFiltered };
}
