import { z } from 'zod';

import { defineCall } from '../call';
import { ofOrganisation } from '../params';
import { invoiceShape, planShape } from './shapes';

export const getBilling = defineCall({
  method: 'GET',
  path: '/organisations/:organisationId/billing',
  summary: 'Read the plan and the invoices, newest first',
  params: ofOrganisation,
  response: z.object({ plan: planShape, invoices: z.array(invoiceShape) }),
  topics: ['billing', 'properties'],
});
