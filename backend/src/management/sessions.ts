import { randomUUID } from 'node:crypto';

import { and, type Column, eq, isNull, lte, or, type SQL } from 'drizzle-orm';

import { type Vendor, VENDOR_NAMES } from '@/contract/management/shapes';
import { after, MINUTE } from '@/contract/time';

import { type ConnectionRow, connections } from '../database/schema/management';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { type Adapter, type Keys, type Session, VendorError } from './vendors/adapter';
import { beds24 } from './vendors/beds24';
import { hostaway } from './vendors/hostaway';
import { smoobu } from './vendors/smoobu';

export const ADAPTERS: Record<Vendor, Adapter> = { hostaway, beds24, smoobu };

/** The app gives a call up after a minute. */
const WHILE_OWNER_WAITS = 45_000;
/** At Hostaway's pace, this is some 60,000 reservations. */
const LONGEST_POLL = 9 * MINUTE;
/** Short, and renewed while a poll runs, so that another process soon takes over from a dead one. */
const LEASE = 2 * MINUTE;

export function sealKeys(ctx: Context, keys: Keys): string {
  return ctx.vault.encrypt(JSON.stringify(keys));
}

export function unsealKeys(ctx: Context, connection: ConnectionRow): Keys {
  return JSON.parse(ctx.vault.decrypt(connection.keys));
}

function openSession(start: Omit<Session, 'keep'>, store?: (keys: Keys) => Promise<unknown>): Session {
  const session: Session = {
    ...start,
    async keep(changes) {
      session.keys = { ...session.keys, ...changes };
      await store?.(session.keys);
    },
  };
  return session;
}

/** Reads from a vendor while the owner waits, and refuses with a sentence if that fails. It stores nothing. */
export async function askVendor<Result>(
  ctx: Context,
  vendor: Vendor,
  keys: Keys,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(
      openSession({ ctx, vendor, keys, deadline: after(ctx.clock.now(), WHILE_OWNER_WAITS) }),
    );
  } catch (error) {
    if (!(error instanceof VendorError)) throw error;
    const reason = error.code === 'keyRefused' || error.code === 'busy' ? error.code : 'noAnswer';
    throw new Refusal(422, `management.${reason}`, { name: VENDOR_NAMES[vendor] });
  }
}

export interface Lease {
  connection: ConnectionRow;
  session: Session;
  /** Changes the connection, unless it has since been removed or given a new key. Resolves to whether it did. */
  update(changes: Partial<ConnectionRow>): Promise<boolean>;
}

export const NO_LEASE = { leaseId: null, leasedUntil: null } as const;

/** Polls with the sole right to an account. There is none while another process has it, or its vendor wants a pause. */
export async function withLease(
  ctx: Context,
  connectionId: string,
  poll: (lease: Lease) => Promise<void>,
): Promise<void> {
  const now = ctx.clock.now();
  const leaseId = randomUUID();
  const isOver = (until: Column): SQL | undefined => or(isNull(until), lte(until, now));
  const [connection] = await ctx.db
    .update(connections)
    .set({ leaseId, leasedUntil: after(now, LEASE) })
    .where(
      and(eq(connections.id, connectionId), isOver(connections.leasedUntil), isOver(connections.retryAt)),
    )
    .returning();
  if (!connection) return;

  async function update(changes: Partial<ConnectionRow>): Promise<boolean> {
    const held = and(eq(connections.id, connectionId), eq(connections.leaseId, leaseId));
    return (await ctx.db.update(connections).set(changes).where(held)).rowCount === 1;
  }

  const session = openSession(
    { ctx, vendor: connection.vendor, keys: unsealKeys(ctx, connection), deadline: after(now, LONGEST_POLL) },
    (keys) => update({ keys: sealKeys(ctx, keys) }),
  );
  const renewal = setInterval(() => {
    update({ leasedUntil: after(ctx.clock.now(), LEASE) }).catch((err: unknown) =>
      ctx.log.warn({ err }, 'lease not renewed'),
    );
  }, LEASE / 4);
  try {
    await poll({ connection, session, update });
  } finally {
    clearInterval(renewal);
    await update(NO_LEASE);
  }
}
