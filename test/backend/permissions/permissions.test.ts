import { afterAll, expect, onTestFinished, test } from 'vitest';

import { API_PREFIX, type Call } from '@/contract/call';
import * as calls from '@/contract/calls';
import * as events from '@/contract/chat/events';

import { startFeedHost } from '../../support/calendars';
import { inboxOf } from '../../support/messages';
import { backendForFile } from '../../support/shared-backend';
import { foreignIdsIn } from './foreign-ids';
import { emit, request } from './requests';
import type { Row } from './rows';
import { secretsFrom } from './secrets';
import { takeSnapshot } from './snapshot';
import { tableFor } from './table';
import { buildWorld, type Caller } from './world';

const backend = await backendForFile();
const feeds = await startFeedHost();
afterAll(() => feeds.close());

const world = await buildWorld(backend, feeds);
const snapshot = await takeSnapshot(backend.ctx.pool);
const table = tableFor(world);
const foreignIds = foreignIdsIn(world);
const contract = new Map<string, Call>(Object.entries(calls));
const callers = Object.keys(world.people) as Caller[];

/** Makes a call or sends an event, and checks its status and that it gives nothing away. */
async function expectReply(name: string, caller: Caller, row: Row, statuses: number[]) {
  const [call, person] = [contract.get(name), world.people[caller]];
  const { status, text } = call
    ? await request(backend, person, call, { ...row, params: { ...world.ids, ...row.at } })
    : await emit(backend, person, name, row.body);
  expect.soft(status, `as ${caller}: ${text.slice(0, 200)}`).toBeOneOf(statuses);
  const leaked = secretsFrom(caller, row, world).filter((secret) => text.includes(secret));
  expect.soft(leaked, `shown to ${caller}`).toEqual([]);
}

async function expectChanged(tables: string[]) {
  const changed = await snapshot.changedTables();
  expect.soft(changed, 'the tables that changed').toEqual(tables);
  if (changed.length > 0) await snapshot.restore();
}

interface Operation {
  parameters?: { in: string }[];
  requestBody?: object;
}

/** The routes that the running server describes, by the name of their call where they have one. */
async function registeredRoutes() {
  const description = await fetch(`${backend.url}${API_PREFIX}/openapi.json`);
  const paths: Record<string, Record<string, Operation>> = (await description.json()).paths;
  const names = new Map(
    [...contract].map(([name, call]) => [`${call.method} ${API_PREFIX}${call.path}`, name]),
  );
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => {
      const route = `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`;
      const input = JSON.stringify([requestBody, parameters.filter((parameter) => parameter.in === 'query')]);
      return { name: names.get(route) ?? route, takesIds: input.includes('"uuid"') };
    }),
  );
}

test('every call, socket event and route has a row, except the two health checks', async () => {
  const eventNames = Object.values(events).flatMap((event) => ('payload' in event ? event.name : []));
  const routeNames = (await registeredRoutes()).map(({ name }) => name);
  const missing = [...contract.keys(), ...eventNames, ...routeNames].filter((name) => !table.has(name));
  expect(missing).toEqual(['GET /api/health', 'GET /api/health/ready']);
});

test('every call that takes an id in its body or query is tried with somebody else’s', async () => {
  const tried = new Set(foreignIds.map(([name]) => name));
  const takingIds = (await registeredRoutes()).filter(({ takesIds }) => takesIds).map(({ name }) => name);
  expect(new Set(takingIds)).toEqual(tried);
});

test.each([...table])('%s is for those whom its rows name', async (name, rows) => {
  const call = contract.get(name);
  for (const row of rows) {
    for (const caller of callers.filter((each) => !row.allowed.includes(each))) {
      const needsSession = caller === 'nobody' && !call?.open;
      await expectReply(name, caller, row, needsSession ? [401] : [403, 404, row.refusal]);
    }
    await expectChanged([]);
    for (const caller of row.allowed) {
      await expectReply(name, caller, row, [200]);
      if (call?.method !== 'GET') await snapshot.restore();
    }
  }
});

test.each(foreignIds)(
  '%s gives the %s nothing for an id that is not theirs (%#)',
  async (name, caller, changes) => {
    const [usual] = table.get(name);
    const row = {
      ...usual,
      query: { ...usual.query, ...changes.query },
      body: { ...usual.body, ...changes.body },
    };
    await expectReply(name, caller, row, [403, 404, changes.refusal ?? 409]);
    await expectChanged(changes.writes ?? []);
  },
);

test('a count of days tells a manager nothing of a property that is not theirs', async () => {
  const { people, ids, here, nextDoor, elsewhere } = world;
  const countAt = ({ propertyId }: typeof here) =>
    people.manager.call(calls.countScheduleDays, {
      params: ids,
      query: { from: '2027-03-02', to: '2027-03-02', propertyId },
    });
  const counts = await Promise.all([here, nextDoor, elsewhere].map(countAt));
  expect(counts.map((count) => JSON.stringify(count).includes('2027-03-02'))).toEqual([true, false, false]);
});

test('deleting an account closes no organisation but one’s own', async () => {
  onTestFinished(snapshot.restore);
  const { people, here, elsewhere } = world;
  const handovers = [here, elsewhere].map(({ organisationId }) => ({ organisationId, successorId: null }));
  for (const person of [people.manager, people.cleaner, people.otherOwner]) {
    await person.call(calls.deleteAccount, { body: { handovers } });
  }
  expect(await people.owner.call(calls.getProperty, { params: here })).toMatchObject({ name: here.name });
});

test.each([
  ['createCleaning', 'cleanerId'],
  ['changeCleaner', 'cleanerId'],
  ['assignCleanings', 'cleanerId'],
  ['createSeries', 'cleanerId'],
  ['changeSeries', 'cleanerId'],
  ['setPropertyCleaners', 'defaultCleanerId'],
])('the owner is told when a manager takes a job, and so its entry code, through %s', async (name, field) => {
  onTestFinished(snapshot.restore);
  const { owner, manager } = world.people;
  const [usual] = table.get(name);
  await expectReply(
    name,
    'manager',
    { ...usual, body: { ...usual.body, [field]: manager.membershipId } },
    [200],
  );
  expect((await inboxOf(owner)).map(({ kind }) => kind)).toContain('managerTookJob');
});
