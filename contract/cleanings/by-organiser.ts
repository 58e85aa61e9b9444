import { localDay } from '../time';
import { reopen } from './by-sync';
import type { Change, Verdict } from './change';
import type { CommandOf } from './commands';
import {
  agree,
  awaitAnswer,
  giveTo,
  leaveUnassigned,
  moveAndOffer,
  NO_OFFER,
  resetAlarms,
  tellOwnersIfManager,
} from './offering';
import { MAX_EXTRA_TASKS } from './state';
import { proposalProblem } from './timing';

export function assign(change: Change, { cleanerId, withSeries }: CommandOf<'assign'>): Verdict {
  const { cleaning, scene } = change;
  const toOneself = cleanerId !== null && cleanerId === scene.actorId;
  if (cleanerId === cleaning.cleanerId && !(toOneself && cleaning.status === 'pending')) return;
  if (!withSeries) change.set({ seriesOffer: false });
  change.tellCleaner('takenAway');
  if (cleanerId) return giveTo(change, cleanerId, toOneself);
  change.record('unassigned');
  leaveUnassigned(change);
}

export function reschedule(change: Change, command: CommandOf<'reschedule'>): Verdict {
  const { cleaning, scene } = change;
  const { start, durationMin = cleaning.durationMin, withSeries } = command;
  const moves = start.getTime() !== cleaning.scheduledStart.getTime();
  if (!moves && durationMin === cleaning.durationMin) return;
  if (moves && localDay(start, scene.property.timeZone) < change.today) return 'inPast';
  if (moves) change.markHandSet('time');
  if (durationMin !== cleaning.durationMin) change.markHandSet('duration');
  if (!withSeries) change.set({ seriesOffer: false });
  change.set({ durationMin });
  change.record(moves ? 'moved' : 'edited', moves ? { start: start.toISOString() } : undefined);
  const wasAccepted = cleaning.status === 'accepted';
  moveAndOffer(change, start);
  if (!cleaning.cleanerId || cleaning.cleanerId !== scene.actorId) return;
  agree(change);
  if (!wasAccepted) tellOwnersIfManager(change);
}

function shownDetails({ cleaning }: Change): string {
  return JSON.stringify([cleaning.guests, cleaning.pet, cleaning.baby, cleaning.note, cleaning.extraTasks]);
}

export function edit(change: Change, command: CommandOf<'edit'>): Verdict {
  const { cleaning } = change;
  const { guests, note = cleaning.note, addTask, removeTaskId } = command;
  const before = shownDetails(change);
  if (guests !== undefined && (guests !== cleaning.guests || cleaning.guestsEstimated)) {
    change.set({ guests, guestsEstimated: false });
    change.markHandSet('guests');
  }
  for (const flag of ['pet', 'baby'] as const) {
    if (command[flag] === undefined || command[flag] === cleaning[flag]) continue;
    change.set({ [flag]: command[flag] });
    change.markHandSet(flag);
  }
  const kept = cleaning.extraTasks.filter(({ id }) => id !== removeTaskId);
  change.set({ note, extraTasks: addTask ? [...kept, addTask] : kept });
  if (cleaning.extraTasks.length > MAX_EXTRA_TASKS) return 'tooManyTasks';
  if (shownDetails(change) === before) return;
  change.record('edited');
  change.tellCleaner('edited');
}

export function approve(change: Change): Verdict {
  const { proposedStart, proposedFrom } = change.cleaning;
  if (!proposedStart) return 'alreadyDecided';
  const problem = proposalProblem(proposedStart, change.cleaning, change.scene.now);
  if (problem) return problem;
  change.setStart(proposedStart);
  change.markHandSet('time');
  agree(change);
  resetAlarms(change);
  change.record('approved', { start: proposedStart.toISOString() });
  change.tellCleaner('proposalApproved');
  if (proposedFrom === 'pending') tellOwnersIfManager(change);
}

export function reject(change: Change, { note }: CommandOf<'reject'>): Verdict {
  const { proposedStart } = change.cleaning;
  awaitAnswer(change);
  change.record('rejected', { start: proposedStart?.toISOString(), note });
  change.tellCleaner('proposalRejected', { proposedStart, note });
}

export function cancel(change: Change, { reason }: CommandOf<'cancel'>): Verdict {
  change.set({ ...NO_OFFER, status: 'cancelled', cancelReason: reason });
  change.record('cancelled', { reason });
  if (!change.dayHasPassed) change.tellCleaner('cancelled');
}

export function restore(change: Change): Verdict {
  const { cleaning, scene } = change;
  if (cleaning.cancelReason !== 'organiser') return 'notRestorable';
  if (scene.property.archivedAt) return 'archived';
  if (change.dayHasPassed) return 'dayPassed';
  change.set({ seriesOffer: false });
  reopen(change, { byItsCleaner: cleaning.cleanerId === scene.actorId });
}

export function close(change: Change): Verdict {
  change.set({ status: 'done', finishedAt: change.scene.now, incomplete: true });
  change.record('closed');
  change.tellCleaner('jobClosed');
}
