import * as calls from '@/contract/calls';
import { weekdayOf } from '@/utils/weeks';

import type { Company } from './company';

/** Inês cleans a dental office on her own account every week, today included, and has two days off ahead. */
export async function fillOwnSchedule({ ines, day }: Company): Promise<void> {
  const { id: organisationId, membershipId } = await ines.call(calls.createOrganisation, { body: {} });
  const office = await ines.call(calls.addProperty, {
    params: { organisationId },
    body: {
      kind: 'office',
      name: 'Dental office',
      street: '44 Avenida da Liberdade',
      town: 'Lisbon',
      lat: 38.7178,
      lng: -9.1429,
      positionExact: true,
      bedrooms: 2,
      bathrooms: 1,
      maxGuests: 0,
      petsAllowed: false,
      durationMin: 90,
      defaultCleanerId: membershipId,
    },
  });
  await ines.call(calls.createSeries, {
    params: { propertyId: office.id },
    body: {
      day: day(0),
      time: '17:30',
      recurrence: { every: 'week', interval: 1, weekdays: [weekdayOf(day(0))] },
    },
  });
  await ines.call(calls.setDaysOff, { body: { days: [day(9), day(10)], off: true } });
}
