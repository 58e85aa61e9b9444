import { z } from 'zod';

import { defineCall } from '../call';
import { ofProperty, ofThread } from '../params';
import { id, listPlace, nothing } from '../shapes';
import {
  nearbyShape,
  openingShape,
  profileInput,
  profileShape,
  radiusKm,
  replyShape,
  requestInput,
  requestShape,
} from './shapes';

export const getCleanerProfile = defineCall({
  method: 'GET',
  path: '/cleaner-profile',
  summary: 'Read the caller’s cleaner profile, if they have made one',
  response: z.object({ profile: profileShape.nullable() }),
  topics: ['recruiting'],
});

export const saveCleanerProfile = defineCall({
  method: 'PUT',
  path: '/cleaner-profile',
  summary: 'Save the caller’s cleaner profile. The home is stored rounded to about a kilometre',
  body: profileInput,
  response: nothing,
  topics: ['recruiting'],
});

export const uploadProfilePhoto = defineCall({
  method: 'POST',
  path: '/cleaner-profile/photo',
  summary: 'Replace the photo of the caller’s cleaner profile',
  multipart: true,
  response: nothing,
  topics: ['recruiting'],
});

export const removeProfilePhoto = defineCall({
  method: 'DELETE',
  path: '/cleaner-profile/photo',
  summary: 'Remove the photo of the caller’s cleaner profile',
  response: nothing,
  topics: ['recruiting'],
});

export const getDistancesFromHome = defineCall({
  method: 'GET',
  path: '/cleaner-profile/distances',
  summary: 'Measure the kilometres from the caller’s home to each property where a job awaits them',
  response: z.record(id, z.int()),
  topics: ['recruiting', 'cleanings'],
});

export const searchCleaners = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/nearby-cleaners',
  summary: 'List the cleaners within a radius whose own radius covers the property, nearest first',
  params: ofProperty,
  query: z.object({ radiusKm: z.coerce.number<number>().pipe(radiusKm), from: listPlace.default(0) }),
  response: nearbyShape,
  topics: ['team', 'properties'],
});

export const getRecruitRequest = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/recruit-request',
  summary: 'Read a property’s latest request, with the replies that still stand',
  params: ofProperty,
  response: z.object({ request: requestShape.nullable() }),
  topics: ['recruiting', 'team'],
});

export const sendRecruitRequest = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/recruit-request',
  summary: 'Send a request to every cleaner whom the search finds. A property has one open at a time',
  params: ofProperty,
  body: requestInput,
  slow: true,
  response: z.object({ id, reached: z.int() }),
  topics: ['recruiting'],
});

export const closeRecruitRequest = defineCall({
  method: 'POST',
  path: '/recruit-requests/:requestId/close',
  summary: 'Close a request, and decline those who are waiting',
  params: z.object({ requestId: id }),
  response: nothing,
  topics: ['recruiting', 'chat'],
});

export const listOpenings = defineCall({
  method: 'GET',
  path: '/openings',
  summary: 'List the open requests around the caller’s home, nearest first',
  response: z.object({ openings: z.array(openingShape) }),
  // Its notice is all that tells a cleaner's app of a new request.
  topics: ['recruiting', 'notices'],
});

export const getReply = defineCall({
  method: 'GET',
  path: '/threads/:threadId/reply',
  summary: 'Read the reply that started a thread, as an organiser',
  params: ofThread,
  response: replyShape,
  topics: ['recruiting', 'team'],
});

export const hireCleaner = defineCall({
  method: 'POST',
  path: '/threads/:threadId/reply/hire',
  summary: 'Add an interested cleaner to the team, fill the request and decline the others',
  params: ofThread,
  /** A default cleaner is offered the property's cleanings that need one. */
  body: z.object({ makeDefault: z.boolean().default(false) }),
  response: z.object({ membershipId: id }),
  topics: ['recruiting', 'chat', 'team', 'properties', 'cleanings'],
});

export const declineReply = defineCall({
  method: 'POST',
  path: '/threads/:threadId/reply/decline',
  summary: 'Decline an interested cleaner, which closes their thread',
  params: ofThread,
  response: nothing,
  topics: ['recruiting', 'chat'],
});
