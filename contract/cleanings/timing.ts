import { after, atLocalTime, DAY, localClockTime, localDay, MINUTE, type Moment } from '../time';
import { type LocalTime, localTimeInput } from './shapes';

/** A stretch of work. It fits a stored cleaning and one that the API has sent. */
export interface Slot {
  scheduledStart: Moment;
  durationMin: number;
}

const FURTHEST_MOVE = 366 * DAY;

const timeOf = (moment: Moment): number => new Date(moment).getTime();

export function endOf({ scheduledStart, durationMin }: Slot): Date {
  return after(scheduledStart, durationMin * MINUTE);
}

export function overlap(one: Slot, other: Slot): boolean {
  return (
    timeOf(one.scheduledStart) < timeOf(endOf(other)) && timeOf(other.scheduledStart) < timeOf(endOf(one))
  );
}

/** Negative when the work would end after the next guests arrive. */
export function minutesToSpare(slot: Slot, nextArrival: Moment): number {
  return (timeOf(nextArrival) - timeOf(endOf(slot))) / MINUTE;
}

/** Why a cleaning cannot be proposed for that time, if it cannot. */
export function proposalProblem(
  start: Moment,
  { scheduledStart, checkoutAt }: { scheduledStart: Moment; checkoutAt: Moment | null },
  now: Moment,
): 'inPast' | 'beforeCheckout' | 'sameTime' | 'tooFar' | undefined {
  if (timeOf(start) <= timeOf(now)) return 'inPast';
  if (checkoutAt && timeOf(start) < timeOf(checkoutAt)) return 'beforeCheckout';
  if (timeOf(start) === timeOf(scheduledStart)) return 'sameTime';
  return timeOf(start) > timeOf(scheduledStart) + FURTHEST_MOVE ? 'tooFar' : undefined;
}

export function roundUp(moment: Moment, step: number): Date {
  return new Date(Math.ceil(timeOf(moment) / step) * step);
}

export function localTimeOf(moment: Moment, timeZone: string): LocalTime {
  return { day: localDay(moment, timeZone), time: localClockTime(moment, timeZone) };
}

/** The moment that a form's day and time name, once both are complete. */
export function momentOf(entered: Partial<LocalTime>, timeZone: string): Date | undefined {
  const { data } = localTimeInput.safeParse(entered);
  return data && atLocalTime(data.day, data.time, timeZone);
}

/** The proposed time while there is one, and otherwise the cleaning's own. */
export function slotInQuestion(cleaning: Slot & { proposedStart: Moment | null }): Slot {
  return {
    scheduledStart: cleaning.proposedStart ?? cleaning.scheduledStart,
    durationMin: cleaning.durationMin,
  };
}
