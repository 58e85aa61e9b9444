import { z } from 'zod';

import { defineCall } from '../call';
import { id, nothing } from '../shapes';
import { stockEntryInput, supplyInput, supplyShape } from './shapes';

const property = z.object({ propertyId: id });
const supply = z.object({ supplyId: id });

export const listSupplies = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/supplies',
  summary: 'List a property’s supplies',
  params: property,
  response: z.array(supplyShape),
  topics: ['supplies'],
});

export const addSupply = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/supplies',
  summary: 'Add a supply',
  params: property,
  body: supplyInput,
  response: z.object({ id }),
  topics: ['supplies'],
});

export const editSupply = defineCall({
  method: 'PATCH',
  path: '/supplies/:supplyId',
  summary: 'Change a supply. A stock of null stops tracking it',
  params: supply,
  body: supplyInput.partial(),
  response: nothing,
  topics: ['supplies'],
});

export const enterStock = defineCall({
  method: 'POST',
  path: '/supplies/:supplyId/stock',
  summary: 'Record a purchase or a recount',
  params: supply,
  body: stockEntryInput,
  response: nothing,
  topics: ['supplies'],
});

export const removeSupply = defineCall({
  method: 'DELETE',
  path: '/supplies/:supplyId',
  summary: 'Remove a supply. Reports keep its restocks',
  params: supply,
  response: nothing,
  topics: ['supplies'],
});
