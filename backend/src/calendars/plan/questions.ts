// Where the calendars cannot tell, the organiser is asked.

import { daysBetween } from '@/contract/time';

import type { Booking, QuestionRow } from '../../database/schema/calendars';
import { sortedByDay } from './sorted';
import { type Calendars, type CheckoutCleaning, hasGuests, needsCleaning, supportedDays } from './state';

export type Question = Pick<QuestionRow, 'kind' | 'sourceId' | 'bookingId' | 'day'>;

const DAYS_TO_ASK_AFTER_LEAVING = 7;

/** For each property. Later ones wait their turn. */
export const MAX_OPEN_QUESTIONS = 20;

function about(booking: Booking, kind: Question['kind'], day: string): Question {
  return { kind, day, sourceId: booking.sourceId, bookingId: booking.id };
}

function aboutTurnovers(bookings: Booking[], today: string): Question[] {
  const checkouts = new Set(bookings.filter(needsCleaning).map(({ checkOut }) => checkOut));
  const arrivals = new Set(bookings.filter(hasGuests).map(({ checkIn }) => checkIn));
  return bookings
    .filter(({ state }) => state === 'listed')
    .flatMap((booking) =>
      booking.turnovers.flatMap(({ day, verdict }) => {
        if (day < today || checkouts.has(day)) return [];
        if (verdict === 'possible') return about(booking, 'hiddenCheckout', day);
        // Guests who arrive by another calendar are plainly new ones.
        return verdict === 'likely' && !arrivals.has(day) ? about(booking, 'sameGuests', day) : [];
      }),
    );
}

function aboutStaysCutShort(bookings: Booking[], cleanings: CheckoutCleaning[], today: string): Question[] {
  const begun = cleanings.filter(({ status }) => status === 'in_progress' || status === 'done');
  /** Whether the place is cleaned that day anyway, or another booking says that guests are still in it. */
  const isSeenTo = (day: string): boolean =>
    bookings.some(
      (other) =>
        supportedDays(other).includes(day) ||
        (hasGuests(other) && other.checkIn < day && other.checkOut > day),
    );
  const days = new Set(bookings.flatMap(({ cutShortOn }) => cutShortOn ?? []));
  return [...days]
    .filter((day) => daysBetween(day, today) <= DAYS_TO_ASK_AFTER_LEAVING && !isSeenTo(day))
    .flatMap((day) => {
      // The same stay may be in two calendars, and one question is enough.
      const stay = bookings.find(({ cutShortOn }) => cutShortOn === day);
      return stay && !begun.some(({ id }) => id === stay.cleaningId) ? about(stay, 'leftEarly', day) : [];
    });
}

export function openQuestions(
  { sources, bookings }: Calendars,
  cleanings: CheckoutCleaning[],
  today: string,
): Question[] {
  const empty = sources.filter(({ emptiness }) => emptiness === 'asked');
  const all = [
    ...empty.map(({ id }): Question => ({
      kind: 'emptyCalendar',
      sourceId: id,
      bookingId: null,
      day: today,
    })),
    ...aboutStaysCutShort(bookings, cleanings, today),
    ...aboutTurnovers(bookings, today),
  ];
  return sortedByDay(all, ({ day }) => day).slice(0, MAX_OPEN_QUESTIONS);
}
