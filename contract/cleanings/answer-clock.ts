import { after, atLocalTime, DAY, HOUR, localDateTime, MINUTE, type Moment } from '../time';

const QUIET_FROM = 21 * HOUR;
const QUIET_UNTIL = 7 * HOUR;
const WAKING_DAY = QUIET_FROM - QUIET_UNTIL;

const CLOCK_RUNS_WITHIN = 14 * DAY;

interface AnswerClock {
  remindAt: Date;
  answerBy: Date;
}

function onLocalClock(moment: Moment, timeZone: string): number {
  return Date.parse(`${localDateTime(moment, timeZone)}Z`);
}

/** A moment on a clock that stands still in quiet hours. */
function toWaking(moment: Moment, timeZone: string): number {
  const local = onLocalClock(moment, timeZone);
  const today = Math.min(Math.max((local % DAY) - QUIET_UNTIL, 0), WAKING_DAY);
  return Math.floor(local / DAY) * WAKING_DAY + today;
}

function fromWaking(waking: number, timeZone: string): Date {
  const days = Math.ceil(waking / WAKING_DAY) - 1;
  const local = new Date(days * DAY + QUIET_UNTIL + waking - days * WAKING_DAY).toISOString();
  return atLocalTime(local.slice(0, 10), local.slice(11, 16), timeZone);
}

/** When the quiet hours end, if it is quiet at the property now. */
export function quietUntil(now: Date, timeZone: string): Date | undefined {
  const timeOfDay = onLocalClock(now, timeZone) % DAY;
  if (timeOfDay >= QUIET_UNTIL && timeOfDay < QUIET_FROM) return undefined;
  return after(fromWaking(toWaking(now, timeZone) + MINUTE, timeZone), -MINUTE);
}

function timeToAnswer(untilStart: number): number {
  if (untilStart <= 6 * HOUR) return 30 * MINUTE;
  return untilStart <= 48 * HOUR ? 2 * HOUR : 24 * HOUR;
}

function whenRunning(moment: Date, start: Date): Date {
  return new Date(Math.max(moment.getTime(), start.getTime() - CLOCK_RUNS_WITHIN));
}

/** The time allowed for a question, asked at `from`, about something that begins at `start`. */
export function clockFrom(from: Date, start: Date, timeZone: string): AnswerClock {
  const allowed = timeToAnswer(start.getTime() - from.getTime());
  const waking = toWaking(from, timeZone);
  const answerBy = fromWaking(waking + allowed, timeZone);
  // A night's pause must not push the answer past the start of an early job.
  const latest = Math.max(start.getTime(), from.getTime() + allowed);
  return answerBy.getTime() <= latest
    ? { remindAt: fromWaking(waking + allowed / 2, timeZone), answerBy }
    : { remindAt: new Date(latest - allowed / 2), answerBy: new Date(latest) };
}

export function offerClock(offeredAt: Date, start: Date, timeZone: string): AnswerClock {
  return clockFrom(whenRunning(offeredAt, start), start, timeZone);
}

/** Where a deadline of an offer falls once its clock has stood still during `pause`. */
export function afterPause(
  deadline: Date,
  pause: { from: Date; to: Date },
  start: Date,
  timeZone: string,
): Date {
  const waking = (moment: Date): number => toWaking(whenRunning(moment, start), timeZone);
  const stood = waking(pause.to) - waking(pause.from);
  if (deadline <= pause.from || stood === 0) return deadline;
  const resumed = fromWaking(toWaking(deadline, timeZone) + stood, timeZone);
  return resumed > start && start > pause.to ? start : resumed;
}
