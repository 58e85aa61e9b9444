import { io } from 'socket.io-client';

/** Connects as the app does, and keeps every event that arrives. */
export async function connectSocket(url: string, token: string) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return {
    socket,
    received: (name: string) => events.filter((event) => event.name === name).map(({ payload }) => payload),
  };
}
