import * as calls from '@/contract/calls';

import { readHook, writeHook } from './query';

export const useCalendars = readHook(calls.listCalendars);
export const useCalendarMonth = readHook(calls.getCalendarMonth, { keepPrevious: true });
export const useAddCalendar = writeHook(calls.addCalendar, { inline: true });
export const useReplaceCalendarLink = writeHook(calls.replaceCalendarLink, { inline: true });
/** Asked afresh at each tap, like a write, since its count goes into a confirmation. */
export const usePreviewCalendarRemoval = writeHook(calls.previewCalendarRemoval);
export const useRemoveCalendar = writeHook(calls.removeCalendar);
export const useSyncCalendar = writeHook(calls.syncCalendar);
export const useSyncProperty = writeHook(calls.syncProperty);
export const useSyncOrganisation = writeHook(calls.syncOrganisation);
export const useUpdateCalendarEntry = writeHook(calls.updateCalendarEntry, { inline: true });
export const useAnswerCalendarQuestion = writeHook(calls.answerCalendarQuestion);
