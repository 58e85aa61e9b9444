import { z } from 'zod';

import { cleaningStatus } from '../cleanings/state';
import { id, instant } from '../shapes';
import { teamMemberShape } from './shapes';

/** A member and their work, as far as it is at the reader's properties. */
export const memberDetailShape = teamMemberShape.extend({
  organisationId: id,
  isReader: z.boolean(),
  /** What the reader may do to them. */
  changeable: z.boolean(),
  removable: z.boolean(),
  comingCount: z.int(),
  /** The first of them. */
  comingJobs: z.array(
    z.object({
      id,
      propertyName: z.string(),
      timeZone: z.string(),
      scheduledStart: instant,
      status: cleaningStatus,
    }),
  ),
  /** Finished work, latest first. A month reads `2027-03`. */
  months: z.array(z.object({ month: z.string(), cleanings: z.int(), minutes: z.int() })),
});
export type MemberDetail = z.infer<typeof memberDetailShape>;
