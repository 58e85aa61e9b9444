import { localDay } from '../time';
import { afterPause } from './answer-clock';
import type { Change, Verdict } from './change';
import type { CommandOf } from './commands';
import { agree, NO_PROPOSAL, passOn, tellOwnersIfManager } from './offering';
import { proposalProblem } from './timing';

export function see(change: Change): Verdict {
  if (change.cleaning.seenAt) return;
  change.set({ seenAt: change.scene.now });
  change.record('seen');
}

export function accept(change: Change): Verdict {
  if (change.dayHasPassed) return 'dayPassed';
  agree(change);
  change.record('accepted');
  change.tell('organisers', 'accepted');
  if (!change.cleaning.selfAssigned) tellOwnersIfManager(change);
}

export function propose(change: Change, { start, note }: CommandOf<'propose'>): Verdict {
  const { cleaning, scene } = change;
  const problem = proposalProblem(start, cleaning, scene.now);
  if (problem) return problem;
  change.set({
    status: 'proposed',
    proposedFrom: cleaning.proposedFrom ?? (cleaning.status === 'accepted' ? 'accepted' : 'pending'),
    proposedStart: start,
    proposalNote: note,
    // A changed proposal has been waiting, and the answer-by clock standing, since the first.
    proposedAt: cleaning.proposedAt ?? scene.now,
    alarmsRung: cleaning.proposedAt
      ? cleaning.alarmsRung
      : cleaning.alarmsRung.filter((alarm) => alarm !== 'proposal_waiting' && alarm !== 'proposal_lapse'),
    seriesOffer: false,
  });
  change.record('proposed', { start: start.toISOString(), note });
  change.tell('organisers', 'proposed', { proposedStart: start, note });
}

/** Gives way to the earlier status, and lets the answer-by clock run on. */
export function dropProposal(change: Change): void {
  const { now, property } = change.scene;
  const { proposedFrom, proposedAt, scheduledStart, remindAt, answerBy } = change.cleaning;
  const resumed = (deadline: Date | null): Date | null =>
    deadline && afterPause(deadline, { from: proposedAt ?? now, to: now }, scheduledStart, property.timeZone);
  change.set({ ...NO_PROPOSAL, status: proposedFrom ?? 'pending' });
  change.set({ remindAt: resumed(remindAt), answerBy: resumed(answerBy) });
}

export function withdraw(change: Change): Verdict {
  dropProposal(change);
  change.record('withdrawn');
  change.tell('organisers', 'proposalWithdrawn');
}

export function decline(change: Change, { note }: CommandOf<'decline'>): Verdict {
  const { status, proposedFrom } = change.cleaning;
  const hadAccepted = (proposedFrom ?? status) === 'accepted';
  if (hadAccepted) change.set({ seriesOffer: false });
  change.record(hadAccepted ? 'handed_back' : 'declined', { note });
  change.tell('organisers', hadAccepted ? 'handedBack' : 'declined', { note });
  passOn(change);
}

export function checkIn(change: Change, command: CommandOf<'checkIn'>): Verdict {
  if (localDay(command.at, change.scene.property.timeZone) !== change.cleaning.day) return 'notToday';
  change.set({
    status: 'in_progress',
    checkInAt: command.at,
    checkInLat: command.position?.lat ?? null,
    checkInLng: command.position?.lng ?? null,
    checkInDistanceM: command.distanceM,
    checkInPlace: command.place,
    checkInReceivedAt: command.receivedAt,
  });
  change.record('checked_in');
}

export function undoCheckIn(change: Change): Verdict {
  change.set({
    status: 'accepted',
    checkInAt: null,
    checkInLat: null,
    checkInLng: null,
    checkInDistanceM: null,
    checkInPlace: null,
    checkInReceivedAt: null,
  });
  change.record('check_in_undone');
}

export function finish(change: Change, { at, conditionScore, receivedAt }: CommandOf<'finish'>): Verdict {
  const { checkInAt } = change.cleaning;
  const finishedAt = checkInAt && checkInAt > at ? checkInAt : at;
  change.set({ status: 'done', finishedAt, conditionScore, finishReceivedAt: receivedAt });
  change.record('finished');
  change.tell('organisers', 'finished');
}
