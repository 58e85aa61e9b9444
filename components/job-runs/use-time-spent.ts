import type { JobRecord } from '@/contract/job-runs/shapes';
import { MINUTE } from '@/contract/time';
import { useFormat } from '@/utils/use-format';
import { useNow } from '@/utils/use-now';

/** From check-in to the finish, or to now. */
export function useTimeSpent({ checkIn, finishedAt }: JobRecord): string {
  const now = useNow();
  const milliseconds = new Date(finishedAt ?? now).getTime() - new Date(checkIn?.at ?? now).getTime();
  return useFormat().duration(Math.max(0, milliseconds) / MINUTE);
}
