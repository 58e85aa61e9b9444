import { z } from 'zod';

import { dueTaskShape } from '../checklists/shapes';
import { DURATION_STEP, propertyKind } from '../properties/shapes';
import { recurrenceShape } from '../series/recurrence';
import { clockTime, day, id, instant, text } from '../shapes';
import { colleagueShape } from '../teams/shapes';
import { historyDetails, historyKind } from './history';
import { cancelReason, cleaningOrigin, cleaningStatus, extraTaskShape } from './state';

/** How many cleanings one bulk action takes. */
export const MAX_AT_ONCE = 500;

export const version = z.int().min(1);

/** A day and a time on the property's clock. */
export const localTimeInput = z.object({
  day: day.refine((given) => given >= '2000' && given < '2100', 'cleanings.badYear'),
  time: clockTime,
});
export type LocalTime = z.infer<typeof localTimeInput>;

/** In minutes. */
export const LONGEST_CLEANING = 24 * 60;
export const cleaningDuration = z.int().min(DURATION_STEP).max(LONGEST_CLEANING);

export const rescheduleInput = localTimeInput.extend({ durationMin: cleaningDuration });

export const detailsInput = z.object({
  guests: z.int().min(0).max(999),
  pet: z.boolean(),
  baby: z.boolean(),
  note: text(2_000),
});

export const extraTaskInput = extraTaskShape.omit({ id: true });

export const newCleaningInput = localTimeInput.extend({
  ...detailsInput.partial().shape,
  durationMin: cleaningDuration.optional(),
  /** Left out: the property's default cleaner. */
  cleanerId: id.nullable().optional(),
});

/** The words that go with a proposal, a refusal or a rejection. */
export const remarkInput = z.object({ note: text(500).default('') });

export const proposalInput = localTimeInput.extend(remarkInput.shape);

export const answerShape = z.discriminatedUnion('answer', [
  z.object({ answer: z.literal('accept'), version }),
  z.object({ answer: z.literal('withdraw'), version }),
  proposalInput.extend({ answer: z.literal('propose'), version }),
  remarkInput.extend({ answer: z.literal('decline'), version }),
]);
export type Answer = z.infer<typeof answerShape>;

export const seenOffersShape = z
  .array(z.object({ cleaningId: id, version }))
  .min(1)
  .max(MAX_AT_ONCE);
export type SeenOffers = z.infer<typeof seenOffersShape>;

/** `skipped` counts those that had changed or started meanwhile, and were left alone. */
export const bulkResultShape = z.object({ done: z.int(), skipped: z.int() });
export type BulkResult = z.infer<typeof bulkResultShape>;

/** A cleaning as every card and list shows it. */
export const cleaningSummaryShape = z.object({
  id,
  version,
  status: cleaningStatus,
  origin: cleaningOrigin,
  organisation: z.object({ id, name: z.string() }),
  property: z.object({
    id,
    kind: propertyKind,
    name: z.string(),
    clientName: z.string(),
    town: z.string(),
    timeZone: z.string(),
  }),
  day,
  scheduledStart: instant,
  durationMin: z.int(),
  movedFrom: instant.nullable(),
  checkoutAt: instant.nullable(),
  windowEnd: instant,
  nextArrival: instant.nullable(),
  /** The next guests arrive on the day of the cleaning. */
  sameDay: z.boolean(),
  guests: z.int(),
  guestsEstimated: z.boolean(),
  pet: z.boolean(),
  baby: z.boolean(),
  cleaner: colleagueShape.nullable(),
  /** It is in the cleaner's own organisation. */
  ownClient: z.boolean(),
  /** Null unless an answer is awaited. */
  answerBy: instant.nullable(),
  proposedStart: instant.nullable(),
  proposalNote: z.string(),
  seriesId: id.nullable(),
  seriesDay: day.nullable(),
  seriesOffer: z.boolean(),
  recurrence: recurrenceShape.nullable(),
  checkInAt: instant.nullable(),
  finishedAt: instant.nullable(),
  incomplete: z.boolean(),
});
export type CleaningSummary = z.infer<typeof cleaningSummaryShape>;

const busyTimeShape = z.object({ scheduledStart: instant, durationMin: z.int() });

const particularsShape = cleaningSummaryShape.extend({
  street: z.string(),
  nextGuests: z.int().nullable(),
  note: z.string(),
  extraTasks: z.array(extraTaskShape),
  cancelReason: cancelReason.nullable(),
});
export type CleaningParticulars = z.infer<typeof particularsShape>;

/** A job as its cleaner sees it before starting. */
export const jobOfferShape = particularsShape.extend({
  bedrooms: z.int(),
  bathrooms: z.int(),
  cleanerNotes: z.string(),
  /** The tasks that would be due if it started as things stand. */
  tasks: z.array(dueTaskShape),
  seen: z.boolean(),
  /** The proposal that was turned down, while the job waits to be confirmed again. */
  rejection: z.object({ start: instant, note: z.string() }).nullable(),
  /** The cleaner's other jobs and days off around this one. */
  otherJobs: z.array(busyTimeShape.extend({ propertyName: z.string().nullable() })),
  daysOff: z.array(day),
  /** The other dates of a series on offer that overlap another of the cleaner's jobs. */
  laterClashes: z.array(day),
});
export type JobOffer = z.infer<typeof jobOfferShape>;

const historyEntryShape = z.object({
  sequence: z.int(),
  at: instant,
  kind: historyKind,
  actor: colleagueShape.nullable(),
  cleaner: colleagueShape.nullable(),
  details: historyDetails,
});
export type HistoryEntry = z.infer<typeof historyEntryShape>;

/** A cleaning as its organisers see it. */
export const cleaningDetailShape = particularsShape.extend({
  stayStartDay: day.nullable(),
  checkoutDay: day.nullable(),
  reservationCode: z.string().nullable(),
  cleanerPhone: z.string().nullable(),
  cleanerCompletedCount: z.int(),
  conditionScore: z.int().nullable(),
  /** The reader's own membership, with which they can take the job themselves. */
  readerId: id,
  /** Oldest first. */
  history: z.array(historyEntryShape),
});
export type CleaningDetail = z.infer<typeof cleaningDetailShape>;

/** Somebody who could be given some cleanings. It says when they are busy, and never for whom. */
export const candidateShape = colleagueShape.extend({
  name: z.string(),
  isReader: z.boolean(),
  /** Their place at the property. */
  place: z.enum(['default', 'backup']).nullable(),
  completedCount: z.int(),
  declined: z.boolean(),
  daysOff: z.array(day),
  busy: z.array(busyTimeShape),
});
export type Candidate = z.infer<typeof candidateShape>;
