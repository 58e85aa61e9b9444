import { z } from 'zod';

import { defineCall } from '../call';
import { ofOrganisation, ofProperty } from '../params';
import { id, text } from '../shapes';
import { listedPropertyShape } from './listed';
import { propertyShape } from './shapes';

export const getProperty = defineCall({
  method: 'GET',
  path: '/properties/:propertyId',
  summary: 'Read a property, with the caller’s role there',
  params: ofProperty,
  response: propertyShape,
  topics: ['properties'],
});

export const listPropertyNames = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/property-names',
  summary: 'Name every property in use that the caller organises, for pickers and filters',
  params: ofOrganisation,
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

export const listProperties = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/properties',
  summary: 'List the caller’s properties by name, each with its next cleaning, cleaner and calendar health',
  params: ofOrganisation,
  query: z.object({
    search: text(200).default(''),
    shelf: z.enum(['inUse', 'archived']).default('inUse'),
    cursor: id.optional(),
  }),
  response: z.object({ properties: z.array(listedPropertyShape), next: id.nullable() }),
  topics: ['properties', 'cleanings', 'calendars', 'team'],
});
