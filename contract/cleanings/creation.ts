import { localDay } from '../time';
import { type Change, type Scene, type Verdict, windowEndOf } from './change';
import type { CommandOf, Creation } from './commands';
import {
  agree,
  askForCleaner,
  awaitAnswer,
  giveTo,
  leaveUnassigned,
  nextBackup,
  offerAutomatically,
} from './offering';
import type { Cleaning } from './state';

/** A cleaning before anybody is asked to do it. */
export function newCleaning(command: Creation, { now, property }: Scene): Cleaning {
  const checkout = command.type === 'createForCheckout' ? command.checkout : undefined;
  const planned = command.type === 'create' ? command : undefined;
  const scheduledStart = command.type === 'create' ? command.start : command.checkout.checkoutAt;
  const { guests = null, pet = false, baby = false } = checkout ?? planned ?? {};
  const day = localDay(scheduledStart, property.timeZone);
  const nextArrival = checkout?.nextArrival ?? null;
  const guestsEstimated = guests === null && (property.kind === 'rental' || checkout !== undefined);
  return {
    id: command.cleaningId,
    organisationId: property.organisationId,
    propertyId: command.propertyId,
    origin: checkout ? 'checkout' : planned?.series ? 'series' : 'one_off',
    status: 'pending',
    version: 1,
    createdAt: now,
    scheduledStart,
    day,
    durationMin: planned?.durationMin ?? property.durationMin,
    movedFrom: null,
    checkoutDay: checkout?.checkoutDay ?? null,
    checkoutAt: checkout?.checkoutAt ?? null,
    windowEnd: windowEndOf(day, nextArrival, property.timeZone),
    nextArrival,
    nextGuests: checkout?.nextGuests ?? null,
    stayStartDay: checkout?.stayStartDay ?? null,
    reservationCode: checkout?.reservationCode ?? null,
    seriesId: planned?.series?.id ?? null,
    seriesDay: planned?.series?.day ?? null,
    seriesOffer: planned?.series !== undefined,
    guests: guests ?? (guestsEstimated ? property.maxGuests : 0),
    guestsEstimated,
    pet,
    baby,
    note: planned?.note ?? '',
    extraTasks: [],
    setByHand: planned?.durationMin && planned.durationMin !== property.durationMin ? ['duration'] : [],
    cleanerId: null,
    selfAssigned: false,
    declinedBy: [],
    seenAt: null,
    remindAt: null,
    answerBy: null,
    proposedStart: null,
    proposalNote: '',
    proposedAt: null,
    proposedFrom: null,
    alarmsRung: [],
    dueAt: null,
    cancelReason: null,
    checkInAt: null,
    checkInLat: null,
    checkInLng: null,
    checkInDistanceM: null,
    checkInPlace: null,
    checkInReceivedAt: null,
    finishedAt: null,
    finishReceivedAt: null,
    conditionScore: null,
    incomplete: false,
  };
}

type Standing = NonNullable<CommandOf<'create'>['series']>['standing'];

function staffSeriesDate(change: Change, cleanerId: string, standing: Standing): void {
  const { scene, cleaning } = change;
  if (scene.isOff(cleanerId, cleaning.day)) {
    change.set({ seriesOffer: false });
    const backupId = nextBackup(change);
    return backupId ? giveTo(change, backupId, false) : askForCleaner(change);
  }
  if (!standing) return giveTo(change, cleanerId, cleanerId === scene.actorId);
  change.set({ cleanerId, selfAssigned: standing === 'own' });
  awaitAnswer(change);
  change.record('joined_series');
  if (standing !== 'offered') agree(change);
}

export function create(change: Change, command: Creation): Verdict {
  if (change.scene.property.archivedAt) return 'archived';
  change.record('created');
  const { cleanerId, series }: Partial<CommandOf<'create'>> = command.type === 'create' ? command : {};
  if (cleanerId && series) staffSeriesDate(change, cleanerId, series.standing);
  else if (cleanerId) giveTo(change, cleanerId, cleanerId === change.scene.actorId);
  else if (cleanerId === null) leaveUnassigned(change);
  else if (!offerAutomatically(change)) askForCleaner(change);
}
