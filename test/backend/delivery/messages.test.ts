import { afterAll, describe, expect, it } from 'vitest';

import * as calls from '@/contract/calls';
import { shiftDay } from '@/contract/time';
import { startFeedServer, stay } from '@/dev/feed-server';
import { addEmail, aStaffedFlat, inboxOf, tell, tokenIn } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();
const feeds = await startFeedServer();
afterAll(() => feeds.close());

describe('one message a person', () => {
  it('tells of a first import of 40 bookings once, with a link that accepts all 40', async () => {
    const { owner, cleaner, property, texts } = await aStaffedFlat(backend);
    const stays = Array.from({ length: 40 }, (_, n) =>
      stay(shiftDay('2027-03-08', 3 * n), shiftDay('2027-03-10', 3 * n)),
    );
    await owner.call(calls.addCalendar, {
      params: { propertyId: property.id },
      body: { link: feeds.serve('forty', stays) },
    });
    await backend.sweep();

    const params = { token: tokenIn(texts()[0]) };
    expect(texts().map((text) => text.split('\n'))).toEqual([
      [
        'Stayswept: 40 new jobs from Tagus Stays',
        'Harbour Loft',
        'Wed 10 March, 11:00',
        'Sat 13 March, 11:00',
        'and 38 more',
        `Answer: ${backend.url}/o/${params.token}`,
      ],
    ]);
    expect(await inboxOf(cleaner)).toMatchObject([{ kind: 'offered', count: 40 }, { kind: 'invited' }]);

    const link = await backend.call(calls.getOfferLink, { params });
    const offers = link.offers.map(({ id, version }) => ({ cleaningId: id, version }));
    expect(await backend.call(calls.acceptLinkedOffers, { params, body: { offers } })).toEqual({
      done: 40,
      skipped: 0,
    });
    expect((await inboxOf(owner))[0]).toMatchObject({ kind: 'accepted', count: 40 });
  });

  it('gathers one sync of several properties', async () => {
    const { owner, cleaner, organisationId, addProperty, texts } = await aStaffedFlat(backend);
    for (const name of ['one', 'two', 'three']) {
      const { id: propertyId } = await addProperty({ name, defaultCleanerId: cleaner.membershipId });
      await owner.call(calls.addCalendar, { params: { propertyId }, body: { link: feeds.serve(name, []) } });
      feeds.serve(name, [stay('2027-03-08', '2027-03-10')]);
    }
    backend.clock.set('2027-03-01T09:10:00Z');
    let syncing = true;
    const sync = owner
      .call(calls.syncOrganisation, { params: { organisationId } })
      .finally(() => (syncing = false));
    while (syncing) await backend.runJobs();
    await sync;
    await backend.runJobs();

    expect(texts()).toEqual([expect.stringContaining('3 new jobs')]);
    expect(await inboxOf(cleaner)).toMatchObject([{ kind: 'offered', count: 3 }, { kind: 'invited' }]);
  });

  it('gathers reminders that are due together', async () => {
    const { cleaner, offer, texts } = await aStaffedFlat(backend);
    const jobs = [await offer('2027-03-03', '11:00'), await offer('2027-03-03', '15:00')];
    await cleaner.call(calls.acceptOffers, {
      body: { offers: jobs.map(({ id, version }) => ({ cleaningId: id, version })) },
    });
    backend.clock.set('2027-03-02T20:30:00Z');
    await backend.sweep();

    expect(texts()).toEqual([expect.stringContaining('You have 2 jobs coming up')]);
  });

  it('counts a series as one offer', async () => {
    const { owner, property, texts } = await aStaffedFlat(backend);
    await owner.call(calls.createSeries, {
      params: { propertyId: property.id },
      body: { day: '2027-03-10', time: '17:30', recurrence: { every: 'week', interval: 1, weekdays: [3] } },
    });
    await backend.runJobs();

    expect(texts()).toEqual([
      expect.stringContaining('New job from Tagus Stays\nHarbour Loft, Recurring, from Wed 10 March, 17:30'),
    ]);
    const link = await backend.call(calls.getOfferLink, { params: { token: tokenIn(texts()[0]) } });
    expect(link.offers).toMatchObject([{ day: '2027-03-10', seriesOffer: true }]);
  });
});

