import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import * as calls from '@/contract/calls';
import { joinEvent, messageEvent } from '@/contract/chat/events';
import { askOver, chatClient } from '@/dev/chat-client';
import { startBackendProcess } from '@/test/support/backend-process';
import { aHost } from '@/test/support/host';
import { inboxOf } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';
import { connectSocket } from '@/test/support/socket';

const backend = await backendForFile();

const open = async (person, { membershipId }, propertyId?: string) =>
  (await person.call(calls.openTeamThread, { params: { membershipId }, body: { propertyId } })).threadId;
const threadsOf = async (person) => (await person.call(calls.listThreads, { query: {} })).threads;
const unreadOf = async (person) => (await person.call(calls.countUnreadMessages)).count;
const chatNoticesOf = async (person) => (await inboxOf(person)).filter(({ kind }) => kind === 'chatMessage');

async function aThread() {
  const host = await aHost(backend);
  const cleaner = await host.addCleaner();
  const threadId = await open(host.owner, cleaner);
  const params = { threadId };
  return {
    ...host,
    cleaner,
    params,
    say: (person, text, id?: string) => chatClient(backend, person).say(threadId, text, id),
    read: (person, before?: number) => person.call(calls.listMessages, { params, query: { before } }),
  };
}

it('carries a message between two processes', async () => {
  const { owner, cleaner, params, say } = await aThread();
  const other = await startBackendProcess(backend);
  onTestFinished(other.kill);
  const phone = await connectSocket(other.url, cleaner.token);
  await askOver(phone.socket, joinEvent, params);

  const message = await say(owner, '  Olá, <b>Inês</b> ');
  expect(message.text).toBe('Olá, <b>Inês</b>');
  await expect.poll(() => phone.received('message'), { timeout: 10_000 }).toEqual([message]);
});

it('lets only members join, write and read', async () => {
  const { params, say, read, cleaner, addCleaner, addManager, addProperty } = await aThread();
  const manager = await addManager([(await addProperty()).id]);
  const [colleague, stranger] = [await addCleaner(), (await aHost(backend)).owner];
  for (const outsider of [manager, colleague, stranger]) {
    const { socket } = await connectSocket(backend.url, outsider.token);
    await expect(askOver(socket, joinEvent, params)).rejects.toMatchObject({ status: 403 });
    await expect(say(outsider, 'Hello')).rejects.toMatchObject({ status: 403 });
    await expect(read(outsider)).rejects.toMatchObject({ status: 403 });
  }
  for (const outsider of [colleague, stranger])
    await expect(open(outsider, cleaner)).rejects.toMatchObject({ status: 403 });
});

it('gives a manager a thread of their own, which a cleaner reaches from the manager’s property', async () => {
  const { owner, cleaner, params, say, addManager, addProperty } = await aThread();
  const [managed, other] = [await addProperty(), await addProperty()];
  const manager = await addManager([managed.id]);
  const threadId = await open(manager, cleaner);
  expect([await open(cleaner, cleaner, managed.id), await open(cleaner, cleaner, other.id)]).toEqual([
    threadId,
    params.threadId,
  ]);

  await say(cleaner, 'About the other place');
  await chatClient(backend, cleaner).say(threadId, 'About yours');
  expect(await threadsOf(manager)).toMatchObject([{ lastText: 'About yours', unread: 1 }]);
  expect(await chatNoticesOf(manager)).toHaveLength(1);
  expect(await threadsOf(owner)).toHaveLength(2);
});

it('stores a message once, however often it is sent', async () => {
  const { owner, say, read } = await aThread();
  const id = randomUUID();
  const [first, second] = await Promise.all([say(owner, 'Hello', id), say(owner, 'Hello', id)]);
  expect(second).toEqual(first);
  expect((await read(owner)).messages).toEqual([first]);
});

it('keeps a burst in order, pages it, and refuses a flood', async () => {
  const { owner, cleaner, params, say, read } = await aThread();
  const { socket } = await connectSocket(backend.url, owner.token);
  const texts = Array.from({ length: 60 }, (_, index) => `Line ${index}`);
  await Promise.all(
    texts.map((text) => askOver(socket, messageEvent, { ...params, id: randomUUID(), text })),
  );

  const newest = await read(cleaner);
  const oldest = await read(cleaner, newest.next);
  expect([...newest.messages, ...oldest.messages].map(({ text }) => text).reverse()).toEqual(texts);
  expect(oldest.next).toBeNull();
  await expect(say(owner, 'One more')).rejects.toMatchObject({ code: 'chat.tooMany' });
});

it('refuses an empty or overlong message', async () => {
  const { owner, say } = await aThread();
  for (const text of [' \n', 'a'.repeat(2001)])
    await expect(say(owner, text)).rejects.toMatchObject({ status: 400 });
});

it('counts the unread, with one notice for a run of messages until they are read', async () => {
  const { owner, cleaner, params, say } = await aThread();
  await say(owner, 'One');
  await say(owner, 'Two');
  expect([await unreadOf(cleaner), await unreadOf(owner)]).toEqual([2, 0]);
  expect(await chatNoticesOf(cleaner)).toMatchObject([{ subjects: [{ note: 'One' }] }]);

  await cleaner.call(calls.markThreadRead, { params, body: { sequence: 99 } });
  await say(owner, 'Three');
  expect(await unreadOf(cleaner)).toBe(1);
  expect(await chatNoticesOf(cleaner)).toMatchObject([{ subjects: [{ note: 'Three' }] }]);
});

it('lets a cleaner leave, and only the cleaner brings the thread back', async () => {
  const { owner, cleaner, params, say } = await aThread();
  await say(owner, 'Hello');
  await expect(owner.call(calls.leaveThread, { params })).rejects.toMatchObject({ status: 403 });
  await cleaner.call(calls.leaveThread, { params });
  await open(owner, cleaner);
  expect([await threadsOf(cleaner), await unreadOf(cleaner)]).toEqual([[], 0]);
  await expect(say(owner, 'Still there?')).rejects.toMatchObject({ code: 'chat.left' });

  await open(cleaner, cleaner);
  expect(await say(owner, 'Welcome back')).toMatchObject({ sequence: 2 });
});

it('ends a removed cleaner’s part in the thread', async () => {
  const { owner, cleaner, say, read } = await aThread();
  await owner.call(calls.removeMember, { params: { membershipId: cleaner.membershipId } });
  await expect(read(cleaner)).rejects.toMatchObject({ status: 403 });
  await expect(say(owner, 'Hello')).rejects.toMatchObject({ code: 'chat.closed' });
});
