import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import { jobClient } from '@/dev/job-client';

import { march } from '../../support/calendars';
import { addCleaning } from '../../support/cleanings';
import { aJobToday, aPhoto, AT_THE_DOOR, doJob, finish, reportIssue } from '../../support/job-runs';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

test('a finished job has a report of all that was recorded, and an unfinished one has none', async () => {
  const { owner, cleaner, property, params, tasks } = await aJobToday(backend, { Kitchen: ['Wipe', 'Mop'] });
  await expect(owner.call(calls.getReport, { params })).rejects.toMatchObject({ status: 404 });

  await doJob(backend, cleaner, params.cleaningId, {
    position: { ...AT_THE_DOOR, lat: AT_THE_DOOR.lat + 0.01 },
    score: 2,
    async also(job) {
      await job.send({ type: 'tick', taskId: tasks[1].id, done: false });
      await reportIssue(job, 'broken', 'The lamp');
    },
  });

  const facts = {
    cleaner: { name: 'Inês Carvalho' },
    checkIn: { at: '2027-03-01T11:00:00.000Z', place: 'off_site', distanceM: 1112 },
    finishedAt: '2027-03-01T12:35:00.000Z',
    score: 2,
    incomplete: false,
  };
  expect(await owner.call(calls.getReport, { params })).toMatchObject({
    ...facts,
    address: '12 Rua do Alecrim, Lisbon',
    doneTaskIds: [tasks[0].id],
    issues: [{ note: 'The lamp', resolved: false }],
    restocks: expect.arrayContaining([expect.objectContaining({ usual: 'soap' })]),
    checkInReceivedAt: null,
    adoptablePosition: null,
  });
  expect(
    await owner.call(calls.listReports, { params: { propertyId: property.id }, query: {} }),
  ).toMatchObject({
    reports: [{ ...facts, mediaCount: 1, openIssues: 1 }],
    next: null,
  });
});

test('work without signal shows when it arrived, and what is still on its way', async () => {
  const { owner, job, params } = await aJobToday(backend);
  const mediaId = randomUUID();
  backend.clock.set('2027-03-01T15:00Z');
  await job.checkIn(null, { offline: true, ageMs: 240 * MINUTE });
  await finish(job, { awaitedMediaIds: [mediaId] }, { offline: true, ageMs: 150 * MINUTE });

  expect(await owner.call(calls.getReport, { params })).toMatchObject({
    checkIn: { at: '2027-03-01T11:00:00.000Z', place: 'no_location', distanceM: null },
    finishedAt: '2027-03-01T12:30:00.000Z',
    checkInReceivedAt: '2027-03-01T15:00:00.000Z',
    finishReceivedAt: '2027-03-01T15:00:00.000Z',
    awaitedMedia: 1,
  });
  await job.upload(await aPhoto(), { mediaId });
  expect(await owner.call(calls.getReport, { params })).toMatchObject({
    awaitedMedia: 0,
    media: [{ id: mediaId }],
  });
});

test('only an owner is offered an unconfirmed check-in’s position, and adopting it leaves the report alone', async () => {
  const { owner, cleaner, property, params, addManager } = await aJobToday(backend);
  const manager = await addManager([property.id]);
  const place = (body: object) =>
    owner.call(calls.editProperty, { params: { propertyId: property.id }, body });
  await place({ lat: 38.72, lng: -9.13, positionExact: false });
  await doJob(backend, cleaner, params.cleaningId);

  const { checkIn, adoptablePosition } = await owner.call(calls.getReport, { params });
  expect([checkIn.place, adoptablePosition]).toEqual(['unconfirmed', AT_THE_DOOR]);
  expect(await manager.call(calls.getReport, { params })).toMatchObject({ adoptablePosition: null });

  await place({ ...adoptablePosition, positionExact: true });
  expect(await owner.call(calls.getReport, { params })).toMatchObject({ checkIn, adoptablePosition: null });
});

test('reports come in pages, newest first, none twice where two began together', async () => {
  const { owner, property } = await aJobToday(backend);
  const days = [2, ...Array<number>(21).fill(3), 4];
  for (const day of days) {
    const { id } = await addCleaning(owner, property.id, { day: march(day), cleanerId: owner.membershipId });
    backend.clock.set(`${march(day)}T10:00Z`);
    const job = jobClient(backend, owner, id);
    await job.checkIn(null);
    await finish(job);
  }
  const page = (cursor?: string) =>
    owner.call(calls.listReports, { params: { propertyId: property.id }, query: { cursor } });

  const first = await page();
  const second = await page(first.next);
  const reports = [...first.reports, ...second.reports];
  expect([first.reports.length, second.next]).toEqual([20, null]);
  expect(reports.map(({ checkIn }) => checkIn.at.slice(0, 10))).toEqual(days.toReversed().map(march));
  expect(new Set(reports.map(({ id }) => id)).size).toBe(days.length);
});
