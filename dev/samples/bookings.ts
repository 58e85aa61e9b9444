import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';
import { after, HOUR } from '@/contract/time';

import { type SampleStay, stay } from '../feed-server';
import type { Company } from './company';

export async function connectCalendars(company: Company): Promise<void> {
  const { owner, feeds, day } = company;
  const guests = (from: number, to: number, count: number, ...more: string[]): SampleStay =>
    stay(day(from), day(to), { details: [`Guests: ${count}`, ...more] });
  const connect = (property: Property, name: string, stays: SampleStay[]): Promise<unknown> =>
    owner.call(calls.addCalendar, {
      params: { propertyId: property.id },
      body: { link: feeds.serve(name, stays) },
    });

  await connect(company.harbourLoft, 'harbour-loft', [
    guests(-9, -4, 3),
    guests(-4, 0, 4, 'Pets: 1'),
    guests(7, 11, 2),
    stay(day(12), day(16), { title: 'Airbnb (Not available)' }),
    guests(17, 20, 3, 'Infants: 1'),
  ]);
  await connect(company.harbourLoft, 'harbour-loft-vrbo', [
    { ...guests(0, 5, 2), title: 'Reserved - Guest' },
  ]);
  await connect(company.oldTownFlat, 'old-town-flat', [
    guests(-7, -3, 2),
    guests(-3, 0, 2),
    guests(1, 4, 1),
    guests(4, 9, 2),
  ]);
  await connect(company.gardenStudio, 'garden-studio', [
    guests(-6, -2, 2),
    guests(-2, 1, 2),
    guests(3, 8, 1),
  ]);
  await connect(company.pineCottage, 'pine-cottage', [
    guests(-3, 0, 5),
    guests(1, 3, 6, 'Pets: 1'),
    guests(3, 10, 4),
  ]);

  // Not connected: a link to paste when trying a new account.
  feeds.serve('spare', [guests(1, 4, 2), guests(4, 8, 3), guests(10, 14, 2, 'Pets: 1')]);
}

/** One calendar has been failing for long enough to show on the schedule. */
export async function breakCalendar({ backend, feeds, now, owner, organisationId }: Company): Promise<void> {
  feeds.serve('harbour-loft-vrbo', { status: 404 });
  for (const moment of [after(now, -4 * HOUR), now]) {
    backend.clock.set(moment);
    await owner.call(calls.syncOrganisation, { params: { organisationId } });
  }
}
