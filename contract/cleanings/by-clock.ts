import { DAY } from '../time';
import { nextAlarm } from './alarms';
import { dropProposal } from './by-cleaner';
import type { Change, Verdict } from './change';
import { nextBackup, passOn } from './offering';
import type { Alarm } from './state';

const PASSED_ON_WITHIN = 7 * DAY;

/** Halfway can fall on the evening before, and one reminder is enough. */
function remindOfOffer(change: Change): void {
  if (!change.told.some(({ kind }) => kind === 'offerReminder')) change.tellCleaner('offerReminder');
}

// After an outage several alarms are due at once, so each says nothing once a later event has overtaken it.
const RING: Record<Alarm, (change: Change) => void> = {
  halfway(change) {
    const { answerBy } = change.cleaning;
    if (answerBy && change.scene.now < answerBy) remindOfOffer(change);
  },
  answer_by(change) {
    change.record('unanswered');
    change.tell('organisers', 'unanswered');
    const untilStart = change.cleaning.scheduledStart.getTime() - change.scene.now.getTime();
    if (untilStart > PASSED_ON_WITHIN || !nextBackup(change)) return;
    change.tellCleaner('passedOn');
    change.set({ seriesOffer: false });
    passOn(change);
  },
  proposal_waiting(change) {
    const { proposedStart } = change.cleaning;
    if (proposedStart && change.scene.now < proposedStart) {
      change.tell('organisers', 'proposalWaiting', { proposedStart });
    }
  },
  proposal_lapse(change) {
    change.tellCleaner('proposalLapsed', { proposedStart: change.cleaning.proposedStart });
    dropProposal(change);
    change.record('lapsed');
  },
  eve(change) {
    const { status, day } = change.cleaning;
    if (day <= change.today) return;
    if (status === 'pending') remindOfOffer(change);
    else change.tellCleaner('jobTomorrow');
    if (status !== 'accepted') change.tell('organisers', 'notAcceptedTomorrow');
  },
  no_check_in(change) {
    change.tell('organisers', change.cleaning.cleanerId ? 'noCheckIn' : 'needsCleaner');
  },
};

export function ringAlarms(change: Change): Verdict {
  const { cleaning, scene } = change;
  const next = nextAlarm(cleaning, scene.property.timeZone);
  if (!next || next.at > scene.now) return;
  change.set({ alarmsRung: [...cleaning.alarmsRung, next.alarm] });
  RING[next.alarm](change);
  ringAlarms(change);
}
