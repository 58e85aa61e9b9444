import { z } from 'zod';

import { defineCall } from '../call';
import { ofCleaning, ofProperty } from '../params';
import { instant, nothing } from '../shapes';
import { codeLogEntryShape, codeLogKind, entryCodeInput } from './shapes';

export const getEntryCodeState = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/entry-code',
  summary: 'Read when the entry code was set, if there is one, and not the code itself',
  params: ofProperty,
  response: z.object({ setAt: instant.nullable() }),
  topics: ['entry-codes'],
});

export const setEntryCode = defineCall({
  method: 'PUT',
  path: '/properties/:propertyId/entry-code',
  summary: 'Set, change or remove the entry code',
  params: ofProperty,
  body: entryCodeInput,
  response: nothing,
  topics: ['entry-codes'],
});

// Reading a code is a POST: it writes to the log, and no cache may keep the reply.

export const revealEntryCode = defineCall({
  method: 'POST',
  path: '/properties/:propertyId/entry-code/views',
  summary: 'Read the entry code as an owner. The view is logged',
  params: ofProperty,
  response: z.object({ code: z.string().nullable() }),
  topics: ['entry-codes'],
});

export const readJobEntryCode = defineCall({
  method: 'POST',
  path: '/cleanings/:cleaningId/entry-code/views',
  summary: 'Read the entry code as the cleaner, on the day of the job. The read is logged',
  params: ofCleaning,
  body: z.object({ purpose: codeLogKind.extract(['view', 'offlineCopy']) }),
  response: z.object({
    code: z.string().nullable(),
    /** What is left of the job's day, so that a copy ends on time whatever the phone's clock says. */
    validForMs: z.number(),
  }),
  topics: [],
});

export const listCodeLog = defineCall({
  method: 'GET',
  path: '/properties/:propertyId/entry-code/views',
  summary: 'List who has seen or changed the entry code, newest first',
  params: ofProperty,
  query: z.object({ before: z.coerce.number().int().optional() }),
  response: z.object({ items: z.array(codeLogEntryShape), next: z.int().nullable() }),
  topics: ['entry-codes'],
});
