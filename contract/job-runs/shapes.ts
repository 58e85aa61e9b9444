import { z } from 'zod';

import { dueTaskShape } from '../checklists/shapes';
import { cleaningSummaryShape, jobOfferShape } from '../cleanings/shapes';
import { checkInPlace } from '../cleanings/state';
import { mediaShape } from '../media/shapes';
import { id, instant, text } from '../shapes';
import { restockableShape, restockShape, supplyAmount } from '../supplies/shapes';
import { colleagueShape } from '../teams/shapes';

export const BEST_SCORE = 5;

/** Of the place as the cleaner found it. */
export const conditionScore = z.int().min(1).max(BEST_SCORE);

/** `oneOff`: added for this cleaning alone. */
const jobTaskShape = dueTaskShape.extend({ oneOff: z.boolean() });
export type JobTask = z.infer<typeof jobTaskShape>;

/** The seal proves that the server made this list, so a check-in without signal can fix the list that it saw. */
export const sealedChecklistShape = z.object({ tasks: z.array(jobTaskShape), seal: z.string() });
export type SealedChecklist = z.infer<typeof sealedChecklistShape>;

export const restockedShape = z.object({ supplyId: id, quantity: supplyAmount });

export const issueKind = z.enum(['low', 'broken']);
export type IssueKind = z.infer<typeof issueKind>;

export const issueInput = z.object({ kind: issueKind, note: text(500).min(1) });

const issueShape = z.object({
  id,
  kind: issueKind,
  note: z.string(),
  mediaId: id.nullable(),
  reportedAt: instant,
  resolved: z.boolean(),
});
export type Issue = z.infer<typeof issueShape>;

/** What has been recorded so far. */
const recordShape = cleaningSummaryShape
  .pick({ id: true, status: true, finishedAt: true, incomplete: true })
  .extend({
    /** `place` is null only on the phone, until the server has measured it. */
    checkIn: z
      .object({ at: instant, place: checkInPlace.nullable(), distanceM: z.number().nullable() })
      .nullable(),
    doneTaskIds: z.array(id),
    score: conditionScore.nullable(),
    issues: z.array(issueShape),
    media: z.array(mediaShape),
  });
export type JobRecord = z.infer<typeof recordShape>;

/** Rises with all that the server receives for a job, so that a slow reply cannot replace a newer one. */
export const revision = z.int();

const directionsShape = z.object({ ios: z.string(), android: z.string(), web: z.string() });
export type Directions = z.infer<typeof directionsShape>;

/** All that a phone needs to run a job without signal, except the entry code. */
export const jobShape = cleaningSummaryShape.extend({
  ...jobOfferShape.pick({
    street: true,
    nextGuests: true,
    note: true,
    cleanerNotes: true,
    extraTasks: true,
    cancelReason: true,
  }).shape,
  ...recordShape.shape,
  revision,
  /** Links that each platform's map app opens. */
  directions: directionsShape,
  /** Whom to call. Null for somebody who works for themselves. */
  organiser: z.object({ name: z.string().nullable(), phone: z.string() }).nullable(),
  /** Null without a code. A change tells the phone that its copy is out of date. */
  entryCodeSetAt: instant.nullable(),
  checklist: sealedChecklistShape,
  supplies: z.array(restockableShape),
  restocks: z.array(restockedShape),
  /** Some of the reader's work arrived too late for the report. */
  hasAddendum: z.boolean(),
});
export type Job = z.infer<typeof jobShape>;

/** One person's work that arrived after the job was cancelled, reassigned or closed, or they were removed. */
const addendumShape = z.object({
  cleaner: colleagueShape,
  /** When the last of it arrived. */
  receivedAt: instant,
  checkInAt: instant.nullable(),
  finishedAt: instant.nullable(),
  score: conditionScore.nullable(),
  doneTasks: z.array(jobTaskShape),
  /** Noted only: stock is not reduced. */
  restocks: z.array(restockShape),
  issues: z.array(issueShape),
  media: z.array(mediaShape),
});
export type Addendum = z.infer<typeof addendumShape>;

/** A job as its organisers follow it. */
export const jobProgressShape = recordShape.extend({
  propertyId: id,
  timeZone: z.string(),
  tasks: z.array(jobTaskShape),
  addenda: z.array(addendumShape),
});
export type JobProgress = z.infer<typeof jobProgressShape>;
