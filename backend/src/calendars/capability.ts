import { eq } from 'drizzle-orm';

import * as calls from '@/contract/calls';
import { localDay } from '@/contract/time';

import {
  isOwner,
  requireOrganiser,
  requireOrganiserAt,
  requireOrganiserOf,
  requireOwner,
} from '../access/rights';
import { withinScope } from '../access/scopes';
import { calendarQuestions, calendarSources } from '../database/schema/calendars';
import type { Capability } from '../platform/capability';
import { handle } from '../platform/jobs';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { loadProperty, organisedProperty, ownedProperty } from '../properties/load';
import { answerQuestion, loadQuestion } from './answers';
import { queuePolls } from './due';
import { changeEntry, forgetOldEntries, locateEntry } from './entries';
import { tellOfFailures } from './failures';
import { pollHostJob } from './jobs';
import { importLink } from './links';
import { MAX_OPEN_QUESTIONS } from './plan/questions';
import { pollHost } from './polling';
import { findQuestions } from './questions';
import { loadSource, previewRemoval, removeSource } from './sources';
import { syncNow } from './sync-now';
import { listCalendars, loadMonth } from './views';

export const calendarsCapability: Capability = {
  routes: [
    route(calls.listCalendars, async ({ ctx, viewer, params: { propertyId } }) => {
      const property = await loadProperty(ctx, propertyId);
      const canEdit = isOwner(requireOrganiserAt(viewer, property));
      return {
        canEdit,
        today: localDay(ctx.clock.now(), property.timeZone),
        calendars: await listCalendars(ctx, property, { withLinkHints: canEdit }),
        questions: await findQuestions(ctx, eq(calendarQuestions.propertyId, propertyId), MAX_OPEN_QUESTIONS),
      };
    }),
    route(calls.getCalendarMonth, async ({ ctx, viewer, params, query }) =>
      loadMonth(ctx, await organisedProperty(ctx, viewer, params.propertyId), query.month),
    ),

    route(calls.addCalendar, async ({ ctx, viewer, params, body }) => {
      const property = await loadProperty(ctx, params.propertyId);
      const owner = requireOwner(viewer, property.organisationId);
      return importLink(ctx, property, body.link, { adderId: owner.id });
    }),
    route(calls.replaceCalendarLink, async ({ ctx, viewer, params, body }) => {
      const source = await loadSource(ctx, params.calendarId);
      return importLink(ctx, await ownedProperty(ctx, viewer, source.propertyId), body.link, {
        replaced: source,
      });
    }),
    route(calls.previewCalendarRemoval, async ({ ctx, viewer, params }) => {
      const source = await loadSource(ctx, params.calendarId);
      requireOwner(viewer, source.organisationId);
      return transact(ctx, (tx) => previewRemoval(tx, source));
    }),
    route(calls.removeCalendar, async ({ ctx, viewer, params }) => {
      const source = await loadSource(ctx, params.calendarId);
      const owner = requireOwner(viewer, source.organisationId);
      return transact(ctx, (tx) => removeSource(tx, source, owner.id));
    }),

    route(calls.syncCalendar, async ({ ctx, viewer, params }) => {
      requireOrganiserOf(viewer, await loadSource(ctx, params.calendarId));
      await syncNow(ctx, viewer, eq(calendarSources.id, params.calendarId));
    }),
    route(calls.syncProperty, async ({ ctx, viewer, params }) => {
      const { id } = await organisedProperty(ctx, viewer, params.propertyId);
      await syncNow(ctx, viewer, eq(calendarSources.propertyId, id));
    }),
    route(calls.syncOrganisation, async ({ ctx, viewer, params }) =>
      syncNow(ctx, viewer, withinScope(requireOrganiser(viewer, params.organisationId), calendarSources)),
    ),

    route(calls.updateCalendarEntry, async ({ ctx, viewer, params, body }) => {
      const entry = await locateEntry(ctx, params.bookingId);
      const organiser = requireOrganiserOf(viewer, entry);
      await transact(ctx, (tx) => changeEntry(tx, organiser, entry, body));
    }),
    route(calls.answerCalendarQuestion, async ({ ctx, viewer, params, body }) => {
      const question = await loadQuestion(ctx, params.questionId);
      const organiser = requireOrganiserOf(viewer, question);
      await transact(ctx, (tx) => answerQuestion(tx, organiser, question, body.needsCleaning));
    }),
  ],
  jobs: [handle(pollHostJob, pollHost)],
  sweeps: [forgetOldEntries, queuePolls, tellOfFailures],
};
