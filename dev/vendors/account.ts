import type { IncomingHttpHeaders } from 'node:http';

import type { Vendor } from '@/contract/management/shapes';
import type { Position } from '@/contract/shapes';

export interface StandInListing {
  id: number;
  name: string;
  street?: string;
  town?: string;
  position?: Position;
  bedrooms?: number;
  guests?: number;
  /** Fields in the vendor's own words, laid over the rest. */
  raw?: object;
}

export interface StandInBooking {
  id: number;
  listingId: number;
  checkIn: string;
  checkOut: string;
  /** The vendor's own word. By default, that of a new stay. */
  status?: string;
  adults?: number;
  children?: number;
  raw?: object;
}

/** An account at one of the vendors. Change it in place. The booking that was changed last comes last. */
export interface StandInAccount {
  vendor: Vendor;
  key: string;
  secret: string;
  listings: StandInListing[];
  bookings: StandInBooking[];
  /** Beds24 only: a code that is good once, the key's scopes, and the credits that other tools use in each period. */
  inviteCode?: string;
  scopes?: string[];
  creditsUsedElsewhere?: number;
  /** The tokens given out. Clear it to revoke them. */
  tokens: Map<string, { from: number; until: number }>;
  refreshToken?: string;
}

export interface Asked {
  vendor: Vendor;
  method: string;
  /** Below the vendor's base address. */
  path: string;
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
  now: number;
}

export interface Answer {
  status?: number;
  headers?: Record<string, string | number>;
  body?: object | string;
}

export type StandIn = (asked: Asked, accounts: StandInAccount[]) => Answer;

export function holderOf(
  token: unknown,
  accounts: StandInAccount[],
  now: number,
): StandInAccount | undefined {
  return accounts.find(({ tokens }) => {
    const life = tokens.get(String(token));
    return life && life.from <= now && now < life.until;
  });
}

/** The vendors do not say whether a date filter includes its boundary, so here it does not. */
export function endsBetween(from: string | null, to: string | null): (booking: StandInBooking) => boolean {
  return ({ checkOut }) => (!from || checkOut > from) && (!to || checkOut < to);
}

/** Notes a request, and gives the times of all that its subject made in the last `period`. */
export function slidingWindow(period: number): (subject: unknown, now: number) => number[] {
  const times = new Map<unknown, number[]>();
  return (subject, now) => {
    const recent = [...(times.get(subject) ?? []), now].filter((at) => at > now - period && at <= now);
    times.set(subject, recent);
    return recent;
  };
}
