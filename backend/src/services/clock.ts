import { setTimeout as wait } from 'node:timers/promises';

import type { Clock } from '../platform/services';

/** A clock that runs in real time. `read` gives milliseconds since 1970. */
export function runningClock(read: () => number = Date.now): Clock {
  return {
    now: () => new Date(read()),
    waitUntil: (moment) => wait(Math.max(0, moment.getTime() - read())),
  };
}
