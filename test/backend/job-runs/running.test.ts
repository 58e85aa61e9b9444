import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import * as calls from '@/contract/calls';
import { HOUR, MINUTE } from '@/contract/time';
import { jobClient } from '@/dev/job-client';

import { setChecklist } from '../../support/checklist';
import { accept, addCleaning, readCleaning } from '../../support/cleanings';
import { aJobToday, aPhoto, AT_THE_DOOR, doJob, finish, reportIssue } from '../../support/job-runs';
import { inboxOf } from '../../support/messages';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

const metresNorth = (metres: number) => ({ ...AT_THE_DOOR, lat: AT_THE_DOOR.lat + metres / 111_195 });
const titles = async (job) => (await job.read()).checklist.tasks.map(({ title }) => title);
const noticesOf = async (person, kind) => (await inboxOf(person)).filter((notice) => notice.kind === kind);

describe('reading a job', () => {
  test('it has the way there, whom to call and the one-off tasks, and never the entry code', async () => {
    const { owner, job, params, property, addManager, setCode } = await aJobToday(backend);
    await setCode('door 4817');
    await owner.call(calls.editCleaning, {
      params,
      body: { addTask: { title: 'Set up the cot', photoRequired: false } },
    });

    expect(await job.read()).toMatchObject({
      organiser: { phone: owner.phone },
      directions: { android: 'geo:0,0?q=38.707700,-9.143500' },
    });
    expect(await titles(job)).toEqual(['Set up the cot', 'Wipe the worktops']);
    expect(JSON.stringify(await job.read())).not.toContain('door 4817');

    const manager = await addManager([property.id]);
    expect((await job.read()).organiser.phone).toBe(manager.phone);
  });

  test('the jobs ahead are the coming week’s, and any still in progress', async () => {
    const { owner, cleaner, job, property } = await aJobToday(backend);
    await job.checkIn(null);
    for (const day of ['2027-03-12', '2027-03-20']) await addCleaning(owner, property.id, { day });
    const { id: cleaningId } = await addCleaning(owner, property.id, { day: '2027-03-06' });
    await owner.call(calls.cancelCleaning, { params: { cleaningId } });

    backend.clock.set('2027-03-05T09:00Z');
    expect((await cleaner.call(calls.listJobsAhead)).map(({ day }) => day)).toEqual([
      '2027-03-01',
      '2027-03-12',
    ]);
    expect(await owner.call(calls.listJobsAhead)).toEqual([]);
  });

  test('the server measures how far away the cleaner is', async () => {
    const { cleaner, params } = await aJobToday(backend);
    const { metres } = await cleaner.call(calls.measureJobDistance, { params, body: metresNorth(1200) });
    expect(metres).toBeCloseTo(1200, 0);
  });
});

describe('checking in', () => {
  test.each([
    [metresNorth(300), 'on_site', 300],
    [metresNorth(301), 'off_site', 301],
    [null, 'no_location', null],
  ])('from %o is %s', async (position, place, distanceM) => {
    const { job } = await aJobToday(backend);
    await job.checkIn(position);
    expect(await job.read()).toMatchObject({ status: 'in_progress', checkIn: { place, distanceM } });
  });

  test('nobody is off-site against a position that is only the town’s', async () => {
    const { owner, job, property } = await aJobToday(backend);
    await owner.call(calls.editProperty, {
      params: { propertyId: property.id },
      body: { ...AT_THE_DOOR, positionExact: false },
    });
    await job.checkIn(metresNorth(2000));

    const { checkIn, directions } = await job.read();
    expect(checkIn.place).toBe('unconfirmed');
    expect(decodeURIComponent(directions.ios)).toContain('12 Rua do Alecrim, Lisbon');
  });

  test('it opens on the job’s day', async () => {
    const { job } = await aJobToday(backend, undefined, { day: '2027-03-02' });
    backend.clock.set('2027-03-01T23:59Z');
    await expect(job.checkIn(null)).rejects.toMatchObject({ code: 'cleanings.notToday' });
    backend.clock.advance(MINUTE);
    expect(await job.checkIn(null)).toMatchObject({ late: false });
  });

  test('it fixes the checklist', async () => {
    const { owner, job, property } = await aJobToday(backend);
    await job.checkIn(null);
    await setChecklist(owner, property.id, { Garden: ['Mow'] });
    expect(await titles(job)).toEqual(['Wipe the worktops']);
  });

  test('it can be undone until something is recorded', async () => {
    const { job } = await aJobToday(backend);
    await job.checkIn(null);
    await job.send({ type: 'undoCheckIn' });
    expect(await job.read()).toMatchObject({ status: 'accepted', checkIn: null });

    await job.checkIn(null);
    await job.upload(await aPhoto());
    await expect(job.send({ type: 'undoCheckIn' })).rejects.toMatchObject({ code: 'jobRuns.workRecorded' });
  });
});

