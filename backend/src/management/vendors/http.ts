import { type AxiosRequestConfig, type AxiosResponse, isAxiosError, isCancel } from 'axios';
import type { z } from 'zod';

import { FEED_LIMITS } from '@/contract/calendars/shapes';
import { HOUR, MINUTE } from '@/contract/time';

import { awaitTurn, type Pace } from '../../platform/rate-limit';
import { type Session, VendorError } from './adapter';

const MAX_REPLY_BYTES = 20 * 2 ** 20;
const MAX_ATTEMPTS = 3;
/** A longer wait ends the session, and a later one starts afresh. */
const WORTH_WAITING = 15_000;
const LONGEST_WAIT = HOUR;
const RENEW_AHEAD = 10 * MINUTE;

export type Reply = AxiosResponse<unknown>;

export interface Limit {
  pace: Pace;
  /** Whose requests the vendor counts together. */
  per: 'server' | 'account';
  /** How many milliseconds a 429 asks for. Where it does not say, a whole `period` is waited. */
  waitAskedBy(reply: Reply, now: Date): number;
  period: number;
}

async function exchange({ ctx, vendor }: Session, request: AxiosRequestConfig): Promise<Reply> {
  try {
    return await ctx.outbound.request({
      ...request,
      baseURL: ctx.vendorUrls[vendor],
      paramsSerializer: { indexes: null },
      maxContentLength: MAX_REPLY_BYTES,
      // A redirect would take the keys along.
      maxRedirects: 0,
      signal: AbortSignal.timeout(FEED_LIMITS.seconds * 1000),
      validateStatus: null,
    });
  } catch (error) {
    if (isCancel(error)) throw new VendorError('timedOut');
    throw new VendorError(
      isAxiosError(error) && error.code === 'ERR_BAD_RESPONSE' ? 'damaged' : 'unreachable',
    );
  }
}

export function timeAskedBy(reply: Reply, limit: Limit, now: Date): Date {
  const asked = limit.waitAskedBy(reply, now);
  return new Date(now.getTime() + (asked > 0 ? Math.min(asked, LONGEST_WAIT) : limit.period));
}

/** Sends a request within the vendor's limit. It is built anew for each attempt, as a signature is good once. */
export async function send(session: Session, limit: Limit, build: () => AxiosRequestConfig): Promise<Reply> {
  const { ctx, deadline } = session;
  for (let attempt = 1; ; attempt += 1) {
    await awaitTurn(ctx, limit.pace, limit.per === 'account' ? session.keys.key : limit.per);
    if (ctx.clock.now() > deadline) throw new VendorError('timedOut');
    const reply = await exchange(session, build());
    if (reply.status !== 429) return reply;

    const now = ctx.clock.now();
    const retryAt = timeAskedBy(reply, limit, now);
    if (attempt === MAX_ATTEMPTS || retryAt.getTime() - now.getTime() > WORTH_WAITING) {
      session.retryAt = retryAt;
      throw new VendorError('busy');
    }
    await ctx.clock.waitUntil(retryAt);
  }
}

export function refusesKey({ status }: Reply): boolean {
  return status === 401 || status === 403;
}

/** The parts of a successful reply that `shape` names. All else is dropped here. */
export function read<Body>(reply: Reply, shape: z.ZodType<Body>): Body {
  if (refusesKey(reply)) throw new VendorError('keyRefused');
  if (reply.status >= 300) throw new VendorError('down');
  const body = shape.safeParse(reply.data);
  if (!body.success) throw new VendorError('damaged');
  return body.data;
}

/** Makes a request with the stored token, or with a new one if that is near its end or turns out dead. */
export async function withToken(
  session: Session,
  renew: (session: Session) => Promise<string>,
  request: (token: string) => Promise<Reply>,
): Promise<Reply> {
  const { token, tokenExpiresAt = Infinity } = session.keys;
  if (token && session.ctx.clock.now().getTime() < tokenExpiresAt - RENEW_AHEAD) {
    const reply = await request(token);
    if (!refusesKey(reply)) return reply;
  }
  return request(await renew(session));
}
