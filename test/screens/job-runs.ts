import * as calls from '@/contract/calls';
import { jobClient } from '@/dev/job-client';
import type { Company } from '@/dev/samples/company';
import { drawPhoto } from '@/dev/samples/photos';

import { takePhoto } from '../browser/support/camera';
import { accept, addCleaning } from '../support/cleanings';
import { ofCleaning, press, type Scene, type Shot, tap } from './support/shot';

const goToStep = ({ page }: Scene, name: string) => page.getByRole('radio', { name }).first().click();

/** Without signal nothing is saved, so the other pictures stay as they are. */
const loseSignal = ({ page }: Scene) => page.context().setOffline(true);

async function photographFirstTask(scene: Scene, content: Buffer) {
  const { page, t } = scene;
  await goToStep(scene, t('library.rooms.bathroom'));
  await takePhoto(
    page.getByRole('button', { name: t('jobRuns.tasks.takePhoto', { task: '' }) }).first(),
    content,
  );
}

/** A job that Inês left, that the owner closed, and whose last work arrived after that. */
async function closedJob({ backend, now, owner, ines, pineCottage, day, travelTo }: Company) {
  travelTo(-6, '14:00');
  const { id: cleaningId } = await addCleaning(owner, pineCottage.id, {
    day: day(-6),
    time: '14:00',
    cleanerId: ines.membershipId,
  });
  await accept(ines, cleaningId);
  const job = jobClient(backend, ines, cleaningId);
  await job.checkIn(null);
  travelTo(-6, '19:00');
  await owner.call(calls.closeJob, { params: { cleaningId } });
  for (const { id: taskId } of (await job.read()).checklist.tasks.slice(0, 3))
    await job.send({ type: 'tick', taskId, done: true });
  await job.upload(await drawPhoto('kitchen'));
  backend.clock.set(now);
  return `/cleanings/${cleaningId}`;
}

const atWork = { who: 'marek', path: ofCleaning('oldTownFlat', 0, 'jobs') } as const;

export const shots: Shot[] = [
  { name: 'before-its-day', who: 'ines', path: ofCleaning('harbourLoft', 5, 'jobs') },
  { name: 'at-the-door', who: 'ines', path: ofCleaning('harbourLoft', 0, 'jobs') },
  {
    name: 'as-found',
    who: 'ines',
    path: ofCleaning('harbourLoft', 0, 'jobs'),
    async steps(scene) {
      const { page, t } = scene;
      await loseSignal(scene);
      await press(scene, t('jobRuns.checkIn.action'));
      await takePhoto(page.getByRole('button', { name: t('media.add.photo') }), await drawPhoto('untidy'));
    },
  },
  { name: 'room', ...atWork },
  {
    name: 'room-offline',
    ...atWork,
    async steps(scene) {
      await loseSignal(scene);
      await photographFirstTask(scene, await drawPhoto('bathroom'));
    },
  },
  {
    name: 'refused-photo',
    ...atWork,
    steps: (scene) => photographFirstTask(scene, Buffer.from('not a photo')),
  },
  { name: 'restock', ...atWork, steps: tap('jobRuns.actions.restock') },
  { name: 'issue', ...atWork, steps: tap('jobRuns.issues.report') },
  { name: 'finish', ...atWork, steps: (scene) => goToStep(scene, scene.t('jobRuns.actions.finish')) },
  {
    name: 'finish-blocked',
    ...atWork,
    async steps(scene) {
      await goToStep(scene, scene.t('jobRuns.actions.finish'));
      await press(scene, scene.t('jobRuns.finish.action'));
    },
  },
  { name: 'summary', who: 'ines', path: ofCleaning('gardenStudio', -2, 'jobs') },
  {
    name: 'photo',
    who: 'ines',
    path: ofCleaning('gardenStudio', -2, 'jobs'),
    steps: (scene) => press(scene, scene.t('media.open.photo')),
  },
  { name: 'not-theirs', who: 'ines', path: atWork.path },
  { name: 'progress', who: 'owner', path: ofCleaning('oldTownFlat', 0, 'cleanings') },
  { name: 'open-issue', who: 'owner', path: ofCleaning('gardenStudio', -2, 'cleanings') },
  { name: 'closed-with-addendum', who: 'owner', path: closedJob, leavesTraces: true },
];
