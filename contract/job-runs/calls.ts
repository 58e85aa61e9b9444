import { z } from 'zod';

import { defineCall } from '../call';
import { mediaShape, mediaStep } from '../media/shapes';
import { ofCleaning } from '../params';
import { id, nothing, position } from '../shapes';
import { actionResultShape, actionShape, MAX_ACTIONS_AT_ONCE } from './actions';
import { jobProgressShape, jobShape, revision } from './shapes';

export const getJob = defineCall({
  method: 'GET',
  path: '/jobs/:cleaningId',
  summary: 'Read a job with its checklist and all that has been recorded, as its cleaner',
  params: ofCleaning,
  response: jobShape,
  topics: ['cleanings', 'properties', 'checklists', 'supplies', 'entry-codes'],
});

export const listJobsAhead = defineCall({
  method: 'GET',
  path: '/jobs/ahead',
  summary: 'Read one’s jobs in progress and those of the next seven days, to keep for use without signal',
  response: z.array(jobShape),
  topics: getJob.topics,
});

export const measureJobDistance = defineCall({
  // A POST, so that the position stays out of addresses and their logs.
  method: 'POST',
  path: '/jobs/:cleaningId/distance',
  summary: 'Read how far a position is from the job’s property. Nothing is stored',
  params: ofCleaning,
  body: position,
  response: z.object({ metres: z.number() }),
  topics: [],
});

export const recordJobActions = defineCall({
  method: 'POST',
  path: '/jobs/:cleaningId/actions',
  summary: 'Check in, tick, score, restock, report issues and finish, in order. Each action counts once',
  params: ofCleaning,
  body: z.object({ actions: z.array(actionShape).min(1).max(MAX_ACTIONS_AT_ONCE) }),
  response: z.object({ results: z.array(actionResultShape), revision }),
  topics: ['cleanings'],
});

export const uploadJobMedia = defineCall({
  method: 'POST',
  path: '/jobs/:cleaningId/media/:mediaId',
  summary: 'Upload a photo or a video under an id made by the phone. A repeat answers with the first',
  multipart: true,
  params: ofCleaning.extend({ mediaId: id }),
  query: z
    .object({ step: mediaStep, taskId: id.optional() })
    .refine(({ step, taskId }) => (step === 'task') === (taskId !== undefined)),
  response: z.object({ media: mediaShape, late: actionResultShape.shape.late, revision }),
  topics: [],
});

export const getJobProgress = defineCall({
  method: 'GET',
  path: '/cleanings/:cleaningId/progress',
  summary: 'Read what the cleaner has recorded so far, and work that arrived late, as an organiser',
  params: ofCleaning,
  response: jobProgressShape,
  topics: ['cleanings', 'job-progress'],
});

export const closeJob = defineCall({
  method: 'POST',
  path: '/cleanings/:cleaningId/close',
  summary: 'Close an abandoned job as done but incomplete',
  params: ofCleaning,
  response: nothing,
  topics: ['cleanings', 'reports'],
});

export const resolveIssue = defineCall({
  method: 'PUT',
  path: '/cleanings/:cleaningId/issues/:issueId',
  summary: 'Mark an issue resolved, or open again',
  params: ofCleaning.extend({ issueId: id }),
  body: z.object({ resolved: z.boolean() }),
  response: nothing,
  topics: ['cleanings', 'reports'],
});
