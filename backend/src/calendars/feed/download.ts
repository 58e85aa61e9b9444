import { type AxiosResponse, isAxiosError } from 'axios';
import pLimit, { type LimitFunction } from 'p-limit';

import { FEED_LIMITS, type LinkError } from '@/contract/calendars/shapes';
import { after, DAY } from '@/contract/time';

import type { Context } from '../../platform/context';
import { isPrivateAddressError } from '../../services/outbound';
import { FeedError } from './feed-error';

const LONGEST_WAIT = DAY;

const busyHosts = new Map<string, { limit: LimitFunction; callers: number }>();

/** Runs `request` once this process has fewer than `FEED_REQUESTS_PER_HOST` open to the host. */
export async function inTurn<Result>(
  ctx: Context,
  host: string,
  request: () => Promise<Result>,
): Promise<Result> {
  const queue = busyHosts.get(host) ?? { limit: pLimit(ctx.settings.FEED_REQUESTS_PER_HOST), callers: 0 };
  busyHosts.set(host, queue);
  queue.callers += 1;
  try {
    return await queue.limit(request);
  } finally {
    queue.callers -= 1;
    if (queue.callers === 0) busyHosts.delete(host);
  }
}

/** `Retry-After` holds either seconds or a date. */
function retryTime(header: unknown, now: Date): Date | undefined {
  if (typeof header !== 'string') return undefined;
  const wait = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return wait > 0 ? after(now, Math.min(wait, LONGEST_WAIT)) : undefined;
}

function errorOfStatus(status: number): LinkError {
  if (status === 429) return 'busy';
  if (status === 408) return 'timedOut';
  if (status === 401 || status === 403) return 'denied';
  if (status >= 500) return 'down';
  return status >= 400 ? 'gone' : 'notCalendar';
}

function errorOfRequest(error: unknown): LinkError {
  if (isPrivateAddressError(error)) return 'privateAddress';
  if (!isAxiosError(error)) return 'unreachable';
  if (error.code === 'ERR_CANCELED') return 'timedOut';
  if (error.code === 'ERR_FR_TOO_MANY_REDIRECTS') return 'tooManyRedirects';
  if (error.message.startsWith('maxContentLength')) return 'tooLarge';
  return error.response ? 'damaged' : 'unreachable';
}

/** The text behind a link, within the feed limits. Throws a `FeedError` otherwise. */
export async function download(ctx: Context, link: string): Promise<string> {
  // axios's own time-out starts afresh with each byte, so a feed that drips would never meet it.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), FEED_LIMITS.seconds * 1000);
  let response: AxiosResponse<string>;
  try {
    response = await ctx.outbound.request({
      url: link,
      headers: { Accept: 'text/calendar, */*;q=0.5' },
      responseType: 'text',
      maxContentLength: FEED_LIMITS.megabytes * 2 ** 20,
      maxRedirects: FEED_LIMITS.redirects,
      signal: deadline.signal,
      validateStatus: null,
    });
  } catch (error) {
    throw new FeedError(errorOfRequest(error));
  } finally {
    clearTimeout(timer);
  }
  const { status, headers, data } = response;
  if (status === 200) return data;
  throw new FeedError(errorOfStatus(status), retryTime(headers['retry-after'], ctx.clock.now()));
}
