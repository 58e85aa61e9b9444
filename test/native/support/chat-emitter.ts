import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ApiError, UNREACHABLE } from '@/api/errors';
import type { LiveChannel } from '@/api/socket';
import { joinEvent, messageEvent, replyEvent } from '@/contract/chat/events';
import type { Message, MessageInput } from '@/contract/chat/shapes';
import { LOOPBACK } from '@/dev/loopback';

type Sender = Pick<Message, 'senderId' | 'senderName'>;

/** A stand-in for the socket: a local emitter that answers `join`, `message` and `reply` for one thread. */
export function chatEmitter(threadId: string, user: Sender) {
  const emitter = new EventEmitter();
  const stored = new Map<string, Message>();
  let state: 'away' | 'connected' | 'joined' = 'connected';

  function post(input: MessageInput, sender: Sender) {
    const message = stored.get(input.id) ?? {
      ...input,
      ...sender,
      sequence: stored.size + 1,
      sentAt: new Date().toISOString(),
    };
    stored.set(message.id, message);
    if (state === 'joined') emitter.emit(messageEvent.name, message);
    return message;
  }

  const answers = {
    join: (payload) => {
      if (joinEvent.payload.parse(payload).threadId === threadId) state = 'joined';
      return {};
    },
    message: (payload) => post(messageEvent.payload.parse(payload), user),
    reply: (payload) => ({ ...replyEvent.payload.parse(payload), threadId }),
  };

  const channel: LiveChannel = {
    on(event, listener) {
      emitter.on(event, listener);
      return () => void emitter.off(event, listener);
    },
    async request(event, payload) {
      if (state === 'away') throw new ApiError(UNREACHABLE);
      return { answer: answers[event](payload) };
    },
  };

  return {
    channel,
    texts: () => [...stored.values()].map(({ text }) => text),
    answer: (text: string) =>
      post({ id: randomUUID(), threadId, text }, { senderId: null, senderName: null }),
    disconnect: () => void (state = 'away'),
    reconnect() {
      state = 'connected';
      emitter.emit('connect');
    },
  };
}

/** Answers each of these paths with a fixed reply. */
export async function serveReplies(replies: Record<string, unknown>) {
  const server = createServer(({ url }, response) =>
    response.end(JSON.stringify(replies[url.split('?')[0]] ?? {})),
  );
  await once(server.listen(0, LOOPBACK), 'listening');
  return {
    address: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
