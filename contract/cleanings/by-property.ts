// What follows for a cleaning when its property or the team changes.

import { atLocalTime, localClockTime, localDay } from '../time';
import type { Change, Verdict } from './change';
import type { CommandOf } from './commands';
import { askForCleaner, offerAutomatically } from './offering';

export function offerToDefault(change: Change): Verdict {
  const { cleaning, scene } = change;
  if (cleaning.cleanerId || change.dayHasPassed || !offerAutomatically(change)) return;
  if (cleaning.cleanerId !== scene.property.defaultCleanerId) change.set({ seriesOffer: false });
}

export function release(change: Change): Verdict {
  if (!change.cleaning.cleanerId) return;
  if (change.cleaning.status === 'cancelled') return change.set({ cleanerId: null, selfAssigned: false });
  change.record('unassigned');
  askForCleaner(change);
}

/** A corrected zone leaves every time as it read on the property's clock. */
function keepClockTimes(change: Change, formerTimeZone: string): void {
  const { timeZone } = change.scene.property;
  const rezone = (moment: Date): Date =>
    atLocalTime(localDay(moment, formerTimeZone), localClockTime(moment, formerTimeZone), timeZone);
  for (const field of ['checkoutAt', 'nextArrival', 'proposedStart', 'movedFrom'] as const) {
    const moment = change.cleaning[field];
    if (moment) change.set({ [field]: rezone(moment) });
  }
  change.setStart(rezone(change.cleaning.scheduledStart));
}

export function followProperty(change: Change, { formerTimeZone }: CommandOf<'followProperty'>): Verdict {
  const { cleaning, scene } = change;
  const { timeZone, maxGuests, durationMin } = scene.property;
  if (timeZone !== formerTimeZone) keepClockTimes(change, formerTimeZone);
  if (cleaning.guestsEstimated) change.set({ guests: maxGuests });
  const hasOwnDuration = cleaning.origin === 'series' || change.isHandSet('duration');
  if (hasOwnDuration || cleaning.durationMin === durationMin) return;
  change.set({ durationMin });
  if (cleaning.status === 'cancelled') return;
  change.record('edited');
  change.tellCleaner('edited');
}
