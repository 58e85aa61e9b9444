import * as calls from '@/contract/calls';

import { requireOrganiserAt } from '../access/rights';
import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { transact } from '../platform/transaction';
import { loadProperty, organisedProperty } from '../properties/load';
import { changeSeries, createSeries, endSeries } from './changes';
import { describeSeries, organisedDate, seriesAt } from './load';
import { keepSeriesAhead } from './planning';

export const seriesCapability: Capability = {
  routes: [
    route(calls.createSeries, async ({ ctx, viewer, params: { propertyId }, body }) => {
      const organiser = requireOrganiserAt(viewer, await loadProperty(ctx, propertyId));
      return transact(ctx, (tx) => createSeries(tx, organiser, propertyId, body));
    }),
    route(calls.listSeries, async ({ ctx, viewer, params }) => {
      const { id } = await organisedProperty(ctx, viewer, params.propertyId);
      return { series: await seriesAt(ctx, id) };
    }),
    route(calls.getSeries, async ({ ctx, viewer, params }) => {
      const { date } = await organisedDate(ctx, viewer, params.cleaningId);
      return describeSeries(ctx, date);
    }),
    route(calls.changeSeries, async ({ ctx, viewer, params, body }) => {
      const { date, organiser } = await organisedDate(ctx, viewer, params.cleaningId);
      return transact(ctx, (tx) => changeSeries(tx, organiser, date, body));
    }),
    route(calls.endSeries, async ({ ctx, viewer, params }) => {
      const { date, organiser } = await organisedDate(ctx, viewer, params.cleaningId);
      return transact(ctx, (tx) => endSeries(tx, organiser, date));
    }),
  ],
  sweeps: [keepSeriesAhead],
};
