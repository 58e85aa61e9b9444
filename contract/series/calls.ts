import { z } from 'zod';

import { defineCall } from '../call';
import { ofCleaning, ofProperty } from '../params';
import { day, id, nothing } from '../shapes';
import { seriesInput, seriesShape } from './shapes';

const atProperty = {
  path: '/properties/:propertyId/series',
  params: ofProperty,
  topics: ['cleanings'],
} as const;

const fromDate = {
  path: '/cleanings/:cleaningId/series',
  params: ofCleaning,
  topics: ['cleanings'],
} as const;

export const createSeries = defineCall({
  ...atProperty,
  method: 'POST',
  summary: 'Set up a recurring cleaning, and offer it once',
  body: seriesInput,
  response: z.object({ id, firstDay: day }),
});

export const listSeries = defineCall({
  ...atProperty,
  method: 'GET',
  summary: 'List the recurring cleanings of a property that have dates to come',
  response: z.object({ series: z.array(seriesShape) }),
});

export const getSeries = defineCall({
  ...fromDate,
  method: 'GET',
  summary: 'Read the series that a cleaning is a date of',
  response: seriesShape,
});

export const changeSeries = defineCall({
  ...fromDate,
  method: 'PUT',
  summary: 'Change this date of a series and all that follow',
  body: seriesInput,
  response: nothing,
});

export const endSeries = defineCall({
  ...fromDate,
  method: 'DELETE',
  summary: 'Cancel this date of a series and all that follow',
  response: nothing,
});
