// What a fetch of one source gives. Feeds and management software both hand this to the planner.

import type { SyncError } from '@/contract/calendars/shapes';

/** Days and times are the property's. A time is given only where the source states it. */
export interface Entry {
  /** That of one occurrence of a repeating event ends in `#` and the day for which it was planned. */
  uid: string;
  /** A `range` is Booking.com's, and may be a stay, a closure or the echo of another platform's stay. */
  kind: 'stay' | 'range' | 'block' | 'tentative' | 'cancelled';
  checkIn: string;
  checkOut: string;
  checkInTime?: string | null;
  checkOutTime?: string | null;
  guests?: number | null;
  pet?: boolean;
  baby?: boolean;
  reservationCode?: string | null;
}

/** What the occurrences of one event have in common. */
export function eventUid(uid: string): string {
  return uid.replace(/#.*/, '');
}

/** All that a source holds. A stored stay that is not here has left it. */
export interface Contents {
  entries: Entry[];
  /** Entries that are there but make no sense. What is stored under these UIDs is left as it is. */
  unreadableUids?: string[];
  digest?: string;
}

export interface Failure {
  error: SyncError;
  /** The source has asked not to be called before this. */
  retryAt?: Date;
}

export type Reading = (Contents | Failure) & {
  sourceId: string;
  /** The source's when the fetch began, which tells a reading of a link that has since been replaced. */
  fingerprint: string;
  /** When the fetch began. A reading that lands after a later one is dropped. */
  fetchedAt: Date;
};
