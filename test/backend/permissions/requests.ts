import { type AnyInput, type Call, pathOf } from '@/contract/call';
import type { Person } from '@/dev/api-client';

import { aPhoto } from '../../support/job-runs';
import { connectSocket } from '../../support/socket';

const photo = new Blob([new Uint8Array(await aPhoto())]);

function contentOf({ method, multipart }: Call, body: unknown = {}) {
  if (method === 'GET') return undefined;
  if (!multipart) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  const form = new FormData();
  form.append('file', photo);
  return form;
}

/** A call's reply as it was sent, before the contract's shape could drop anything from it. */
export async function request(
  { url }: { url: string },
  person: Person | null,
  call: Call,
  { params, query, body }: AnyInput,
) {
  const search = new URLSearchParams(query as Record<string, string>);
  const reply = await fetch(`${url}${pathOf(call, params)}?${search}`, {
    method: call.method,
    headers: person ? { authorization: `Bearer ${person.token}` } : {},
    body: contentOf(call, body),
  });
  return { status: reply.status, text: await reply.text() };
}

/** The same for a socket event. A connection that is turned away counts as a 401. */
export async function emit({ url }: { url: string }, person: Person | null, event: string, payload: unknown) {
  const connection = await connectSocket(url, person?.token ?? '').catch(() => undefined);
  if (!connection) return { status: 401, text: '' };
  const reply = await connection.socket.emitWithAck(event, payload);
  connection.socket.close();
  return { status: Number(reply.status ?? 200), text: JSON.stringify(reply) };
}
