import type { CleaningSummary } from '../cleanings/shapes';
import { overlap } from '../cleanings/timing';

type Job = Pick<CleaningSummary, 'id' | 'status' | 'scheduledStart' | 'durationMin'>;

/** The ids of one cleaner's jobs that overlap another. What is done or cancelled is in nobody's way. */
export function clashingIds(jobs: readonly Job[]): Set<string> {
  const toDo = jobs
    .filter(({ status }) => status !== 'done' && status !== 'cancelled')
    .sort((one, other) => Date.parse(one.scheduledStart) - Date.parse(other.scheduledStart));
  const clashing = new Set<string>();
  let running: Job[] = [];
  for (const job of toDo) {
    running = [...running.filter((earlier) => earlier.id !== job.id && overlap(earlier, job)), job];
    if (running.length > 1) for (const { id } of running) clashing.add(id);
  }
  return clashing;
}
