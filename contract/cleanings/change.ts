import type { NoticeKind } from '../notices/kinds';
import type { PropertyKind } from '../properties/shapes';
import { atLocalTime, localDay } from '../time';
import type { HistoryDetails, HistoryEvent, HistoryKind } from './history';
import type { Cleaning, HandSet } from './state';

/** All that a transition knows beyond the cleaning itself. */
export interface Scene {
  now: Date;
  /** The membership that acts. Null for sync and the clock. */
  actorId: string | null;
  property: {
    organisationId: string;
    kind: PropertyKind;
    timeZone: string;
    durationMin: number;
    maxGuests: number;
    defaultCleanerId: string | null;
    defaultSelfChosen: boolean;
    archivedAt: Date | null;
  };
  /** In the order in which they are asked. */
  backupIds: string[];
  isManager(membershipId: string): boolean;
  isOff(membershipId: string, day: string): boolean;
}

interface Facts {
  previousStart?: Date;
  proposedStart?: Date | null;
  note?: string;
}

export interface Telling extends Facts {
  kind: NoticeKind;
  to: 'organisers' | 'owners' | { membershipId: string };
  /** The cleaner, when others are told about them. */
  personId?: string | null;
}

/** Each has its sentence under `cleanings.refusals`. */
export type Objection =
  | 'alreadyAccepted'
  | 'alreadyDecided'
  | 'archived'
  | 'beforeCheckout'
  | 'cancelled'
  | 'changed'
  | 'dayPassed'
  | 'finished'
  | 'inPast'
  | 'moved'
  | 'notAccepted'
  | 'notRestorable'
  | 'notStarted'
  | 'notToday'
  | 'notYours'
  | 'proposalChanged'
  | 'proposalWaiting'
  | 'sameTime'
  | 'started'
  | 'tooFar'
  | 'tooManyTasks';

/** What a command's handler returns: why it refuses, or nothing. */
export type Verdict = Objection | void;

export function windowEndOf(day: string, nextArrival: Date | null, timeZone: string): Date {
  return nextArrival ?? atLocalTime(day, '23:59', timeZone);
}

/** A working copy of a cleaning, with the history and the notices that one command adds. */
export class Change {
  readonly cleaning: Readonly<Cleaning>;
  readonly events: HistoryEvent[] = [];
  readonly told: Telling[] = [];

  constructor(
    cleaning: Cleaning,
    readonly scene: Scene,
  ) {
    this.cleaning = { ...cleaning };
  }

  get today(): string {
    return localDay(this.scene.now, this.scene.property.timeZone);
  }

  get dayHasPassed(): boolean {
    return this.cleaning.day < this.today;
  }

  set(fields: Partial<Cleaning>): void {
    Object.assign(this.cleaning, fields);
  }

  setStart(scheduledStart: Date): void {
    const { timeZone } = this.scene.property;
    const { checkoutDay, nextArrival } = this.cleaning;
    const day = localDay(scheduledStart, timeZone);
    this.set({ scheduledStart, day, windowEnd: windowEndOf(checkoutDay ?? day, nextArrival, timeZone) });
  }

  isHandSet(field: HandSet): boolean {
    return this.cleaning.setByHand.includes(field);
  }

  markHandSet(field: HandSet): void {
    if (!this.isHandSet(field)) this.set({ setByHand: [...this.cleaning.setByHand, field] });
  }

  record(kind: HistoryKind, details?: HistoryDetails): void {
    this.events.push({ kind, cleanerId: this.cleaning.cleanerId, details });
  }

  tellCleaner(kind: NoticeKind, facts?: Facts): void {
    const { cleanerId } = this.cleaning;
    if (cleanerId) this.told.push({ kind, to: { membershipId: cleanerId }, ...facts });
  }

  tell(to: 'organisers' | 'owners', kind: NoticeKind, facts?: Facts): void {
    this.told.push({ kind, to, personId: this.cleaning.cleanerId, ...facts });
  }
}
