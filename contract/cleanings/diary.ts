import { after, atLocalTime, HOUR, laterDay, localDay, MINUTE, type Moment, shiftDay } from '../time';
import type { CleaningSummary, JobOffer } from './shapes';
import { minutesToSpare, overlap, proposalProblem, type Slot } from './timing';

/** What else a cleaner has on around a job. */
export type Diary = Pick<JobOffer, 'otherJobs' | 'daysOff'>;

type Job = Pick<CleaningSummary, 'day' | 'scheduledStart' | 'durationMin' | 'checkoutAt' | 'nextArrival'>;

const SUGGESTIONS = 4;
const DAYS_SEARCHED = 7;
const USUAL_STARTS = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00', '17:00'];
const TRAVEL_MIN = 30;

/** First a morning and an afternoon a day. Only a narrow window is then filled in hour by hour. */
const SPREADS = [
  { apart: 4 * HOUR, aDay: 2 },
  { apart: HOUR, aDay: SUGGESTIONS },
];

export function clashesWith(slot: Slot, { otherJobs }: Diary): Diary['otherJobs'] {
  return otherJobs.filter((other) => overlap(slot, other));
}

function suits(start: Date, job: Job, diary: Diary, now: Moment): boolean {
  const { durationMin, nextArrival } = job;
  const withTravel = {
    scheduledStart: after(start, -TRAVEL_MIN * MINUTE),
    durationMin: durationMin + 2 * TRAVEL_MIN,
  };
  return (
    !proposalProblem(start, job, after(now, HOUR)) &&
    (!nextArrival || minutesToSpare({ scheduledStart: start, durationMin }, nextArrival) >= 0) &&
    clashesWith(withTravel, diary).length === 0
  );
}

/** A few other times, soonest first, that fit both the window and the cleaner's diary. */
export function suggestTimes(job: Job, diary: Diary, timeZone: string, now: Moment): Date[] {
  const today = localDay(now, timeZone);
  const free = Array.from({ length: DAYS_SEARCHED }, (_, days) => shiftDay(laterDay(job.day, today), days))
    .filter((day) => !diary.daysOff.includes(day))
    .flatMap((day) => USUAL_STARTS.map((time) => ({ day, start: atLocalTime(day, time, timeZone) })))
    .filter(({ start }) => suits(start, job, diary, now));

  const chosen: typeof free = [];
  for (const { apart, aDay } of SPREADS) {
    for (const time of free) {
      const taken = [new Date(job.scheduledStart), ...chosen.map(({ start }) => start)];
      const isApart = taken.every((start) => Math.abs(start.getTime() - time.start.getTime()) >= apart);
      const dayHasRoom = chosen.filter(({ day }) => day === time.day).length < aDay;
      if (isApart && dayHasRoom && chosen.length < SUGGESTIONS) chosen.push(time);
    }
  }
  return free.filter((time) => chosen.includes(time)).map(({ start }) => start);
}
