import { randomUUID } from 'node:crypto';

import * as calls from '@/contract/calls';
import { messageEvent, replyEvent } from '@/contract/chat/events';
import type { ProfileInput } from '@/contract/recruiting/shapes';
import type { Person } from '@/dev/api-client';
import { jobClient } from '@/dev/job-client';
import { SAMPLE_ACCOUNTS, sampleAccounts } from '@/dev/samples/vendor-accounts';

import { newPhone, type TestBackend } from '../../support/backend';
import { booked, closed, type FeedHost, march } from '../../support/calendars';
import { setChecklist } from '../../support/checklist';
import { accept, addCleaning, propose, readCleaning } from '../../support/cleanings';
import { aHost, type Host } from '../../support/host';
import { AT_THE_DOOR, finish, reportIssue } from '../../support/job-runs';
import { inboxOf, tokenIn } from '../../support/messages';
import { emit } from './requests';

export const ENTRY_CODE = 'door#4817';
export const VENDOR_KEYS = SAMPLE_ACCOUNTS.map(({ vendor, key, secret }) => ({ vendor, key, secret }));
export const PROFILE: ProfileInput = {
  home: { ...AT_THE_DOOR, town: 'Lisbon' },
  radiusKm: 20,
  languages: [],
  experience: null,
  listed: true,
};
export const MONTHLY = {
  day: march(20),
  time: '09:00',
  recurrence: { every: 'month', dayOfMonth: 20 },
} as const;

/** A property with a room, a task, a supply that has run out and a cleaning that needs a cleaner. */
async function aPlace({ owner, organisationId, addProperty }: Host, name: string, street: string) {
  const { id: propertyId } = await addProperty({ name, street });
  const params = { propertyId };
  const [{ id: taskId }] = await setChecklist(owner, propertyId, { Kitchen: ['Wipe'] });
  const [{ id: roomId }] = (await owner.call(calls.getChecklist, { params })).rooms;
  const { id: supplyId } = await owner.call(calls.addSupply, {
    params,
    body: { name: 'Candles', unit: '', stock: 1, perGuest: 1, alertThreshold: 2 },
  });
  const { id: cleaningId } = await addCleaning(owner, propertyId, { day: march(2) });
  await owner.call(calls.setEntryCode, { params, body: { code: ENTRY_CODE } });
  return { name, street, organisationId, propertyId, roomId, taskId, supplyId, cleaningId };
}

/** A cleaning in each status. */
async function jobsOf(backend: TestBackend, owner: Person, cleaner: Host['owner'], propertyId: string) {
  const offer = async (day: number) =>
    (await addCleaning(owner, propertyId, { day: march(day), cleanerId: cleaner.membershipId })).id;
  const [done, running, accepted, proposed, cancelled] = [
    await offer(1),
    await offer(1),
    await offer(12),
    await offer(13),
    await offer(14),
  ];
  for (const id of [done, running, accepted]) await accept(cleaner, id);
  for (const id of [done, running]) await jobClient(backend, cleaner, id).checkIn(AT_THE_DOOR);
  const job = jobClient(backend, cleaner, done);
  await reportIssue(job, 'broken', 'The lamp');
  await finish(job);
  await propose(cleaner, proposed, march(15), '10:00');
  await owner.call(calls.cancelCleaning, { params: { cleaningId: cancelled } });
  await backend.runJobs();
  const pending = await offer(16);
  await backend.runJobs();

  const seen = async (cleaningId: string) => ({
    cleaningId,
    version: (await readCleaning(owner, cleaningId)).version,
  });
  return {
    done: await seen(done),
    running: await seen(running),
    accepted: await seen(accepted),
    proposed: await seen(proposed),
    cancelled: await seen(cancelled),
    pending: await seen(pending),
  };
}

/** Two feeds that overlap in a way that raises a question. */
async function calendarsAt(feeds: FeedHost, owner: Person, propertyId: string) {
  const params = { propertyId };
  const add = (link: string) => owner.call(calls.addCalendar, { params, body: { link } });
  const { calendar } = await add(feeds.serve([booked('a', 6, 9)], 'private-feed-airbnb'));
  await add(feeds.serve([closed(3, 9)], 'private-feed-booking'));
  const { questions } = await owner.call(calls.listCalendars, { params });
  const { entries } = await owner.call(calls.getCalendarMonth, { params, query: { month: '2027-03' } });
  return { calendarId: calendar.id, questionId: questions[0].id, bookingId: entries[0].id };
}

async function connect({ owner, organisationId }: Host, body: (typeof VENDOR_KEYS)[number]) {
  const { id: connectionId } = await owner.call(calls.addConnection, { params: { organisationId }, body });
  const { listings } = await owner.call(calls.getConnection, { params: { connectionId } });
  return { connectionId, listingId: listings[0].id };
}

