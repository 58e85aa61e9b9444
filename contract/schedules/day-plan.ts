import type { CleaningSummary } from '../cleanings/shapes';
import { localDay } from '../time';
import { clashingIds } from './clashes';
import type { Agenda } from './shapes';

export interface DayPlan {
  /** What is in progress, and then today's jobs by time. */
  today: CleaningSummary[];
  /** The next job, once there is no more to do today. */
  next: CleaningSummary | undefined;
  /** The offers for later days. */
  offers: CleaningSummary[];
  clashing: Set<string>;
}

/** A cleaner's day, from an agenda that may be days old. It is today for a job when it is so at its property. */
export function dayPlan({ jobs, offers }: Agenda, now: Date): DayPlan {
  const zones = new Set([...jobs, ...offers].map(({ property }) => property.timeZone));
  const todayIn = Object.fromEntries([...zones].map((zone) => [zone, localDay(now, zone)]));
  const isToday = ({ day, property }: CleaningSummary): boolean => day === todayIn[property.timeZone];
  const isLater = (job: CleaningSummary): boolean => !isToday(job) && new Date(job.scheduledStart) > now;

  const running = jobs.filter(({ status }) => status === 'in_progress');
  const today = [...new Set([...running, ...jobs.filter(isToday)])];
  const allDone = today.every(({ status }) => status === 'done');
  return {
    today,
    next: allDone ? jobs.find((job) => isLater(job) && job.status !== 'pending') : undefined,
    offers: offers.filter(isLater),
    clashing: clashingIds([...jobs, ...offers]),
  };
}
