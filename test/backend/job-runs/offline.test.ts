import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { loadCleaning } from '@/backend/src/cleanings/load';
import * as calls from '@/contract/calls';
import type { Work } from '@/contract/job-runs/actions';
import { MINUTE } from '@/contract/time';
import { jobClient } from '@/dev/job-client';

import { setChecklist } from '../../support/checklist';
import { aJobToday, aPhoto, AT_THE_DOOR, finish } from '../../support/job-runs';
import { inboxOf } from '../../support/messages';
import { backendForFile } from '../../support/shared-backend';

const backend = await backendForFile();

const made = (minutesAgo: number, work: Work) => ({
  id: randomUUID(),
  work,
  ageMs: minutesAgo * MINUTE,
  offline: true,
});

/** A job that was done from 11:00 to 12:30 without signal. `reconnect` sends it at 15:00. */
async function doneOffline() {
  const setting = await aJobToday(backend);
  const { cleaner, params, job, tasks, stockSoap } = setting;
  const actions = [
    made(240, { type: 'checkIn', position: AT_THE_DOOR, checklist: (await job.read()).checklist }),
    made(200, { type: 'tick', taskId: tasks[0].id, done: true }),
    made(180, { type: 'issue', kind: 'broken', note: 'The kettle', mediaId: null }),
    made(160, { type: 'restock', restocks: [{ supplyId: await stockSoap(10), quantity: 2 }] }),
    made(150, { type: 'finish', score: 3, awaitedMediaIds: [] }),
  ];
  async function reconnect(sent = actions) {
    backend.clock.set('2027-03-01T15:00Z');
    return (await cleaner.call(calls.recordJobActions, { params, body: { actions: sent } })).results;
  }
  return { ...setting, actions, reconnect };
}

describe('work done without signal', () => {
  test('is dated by its age, and marked with when it arrived', async () => {
    const { params, reconnect } = await doneOffline();
    await reconnect();
    expect(await loadCleaning(backend.ctx, params.cleaningId)).toMatchObject({
      checkInAt: new Date('2027-03-01T11:00Z'),
      finishedAt: new Date('2027-03-01T12:30Z'),
      checkInReceivedAt: new Date('2027-03-01T15:00Z'),
      finishReceivedAt: new Date('2027-03-01T15:00Z'),
    });
  });

  test('counts once, however often and however nearly at once it is sent', async () => {
    const { owner, params, reconnect, progress, soapInStock } = await doneOffline();
    await Promise.all([reconnect(), reconnect(), reconnect()]);

    expect(await progress()).toMatchObject({ status: 'done', issues: [{ note: 'The kettle' }], addenda: [] });
    expect(await soapInStock()).toBe(8);
    expect((await owner.call(calls.getCleaning, { params })).cleanerCompletedCount).toBe(1);
  });

  test('is judged by the checklist that the phone showed', async () => {
    const { owner, property, tasks, reconnect, progress } = await doneOffline();
    await setChecklist(owner, property.id, { Garden: [{ title: 'Mow', photoRequired: true }] });
    await reconnect();
    expect(await progress()).toMatchObject({
      status: 'done',
      tasks: [{ title: 'Wipe the worktops' }],
      doneTaskIds: [tasks[0].id],
    });
  });

  test('cannot bring a checklist that the server never made', async () => {
    const { job } = await aJobToday(backend, { Garden: [{ title: 'Mow', photoRequired: true }] });
    const { seal } = (await job.read()).checklist;
    await job.send({ type: 'checkIn', position: null, checklist: { tasks: [], seal } }, { offline: true });
    await expect(finish(job)).rejects.toMatchObject({ code: 'jobRuns.photoMissing' });
  });

  test('stands if the job was only moved within its day', async () => {
    const { owner, params, reconnect, progress } = await doneOffline();
    await owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-01', time: '13:00' } });
    await reconnect();
    expect(await progress()).toMatchObject({ status: 'done', addenda: [] });
  });

  test('is not held up by one action that is refused', async () => {
    const { actions, reconnect, progress } = await doneOffline();
    const results = await reconnect(actions.toSpliced(2, 0, made(190, { type: 'undoCheckIn' })));
    expect(results.flatMap(({ refusal }) => refusal?.code ?? [])).toEqual(['jobRuns.workRecorded']);
    expect((await progress()).status).toBe('done');
  });

  test('logs each view of the entry code once, at its true time', async () => {
    const { reconnect, codeLog, progress } = await doneOffline();
    const view = [made(245, { type: 'viewCode' })];
    await reconnect(view);
    await reconnect(view);
    expect(await codeLog()).toMatchObject([{ kind: 'offlineView', at: '2027-03-01T10:55:00.000Z' }]);
    expect((await progress()).addenda).toEqual([]);
  });
});

