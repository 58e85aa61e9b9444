import { z } from 'zod';

import { defineCall } from '../call';

export const getFile = defineCall({
  method: 'GET',
  path: '/files',
  summary: 'Download a photo or a video, or a range of its bytes, by a signed ticket from another reply',
  // Players and image views send no headers, so the address itself carries the right to read.
  open: true,
  query: z.object({ ticket: z.string(), signature: z.string() }),
  response: z.unknown(),
  topics: [],
});
