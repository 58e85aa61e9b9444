import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAgenda } from '@/api/schedules';
import { type DayPlan, dayPlan } from '@/contract/schedules/day-plan';
import type { Agenda } from '@/contract/schedules/shapes';
import { useUnsentStatuses } from '@/store/job-queue/hooks';
import { useNow } from '@/utils/use-now';

export function useDayPlan(): DayPlan & { query: UseQueryResult<Agenda> } {
  const query = useAgenda();
  const now = useNow();
  const jobs = useUnsentStatuses(query.data?.jobs);
  const offers = query.data?.offers;
  const plan = useMemo(() => dayPlan({ jobs: jobs ?? [], offers: offers ?? [] }, now), [jobs, offers, now]);
  return { ...plan, query };
}
