import * as calls from '@/contract/calendars/calls';
import { MINUTE } from '@/contract/time';

import { readHook, writeHook } from './query';

/** A poll that finds nothing new sends no event, yet it moves the time of the last sync on. */
export const useCalendars = readHook(calls.listCalendars, { refetchInterval: 5 * MINUTE });
export const useCalendarMonth = readHook(calls.getCalendarMonth);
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
