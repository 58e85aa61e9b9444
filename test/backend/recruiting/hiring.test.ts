import { expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { addCleaning } from '@/test/support/cleanings';
import { inboxOf } from '@/test/support/messages';
import { aRecruiter } from '@/test/support/recruiting';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();

const openingsOf = async (cleaner) => (await cleaner.call(calls.listOpenings)).openings;
const kindsFor = async (person) => (await inboxOf(person)).map(({ kind }) => kind);
const hire = (organiser, threadId, makeDefault = false) =>
  organiser.call(calls.hireCleaner, { params: { threadId }, body: { makeDefault } });

async function twoReplies() {
  const host = await aRecruiter(backend);
  const [ana, rui] = [await host.aNeighbour('Ana', 8), await host.aNeighbour('Rui', 15)];
  const { id: requestId } = await host.sendRequest();
  const replying = async (cleaner) => ({ ...cleaner, threadId: await cleaner.showInterest(requestId) });
  return { ...host, requestId, ana: await replying(ana), rui: await replying(rui) };
}

it('sends a request to those whom the search finds, and keeps one open a property', async () => {
  const { aNeighbour, sendRequest } = await aRecruiter(backend);
  const [near, far] = [await aNeighbour('Near', 8), await aNeighbour('Far', 30)];
  const hidden = await aNeighbour('Hidden', 8, { listed: false });

  const request = await sendRequest(20);
  expect(await Promise.all([near, far, hidden].map(kindsFor))).toEqual([['recruitRequest'], [], []]);
  expect(await openingsOf(near)).toMatchObject([{ town: 'Lisbon', distanceKm: 8, threadId: null }]);
  expect(await openingsOf(hidden)).toHaveLength(1);
  expect(await openingsOf(far)).toEqual([]);
  await expect(far.showInterest(request.id)).rejects.toMatchObject({ code: 'recruiting.notOpen' });
  await expect(sendRequest()).rejects.toMatchObject({ code: 'recruiting.alreadyOpen' });
});

it('opens one thread for a cleaner’s interest, and tells the organisers once', async () => {
  const { owner, aNeighbour, sendRequest } = await aRecruiter(backend);
  const ana = await aNeighbour('Ana', 8);
  const { id: requestId } = await sendRequest();
  const office = await connectSocket(backend.url, owner.token);

  const [threadId, again] = await Promise.all([ana.showInterest(requestId), ana.showInterest(requestId)]);
  expect(again).toBe(threadId);
  await expect.poll(() => office.received('reply')).toEqual([{ requestId, threadId }]);
  expect(await kindsFor(owner)).toEqual(['recruitInterest']);
});

it('shows neither the property nor a phone number before hiring', async () => {
  const { owner, ana, property, search, readRequest } = await twoReplies();
  const params = { threadId: ana.threadId };
  await ana.say(ana.threadId, 'Hello');
  const seenBy = (person) => [
    inboxOf(person),
    person.call(calls.listThreads, { query: {} }),
    person.call(calls.listMessages, { params, query: {} }),
  ];

  const byCleaner = JSON.stringify(await Promise.all([...seenBy(ana), openingsOf(ana)]));
  expect(byCleaner).toContain(property.town);
  for (const secret of [property.id, property.name, property.street, `${property.lat}`, owner.phone]) {
    expect(byCleaner).not.toContain(secret);
  }
  expect(JSON.stringify(await Promise.all([...seenBy(owner), search(20), readRequest()]))).not.toContain(
    ana.phone,
  );
  await expect(ana.call(calls.getReply, { params })).rejects.toMatchObject({ status: 403 });
});

it('hires into the team, fills the request, tells the others and offers the waiting cleanings', async () => {
  const { owner, organisationId, property, ana, rui, readRequest } = await twoReplies();
  const cleaning = await addCleaning(owner, property.id, {});
  const { membershipId } = await hire(owner, ana.threadId, true);

  const { members } = await owner.call(calls.listMembers, { params: { organisationId } });
  expect(members.find(({ id }) => id === membershipId)).toMatchObject({
    role: 'cleaner',
    status: 'active',
    phone: ana.phone,
  });
  expect(await readRequest()).toMatchObject({ status: 'filled', replies: [{ status: 'hired' }] });
  expect((await ana.call(calls.getAgenda)).offers).toMatchObject([{ id: cleaning.id }]);
  expect(await kindsFor(ana)).toContain('hired');
  expect(await kindsFor(rui)).toContain('notHired');
  expect(await openingsOf(rui)).toEqual([]);

  await owner.call(calls.removeMember, { params: { membershipId } });
  await expect(ana.say(ana.threadId, 'Hello?')).rejects.toMatchObject({ status: 403 });
});

it('fills a request once when two are hired at the same moment', async () => {
  const { owner, ana, rui } = await twoReplies();
  const outcomes = await Promise.allSettled([hire(owner, ana.threadId), hire(owner, rui.threadId)]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

it('uses the invitation of a cleaner who already has one', async () => {
  const { owner, ana, invite } = await twoReplies();
  const invited = await invite({ phone: ana.phone });
  expect(await hire(owner, ana.threadId)).toEqual({ membershipId: invited.id });
});

it('lets only the property’s organisers decide', async () => {
  const { property, ana, requestId, addManager, addProperty } = await twoReplies();
  for (const other of [ana, await addManager([(await addProperty()).id])]) {
    await expect(hire(other, ana.threadId)).rejects.toMatchObject({ status: 403 });
    await expect(other.call(calls.closeRecruitRequest, { params: { requestId } })).rejects.toMatchObject({
      status: 403,
    });
  }
  expect(await hire(await addManager([property.id]), ana.threadId)).toHaveProperty('membershipId');
});

it('declines a reply for good, and closes a request so that another can be sent', async () => {
  const { owner, ana, rui, requestId, readRequest, sendRequest } = await twoReplies();
  await owner.call(calls.declineReply, { params: { threadId: ana.threadId } });
  expect(await readRequest()).toMatchObject({ status: 'open', replies: [{ cleaner: { name: 'Rui' } }] });
  await expect(ana.say(ana.threadId, 'Why?')).rejects.toMatchObject({ code: 'chat.closed' });
  await expect(ana.showInterest(requestId)).rejects.toMatchObject({ code: 'recruiting.notOpen' });

  await owner.call(calls.closeRecruitRequest, { params: { requestId } });
  expect(await kindsFor(rui)).toContain('notHired');
  expect(await openingsOf(rui)).toEqual([]);
  const { id } = await sendRequest();
  expect(await readRequest()).toMatchObject({ id, status: 'open', replies: [] });
});

it('does not hire a cleaner who has left the thread, until they return', async () => {
  const { owner, ana, requestId } = await twoReplies();
  await ana.call(calls.leaveThread, { params: { threadId: ana.threadId } });
  await expect(hire(owner, ana.threadId)).rejects.toMatchObject({ code: 'recruiting.notWaiting' });
  expect(await ana.showInterest(requestId)).toBe(ana.threadId);
  expect(await hire(owner, ana.threadId)).toHaveProperty('membershipId');
});

it('drops a deleted account from the search, and leaves its messages nameless', async () => {
  const { owner, ana, search } = await twoReplies();
  const params = { threadId: ana.threadId };
  await ana.say(ana.threadId, 'Hello');
  await ana.call(calls.deleteAccount, { body: { handovers: [] } });

  expect((await search(20)).cleaners).toMatchObject([{ name: 'Rui' }]);
  expect(await owner.call(calls.getThread, { params })).toMatchObject({ name: null, state: 'closed' });
  expect((await owner.call(calls.listMessages, { params, query: {} })).messages).toMatchObject([
    { text: 'Hello', senderId: null, senderName: null },
  ]);
});
