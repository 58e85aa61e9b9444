import { z } from 'zod';

import { id, instant } from '../shapes';
import { usualSupply } from '../supplies/shapes';
import { noticeKind } from './kinds';

/** One thing that a notice is about: a job, a supply, a calendar. Facts only; the reader's side words them. */
const subjectShape = z
  .object({
    propertyId: id,
    propertyName: z.string(),
    timeZone: z.string(),
    cleaningId: id,
    seriesId: id,
    start: instant,
    previousStart: instant,
    proposedStart: instant,
    supply: z.object({ usual: usualSupply.nullable(), name: z.string() }),
    /** The name of a calendar or a town. */
    label: z.string(),
    /** Somebody's own words: a reason, a note or a message. */
    note: z.string(),
    threadId: id,
  })
  .partial();
export type Subject = z.infer<typeof subjectShape>;

/** A row of the inbox, and the socket event `notice`. What one action does to many jobs is one notice. */
export const noticeShape = z.object({
  id,
  kind: noticeKind,
  createdAt: instant,
  read: z.boolean(),
  organisationId: id.nullable(),
  organisationName: z.string().nullable(),
  /** The membership or user that it speaks of. */
  personId: id.nullable(),
  /** Null once their account is deleted. */
  personName: z.string().nullable(),
  /** How many subjects it has. A series counts as one. */
  count: z.number(),
  /** The first few, earliest first. */
  subjects: z.array(subjectShape),
});
export type Notice = z.infer<typeof noticeShape>;

export const NOTICE_EVENT = 'notice';
