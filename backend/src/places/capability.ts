import * as calls from '@/contract/calls';

import type { Capability } from '../platform/capability';
import { route } from '../platform/route';
import { suggestStreets } from './streets';
import { suggestTowns } from './towns';
import { whereaboutsOf } from './whereabouts';

export const placesCapability: Capability = {
  routes: [
    route(calls.suggestTowns, async ({ ctx, viewer, query }) => ({
      towns: await suggestTowns(query.search, viewer.language, await whereaboutsOf(ctx, viewer)),
    })),
    route(calls.suggestStreets, async ({ ctx, viewer, query: { search, ...around } }) => ({
      addresses: await suggestStreets(ctx, search, around, viewer.language),
    })),
    route(calls.listTimeZones, async () => ({ timeZones: Intl.supportedValuesOf('timeZone') })),
  ],
};
