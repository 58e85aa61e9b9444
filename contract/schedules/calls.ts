import { z } from 'zod';

import { defineCall } from '../call';
import { ofOrganisation } from '../params';
import { nothing } from '../shapes';
import { concernGroupShape, concernKind, concernShape } from './attention';
import {
  agendaShape,
  askedDay,
  cleaningsPageShape,
  clientHoursShape,
  cursorQuery,
  dayCountsShape,
  daysOffShape,
  scheduleQuery,
  setUpShape,
} from './shapes';

const readsOrganisation = { method: 'GET', params: ofOrganisation } as const;

/** A card names its property, its organisation and its cleaner. */
const CARD_TOPICS = ['cleanings', 'properties', 'organisations', 'team'] as const;
const CONCERN_TOPICS = ['cleanings', 'properties', 'calendars', 'supplies', 'reports'] as const;

export const listSchedule = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/schedule',
  summary: 'List a page of the cleanings on some days, by time and property',
  query: scheduleQuery.extend(cursorQuery.shape),
  response: cleaningsPageShape,
  topics: CARD_TOPICS,
});

export const countScheduleDays = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/schedule/days',
  summary: 'Count the cleanings on each of some days',
  query: scheduleQuery,
  response: dayCountsShape,
  topics: CARD_TOPICS,
});

export const getAttention = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/attention',
  summary: 'Count what needs the organiser, kind by kind, most urgent first',
  response: z.object({ groups: z.array(concernGroupShape) }),
  topics: CONCERN_TOPICS,
});

export const listConcerns = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/attention/concerns',
  summary: 'List the 200 most urgent things of one kind that need the organiser',
  query: z.object({ kind: concernKind }),
  response: z.object({ concerns: z.array(concernShape) }),
  topics: CONCERN_TOPICS,
});

export const listUnstaffed = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/attention/unstaffed',
  summary: 'List a page of the cleanings that need a cleaner, or whose cleaner has not answered in time',
  query: cursorQuery.extend({ kind: z.enum(['unassigned', 'unanswered']) }),
  response: cleaningsPageShape,
  topics: CARD_TOPICS,
});

export const getSetUp = defineCall({
  ...readsOrganisation,
  path: '/organisations/:organisationId/set-up',
  summary: 'Read how far an owner has come with the first steps',
  response: setUpShape,
  topics: ['cleanings', 'properties', 'calendars', 'team'],
});

export const getAgenda = defineCall({
  method: 'GET',
  path: '/my/agenda',
  summary: 'Read a cleaner’s jobs of the next two weeks and their waiting offers, across all organisations',
  response: agendaShape,
  topics: CARD_TOPICS,
});

export const listMyJobs = defineCall({
  method: 'GET',
  path: '/my/jobs',
  summary: 'List a page of a cleaner’s coming jobs, earliest first, or past ones, latest first',
  query: cursorQuery.extend({ when: z.enum(['coming', 'past']) }),
  response: cleaningsPageShape,
  topics: CARD_TOPICS,
});

export const listMyHours = defineCall({
  method: 'GET',
  path: '/my/hours',
  summary: 'Sum a cleaner’s finished jobs of the last two years by month and client',
  response: z.object({ hours: z.array(clientHoursShape) }),
  topics: CARD_TOPICS,
});

export const getDaysOff = defineCall({
  method: 'GET',
  path: '/my/days-off',
  summary: 'Read a cleaner’s coming days off, and the jobs that fall on them',
  response: daysOffShape,
  topics: ['cleanings'],
});

export const setDaysOff = defineCall({
  method: 'PUT',
  path: '/my/days-off',
  summary: 'Take days off, or give them up. Jobs on those days stay until they are handed back',
  body: z.object({ days: z.array(askedDay).min(1).max(366), off: z.boolean() }),
  response: nothing,
  topics: ['cleanings'],
});
