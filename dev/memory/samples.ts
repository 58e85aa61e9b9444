import { randomUUID } from 'node:crypto';

import type { Clock } from '@/backend/src/platform/services';
import type { JobTask } from '@/contract/job-runs/shapes';
import type { Restockable } from '@/contract/supplies/shapes';
import { atLocalTime, localDay, shiftDay } from '@/contract/time';

import { SAMPLE_PEOPLE } from '../samples/people';
import { type Place, World, ZONE } from './world';

function room(name: string, titles: string[], photoOf?: string): JobTask[] {
  const roomId = randomUUID();
  return titles.map((title) => ({
    id: randomUUID(),
    roomId,
    room: name,
    title,
    frequency: 'every',
    photoRequired: title === photoOf,
    oneOff: false,
  }));
}

/** Every place has the same checklist and supplies. */
export const TASKS = [
  ...room('Kitchen', ['Wipe the worktops', 'Empty the fridge']),
  ...room('Bedroom', ['Vacuum the floor', 'Make the bed'], 'Make the bed'),
];
export const SUPPLIES: Restockable[] = [
  { id: randomUUID(), usual: null, name: 'Soap', unit: 'bars', perGuest: 1 },
];

/** Inês has an accepted job today and two offers, and one cleaning has nobody yet. */
export function sampleWorld(clock: Clock): World {
  const world = new World(clock);
  world.addUser(SAMPLE_PEOPLE.owner);
  world.addUser(SAMPLE_PEOPLE.marek);
  const ines = world.addUser(SAMPLE_PEOPLE.ines).id;

  function addCheckout(daysAhead: number, place: Omit<Place, 'id' | 'lat' | 'lng'>): string {
    const propertyId = randomUUID();
    world.places.set(propertyId, { ...place, id: propertyId, lat: 38.7077, lng: -9.1435 });
    const day = shiftDay(localDay(clock.now(), ZONE), daysAhead);
    const checkout = {
      checkoutDay: day,
      checkoutAt: atLocalTime(day, '11:00', ZONE),
      nextArrival: atLocalTime(shiftDay(day, 1), '16:00', ZONE),
      nextGuests: 3,
      guests: 2,
      pet: false,
      baby: false,
      stayStartDay: shiftDay(day, -3),
      reservationCode: null,
    };
    return world.apply({ type: 'createForCheckout', cleaningId: randomUUID(), propertyId, checkout }, null)
      .id;
  }

  const today = addCheckout(0, {
    name: 'Harbour Loft',
    street: '12 Rua do Alecrim',
    entryCode: '4817',
    defaultCleanerId: ines,
  });
  world.apply({ type: 'accept', cleaningId: today }, ines);
  addCheckout(2, {
    name: 'Garden Studio',
    street: '5 Rua da Estrela',
    entryCode: '7742',
    defaultCleanerId: ines,
  });
  addCheckout(3, {
    name: 'Old Town Flat',
    street: '31 Rua dos Remédios',
    entryCode: '2093',
    defaultCleanerId: ines,
  });
  addCheckout(1, {
    name: 'Pine Cottage',
    street: '8 Rua dos Pinheiros',
    entryCode: '6650',
    defaultCleanerId: null,
  });
  return world;
}
