import type { Caller } from './world';

export interface Row {
  allowed: Caller[];
  /** Ids for the path, in place of the world's usual ones. */
  at?: object;
  query?: Record<string, unknown>;
  /** Or a socket event's payload. */
  body?: object;
  /** What the others may get besides a 403 or a 404. It is 200 where a call skips what is not the caller's. */
  refusal?: number;
  showsEntryCode?: true;
}

export const only =
  (...allowed: Caller[]) =>
  (row: Omit<Row, 'allowed'> = {}): Row => ({ allowed, ...row });

export const ORGANISERS: Caller[] = ['owner', 'manager', 'managerOutOfScope'];
const SIGNED_IN: Caller[] = [
  ...ORGANISERS,
  'cleaner',
  'otherCleaner',
  'removedMember',
  'otherOwner',
  'applicant',
];

export const owner = only('owner');
export const itsOrganisers = only('owner', 'manager');
export const anyOrganiser = only(...ORGANISERS);
export const itsCleaner = only('cleaner');
export const inRequestThread = only('owner', 'manager', 'applicant');
export const inTeamThread = only('owner', 'cleaner');
/** These concern only the caller's own data. */
export const signedIn = only(...SIGNED_IN);
/** A code, a link or a ticket is the right, and no session is needed. */
export const anybody = only(...SIGNED_IN, 'nobody');
