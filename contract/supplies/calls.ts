import { z } from 'zod';

import { defineCall } from '../call';
import { ofProperty } from '../params';
import { id, nothing } from '../shapes';
import { stockEntryInput, supplyInput, supplyShape } from './shapes';

const ofSupply = z.object({ supplyId: id });

export const listSupplies = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/supplies',
  summary: 'List a property’s supplies',
  params: ofProperty,
  response: z.array(supplyShape),
  topics: ['supplies'],
});

export const addSupply = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/supplies',
  summary: 'Add a supply',
  params: ofProperty,
  body: supplyInput,
  response: z.object({ id }),
  topics: ['supplies'],
});

export const editSupply = defineCall({
  method: 'PATCH',
  path: '/supplies/:supplyId',
  summary: 'Change a supply. A stock of null stops tracking it',
  params: ofSupply,
  body: supplyInput.partial(),
  response: nothing,
  topics: ['supplies'],
});

export const enterStock = defineCall({
  method: 'POST',
  path: '/supplies/:supplyId/stock',
  summary: 'Record a purchase or a recount',
  params: ofSupply,
  body: stockEntryInput,
  response: nothing,
  topics: ['supplies'],
});

export const removeSupply = defineCall({
  method: 'DELETE',
  path: '/supplies/:supplyId',
  summary: 'Remove a supply. Reports keep its restocks',
  params: ofSupply,
  response: nothing,
  topics: ['supplies'],
});
