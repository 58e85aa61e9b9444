import { atLocalTime, MINUTE, shiftDay } from '../time';
import { clockFrom } from './answer-clock';
import { allows } from './commands';
import type { Alarm, Cleaning } from './state';
import { endOf } from './timing';

const EVENING_BEFORE = '18:00';
const END_OF_WORK = '20:00';

/** So that a job with no time to spare does not raise the alarm in the very minute that it starts. */
const CHECK_IN_GRACE = 5 * MINUTE;

interface SetAlarm {
  alarm: Alarm;
  at: Date;
}

/** The last start that ends before the next guests. With none booked, it is the evening of the job's day. */
function lastCheckIn(cleaning: Cleaning, timeZone: string): number {
  const { day, scheduledStart, nextArrival, durationMin } = cleaning;
  return nextArrival
    ? Math.max(nextArrival.getTime() - durationMin * MINUTE, scheduledStart.getTime() + CHECK_IN_GRACE)
    : Math.max(atLocalTime(day, END_OF_WORK, timeZone).getTime(), endOf(cleaning).getTime());
}

/** The alarms that follow from when the job is, whoever has it. */
export function dayAlarms(cleaning: Cleaning, timeZone: string): SetAlarm[] {
  return [
    { alarm: 'eve', at: atLocalTime(shiftDay(cleaning.day, -1), EVENING_BEFORE, timeZone) },
    { alarm: 'no_check_in', at: new Date(lastCheckIn(cleaning, timeZone)) },
  ];
}

function answerAlarms(cleaning: Cleaning, timeZone: string): SetAlarm[] {
  const { scheduledStart, proposedStart, proposedAt, remindAt, answerBy } = cleaning;
  if (proposedStart && proposedAt) {
    const sooner = proposedStart < scheduledStart ? proposedStart : scheduledStart;
    return [
      { alarm: 'proposal_waiting', at: clockFrom(proposedAt, sooner, timeZone).remindAt },
      { alarm: 'proposal_lapse', at: proposedStart },
    ];
  }
  if (!remindAt || !answerBy) return [];
  return [
    { alarm: 'halfway', at: remindAt },
    { alarm: 'answer_by', at: answerBy },
  ];
}

export function nextAlarm(cleaning: Cleaning, timeZone: string): SetAlarm | undefined {
  if (!allows(cleaning, 'ringAlarms')) return undefined;
  return [...answerAlarms(cleaning, timeZone), ...dayAlarms(cleaning, timeZone)]
    .filter(({ alarm }) => !cleaning.alarmsRung.includes(alarm))
    .sort((one, other) => one.at.getTime() - other.at.getTime())[0];
}
