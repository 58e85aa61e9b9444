import { z } from 'zod';

import { defineCall } from '../call';
import { id, language } from '../shapes';
import { listedReportShape, printableShape, reportShape } from './shapes';

const params = z.object({ cleaningId: id });

export const listReports = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/reports',
  summary: 'List a page of a property’s reports, newest first',
  params: z.object({ propertyId: id }),
  query: z.object({ cursor: id.optional() }),
  response: z.object({ reports: z.array(listedReportShape), next: id.nullable() }),
  topics: ['reports', 'team'],
});

export const getReport = defineCall({
  method: 'GET',
  path: '/reports/:cleaningId',
  summary: 'Read the report of a finished cleaning',
  params,
  response: reportShape,
  topics: ['reports', 'team'],
});

export const exportReport = defineCall({
  method: 'GET',
  path: '/reports/:cleaningId/printable',
  summary: 'Read a report as one HTML page with its photos embedded, for the app to print as a PDF',
  slow: true,
  params,
  query: z.object({ language }),
  response: printableShape,
  topics: [],
});
