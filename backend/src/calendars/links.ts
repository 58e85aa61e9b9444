// Adding an iCal link, and replacing one. A link is stored only once it has given a calendar.

import { and, eq } from 'drizzle-orm';

import { type CalendarFindings, FEED_LIMITS } from '@/contract/calendars/shapes';
import { isCreation } from '@/contract/cleanings/commands';

import { calendarSources, EACH_SOURCE_ONCE, type SourceRow } from '../database/schema/calendars';
import { properties, type PropertyRow } from '../database/schema/properties';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { transact, violates } from '../platform/transaction';
import { applyPlans, makePlan } from './apply';
import { ownProperty } from './due';
import { fetchFeed } from './feed/fetch';
import { platformName } from './feed/platforms';
import type { Revision } from './plan/plan';
import { reviseSource, takeReading } from './plan/readings';
import type { Contents } from './reading';
import { addSource } from './sources';
import { listCalendars } from './views';

interface OpenedLink {
  stored: Pick<SourceRow, 'name' | 'link' | 'host' | 'fingerprint'>;
  contents: Contents & { fetchedAt: Date };
}

/** Two links that differ only in their scheme or after a `#` are the same. */
function fingerprintOf(ctx: Context, { host, pathname, search }: URL): string {
  return ctx.vault.sign(host + pathname + search);
}

async function openLink(ctx: Context, link: string, timeZone: string): Promise<OpenedLink> {
  const secure = link.replace(/^webcal:/i, 'https:');
  if (!URL.canParse(secure)) throw new Refusal(400, 'calendars.notALink');
  const url = new URL(secure);
  const { fetchedAt, read } = await fetchFeed(ctx, url.href, timeZone);
  const contents = read();
  if ('error' in contents) {
    // A webcal link does not say whether its host speaks https.
    if (secure !== link && contents.error === 'unreachable')
      return openLink(ctx, link.replace(/^webcal:/i, 'http:'), timeZone);
    throw new Refusal(422, `calendars.${contents.error}`, FEED_LIMITS);
  }
  return {
    contents: { ...contents, fetchedAt },
    stored: {
      name: platformName(url.hostname, contents.producer),
      link: ctx.vault.encrypt(url.href),
      host: url.host,
      fingerprint: fingerprintOf(ctx, url),
    },
  };
}

async function alreadyAdded(ctx: Context, organisationId: string, fingerprint: string): Promise<Refusal> {
  const [twin] = await ctx.db
    .select({ property: properties.name })
    .from(calendarSources)
    .innerJoin(properties, ownProperty)
    .where(
      and(eq(calendarSources.organisationId, organisationId), eq(calendarSources.fingerprint, fingerprint)),
    );
  return new Refusal(409, 'calendars.alreadyAdded', found(twin));
}

function withLink(sourceId: string, { stored, contents }: OpenedLink): Revision {
  return (calendars, setting) => {
    const relinked = reviseSource(calendars, sourceId, (source, bookings) => [
      { ...source, ...stored, lastFetchAt: null },
      bookings,
    ]);
    return takeReading(relinked, { ...contents, sourceId, fingerprint: stored.fingerprint }, setting);
  };
}

/** Imports a link as a new calendar, or in place of the link of `replaced`. */
export async function importLink(
  ctx: Context,
  property: PropertyRow,
  link: string,
  { replaced, adderId }: { replaced?: SourceRow; adderId?: string } = {},
): Promise<CalendarFindings> {
  if (replaced?.kind === 'pms') throw new Refusal(409, 'calendars.hasNoLink');
  const opened = await openLink(ctx, link, property.timeZone);
  try {
    return await transact(ctx, async (tx) => {
      const source = replaced ?? (await addSource(tx, property.id, { ...opened.stored, kind: 'ical' }));
      const plan = await makePlan(tx, property.id, withLink(source.id, opened));
      // Whoever adds a link is shown what it created, and needs a notice only if it changes other cleanings too.
      const tally = await applyPlans(tx, [plan], plan.commands.every(isCreation) ? adderId : undefined);
      const calendars = await listCalendars(tx, property, { withLinkHints: true });
      return { ...tally, calendar: found(calendars.find(({ id }) => id === source.id)) };
    });
  } catch (error) {
    if (!violates(error, EACH_SOURCE_ONCE)) throw error;
    throw await alreadyAdded(ctx, property.organisationId, opened.stored.fingerprint);
  }
}
