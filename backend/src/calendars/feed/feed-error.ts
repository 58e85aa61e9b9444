import type { LinkError } from '@/contract/calendars/shapes';

/** A reason why a link gives no calendar, other than a fault of ours. */
export class FeedError extends Error {
  constructor(
    readonly code: LinkError,
    readonly retryAt?: Date,
  ) {
    super(code);
  }
}
