import { z } from 'zod';

import { id, nothing, refusalShape } from '../shapes';
import { messageInput, messageShape } from './shapes';

/** A socket event that the app sends, and the backend acknowledges. */
export interface ChatEvent {
  name: string;
  payload: z.ZodType;
  answer: z.ZodType;
}

export const acknowledgementShape = z.union([
  z.object({ status: z.int(), refusal: refusalShape }),
  z.object({ answer: z.unknown() }),
]);

/** Has this connection hear a thread's messages. */
export const joinEvent = {
  name: 'join',
  payload: z.object({ threadId: id }),
  answer: nothing,
} satisfies ChatEvent;

/** Sends a message. Those who have joined its thread hear the answer, as an event of the same name. */
export const messageEvent = {
  name: 'message',
  payload: messageInput,
  answer: messageShape,
} satisfies ChatEvent;

/** Shows interest in a request. Its organisers hear the answer, as an event of the same name. */
export const replyEvent = {
  name: 'reply',
  payload: z.object({ requestId: id }),
  answer: z.object({ requestId: id, threadId: id }),
} satisfies ChatEvent;
