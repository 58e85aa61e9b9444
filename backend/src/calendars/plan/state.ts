import type { Cleaning } from '@/contract/cleanings/state';
import { localDay, shiftDay } from '@/contract/time';

import type { Booking, QuestionRow, SourceRow, Turnover } from '../../database/schema/calendars';
import type { PropertyRow } from '../../database/schema/properties';

const DAYS_OF_HINDSIGHT = 35;

/** A property's calendars and what they hold. */
export interface Calendars {
  sources: SourceRow[];
  bookings: Booking[];
}

export interface CheckoutCleaning extends Pick<Cleaning, 'id' | 'status' | 'day' | 'cancelReason'> {
  checkoutDay: string;
}

export interface Stored extends Calendars {
  cleanings: CheckoutCleaning[];
  questions: QuestionRow[];
}

/** Where and when a plan is made. */
export interface Setting {
  property: PropertyRow;
  now: Date;
  /** At the property. */
  today: string;
  newId(): string;
}

/** Bookings and cleanings that ended before this day are history, and the planner does not see them. */
export function startOfHindsight(now: Date): string {
  return shiftDay(localDay(now, 'UTC'), -DAYS_OF_HINDSIGHT);
}

/** The organiser's word comes first. Without it, a stay needs a cleaning unless it only echoes another. */
export function needsCleaning({ state, cleaningByHand, kind, echo }: Booking): boolean {
  return state !== 'cancelled' && (cleaningByHand ?? (kind === 'stay' && !echo));
}

/** Whether guests come. A Booking.com range that the organiser wants no cleaning for is taken as a closure. */
export function hasGuests(booking: Booking): boolean {
  return (
    needsCleaning(booking) || (booking.state !== 'cancelled' && booking.kind === 'stay' && !booking.range)
  );
}

export function isCleaned({ verdict }: Turnover): boolean {
  return verdict === 'likely' || verdict === 'confirmed';
}

/** The days whose cleanings a booking supports, in order. */
export function supportedDays(booking: Booking): string[] {
  const turnovers = booking.turnovers.filter(isCleaned).map(({ day }) => day);
  return needsCleaning(booking) ? [...turnovers, booking.checkOut] : turnovers;
}
