import { daysBetween } from '../time';
import type { Task } from './shapes';

const INTERVAL_DAYS = { weekly: 7, monthly: 30 };

/** What decides a cleaning's tasks. `day` is the property's. */
export interface Visit {
  day: string;
  pet: boolean;
  baby: boolean;
}

/** Calendar days are counted, not hours, so that a weekly visit never skips a weekly task. */
export function isDue(
  { frequency, lastDoneOn }: Pick<Task, 'frequency' | 'lastDoneOn'>,
  visit: Visit,
): boolean {
  if (frequency === 'every') return true;
  if (frequency === 'pet' || frequency === 'baby') return visit[frequency];
  return lastDoneOn === null || daysBetween(lastDoneOn, visit.day) >= INTERVAL_DAYS[frequency];
}