describe('late work', () => {
  type Setting = Awaited<ReturnType<typeof doneOffline>>;
  const changes: Record<string, (setting: Setting) => Promise<unknown>> = {
    'the job was cancelled': ({ owner, params }) => owner.call(calls.cancelCleaning, { params }),
    'the job went to another': async ({ owner, params, addCleaner }) =>
      owner.call(calls.changeCleaner, {
        params,
        body: { cleanerId: (await addCleaner({ name: 'Marek' })).membershipId },
      }),
    'the job was moved to another day': ({ owner, params }) =>
      owner.call(calls.rescheduleCleaning, { params, body: { day: '2027-03-03', time: '11:00' } }),
    'the job was closed': async ({ owner, params, job }) => {
      await job.checkIn(null);
      await owner.call(calls.closeJob, { params });
    },
    'the cleaner was removed': ({ owner, cleaner: { membershipId } }) =>
      owner.call(calls.removeMember, { params: { membershipId } }),
  };

  test.each(Object.keys(changes))('becomes an addendum, and changes nothing, when %s', async (change) => {
    const setting = await doneOffline();
    const { owner, job, reconnect, progress, soapInStock } = setting;
    await changes[change](setting);
    const before = await progress();

    expect((await reconnect()).map(({ late }) => late)).toEqual([true, true, true, true, true]);
    await reconnect();
    const { media, late } = await job.upload(await aPhoto());

    const after = await progress();
    expect(late).toBe(true);
    expect({ ...after, addenda: [] }).toEqual(before);
    expect(after.addenda).toMatchObject([
      {
        cleaner: { name: 'Inês Carvalho' },
        checkInAt: '2027-03-01T11:00:00.000Z',
        finishedAt: '2027-03-01T12:30:00.000Z',
        receivedAt: '2027-03-01T15:00:00.000Z',
        score: 3,
        doneTasks: [{ title: 'Wipe the worktops' }],
        restocks: [{ usual: 'soap', quantity: 2 }],
        issues: [{ note: 'The kettle' }],
        media: [{ id: media.id }],
      },
    ]);
    expect(await soapInStock()).toBe(10);
    expect((await inboxOf(owner)).filter(({ kind }) => kind === 'addendum')).toHaveLength(1);
  });

  test('is refused from somebody who never had the job', async () => {
    const { owner, params, addCleaner } = await aJobToday(backend);
    for (const person of [owner, await addCleaner()]) {
      const job = jobClient(backend, person, params.cleaningId);
      await expect(job.send({ type: 'score', score: 1 }, { offline: true })).rejects.toMatchObject({
        status: 403,
      });
      await expect(job.upload(await aPhoto())).rejects.toMatchObject({ status: 403 });
    }
  });

  test('a finished report takes the photos that were on their way, and nothing else', async () => {
    const { job, tasks, progress } = await aJobToday(backend);
    const mediaId = randomUUID();
    await job.checkIn(null);
    await finish(job, { awaitedMediaIds: [mediaId] });

    await job.upload(await aPhoto(), { mediaId });
    const afterthought = await job.upload(await aPhoto());
    await job.send({ type: 'tick', taskId: tasks[0].id, done: true });
    expect(await progress()).toMatchObject({
      doneTaskIds: [],
      media: [{ id: mediaId }],
      addenda: [{ doneTasks: [{ id: tasks[0].id }], media: [{ id: afterthought.media.id }] }],
    });
  });
});
