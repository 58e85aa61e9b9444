import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, it, onTestFinished } from 'vitest';

import { outbox } from '@/backend/src/database/schema/notices';
import { composeMessages } from '@/backend/src/delivery/compose';
import { sendMessage } from '@/backend/src/delivery/send';
import { gatherMessages } from '@/backend/src/notices/gathering';
import { smtpSender } from '@/backend/src/services/mail';
import { smsByMail } from '@/backend/src/services/sms';
import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import { callerAt } from '@/dev/api-client';
import { SMS_DOMAIN } from '@/dev/environment';
import { startInbox } from '@/dev/inbox';
import { freePort, LOOPBACK } from '@/dev/loopback';
import { newPhone } from '@/test/support/backend';
import { startBackendProcess } from '@/test/support/backend-process';
import { aStaffedFlat, inboxOf, tell } from '@/test/support/messages';
import { backendForFile } from '@/test/support/shared-backend';

const backend = await backendForFile();

/** From now on SMS goes through a mail server that is down. Returns the way to start it. */
async function takeMailServerDown() {
  const port = await freePort();
  const recorded = backend.ctx.sms;
  backend.ctx.sms = smsByMail(
    smtpSender(`smtp://${LOOPBACK}:${port}`, 'hello@stayswept.test'),
    `{number}@${SMS_DOMAIN}`,
  );
  onTestFinished(() => void (backend.ctx.sms = recorded));
  return async () => {
    const inbox = await startInbox(port);
    onTestFinished(() => inbox.close());
    return (phone) => inbox.messages.filter(({ to }) => to === phone).map(({ text }) => text);
  };
}

async function passMinutes(minutes) {
  for (let minute = 0; minute < minutes; minute += 1) {
    backend.clock.advance(MINUTE);
    await backend.sweep();
  }
}

const offersTo = async (cleaner) => (await inboxOf(cleaner)).filter(({ kind }) => kind === 'offered');

describe('while the mail server is down', () => {
  it('backs off, says so in the history, and sends each message once when it is back', async () => {
    const { cleaner, invite, offer, read } = await aStaffedFlat(backend);
    const restart = await takeMailServerDown();
    const invited = newPhone();
    await invite({ phone: invited });
    const { id } = await offer();
    await passMinutes(8);
    expect(await backend.ctx.db.select().from(outbox)).toMatchObject([{ attempts: 5 }, { attempts: 5 }]);

    const textsTo = await restart();
    await passMinutes(5);
    expect(textsTo(cleaner.phone)).toEqual([expect.stringContaining('New job')]);
    expect(textsTo(invited)).toEqual([expect.stringContaining('invites you')]);
    expect(await offersTo(cleaner)).toHaveLength(1);
    expect((await read(id)).history.map(({ kind }) => kind)).toEqual([
      'created',
      'offered',
      'not_sent',
      'sent',
    ]);
  });

  it('drops what is outdated by the time that it is back', async () => {
    const { cleaner, offer, move, cancel } = await aStaffedFlat(backend);
    const restart = await takeMailServerDown();
    const [accepted, moved, cancelled] = [
      await offer('2027-03-10'),
      await offer('2027-03-11'),
      await offer('2027-03-12'),
    ];
    await backend.runJobs();
    await cleaner.call(calls.acceptOffers, {
      body: { offers: [{ cleaningId: accepted.id, version: accepted.version }] },
    });
    await move(moved.id, '2027-03-13');
    await cancel(cancelled.id);

    const textsTo = await restart();
    await passMinutes(1);
    expect(textsTo(cleaner.phone)).toEqual([
      expect.stringMatching(/^Stayswept: Your job has a new time\n.*\nJob cancelled\n/),
    ]);
  });
});

describe('with more than one process', () => {
  const offerThrough = (process, { owner, property }) =>
    callerAt(process.url, owner.token)(calls.createCleaning, {
      params: { propertyId: property.id },
      body: { day: '2027-03-10', time: '11:00' },
    });

  it('delivers what a process was sending when it was killed', async () => {
    const flat = await aStaffedFlat(backend);
    const port = await freePort();
    const silentMailServer = createServer((socket) => socket.on('error', () => undefined)).listen(
      port,
      LOOPBACK,
    );
    const doomed = await startBackendProcess(backend, { work: true, smtpUrl: `smtp://${LOOPBACK}:${port}` });
    onTestFinished(() => doomed.kill());
    await Promise.all([once(silentMailServer, 'connection'), offerThrough(doomed, flat)]);
    await doomed.kill();
    silentMailServer.close();

    await passMinutes(1);
    expect(flat.texts()).toEqual([]);
    await passMinutes(4);
    expect(flat.texts()).toEqual([expect.stringContaining('New job')]);
    expect(await offersTo(flat.cleaner)).toHaveLength(1);
  });

  it('delivers a notice whose queued job went down with its process', async () => {
    const { offer, texts } = await aStaffedFlat(backend);
    await offer();
    await backend.ctx.pool.query(
      'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );
    await backend.runJobs();
    expect(texts()).toEqual([]);

    await passMinutes(1);
    expect(texts()).toHaveLength(1);
  });

  it('delivers what a sync was holding back when it stopped short', async () => {
    const { cleaner, texts } = await aStaffedFlat(backend);
    await gatherMessages(backend.ctx, async (ctx) => {
      await tell(
        { ...backend, ctx },
        { kind: 'organisationClosed', to: { userId: cleaner.id }, label: 'Brilho' },
      );
      await passMinutes(2);
      expect(texts()).toEqual([]);
      await passMinutes(1);
      expect(texts()).toHaveLength(1);
    });
    await passMinutes(1);
    expect(texts()).toHaveLength(1);
  });

  it('sends once when several do the same work at the same moment', async () => {
    const { cleaner, offer, texts } = await aStaffedFlat(backend);
    const fourAtOnce = (work) => Promise.all([work(), work(), work(), work()]);
    await offer();
    await fourAtOnce(() => composeMessages(backend.ctx, { userIds: [cleaner.id] }));
    for (const { id } of await backend.ctx.db.select().from(outbox)) {
      await fourAtOnce(() => sendMessage(backend.ctx, { messageId: id }));
    }
    expect(texts()).toHaveLength(1);
  });
});
