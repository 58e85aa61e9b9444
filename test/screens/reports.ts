import { randomUUID } from 'node:crypto';

import * as calls from '@/contract/calls';
import { MINUTE } from '@/contract/time';
import { jobClient } from '@/dev/job-client';
import type { Company } from '@/dev/samples/company';
import { drawPhoto } from '@/dev/samples/photos';

import { setChecklist } from '../support/checklist';
import { accept, addCleaning } from '../support/cleanings';
import { HARBOUR_LOFT } from '../support/host';
import { finish } from '../support/job-runs';
import { ofCleaning, ofProperty, press, type Shot } from './support/shot';

/** Done without signal, at a place known only by its town. It is archived, to stay out of the other pictures. */
async function doneOffline({ backend, now, owner, ines, harbourLoft, day, travelTo }: Company) {
  travelTo(-7, '14:00');
  const { id: propertyId } = await owner.call(calls.addProperty, {
    params: { organisationId: harbourLoft.organisationId },
    body: { ...HARBOUR_LOFT, name: 'Cellar Flat', positionExact: false, defaultCleanerId: ines.membershipId },
  });
  const [task] = await setChecklist(owner, propertyId, {
    Kitchen: ['Wipe the worktops', 'Defrost the freezer'],
  });
  const { id } = await addCleaning(owner, propertyId, { day: day(-7), time: '14:00' });
  await accept(ines, id);
  travelTo(-7, '18:00');
  const job = jobClient(backend, ines, id);
  await job.checkIn({ lat: 38.72, lng: -9.13 }, { offline: true, ageMs: 235 * MINUTE });
  await job.send({ type: 'tick', taskId: task.id, done: true });
  await job.upload(await drawPhoto('kitchen'));
  await finish(job, { awaitedMediaIds: [randomUUID()] }, { offline: true, ageMs: 140 * MINUTE });
  backend.clock.set(now);
  await owner.call(calls.archiveProperty, { params: { propertyId } });
  return `/reports/${id}`;
}

export const shots: Shot[] = [
  { name: 'tab', who: 'owner', path: ofProperty('gardenStudio', 'reports') },
  { name: 'tab-empty', who: 'owner', path: ofProperty('pineCottage', 'reports') },
  { name: 'report', who: 'owner', path: ofCleaning('gardenStudio', -2, 'reports') },
  {
    name: 'photo',
    who: 'owner',
    path: ofCleaning('gardenStudio', -2, 'reports'),
    steps: (scene) => press(scene, scene.t('jobRuns.asFound.step')),
  },
  { name: 'in-cleaning', who: 'owner', path: ofCleaning('gardenStudio', -2, 'cleanings') },
  { name: 'done-offline', who: 'owner', path: doneOffline, leavesTraces: true },
];
