import type { Scene } from '@/contract/cleanings/change';
import type { Checkout, Command } from '@/contract/cleanings/commands';
import { newCleaning } from '@/contract/cleanings/creation';
import type { Cleaning } from '@/contract/cleanings/state';
import { type Outcome, transition } from '@/contract/cleanings/transition';

type WithoutId<Each> = Each extends unknown ? Omit<Each, 'cleaningId'> : never;
export type Step = WithoutId<Command>;

/** A moment in March 2027, when Lisbon's clocks show UTC: `march(10, '11:00')`. */
export const march = (day: number, time: string) =>
  new Date(`2027-03-${String(day).padStart(2, '0')}T${time}Z`);

export const checkoutOn = (day: string, facts: Partial<Checkout> = {}): Checkout => ({
  checkoutDay: day,
  checkoutAt: new Date(`${day}T11:00Z`),
  nextArrival: null,
  nextGuests: null,
  guests: null,
  pet: false,
  baby: false,
  stayStartDay: null,
  reservationCode: null,
  ...facts,
});

export const SCENE: Scene = {
  now: march(1, '09:00'),
  actorId: null,
  property: {
    organisationId: 'tagus',
    kind: 'rental',
    timeZone: 'Europe/Lisbon',
    durationMin: 120,
    maxGuests: 4,
    defaultCleanerId: 'ines',
    defaultSelfChosen: false,
    archivedAt: null,
  },
  backupIds: [],
  isManager: () => false,
  isOff: () => false,
};

/** The cleaning for a checkout on 10 March at 11:00. */
export function created(facts: Partial<Checkout> = {}, scene: Partial<Scene> = {}) {
  const checkout = checkoutOn('2027-03-10', facts);
  const command = { type: 'createForCheckout', cleaningId: 'job', propertyId: 'loft', checkout } as const;
  return transition(newCleaning(command, { ...SCENE, ...scene }), command, { ...SCENE, ...scene });
}

export const apply = (cleaning: Cleaning, actorId: string | null, step: Step, scene: Partial<Scene> = {}) =>
  transition(cleaning, { ...step, cleaningId: cleaning.id }, { ...SCENE, actorId, ...scene });

/** Who is told what, as `ines: offered`. */
export const told = (outcome: Outcome) =>
  outcome.told.map(({ to, kind }) => `${typeof to === 'string' ? to : to.membershipId}: ${kind}`);
