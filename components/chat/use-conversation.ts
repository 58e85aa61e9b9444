import { use, useEffect, useState } from 'react';

import { ask, ChatChannel, useMessages } from '@/api/chat';
import { joinEvent, messageEvent } from '@/contract/chat/events';
import type { Message } from '@/contract/chat/shapes';

import { type Outbox, useOutbox } from './use-outbox';

export interface Conversation extends Outbox {
  history: ReturnType<typeof useMessages>;
  /** Newest first, each once. */
  messages: Message[];
}

/**
 * A thread's messages: those heard over the socket, on top of those read over the API. The API is read
 * again after every reconnection, which brings in what was missed.
 */
export function useConversation(threadId: string): Conversation {
  const channel = use(ChatChannel);
  const history = useMessages({ params: { threadId }, query: {} });
  const [heard, setHeard] = useState<Message[]>([]);
  const outbox = useOutbox(threadId, (message) => setHeard((earlier) => [...earlier, message]));

  useEffect(() => {
    // Joining fails while disconnected, and is done again with each connection.
    const join = (): void => void Promise.allSettled([ask(channel, joinEvent, { threadId })]);
    const hear = (payload: unknown): void => {
      const message = messageEvent.answer.safeParse(payload).data;
      if (message?.threadId === threadId) setHeard((earlier) => [...earlier, message]);
    };
    const stops = [channel.on('connect', join), channel.on(messageEvent.name, hear)];
    join();
    return () => stops.forEach((stop) => stop());
  }, [channel, threadId]);

  const read = history.data ?? [];
  const newer = heard.filter(({ sequence }) => sequence > (read[0]?.sequence ?? 0));
  const byId = new Map([...newer, ...read].map((message) => [message.id, message]));
  return {
    ...outbox,
    history,
    messages: [...byId.values()].sort((a, b) => b.sequence - a.sequence),
    // A message can have arrived though its acknowledgement was lost.
    unsent: outbox.unsent.filter(({ id }) => !byId.has(id)),
  };
}
