import type { Clock } from '@/backend/src/platform/services';
import { after, type Moment } from '@/contract/time';

/** A clock that stands still until it is moved. Whoever waits for it moves it on. */
export interface SetClock extends Clock {
  set(moment: Moment): void;
  advance(milliseconds: number): void;
}

export function setClock(start: Moment): SetClock {
  let now = new Date(start);
  return {
    now: () => new Date(now),
    async waitUntil(moment) {
      if (moment > now) now = moment;
    },
    set(moment) {
      now = new Date(moment);
    },
    advance(milliseconds) {
      now = after(now, milliseconds);
    },
  };
}
