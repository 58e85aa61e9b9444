import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { z } from 'zod';

import * as calls from '@/contract/chat/calls';
import { acknowledgementShape, type ChatEvent, replyEvent } from '@/contract/chat/events';

import { refreshTopics } from './cache';
import { connection } from './client';
import { ApiError } from './errors';
import { pagedHook, readHook, writeHook } from './query';
import { live, type LiveChannel } from './socket';

/** What chat's events travel over. */
export const ChatChannel = createContext(live);

/** Sends an event, and resolves with its answer or fails as a call does. */
export async function ask<Event extends ChatEvent>(
  channel: LiveChannel,
  event: Event,
  payload: z.input<Event['payload']>,
): Promise<z.output<Event['answer']>> {
  const outcome = acknowledgementShape.parse(await channel.request(event.name, payload));
  if ('refusal' in outcome) throw new ApiError(outcome.status, outcome.refusal);
  return event.answer.parse(outcome.answer) as z.output<Event['answer']>;
}

export const useThreads = pagedHook(calls.listThreads, {
  items: ({ threads }) => threads,
  next: ({ next }) => (next ? { from: next } : null),
});
export const useMessages = pagedHook(calls.listMessages, {
  items: ({ messages }) => messages,
  next: ({ next }) => (next ? { before: next } : null),
});
export const useThread = readHook(calls.getThread);
export const useUnreadMessages = readHook(calls.countUnreadMessages);
export const useOpenTeamThread = writeHook(calls.openTeamThread);
export const useMarkThreadRead = writeHook(calls.markThreadRead, { inline: true });
export const useLeaveThread = writeHook(calls.leaveThread);

export function useShowInterest(requestId: string): UseMutationResult<{ threadId: string }, Error, void> {
  const channel = use(ChatChannel);
  return useMutation({
    mutationFn: () => ask(channel, replyEvent, { requestId }),
    onError: (error) => connection().onFailedWrite(error),
    onSettled: () => void refreshTopics(['recruiting']),
  });
}
