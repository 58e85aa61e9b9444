import * as calls from '@/contract/calls';
import { jobClient } from '@/dev/job-client';
import type { Company } from '@/dev/samples/company';
import { drawPhoto } from '@/dev/samples/photos';

import { takePhoto } from '../browser/support/camera';
import { accept, addCleaning } from '../support/cleanings';
import type { Shot } from './support/shot';

type Scene = Parameters<Shot['steps']>[0];

const jobAt =
  (property: 'harbourLoft' | 'oldTownFlat' | 'gardenStudio', day: number, screen = 'jobs') =>
  async (company: Company) =>
    `/${screen}/${(await company.cleaningAt(company[property], day)).id}`;

const tap = ({ page }: Scene, name: string) => page.getByRole('button', { name }).first().click();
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

const atWork = { who: 'marek', path: jobAt('oldTownFlat', 0) } as const;

export const shots: Shot[] = [
  { name: 'before-its-day', who: 'ines', path: jobAt('harbourLoft', 5) },
  { name: 'at-the-door', who: 'ines', path: jobAt('harbourLoft', 0) },
  {
    name: 'as-found',
    who: 'ines',
    path: jobAt('harbourLoft', 0),
    async steps(scene) {
      const { page, t } = scene;
      await loseSignal(scene);
      await tap(scene, t('jobRuns.checkIn.action'));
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
  { name: 'restock', ...atWork, steps: (scene) => tap(scene, scene.t('jobRuns.actions.restock')) },
  { name: 'issue', ...atWork, steps: (scene) => tap(scene, scene.t('jobRuns.issues.report')) },
  { name: 'finish', ...atWork, steps: (scene) => goToStep(scene, scene.t('jobRuns.actions.finish')) },
  {
    name: 'finish-blocked',
    ...atWork,
    async steps(scene) {
      await goToStep(scene, scene.t('jobRuns.actions.finish'));
      await tap(scene, scene.t('jobRuns.finish.action'));
    },
  },
  { name: 'summary', who: 'ines', path: jobAt('gardenStudio', -2) },
  {
    name: 'photo',
    who: 'ines',
    path: jobAt('gardenStudio', -2),
    steps: (scene) => tap(scene, scene.t('media.open.photo')),
  },
  { name: 'not-theirs', who: 'ines', path: atWork.path },
  { name: 'progress', who: 'owner', path: jobAt('oldTownFlat', 0, 'cleanings') },
  { name: 'open-issue', who: 'owner', path: jobAt('gardenStudio', -2, 'cleanings') },
  { name: 'closed-with-addendum', who: 'owner', path: closedJob },
];
