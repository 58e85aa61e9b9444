import { z } from 'zod';

import { id, instant, text } from '../shapes';

const MAX_MESSAGE_LENGTH = 2_000;

/** The phone makes the id, so that a message sent twice is stored once. */
export const messageInput = z.object({ id, threadId: id, text: text(MAX_MESSAGE_LENGTH).min(1) });
export type MessageInput = z.infer<typeof messageInput>;

export const messageShape = z.object({
  id,
  threadId: id,
  /** Its place in the thread, from 1. Events may arrive in another order. */
  sequence: z.int(),
  /** Null, like the name, once the account is deleted. */
  senderId: id.nullable(),
  senderName: z.string().nullable(),
  text: z.string(),
  sentAt: instant,
});
export type Message = z.infer<typeof messageShape>;

/** A thread as one of its members sees it. */
export const threadShape = z.object({
  id,
  side: z.enum(['organiser', 'cleaner']),
  /** Of the other side: the cleaner or the organisation. Null for a deleted account. */
  name: z.string().nullable(),
  photoPath: z.string().nullable(),
  /** The request that it answers. `place` is the property to organisers, and only its town to the cleaner. */
  request: z.object({ place: z.string(), message: z.string() }).nullable(),
  /** The manager whose thread with a team's cleaner this is. */
  managerName: z.string().nullable(),
  /** Only an open thread takes messages. */
  state: z.enum(['open', 'left', 'closed']),
  unread: z.int(),
  lastText: z.string().nullable(),
  activeAt: instant,
});
export type Thread = z.infer<typeof threadShape>;
