import * as calls from '@/contract/schedules/calls';
import type { CleaningsPage } from '@/contract/schedules/shapes';

import { queryClient } from './cache';
import { keyOf, pagedHook, readHook, writeHook } from './query';

const paging = { items: (page: CleaningsPage) => page.cleanings, next: (page: CleaningsPage) => page.next };

export const useSchedule = pagedHook(calls.listSchedule, paging);
export const useDayCounts = readHook(calls.countScheduleDays);
export const useAttention = readHook(calls.getAttention, { offline: true });
export const useConcerns = readHook(calls.listConcerns);
export const useUnstaffed = pagedHook(calls.listUnstaffed, paging);
export const useSetUp = readHook(calls.getSetUp, { offline: true });

export const useAgenda = readHook(calls.getAgenda, { offline: true });
export const useMyJobs = pagedHook(calls.listMyJobs, { ...paging, offline: true });
export const useMyHours = readHook(calls.listMyHours, { offline: true });
export const useDaysOff = readHook(calls.getDaysOff, { offline: true });
/** The write is not over until the days have been read again, so that a tapped day never flickers back. */
export const useSetDaysOff = writeHook(calls.setDaysOff, {
  onSuccess: () => queryClient.invalidateQueries({ queryKey: keyOf(calls.getDaysOff) }),
});