describe('channels', () => {
  it('writes in the reader’s language and the property’s time, and notes it in the history', async () => {
    const { offer, move, read, texts } = await aStaffedFlat(
      backend,
      { language: 'de' },
      { timeZone: 'Asia/Tokyo' },
    );
    const { id } = await offer();
    await backend.runJobs();
    await move(id, '2027-03-11', '09:00');
    await backend.runJobs();

    expect(texts()[1]).toMatch(/neuen Termin\nHarbour Loft, .*11\. März, 09:00 \(statt .*10\. März, 11:00\)/);
    const sent = (await read(id)).history.filter(({ kind }) => kind === 'sent');
    expect(sent).toMatchObject(
      Array(2).fill({ details: { channel: 'sms' }, cleaner: { name: 'Inês Carvalho' } }),
    );
  });

  it('gives the proposed time to the organiser, and the time that stands once it is rejected', async () => {
    const { owner, cleaner, offer, texts } = await aStaffedFlat(backend);
    const { id: cleaningId, version } = await offer();
    const params = { cleaningId };
    await cleaner.call(calls.answerOffer, {
      params,
      body: { answer: 'propose', version, day: '2027-03-11', time: '09:00' },
    });
    await backend.runJobs();
    await owner.call(calls.decideProposal, { params, body: { decision: 'reject', version: version + 1 } });
    await backend.runJobs();

    expect(backend.textsTo(owner.phone)).toEqual([
      expect.stringContaining('Thu 11 March, 09:00 (instead of Wed 10 March, 11:00)'),
    ]);
    expect(texts()).toEqual([expect.stringContaining('\nHarbour Loft, Wed 10 March, 11:00\nAnswer: ')]);
  });

  it('uses e-mail once there is an address, and SMS again once it is removed', async () => {
    const { cleaner, offer, cancel, texts } = await aStaffedFlat(backend);
    const mails = await addEmail(backend, cleaner);
    const { id } = await offer();
    await backend.runJobs();
    await cleaner.call(calls.removeEmail);
    await cancel(id);
    await backend.runJobs();

    expect(mails()).toMatchObject([{ subject: 'New job from Tagus Stays' }]);
    expect(mails()[0].html).toContain(`href="${backend.url}/o/${tokenIn(mails()[0].text)}"`);
    expect(texts()).toEqual([expect.stringContaining('Job cancelled')]);
  });

  it('follows the reader’s settings for each group', async () => {
    const { cleaner, offer, cancel, texts } = await aStaffedFlat(backend);
    const mails = await addEmail(backend, cleaner);
    await cleaner.call(calls.updateNoticeSettings, { body: { channels: { offers: [] } } });
    await cleaner.call(calls.updateNoticeSettings, { body: { channels: { changes: ['sms', 'email'] } } });
    const { id } = await offer();
    await backend.runJobs();
    await cancel(id);
    await backend.runJobs();

    expect(mails()).toMatchObject([{ subject: 'Job cancelled' }]);
    expect(texts()).toEqual([expect.stringContaining('Job cancelled')]);
  });

  it('keeps typed markup as text in an e-mail', async () => {
    const markup = '<img src=x onerror="alert(1)"> {{count}} $t(common.add)';
    const { owner, cleaner, offer } = await aStaffedFlat(backend, { name: markup }, { name: markup });
    const mails = await addEmail(backend, owner);
    const { id: cleaningId, version } = await offer();
    const body = { answer: 'propose', version, day: '2027-03-11', time: '09:00', note: markup } as const;
    await cleaner.call(calls.answerOffer, { params: { cleaningId }, body });
    await backend.runJobs();

    const [{ text, html }] = mails();
    expect(text.split(markup)).toHaveLength(4);
    expect(html).toContain('&#60;img src=x onerror=&#34;alert(1)&#34;&#62;');
    expect(html).not.toContain('<img');
  });
});

describe('quiet hours', () => {
  async function remindAt(now, jobTime) {
    const flat = await aStaffedFlat(backend, {}, { timeZone: 'Pacific/Auckland' });
    const job = await flat.offer('2027-04-01', jobTime);
    await flat.cleaner.call(calls.acceptOffers, {
      body: { offers: [{ cleaningId: job.id, version: job.version }] },
    });
    backend.clock.set(now);
    await backend.sweep();
    return flat.texts;
  }

  it('hold a reminder from 21:00 until 07:00 at the property', async () => {
    const texts = await remindAt('2027-03-31T21:00:00+13:00', '09:00');
    backend.clock.set('2027-04-01T06:59:00+13:00');
    await backend.sweep();
    expect(texts()).toEqual([]);

    backend.clock.set('2027-04-01T07:00:00+13:00');
    await backend.sweep();
    expect(texts()).toEqual([expect.stringContaining('You have a job coming up')]);
  });

  it.each([
    ['20:59', '09:00'],
    ['23:00', '08:59'],
  ])('let a reminder through at %s for a job at %s', async (now, jobTime) => {
    const texts = await remindAt(`2027-03-31T${now}:00+13:00`, jobTime);
    expect(texts()).toHaveLength(1);
  });

  it('do not take a job that is over for an early one', async () => {
    const { owner, property } = await aStaffedFlat(backend);
    await owner.call(calls.updateNoticeSettings, { body: { quietForAll: true } });
    backend.clock.set('2027-03-01T22:00:00Z');
    await tell(backend, {
      kind: 'broken',
      to: 'owners',
      propertyId: property.id,
      start: '2027-03-01T18:00:00Z',
    });
    await backend.runJobs();
    expect(backend.textsTo(owner.phone)).toEqual([]);
  });

  it('hold other messages only for somebody who chooses so', async () => {
    const [awake, asleep] = [await aStaffedFlat(backend), await aStaffedFlat(backend)];
    await asleep.cleaner.call(calls.updateNoticeSettings, {
      body: { quietForAll: true, channels: { chat: ['sms'] } },
    });
    backend.clock.set('2027-03-01T23:00:00Z');
    await Promise.all([awake.offer(), asleep.offer()]);
    const { organisationId, owner, cleaner } = asleep;
    await tell(backend, {
      kind: 'chatMessage',
      to: { userId: cleaner.id },
      organisationId,
      actorId: owner.id,
    });
    await backend.runJobs();
    expect([awake.texts().length, asleep.texts().length]).toEqual([1, 0]);

    backend.clock.set('2027-03-02T07:00:00Z');
    await backend.sweep();
    expect(asleep.texts()).toEqual([expect.stringMatching(/New job.*Message from Olivia Hart/s)]);
  });
});
