import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { media } from '@/backend/src/database/schema/media';
import * as calls from '@/contract/calls';
import type { Language } from '@/contract/shapes';
import { MINUTE } from '@/contract/time';
import type { Person } from '@/dev/api-client';
import { startFeedServer, stay } from '@/dev/feed-server';

import { aHost } from '../../support/host';
import { aJobToday, aPhoto, aVideo, doJob, finish, reportIssue, sha256 } from '../../support/job-runs';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

async function exported(reader: Person, cleaningId: string, language: Language = 'en') {
  const page = await reader.call(calls.exportReport, { params: { cleaningId }, query: { language } });
  return {
    ...page,
    words: page.html.replace(/(<[^>]*>|\s)+/g, ' '),
    pictures: page.html.match(/<img src="data:image\/jpeg;base64,/g)?.length ?? 0,
  };
}

test('the page stands alone: the stay, the times with their zone, and each file with its time and hash', async () => {
  const { owner, addProperty } = await aHost(backend);
  const property = await addProperty({ timeZone: 'Pacific/Auckland', defaultCleanerId: owner.membershipId });
  const feeds = await startFeedServer();
  onTestFinished(feeds.close);
  const link = feeds.serve('loft', [stay('2027-03-02', '2027-03-05', { uid: 'abc12345' })]);
  await owner.call(calls.addCalendar, { params: { propertyId: property.id }, body: { link } });
  const [{ id }] = (await owner.call(calls.getAgenda)).jobs;
  const [photo, video] = [await aPhoto(), aVideo()];
  const job = await doJob(backend, owner, id, {
    async also({ upload }) {
      backend.clock.advance(5 * MINUTE + 7000);
      await upload(photo, { step: 'asFound' });
      await upload(video);
    },
  });

  const { words, pictures, fileName, html } = await exported(owner, id);
  for (const fact of [
    'Harbour Loft 12 Rua do Alecrim, Lisbon',
    'Stay 2 Mar 2027 – 5 Mar 2027 Reservation code HMABC12345 Cleaner Olivia Hart',
    '5 March 2027, 11:00:00 UTC+13:00 On site · 0 m from the property',
    'Duration 1 h 40 min Time zone New Zealand Daylight Time (Pacific/Auckland) Condition as found 4/5',
    `As found Server time 5 March 2027, 11:05:07 UTC+13:00 SHA-256 ${sha256(photo)}`,
    `Video 1 Server time 5 March 2027, 11:05:07 UTC+13:00 SHA-256 ${sha256(video)}`,
  ]) {
    expect(words).toContain(fact);
  }
  expect(pictures).toBe(job.media.length - 1);
  expect(html).not.toContain('/api/');
  expect(fileName).toBe('Cleaning report - Harbour Loft - 5 March 2027');
  expect((await exported(owner, id, 'de')).words).toMatch(/Reinigungsbericht.*5\. März 2027.*Küche/);
});

test('markup in a name, an address, a task, a supply or a note stays text', async () => {
  const markup = `</title><script>"a"</script>`;
  const { owner, cleaner, organisationId, property, params } = await aJobToday(backend, {
    [markup]: [{ title: markup, photoRequired: true }],
  });
  const atProperty = { params: { propertyId: property.id } };
  await owner.call(calls.renameOrganisation, { params: { organisationId }, body: { name: markup } });
  await owner.call(calls.editProperty, { ...atProperty, body: { name: `../${markup}`, street: markup } });
  await owner.call(calls.addSupply, {
    ...atProperty,
    body: { name: markup, unit: '<script>', stock: 9, perGuest: 1, alertThreshold: 0 },
  });
  await cleaner.call(calls.updateAccount, { body: { name: markup } });
  await doJob(backend, cleaner, params.cleaningId, { also: (job) => reportIssue(job, 'broken', markup) });

  const { html, fileName } = await exported(owner, params.cleaningId);
  expect(html).not.toContain('<script');
  // The room and the task are named twice: in the checklist, and under their photo.
  expect(html.match(/&#60;script&#62;&#34;a&#34;/g)).toHaveLength(10);
  expect(fileName).toBe('Cleaning report - title script a script - 1 March 2027');
});

test('a closed job says so, with its offline check-in and its addendum, by a former member', async () => {
  const { owner, cleaner, job, params } = await aJobToday(backend);
  backend.clock.set('2027-03-01T12:00Z');
  await job.checkIn(null, { offline: true, ageMs: 60 * MINUTE });
  await job.upload(await aPhoto());
  await owner.call(calls.closeJob, { params });
  await reportIssue(job, 'broken', 'The lamp');
  await cleaner.call(calls.deleteAccount, { body: {} });

  const { words, pictures } = await exported(owner, params.cleaningId);
  expect(words).toContain('The organiser closed this job before it was finished. Cleaner Former member');
  expect(words).toContain('No location Recorded offline. Received: 1 March 2027, 12:00:00 UTC+00:00');
  expect(words).toContain('Tasks not done Kitchen Wipe the worktops');
  expect(words).toMatch(/Addendum from Former member.* Broken The lamp [^·]*· Photo 2/);
  expect(words).not.toContain('Inês');
  expect(pictures).toBe(2);
});

test('a picture that the store has lost keeps its time and hash, and holds up no other', async () => {
  const { owner, job, params } = await aJobToday(backend);
  await job.checkIn(null);
  const { media: lost } = await job.upload(await aPhoto());
  await job.upload(await aPhoto());
  await finish(job);
  const [{ folder }] = await backend.ctx.db.select().from(media).where(eq(media.id, lost.id));
  await backend.ctx.mediaStore.remove(folder);

  const { words, pictures } = await exported(owner, params.cleaningId);
  expect(pictures).toBe(1);
  expect(words).toContain('The server no longer has this picture.');
  expect(words).toContain(lost.sha256);
});
