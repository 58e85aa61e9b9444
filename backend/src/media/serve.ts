import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { isMissingFile } from './layout';
import { type Ticket, TICKET_PERIOD } from './tickets';

const UNSATISFIABLE = -1;

/** Sends a file, or the one range of it that a video player asks for. Any other `Range` gets the whole. */
export async function sendFile(
  { mediaStore }: Context,
  { key, contentType, bytes }: Ticket,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const asked = parseRange(bytes, reply.request.headers.range ?? '');
  if (asked === UNSATISFIABLE) {
    reply.header('content-range', `bytes */${bytes}`);
    throw new Refusal(416, 'server.unreadable');
  }
  const range = Array.isArray(asked) && asked.type === 'bytes' && asked.length === 1 ? asked[0] : undefined;
  const content = await mediaStore.read(key, range).catch((error: unknown) => {
    throw isMissingFile(error) ? new Refusal(404, 'server.notFound') : error;
  });

  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes}`);
  return reply
    .type(contentType)
    .header('content-length', range ? range.end - range.start + 1 : bytes)
    .header('accept-ranges', 'bytes')
    .header('cache-control', `private, max-age=${TICKET_PERIOD / 1000}`)
    .send(content);
}
