import { and, eq } from 'drizzle-orm';

import { type CallRequest, pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { Media } from '@/contract/media/shapes';
import { MINUTE } from '@/contract/time';

import { forbidden } from '../access/rights';
import type { StoredUpload } from '../database/schema/media';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { fileKey } from './layout';

/** An address stays the same for this long, so that it is cached, and then works for as long again. */
export const TICKET_PERIOD = 30 * MINUTE;

export interface Ticket {
  key: string;
  contentType: string;
  bytes: number;
  expires: number;
  membershipId: string | null;
}

const signedText = (ticket: string): string => `file:${ticket}`;

/**
 * Short-lived addresses of an upload, for a reader who has been found to have the right to it. Where that
 * right comes from a membership, name it, and the addresses end with it.
 */
export function signedPaths(
  { clock, vault }: Context,
  { folder, contentType, bytes, thumbnailBytes }: StoredUpload,
  membershipId: string | null,
): Pick<Media, 'path' | 'thumbnailPath'> {
  const expires = (Math.floor(clock.now().getTime() / TICKET_PERIOD) + 2) * TICKET_PERIOD;
  const pathTo = (file: Pick<Ticket, 'key' | 'contentType' | 'bytes'>): string => {
    const ticket = Buffer.from(JSON.stringify({ ...file, expires, membershipId })).toString('base64url');
    return `${pathOf(calls.getFile)}?ticket=${ticket}&signature=${vault.sign(signedText(ticket))}`;
  };
  return {
    path: pathTo({ key: fileKey(folder, 'original'), contentType, bytes }),
    thumbnailPath: thumbnailBytes
      ? pathTo({ key: fileKey(folder, 'thumbnail'), contentType: 'image/jpeg', bytes: thumbnailBytes })
      : null,
  };
}

export async function redeemTicket(
  { clock, db, vault }: Context,
  { ticket, signature }: CallRequest<typeof calls.getFile>['query'],
): Promise<Ticket> {
  if (!vault.verify(signedText(ticket), signature)) throw forbidden();
  const redeemed: Ticket = JSON.parse(Buffer.from(ticket, 'base64url').toString());
  if (redeemed.expires <= clock.now().getTime()) throw forbidden();
  if (redeemed.membershipId) {
    const stillMember = and(eq(memberships.id, redeemed.membershipId), eq(memberships.status, 'active'));
    if ((await db.$count(memberships, stillMember)) === 0) throw forbidden();
  }
  return redeemed;
}
