import type { FastifyRequest } from 'fastify';

import type { User } from '@/contract/accounts/shapes';
import type { Call, CallRequest, CallResponse } from '@/contract/call';

type Asked<C extends Call> = CallRequest<C> & { request: FastifyRequest } & (C extends { open: true }
    ? unknown
    : { user: User; token: string });

/** Adds the answer to one call of the contract. */
export type AddRoute = <C extends Call>(
  call: C,
  answer: (asked: Asked<C>) => CallResponse<C> | Promise<CallResponse<C>>,
) => void;
