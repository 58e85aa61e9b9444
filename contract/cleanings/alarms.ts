import { atLocalTime, MINUTE, shiftDay } from '../time';
import { clockFrom } from './answer-clock';
import { allows } from './commands';
import type { Alarm, Cleaning } from './state';

const EVENING_BEFORE = '18:00';

/** So that a job with no time to spare does not raise the alarm in the very minute that it starts. */
const CHECK_IN_GRACE = 5 * MINUTE;

interface SetAlarm {
  alarm: Alarm;
  at: Date;
}

/** The alarms that follow from when the job is, whoever has it. */
export function dayAlarms(
  { day, scheduledStart, windowEnd, durationMin }: Cleaning,
  timeZone: string,
): SetAlarm[] {
  const lastStart = windowEnd.getTime() - durationMin * MINUTE;
  return [
    { alarm: 'eve', at: atLocalTime(shiftDay(day, -1), EVENING_BEFORE, timeZone) },
    { alarm: 'no_check_in', at: new Date(Math.max(lastStart, scheduledStart.getTime() + CHECK_IN_GRACE)) },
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
