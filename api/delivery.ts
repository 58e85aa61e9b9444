import * as calls from '@/contract/delivery/calls';

import { readHook, writeHook } from './query';

export const useOfferLink = readHook(calls.getOfferLink);
export const useLinkedOffer = readHook(calls.getLinkedOffer);
export const useAnswerLinkedOffer = writeHook(calls.answerLinkedOffer, { inline: true });
export const useAcceptLinkedOffers = writeHook(calls.acceptLinkedOffers);
