import * as calls from '@/contract/calls';

import { readHook, writeHook } from './query';

export const useCleaning = readHook(calls.getCleaning, { offline: true });
export const useCandidates = readHook(calls.listCandidates);
export const useCreateCleaning = writeHook(calls.createCleaning);
export const useEditCleaning = writeHook(calls.editCleaning);
export const useRescheduleCleaning = writeHook(calls.rescheduleCleaning);
export const useChangeCleaner = writeHook(calls.changeCleaner);
export const useAssignCleanings = writeHook(calls.assignCleanings);
export const useDecideProposal = writeHook(calls.decideProposal);
export const useCancelCleaning = writeHook(calls.cancelCleaning);
export const useRestoreCleaning = writeHook(calls.restoreCleaning);

export const useJobOffer = readHook(calls.getJobOffer, { offline: true });
export const useMarkOfferSeen = writeHook(calls.markOfferSeen);
export const useAnswerOffer = writeHook(calls.answerOffer);
export const useAcceptOffers = writeHook(calls.acceptOffers);
