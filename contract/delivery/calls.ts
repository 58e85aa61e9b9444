import { z } from 'zod';

import { defineCall } from '../call';
import {
  answerShape,
  bulkResultShape,
  cleaningSummaryShape,
  jobOfferShape,
  seenOffersShape,
} from '../cleanings/shapes';
import { id, language, nothing } from '../shapes';

const link = z.object({ token: z.string() });
const byLink = { open: true, params: link, topics: ['cleanings'] } as const;
const oneByLink = { ...byLink, params: link.extend({ cleaningId: id }) } as const;

export const getOfferLink = defineCall({
  ...byLink,
  method: 'GET',
  path: '/offer-links/:token',
  summary: 'Read the offers of a message that still wait for an answer. An ended link is like an unknown one',
  response: z.object({ language: language.nullable(), offers: z.array(cleaningSummaryShape) }),
});

export const getLinkedOffer = defineCall({
  ...oneByLink,
  method: 'GET',
  path: '/offer-links/:token/offers/:cleaningId',
  summary: 'Read one offer of a message',
  response: jobOfferShape,
});

export const answerLinkedOffer = defineCall({
  ...oneByLink,
  method: 'POST',
  path: '/offer-links/:token/offers/:cleaningId/answer',
  summary: 'Accept or decline one offer of a message, or propose another time',
  body: answerShape,
  response: nothing,
});

export const acceptLinkedOffers = defineCall({
  ...byLink,
  method: 'POST',
  path: '/offer-links/:token/accept',
  summary: 'Accept several offers of a message',
  body: z.object({ offers: seenOffersShape }),
  response: bulkResultShape,
});
