import { eq } from 'drizzle-orm';

import { cleanings } from '@/backend/src/database/schema/cleanings';
import * as calls from '@/contract/calls';
import type { Property } from '@/contract/properties/shapes';
import { localDateTime } from '@/contract/time';

import type { Person } from './api-client';
import { calendarText } from './feed-server';
import { serveLocally } from './loopback';
import type { Answer, FeedCase } from './replay-case';
import type { StagedBackend } from './staged-backend';

/** How a property stands after a step. Times are its own. */
export interface StepResult {
  case: string;
  step: number;
  cleanings: { id: string; start: string; windowEnd: string; guests: number; pet: boolean; baby: boolean }[];
  cancelled: string[];
  feedErrors: string[];
}

const PLAIN_PROPERTY = {
  name: 'Replay',
  street: '',
  town: 'Replay',
  lat: 0,
  lng: 0,
  positionExact: false,
  timeZone: 'UTC',
  bedrooms: 2,
  bathrooms: 1,
  maxGuests: 4,
  petsAllowed: true,
};

let hosts = 0;

async function cleaningsOf(
  { ctx }: StagedBackend,
  property: Property,
): Promise<Pick<StepResult, 'cleanings' | 'cancelled'>> {
  const local = (moment: Date): string => localDateTime(moment, property.timeZone);
  const all = await ctx.db
    .select()
    .from(cleanings)
    .where(eq(cleanings.propertyId, property.id))
    .orderBy(cleanings.scheduledStart);
  return {
    cleanings: all
      .filter(({ status }) => status !== 'cancelled')
      .map(({ id, scheduledStart, windowEnd, guests, pet, baby }) => ({
        id,
        start: local(scheduledStart),
        windowEnd: local(windowEnd),
        guests,
        pet,
        baby,
      })),
    cancelled: all
      .filter(({ status }) => status === 'cancelled')
      .map(({ scheduledStart }) => local(scheduledStart)),
  };
}

/** Plays a case as a host who pulls to refresh at each step. A feed that a step leaves out answers as before. */
export async function* playCase(backend: StagedBackend, feedCase: FeedCase): AsyncGenerator<StepResult> {
  const feeds: { name: string; answer: Answer; calendarId?: string }[] = [];
  const server = await serveLocally((request, response) => {
    const { status = 404, headers, body } = feeds[Number(request.url?.slice(1))]?.answer ?? {};
    response.writeHead(status, headers).end(body);
  });

  // A link that fails is refused, so a feed is added while it is still empty.
  async function connect(name: string, host: Person, propertyId: string): Promise<void> {
    const feed: (typeof feeds)[number] = { name, answer: { status: 200, body: calendarText(name, []) } };
    const link = `${server.url}/${feeds.push(feed) - 1}`;
    feed.calendarId = (
      await host.call(calls.addCalendar, { params: { propertyId }, body: { link } })
    ).calendar.id;
  }

  try {
    backend.clock.set(feedCase.steps[0]?.now ?? backend.clock.now());
    const profile = { phone: `+35193${1_000_000 + ++hosts}`, name: 'Host', role: 'organiser' } as const;
    let host = await backend.signIn(profile);
    const organisation = await host.call(calls.createOrganisation, { body: { name: 'Replay' } });
    const property = await host.call(calls.addProperty, {
      params: { organisationId: organisation.id },
      body: { ...PLAIN_PROPERTY, ...feedCase.property },
    });
    const params = { propertyId: property.id };

    for (const [step, { now, answers }] of feedCase.steps.entries()) {
      backend.clock.set(now);
      // Steps can lie further apart than a session lasts.
      await host.call(calls.getAccount).catch(async () => (host = await backend.signIn(profile)));
      for (const name of answers.keys()) {
        if (!feeds.some((feed) => feed.name === name)) await connect(name, host, property.id);
      }
      for (const feed of feeds) feed.answer = answers.get(feed.name) ?? feed.answer;
      await host.call(calls.syncProperty, { params });

      const { calendars } = await host.call(calls.listCalendars, { params });
      const failing = feeds.filter(
        ({ calendarId }) => calendars.find(({ id }) => id === calendarId)?.lastError,
      );
      const feedErrors = failing.map(({ name }) => name).sort();
      yield { case: feedCase.name, step, ...(await cleaningsOf(backend, property)), feedErrors };
    }
  } finally {
    await server.close();
  }
}
