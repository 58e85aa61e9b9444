import { z } from 'zod';

/** The kinds of data that the app refreshes together. */
export const topicShape = z.enum([
  'account',
  'organisations',
  'team',
  'properties',
  'checklists',
  'calendars',
  'cleanings',
  'job-progress',
  'entry-codes',
  'supplies',
  'reports',
  'notices',
  'recruiting',
  'chat',
  'billing',
]);
export type Topic = z.infer<typeof topicShape>;

/** The socket event that says which topics should be read again. */
export const CHANGED_EVENT = 'changed';
export const changedEventShape = z.object({ topics: z.array(topicShape) });
