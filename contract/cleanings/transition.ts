import { nextAlarm } from './alarms';
import { accept, checkIn, decline, finish, propose, see, undoCheckIn, withdraw } from './by-cleaner';
import { ringAlarms } from './by-clock';
import { approve, assign, cancel, close, edit, reject, reschedule, restore } from './by-organiser';
import { followProperty, offerToDefault, release } from './by-property';
import { followCheckout, revive } from './by-sync';
import { Change, type Objection, type Scene, type Telling, type Verdict } from './change';
import { type Action, type Command, type CommandOf, isCreation } from './commands';
import { create } from './creation';
import type { HistoryEvent } from './history';
import { isAnothersJob, isRepeat, objectionTo } from './objections';
import type { Cleaning } from './state';

export interface Outcome {
  /** As it was, if nothing changed. */
  cleaning: Cleaning;
  changed: boolean;
  refusal?: Objection;
  events: HistoryEvent[];
  told: Telling[];
}

const HANDLERS: { [Type in Action]: (change: Change, command: CommandOf<Type>) => Verdict } = {
  followCheckout,
  revive,
  assign,
  reschedule,
  edit,
  approve,
  reject,
  cancel,
  restore,
  close,
  offerToDefault,
  release,
  followProperty,
  see,
  accept,
  propose,
  withdraw,
  decline,
  checkIn,
  undoCheckIn,
  finish,
  ringAlarms,
};

/** What somebody agrees to when they answer. */
const TERMS = ['status', 'cleanerId', 'scheduledStart', 'durationMin', 'proposedStart'] as const;

function handle<Type extends Action>(change: Change, type: Type, command: CommandOf<Type>): Verdict {
  return HANDLERS[type](change, command);
}

function run(change: Change, command: Command): Verdict {
  if (isCreation(command)) return create(change, command);
  if (isAnothersJob(change.cleaning, command, change.scene.actorId)) return 'notYours';
  if (isRepeat(change.cleaning, command)) return;
  return objectionTo(change.cleaning, command) ?? handle(change, command.type, command);
}

function differ(one: unknown, other: unknown): boolean {
  if (one instanceof Date && other instanceof Date) return one.getTime() !== other.getTime();
  return one !== other && (!Array.isArray(one) || JSON.stringify(one) !== JSON.stringify(other));
}

/**
 * Every change to a cleaning, by sync, a person or the clock. A creation starts from `newCleaning`.
 * A command that is refused, or changes nothing, records nothing and tells nobody.
 */
export function transition(before: Cleaning, command: Command, scene: Scene): Outcome {
  const change = new Change(before, scene);
  const { cleaning, events, told } = change;
  const unchanged = { cleaning: before, changed: false, events: [], told: [] };
  const differsIn = (field: keyof Cleaning): boolean => differ(before[field], cleaning[field]);

  const refusal = run(change, command);
  if (refusal) return { ...unchanged, refusal };
  change.set({ dueAt: nextAlarm(cleaning, scene.property.timeZone)?.at ?? null });
  if (!isCreation(command)) {
    if (!(Object.keys(before) as (keyof Cleaning)[]).some(differsIn)) return unchanged;
    if (TERMS.some(differsIn)) change.set({ version: before.version + 1 });
  }
  return { cleaning, changed: true, events, told };
}
