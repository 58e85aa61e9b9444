import type { Objection } from './change';
import { type Action, allows, type Command, type Creation } from './commands';
import type { Cleaning, CleaningStatus } from './state';

type Order = Exclude<Command, Creation>;

const BY_CLEANER: Action[] = [
  'see',
  'accept',
  'propose',
  'withdraw',
  'decline',
  'checkIn',
  'undoCheckIn',
  'finish',
];

const BEYOND_CHANGE: Partial<Record<CleaningStatus, Objection>> = {
  cancelled: 'cancelled',
  in_progress: 'started',
  done: 'finished',
};

/** A double tap, or a retry after a lost reply: what it asks for is how things stand. */
export function isRepeat(cleaning: Cleaning, command: Order): boolean {
  const sawThisOrTheLast = cleaning.version - (command.version ?? cleaning.version) <= 1;
  if (command.type === 'accept') return sawThisOrTheLast && cleaning.status === 'accepted';
  return (
    command.type === 'propose' &&
    command.start.getTime() === cleaning.proposedStart?.getTime() &&
    command.note === cleaning.proposalNote
  );
}

/** What has become of a cleaning, for somebody who took it to be otherwise. */
function whatHappened({ status, movedFrom }: Cleaning, action: Action): Objection {
  const beyondChange = BEYOND_CHANGE[status];
  if (beyondChange) return beyondChange;
  if (action === 'finish' || action === 'undoCheckIn' || action === 'close') return 'notStarted';
  if (action === 'checkIn') return status === 'proposed' ? 'proposalWaiting' : 'notAccepted';
  if (status === 'pending' && movedFrom) return 'moved';
  if (action === 'approve' || action === 'reject' || action === 'withdraw') {
    return status === 'proposed' ? 'proposalChanged' : 'alreadyDecided';
  }
  if (status === 'proposed') return 'proposalWaiting';
  return status === 'accepted' ? 'alreadyAccepted' : 'changed';
}

export function isAnothersJob(cleaning: Cleaning, { type }: Order, actorId: string | null): boolean {
  return BY_CLEANER.includes(type) && (actorId === null || actorId !== cleaning.cleanerId);
}

export function objectionTo(
  cleaning: Cleaning,
  { type, version = cleaning.version }: Order,
): Objection | undefined {
  return allows(cleaning, type) && version === cleaning.version ? undefined : whatHappened(cleaning, type);
}
