import { randomUUID } from 'node:crypto';

import { found, Refusal } from '@/backend/src/platform/refusal';
import type { Clock } from '@/backend/src/platform/services';
import type { User } from '@/contract/accounts/shapes';
import type { Scene } from '@/contract/cleanings/change';
import { type Command, isCreation } from '@/contract/cleanings/commands';
import { newCleaning } from '@/contract/cleanings/creation';
import type { Cleaning } from '@/contract/cleanings/state';
import { transition } from '@/contract/cleanings/transition';
import type { Job } from '@/contract/job-runs/shapes';
import type { Position } from '@/contract/shapes';

export const ORGANISATION = { id: randomUUID(), name: 'Tagus Stays' };
export const ZONE = 'Europe/Lisbon';

/** What all places have in common. */
export const PLACE_FACTS = {
  kind: 'rental',
  clientName: '',
  town: 'Lisbon',
  timeZone: ZONE,
  positionExact: true,
  checkoutTime: '11:00',
  durationMin: 120,
  maxGuests: 4,
} as const;

export interface Place extends Position {
  id: string;
  name: string;
  street: string;
  entryCode: string;
  defaultCleanerId: string | null;
}

type Recorded = Pick<Job, 'doneTaskIds' | 'score' | 'restocks' | 'issues' | 'media' | 'revision'>;

/** One organisation, in which every organiser is an owner and a person's id is also their membership's. */
export class World {
  readonly users = new Map<string, User>();
  readonly places = new Map<string, Place>();
  readonly cleanings = new Map<string, Cleaning>();
  private readonly records = new Map<string, Recorded>();
  onChange?: () => void;

  constructor(readonly clock: Clock) {}

  addUser(details: Pick<User, 'phone'> & Partial<User>): User {
    const user: User = { id: randomUUID(), name: null, role: null, language: 'en', email: null, ...details };
    this.users.set(user.id, user);
    return user;
  }

  placeOf({ propertyId }: { propertyId: string }): Place {
    return found(this.places.get(propertyId));
  }

  jobOf(user: User, cleaningId: string): Cleaning {
    const cleaning = found(this.cleanings.get(cleaningId));
    if (cleaning.cleanerId !== user.id) throw new Refusal(403, 'cleanings.notYours');
    return cleaning;
  }

  recordOf({ id }: Cleaning): Recorded {
    return (
      this.records.get(id) ?? {
        doneTaskIds: [],
        score: null,
        restocks: [],
        issues: [],
        media: [],
        revision: 0,
      }
    );
  }

  /** Keeps what was recorded on the job, and returns its new revision. */
  record({ id, doneTaskIds, score, restocks, issues, media, revision }: Job): number {
    this.records.set(id, { doneTaskIds, score, restocks, issues, media, revision: revision + 1 });
    return revision + 1;
  }

  /** Changes a cleaning by the contract's rules, or refuses as the backend would. */
  apply(command: Command, actorId: string | null): Cleaning {
    const stored = (): Cleaning => found(this.cleanings.get(command.cleaningId));
    const { defaultCleanerId } = this.placeOf(isCreation(command) ? command : stored());
    const scene: Scene = {
      now: this.clock.now(),
      actorId,
      property: {
        organisationId: ORGANISATION.id,
        ...PLACE_FACTS,
        defaultCleanerId,
        defaultSelfChosen: false,
        archivedAt: null,
      },
      backupIds: [],
      isManager: () => false,
      isOff: () => false,
    };
    const { cleaning, refusal } = transition(
      isCreation(command) ? newCleaning(command, scene) : stored(),
      command,
      scene,
    );
    if (refusal) throw new Refusal(409, `cleanings.${refusal}`);
    this.cleanings.set(cleaning.id, cleaning);
    this.onChange?.();
    return cleaning;
  }
}
