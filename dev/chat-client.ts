import { randomUUID } from 'node:crypto';

import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';

import { acknowledgementShape, type ChatEvent, messageEvent, replyEvent } from '@/contract/chat/events';
import type { Message } from '@/contract/chat/shapes';

import type { Person } from './api-client';

const ANSWER_WITHIN = 20_000;

/** What a phone says over its socket, for samples and tests. A refusal is thrown, with its status and code. */
interface ChatClient {
  say(threadId: string, text: string, id?: string): Promise<Message>;
  /** Resolves with the thread's id. */
  showInterest(requestId: string): Promise<string>;
}

export async function askOver<Event extends ChatEvent>(
  socket: Socket,
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<z.output<Event['answer']>> {
  const outcome = acknowledgementShape.parse(
    await socket.timeout(ANSWER_WITHIN).emitWithAck(event.name, payload),
  );
  if ('refusal' in outcome) throw Object.assign(new Error(), outcome.refusal, { status: outcome.status });
  return event.answer.parse(outcome.answer) as z.output<Event['answer']>;
}

export function chatClient({ url }: { url: string }, { token }: Person): ChatClient {
  function connected<Answer>(act: (socket: Socket) => Promise<Answer>): Promise<Answer> {
    const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
    return act(socket).finally(() => socket.disconnect());
  }
  return {
    say: (threadId, text, id = randomUUID()) =>
      connected((socket) => askOver(socket, messageEvent, { id, threadId, text })),
    showInterest: async (requestId) =>
      (await connected((socket) => askOver(socket, replyEvent, { requestId }))).threadId,
  };
}
