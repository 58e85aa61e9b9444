import { randomInt } from 'node:crypto';

import { MINUTE } from '@/contract/time';

const POLL_MINUTES = 30;

/** Each source is polled at its own minute of the half hour, which spreads the polls over it. */
export function anyPollMinute(): number {
  return randomInt(POLL_MINUTES);
}

export function nextPollAt(pollMinute: number, now: Date): Date {
  const minute = Math.floor(now.getTime() / MINUTE);
  return new Date((minute + POLL_MINUTES - ((minute - pollMinute) % POLL_MINUTES)) * MINUTE);
}
