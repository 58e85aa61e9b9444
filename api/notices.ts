import * as calls from '@/contract/notices/calls';

import { queryClient } from './cache';
import { keyOf, pagedHook, readHook, writeHook } from './query';

export const useNotices = pagedHook(calls.listNotices, {
  items: (page) => page.notices,
  next: ({ next }) => (next ? { before: next } : null),
  offline: true,
});
export const useUnreadNotices = readHook(calls.getUnreadNotices);
export const useMarkNoticesRead = writeHook(calls.markNoticesRead);
export const useNoticeSettings = readHook(calls.getNoticeSettings);
export const useUpdateNoticeSettings = writeHook(calls.updateNoticeSettings, {
  onSuccess: (settings) => queryClient.setQueryData(keyOf(calls.getNoticeSettings), settings),
});
