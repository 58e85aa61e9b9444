import { hash } from 'node:crypto';

import type { LinkError } from '@/contract/calendars/shapes';
import { localDay } from '@/contract/time';

import type { Context } from '../../platform/context';
import type { Contents, Failure } from '../reading';
import { download, inTurn } from './download';
import { FeedError } from './feed-error';
import { readCalendar } from './read';

type LinkFailure = Failure & { error: LinkError };

export interface Fetched {
  fetchedAt: Date;
  /** Undefined if the download failed. */
  digest?: string;
  /** Parses the calendar, which a poll can skip when it knows the digest. */
  read(): (Contents & { producer: string }) | LinkFailure;
}

function failureOf(error: unknown): LinkFailure {
  if (!(error instanceof FeedError)) throw error;
  return { error: error.code, retryAt: error.retryAt };
}

/**
 * Platforms stamp every event with the time of the fetch, so DTSTAMP is left out. The day is put in, so that
 * even an unchanged feed is planned once a day, as repeating events come into view and questions lapse.
 */
function digestOf(text: string, timeZone: string, today: string): string {
  return hash('sha256', `${timeZone} ${today} ${text.replace(/\nDTSTAMP[:;].*/g, '')}`, 'base64url');
}

function downloaded(text: string, fetchedAt: Date, timeZone: string): Fetched {
  const today = localDay(fetchedAt, timeZone);
  const digest = digestOf(text, timeZone, today);
  return {
    fetchedAt,
    digest,
    read() {
      try {
        return { ...readCalendar(text, timeZone, today), digest };
      } catch (error) {
        return failureOf(error);
      }
    },
  };
}

export function fetchFeed(ctx: Context, link: string, timeZone: string): Promise<Fetched> {
  return inTurn(ctx, new URL(link).host, async () => {
    const fetchedAt = ctx.clock.now();
    try {
      return downloaded(await download(ctx, link), fetchedAt, timeZone);
    } catch (error) {
      return { fetchedAt, read: () => failureOf(error) };
    }
  });
}
