import { z } from 'zod';

import { id, position, refusalShape } from '../shapes';
import { MAX_SUPPLIES } from '../supplies/shapes';
import { DAY } from '../time';
import { conditionScore, issueInput, restockedShape, sealedChecklistShape } from './shapes';

export const MAX_ACTIONS_AT_ONCE = 200;
export const MAX_AGE = 3650 * DAY;

/** One thing that a cleaner did. Each states an outcome and not a change, so doing it twice changes nothing. */
const workShape = z.discriminatedUnion('type', [
  z.object({ type: z.literal('checkIn'), position: position.nullable(), checklist: sealedChecklistShape }),
  z.object({ type: z.literal('undoCheckIn') }),
  z.object({ type: z.literal('tick'), taskId: id, done: z.boolean() }),
  z.object({ type: z.literal('score'), score: conditionScore }),
  z.object({ type: z.literal('restock'), restocks: z.array(restockedShape).max(MAX_SUPPLIES) }),
  z.object({ type: z.literal('issue'), ...issueInput.shape, mediaId: id.nullable() }),
  z.object({
    type: z.literal('finish'),
    score: conditionScore,
    /** Photos and videos that were taken by then and are still on their way. */
    awaitedMediaIds: z.array(id),
  }),
  /** The phone showed its own copy of the entry code. */
  z.object({ type: z.literal('viewCode') }),
]);
export type Work = z.infer<typeof workShape>;
export type WorkOf<Type extends Work['type']> = Extract<Work, { type: Type }>;

export const actionShape = z.object({
  /** Made by the phone, and the same on every retry. */
  id,
  work: workShape,
  /** How long ago it was done. The server dates it from its own clock, and never trusts the phone's. */
  ageMs: z.int().min(0).max(MAX_AGE),
  /** The phone had no signal at the time. */
  offline: z.boolean(),
});
export type Action = z.infer<typeof actionShape>;

export const actionResultShape = z.object({
  id,
  /** The job could no longer take it, so it was kept as an addendum. */
  late: z.boolean(),
  refusal: refusalShape.nullable(),
});
export type ActionResult = z.infer<typeof actionResultShape>;
