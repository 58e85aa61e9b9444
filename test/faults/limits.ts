import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import * as calls from '@/contract/calls';
import { shiftDay } from '@/contract/time';
import { callerAt } from '@/dev/api-client';
import { calendarText, stay } from '@/dev/feed-server';
import { startInbox } from '@/dev/inbox';
import { jobClient } from '@/dev/job-client';
import { serveLocally } from '@/dev/loopback';

import { newPhone, type TestBackend } from '../support/backend';
import { startBackendProcess } from '../support/backend-process';
import { addCleaning } from '../support/cleanings';
import { aJobToday, aPhoto, AT_THE_DOOR, aVideo } from '../support/job-runs';
import { inboxOf } from '../support/messages';

const HEAP_CAP_MB = 256;
const MB = 2 ** 20;

const nights = (count: number) =>
  Array.from({ length: count }, (_, night) =>
    stay(shiftDay('2027-03-02', night), shiftDay('2027-03-03', night), { uid: `n${night}` }),
  );

/** Serves `/bytes/N`, `/events/N`, `/seconds/N` and `/redirects/N`. */
const serveAwkwardFeeds = () =>
  serveLocally(async (request, response) => {
    const [, measure, given] = request.url.split('/');
    const amount = Number(given);
    if (measure === 'redirects' && amount > 0)
      return response.writeHead(302, { location: `${amount - 1}` }).end();
    if (measure === 'seconds') await sleep(amount * 1000);
    const text = calendarText('feed', nights(measure === 'events' ? amount : 1));
    response.end(
      measure === 'bytes' ? text.replace('SUMMARY:', `SUMMARY:${'x'.repeat(amount - text.length)}`) : text,
    );
  });

/** Makes "do it N times in all" out of doing it once more. */
function upTo(onceMore: () => Promise<unknown>, done = 0) {
  return async (total: number) => {
    for (; done < total; done += 1) await onceMore();
  };
}

/** Each row is a way to try an amount, the most that is allowed, the least that is not, and its refusal. */
function limitsOn(
  server: { url: string },
  feedsUrl: string,
  { owner, cleaner, organisationId, params, addProperty },
) {
  const call = callerAt(server.url, owner.token);
  const job = jobClient(server, cleaner, params.cleaningId);
  const feedOf = (measure: string) => async (amount: number) =>
    call(calls.addCalendar, {
      params: { propertyId: (await addProperty()).id },
      body: { link: `${feedsUrl}/${measure}/${amount}` },
    });
  const askForCode = (phone: string) => call(calls.requestCode, { body: { phone } });
  const invite = () => call(calls.inviteMember, { params: { organisationId }, body: { phone: newPhone() } });

  return [
    [feedOf('bytes'), 5 * MB, 5 * MB + 1, 'calendars.tooLarge'],
    [feedOf('events'), 20_000, 20_001, 'calendars.tooManyEvents'],
    [feedOf('seconds'), 19, 21, 'calendars.timedOut'],
    [feedOf('redirects'), 5, 6, 'calendars.tooManyRedirects'],
    [
      async (bytes) => job.upload(Buffer.concat([await aPhoto()], bytes)),
      25 * MB,
      25 * MB + 1,
      'media.photoTooLarge',
    ],
    [(bytes) => job.upload(aVideo(bytes)), 200 * MB, 200 * MB + 1, 'media.videoTooLarge'],
    [
      (bytes) => call(calls.updateAccount, { body: { name: 'Olivia'.padEnd(bytes - '{"name":""}'.length) } }),
      MB,
      MB + 1,
      'server.tooLarge',
    ],
    [upTo(() => askForCode(owner.phone)), 5, 6, 'accounts.tooManyCodes'],
    // This address has asked for the cleaner's code and the six above, and the owner has invited that cleaner.
    [upTo(() => askForCode(newPhone()), 7), 30, 31, 'accounts.tooManyCodesFromHere'],
    [upTo(invite, 1), 50, 51, 'teams.tooManyInvitations'],
  ];
}

async function trySmsLimit(backend: TestBackend) {
  const { owner, cleaner, property } = await aJobToday(backend);
  for (let offers = 0; offers <= 500; offers += 1) {
    await addCleaning(owner, property.id);
    await backend.runJobs();
  }
  // The cleaner's invitation was the first of the 500.
  assert.equal(backend.textsTo(cleaner.phone).filter((text) => text.includes('/o/')).length, 499);
  assert.ok(
    (await inboxOf(owner)).some(({ kind }) => kind === 'smsLimit'),
    'The owner was not told of the SMS limit.',
  );
}

export async function limits(backend: TestBackend) {
  await trySmsLimit(backend);

  const [inbox, feeds, team] = await Promise.all([startInbox(), serveAwkwardFeeds(), aJobToday(backend)]);
  const settings = { NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB}` };
  const server = await startBackendProcess(backend, { smtpUrl: inbox.smtpUrl, settings });
  try {
    await team.job.checkIn(AT_THE_DOOR);
    for (const [attempt, allowed, tooMuch, code] of limitsOn(server, feeds.url, team)) {
      await attempt(allowed);
      await assert.rejects(attempt(tooMuch), { code });
    }
    const { peakMb } = await server.memory();
    return `Each limit holds, just under and just over. With a ${HEAP_CAP_MB} MB heap, the process peaked at ${Math.round(peakMb)} MB.`;
  } finally {
    await Promise.all([server.kill(), feeds.close(), inbox.close()]);
  }
}
