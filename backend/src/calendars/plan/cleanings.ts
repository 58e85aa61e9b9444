// One cleaning a checkout day, which lives while any booking supports it.

import { allows, type Command } from '@/contract/cleanings/commands';
import { groupBy } from '@/contract/lists';

import type { Booking } from '../../database/schema/calendars';
import { checkoutsOf, type SupportedCheckout } from './checkouts';
import { type CheckoutCleaning, needsCleaning, type Setting, type Stored, supportedDays } from './state';

interface Draft {
  checkouts: Map<string, SupportedCheckout>;
  /** The cleaning that each checkout day has so far. */
  cleaningOn: Map<string, string>;
  commands: Command[];
}

/** Cleanings whose day is still a checkout follow its time, window and guests. Those gone by are left in peace. */
function keepSupported(draft: Draft, live: CheckoutCleaning[], today: string): void {
  for (const cleaning of live) {
    const checkout = draft.checkouts.get(cleaning.checkoutDay)?.checkout;
    if (!checkout) continue;
    draft.cleaningOn.set(cleaning.checkoutDay, cleaning.id);
    if (cleaning.day >= today && allows(cleaning, 'followCheckout'))
      draft.commands.push({ type: 'followCheckout', cleaningId: cleaning.id, checkout });
  }
}

/** A cleaning that has lost all support moves with its stay, merges into the new day's, or is cancelled. */
function moveOrCancel(draft: Draft, forsaken: CheckoutCleaning[], bookings: Booking[]): void {
  const staysOf = groupBy(bookings.filter(needsCleaning), ({ cleaningId }) => cleaningId);
  for (const { id: cleaningId } of forsaken) {
    const newDays = (staysOf.get(cleaningId) ?? []).map(({ checkOut }) => checkOut).sort();
    const freeDay = newDays.find((day) => !draft.cleaningOn.has(day));
    const checkout = freeDay && draft.checkouts.get(freeDay)?.checkout;
    if (checkout) {
      draft.cleaningOn.set(checkout.checkoutDay, cleaningId);
      draft.commands.push({ type: 'followCheckout', cleaningId, checkout });
    } else {
      draft.commands.push({
        type: 'cancel',
        cleaningId,
        reason: newDays.length > 0 ? 'merged' : 'stay_gone',
      });
    }
  }
}

/** What an organiser cancelled stays cancelled for the same guests. Other guests get a cleaning of their own. */
function keepCalledOff(draft: Draft, calledOff: CheckoutCleaning[]): void {
  for (const { id, checkoutDay } of calledOff) {
    const supported = draft.checkouts.get(checkoutDay);
    if (!supported || draft.cleaningOn.has(checkoutDay)) continue;
    const isTurnover = ({ checkOut }: Booking): boolean => checkOut !== checkoutDay;
    if (!supported.supporters.some((booking) => booking.cleaningId === id || isTurnover(booking))) continue;
    draft.cleaningOn.set(checkoutDay, id);
    draft.commands.push({ type: 'followCheckout', cleaningId: id, checkout: supported.checkout });
  }
}

/** A checkout from today on that has no cleaning gets its day's or its stay's cancelled one back, or a new one. */
function reviveOrCreate(draft: Draft, cancelled: CheckoutCleaning[], setting: Setting): void {
  const onDay = groupBy(cancelled, ({ checkoutDay }) => checkoutDay);
  const spare = new Set(
    cancelled.filter((each) => !draft.checkouts.has(each.checkoutDay)).map(({ id }) => id),
  );
  for (const [day, { checkout, supporters }] of draft.checkouts) {
    if (day < setting.today || draft.cleaningOn.has(day)) continue;
    const ofDay = onDay.get(day)?.map(({ id }) => id) ?? [];
    const ofStays = supporters.flatMap(({ cleaningId }) => cleaningId ?? []);
    const former = ofStays.find((id) => ofDay.includes(id) || spare.has(id)) ?? ofDay.at(-1);
    const cleaningId = former ?? setting.newId();
    spare.delete(cleaningId);
    draft.cleaningOn.set(day, cleaningId);
    draft.commands.push(
      former
        ? { type: 'revive', cleaningId, checkout }
        : { type: 'createForCheckout', cleaningId, propertyId: setting.property.id, checkout },
    );
  }
}

/** A booking that supports no cleaning remembers its last, in case it comes back. */
function pointed(booking: Booking, cleaningOn: Draft['cleaningOn']): Booking {
  if (!supportedDays(booking).includes(booking.checkOut)) return booking;
  return { ...booking, cleaningId: cleaningOn.get(booking.checkOut) ?? null };
}

export function planCleanings(
  stored: Stored,
  bookings: Booking[],
  setting: Setting,
): { commands: Command[]; bookings: Booking[] } {
  const checkouts = checkoutsOf(bookings, setting.property);
  const draft: Draft = { checkouts, cleaningOn: new Map(), commands: [] };
  const supportedBefore = new Set(stored.bookings.flatMap(supportedDays));
  const live = stored.cleanings.filter(({ status }) => status !== 'cancelled');
  // A cleaning that has started or is done stays where it is.
  const forsaken = live.filter(
    (each) =>
      allows(each, 'cancel') && supportedBefore.has(each.checkoutDay) && !checkouts.has(each.checkoutDay),
  );
  const calledOff = stored.cleanings.filter(({ cancelReason }) => cancelReason === 'organiser');
  const lapsed = stored.cleanings.filter(({ cancelReason }) => cancelReason && cancelReason !== 'organiser');

  keepSupported(draft, live, setting.today);
  moveOrCancel(draft, forsaken, bookings);
  keepCalledOff(draft, calledOff);
  reviveOrCreate(draft, lapsed, setting);
  return {
    commands: draft.commands,
    bookings: bookings.map((booking) => pointed(booking, draft.cleaningOn)),
  };
}
