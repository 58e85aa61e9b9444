import { MINUTE } from '../time';
import type { Change, Verdict } from './change';
import type { Checkout, CommandOf } from './commands';
import { askForCleaner, giveTo, moveAndOffer, offerAutomatically } from './offering';
import type { Cleaning } from './state';
import { endOf, roundUp } from './timing';

/** Takes what the booking says, except where somebody has set it by hand. */
function adopt(change: Change, { guests, pet, baby, ...stay }: Checkout): void {
  const { checkoutDay, checkoutAt, nextArrival, nextGuests, stayStartDay, reservationCode } = stay;
  change.set({ checkoutDay, checkoutAt, nextArrival, nextGuests, stayStartDay, reservationCode });
  change.setStart(change.cleaning.scheduledStart);
  if (!change.isHandSet('guests')) {
    change.set({ guests: guests ?? change.scene.property.maxGuests, guestsEstimated: guests === null });
  }
  if (!change.isHandSet('pet')) change.set({ pet });
  if (!change.isHandSet('baby')) change.set({ baby });
}

function forgetChosenTime(change: Change): void {
  change.set({ setByHand: change.cleaning.setByHand.filter((field) => field !== 'time') });
}

function timeIsAgreed({ status, proposedFrom, setByHand }: Cleaning): boolean {
  return status === 'accepted' || proposedFrom === 'accepted' || setByHand.includes('time');
}

function checkoutMovesIt(before: Cleaning, { checkoutDay, checkoutAt }: Checkout): boolean {
  if (checkoutDay !== before.checkoutDay) return true;
  const start = before.scheduledStart.getTime();
  if (checkoutAt.getTime() === before.checkoutAt?.getTime() || checkoutAt.getTime() === start) return false;
  return checkoutAt.getTime() > start || (before.status === 'pending' && !timeIsAgreed(before));
}

function arrivalCutsIn(before: Cleaning, { nextArrival }: Checkout, now: Date): boolean {
  if (!nextArrival || (before.nextArrival && before.nextArrival <= nextArrival)) return false;
  return timeIsAgreed(before) && nextArrival < endOf(before) && now < endOf(before);
}

function moveToCheckout(change: Change, { checkoutAt }: Checkout): void {
  const { day, scheduledStart } = change.cleaning;
  // The guests now leave just when the cleaning had been put off to, so the cleaner has nothing new to answer.
  if (checkoutAt.getTime() === scheduledStart.getTime()) return;
  forgetChosenTime(change);
  change.record('moved', { start: checkoutAt.toISOString() });
  moveAndOffer(change, checkoutAt);
  if (!change.cleaning.cleanerId && change.cleaning.day !== day) offerAutomatically(change);
}

function makeWayForArrival(change: Change, { checkoutDay, checkoutAt }: Checkout): void {
  // Check-in opens only on the job's day, so a checkout day that is over gives way to now.
  const earliest = checkoutDay < change.today ? roundUp(change.scene.now, 15 * MINUTE) : checkoutAt;
  const start = earliest < change.cleaning.scheduledStart ? earliest : change.cleaning.scheduledStart;
  forgetChosenTime(change);
  change.record('new_arrival', { start: start.toISOString() });
  moveAndOffer(change, start, 'movedForArrival');
  change.tell('organisers', 'arrivalConflict');
}

export function followCheckout(change: Change, { checkout }: CommandOf<'followCheckout'>): Verdict {
  const before = { ...change.cleaning };
  adopt(change, checkout);
  const { guests, pet, baby } = change.cleaning;
  if (before.status === 'cancelled') {
    if (checkoutMovesIt(before, checkout)) change.setStart(checkout.checkoutAt);
  } else if (checkoutMovesIt(before, checkout)) {
    moveToCheckout(change, checkout);
  } else if (arrivalCutsIn(before, checkout, change.scene.now)) {
    makeWayForArrival(change, checkout);
  } else if (guests !== before.guests || pet !== before.pet || baby !== before.baby) {
    change.record('edited');
    change.tellCleaner('edited');
  }
}

/** Brings a cancelled cleaning back, as a new offer. */
export function reopen(change: Change, { byItsCleaner }: { byItsCleaner: boolean }): void {
  const { cleanerId, day } = change.cleaning;
  change.set({ cancelReason: null, cleanerId: null });
  change.record('restored');
  if (cleanerId && (byItsCleaner || !change.scene.isOff(cleanerId, day)))
    giveTo(change, cleanerId, byItsCleaner);
  else if (!offerAutomatically(change)) askForCleaner(change);
}

export function revive(change: Change, { checkout }: CommandOf<'revive'>): Verdict {
  const { cancelReason, cleanerId, selfAssigned } = change.cleaning;
  if (cancelReason === 'organiser') return 'cancelled';
  if (change.scene.property.archivedAt) return 'archived';
  adopt(change, checkout);
  forgetChosenTime(change);
  change.setStart(checkout.checkoutAt);
  reopen(change, { byItsCleaner: false });
  if (change.cleaning.cleanerId === cleanerId) change.set({ selfAssigned });
}
