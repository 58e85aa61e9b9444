import * as calls from '@/contract/cleanings/calls';
import type { CleaningDetail, CleaningSummary } from '@/contract/cleanings/shapes';

import { queryClient } from './cache';
import { keyOf, readHook, writeHook } from './query';

/** On a slow connection, the old time or status would otherwise stay on screen as if the save had failed. */
const showReply = {
  onSuccess: (changed: CleaningSummary) =>
    queryClient.setQueryData<CleaningDetail>(
      keyOf(calls.getCleaning, { params: { cleaningId: changed.id } }),
      (shown) => shown && { ...shown, ...changed },
    ),
};

export const useCleaning = readHook(calls.getCleaning, { offline: true });
export const useCandidates = readHook(calls.listCandidates);
export const useCreateCleaning = writeHook(calls.createCleaning);
export const useEditCleaning = writeHook(calls.editCleaning, showReply);
export const useRescheduleCleaning = writeHook(calls.rescheduleCleaning, showReply);
export const useChangeCleaner = writeHook(calls.changeCleaner);
export const useAssignCleanings = writeHook(calls.assignCleanings);
export const useDecideProposal = writeHook(calls.decideProposal, showReply);
export const useCancelCleaning = writeHook(calls.cancelCleaning, showReply);
export const useRestoreCleaning = writeHook(calls.restoreCleaning);

export const useJobOffer = readHook(calls.getJobOffer, { offline: true });
export const useMarkOfferSeen = writeHook(calls.markOfferSeen);
export const useAnswerOffer = writeHook(calls.answerOffer);
export const useAcceptOffers = writeHook(calls.acceptOffers);
