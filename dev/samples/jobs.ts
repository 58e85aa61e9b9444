import * as calls from '@/contract/calls';
import type { WorkOf } from '@/contract/job-runs/actions';
import { restockCounters } from '@/contract/job-runs/rules';
import type { JobTask } from '@/contract/job-runs/shapes';
import type { Property } from '@/contract/properties/shapes';
import { atLocalTime, MINUTE } from '@/contract/time';

import { type JobClient, jobClient } from '../job-client';
import type { Company, TeamMember } from './company';
import { drawPhoto, type Scene } from './photos';
import { SAMPLE_ZONE } from './stage';

interface Visit {
  cleaner: TeamMember;
  property: Property;
  day: number;
  minutes: number;
  score: number;
  /** How many tasks at the end of the list stay unticked. */
  left?: number;
  issue?: Pick<WorkOf<'issue'>, 'kind' | 'note'> & { scene?: Scene };
}

function sceneOf({ room }: JobTask): Scene {
  const kind = typeof room === 'string' ? undefined : room.key;
  return kind === 'kitchen' || kind === 'bathroom' || kind === 'bedroom' ? kind : 'living';
}

/** Checks in now, and works through the list while the clock runs on. */
async function work({ backend, cleaningAt }: Company, visit: Visit): Promise<JobClient> {
  const { cleaner, property, minutes, score, left = 0, issue } = visit;
  const { id: cleaningId } = await cleaningAt(property, visit.day);
  const job = jobClient(backend, cleaner, cleaningId);
  await cleaner.call(calls.readJobEntryCode, { params: { cleaningId }, body: { purpose: 'view' } });
  await job.checkIn({ lat: property.lat + 0.0002, lng: property.lng });
  await job.send({ type: 'score', score });
  await job.upload(await drawPhoto('untidy'), { step: 'asFound' });
  if (issue) {
    const photo = issue.scene && (await job.upload(await drawPhoto(issue.scene), { step: 'issue' }));
    await job.send({ type: 'issue', ...issue, mediaId: photo?.media.id ?? null });
  }

  const { tasks } = (await job.read()).checklist;
  const done = tasks.slice(0, tasks.length - left);
  for (const task of done) {
    backend.clock.advance(Math.floor((minutes * MINUTE) / done.length));
    await job.send({ type: 'tick', taskId: task.id, done: true });
    if (task.photoRequired) await job.upload(await drawPhoto(sceneOf(task)), { taskId: task.id });
  }
  return job;
}

export async function finishPastJobs(company: Company): Promise<void> {
  const { ines, marek, harbourLoft, oldTownFlat, gardenStudio } = company;
  const visits: Visit[] = [
    { cleaner: ines, property: harbourLoft, day: -4, minutes: 142, score: 4 },
    { cleaner: marek, property: oldTownFlat, day: -3, minutes: 113, score: 5, left: 1 },
    {
      cleaner: ines,
      property: gardenStudio,
      day: -2,
      minutes: 104,
      score: 2,
      issue: { kind: 'broken', note: 'The bathroom mirror is cracked', scene: 'crackedMirror' },
    },
  ];
  for (const visit of visits) {
    company.travelTo(visit.day, '11:04');
    const job = await work(company, visit);
    await job.send({ type: 'restock', restocks: restockCounters(await job.read()) });
    await job.send({ type: 'finish', score: visit.score, awaitedMediaIds: [] });
  }
}

/** Marek has been at work for 38 minutes, or since midnight if the day is younger than that. */
export async function startTodaysJob(company: Company): Promise<void> {
  const { backend, now, day, marek, oldTownFlat } = company;
  const start = Math.max(now.getTime() - 38 * MINUTE, atLocalTime(day(0), '00:00', SAMPLE_ZONE).getTime());
  backend.clock.set(start);
  await work(company, {
    cleaner: marek,
    property: oldTownFlat,
    day: 0,
    minutes: (now.getTime() - start) / MINUTE,
    score: 4,
    left: 11,
  });
}