/** An open request, and the thread of an applicant who has answered it. */
async function recruit(backend: TestBackend, owner: Person, applicant: Person, propertyId: string) {
  await applicant.call(calls.saveCleanerProfile, { body: PROFILE });
  const { id: requestId } = await owner.call(calls.sendRecruitRequest, {
    params: { propertyId },
    body: { radiusKm: 20, message: '' },
  });
  await emit(backend, applicant, replyEvent.name, { requestId });
  const [{ id: threadId }] = (await applicant.call(calls.listThreads, { query: {} })).threads;
  for (const writer of [applicant, owner]) {
    await emit(backend, writer, messageEvent.name, { id: randomUUID(), threadId, text: 'Between us' });
  }
  return { requestId, threadId };
}

/** Codes that have been sent and not yet typed: one to sign in, and one for the owner's e-mail address. */
async function waitingCodes(backend: TestBackend, owner: Person) {
  const [phone, email] = [newPhone(), 'olivia@example.com'];
  await backend.call(calls.requestCode, { body: { phone } });
  await owner.call(calls.requestEmailCode, { body: { email } });
  const lastCode = (sent: { text: string }[]) => /\d{6}/.exec(sent.at(-1).text)[0];
  return { signIn: { phone, code: lastCode(backend.sms) }, email: { email, code: lastCode(backend.mail) } };
}

/**
 * One organisation with something of every kind at the property `here`, and the people around it.
 * `nextDoor` is its other property, and `elsewhere` is another organisation's.
 */
export async function buildWorld(backend: TestBackend, feeds: FeedHost) {
  backend.vendors.accounts.push(...sampleAccounts(backend.clock.now()));
  const host = await aHost(backend);
  const otherHost = await aHost(backend, { name: 'Sam Stranger' }, 'Porto Rooms');
  const here = await aPlace(host, 'Harbour Loft', 'Rua do Alecrim');
  const nextDoor = await aPlace(host, 'Garden Studio', 'Rua das Amoreiras');
  const elsewhere = await aPlace(otherHost, 'Ribeira Room', 'Cais da Estiva');
  await otherHost.addManager([elsewhere.propertyId]);
  const { owner, organisationId } = host;
  const { propertyId } = here;

  const people = {
    owner,
    manager: await host.addManager([propertyId]),
    managerOutOfScope: await host.addManager([nextDoor.propertyId]),
    cleaner: await host.addCleaner(),
    otherCleaner: await host.addCleaner(),
    /** Once both a manager here and the cleaner of a job. */
    removedMember: await host.addManager([propertyId]),
    otherOwner: otherHost.owner,
    /** Not in the team. Without a name, so that nothing may fall back on their number. */
    applicant: await backend.signIn({ name: undefined }),
    nobody: null,
  };
  const { membershipId: removedId } = people.removedMember;
  const lostJob = await addCleaning(owner, propertyId, { day: march(1), cleanerId: removedId });
  await accept(people.removedMember, lostJob.id);
  await owner.call(calls.removeMember, { params: { membershipId: removedId } });

  const { cleaner } = people;
  const { membershipId } = cleaner;
  const jobs = await jobsOf(backend, owner, cleaner, propertyId);
  const report = await owner.call(calls.getReport, { params: jobs.done });
  await owner.call(calls.createSeries, { params: { propertyId }, body: MONTHLY });
  const { series } = await owner.call(calls.listSeries, { params: { propertyId } });

  const world = {
    host,
    people,
    here,
    nextDoor,
    elsewhere: { ...elsewhere, ...(await connect(otherHost, VENDOR_KEYS[1])) },
    jobs: { ...jobs, lost: { cleaningId: lostJob.id } },
    seriesDate: series[0].date,
    /** What fills a call's path, unless its row names something else. */
    ids: {
      ...here,
      ...(await calendarsAt(feeds, owner, propertyId)),
      ...(await connect(host, VENDOR_KEYS[0])),
      ...(await recruit(backend, owner, people.applicant, propertyId)),
      organisationId,
      membershipId,
      cleaningId: jobs.accepted.cleaningId,
      issueId: report.issues[0].id,
      mediaId: randomUUID(),
      token: tokenIn(backend.textsTo(cleaner.phone).at(-1)),
    },
    teamThread: await owner.call(calls.openTeamThread, { params: { membershipId }, body: {} }),
    invitations: {
      /** Unanswered, so it gives no rights yet. */
      toOtherOwner: { membershipId: (await host.invite({ phone: otherHost.owner.phone })).id },
      toManager: {
        membershipId: (await host.invite({ phone: newPhone(), role: 'manager', propertyIds: [propertyId] }))
          .id,
      },
    },
    ownersNoticeId: (await inboxOf(owner))[0].id,
    fileTicket: Object.fromEntries(new URL(report.media[0].path, backend.url).searchParams),
    spareLink: feeds.serve([booked('b', 22, 25)]),
    codes: await waitingCodes(backend, owner),
  };
  // Settles the supply alerts, which a later call would otherwise bring up to date in passing.
  await backend.sweep();
  return world;
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Caller = keyof World['people'];
