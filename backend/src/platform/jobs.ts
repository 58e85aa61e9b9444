import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Context } from './context';

/** A kind of queued work. It is declared apart from its handler, so a lower capability can ask for it. */
export interface JobType<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  /** Each lane has its own workers, so that slow calendar hosts never hold up a message. */
  lane: 'prompt' | 'polling';
}

export interface JobHandler {
  type: JobType<unknown>;
  run(ctx: Context, payload: unknown): Promise<void>;
}

interface JobRequest<Payload> {
  payload: Payload;
  /** A waiting job of the same type and key is replaced. A running one is not, so handlers must bear a twin. */
  key?: string;
  /** In milliseconds. */
  delay?: number;
}

// What is due lives in the product's rows and sweeps ask again, so the queue need not insist.
const MAX_ATTEMPTS = 3;

export function handle<Payload>(
  type: JobType<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<void>,
): JobHandler {
  return { type, run: (ctx, payload) => run(ctx, type.payload.parse(payload)) };
}

/** Queues jobs in one statement. Given a transaction, they are queued only if it commits. */
export async function enqueue<Payload>(
  { db }: Context,
  type: JobType<Payload>,
  requests: JobRequest<Payload>[],
): Promise<void> {
  if (requests.length === 0) return;
  const onceEach = [...new Map(requests.map((request) => [request.key ?? request, request])).values()];
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        ${type.name}::text, payload, null, now() + coalesce(delay, 0) * interval '1 millisecond',
        ${MAX_ATTEMPTS}::int, ${type.name}::text || ':' || key, null, null
      )::graphile_worker.job_spec
      from json_to_recordset(${JSON.stringify(onceEach)}::json) as request(payload json, key text, delay float8)
    ))`);
}
