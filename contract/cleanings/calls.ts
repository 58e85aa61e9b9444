import { z } from 'zod';

import { defineCall } from '../call';
import { ofCleaning, ofProperty } from '../params';
import { id, nothing } from '../shapes';
import {
  answerShape,
  bulkResultShape,
  candidateShape,
  cleaningDetailShape,
  cleaningSummaryShape,
  detailsInput,
  extraTaskInput,
  jobOfferShape,
  MAX_AT_ONCE,
  newCleaningInput,
  remarkInput,
  rescheduleInput,
  seenOffersShape,
  version,
} from './shapes';

const cleaningIds = z.array(id).min(1).max(MAX_AT_ONCE);

const aboutOne = { params: ofCleaning, topics: ['cleanings'] } as const;
const changesOne = { ...aboutOne, response: cleaningSummaryShape } as const;

export const createCleaning = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/cleanings',
  summary: 'Add a one-off cleaning, and offer it',
  params: ofProperty,
  body: newCleaningInput,
  response: cleaningSummaryShape,
  topics: ['cleanings'],
});

export const getCleaning = defineCall({
  ...aboutOne,
  method: 'GET',
  path: '/cleanings/:cleaningId',
  summary: 'Read a cleaning with its history, as an organiser',
  response: cleaningDetailShape,
});

export const editCleaning = defineCall({
  ...changesOne,
  method: 'PATCH',
  path: '/cleanings/:cleaningId',
  summary: 'Change guests, pet, baby or the note, or add or remove a one-off task',
  body: detailsInput.extend({ addTask: extraTaskInput, removeTaskId: id }).partial(),
});

export const rescheduleCleaning = defineCall({
  ...changesOne,
  method: 'PUT',
  path: '/cleanings/:cleaningId/time',
  summary: 'Change the time, which is a new offer to the cleaner',
  body: rescheduleInput.partial({ durationMin: true }),
});

export const changeCleaner = defineCall({
  ...changesOne,
  method: 'PUT',
  path: '/cleanings/:cleaningId/cleaner',
  summary: 'Offer a cleaning that has not started to somebody else, to oneself or to nobody',
  body: z.object({ cleanerId: id.nullable(), version: version.optional() }),
});

export const decideProposal = defineCall({
  ...changesOne,
  method: 'POST',
  path: '/cleanings/:cleaningId/decision',
  summary: 'Approve or reject the proposed time',
  body: remarkInput.extend({ decision: z.enum(['approve', 'reject']), version }),
});

export const cancelCleaning = defineCall({
  ...changesOne,
  method: 'POST',
  path: '/cleanings/:cleaningId/cancel',
  summary: 'Cancel a cleaning. Sync does not bring it back',
});

export const restoreCleaning = defineCall({
  ...changesOne,
  method: 'POST',
  path: '/cleanings/:cleaningId/restore',
  summary: 'Bring back a cleaning that an organiser cancelled, as a new offer',
});

export const listCandidates = defineCall({
  method: 'POST',
  path: '/cleanings/candidates',
  summary: 'Read who could take these cleanings, and who is busy or off then',
  body: z.object({ cleaningIds }),
  response: z.array(candidateShape),
  topics: ['cleanings', 'team'],
});

export const assignCleanings = defineCall({
  method: 'POST',
  path: '/cleanings/assign',
  summary: 'Offer several cleanings to one cleaner, in one message',
  body: z.object({ cleaningIds, cleanerId: id.nullable() }),
  response: bulkResultShape,
  topics: ['cleanings'],
});

export const getJobOffer = defineCall({
  ...aboutOne,
  method: 'GET',
  path: '/offers/:cleaningId',
  summary: 'Read a job as its cleaner',
  response: jobOfferShape,
});

export const markOfferSeen = defineCall({
  ...aboutOne,
  method: 'POST',
  path: '/offers/:cleaningId/seen',
  summary: 'Note in the history that the cleaner has opened the offer',
  response: nothing,
});

export const answerOffer = defineCall({
  ...aboutOne,
  method: 'POST',
  path: '/offers/:cleaningId/answer',
  summary: 'Accept, decline or hand back a job, or propose another time or withdraw it',
  body: answerShape,
  response: nothing,
});

export const acceptOffers = defineCall({
  method: 'POST',
  path: '/offers/accept',
  summary: 'Accept several offers. Those that have changed since they were seen are skipped',
  body: z.object({ offers: seenOffersShape }),
  response: bulkResultShape,
  topics: ['cleanings'],
});
