import { z } from 'zod';

import { id, instant } from '../shapes';
import { usualSupply } from '../supplies/shapes';
import { DAY } from '../time';

const atProperty = z.object({ id, propertyId: id, propertyName: z.string() });

/** One thing that needs an organiser. */
export const concernShape = z.discriminatedUnion('kind', [
  atProperty.extend({
    kind: z.enum(['late', 'unfinished', 'proposal', 'unassigned', 'unanswered']),
    start: instant,
    proposedStart: instant.nullable(),
    timeZone: z.string(),
    cleanerName: z.string().nullable(),
  }),
  atProperty.extend({ kind: z.enum(['calendarError', 'calendarQuestion']), calendarName: z.string() }),
  atProperty.extend({ kind: z.enum(['broken', 'low']), cleaningId: id, note: z.string() }),
  atProperty.extend({
    kind: z.enum(['supply']),
    usual: usualSupply.nullable(),
    name: z.string(),
    runsOutIn: z.int().nullable(),
  }),
]);
export type Concern = z.infer<typeof concernShape>;

export const concernKind = z.enum(concernShape.options.flatMap(({ shape }) => shape.kind.options));
export type ConcernKind = Concern['kind'];

/** All the concerns of one kind, by the most urgent of them. */
export const concernGroupShape = z.object({ first: concernShape, count: z.int() });
export type ConcernGroup = z.infer<typeof concernGroupShape>;

/** How many days each kind can wait, unless its cleaning comes sooner. */
const CAN_WAIT: Record<ConcernKind, number> = {
  late: 0,
  unfinished: 0,
  proposal: 1,
  calendarError: 2,
  calendarQuestion: 2,
  broken: 2,
  supply: 4,
  low: 5,
  unanswered: 6,
  unassigned: 6,
};

function deadlineOf(concern: Concern, now: Date): number {
  const starts = 'start' in concern ? [concern.start, concern.proposedStart ?? concern.start] : [];
  return Math.min(now.getTime() + CAN_WAIT[concern.kind] * DAY, ...starts.map(Date.parse));
}

export function mostUrgentFirst(groups: ConcernGroup[], now: Date): ConcernGroup[] {
  return [...groups].sort((one, other) => deadlineOf(one.first, now) - deadlineOf(other.first, now));
}
