import { z } from 'zod';

import { defineCall } from '../call';
import { position, text } from '../shapes';
import { MAX_SEARCH_LENGTH, streetAddressShape, townShape } from './shapes';

const search = text(MAX_SEARCH_LENGTH);

export const suggestTowns = defineCall({
  method: 'GET',
  path: '/places/towns',
  summary: 'Suggest towns from the bundled index, likeliest first',
  query: z.object({ search }),
  response: z.object({ towns: z.array(townShape) }),
  topics: [],
});

export const suggestStreets = defineCall({
  method: 'GET',
  path: '/places/streets',
  summary: 'Suggest street addresses around a town’s position, from those that the operator has imported',
  query: z.object({
    search,
    lat: z.coerce.number<number>().pipe(position.shape.lat),
    lng: z.coerce.number<number>().pipe(position.shape.lng),
  }),
  response: z.object({ addresses: z.array(streetAddressShape) }),
  topics: [],
});

export const listTimeZones = defineCall({
  method: 'GET',
  path: '/places/time-zones',
  summary: 'Name every time zone, which a phone cannot do for itself',
  response: z.object({ timeZones: z.array(z.string()) }),
  topics: [],
});
