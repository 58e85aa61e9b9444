// What the rest of the backend knows of a vendor.

import type { AccountError, Vendor } from '@/contract/management/shapes';

import type { Entry } from '../../calendars/reading';
import type { ListingDetails, ListingRow } from '../../database/schema/management';
import type { Context } from '../../platform/context';

export interface Keys {
  /** What the owner gave. */
  key: string;
  secret: string;
  token?: string;
  /** In milliseconds since 1970. */
  tokenExpiresAt?: number;
  refreshToken?: string;
}

/** One spell of reading an account. */
export interface Session {
  ctx: Context;
  vendor: Vendor;
  /** No request starts after this. */
  deadline: Date;
  keys: Keys;
  /** Replaces `keys`, and stores them at once: the vendor may have ended the old ones. */
  keep(changes: Partial<Keys>): Promise<void>;
  /** Set when the vendor's limit allows no new session before some time. */
  retryAt?: Date;
}

export type VendorListing = Pick<ListingRow, 'externalId' | 'name' | 'details'>;

export interface VendorBooking extends Omit<Entry, 'checkIn' | 'checkOut'> {
  /** The `externalId` of each listing that it takes up. */
  listingIds: string[];
  /** Missing where they cannot be read. */
  checkIn?: string;
  checkOut?: string;
}

/** Each method gives its whole answer or throws a `VendorError`. */
export interface Adapter {
  /** Turns what the owner gave into keys that can be used, where that takes a step of its own. */
  setUp?(session: Session): Promise<void>;
  listings(session: Session): Promise<VendorListing[]>;
  /** For a vendor whose list has no details. */
  describe?(session: Session, listingId: string): Promise<ListingDetails>;
  /** The bookings of every status that end on or after a day. One that changes meanwhile may be missed. */
  bookings(session: Session, since: string): Promise<VendorBooking[]>;
  /** Looks for bookings that a listing had, whatever their dates and status now. Any that it leaves out is gone. */
  lookUp(session: Session, uids: string[], listingId: string): Promise<VendorBooking[]>;
}

/** It carries nothing of the request or the reply, which hold keys, door codes and guests' names. */
export class VendorError extends Error {
  constructor(readonly code: AccountError) {
    super(code);
  }
}
