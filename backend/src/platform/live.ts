import type { Server } from 'socket.io';

import { CHANGED_EVENT, type Topic } from '@/contract/topics';

import { organiserRolesOf, type Viewer } from './viewer';

/** Whose sockets, on any process. */
export interface Audience {
  userIds?: readonly string[];
  /** The owners and managers of these organisations. Not all of them see every property: send topics only. */
  organisationIds?: readonly string[];
  sessionIds?: readonly string[];
  /** Rooms that a capability has had sockets join. */
  rooms?: readonly string[];
}

/** Reaches open apps. */
export interface Live {
  emit(audience: Audience, event: string, payload: unknown): void;
  /** Has apps read these topics again. */
  refresh(audience: Audience, topics: readonly Topic[]): void;
  /** Ends sockets. An app that is still signed in connects again with its new rights, and catches up. */
  disconnect(audience: Audience): void;
}

function roomsOf({ userIds = [], organisationIds = [], sessionIds = [], rooms = [] }: Audience): string[] {
  return [
    ...userIds.map((id) => `user:${id}`),
    ...organisationIds.map((id) => `organisers:${id}`),
    ...sessionIds.map((id) => `session:${id}`),
    ...rooms,
  ];
}

export function roomsFor(viewer: Viewer): string[] {
  const organised = organiserRolesOf(viewer);
  return roomsOf({
    userIds: [viewer.userId],
    sessionIds: [viewer.sessionId],
    organisationIds: organised.map(({ organisationId }) => organisationId),
  });
}

export function liveOn(io: Server): Live {
  function reach(audience: Audience): ReturnType<Server['to']> | undefined {
    const rooms = roomsOf(audience);
    // To socket.io, no rooms means everybody.
    return rooms.length > 0 ? io.to(rooms) : undefined;
  }
  return {
    emit: (audience, event, payload) => reach(audience)?.emit(event, payload),
    refresh: (audience, topics) => reach(audience)?.emit(CHANGED_EVENT, { topics }),
    disconnect: (audience) => reach(audience)?.disconnectSockets(true),
  };
}

/** A `Live` that sends nothing until it is released. */
export function heldBack({ emit, refresh, disconnect }: Live): { live: Live; release(): void } {
  const waiting: (() => void)[] = [];
  return {
    live: {
      emit: (...event) => waiting.push(() => emit(...event)),
      refresh: (audience, topics) => waiting.push(() => refresh(audience, topics)),
      disconnect: (audience) => waiting.push(() => disconnect(audience)),
    },
    release: () => waiting.forEach((send) => send()),
  };
}
