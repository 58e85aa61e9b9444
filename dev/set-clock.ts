import type { Clock } from '@/backend/src/platform/services';
import { after, type Moment } from '@/contract/time';

/** A clock that stands still until it is moved. */
export interface SetClock extends Clock {
  set(moment: Moment): void;
  advance(milliseconds: number): void;
}

export function setClock(start: Moment): SetClock {
  let now = new Date(start);
  return {
    now: () => new Date(now),
    set(moment) {
      now = new Date(moment);
    },
    advance(milliseconds) {
      now = after(now, milliseconds);
    },
  };
}
