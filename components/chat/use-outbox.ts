import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { use } from 'react';

import { ask, ChatChannel } from '@/api/chat';
import { connection } from '@/api/client';
import { isUnreachable } from '@/api/errors';
import { messageEvent } from '@/contract/chat/events';
import type { Message, MessageInput } from '@/contract/chat/shapes';

export type UnsentMessage = MessageInput & { failed: boolean };

export interface Outbox {
  /** Newest first. */
  unsent: UnsentMessage[];
  /** Also retries one that failed. */
  send(message: MessageInput): void;
  discard(id: string): void;
}

/**
 * What the user has typed and the backend has not acknowledged. It outlasts the screen, but like all
 * messages is never written to the phone's disk: people type entry codes in chats.
 */
export function useOutbox(threadId: string, onSent: (message: Message) => void): Outbox {
  const channel = use(ChatChannel);
  const attempts = useQueryClient().getMutationCache();
  const mutationKey = [messageEvent.name, threadId];
  const { mutate } = useMutation({
    mutationKey,
    gcTime: Infinity,
    mutationFn: (message: MessageInput) => ask(channel, messageEvent, message),
    onSuccess: onSent,
    onError: (error) => isUnreachable(error) || connection().onFailedWrite(error),
  });
  const unsent = useMutationState({
    filters: {
      mutationKey,
      predicate: ({ state }) => state.status === 'pending' || state.status === 'error',
    },
    select: ({ state }) => ({ ...(state.variables as MessageInput), failed: state.status === 'error' }),
  });

  function discard(id: string): void {
    for (const attempt of attempts.findAll({ mutationKey, status: 'error' })) {
      if ((attempt.state.variables as MessageInput).id === id) attempts.remove(attempt);
    }
  }

  function send({ id, text }: MessageInput): void {
    discard(id);
    mutate({ id, threadId, text });
  }

  return { unsent: [...unsent].reverse(), send, discard };
}
