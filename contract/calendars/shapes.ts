import { z } from 'zod';

import { clockTime, day, id, instant } from '../shapes';

export const FEED_LIMITS = { megabytes: 5, events: 20_000, seconds: 20, redirects: 5 } as const;

export const SOURCE_KINDS = ['ical', 'pms'] as const;

/** Why a link gives no calendar. */
const LINK_ERRORS = [
  'gone',
  'denied',
  'busy',
  'down',
  'unreachable',
  'timedOut',
  'privateAddress',
  'tooManyRedirects',
  'tooLarge',
  'tooManyEvents',
  'notCalendar',
  'damaged',
] as const;
export type LinkError = (typeof LINK_ERRORS)[number];

/** Why the last sync of a calendar failed. The last two are management software's. */
export const SYNC_ERRORS = [...LINK_ERRORS, 'suddenlyEmpty', 'keyRefused', 'listingGone'] as const;
export type SyncError = (typeof SYNC_ERRORS)[number];

/** An iCal feed, or a listing in management software. */
export const calendarShape = z.object({
  id,
  kind: z.enum(SOURCE_KINDS),
  /** The platform, or else the host name of the link. */
  name: z.string(),
  /** Enough of the link to tell two apart. For owners only. */
  linkHint: z.string().nullable(),
  lastSyncAt: instant.nullable(),
  lastError: z.enum(SYNC_ERRORS).nullable(),
  /** These two count what has not ended yet. */
  stays: z.int(),
  blocks: z.int(),
  /** Events whose dates make no sense. */
  unreadable: z.int(),
});
export type Calendar = z.infer<typeof calendarShape>;

/** What a new link turned out to hold, and what that did to the cleanings. */
export const calendarFindingsShape = z.object({
  calendar: calendarShape,
  created: z.int(),
  cancelled: z.int(),
});
export type CalendarFindings = z.infer<typeof calendarFindingsShape>;

export const QUESTION_KINDS = ['sameGuests', 'hiddenCheckout', 'leftEarly', 'emptyCalendar'] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

/** Something that a calendar cannot tell. Each kind comes down to whether there is cleaning to do. */
export const calendarQuestionShape = z.object({
  id,
  kind: z.enum(QUESTION_KINDS),
  calendarName: z.string(),
  day,
});
export type CalendarQuestion = z.infer<typeof calendarQuestionShape>;

const calendarEntryShape = z.object({
  id,
  calendarId: id,
  /** An echo is a Booking.com range that repeats the stays of other calendars. */
  kind: z.enum(['stay', 'block', 'tentative', 'echo']),
  checkIn: day,
  checkOut: day,
  checkInTime: clockTime,
  checkOutTime: clockTime,
  reservationCode: z.string().nullable(),
  guests: z.int(),
  guestsEstimated: z.boolean(),
  pet: z.boolean(),
  baby: z.boolean(),
  needsCleaning: z.boolean(),
  /** Its cleaning, unless that is cancelled. */
  cleaningId: id.nullable(),
});
export type CalendarEntry = z.infer<typeof calendarEntryShape>;

export const MAX_ENTRY_GUESTS = 99;

export const entryChangesShape = z
  .object({
    guests: z.int().min(1).max(MAX_ENTRY_GUESTS),
    pet: z.boolean(),
    baby: z.boolean(),
    needsCleaning: z.boolean(),
  })
  .partial();
export type EntryChanges = z.infer<typeof entryChangesShape>;

/** `2027-03`. */
export const month = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);

export const calendarMonthShape = z.object({
  entries: z.array(calendarEntryShape),
  cleanings: z.array(z.object({ id, day, time: clockTime })),
});
export type CalendarMonth = z.infer<typeof calendarMonthShape>;
