import type { Position } from '../shapes';
import {
  type CancelReason,
  type CheckInPlace,
  type CleaningStatus,
  type ExtraTask,
  OPEN_STATUSES,
  UNSTARTED_STATUSES,
} from './state';

/** What the calendars say about one checkout. */
export interface Checkout {
  checkoutDay: string;
  checkoutAt: Date;
  /** Without one, the window ends with the checkout day. */
  nextArrival: Date | null;
  nextGuests: number | null;
  /** Null when unknown: the property's maximum then shows as an estimate. */
  guests: number | null;
  pet: boolean;
  baby: boolean;
  stayStartDay: string | null;
  reservationCode: string | null;
}

interface Details {
  guests?: number;
  pet?: boolean;
  baby?: boolean;
  note?: string;
}

interface Payloads {
  // By sync.
  createForCheckout: { propertyId: string; checkout: Checkout };
  /** Brings day, window and booking facts up to date, and moves the cleaning where that follows. */
  followCheckout: { checkout: Checkout };
  /** The stay is back. What an organiser cancelled stays cancelled. */
  revive: { checkout: Checkout };

  // By an organiser, or on behalf of a property or a series.
  create: Details & {
    propertyId: string;
    start: Date;
    durationMin?: number;
    /** Left out: the property's default cleaner. */
    cleanerId?: string | null;
    series?: {
      id: string;
      day: string;
      /** How the series stands with that cleaner. Left out, it is offered now; else nobody is told. */
      standing?: 'offered' | 'accepted' | 'own';
    };
  };
  /** With `withSeries`, the date stays in the standing offer of its series. */
  assign: { cleanerId: string | null; withSeries?: boolean };
  reschedule: { start: Date; durationMin?: number; withSeries?: boolean };
  edit: Details & { addTask?: ExtraTask; removeTaskId?: string };
  approve: unknown;
  reject: { note: string };
  cancel: { reason: CancelReason };
  restore: unknown;
  close: unknown;
  offerToDefault: unknown;
  /** Its cleaner has left the team. */
  release: unknown;
  /** The property's duration or maximum of guests has changed, or its zone, which was `formerTimeZone`. */
  followProperty: { formerTimeZone: string };

  // By the cleaner.
  see: unknown;
  accept: unknown;
  propose: { start: Date; note: string };
  withdraw: unknown;
  decline: { note: string };
  /** `receivedAt` is set only for what was recorded offline. */
  checkIn: {
    at: Date;
    position: Position | null;
    distanceM: number | null;
    place: CheckInPlace;
    receivedAt: Date | null;
  };
  undoCheckIn: unknown;
  finish: { at: Date; conditionScore: number; receivedAt: Date | null };

  // By the clock.
  ringAlarms: unknown;
}

export type CommandType = keyof Payloads;

export type CommandOf<Type extends CommandType> = Payloads[Type] & {
  type: Type;
  /** Made by the caller for a cleaning that the command creates. */
  cleaningId: string;
  /** The version that the person saw. If there is a newer one, the command is refused. */
  version?: number;
};

export type Command = { [Type in CommandType]: CommandOf<Type> }[CommandType];

export type Creation = CommandOf<'create'> | CommandOf<'createForCheckout'>;
export type Action = Exclude<CommandType, Creation['type']>;

export function isCreation(command: Command): command is Creation {
  return command.type === 'create' || command.type === 'createForCheckout';
}

const ALLOWED_FROM: Record<Action, readonly CleaningStatus[]> = {
  followCheckout: UNSTARTED_STATUSES,
  revive: ['cancelled'],
  assign: OPEN_STATUSES,
  reschedule: OPEN_STATUSES,
  edit: OPEN_STATUSES,
  approve: ['proposed'],
  reject: ['proposed'],
  cancel: OPEN_STATUSES,
  restore: ['cancelled'],
  close: ['in_progress'],
  offerToDefault: ['pending'],
  release: UNSTARTED_STATUSES,
  followProperty: UNSTARTED_STATUSES,
  see: ['pending'],
  accept: ['pending'],
  propose: OPEN_STATUSES,
  withdraw: ['proposed'],
  decline: OPEN_STATUSES,
  checkIn: ['accepted'],
  undoCheckIn: ['in_progress'],
  finish: ['in_progress'],
  ringAlarms: OPEN_STATUSES,
};

/** Whether a status allows an action. The server obeys it, and screens show their buttons by it. */
export function allows({ status }: { status: CleaningStatus }, action: Action): boolean {
  return ALLOWED_FROM[action].includes(status);
}