describe('finishing', () => {
  test('it is refused, with the task named, until every required photo is in', async () => {
    const { job, tasks } = await aJobToday(backend, {
      Bathroom: [{ title: 'Hang fresh towels', photoRequired: true }],
    });
    await job.checkIn(null);
    await job.upload(await aPhoto());
    await expect(finish(job)).rejects.toMatchObject({
      code: 'jobRuns.photoMissing',
      values: { task: 'Hang fresh towels' },
    });

    await job.upload(await aPhoto(), { taskId: tasks[0].id });
    await finish(job);
    expect((await job.read()).status).toBe('done');
  });

  test.each([0, 6, 2.5, null])('a score of %s is refused', async (score) => {
    const { job } = await aJobToday(backend);
    await job.checkIn(null);
    await expect(finish(job, { score })).rejects.toMatchObject({ status: 400 });
  });

  test('it counts for the cleaner and tells the organiser', async () => {
    const { owner, cleaner, cleaning } = await aJobToday(backend);
    await doJob(backend, cleaner, cleaning.id, { minutes: 95, score: 3 });

    expect(await readCleaning(owner, cleaning.id)).toMatchObject({
      checkInAt: '2027-03-01T11:00:00.000Z',
      finishedAt: '2027-03-01T12:35:00.000Z',
      conditionScore: 3,
      cleanerCompletedCount: 1,
    });
    expect(await noticesOf(owner, 'finished')).toHaveLength(1);
  });

  test('a second check-in or finish, as from another phone, changes nothing', async () => {
    const { job, progress } = await aJobToday(backend);
    await job.checkIn(AT_THE_DOOR);
    await job.checkIn(null);
    await finish(job, { score: 3 });
    await finish(job, { score: 5 });
    expect(await progress()).toMatchObject({ checkIn: { place: 'on_site' }, score: 3, addenda: [] });
  });

  test('a job given to oneself adds nothing to the completed count', async () => {
    const { owner, params } = await aJobToday(backend);
    await owner.call(calls.changeCleaner, { params, body: { cleanerId: owner.membershipId } });
    expect(await doJob(backend, owner, params.cleaningId)).toMatchObject({ status: 'done', organiser: null });
    expect((await readCleaning(owner, params.cleaningId)).cleanerCompletedCount).toBe(0);
  });

  test('only a ticked weekly task rests, and it is due again a week on even after a late night', async () => {
    const weekly = ['Descale', 'Polish'].map((title) => ({ title, frequency: 'weekly' as const }));
    const { owner, cleaner, job, tasks, property } = await aJobToday(backend, { Kitchen: weekly });
    await job.checkIn(null);
    await job.send({ type: 'tick', taskId: tasks[0].id, done: true });
    await job.send({ type: 'tick', taskId: tasks[1].id, done: true });
    await job.send({ type: 'tick', taskId: tasks[1].id, done: false });
    backend.clock.advance(16 * HOUR);
    await finish(job);

    const titlesOn = async (day: string) => {
      const { id } = await addCleaning(owner, property.id, { day });
      await accept(cleaner, id);
      return titles(jobClient(backend, cleaner, id));
    };
    expect(await titlesOn('2027-03-07')).toEqual(['Polish']);
    expect(await titlesOn('2027-03-08')).toEqual(['Descale', 'Polish']);
  });
});

describe('organisers', () => {
  test('hear of something broken at once, and can resolve it', async () => {
    const { owner, cleaner, job, params, progress } = await aJobToday(backend);
    await job.checkIn(null);
    const { id: issueId } = await reportIssue(job, 'broken', 'The mirror is cracked');
    expect(await noticesOf(owner, 'broken')).toHaveLength(1);

    const resolve = (person, id = issueId) =>
      person.call(calls.resolveIssue, { params: { ...params, issueId: id }, body: { resolved: true } });
    await expect(resolve(cleaner)).rejects.toMatchObject({ status: 403 });
    await expect(resolve(owner, randomUUID())).rejects.toMatchObject({ status: 404 });
    await resolve(owner);
    const { issues, media } = await progress();
    expect(issues).toMatchObject([{ note: 'The mirror is cracked', resolved: true, mediaId: media[0].id }]);
  });

  test('can close an abandoned job, which then counts for nobody', async () => {
    const { owner, job, params } = await aJobToday(backend);
    await expect(owner.call(calls.closeJob, { params })).rejects.toMatchObject({
      code: 'cleanings.notStarted',
    });
    await job.checkIn(null);
    await owner.call(calls.closeJob, { params });
    expect(await readCleaning(owner, params.cleaningId)).toMatchObject({
      status: 'done',
      incomplete: true,
      cleanerCompletedCount: 0,
    });
  });
});
