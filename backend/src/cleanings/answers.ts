import { and, eq, inArray } from 'drizzle-orm';

import { commandFor } from '@/contract/cleanings/answers';
import type { Command } from '@/contract/cleanings/commands';
import type { Answer, BulkResult, SeenOffers } from '@/contract/cleanings/shapes';
import type { Cleaning } from '@/contract/cleanings/state';
import type { Outcome } from '@/contract/cleanings/transition';
import { distinct } from '@/contract/lists';
import type { Language } from '@/contract/shapes';
import { formatterFor } from '@/locales/format';

import { cleanings } from '../database/schema/cleanings';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import type { Transaction } from '../platform/transaction';
import { applyCommands, tally, unlessRefused } from './apply';
import { findCleanings, loadCleaning } from './load';
import { lockProperties } from './lock';

/** A series is answered once: these are the other dates that the answers to `jobs` stand for. */
export async function restOfSeries(ctx: Context, cleanerId: string, jobs: Cleaning[]): Promise<Cleaning[]> {
  const standing = jobs.filter(
    (job) => job.seriesOffer && job.status === 'pending' && job.cleanerId === cleanerId,
  );
  if (standing.length === 0) return [];
  const dates = await ctx.db
    .select()
    .from(cleanings)
    .where(
      and(
        inArray(cleanings.seriesId, distinct(standing.map(({ seriesId }) => seriesId))),
        eq(cleanings.seriesOffer, true),
        eq(cleanings.status, 'pending'),
        eq(cleanings.cleanerId, cleanerId),
      ),
    )
    .orderBy(cleanings.day);
  return dates.filter(({ id }) => !jobs.some((job) => job.id === id));
}

/** Answers for a cleaner, who may be signed in or have followed a link. */
export async function answerOffer(
  tx: Transaction,
  { cleanerId, language }: { cleanerId: string; language: Language },
  cleaningId: string,
  answer: Answer,
): Promise<void> {
  const [property] = await lockProperties(tx, [], [cleaningId]);
  const { timeZone } = found(property);
  const job = await loadCleaning(tx, cleaningId);
  const forSeries = job.version === answer.version && ['accept', 'decline'].includes(answer.answer);
  const others = forSeries ? await restOfSeries(tx, cleanerId, [job]) : [];
  const commands = [
    { ...commandFor(answer, cleaningId, timeZone), version: answer.version },
    ...others.map(({ id }) => commandFor(answer, id, timeZone)),
  ];
  const [outcome] = await applyCommands(tx, commands, cleanerId);
  if (outcome?.refusal === 'moved' && job.movedFrom) {
    const { dayTime } = formatterFor(language);
    const values = { from: dayTime(job.movedFrom, timeZone), to: dayTime(job.scheduledStart, timeZone) };
    throw new Refusal(409, 'cleanings.movedTo', values);
  }
  unlessRefused(outcome);
}

/** Accepts those of the offers that still stand as they were seen, for one person's memberships. */
export async function acceptOffers(
  tx: Transaction,
  cleanerIds: string[],
  offers: SeenOffers,
): Promise<BulkResult> {
  const seen = new Map(offers.map(({ cleaningId, version }) => [cleaningId, version]));
  await lockProperties(tx, [], [...seen.keys()]);
  const jobs = await findCleanings(tx, [...seen.keys()]);
  const outcomes: Outcome[] = [];
  for (const cleanerId of new Set(cleanerIds)) {
    const theirs = jobs.filter((job) => job.cleanerId === cleanerId);
    const asSeen = theirs.filter(({ id, version }) => version === seen.get(id));
    const dates = [...theirs, ...(await restOfSeries(tx, cleanerId, asSeen))];
    const commands = distinct(dates.map(({ id }) => id)).map((id): Command => ({
      type: 'accept',
      cleaningId: id,
      version: seen.get(id),
    }));
    outcomes.push(...(await applyCommands(tx, commands, cleanerId)).slice(0, theirs.length));
  }
  return tally(outcomes, seen.size);
}
