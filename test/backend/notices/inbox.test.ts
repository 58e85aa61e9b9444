import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '@/backend/src/database/schema/accounts';
import { storeNotices } from '@/backend/src/notices/store';
import { transact } from '@/backend/src/platform/transaction';
import * as calls from '@/contract/calls';

import { aStaffedFlat, inboxOf, tell } from '../../support/messages';
import { backendForFile } from '../../support/shared-backend';
import { connectSocket } from '../../support/socket';

const backend = await backendForFile();

const ofKind = async (person, wanted) => (await inboxOf(person)).filter(({ kind }) => kind === wanted);
const write = (person, note, actorId?) =>
  tell(backend, { kind: 'chatMessage', to: { userId: person.id }, note, actorId });

describe('who is told', () => {
  it('reaches owners and the property’s managers, but not other managers or whoever acted', async () => {
    const flat = await aStaffedFlat(backend);
    const propertyId = flat.property.id;
    const [inScope, acting] = [await flat.addManager([propertyId]), await flat.addManager([propertyId])];
    const elsewhere = await flat.addManager([(await flat.addProperty({ name: 'Garden Studio' })).id]);
    await tell(
      backend,
      { kind: 'broken', to: 'organisers', propertyId, actorId: acting.membershipId },
      { kind: 'codesSeen', to: 'owners', propertyId },
    );

    const everybody = [flat.owner, inScope, acting, elsewhere, flat.cleaner];
    const counts = (kind) =>
      Promise.all(everybody.map(async (person) => (await ofKind(person, kind)).length));
    expect(await counts('broken')).toEqual([1, 1, 0, 0, 0]);
    expect(await counts('codesSeen')).toEqual([1, 0, 0, 0, 0]);
  });

  it('gives an invited number only its invitation, in its own language', async () => {
    const flat = await aStaffedFlat(backend);
    const invited = await backend.signIn({ language: 'fr', role: 'cleaner' });
    await flat.setCleaners(flat.property.id, (await flat.invite({ phone: invited.phone })).id);
    await flat.offer();
    await backend.runJobs();

    expect(await inboxOf(invited)).toMatchObject([{ kind: 'invited', organisationName: 'Tagus Stays' }]);
    expect(backend.textsTo(invited.phone)).toEqual([
      expect.stringContaining('Olivia Hart vous invite à rejoindre Tagus Stays'),
    ]);
  });

  it('tells nobody of a change that was rolled back', async () => {
    const reader = await backend.signIn();
    const { socket, received } = await connectSocket(backend.url, reader.token);
    const undone = transact(backend.ctx, async (tx) => {
      await storeNotices(tx, [{ kind: 'chatMessage', to: { userId: reader.id }, note: 'undone' }]);
      throw new Error('rolled back');
    });
    await expect(undone).rejects.toThrow('rolled back');
    await write(reader, 'kept');

    await expect.poll(() => received('notice')).toMatchObject([{ subjects: [{ note: 'kept' }] }]);
    expect(await inboxOf(reader)).toEqual(received('notice'));
    socket.close();
  });
});

describe('the inbox', () => {
  it('pages through notices of the same moment, newest first', async () => {
    const reader = await backend.signIn();
    const notes = Array.from({ length: 35 }, (_, index) => `note ${index}`);
    for (const note of notes) await write(reader, note);

    const first = await reader.call(calls.listNotices, { query: {} });
    const second = await reader.call(calls.listNotices, { query: { before: first.next } });
    expect([...first.notices, ...second.notices].map(({ subjects }) => subjects[0].note)).toEqual(
      notes.toReversed(),
    );
    expect(second.next).toBeNull();
  });

  it('counts the unread, and marks one, or all up to one, for their reader only', async () => {
    const [reader, stranger] = [await backend.signIn(), await backend.signIn()];
    for (const note of ['a', 'b', 'c', 'd']) await write(reader, note);
    const [d, c, b] = await inboxOf(reader);

    await stranger.call(calls.markNoticesRead, { body: { noticeId: d.id, andEarlier: true } });
    await reader.call(calls.markNoticesRead, { body: { noticeId: b.id } });
    expect(await reader.call(calls.getUnreadNotices)).toEqual({ count: 3, newest: d });

    await reader.call(calls.markNoticesRead, { body: { noticeId: c.id, andEarlier: true } });
    expect(await reader.call(calls.getUnreadNotices)).toEqual({ count: 1, newest: d });
    expect(await stranger.call(calls.getUnreadNotices)).toEqual({ count: 0, newest: null });
  });

  it('no longer names somebody whose account is gone', async () => {
    const [reader, writer] = [await backend.signIn(), await backend.signIn({ name: 'Marek Kowal' })];
    await write(reader, 'Hello', writer.id);
    expect(await inboxOf(reader)).toMatchObject([{ personName: 'Marek Kowal' }]);

    await backend.ctx.db.delete(users).where(eq(users.id, writer.id));
    expect(await inboxOf(reader)).toMatchObject([{ personName: null }]);
  });
});
