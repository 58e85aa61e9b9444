import { z } from 'zod';

import { cleaningStatus } from '../cleanings/state';
import { instant } from '../shapes';
import { colleagueShape } from '../teams/shapes';
import { propertyShape } from './shapes';

/** A property in the list. */
export const listedPropertyShape = propertyShape
  .pick({ id: true, kind: true, name: true, clientName: true, street: true, town: true, timeZone: true })
  .extend({
    defaultCleaner: colleagueShape.nullable(),
    nextCleaning: z
      .object({ scheduledStart: instant, status: cleaningStatus, cleaner: colleagueShape.nullable() })
      .nullable(),
    calendars: z.enum(['none', 'working', 'failing']),
  });
export type ListedProperty = z.infer<typeof listedPropertyShape>;
