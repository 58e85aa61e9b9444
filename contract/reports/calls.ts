import { z } from 'zod';

import { defineCall } from '../call';
import { ofCleaning, ofProperty } from '../params';
import { id, language } from '../shapes';
import { listedReportShape, printableShape, reportShape } from './shapes';

export const listReports = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/reports',
  summary: 'List a page of a property’s reports, newest first',
  params: ofProperty,
  query: z.object({ cursor: id.optional() }),
  response: z.object({ reports: z.array(listedReportShape), next: id.nullable() }),
  topics: ['reports', 'team'],
});

export const getReport = defineCall({
  method: 'GET',
  path: '/reports/:cleaningId',
  summary: 'Read the report of a finished cleaning',
  params: ofCleaning,
  response: reportShape,
  topics: ['reports', 'team'],
});

export const exportReport = defineCall({
  method: 'GET',
  path: '/reports/:cleaningId/printable',
  summary: 'Read a report as one HTML page with its photos embedded, for the app to print as a PDF',
  slow: true,
  params: ofCleaning,
  query: z.object({ language }),
  response: printableShape,
  topics: [],
});
