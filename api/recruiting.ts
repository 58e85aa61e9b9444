import * as calls from '@/contract/recruiting/calls';

import { pagedHook, readHook, writeHook } from './query';

export const useCleanerProfile = readHook(calls.getCleanerProfile);
export const useSaveCleanerProfile = writeHook(calls.saveCleanerProfile);
export const useDistancesFromHome = readHook(calls.getDistancesFromHome, { offline: true });
export const useOpenings = readHook(calls.listOpenings);

/** Its items are whole pages, since each carries the total. */
export const useNearbyPages = pagedHook(calls.searchCleaners, {
  items: (page) => [page],
  next: ({ next }) => (next ? { from: next } : null),
});
export const useRecruitRequest = readHook(calls.getRecruitRequest);
export const useSendRecruitRequest = writeHook(calls.sendRecruitRequest, { inline: true });
export const useCloseRecruitRequest = writeHook(calls.closeRecruitRequest);
export const useReply = readHook(calls.getReply);
export const useHireCleaner = writeHook(calls.hireCleaner, { inline: true });
export const useDeclineReply = writeHook(calls.declineReply);
