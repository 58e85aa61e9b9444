import { io, type Socket } from 'socket.io-client';

import { CHANGED_EVENT, changedEventShape, topicShape } from '@/contract/topics';

import { refreshTopics } from './cache';
import { connection } from './client';
import { ApiError, UNREACHABLE } from './errors';

type Listener = (payload: unknown) => void;

/** Events to and from the backend. */
export interface LiveChannel {
  /** Returns the way to stop listening. The event `connect` comes with every new connection. */
  on(event: string, listener: Listener): () => void;
  /** Sends an event and resolves with the backend's acknowledgement. It fails at once while disconnected. */
  request(event: string, payload: unknown): Promise<unknown>;
}

const ACKNOWLEDGE_WITHIN = 10_000;
const LONGEST_BACKOFF = 15_000;
const PAUSE_AFTER_REFUSAL = 3_000;

const listeners = new Set<{ event: string; listener: Listener }>();
let socket: Socket | undefined;

/** The signed-in user's socket. Listeners stay through reconnections. */
export const live: LiveChannel = {
  on(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return () => void listeners.delete(entry);
  },
  async request(event, payload) {
    if (!socket?.connected) throw new ApiError(UNREACHABLE);
    return socket
      .timeout(ACKNOWLEDGE_WITHIN)
      .emitWithAck(event, payload)
      .catch(() => Promise.reject(new ApiError(UNREACHABLE)));
  },
};

function announce(event: string, payload?: unknown): void {
  for (const entry of [...listeners]) if (entry.event === event) entry.listener(payload);
}

/** Connects as the token's user, and stays connected until the returned function is called. */
export function openSocket(token: string): () => void {
  const backend = connection();
  const opened = io(backend.address, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: LONGEST_BACKOFF,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  opened.onAny(announce);
  opened.on(CHANGED_EVENT, (payload) => {
    // A newer backend may name a topic that this app does not know.
    refreshTopics(changedEventShape.safeParse(payload).data?.topics ?? topicShape.options);
  });
  opened.on('connect', () => {
    backend.onContact(true);
    refreshTopics(topicShape.options);
    announce('connect');
  });
  // socket.io retries by itself, except where the backend ended or refused the connection.
  opened.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') opened.connect();
    else if (opened.active) backend.onContact(false);
  });
  opened.on('connect_error', ({ message }) => {
    if (message === 'server.signedOut') backend.onSignedOut();
    else if (!opened.active) retry = setTimeout(() => opened.connect(), PAUSE_AFTER_REFUSAL);
  });

  socket = opened;
  return () => {
    clearTimeout(retry);
    opened.disconnect();
    socket = undefined;
  };
}

/** Cuts the backoff short, for when the signal is known to be back. */
export function reconnectNow(): void {
  if (socket?.disconnected) socket.disconnect().connect();
}
