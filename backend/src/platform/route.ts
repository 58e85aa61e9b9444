import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Call, CallRequest, CallResponse } from '@/contract/call';

import type { Context } from './context';
import type { Viewer } from './viewer';

interface Exchange {
  ctx: Context;
  request: FastifyRequest;
  reply: FastifyReply;
}

type RouteInput<C extends Call> = CallRequest<C> &
  Exchange &
  (C extends { open: true } ? unknown : { viewer: Viewer });

/** A call whose response is `nothing` is answered by returning nothing. */
type Answer<C extends Call> = [CallResponse<C>] extends [Record<string, never>] ? void : CallResponse<C>;

export interface Route {
  call: Call;
  answer(exchange: Exchange, viewer: Viewer | null): Promise<unknown>;
}

/** Answers one call of the contract. A route that streams a file returns `reply.send(stream)`. */
export function route<C extends Call>(
  call: C,
  answer: (input: RouteInput<C>) => Promise<Answer<C> | FastifyReply>,
): Route {
  return {
    call,
    async answer(exchange, viewer) {
      // Fastify has parsed these three with the call's own shapes.
      const { params, query, body } = exchange.request;
      const answered = await answer({ ...exchange, params, query, body, viewer } as RouteInput<C>);
      return answered === undefined && !exchange.reply.sent ? {} : answered;
    },
  };
}
