import { z } from 'zod';

import { cleaningDetailShape } from '../cleanings/shapes';
import { checkInPlace } from '../cleanings/state';
import { jobProgressShape } from '../job-runs/shapes';
import { instant, position } from '../shapes';
import { restockShape } from '../supplies/shapes';

/** All that was recorded of a finished cleaning. */
export const reportShape = jobProgressShape.extend({
  ...cleaningDetailShape.pick({ cleaner: true, stayStartDay: true, checkoutDay: true, reservationCode: true })
    .shape,
  organisationName: z.string(),
  propertyName: z.string(),
  address: z.string(),
  checkIn: z.object({ at: instant, place: checkInPlace, distanceM: z.number().nullable() }),
  finishedAt: instant,
  /** These two are set only for what was recorded without signal: when it reached the server. */
  checkInReceivedAt: instant.nullable(),
  finishReceivedAt: instant.nullable(),
  restocks: z.array(restockShape),
  /** How many photos and videos were taken before the finish and have yet to arrive. */
  awaitedMedia: z.int(),
  /** The check-in's position, for an owner whose property still has only its town's. */
  adoptablePosition: position.nullable(),
});
export type Report = z.infer<typeof reportShape>;

export const listedReportShape = reportShape
  .pick({
    id: true,
    timeZone: true,
    cleaner: true,
    checkIn: true,
    finishedAt: true,
    score: true,
    incomplete: true,
  })
  .extend({ mediaCount: z.int(), openIssues: z.int() });
export type ListedReport = z.infer<typeof listedReportShape>;

/** A page that needs nothing else to be printed. `fileName` has no extension. */
export const printableShape = z.object({ fileName: z.string(), html: z.string() });
export type Printable = z.infer<typeof printableShape>;
