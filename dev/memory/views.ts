import type { CleaningDetail, JobOffer } from '@/contract/cleanings/shapes';
import type { Cleaning } from '@/contract/cleanings/state';
import type { Job } from '@/contract/job-runs/shapes';
import { localDay } from '@/contract/time';

import { SAMPLE_PEOPLE } from '../samples/people';
import { SUPPLIES, TASKS } from './samples';
import { ORGANISATION, PLACE_FACTS, type World, ZONE } from './world';

type AsText<Value> = Value extends Date ? string : Value;

export type View = Job & JobOffer & Omit<CleaningDetail, 'readerId'>;

/** All that any call says about a cleaning. Each call's response shape keeps only its own part. */
export function viewOf(world: World, cleaning: Cleaning): View {
  const plain: { [Key in keyof Cleaning]: AsText<Cleaning[Key]> } = JSON.parse(JSON.stringify(cleaning));
  const { id, name, street, lat, lng } = world.placeOf(cleaning);
  const cleaner = world.users.get(cleaning.cleanerId ?? '');
  const map = `https://www.openstreetmap.org/directions?to=${lat},${lng}`;

  return {
    ...plain,
    ...world.recordOf(cleaning),
    organisation: ORGANISATION,
    organiser: SAMPLE_PEOPLE.owner,
    property: { id, name, ...PLACE_FACTS },
    street,
    directions: { ios: map, android: map, web: map },
    bedrooms: 1,
    bathrooms: 1,
    cleanerNotes: '',
    entryCodeSetAt: plain.createdAt,
    sameDay: cleaning.nextArrival !== null && localDay(cleaning.nextArrival, ZONE) === cleaning.day,
    cleaner: cleaner ? { id: cleaner.id, name: cleaner.name, status: 'active' } : null,
    cleanerPhone: cleaner?.phone ?? null,
    cleanerCompletedCount: 0,
    seen: cleaning.seenAt !== null,
    checkIn: plain.checkInAt
      ? { at: plain.checkInAt, place: plain.checkInPlace, distanceM: plain.checkInDistanceM }
      : null,
    tasks: TASKS,
    checklist: { tasks: TASKS, seal: '' },
    supplies: SUPPLIES,
    ownClient: false,
    recurrence: null,
    rejection: null,
    hasAddendum: false,
    otherJobs: [],
    laterClashes: [],
    daysOff: [],
    history: [],
  };
}

/** Earliest first. */
export function viewsWhere(world: World, fits: (cleaning: Cleaning) => boolean): View[] {
  return [...world.cleanings.values()]
    .filter(fits)
    .sort((one, other) => one.scheduledStart.getTime() - other.scheduledStart.getTime())
    .map((cleaning) => viewOf(world, cleaning));
}
