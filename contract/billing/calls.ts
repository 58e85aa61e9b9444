import { z } from 'zod';

import { defineCall } from '../call';
import { id } from '../shapes';
import { invoiceShape, planShape } from './shapes';

export const getBilling = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/billing',
  summary: 'Read the plan and the invoices, newest first',
  params: z.object({ organisationId: id }),
  response: z.object({ plan: planShape, invoices: z.array(invoiceShape) }),
  topics: ['billing', 'properties'],
});
