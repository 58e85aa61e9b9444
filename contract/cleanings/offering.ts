// The steps that commands share: making an offer, agreeing to it, and finding somebody else.

import type { NoticeKind } from '../notices/kinds';
import { dayAlarms } from './alarms';
import { offerClock } from './answer-clock';
import type { Change } from './change';

export const NO_PROPOSAL = { proposedStart: null, proposalNote: '', proposedAt: null, proposedFrom: null };
export const NO_OFFER = { ...NO_PROPOSAL, seenAt: null, remindAt: null, answerBy: null, movedFrom: null };

/** Whoever has just dealt with a job needs no reminder whose time had already come. */
export function resetAlarms(change: Change): void {
  const { now, property } = change.scene;
  const passed = dayAlarms(change.cleaning, property.timeZone).filter(({ at }) => at <= now);
  change.set({ alarmsRung: passed.map(({ alarm }) => alarm) });
}

/** Makes the job pending with whoever has it, and starts their answer-by clock. */
export function awaitAnswer(change: Change): void {
  const { cleaning, scene } = change;
  change.set(NO_OFFER);
  change.set({ status: 'pending' });
  if (cleaning.cleanerId) change.set(offerClock(scene.now, cleaning.scheduledStart, scene.property.timeZone));
  resetAlarms(change);
}

export function agree(change: Change): void {
  change.set({ ...NO_OFFER, status: 'accepted' });
}

/** A manager cannot read entry codes, but gets the code of a job that they do themselves. */
export function tellOwnersIfManager(change: Change): void {
  const { cleanerId } = change.cleaning;
  if (cleanerId && change.scene.isManager(cleanerId)) change.tell('owners', 'managerTookJob');
}

export function giveTo(change: Change, cleanerId: string, selfAssigned: boolean): void {
  const declinedBy = change.cleaning.declinedBy.filter((id) => id !== cleanerId);
  change.set({ cleanerId, selfAssigned, declinedBy });
  awaitAnswer(change);
  change.record(selfAssigned ? 'taken' : 'offered');
  change.tellCleaner('offered');
  if (!selfAssigned) return;
  agree(change);
  tellOwnersIfManager(change);
}

export function leaveUnassigned(change: Change): void {
  change.set({ cleanerId: null, selfAssigned: false });
  awaitAnswer(change);
}

export function askForCleaner(change: Change): void {
  leaveUnassigned(change);
  if (!change.dayHasPassed) change.tell('organisers', 'needsCleaner');
}

function firstFree({ cleaning, scene }: Change, candidateIds: string[]): string | undefined {
  return candidateIds.find(
    (id) => id !== cleaning.cleanerId && !cleaning.declinedBy.includes(id) && !scene.isOff(id, cleaning.day),
  );
}

export function nextBackup(change: Change): string | undefined {
  return change.dayHasPassed ? undefined : firstFree(change, change.scene.backupIds);
}

/** Offers the job to the default cleaner or, if they cannot take it, to a backup. Says whether it found one. */
export function offerAutomatically(change: Change): boolean {
  const { property, backupIds } = change.scene;
  const { defaultCleanerId, defaultSelfChosen } = property;
  const cleanerId = defaultCleanerId && firstFree(change, [defaultCleanerId, ...backupIds]);
  if (cleanerId) giveTo(change, cleanerId, cleanerId === defaultCleanerId && defaultSelfChosen);
  return Boolean(cleanerId);
}

/** Takes the job from its cleaner for good, and asks the next backup. */
export function passOn(change: Change): void {
  const { cleanerId, declinedBy } = change.cleaning;
  if (cleanerId) change.set({ declinedBy: [...declinedBy, cleanerId] });
  const backupId = nextBackup(change);
  if (backupId) giveTo(change, backupId, false);
  else askForCleaner(change);
}

/** A new time is a new offer to the same cleaner. */
export function moveAndOffer(change: Change, start: Date, notice: NoticeKind = 'moved'): void {
  const { scheduledStart: previousStart, day } = change.cleaning;
  const moves = start.getTime() !== previousStart.getTime();
  change.setStart(start);
  awaitAnswer(change);
  if (moves) change.set({ movedFrom: previousStart });
  if (change.cleaning.day !== day) change.set({ declinedBy: [] });
  change.tellCleaner(notice, moves ? { previousStart } : {});
}
