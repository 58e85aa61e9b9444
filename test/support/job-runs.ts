import { createHash, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import sharp from 'sharp';

import { pathOf } from '@/contract/call';
import * as calls from '@/contract/calls';
import type { WorkOf } from '@/contract/job-runs/actions';
import { restockCounters } from '@/contract/job-runs/rules';
import type { Position } from '@/contract/shapes';
import { MINUTE } from '@/contract/time';
import type { Person } from '@/dev/api-client';
import { type JobClient, jobClient } from '@/dev/job-client';

import type { TestBackend } from './backend';
import { setChecklist } from './checklist';
import { aJob } from './cleanings';
import { HARBOUR_LOFT } from './host';

export const AT_THE_DOOR = { lat: HARBOUR_LOFT.lat, lng: HARBOUR_LOFT.lng };

let photosMade = 0;

/** A small JPEG whose bytes no other has. */
export const aPhoto = () =>
  sharp({
    create: {
      width: 800 + ++photosMade,
      height: 600,
      channels: 3,
      background: `hsl(${(photosMade * 47) % 360}, 45%, 65%)`,
    },
  })
    .jpeg()
    .toBuffer();

/** That many bytes that begin as an MP4 file does. */
export function aVideo(bytes = 10_000) {
  const video = Buffer.alloc(bytes, 'frames');
  video.write('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1');
  return video;
}

export const sha256 = (content: Buffer) => createHash('sha256').update(content).digest('hex');

/** An upload that states no length, and whose file is written to `sending` piece by piece. */
export function startUpload({ url }: { url: string }, cleaner: Person, cleaningId: string) {
  const sending = request(
    `${url}${pathOf(calls.uploadJobMedia, { cleaningId, mediaId: randomUUID() })}?step=extra`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${cleaner.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    },
  );
  const reply = new Promise((resolve) =>
    sending.on('response', (body) => resolve(json(body))).on('error', resolve),
  );
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="shot.jpg"\r\n\r\n');
  return { sending, reply, end: () => sending.end('\r\n--edge--\r\n') };
}

export const finish = (
  job: JobClient,
  work: Partial<WorkOf<'finish'>> = {},
  sending?: Parameters<JobClient['send']>[1],
) => job.send({ type: 'finish', score: 4, awaitedMediaIds: [], ...work }, sending);

export async function reportIssue(job: JobClient, kind: 'low' | 'broken', note: string) {
  const { media } = await job.upload(await aPhoto(), { step: 'issue' });
  return job.send({ type: 'issue', kind, note, mediaId: media.id });
}

interface Doing {
  position?: Position | null;
  minutes?: number;
  score?: number;
  /** Runs just before the finish: for issues, more photos, or a tick taken back. */
  also?(job: JobClient): Promise<unknown>;
}

/** Moves the clock to an accepted job's start and does all of it: every task, its photos and the usual restocks. */
export async function doJob(
  backend: Pick<TestBackend, 'url' | 'clock'>,
  cleaner: Person,
  cleaningId: string,
  { position = AT_THE_DOOR, minutes = 95, score = 4, also }: Doing = {},
) {
  const job = jobClient(backend, cleaner, cleaningId);
  const before = await job.read();
  backend.clock.set(before.scheduledStart);
  await job.checkIn(position);
  for (const { id: taskId, photoRequired } of before.checklist.tasks) {
    await job.send({ type: 'tick', taskId, done: true });
    if (photoRequired) await job.upload(await aPhoto(), { taskId });
  }
  await job.send({ type: 'restock', restocks: restockCounters(before) });
  await also?.(job);
  backend.clock.advance(minutes * MINUTE);
  await finish(job, { score });
  return job.read();
}

/** An accepted job for two guests at 11:00 on the day that tests start, with this checklist. */
export async function aJobToday(
  backend: Pick<TestBackend, 'url' | 'signIn'>,
  checklist: Parameters<typeof setChecklist>[2] = { Kitchen: ['Wipe the worktops'] },
  cleaning: Parameters<typeof aJob>[1] = {},
) {
  const made = await aJob(backend, { day: '2027-03-01', guests: 2, ...cleaning });
  const { owner, cleaner, property, params } = made;
  const atProperty = { params: { propertyId: property.id } };
  const soap = async () =>
    (await owner.call(calls.listSupplies, atProperty)).find(({ usual }) => usual === 'soap');
  return {
    ...made,
    tasks: await setChecklist(owner, property.id, checklist),
    job: jobClient(backend, cleaner, params.cleaningId),
    progress: () => owner.call(calls.getJobProgress, { params }),
    setCode: (code: string) => owner.call(calls.setEntryCode, { ...atProperty, body: { code } }),
    codeLog: async () => (await owner.call(calls.listCodeLog, { ...atProperty, query: {} })).items,
    soapInStock: async () => (await soap()).stock,
    async stockSoap(amount: number) {
      const { id: supplyId } = await soap();
      await owner.call(calls.enterStock, { params: { supplyId }, body: { kind: 'recount', amount } });
      return supplyId;
    },
  };
}
