import { z } from 'zod';

import { defineCall } from '../call';
import { ofOrganisation, ofProperty } from '../params';
import { day, id, nothing } from '../shapes';
import { calendarLinkForm } from './link';
import {
  calendarFindingsShape,
  calendarMonthShape,
  calendarQuestionShape,
  calendarShape,
  entryChangesShape,
  month,
} from './shapes';

const ofCalendar = z.object({ calendarId: id });

const SYNCED = ['calendars', 'cleanings', 'properties'] as const;

export const listCalendars = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/calendars',
  summary: 'List a property’s calendars, and the questions that they have raised',
  params: ofProperty,
  response: z.object({
    calendars: z.array(calendarShape),
    questions: z.array(calendarQuestionShape),
    today: day,
    /** Whether the caller may add, replace and remove calendars. */
    canEdit: z.boolean(),
  }),
  topics: ['calendars'],
});

export const getCalendarMonth = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/calendar-month',
  summary: 'Read a month of stays, blocks and cleanings',
  params: ofProperty,
  query: z.object({ month }),
  response: calendarMonthShape,
  topics: ['calendars', 'cleanings'],
});

export const addCalendar = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/calendars',
  summary: 'Add an iCal link and import it. A link that gives no calendar is refused',
  slow: true,
  params: ofProperty,
  body: calendarLinkForm,
  response: calendarFindingsShape,
  topics: SYNCED,
});

export const replaceCalendarLink = defineCall({
  method: 'PUT',
  path: '/calendars/:calendarId/link',
  summary: 'Replace an iCal link, keeping the cleanings of the stays that the new one has too',
  slow: true,
  params: ofCalendar,
  body: calendarLinkForm,
  response: calendarFindingsShape,
  topics: SYNCED,
});

export const previewCalendarRemoval = defineCall({
  method: 'GET',
  path: '/calendars/:calendarId/removal',
  summary: 'Count the cleanings that removing a calendar would cancel',
  params: ofCalendar,
  response: z.object({ cancelled: z.int() }),
  topics: [],
});

export const removeCalendar = defineCall({
  method: 'DELETE',
  path: '/calendars/:calendarId',
  summary: 'Remove a calendar, and cancel the future cleanings that only it supports',
  params: ofCalendar,
  response: z.object({ cancelled: z.int() }),
  topics: SYNCED,
});

export const syncCalendar = defineCall({
  method: 'POST',
  path: '/calendars/:calendarId/sync',
  summary: 'Sync one calendar now. A slow one finishes in the background',
  slow: true,
  params: ofCalendar,
  response: nothing,
  topics: SYNCED,
});

export const syncProperty = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/sync',
  summary: 'Sync a property’s calendars now. Slow ones finish in the background',
  slow: true,
  params: ofProperty,
  response: nothing,
  topics: SYNCED,
});

export const syncOrganisation = defineCall({
  method: 'POST',
  path: '/organisations/:organisationId/sync',
  summary: 'Sync the calendars of all the caller’s properties: the stalest now, the rest in the background',
  slow: true,
  params: ofOrganisation,
  response: nothing,
  topics: SYNCED,
});

export const updateCalendarEntry = defineCall({
  method: 'PATCH',
  path: '/bookings/:bookingId',
  summary: 'Set an entry’s guests, pet or baby, or whether it needs a cleaning. Sync keeps these',
  params: z.object({ bookingId: id }),
  body: entryChangesShape,
  response: nothing,
  topics: SYNCED,
});

export const answerCalendarQuestion = defineCall({
  method: 'POST',
  path: '/calendar-questions/:questionId/answer',
  summary: 'Say whether the cleanings that a question is about are needed',
  params: z.object({ questionId: id }),
  body: z.object({ needsCleaning: z.boolean() }),
  response: nothing,
  topics: SYNCED,
});
