import { and, eq, gt, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { CallResponse } from '@/contract/call';
import type * as calls from '@/contract/calls';
import {
  type Answer,
  type BulkResult,
  type JobOffer,
  MAX_AT_ONCE,
  type SeenOffers,
} from '@/contract/cleanings/shapes';
import { noticeKinds } from '@/contract/notices/kinds';
import type { Language } from '@/contract/shapes';
import { after, DAY } from '@/contract/time';

import { acceptOffers, answerOffer } from '../cleanings/answers';
import { loadCleaning } from '../cleanings/load';
import { describeOffer } from '../cleanings/offer';
import { findSummaries } from '../cleanings/summaries';
import { users } from '../database/schema/accounts';
import { cleanings } from '../database/schema/cleanings';
import { offerLinks } from '../database/schema/delivery';
import { memberships } from '../database/schema/teams';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { transact } from '../platform/transaction';
import { hashToken, randomToken } from '../platform/vault';
import type { CurrentNotice } from './still-true';

// 120 bits, in 20 characters of an SMS.
const TOKEN_BYTES = 15;

interface OfferLink {
  language: Language;
  versions: Record<string, number>;
  /** The memberships that its reader has now. */
  cleanerIds: string[];
}

/** Makes the link that answers the offers among these notices, if there are any. Returns its path. */
export async function makeOfferLink(
  ctx: Context,
  userId: string,
  told: CurrentNotice[],
): Promise<string | undefined> {
  const offers = told
    .filter(({ kind }) => noticeKinds[kind].premise === 'offered')
    .flatMap(({ jobs }) => jobs);
  if (offers.length === 0) return undefined;
  // Messaging apps leave a last hyphen or underscore out of a link.
  const token = randomToken(TOKEN_BYTES).replace(/[-_]$/, '0');
  const lastStart = offers.reduce((last, { scheduledStart }) => Math.max(last, scheduledStart.getTime()), 0);
  await ctx.db.insert(offerLinks).values({
    tokenHash: hashToken(token),
    userId,
    versions: Object.fromEntries(offers.map(({ id, version }) => [id, version])),
    expiresAt: after(lastStart, DAY),
  });
  return `/o/${token}`;
}

async function findLink(ctx: Context, token: string): Promise<OfferLink | undefined> {
  const [link] = await ctx.db
    .select({
      language: users.language,
      versions: offerLinks.versions,
      cleanerIds: sql<string[]>`json_agg(${memberships.id})`,
    })
    .from(offerLinks)
    .innerJoin(users, eq(users.id, offerLinks.userId))
    .innerJoin(memberships, and(eq(memberships.userId, users.id), eq(memberships.status, 'active')))
    .where(and(eq(offerLinks.tokenHash, hashToken(token)), gt(offerLinks.expiresAt, ctx.clock.now())))
    .groupBy(offerLinks.tokenHash, users.id);
  return link;
}

function standingOffers({ versions, cleanerIds }: OfferLink, now: Date): SQL | undefined {
  return and(
    inArray(cleanings.cleanerId, cleanerIds),
    gte(cleanings.scheduledStart, after(now, -DAY)),
    sql`(${cleanings.id}, ${cleanings.version}) in (
      select key::uuid, value::int from json_each_text(${JSON.stringify(versions)}::json))`,
  );
}

export async function readLink(
  ctx: Context,
  token: string,
): Promise<CallResponse<typeof calls.getOfferLink>> {
  const link = await findLink(ctx, token);
  if (!link) return { language: null, offers: [] };
  // A series is one offer, which its first date stands for.
  const offer = sql`case when ${cleanings.seriesOffer} then ${cleanings.seriesId} else ${cleanings.id} end`;
  const firstDates = ctx.db
    .selectDistinctOn([offer], { id: cleanings.id })
    .from(cleanings)
    .where(standingOffers(link, ctx.clock.now()))
    .orderBy(offer, cleanings.scheduledStart);
  const offers = await findSummaries(ctx, { where: inArray(cleanings.id, firstDates), limit: MAX_AT_ONCE });
  return { language: link.language, offers };
}

export async function readLinkedOffer(ctx: Context, token: string, cleaningId: string): Promise<JobOffer> {
  const link = found(await findLink(ctx, token));
  const [cleaning] = await ctx.db
    .select()
    .from(cleanings)
    .where(and(eq(cleanings.id, cleaningId), standingOffers(link, ctx.clock.now())));
  const offer = await describeOffer(ctx, found(cleaning));
  const otherJobs = offer.otherJobs.map((job) => ({ ...job, propertyName: null }));
  // A link can be passed on. So it names no other job, and has no notes, where a host may have typed a door code.
  return { ...offer, otherJobs, note: '', cleanerNotes: '' };
}

/** An answer must name the version that the message offered. The cleaning then refuses it if that is past. */
async function requireCover(ctx: Context, token: string, offers: SeenOffers): Promise<OfferLink> {
  const link = await findLink(ctx, token);
  if (link && offers.every(({ cleaningId, version }) => link.versions[cleaningId] === version)) return link;
  throw new Refusal(409, 'delivery.linkEnded');
}

export async function answerByLink(
  ctx: Context,
  token: string,
  cleaningId: string,
  answer: Answer,
): Promise<void> {
  const { language, cleanerIds } = await requireCover(ctx, token, [{ cleaningId, version: answer.version }]);
  const { cleanerId } = await loadCleaning(ctx, cleaningId);
  if (!cleanerId || !cleanerIds.includes(cleanerId)) throw new Refusal(409, 'cleanings.notYours');
  await transact(ctx, (tx) => answerOffer(tx, { cleanerId, language }, cleaningId, answer));
}

export async function acceptByLink(ctx: Context, token: string, offers: SeenOffers): Promise<BulkResult> {
  const { cleanerIds } = await requireCover(ctx, token, offers);
  return transact(ctx, (tx) => acceptOffers(tx, cleanerIds, offers));
}

export async function forgetExpiredLinks(ctx: Context): Promise<void> {
  await ctx.db.delete(offerLinks).where(lte(offerLinks.expiresAt, ctx.clock.now()));
}
