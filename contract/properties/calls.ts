import { z } from 'zod';

import { defineCall } from '../call';
import { id } from '../shapes';
import { propertyShape } from './shapes';

export const getProperty = defineCall({
  method: 'GET',
  path: '/properties/:propertyId',
  summary: 'Read a property, with the caller’s role there',
  params: z.object({ propertyId: id }),
  response: propertyShape,
  topics: ['properties'],
});

export const listPropertyNames = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/property-names',
  summary: 'Name every property in use that the caller organises, for pickers and filters',
  params: z.object({ organisationId: id }),
  response: z.object({
    properties: z.array(
      z.object({
        id,
        name: z.string(),
        clientName: z.string(),
        town: z.string(),
        defaultCleanerId: id.nullable(),
      }),
    ),
  }),
  topics: ['properties'],
});
