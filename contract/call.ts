import type { z } from 'zod';

import type { Topic } from './topics';

/** One HTTP call, declared once for the backend's route and the app's client. */
export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` for each key of `params`. */
  path: string;
  summary: string;
  /** Answered without a session. */
  open?: true;
  /** The body is a multipart upload, which the route reads as a stream. */
  multipart?: true;
  /** It waits for another service or does much work, so the app gives it longer than usual. */
  slow?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** What a read shows, or a write changes. The app refreshes the reads that share a topic with a write. */
  topics: readonly Topic[];
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type CallInput<C extends Call> = { [P in Part & keyof C]: z.input<C[P]> };

/** What a route receives, after parsing. */
export type CallRequest<C extends Call> = { [P in Part & keyof C]: z.output<C[P]> };

export type CallResponse<C extends Call> = z.output<C['response']>;

/** The input as an argument list, so that a call without input is made without it. */
export type CallArguments<C extends Call> = [Part & keyof C] extends [never] ? [] : [input: CallInput<C>];

/** Any call's input, for code that handles every call alike. */
export interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export const API_PREFIX = '/api';

/** Holds a random key that is the same for each try of one write. */
export const RETRY_HEADER = 'idempotency-key';

export function defineCall<const C extends Call>(call: C): C {
  return call;
}

export function pathOf(call: Call, params: AnyInput['params'] = {}): string {
  return (
    API_PREFIX + call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])))
  );
}
